import { ACCOUNT_DELETED, isActiveAdmin, organizationsLeftBehind, Refusal } from '@bringsel/core';
import type { RecordType } from '@bringsel/core';
import { eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { accountOf } from '../auth/accounts';
import { revokeTokens } from '../auth/tokens';
import type { App, Context } from '../context';
import type { Database } from '../db/connect';
import { feed, scopes, signInCodes } from '../db/schema';
import { dropJobsFor, enqueueJob } from '../jobs';
import { sweepUnusedPhotos } from '../media/photo-links';
import type { RecordTransaction } from '../records/transaction';
import { digest } from '../secrets';

const ERASE_ACCOUNT = 'erase_account';
const TAKE_OVER_AFTER_MS = 10 * 60_000;
const RECORDS_PER_TURN = 50;

export const eraseAccountLater = (db: Database, userId: string, delayMs = 0) =>
  enqueueJob(db, ERASE_ACCOUNT, { userId }, { key: `${ERASE_ACCOUNT} ${userId}`, delayMs });

export function accountDeletion(app: App, context: Context) {
  context.jobs.define<{ userId: string }>(ERASE_ACCOUNT, ({ userId }) => eraseAccount(context, userId));

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Deletes the account. Mission logs and tracks stay with the organization, unnamed.',
      },
    },
    async ({ userId }) => {
      await closeAccount(context, userId);
      await eraseAccount(context, userId);
      return {};
    },
  );
}

/** After this commits there is no way back: if the server dies, a job erases the rest. */
export function closeAccount({ records: service, sockets }: Context, userId: string) {
  return service.transact(userId, async (records) => {
    const [orphaned] = (await organizationsLeftBehind(userId, records)).withoutAdmin;
    if (orphaned) {
      const details = { name: orphaned.name };
      throw new Refusal('only_admin', 'Make someone else an admin first.', { status: 409, details });
    }
    // So that a second admin who leaves meanwhile cannot count on this one.
    for (const { id } of (await records.find('membership', { userId })).filter(isActiveAdmin)) {
      await records.update('membership', id, { roles: ['member'] });
    }
    await eraseAccountLater(records.db, userId, TAKE_OVER_AFTER_MS);
    await sockets.send(records.db, [userId], ACCOUNT_DELETED);
    await revokeTokens({ db: records.db, sockets }, userId);
  });
}

/** Running it twice is harmless. */
async function eraseAccount(context: Context, userId: string) {
  const { records: service, sockets, db } = context;
  const reader = service.reader();

  // The whole team's writes wait for each transaction, and an alert must not wait for years of training.
  async function removeInTurns(type: RecordType, many: { id: string }[]) {
    for (const some of chunk(many, RECORDS_PER_TURN)) {
      const ids = some.map(({ id }) => id);
      await service.transact(userId, (records) => records.removeAll(type, ids));
    }
  }
  await removeInTurns('trainingRecord', await reader.find('trainingRecord', { handlerId: userId }));
  await removeInTurns('track', await reader.find('track', { ownerId: userId }));
  await removeInTurns('dog', await reader.find('dog', { ownerUserId: userId }));
  await removeInTurns('availability', await reader.find('availability', { userId }));
  await removeInTurns('timeEntry', await reader.find('timeEntry', { userId }));

  await service.transact(userId, async (records) => {
    if (!(await records.get('user', userId))) return;
    const { empty } = await organizationsLeftBehind(userId, records);
    await forgetAddress(records, userId);
    for (const { id } of empty) await records.remove('organization', id);
    await revokeTokens({ db: records.db, sockets }, userId);
    await records.remove('user', userId);
  });

  await forgetInFeed(context, userId);
  await sweepUnusedPhotos(context);
  await dropJobsFor(db, userId);
}

async function forgetAddress(records: RecordTransaction, userId: string) {
  const { email, emailConfirmed } = await accountOf(records.db, userId);
  // An address that was never confirmed may be someone else's.
  if (!emailConfirmed) return;
  await records.db.delete(signInCodes).where(eq(signInCodes.emailHash, digest(email)));
  for (const { id } of await records.find('invitation', { email })) await records.remove('invitation', id);
}

/** The feed is written as a transaction commits, so it can only be cleared afterwards. */
async function forgetInFeed({ db }: Context, userId: string) {
  const named = `%${userId}%`;
  await db.delete(scopes).where(eq(scopes.id, userId));
  await db
    .update(feed)
    .set({
      pastKeys: sql`array(select key from unnest(${feed.pastKeys}) as key where key not like ${named})`,
    })
    .where(sql`${feed.pastKeys}::text like ${named}`);
}
