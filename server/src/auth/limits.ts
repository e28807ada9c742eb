import { Refusal } from '@bringsel/core';
import { eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { attemptCounts } from '../db/schema';
import { digest } from '../secrets';

export type Limit = { name: string; attempts: number; minutes: number };

/** A whole team can share one hotspot, so the tight limits are per account and the loose one per network address. */
export const LIMITS = {
  requestsFromNetwork: { name: 'network', attempts: 500, minutes: 10 },
  passwordsFromNetwork: { name: 'password from network', attempts: 10, minutes: 15 },
  passwordsFromAnywhere: { name: 'password', attempts: 60, minutes: 60 },
  codesAtOnce: { name: 'codes', attempts: 5, minutes: 15 },
  codesPerDay: { name: 'codes per day', attempts: 20, minutes: 24 * 60 },
} satisfies Record<string, Limit>;

const keyHashOf = (limit: Limit, subject: string) => digest(`${limit.name}:${subject}`);

/** Counts one attempt, across all servers, and refuses it if it is one too many. */
export async function countAttempt({ db, now }: Pick<Context, 'db' | 'now'>, limit: Limit, subject: string) {
  const lapsed = lte(attemptCounts.resetsAt, now());
  const [counted] = await db
    .insert(attemptCounts)
    .values({ keyHash: keyHashOf(limit, subject), count: 1, resetsAt: now() + limit.minutes * 60_000 })
    .onConflictDoUpdate({
      target: attemptCounts.keyHash,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attemptCounts.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attemptCounts.resetsAt} end`,
      },
    })
    .returning();
  if (counted!.count <= limit.attempts) return;
  const minutes = Math.ceil((counted!.resetsAt - now()) / 60_000);
  throw new Refusal('too_many_attempts', `Too many attempts. Try again in ${minutes} min.`, {
    status: 429,
    details: { minutes },
  });
}

export async function forgetAttempts({ db }: Context, limit: Limit, subject: string) {
  await db.delete(attemptCounts).where(eq(attemptCounts.keyHash, keyHashOf(limit, subject)));
}
