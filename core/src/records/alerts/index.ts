import { alert } from './alert';
import { alertReceipt } from './alert-receipt';
import { alertResponse } from './alert-response';
import { pager } from './pager';

export * from './alert';
export * from './alert-receipt';
export * from './alert-response';
export * from './answering';
export * from './pager';

export const alertRecords = { alert, alertResponse, alertReceipt, pager };
