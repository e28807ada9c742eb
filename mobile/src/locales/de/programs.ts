import type * as English from '../en/programs';

export const programs: typeof English.programs = {};
