import type * as English from '../en/settings';

export const settings: typeof English.settings = {};
