import { debounce } from 'es-toolkit';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { reportFault } from '../crash-reports';
import type { LocalStore } from '../db/store';
import { notifyNow, replaceSchedule } from '../notifications';
import type { DeviceFeature } from '../session/app-session';
import { announceReminders } from './announce';
import { REMINDER_TOPICS } from './reminders';

export const NOTIFICATIONS_ALLOWED = 'notificationsAllowed';

export const recheckNotifications = (store: LocalStore) =>
  store.transact(async (transaction) => transaction.touch(NOTIFICATIONS_ALLOWED));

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
    // The user may come back from allowing notifications in the system's settings.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') recheckNotifications(session.store).catch(reportFault);
    });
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
