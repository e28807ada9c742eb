import type * as English from '../en/timesheet';

export const timesheet: typeof English.timesheet = { recordTypes: { timeEntry: 'Stunden' } };
