import { track } from './track';
import { tracker } from './tracker';

export * from './track';
export * from './tracker';

export const trackingRecords = { track, tracker };
