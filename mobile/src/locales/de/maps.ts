import type * as English from '../en/maps';

export const maps: typeof English.maps = {
  maps: {
    map: 'Karte',
    legend: 'Legende',
    roles: { dog: 'Hund', runner: 'Spurleger', handler: 'Hundeführer', drone: 'Drohne' },
  },
};
