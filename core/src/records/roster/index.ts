export const rosterRecords = {};
