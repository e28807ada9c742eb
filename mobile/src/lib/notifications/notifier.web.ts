import { router } from 'expo-router';
import type { LocalNotification, ScheduledNotification } from './local-notification';

const isOffered = 'Notification' in window;

export const mayNotify = async () => isOffered && Notification.permission === 'granted';

export const askToNotify = async () => isOffered && (await Notification.requestPermission()) === 'granted';

export async function notifyNow({ id, title, body, href, urgent }: LocalNotification): Promise<boolean> {
  if (!(await mayNotify())) return false;
  const options = { body, tag: id, icon: '/icon.png', requireInteraction: urgent };
  try {
    const shown = new Notification(title, options);
    shown.onclick = () => {
      window.focus();
      shown.close();
      router.navigate(href);
    };
  } catch {
    // Browsers on phones notify only through the service worker.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
  }
  return true;
}

/** A closed tab cannot notify, so reminders are raised when the app is open on their day. */
export const replaceSchedule = async (_notifications: ScheduledNotification[]) => false;

/** Each notification handles its own click. */
export function useNotificationTaps() {}
