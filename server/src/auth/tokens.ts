import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { tokens } from '../db/schema';
import type { Sockets } from '../realtime/sockets';
import { digest, randomSecret } from '../secrets';

const HOUR_MS = 3_600_000;
export const TOKEN_IDLE_LIMIT_MS = 180 * 24 * HOUR_MS;

export async function issueToken({ db, now }: Context, userId: string, deviceName = '') {
  const token = randomSecret();
  await db
    .insert(tokens)
    .values({ userId, hash: digest(token), deviceName, createdAt: now(), lastUsedAt: now() });
  return token;
}

export async function findToken({ db, now }: Context, token: string | undefined) {
  if (!token) return null;
  const [found] = await db
    .select()
    .from(tokens)
    .where(and(eq(tokens.hash, digest(token)), gt(tokens.lastUsedAt, now() - TOKEN_IDLE_LIMIT_MS)));
  if (!found) return null;
  if (now() - found.lastUsedAt > HOUR_MS) {
    await db.update(tokens).set({ lastUsedAt: now() }).where(eq(tokens.id, found.id));
  }
  return { userId: found.userId, tokenId: found.id };
}

/** Ends the user's tokens, or those that match `only`, and their sockets on every server. */
export async function revokeTokens(
  { db, sockets }: { db: Database; sockets: Sockets },
  userId: string,
  only?: SQL,
) {
  const revoked = await db
    .delete(tokens)
    .where(and(eq(tokens.userId, userId), only))
    .returning({ id: tokens.id });
  await sockets.endForTokens(
    db,
    revoked.map(({ id }) => id),
  );
}
