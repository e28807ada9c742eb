import type * as English from '../en/home';

export const home: typeof English.home = {
  home: {
    latestTracks: 'Neueste Tracks',
    lastTrained: 'Letztes Training: {{type}} mit {{dog}}, {{when}}.',
    nextFocus: 'Als Nächstes mit {{dog}}: {{focus}}',
    noTracks: 'Noch keine Tracks',
    noTracksHint: 'Zeichne eine Suche auf oder importiere eine GPX-Datei vom Handgerät oder Halsband.',
    noTraining: 'Zeichne eine Suche auf und trage ein, wie sie lief. Empfang brauchst du nicht.',
    ready: 'Bereit fürs Training?',
    record: 'Aufzeichnen',
    allTracks: 'Alle Tracks',
    welcome: 'Willkommen, {{name}}',
  },
};
