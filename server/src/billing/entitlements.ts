import { ENTITLEMENT_CHANGED, FREE_TIER, OPERATOR_GRANT, Refusal, type Entitlement } from '@bringsel/core';
import { and, eq } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { subscriptions } from '../db/schema';

export type Subscription = typeof subscriptions.$inferSelect;
export type SubscriptionKey = Pick<Subscription, 'source' | 'reference'>;
type Ledger = Pick<Context, 'db' | 'sockets'>;

/** How long a due renewal counts as paid while the store has not been reached. */
const STORE_OUTAGE_TRUST_MS = 3 * 86_400_000;

export const withKey = ({ source, reference }: SubscriptionKey) =>
  and(eq(subscriptions.source, source), eq(subscriptions.reference, reference));

export function isRunning({ expiresAt, renewal, checkedAt }: Subscription, at: number): boolean {
  if (expiresAt === null) return true;
  const renewalUnconfirmed = renewal === 'automatic' && checkedAt < expiresAt;
  return at < expiresAt + (renewalUnconfirmed ? STORE_OUTAGE_TRUST_MS : 0);
}

export async function entitlementOf(db: Database, userId: string, at: number): Promise<Entitlement> {
  const held = await db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  const running = held.filter((subscription) => isRunning(subscription, at));
  // One that goes on costing money is shown before a gift that lasts longer.
  const shown =
    running.find(({ renewal }) => renewal !== 'none') ??
    maxBy(running, ({ expiresAt }) => expiresAt ?? Infinity);
  if (!shown) return FREE_TIER;
  const { expiresAt, source, plan, renewal } = shown;
  return { premium: true, expiresAt, source, plan, renewal };
}

export const hasPremium = async (db: Database, userId: string, at: number) =>
  (await entitlementOf(db, userId, at)).premium;

export async function requirePremium(db: Database, userId: string, at: number) {
  if (!(await hasPremium(db, userId, at))) {
    throw new Refusal('premium_required', 'This needs Premium.', { status: 402 });
  }
}

/** Replaces an earlier grant. Without `until`, it has no end. */
export async function grantPremium({ db, sockets }: Ledger, userId: string, until: number | null = null) {
  await db
    .insert(subscriptions)
    .values({
      source: OPERATOR_GRANT,
      reference: userId,
      userId,
      expiresAt: until,
      renewal: 'none',
      checkedAt: 0,
    })
    .onConflictDoUpdate({
      target: [subscriptions.source, subscriptions.reference],
      set: { expiresAt: until },
    });
  await sockets.send(db, [userId], ENTITLEMENT_CHANGED);
}

/** Takes back a grant, and says whether there was one. What was bought in a store stays. */
export async function revokePremium({ db, sockets }: Ledger, userId: string): Promise<boolean> {
  const revoked = await db
    .delete(subscriptions)
    .where(withKey({ source: OPERATOR_GRANT, reference: userId }))
    .returning();
  await sockets.send(db, [userId], ENTITLEMENT_CHANGED);
  return revoked.length > 0;
}
