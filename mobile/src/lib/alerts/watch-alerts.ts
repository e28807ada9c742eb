import { derivedId, type RecordOf } from '@bringsel/core';
import pLimit from 'p-limit';
import type { LocalStore } from '../db/store';
import type { AppSession } from '../session/app-session';
import { NEWS_TOPICS, readAlertNews, type AlertNews } from './news';

const ANNOUNCED = 'announcedAlertNews';

type Listeners = { onNews(news: AlertNews): unknown; onFault(error: unknown): void };

/** Reports each piece of news once, whether the socket or a later sync brought it, and confirms an alert's arrival. */
export function watchAlerts({ store, realtime, userId }: AppSession, { onNews, onFault }: Listeners) {
  const inTurn = pLimit(1);

  async function announce() {
    const known = (await store.kept<string[]>(ANNOUNCED)) ?? [];
    const current = await readAlertNews(store, userId);
    const fresh = current.filter(({ id }) => !known.includes(id));
    if (fresh.length === 0) return;
    for (const news of fresh) await onNews(news);
    await store.transact(async (records) => {
      await records.keep(
        ANNOUNCED,
        current.map(({ id }) => id),
      );
      for (const { alert } of fresh.filter(({ kind }) => kind === 'call')) {
        const receipt = { alertId: alert.id, userId, via: 'app' as const };
        if (!(await records.get('alertReceipt', derivedId('alertReceipt', receipt))))
          await records.save('alertReceipt', receipt);
      }
    });
  }

  const look = () => void inTurn(announce).catch(onFault);
  const showing = (type: 'alert' | 'alertResponse') => (record: RecordOf<typeof type>) =>
    void inTurn(() => showAheadOfSync(store, type, record)).catch(onFault);
  const stops = [
    realtime.on('alert.created', showing('alert')),
    realtime.on('alert.response', showing('alertResponse')),
    store.onChange((topics) => NEWS_TOPICS.some((topic) => topics.has(topic)) && look()),
  ];
  look();

  return () => {
    stops.forEach((stop) => stop());
    return inTurn(() => {});
  };
}

/** On a weak link the sync that brings the same record can take much longer than the socket's one message. */
const showAheadOfSync = (store: LocalStore, type: 'alert' | 'alertResponse', record: RecordOf<typeof type>) =>
  store.transact(async (records) => {
    const known = await records.get(type, record.id);
    if (!known || (known.syncState === 'synced' && known.updatedAt < record.updatedAt))
      await records.show(type, record.id, JSON.stringify(record));
  });
