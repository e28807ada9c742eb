import { basename } from 'node:path/posix';
import { forbidden, RECORD_TYPES, type Stamped } from '@bringsel/core';
import { and, eq, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { photos } from '../db/schema';
import { deletePhoto } from './photo-files';

/** Long enough for Undo, or for a later edit from a phone that was offline, to bring the record back. */
const KEEP_UNUSED_MS = 30 * 86_400_000;

const photoIdOf = (record: Stamped | null) =>
  typeof record?.photoUrl === 'string' ? basename(record.photoUrl) : null;

/** Binds each photo to the one record whose `photoUrl` names it. Naming someone else's photo is refused. */
export function linkPhotosToRecords({ records }: Context) {
  for (const type of RECORD_TYPES) {
    records.onStore(type, async ({ actor, before, after }, { db, now, restoring }) => {
      const [dropped, shown] = [photoIdOf(before), photoIdOf(after)];
      if (dropped === shown) return;
      if (before && dropped) {
        await db
          .update(photos)
          .set({ unusedSince: now })
          .where(and(eq(photos.id, dropped), eq(photos.recordId, before.id)));
      }
      if (!after || !shown) return;

      // While the record was lost, anyone who had seen it could upload under its photo's id.
      if (restoring)
        await db
          .delete(photos)
          .where(and(eq(photos.id, shown), sql`${photos.recordId} is distinct from ${after.id}`));
      const link = { recordType: type, recordId: after.id, unusedSince: null };
      const linked = await db
        .insert(photos)
        .values({ id: shown, uploaderId: actor?.userId, stored: false, ...link })
        .onConflictDoUpdate({
          target: photos.id,
          set: link,
          setWhere: actor ? eq(photos.uploaderId, actor.userId) : undefined,
        })
        .returning();
      if (linked.length === 0) throw forbidden();
    });
  }
}

/** Deletes photos that no record has shown for a while, and at once those whose account is gone. */
export async function sweepUnusedPhotos({ db, settings, now }: Context) {
  const swept = await db
    .delete(photos)
    .where(
      or(
        lt(photos.unusedSince, now() - KEEP_UNUSED_MS),
        and(isNotNull(photos.unusedSince), isNull(photos.uploaderId)),
      ),
    )
    .returning();
  for (const { id } of swept) await deletePhoto(settings, id);
}
