import { goal } from './goal';
import { qualification } from './qualification';
import { reminder } from './reminder';
import { vaccination } from './vaccination';

export * from './goal';
export * from './qualification';
export * from './reminder';
export * from './vaccination';

export const dogRecordRecords = { qualification, vaccination, goal, reminder };
