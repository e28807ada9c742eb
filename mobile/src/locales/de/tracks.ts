import type * as English from '../en/tracks';

export const tracks: typeof English.tracks = {
  tracks: {
    choose: 'Tracks auswählen',
    emptyHint:
      'Zeichne eine Suche auf oder importiere eine GPX-Datei von einem GPS-Gerät oder aus einer anderen App.',
    noneToChoose: 'Keine Tracks zur Auswahl',
    recording: 'Aufzeichnung läuft',
    showMore: 'Mehr anzeigen',
  },
};
