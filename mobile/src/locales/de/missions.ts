import type * as English from '../en/missions';

export const missions: typeof English.missions = {};
