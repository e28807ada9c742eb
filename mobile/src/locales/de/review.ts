import type * as English from '../en/review';

export const review: typeof English.review = {};
