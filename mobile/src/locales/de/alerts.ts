import type * as English from '../en/alerts';

export const alerts: typeof English.alerts = {
  recordTypes: {
    alert: 'Alarm',
    alertResponse: 'Rückmeldung zum Alarm',
    alertReceipt: 'Empfangsbestätigung',
    pager: 'Pager-Adresse',
  },
};
