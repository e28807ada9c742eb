import { loadActor, type RecordType, type ScopePage, type SyncReply, type SyncRequest } from '@bringsel/core';
import { and, arrayOverlaps, eq, gt, inArray } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit';
import type { Database } from '../db/connect';
import { epochs, feed, scopes } from '../db/schema';
import { DatabaseReader } from '../records/reader';
import { digest } from '../secrets';

const ENTRIES_PER_PULL = 2_000;

type Scope = typeof scopes.$inferSelect;
type Pulled = Pick<SyncReply, 'pages' | 'endedScopes' | 'remaining'>;

/** One snapshot serves counters, feed and records, so a cursor never runs ahead of what it came with. */
export function pullChanges(db: Database, userId: string, cursors: SyncRequest['cursors']): Promise<Pulled> {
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
        const { page, remaining } = await readPage(reader, scope, keys, cursors[scope.id], budget);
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

async function resumePoint(db: Database, scope: Scope, keys: string[], cursor: string | undefined) {
  if (!cursor) return { after: 0 };
  const [version, epoch = '', access] = cursor.split('.');
  const known = await db.$count(epochs, and(eq(epochs.scope, scope.id), eq(epochs.epoch, epoch)));
  if (!known) return { after: 0, restart: 'restore' as const };
  if (access !== accessDigest(keys)) return { after: 0, restart: 'access' as const };
  return { after: Number(version) };
}

async function readPage(
  reader: DatabaseReader,
  scope: Scope,
  keys: string[],
  cursor: string | undefined,
  limit: number,
) {
  const { after, restart } = await resumePoint(reader.db, scope, keys, cursor);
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
    removed: removed.map(({ type, id }) => ({ type, id })),
  };
  for (const [type, group] of Object.entries(groupBy(readable, (entry) => entry.type))) {
    const found = await reader.find(type as RecordType, { id: { in: group.map(({ id }) => id) } });
    page.records.push(...found.map((record) => ({ type, record })));
  }
  return { page, remaining };
}
