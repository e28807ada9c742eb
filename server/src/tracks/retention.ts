import { forbidden } from '@bringsel/core';
import { and, eq, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { deletedTracks, trackChunks } from '../db/schema';

/** Long enough for Undo, or for a later edit from a phone that was offline, to bring the track back. */
const KEEP_DELETED_MS = 30 * 86_400_000;

/** A deleted track's points wait for its return. Meanwhile its id stays its owner's. */
export function keepPointsOfDeletedTracks({ records }: Context) {
  records.onStore('track', async ({ before, after }, { db, now }) => {
    if (before && !after) {
      await db.insert(deletedTracks).values({ id: before.id, ownerId: before.ownerId, deletedAt: now });
    } else if (after && !before) {
      const [returned] = await db.delete(deletedTracks).where(eq(deletedTracks.id, after.id)).returning();
      if (returned && returned.ownerId !== after.ownerId) throw forbidden();
    }
  });
}

export function purgeDeletedTracks({ db, now }: Context) {
  return db.transaction(async (transaction) => {
    const lapsed = await transaction
      .delete(deletedTracks)
      .where(lt(deletedTracks.deletedAt, now() - KEEP_DELETED_MS))
      .returning();
    for (const { id, ownerId } of lapsed) {
      await transaction
        .delete(trackChunks)
        .where(and(eq(trackChunks.trackId, id), eq(trackChunks.ownerId, ownerId)));
    }
  });
}
