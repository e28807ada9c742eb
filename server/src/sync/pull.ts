import { loadActor, type RecordType, type ScopePage, type SyncReply, type SyncRequest } from '@bringsel/core';
import { and, arrayOverlaps, eq, gt, inArray, sql } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit';
import type { Database } from '../db/connect';
import { epochs, feed, scopes, tombstones } from '../db/schema';
import { DatabaseReader } from '../records/reader';
import { digest } from '../secrets';
import type { Seal } from './seals';

const ENTRIES_PER_PULL = 2_000;

type Scope = typeof scopes.$inferSelect;
type Pulled = Pick<SyncReply, 'pages' | 'endedScopes' | 'remaining'>;

/** A cursor with an epoch that the server does not know comes from a commit that it has lost. */
export async function wasRestored(db: Database, cursors: SyncRequest['cursors']) {
  const scopeIds = Object.keys(cursors);
  const carried = Object.values(cursors).map((cursor) => cursor.split('.')[1]);
  const pairs = sql`select * from unnest(${sql.param(scopeIds)}::uuid[], ${sql.param(carried)}::text[])`;
  return (await db.$count(epochs, sql`(${epochs.scope}, ${epochs.epoch}) in (${pairs})`)) < scopeIds.length;
}

/** One snapshot serves counters, feed and records, so a cursor never runs ahead of what it came with. */
export function pullChanges(
  db: Database,
  seal: Seal,
  userId: string,
  cursors: SyncRequest['cursors'],
): Promise<Pulled> {
  return db.transaction(
    async (snapshot) => {
      const reader = new DatabaseReader(snapshot);
      const actor = await loadActor(userId, reader);
      const held = await snapshot
        .select()
        .from(scopes)
        .where(inArray(scopes.id, [...actor.keys.keys()]));

      const pulled: Pulled = {
        pages: [],
        endedScopes: Object.keys(cursors).filter((scope) => !actor.keys.has(scope)),
        remaining: 0,
      };
      let budget = ENTRIES_PER_PULL;
      // The user's own records come first, so that Home fills while the team's are still loading.
      for (const scope of partition(held, ({ id }) => id === userId).flat()) {
        const keys = [...actor.keys.get(scope.id)!].sort();
        if (cursors[scope.id] === cursorAt(scope.version, scope, keys)) continue;
        const { page, remaining } = await readPage(reader, seal, scope, keys, cursors[scope.id], budget);
        budget -= page.records.length + page.removed.length;
        pulled.pages.push(page);
        pulled.remaining += remaining;
      }
      return pulled;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

const accessDigest = (keys: string[]) => digest(keys.join()).slice(0, 8);

const cursorAt = (version: number, scope: Scope, keys: string[]) =>
  `${version}.${scope.epoch}.${accessDigest(keys)}`;

function resumePoint(keys: string[], cursor: string | undefined) {
  const [version = 0, , access] = cursor?.split('.') ?? [];
  const restart = !!cursor && access !== accessDigest(keys);
  return { after: restart ? 0 : Number(version), restart };
}

async function readPage(
  reader: DatabaseReader,
  seal: Seal,
  scope: Scope,
  keys: string[],
  cursor: string | undefined,
  limit: number,
) {
  const { after, restart } = resumePoint(keys, cursor);
  const newerThan = (version: number) =>
    and(eq(feed.scope, scope.id), gt(feed.version, version), arrayOverlaps(feed.pastKeys, keys));

  const entries = await reader.db
    .select({ type: feed.type, id: feed.id, version: feed.version, readable: arrayOverlaps(feed.keys, keys) })
    .from(feed)
    .where(newerThan(after))
    .orderBy(feed.version)
    .limit(limit);
  const reached = entries.at(-1)?.version ?? after;
  const remaining = entries.length === limit ? await reader.db.$count(feed, newerThan(reached)) : 0;

  const [readable, removed] = partition(entries, (entry) => entry.readable === true);
  const page: ScopePage = {
    scope: scope.id,
    cursor: cursorAt(remaining > 0 ? reached : scope.version, scope, keys),
    restart,
    records: [],
    removed: await withSealedDeletions(reader.db, seal, removed),
  };
  for (const [type, group] of Object.entries(groupBy(readable, (entry) => entry.type))) {
    const found = await reader.find(type as RecordType, { id: { in: group.map(({ id }) => id) } });
    page.records.push(
      ...found.map((record) => ({ type, record, seal: seal({ type, record, deleted: false }) })),
    );
  }
  return { page, remaining };
}

async function withSealedDeletions(db: Database, seal: Seal, removed: ScopePage['removed']) {
  if (removed.length === 0) return [];
  const ids = removed.map(({ id }) => id);
  const buried = await db.select().from(tombstones).where(inArray(tombstones.id, ids));
  const stamps = new Map(buried.map(({ type, id, deletedAt }) => [type + id, deletedAt]));
  return removed.map(({ type, id }) => {
    const deletedAt = stamps.get(type + id);
    if (deletedAt === undefined) return { type, id };
    return { type, id, deletedAt, seal: seal({ type, record: { id, updatedAt: deletedAt }, deleted: true }) };
  });
}
