export const trackers = {};
