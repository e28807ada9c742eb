import { dog } from './dog';
import { trainingRecord } from './training-record';
import { user } from './user';

export * from './dog';
export * from './training-record';
export * from './user';

export const personalRecords = { user, dog, trainingRecord };
