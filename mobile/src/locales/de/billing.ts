import type * as English from '../en/billing';

export const billing: typeof English.billing = {};
