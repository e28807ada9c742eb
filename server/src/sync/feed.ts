import { randomBytes } from 'node:crypto';
import { definitionOf, dependantsOf, linksOf, type RecordKey } from '@bringsel/core';
import { getTableColumns, sql } from 'drizzle-orm';
import { groupBy, union, uniq, xor } from 'es-toolkit';
import type { Database } from '../db/connect';
import { epochs, feed, scopes } from '../db/schema';
import { askingTogether } from '../records/ask-together';
import type { RecordTransaction } from '../records/transaction';

type Entry = Omit<typeof feed.$inferInsert, 'version'>;

const RECORDS_PER_ROUND = 200;

/** A mission's records have a key for each participant, and JSON is parsed much faster than PostgreSQL's arrays. */
const LISTING = {
  ...getTableColumns(feed),
  keys: sql<string[]>`to_json(${feed.keys})`,
  pastKeys: sql<string[]>`to_json(${feed.pastKeys})`,
};

/** Lists the transaction's writes in the feed of every scope that reads them. Returns those scopes. */
export async function publishToFeed(records: RecordTransaction): Promise<string[]> {
  const byScope = groupBy(await entriesFor(records), ({ scope }) => scope);
  const touched = Object.keys(byScope).sort();
  for (const scope of touched) await append(records.db, scope, byScope[scope]!);
  return touched;
}

/** A change of readers spreads along links, both ways, until it changes nothing more. */
async function entriesFor(transaction: RecordTransaction): Promise<Entry[]> {
  const records = askingTogether(transaction);
  const written = new Set(transaction.writes.map(({ type, id }) => type + id));
  const seen = new Set<string>();
  const queue: RecordKey[] = [];
  function visit(keys: RecordKey[]) {
    for (const { type, id } of keys) {
      if (!seen.has(type + id)) queue.push({ type, id });
      seen.add(type + id);
    }
  }
  for (const { type, id, before, after } of transaction.writes) {
    visit([...linksOf(type, before), ...linksOf(type, after), { type, id }]);
  }

  async function examine({ type, id }: RecordKey, listed: Entry[] = []) {
    const record = await records.get(type, id);
    const grants = record ? await definitionOf(type).readers(record, records) : [];

    const due: Entry[] = [];
    let readersChanged = false;
    for (const scope of uniq([...grants, ...listed].map((item) => item.scope))) {
      const keys = uniq(grants.filter((grant) => grant.scope === scope).map(({ key }) => key));
      const previous = listed.find((row) => row.scope === scope);
      const changed = xor(keys, previous?.keys ?? []).length > 0;
      readersChanged ||= changed;
      if (changed || (written.has(type + id) && keys.length > 0)) {
        due.push({ scope, type, id, keys, pastKeys: union(previous?.pastKeys ?? [], keys) });
      }
    }

    if (!record || !readersChanged || listed.length === 0) return { due, neighbours: [] };
    const dependants = await dependantsOf({ type, id }, records);
    const below = dependants.map((dependant) => ({ type: dependant.type, id: dependant.record.id }));
    return { due, neighbours: [...linksOf(type, record), ...below] };
  }

  const entries: Entry[] = [];
  while (queue.length > 0) {
    const round = queue.splice(0, RECORDS_PER_ROUND);
    const rows = await transaction.db
      .select(LISTING)
      .from(feed)
      .where(sql`${feed.id} = any(${sql.param(round.map(({ id }) => id))})`);
    const listings = groupBy(rows, ({ type, id }) => type + id);
    const examined = await Promise.all(round.map((key) => examine(key, listings[key.type + key.id])));
    for (const { due, neighbours } of examined) {
      entries.push(...due);
      visit(neighbours);
    }
  }
  return entries;
}

async function advance(db: Database, scope: string, steps: number) {
  const epoch = randomBytes(6).toString('base64url');
  const [counter] = await db
    .insert(scopes)
    .values({ id: scope, version: steps, epoch })
    .onConflictDoUpdate({
      target: scopes.id,
      set: { version: sql`${scopes.version} + ${steps}`, epoch },
    })
    .returning();
  await db.insert(epochs).values({ scope, epoch });
  return counter!.version;
}

/** A file is in no feed, but its owner's next cursor must still be unknown to a backup that lacks it. */
export const noteUpload = (db: Database, userId: string) =>
  db.transaction((transaction) => advance(transaction, userId, 0));

async function append(db: Database, scope: string, entries: Entry[]) {
  const firstVersion = (await advance(db, scope, entries.length)) - entries.length + 1;
  const rows = entries.map(({ pastKeys, ...entry }, index) => ({
    ...entry,
    past_keys: pastKeys,
    version: firstVersion + index,
  }));
  await db.execute(sql`
    insert into ${feed} select * from json_populate_recordset(null::${feed}, ${JSON.stringify(rows)})
    on conflict (id, type, scope) do update
    set version = excluded.version, keys = excluded.keys, past_keys = excluded.past_keys`);
}
