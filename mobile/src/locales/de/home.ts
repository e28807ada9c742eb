import type * as English from '../en/home';

export const home: typeof English.home = {};
