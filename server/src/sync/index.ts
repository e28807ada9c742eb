import { handBackReplySchema, handBackSchema, isRecordType, MAX_SYNC_BYTES } from '@bringsel/core';
import { syncReplySchema, syncRequestSchema, type SealedVersion } from '@bringsel/core';
import { partition } from 'es-toolkit';
import type { Feature } from '../context';
import { digest } from '../secrets';
import { pullChanges, wasRestored } from './pull';
import { pushChanges } from './push';
import { forgetUnclaimedVersions, isLost, takeBack, type Returned } from './restore';
import { loadSeal } from './seals';

export const sync: Feature = async (app, context) => {
  const { db, records, jobs, now } = context;
  const seal = await loadSeal(db);
  jobs.every('23 3 * * *', 'forget_unclaimed_versions', () => forgetUnclaimedVersions(context));

  app.post(
    '/api/sync',
    {
      bodyLimit: MAX_SYNC_BYTES,
      // No browser can open this as a page, and a page's headers would be most of an idle sync.
      helmet: false,
      schema: {
        summary: 'Pushes changes, then pulls what is newer than the cursors.',
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    async ({ userId, body: { changes, cursors } }) => {
      const restored = await wasRestored(db, cursors);
      const results =
        changes.length > 0 && !restored
          ? await records.transact(userId, (transaction) => pushChanges(transaction, userId, changes))
          : [];
      const pulled = await pullChanges(db, seal, userId, restored ? {} : cursors);
      return { results, restored, ...pulled, now: now() };
    },
  );

  // Digests are compared, so that the time this takes tells nothing of the right seal.
  const isGenuine = (version: SealedVersion) =>
    isRecordType(version.type) && digest(version.seal) === digest(seal(version));

  async function lostAmong(versions: Returned[]) {
    const reader = records.reader();
    const lost = [];
    for (const version of versions) if (await isLost(reader, version)) lost.push(version);
    return lost;
  }

  app.post(
    '/api/sync/hand-back',
    {
      bodyLimit: MAX_SYNC_BYTES,
      schema: {
        summary: 'Takes back sealed versions that the server lost when a backup was restored.',
        body: handBackSchema,
        response: { 200: handBackReplySchema },
      },
    },
    async ({ userId, body: { versions } }) => {
      const [genuine, unproven] = partition(versions, isGenuine);
      const lost = await lostAmong(genuine.map((version) => ({ ...version, returnedAt: now() }) as Returned));
      if (lost.length > 0) await records.transact(userId, (transaction) => takeBack(transaction, lost));
      const notTaken = [...unproven, ...(await lostAmong(lost))];
      return { notTaken: notTaken.map(({ type, record }) => ({ type, id: record.id })) };
    },
  );
};
