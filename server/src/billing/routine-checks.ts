import { Refusal } from '@bringsel/core';
import { and, gt, inArray, lt, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { subscriptions } from '../db/schema';
import { refreshSubscription } from './subscriptions';

const DAY_MS = 86_400_000;
/** Both stores go on trying a failed payment for up to 60 days. */
const MAY_RECOVER_MS = 60 * DAY_MS;

/**
 * Notifications can get lost, so the store is asked about each subscription once a day and when it runs out.
 * One that the store does not answer for stays as it is.
 */
export async function checkDueSubscriptions(context: Context, only?: SQL) {
  const { checkedAt, expiresAt, source, reference } = subscriptions;
  const now = context.now();
  const due = await context.db
    .select({ source, reference })
    .from(subscriptions)
    .where(
      and(
        only,
        inArray(source, [...context.stores.keys()]),
        or(
          and(lte(expiresAt, now), lt(checkedAt, expiresAt)),
          and(lt(checkedAt, now - DAY_MS), gt(expiresAt, now - MAY_RECOVER_MS)),
        ),
      ),
    );
  for (const key of due) {
    try {
      await refreshSubscription(context, key);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}
