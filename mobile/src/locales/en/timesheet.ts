export const timesheet = { recordTypes: { timeEntry: 'Hours' } };
