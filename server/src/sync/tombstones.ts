import type { RecordKey } from '@bringsel/core';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { tombstones } from '../db/schema';

/** When the record was last deleted, or -1 if it never was. */
export async function deletionStamp(db: Database, { type, id }: RecordKey) {
  const [tombstone] = await db
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.id, id), eq(tombstones.type, type)));
  return tombstone?.deletedAt ?? -1;
}
