import { createHmac, createSecretKey, randomBytes } from 'node:crypto';
import type { SealedVersion } from '@bringsel/core';
import type { Database } from '../db/connect';
import { sealKey } from '../db/schema';

/** Proves that this server once held exactly this version of a record, or deleted it. */
export type Seal = (version: Omit<SealedVersion, 'seal'>) => string;

/** The key is in the database, so every backup can check the seals that were made after it. */
export async function loadSeal(db: Database): Promise<Seal> {
  await db
    .insert(sealKey)
    .values({ secret: randomBytes(32).toString('hex') })
    .onConflictDoNothing();
  const [stored] = await db.select().from(sealKey);
  const key = createSecretKey(stored!.secret, 'hex');

  // Parsing moves `id` and `updatedAt` to the front. All other fields keep their order on the way out and back.
  return ({ type, deleted, record: { id, updatedAt, ...fields } }) =>
    createHmac('sha256', key)
      .update(JSON.stringify([type, deleted, id, updatedAt, fields]))
      .digest('base64url')
      .slice(0, 16);
}
