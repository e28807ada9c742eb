import { definitionOf, linksOf, parseRecord, Refusal, withoutLink } from '@bringsel/core';
import type { RecordType, Stamped } from '@bringsel/core';
import { lt, sql } from 'drizzle-orm';
import { chunk, isEqual, partition, sortBy } from 'es-toolkit';
import { eraseAccountLater } from '../account/deletion';
import type { Context } from '../context';
import { refusalForBadData } from '../db/errors';
import { returnedVersions } from '../db/schema';
import type { DatabaseReader } from '../records/reader';
import type { RecordTransaction } from '../records/transaction';
import { deletionStamp } from './tombstones';

// After a backup was restored, devices hand back the sealed versions that the server lost. Each passed the
// rules when it was written, so it is stored as it was, whoever brings it.

const KEEP_WAITING_MS = 30 * 86_400_000;
const ROWS_PER_INSERT = 2_000;

/** They are nothing without a password or a code, which no device holds. */
const LOST_WITH_THEIR_SECRET: RecordType[] = ['user', 'invitation'];

export type Returned = typeof returnedVersions.$inferSelect;

const keyOf = ({ type, record }: Returned) => type + record.id;

/** True of no sealed version unless a backup was restored, so nobody can undo a change by handing back an old one. */
export async function isLost(
  records: DatabaseReader,
  { type, record, deleted }: Returned,
  orEqual = deleted,
) {
  const stored = await records.get(type, record.id);
  const storedAt = stored && (deleted || !tookItsId(type, stored, record)) ? stored.updatedAt : -1;
  if (orEqual ? record.updatedAt < storedAt : record.updatedAt <= storedAt) return false;
  return record.updatedAt > (await deletionStamp(records.db, { type, id: record.id }));
}

/** What links to a record that only another device holds, or clashes with one, waits here for the next to return. */
export async function takeBack(records: RecordTransaction, lost: Returned[]) {
  const { db } = records;
  records.restoring = true;
  await db.execute(sql`lock table ${returnedVersions} in exclusive mode`);
  const known = [...(await db.delete(returnedVersions).returning()), ...lost];
  const oldestFirst = sortBy(known, [({ record }) => record.updatedAt, 'deleted']);
  const waiting = new Map(oldestFirst.map((version) => [keyOf(version), version]));
  const tried = new Set<Returned>();

  async function settle(version: Returned) {
    if (tried.has(version)) return;
    tried.add(version);
    for (const { type, id } of linksOf(version.type, version.record)) {
      const parent = waiting.get(type + id);
      if (parent && !parent.deleted) await settle(parent);
    }
    if (await records.attempt(() => store(records, version)).catch(notYet)) waiting.delete(keyOf(version));
  }

  for (let count = Infinity; waiting.size < count; tried.clear()) {
    count = waiting.size;
    // Deletions go last, because a record may have moved away from what was deleted.
    for (const version of partition([...waiting.values()], ({ deleted }) => !deleted).flat())
      await settle(version);
  }
  for (const rows of chunk([...waiting.values()], ROWS_PER_INSERT))
    await db.insert(returnedVersions).values(rows);
}

export const forgetUnclaimedVersions = async ({ db, now }: Context) =>
  db.delete(returnedVersions).where(lt(returnedVersions.returnedAt, now() - KEEP_WAITING_MS));

function notYet(error: unknown) {
  if (error instanceof Refusal || refusalForBadData(error)) return false;
  throw error;
}

/** Returns whether the version is dealt with. One that lacks only optional links is stored without them for now. */
async function store(records: RecordTransaction, version: Returned): Promise<boolean> {
  const { type } = version;
  if (!(await isLost(records, version, true))) return true;
  const stored = await records.get(type, version.record.id);
  if (version.deleted || (!stored && LOST_WITH_THEIR_SECRET.includes(type))) return bury(records, version);

  let record = parseRecord(type, version.record);
  let isWhole = true;
  for (const link of linksOf(type, record)) {
    if (await records.get(link.type, link.id)) continue;
    const isGone = (await deletionStamp(records.db, link)) >= 0;
    if (link.onDelete === 'cascade') return isGone && bury(records, version);
    record = withoutLink(record, link);
    isWhole &&= isGone;
  }
  if (stored && tookItsId(type, stored, record)) await records.erase(type, record.id, 0, null);
  if (!isEqual(stored, record)) await records.put(type, record, null);
  return isWhole;
}

async function bury(records: RecordTransaction, { type, record: { id, updatedAt } }: Returned) {
  if (type === 'user' && (await records.get(type, id))) await eraseAccountLater(records.db, id);
  else {
    // Dependants go as of their own stamps first, so that a later version which hangs elsewhere can still return.
    await records.erase(type, id, 0, null);
    await records.erase(type, id, updatedAt, null);
  }
  return true;
}

/** Whoever makes a record of their own under a lost one's id must not inherit what hangs on it. */
function tookItsId(type: RecordType, stored: Stamped, returned: Stamped) {
  const { fixed = [], references = {} } = definitionOf(type);
  const origin =
    type === 'organization' ? fixed : fixed.filter((name) => references[name]?.onDelete === 'cascade');
  return origin.some((name) => stored[name] !== returned[name]);
}
