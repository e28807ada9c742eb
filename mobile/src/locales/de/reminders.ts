import type * as English from '../en/reminders';

export const reminders: typeof English.reminders = {
  reminders: {
    add: 'Erinnerung anlegen',
    allow: 'Mitteilungen erlauben',
    allowHint: 'Bringsel kann dir Bescheid geben, wenn eine Erinnerung ansteht.',
    blocked: 'Mitteilungen sind blockiert. Erlaube sie in den Einstellungen deines Geräts.',
    calendar: 'In den Kalender',
    custom: '{{subject}}',
    vaccination: 'Impfung {{subject}}',
    qualification: '{{subject}} läuft ab',
    deleted: 'Erinnerung gelöscht',
    dueOn: 'Erinnern am',
    empty: 'Nichts steht an',
    emptyHint:
      'Impfungen und Qualifikationen erscheinen hier von selbst. Alles andere, etwa die Wurmkur, legst du an.',
    example: 'Wurmkur',
    inDays_zero: 'Heute',
    inDays_one: 'Morgen',
    inDays_other: 'In {{count}} Tagen',
    overdue: 'Überfällig',
    states: { due: 'Fällig', upcoming: 'Demnächst', done: 'Erledigt' },
    text: 'Was',
    tick: 'Abhaken: {{title}}',
    ticked: 'Abgehakt',
    untick: 'Zurückholen: {{title}}',
  },
};
