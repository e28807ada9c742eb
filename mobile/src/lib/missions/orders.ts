import { missionStateOf, type MissionState } from '@bringsel/core';
import { pickBy } from 'es-toolkit';
import type { LocalReader } from '../db/reader';
import type { LocalStore } from '../db/store';
import type { LocalTransaction } from '../db/transaction';
import { isInvolved } from './personnel';

export const ORDERS = 'missionOrders';

const NEWS_FOR_MS = 12 * 3_600_000;

/** A recall, its lifting, a stand-down or a closing. */
export type Order = NonNullable<MissionState['order']> & {
  missionId: string;
  title: string;
  understood: boolean;
};

const heardOrders = async (records: LocalReader) => (await records.kept<Record<string, Order>>(ORDERS)) ?? {};

export const unreadOrder = async (records: LocalReader) =>
  Object.values(await heardOrders(records)).find(({ understood }) => !understood) ?? null;

async function remember(records: LocalTransaction, order: Order) {
  const recent = pickBy(await heardOrders(records), ({ t }) => t > records.author.now() - NEWS_FOR_MS);
  if ((recent[order.missionId]?.t ?? 0) <= order.t)
    await records.keep(ORDERS, { ...recent, [order.missionId]: order });
}

export const markUnderstood = (store: LocalStore, order: Order) =>
  store.transact((records) => remember(records, { ...order, understood: true }));

/** The same state can come by socket, upload and sync. Resolves to its order the one time that it is news to the user. */
export async function hearState(
  records: LocalTransaction,
  { missionId, order }: MissionState,
): Promise<Order | null> {
  const { userId, now } = records.author;
  const earlier = (await heardOrders(records))[missionId];
  if (!order || order.t <= Math.max(earlier?.t ?? 0, now() - NEWS_FOR_MS)) return null;
  const mission = await records.get('mission', missionId);
  if (!mission || !(await isInvolved(mission, userId, records))) return null;

  const isNews = order.authorId !== userId && (order.reason !== 'resumed' || !!earlier);
  const accepted = await records.count('alertResponse', { alertId: missionId, userId, answer: 'available' });
  const shownByAlert = order.reason === 'stoodDown' && accepted > 0;
  const heard = { ...order, missionId, title: mission.title, understood: !isNews || shownByAlert };
  await remember(records, heard);
  return isNews ? heard : null;
}

/** Those that are open, or have lately closed. */
export const recentMissions = async (store: LocalStore) => [
  ...(await store.find('mission', { closedAt: null })),
  ...(await store.find('mission', { closedAt: { gt: store.now() - NEWS_FOR_MS } })),
];

/** By the records on this device. */
export const syncedStates = async (store: LocalStore): Promise<MissionState[]> =>
  Promise.all((await recentMissions(store)).map((mission) => missionStateOf(mission, store)));

export const closeMission = (store: LocalStore, missionId: string) =>
  store.transact(async (records) => {
    const { userId: authorId, now } = records.author;
    const t = now();
    const { title } = await records.update('mission', missionId, { status: 'closed', closedAt: t });
    await remember(records, { missionId, title, t, authorId, reason: 'closed', understood: true });
  });
