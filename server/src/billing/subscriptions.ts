import { ENTITLEMENT_CHANGED, field, Refusal } from '@bringsel/core';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { accounts, subscriptions, tombstones } from '../db/schema';
import { withKey, type SubscriptionKey } from './entitlements';
import type { StoreVerdict } from './store';

const heldByOther = () =>
  new Refusal('purchase_of_other_account', 'This subscription belongs to another account.', { status: 409 });

const isUserId = (id: string | null): id is string => field.id().safeParse(id).success;

export function storeNamed({ stores }: Context, name: string) {
  const store = stores.get(name);
  if (!store) throw new Refusal('store_not_set_up', 'This server takes no purchases from that store.');
  return store;
}

/** Only the message is logged: an HTTP client's error carries its request, with the credentials. */
const noteFailure = ({ log }: Context, store: string, error: unknown) =>
  log.warn({ store, reason: (error as Error).message }, 'a store did not answer');

async function askStore(context: Context, { source, reference }: SubscriptionKey) {
  const checkedAt = context.now();
  try {
    return { ...(await storeNamed(context, source).lookUp(reference)), checkedAt };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    noteFailure(context, source, error);
    throw new Refusal('store_unavailable', 'The store cannot be reached. Try again later.', { status: 503 });
  }
}

const holderOf = async ({ db }: Context, key: SubscriptionKey) =>
  (await db.select().from(subscriptions).where(withKey(key)))[0]?.userId;

/** Binds a purchase to the user, unless it was bought for or is bound to someone else. */
export async function claimSubscription(context: Context, key: SubscriptionKey, userId: string) {
  const verdict = await askStore(context, key);
  const { buyerId } = verdict;
  // Whoever deleted their account goes on paying, so their next account may restore the purchase.
  const buyerIsGone =
    isUserId(buyerId) &&
    (await context.db.$count(tombstones, and(eq(tombstones.id, buyerId), eq(tombstones.type, 'user')))) > 0;
  if (buyerId !== null && buyerId !== userId && !buyerIsGone) throw heldByOther();
  await record(context, key, userId, verdict);
}

/** Takes in what the store says now. A purchase that no app has reported yet goes to the account it names. */
export async function refreshSubscription(context: Context, key: SubscriptionKey) {
  const verdict = await askStore(context, key);
  const { buyerId } = verdict;
  const buyerIsHere =
    isUserId(buyerId) && (await context.db.$count(accounts, eq(accounts.userId, buyerId))) > 0;
  const userId = (await holderOf(context, key)) ?? (buyerIsHere ? buyerId : null);
  if (userId) await record(context, key, userId, verdict);
}

async function record(
  context: Context,
  key: SubscriptionKey,
  userId: string,
  { plan, paidUntil, renewal, replaces, acknowledge, checkedAt }: StoreVerdict & { checkedAt: number },
) {
  await context.db.transaction(async (db) => {
    const [known] = await db.select().from(subscriptions).where(withKey(key));
    const endedAt = Math.min(known?.expiresAt ?? checkedAt, checkedAt);
    const state = { plan, renewal, checkedAt, expiresAt: paidUntil ?? endedAt };
    await db
      .insert(subscriptions)
      .values({ ...key, userId, ...state })
      .onConflictDoUpdate({
        target: [subscriptions.source, subscriptions.reference],
        set: state,
        // A slow answer must not overwrite a later one.
        setWhere: lte(subscriptions.checkedAt, checkedAt),
      });
    if ((await holderOf({ ...context, db }, key)) !== userId) throw heldByOther();

    const retired = replaces
      ? await db
          .delete(subscriptions)
          .where(withKey({ ...key, reference: replaces }))
          .returning()
      : [];
    if (known?.expiresAt === state.expiresAt && known.renewal === renewal && retired.length === 0) return;
    await context.sockets.send(db, [userId, ...retired.map((old) => old.userId)], ENTITLEMENT_CHANGED);
  });
  // If this fails, the phone acknowledges too, and so does the next daily check.
  await acknowledge?.().catch((error: unknown) => noteFailure(context, key.source, error));
}
