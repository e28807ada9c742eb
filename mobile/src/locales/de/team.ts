import type * as English from '../en/team';

export const team: typeof English.team = {};
