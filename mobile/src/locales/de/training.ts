import type * as English from '../en/training';

export const training: typeof English.training = {};
