export const alerts = {
  recordTypes: {
    alert: 'Alert',
    alertResponse: 'Answer to an alert',
    alertReceipt: 'Receipt for an alert',
    pager: 'Pager address',
  },
};
