import type { Tracker } from '@bringsel/core';
import { isPremium } from '../billing/entitlement';
import type { AppSession } from '../session/app-session';
import { bluetoothOf } from './tracker-source';

export const isInReach = (session: AppSession, { kind }: Tracker) =>
  kind === 'network' || bluetoothOf(session).isSupported;

/** The trackers that a recording uses unasked. Without Premium there are none, so no paywall holds up a start. */
export async function wornTrackers(session: AppSession): Promise<Tracker[]> {
  const worn = (await session.store.list('tracker', { orderBy: 'name' })).filter(
    (tracker) => tracker.dogId && isInReach(session, tracker),
  );
  return worn.length > 0 && (await isPremium(session)) ? worn : [];
}
