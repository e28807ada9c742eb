import type { ReminderItem } from '@bringsel/core';
import dayjs from 'dayjs';
import { isEqual, sortBy } from 'es-toolkit';
import { dayOf } from '../format';
import type { LocalNotification, ScheduledNotification } from '../notifications/local-notification';
import type { AppSession } from '../session/app-session';
import { loadReminders, reminderTitle } from './reminders';

const HOUR_OF_DAY = 9;
/** iOS keeps 64 scheduled notifications for an app. */
const MAX_SCHEDULED = 48;
const SHOWN_AT = 'remindersShownAt';

export type Notifier = {
  notifyNow(notification: LocalNotification): Promise<boolean>;
  replaceSchedule(notifications: ScheduledNotification[]): Promise<boolean>;
};

const notificationFor = (item: ReminderItem, day: string): ScheduledNotification => ({
  id: `reminder ${item.id} ${day}`,
  title: reminderTitle(item),
  body: dayjs(item.deadline).format('dddd, LL'),
  href: '/reminders',
  at: dayjs(day).hour(HOUR_OF_DAY).valueOf(),
});

/** Schedules the reminders to come, and raises those that are due and that this device has not shown yet. */
export async function announceReminders(
  { store, userId }: Pick<AppSession, 'store' | 'userId'>,
  notifier: Notifier,
) {
  const now = store.now();
  const items = await loadReminders(store, userId, dayOf(now));
  const before = (await store.kept<Record<string, number>>(SHOWN_AT)) ?? {};
  const shownAt: Record<string, number> = {};

  const coming = sortBy(
    items.flatMap((item) => item.comesUpOn.map((day) => notificationFor(item, day))),
    ['at'],
  ).slice(0, MAX_SCHEDULED);
  if (await notifier.replaceSchedule(coming)) for (const { id, at } of coming) shownAt[id] = at;

  for (const item of items.filter(({ state }) => state === 'due')) {
    const due = notificationFor(item, item.cameUpOn!);
    const earlier = before[due.id] ?? Infinity;
    if (earlier <= now || (await notifier.notifyNow(due))) shownAt[due.id] = Math.min(earlier, now);
  }
  if (!isEqual(before, shownAt)) await store.keep(SHOWN_AT, shownAt);
}
