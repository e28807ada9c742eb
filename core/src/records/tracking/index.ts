import { track } from './track';

export * from './track';

export const trackingRecords = { track };
