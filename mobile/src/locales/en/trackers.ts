export const trackers = { recordTypes: { tracker: 'Tracker' } };
