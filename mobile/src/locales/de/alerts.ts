import type * as English from '../en/alerts';

export const alerts: typeof English.alerts = {};
