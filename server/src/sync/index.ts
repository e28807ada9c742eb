import { MAX_SYNC_BYTES, syncReplySchema, syncRequestSchema } from '@bringsel/core';
import type { Feature } from '../context';
import { pullChanges } from './pull';
import { pushChanges } from './push';

export const sync: Feature = (app, { db, records, now }) => {
  app.post(
    '/api/sync',
    {
      bodyLimit: MAX_SYNC_BYTES,
      schema: {
        summary: 'Pushes changes, then pulls what is newer than the cursors.',
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    async ({ userId, body: { changes, cursors } }) => {
      const results =
        changes.length > 0
          ? await records.transact(userId, (transaction) => pushChanges(transaction, userId, changes))
          : [];
      return { results, ...(await pullChanges(db, userId, cursors)), now: now() };
    },
  );
};
