import { randomBytes } from 'node:crypto';
import { definitionOf, dependantsOf, linksOf, type RecordKey, type RecordReader } from '@bringsel/core';
import { sql } from 'drizzle-orm';
import { chunk, groupBy, union, uniq, xor } from 'es-toolkit';
import type { Database } from '../db/connect';
import { epochs, feed, scopes } from '../db/schema';
import type { RecordTransaction } from '../records/transaction';

type Entry = Omit<typeof feed.$inferInsert, 'version'>;

const ROWS_PER_INSERT = 2_000;

/** Lists the transaction's writes in the feed of every scope that reads them. Returns those scopes. */
export async function publishToFeed(records: RecordTransaction): Promise<string[]> {
  const byScope = groupBy(await entriesFor(records), ({ scope }) => scope);
  const touched = Object.keys(byScope).sort();
  for (const scope of touched) await append(records.db, scope, byScope[scope]!);
  return touched;
}

/** All parts of a mission ask who takes part in it. Nothing is written meanwhile, so one answer serves them all. */
function askingOnce(records: RecordReader): RecordReader {
  const answers = new Map<string, unknown>();
  return {
    get: (type, id) => records.get(type, id),
    find(type, where) {
      const question = JSON.stringify([type, where]);
      if (!answers.has(question)) answers.set(question, records.find(type, where));
      return answers.get(question) as ReturnType<typeof records.find<typeof type>>;
    },
  };
}

/** A change of readers spreads along links, both ways, until it changes nothing more. */
async function entriesFor(transaction: RecordTransaction): Promise<Entry[]> {
  const records = askingOnce(transaction);
  const written = new Set(transaction.writes.map(({ type, id }) => type + id));
  const queue = new Map<string, RecordKey>();
  const visit = (keys: RecordKey[]) => keys.forEach(({ type, id }) => queue.set(type + id, { type, id }));
  for (const { type, id, before, after } of transaction.writes) {
    visit([...linksOf(type, before), ...linksOf(type, after), { type, id }]);
  }

  const listings = new Map<string, Entry[]>();
  async function loadListings() {
    const unlisted = [...queue.values()].filter(({ id }) => !listings.has(id));
    await transaction.readAhead(unlisted);
    const ids = unlisted.map(({ id }) => id);
    for (const id of ids) listings.set(id, []);
    const rows = await transaction.db
      .select()
      .from(feed)
      .where(sql`${feed.id} = any(${sql.param(ids)})`);
    for (const row of rows) listings.get(row.id)!.push(row);
  }

  const entries: Entry[] = [];
  for (const { type, id } of queue.values()) {
    if (!listings.has(id)) await loadListings();
    const record = await records.get(type, id);
    const grants = record ? await definitionOf(type).readers(record, records) : [];
    const listed = listings.get(id)!.filter((row) => row.type === type);

    let readersChanged = false;
    for (const scope of uniq([...grants, ...listed].map((item) => item.scope))) {
      const keys = uniq(grants.filter((grant) => grant.scope === scope).map(({ key }) => key));
      const previous = listed.find((row) => row.scope === scope);
      const changed = xor(keys, previous?.keys ?? []).length > 0;
      readersChanged ||= changed;
      if (changed || (written.has(type + id) && keys.length > 0)) {
        entries.push({ scope, type, id, keys, pastKeys: union(previous?.pastKeys ?? [], keys) });
      }
    }

    if (record && readersChanged && listed.length > 0) {
      const dependants = await dependantsOf({ type, id }, records);
      visit(linksOf(type, record));
      visit(dependants.map((dependant) => ({ type: dependant.type, id: dependant.record.id })));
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
  const rows = entries.map((entry, index) => ({ ...entry, version: firstVersion + index }));
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await db
      .insert(feed)
      .values(batch)
      .onConflictDoUpdate({
        target: [feed.id, feed.type, feed.scope],
        set: { version: sql`excluded.version`, keys: sql`excluded.keys`, pastKeys: sql`excluded.past_keys` },
      });
  }
}
