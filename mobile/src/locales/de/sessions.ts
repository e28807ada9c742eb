import type * as English from '../en/sessions';

export const sessions: typeof English.sessions = {};
