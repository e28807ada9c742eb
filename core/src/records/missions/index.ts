export const missionRecords = {};
