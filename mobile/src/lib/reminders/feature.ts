import { debounce } from 'es-toolkit';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { reportFault } from '../crash-reports';
import { notifyNow, replaceSchedule } from '../notifications';
import type { DeviceFeature } from '../session/app-session';
import { announceReminders } from './announce';
import { REMINDER_TOPICS } from './reminders';

/** Touch this topic once notifications are allowed. */
export const NOTIFICATIONS_ALLOWED = 'notificationsAllowed';

const SETTLE_MS = 1_500;
const HOUR_MS = 3_600_000;

export const remindersFeature: DeviceFeature = {
  name: 'reminders',
  start(session) {
    const inTurn = pLimit(1);
    const announce = debounce(
      () => void inTurn(() => announceReminders(session, { notifyNow, replaceSchedule })).catch(reportFault),
      SETTLE_MS,
    );
    const stopListening = session.store.onChange((topics) => {
      if ([...REMINDER_TOPICS, 'user', NOTIFICATIONS_ALLOWED].some((topic) => topics.has(topic))) announce();
    });
    const returning = AppState.addEventListener('change', (state) => state === 'active' && announce());
    const hourly = setInterval(announce, HOUR_MS);
    announce();

    return () => {
      announce.cancel();
      stopListening();
      returning.remove();
      clearInterval(hourly);
      return inTurn(() => replaceSchedule([]));
    };
  },
};
