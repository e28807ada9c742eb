import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import i18next from 'i18next';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { LocalNotification, ScheduledNotification } from './local-notification';

const ALARM_VIBRATION_MS = [0, 800, 300, 800, 300, 800];

/** Android needs a channel before it asks for permission or shows anything. */
async function channelFor(urgent = false) {
  const channelId = urgent ? 'alerts' : 'reminders';
  if (Platform.OS !== 'android') return channelId;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18next.t(`nav.${channelId}`),
    importance: urgent ? Notifications.AndroidImportance.MAX : Notifications.AndroidImportance.DEFAULT,
    ...(urgent && {
      bypassDnd: true,
      vibrationPattern: ALARM_VIBRATION_MS,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    }),
  });
  return channelId;
}

const contentOf = ({
  title,
  body,
  href,
  urgent,
}: LocalNotification): Notifications.NotificationContentInput => ({
  title,
  body,
  data: { href },
  sound: true,
  interruptionLevel: urgent ? 'timeSensitive' : 'active',
});

export const mayNotify = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askToNotify(): Promise<boolean> {
  await channelFor(true);
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** False if notifications are not allowed. */
export async function notifyNow(notification: LocalNotification): Promise<boolean> {
  if (!(await mayNotify())) return false;
  const channelId = await channelFor(notification.urgent);
  const trigger = Platform.OS === 'android' ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: contentOf(notification),
    trigger,
  });
  return true;
}

/** Replaces all that was scheduled. False if this device will not show them by itself. */
export async function replaceSchedule(notifications: ScheduledNotification[]): Promise<boolean> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (!(await mayNotify())) return false;
  const channelId = await channelFor();
  for (const notification of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: contentOf(notification),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: notification.at, channelId },
    });
  }
  return true;
}

/** Shows notifications while the app is open, and opens the screen of a tapped one, also after a cold start. */
export function useNotificationTaps() {
  const href = Notifications.useLastNotificationResponse()?.notification.request.content.data?.href;

  useEffect(() => {
    const behavior = {
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    };
    Notifications.setNotificationHandler({ handleNotification: async () => behavior });
  }, []);

  useEffect(() => {
    if (typeof href !== 'string') return;
    Notifications.clearLastNotificationResponse();
    router.navigate(href);
  }, [href]);
}
