import type * as English from '../en/planner';

export const planner: typeof English.planner = {};
