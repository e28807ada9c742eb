import {
  checkLinks,
  checkWrite,
  definitionOf,
  hasOwnId,
  isRecordType,
  linksOf,
  loadActor,
  mayRead,
  parseRecord,
  Refusal,
  withoutLink,
} from '@bringsel/core';
import type { Actor, Change, ChangeResult, RecordType, Stamped } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import { refusalForBadData } from '../db/errors';
import { appliedChanges } from '../db/schema';
import type { RecordTransaction } from '../records/transaction';
import { deletionStamp } from './tombstones';

/**
 * Applies each change or refuses it on its own, and says what the server holds afterwards.
 * A change that needs a record which was just refused gets no answer, so it stays queued on the device.
 */
export async function pushChanges(records: RecordTransaction, userId: string, changes: Change[]) {
  const results: ChangeResult[] = [];
  const held = new Set<string>();
  const missing = new Set<string>();
  let actor = await loadActor(userId, records);

  for (const change of changes) {
    const { changeId, type, op, record } = change;
    if (!isRecordType(type)) {
      results.push({
        changeId,
        refusal: new Refusal('unknown_type', 'This server is older than the app.').toJSON(),
      });
      continue;
    }

    const key = type + record.id;
    if (op === 'put' && linksOf(type, record).some((link) => missing.has(link.type + link.id))) held.add(key);
    const refusal =
      op === 'refresh' || held.has(key) ? undefined : await tryChange(records, actor, type, change);
    if (type === 'membership' || type === 'organization') actor = await loadActor(userId, records);

    const stored = await records.get(type, record.id);
    if (!stored && (refusal || held.has(key))) missing.add(key);
    else missing.delete(key);
    if (held.has(key)) continue;

    const current = stored && (await mayRead(actor, type, stored, records)) ? stored : null;
    const asSent = !refusal && op === 'put' && isEqual(current, record);
    results.push({ changeId, refusal: refusal?.toJSON(), current: asSent ? undefined : current });
  }
  return results;
}

async function tryChange(records: RecordTransaction, actor: Actor, type: RecordType, change: Change) {
  try {
    await records.attempt(async () => {
      const firstTime = await records.db
        .insert(appliedChanges)
        .values({ userId: actor.userId, changeId: change.changeId })
        .onConflictDoNothing()
        .returning();
      if (firstTime.length > 0) await applyChange(records, actor, type, change);
    });
    return undefined;
  } catch (error) {
    const refusal = error instanceof Refusal ? error : refusalForBadData(error);
    if (!refusal) throw error;
    return refusal;
  }
}

async function applyChange(
  records: RecordTransaction,
  actor: Actor,
  type: RecordType,
  { op, record }: Change,
) {
  const before: Stamped | null = await records.get(type, record.id);
  // Fields that an older app does not know keep their stored value.
  const incoming = parseRecord(type, { ...before, ...record });
  const lastStamp = before?.updatedAt ?? (await deletionStamp(records.db, { type, id: record.id }));
  const wins = incoming.updatedAt > lastStamp;
  // A clock that runs ahead must not make a record uneditable.
  const updatedAt = Math.max(Math.min(incoming.updatedAt, records.now), lastStamp + 1);

  if (op === 'delete') {
    if (!wins || (!before && !hasOwnId(type, incoming))) return;
    try {
      await checkWrite(type, { actor, before: before ?? incoming, after: null }, records);
    } catch (error) {
      // Deleting what is already gone succeeds, but only someone who could have deleted it leaves a tombstone.
      if (!before && error instanceof Refusal) return;
      throw error;
    }
    return records.erase(type, record.id, updatedAt, actor);
  }

  const survivor = survivorOf(type, before, incoming, wins);
  if (!survivor || survivor === before) return;
  const after = await withLiveLinks(records, actor, type, before, { ...survivor, updatedAt });
  await checkWrite(type, { actor, before, after }, records);
  await records.put(type, after, actor);
}

function survivorOf(type: RecordType, stored: Stamped | null, incoming: Stamped, incomingWins: boolean) {
  const [winner, loser] = incomingWins ? [incoming, stored] : [stored, incoming];
  return (winner && loser && definitionOf(type).reconcile?.(winner, loser)) ?? winner;
}

/** A link to something deleted meanwhile is dropped, unless the record cannot stand without it. */
async function withLiveLinks(
  records: RecordTransaction,
  actor: Actor,
  type: RecordType,
  before: Stamped | null,
  after: Stamped,
) {
  const dangling = await checkLinks(type, { actor, before, after }, records);
  const parent = dangling.find(({ onDelete }) => onDelete === 'cascade');
  if (parent) {
    throw new Refusal('missing_reference', `Its ${parent.type} does not exist.`, {
      details: { type: parent.type },
    });
  }
  return dangling.reduce(withoutLink, after);
}
