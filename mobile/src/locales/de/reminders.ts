import type * as English from '../en/reminders';

export const reminders: typeof English.reminders = {
  reminders: {
    add: 'Erinnerung anlegen',
    all: 'Alle Erinnerungen',
    endsBy: {
      qualifications: 'Gültig bis {{date}}. Trage die Verlängerung ein, dann endet diese Erinnerung.',
      vaccinations: 'Fällig am {{date}}. Trage die Auffrischung ein, dann endet diese Erinnerung.',
    },
    noneDue: 'Nichts ist fällig',
    noneDueHint: 'Sieh nach, was ansteht, oder lege etwas an.',
    open: { qualifications: 'Qualifikationen öffnen', vaccinations: 'Impfungen öffnen' },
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
