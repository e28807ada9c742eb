import type * as English from '../en/dogs';

export const dogs: typeof English.dogs = {
  dogs: {
    add: 'Hund anlegen',
    addFirst: 'Ersten Hund anlegen',
    addPhoto: 'Foto hinzufügen',
    birthDate: 'Geburtsdatum',
    breed: 'Rasse',
    delete: 'Hund löschen',
    deleteText_zero: 'Seine Tracks bleiben. Das lässt sich nicht rückgängig machen.',
    deleteText_one:
      '{{count}} Eintrag seiner Akte wird mit gelöscht. Seine Tracks bleiben. Das lässt sich nicht rückgängig machen.',
    deleteText_other:
      '{{count}} Einträge seiner Akte werden mit gelöscht, etwa Trainings und Impfungen. Seine Tracks bleiben. Das lässt sich nicht rückgängig machen.',
    deleteTitle: '{{name}} löschen?',
    deleted: '{{name}} wurde gelöscht.',
    edit: 'Hund bearbeiten',
    empty: 'Noch keine Hunde',
    emptyHint: 'Training, Tracks, Prüfungen und Impfungen beginnen mit einem Hund.',
    months_one: '{{count}} Monat',
    months_other: '{{count}} Monate',
    notesExample: 'Anzeigeart, Belohnung, Chipnummer, Tierarzt',
    retireInstead: 'Lieber in den Ruhestand',
    retired: 'Im Ruhestand',
    retiredHint: 'Die Akte bleibt. Erinnerungen und Einsätze enden.',
    weeks_one: '{{count}} Woche',
    weeks_other: '{{count}} Wochen',
    working: 'Im Dienst',
    years_one: '{{count}} Jahr',
    years_other: '{{count}} Jahre',
  },
};
