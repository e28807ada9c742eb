import type * as English from '../en/roster';

export const roster: typeof English.roster = {};
