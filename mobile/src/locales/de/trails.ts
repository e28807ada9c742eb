import type * as English from '../en/trails';

export const trails: typeof English.trails = {};
