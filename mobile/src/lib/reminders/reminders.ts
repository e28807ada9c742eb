import { reminderItems, type ReminderItem } from '@bringsel/core';
import i18next from 'i18next';
import { v5 as nameBasedUuid } from 'uuid';
import type { LocalStore } from '../db/store';

export const REMINDER_TOPICS = ['dog', 'vaccination', 'qualification', 'reminder'] as const;

export async function loadReminders(store: LocalStore, userId: string, today: string) {
  const dogs = await store.find('dog', { ownerUserId: userId });
  const sources = {
    dogs,
    vaccinations: await store.find('vaccination', { dogId: { in: dogs.map(({ id }) => id) } }),
    qualifications: await store.find('qualification', { ownerId: userId }),
    reminders: await store.find('reminder', { userId }),
  };
  return reminderItems(sources, today);
}

export function setTicked(store: LocalStore, userId: string, item: ReminderItem, done: boolean) {
  if (item.kind === 'custom') return store.update('reminder', item.id, { done });
  const dueOn = item.cameUpOn!;
  // Two devices that tick the same reminder write the same record.
  const id = nameBasedUuid(dueOn, item.id);
  return store.save('reminder', { id, userId, sourceId: item.id, dueOn, text: item.subject, done });
}

export const reminderSubject = ({ kind, subject }: ReminderItem) =>
  i18next.t(`reminders.${kind}`, { subject });

export const reminderTitle = (item: ReminderItem) =>
  item.dog ? `${item.dog.name}: ${reminderSubject(item)}` : reminderSubject(item);
