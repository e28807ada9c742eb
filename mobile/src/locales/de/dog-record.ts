import type * as English from '../en/dog-record';

export const dogRecord: typeof English.dogRecord = {};
