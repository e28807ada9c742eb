import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { carrierKey, PACKED_FIX_BYTES, packFixes, thinTrail, unpackFixes } from '@bringsel/core';
import type { LivePosition, TrailsReply } from '@bringsel/core';
import { and, eq, gte, isNull, like, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Database } from '../db/connect';
import { trailPages } from '../db/schema';

/** Each position rewrites its page, so a page stays small enough for PostgreSQL to keep it in its row. */
const PAGE_MS = 100_000;
/** Five fixes a second. A page that is full takes no more. */
const MAX_PAGE_BYTES = 500 * PACKED_FIX_BYTES;

export type MissionPosition = { missionId: string; position: LivePosition };

const pageOf = ({ t }: LivePosition) => Math.floor(t / PAGE_MS);

/** The statement that stores positions. It skips those of an account or mission that has just been deleted. */
export function appendingToTrails(positions: MissionPosition[]) {
  const byPage = groupBy(
    positions,
    ({ missionId, position }) => `${missionId} ${carrierKey(position)} ${pageOf(position)}`,
  );
  const pages = Object.values(byPage).map((added) => {
    const { missionId, position } = added[0]!;
    const { userId, role, dogId } = position;
    const fixes = Buffer.from(packFixes(added.map((one) => one.position))).toString('base64');
    return {
      mission: missionId,
      carrier: carrierKey(position),
      page: pageOf(position),
      member: userId,
      role,
      dog: dogId,
      fixes,
    };
  });
  // In one order on all servers, so that they queue up instead of deadlocking.
  return sql`
    insert into trail_pages (mission_id, carrier, page, user_id, role, dog_id, fixes, written_by)
    select mission, carrier, page, member, role, dog, decode(fixes, 'base64'), txid_current()
    from json_to_recordset(${JSON.stringify(pages)})
      as added(mission uuid, carrier text, page integer, member uuid, role text, dog uuid, fixes text)
    where member in (select id from users) and mission in (select id from missions)
    order by mission, carrier, page
    on conflict (mission_id, carrier, page) do update
      set fixes = trail_pages.fixes || excluded.fixes, written_by = excluded.written_by
      where octet_length(trail_pages.fixes) < ${MAX_PAGE_BYTES}`;
}

/** A deleted account's trails stay with the mission, under a key that no longer tells whose they were. */
export async function disownTrails(db: Database, userId: string) {
  await db
    .update(trailPages)
    .set({ carrier: sql`md5(${trailPages.carrier} || ${randomUUID()})`, dogId: null })
    .where(and(isNull(trailPages.userId), like(trailPages.carrier, `${userId}%`)));
}

/** The cursor is the oldest transaction that was still running, so a write that commits late is not skipped. */
export async function readTrails(db: Database, missionId: string, since: number): Promise<TrailsReply> {
  const { rows } = await db.execute<{ oldest: string; next: string }>(
    sql`select txid_snapshot_xmin(now) as oldest, txid_snapshot_xmax(now) as next from txid_current_snapshot() as now`,
  );
  // A cursor from the future was given out before a backup was restored.
  const from = since > Number(rows[0]!.next) ? 0 : since;
  const { carrier: key, userId, role, dogId } = trailPages;
  const carriers = await db
    .select({
      key,
      userId,
      role,
      dogId,
      fixes: sql<Buffer>`string_agg(${trailPages.fixes}, '' order by ${trailPages.page})`,
    })
    .from(trailPages)
    .where(and(eq(trailPages.missionId, missionId), gte(trailPages.writtenBy, from)))
    .groupBy(key, userId, role, dogId);

  const trails = [];
  for (const { fixes, ...carrier } of carriers) {
    trails.push({
      ...carrier,
      fixes: Buffer.from(packFixes(thinTrail(unpackFixes(fixes)))).toString('base64'),
    });
    await letOthersRun();
  }
  return { cursor: Number(rows[0]!.oldest), trails };
}
