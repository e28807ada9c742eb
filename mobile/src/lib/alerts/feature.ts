import type { DeviceFeature } from '../session/app-session';
import { notifyNow } from '../notifications';
import { reportFault } from '../crash-reports';
import { describeNews } from './describe-alert';
import { watchAlerts } from './watch-alerts';

export const alertsFeature: DeviceFeature = {
  name: 'alerts',
  start: (session) =>
    watchAlerts(session, {
      onNews(news) {
        const { id, title } = news.alert;
        return notifyNow({
          id: `alert-${id}`,
          title: describeNews(news),
          body: title,
          href: `/alerts/${id}`,
          urgent: true,
        });
      },
      onFault: reportFault,
    }),
};
