export const alertRecords = {};
