export const dogRecord = {};
