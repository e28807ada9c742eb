import { derivedId, isCalling, type Alert } from '@bringsel/core';
import type { Stored } from '../db/reader';
import type { LocalStore } from '../db/store';
import type { LocalTransaction } from '../db/transaction';

const DISMISSED = 'dismissedAlertNews';
const REMEMBERED_DISMISSALS = 100;
const STAND_DOWN_IS_NEWS_MS = 6 * 3_600_000;

export const NEWS_TOPICS = ['alert', 'alertResponse', DISMISSED];

/** `tooLate`: the member accepted without reception, and the alert had closed when the answer arrived. */
export type AlertNews = { id: string; kind: 'call' | 'standDown' | 'tooLate'; alert: Alert };

export const newsOf = (kind: AlertNews['kind'], alert: Alert): AlertNews => ({
  id: `${kind} ${alert.id}`,
  kind,
  alert,
});

/** What must interrupt the member, from all their organizations, oldest alert first. */
export async function readAlertNews(store: LocalStore, userId: string): Promise<AlertNews[]> {
  const now = store.now();
  const recently = { gt: now - STAND_DOWN_IS_NEWS_MS };
  const answerTo = ({ id }: Alert) =>
    store.get('alertResponse', derivedId('alertResponse', { alertId: id, userId }));
  const news: AlertNews[] = [];

  for (const alert of await store.find('alert', { status: 'open' })) {
    if (isCalling(alert, now) && alert.raisedById !== userId && !(await answerTo(alert)))
      news.push(newsOf('call', alert));
  }
  for (const alert of await store.find('alert', { stoodDownAt: recently })) {
    const answer = (await answerTo(alert))?.answer;
    const mayHaveSetOff = answer
      ? answer === 'available'
      : (await store.count('alertReceipt', { alertId: alert.id, userId })) > 0;
    if (mayHaveSetOff) news.push(newsOf('standDown', alert));
  }
  const accepted = await store.find('alertResponse', { userId, answeredAt: recently, answer: 'available' });
  for (const { alertId } of accepted.filter(wasRefused)) {
    const alert = await store.get('alert', alertId);
    if (alert?.status === 'closed' && alert.stoodDownAt === null) news.push(newsOf('tooLate', alert));
  }

  const dismissed = (await store.kept<string[]>(DISMISSED)) ?? [];
  return news
    .filter(({ id }) => !dismissed.includes(id))
    .sort((one, other) => one.alert.createdAt - other.alert.createdAt);
}

export const wasRefused = ({ syncState }: Stored<'alertResponse'>) => syncState === 'failed';

export async function dismissNews(records: LocalTransaction, { id }: AlertNews) {
  const dismissed = (await records.kept<string[]>(DISMISSED)) ?? [];
  await records.keep(DISMISSED, [...dismissed, id].slice(-REMEMBERED_DISMISSALS));
}
