export const maps = {
  maps: {
    map: 'Map',
    legend: 'Legend',
    roles: { dog: 'Dog', runner: 'Runner', handler: 'Handler', drone: 'Drone' },
  },
};
