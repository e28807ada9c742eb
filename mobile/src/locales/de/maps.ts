import type * as English from '../en/maps';

export const maps: typeof English.maps = {};
