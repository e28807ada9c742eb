import type * as English from '../en/reminders';

export const reminders: typeof English.reminders = {};
