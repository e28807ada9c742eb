import type * as English from '../en/trackers';

export const trackers: typeof English.trackers = { recordTypes: { tracker: 'Tracker' } };
