export const dogRecordRecords = {};
