import { availability } from './availability';
import { dutySignup, dutySlot } from './duty';
import { equipment } from './equipment';
import { reservation } from './reservation';
import { timeEntry } from './time-entry';

export * from './availability';
export * from './duty';
export * from './duty-review';
export * from './equipment';
export * from './period';
export * from './reservation';
export * from './spreadsheet';
export * from './time-entry';
export * from './typed-hours';

export const rosterRecords = { availability, dutySlot, dutySignup, timeEntry, equipment, reservation };
