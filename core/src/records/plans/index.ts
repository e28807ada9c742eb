export const planRecords = {};
