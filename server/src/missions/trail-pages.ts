import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { carrierKey, PACKED_FIX_BYTES, packFixes, thinTrail, unpackFixes } from '@bringsel/core';
import type { LivePosition, TrailsReply } from '@bringsel/core';
import { and, eq, gte, isNull, like, sql } from 'drizzle-orm';
import { chunk, groupBy, pick } from 'es-toolkit';
import type { Database } from '../db/connect';
import { trailPages } from '../db/schema';

const PAGE_MS = 600_000;
/** Five fixes a second. A page that is full takes no more. */
const MAX_PAGE_BYTES = 3_000 * PACKED_FIX_BYTES;
const PAGES_PER_INSERT = 2_000;

export type MissionPosition = { missionId: string; position: LivePosition };

const pageOf = ({ t }: LivePosition) => Math.floor(t / PAGE_MS);

export async function appendToTrails(db: Database, positions: MissionPosition[]) {
  const byPage = groupBy(
    positions,
    ({ missionId, position }) => `${missionId} ${carrierKey(position)} ${pageOf(position)}`,
  );
  // In one order on all servers, so that they queue up instead of deadlocking.
  const pages = Object.keys(byPage)
    .sort()
    .map((key) => {
      const added = byPage[key as keyof typeof byPage]!;
      const { missionId, position } = added[0]!;
      return {
        ...pick(position, ['userId', 'role', 'dogId']),
        missionId,
        carrier: carrierKey(position),
        page: pageOf(position),
        fixes: Buffer.from(packFixes(added.map((one) => one.position))),
        writtenBy: sql`txid_current()`,
      };
    });
  for (const rows of chunk(pages, PAGES_PER_INSERT)) {
    await db
      .insert(trailPages)
      .values(rows)
      .onConflictDoUpdate({
        target: [trailPages.missionId, trailPages.carrier, trailPages.page],
        set: { fixes: sql`${trailPages.fixes} || excluded.fixes`, writtenBy: sql`excluded.written_by` },
        setWhere: sql`octet_length(${trailPages.fixes}) < ${MAX_PAGE_BYTES}`,
      });
  }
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
