import { isRecordType, linksOf, MAX_CHANGES_PER_SYNC, type Change, type ChangeResult } from '@bringsel/core';
import { groupBy } from 'es-toolkit';
import type { Sql } from '../db/driver';
import type { LocalTransaction } from '../db/transaction';

/** Small enough to get through on one bar of reception. */
const BATCH_LENGTH = 128 * 1024;

type Key = { type: string; id: string };
type Entry = Key & { seq: number; change_id: string; op: Change['op']; body: string; refusal: string | null };

const OF_RECORD = 'type = ? and id = ?';

export async function enqueueChange(
  { sql, author, topics }: LocalTransaction,
  { type, op, record }: Omit<Change, 'changeId'>,
  { replacesRefused }: { replacesRefused: boolean },
) {
  const { id } = record;
  await sql.run(
    `insert or ignore into server_versions values (?, ?, (select body from records where ${OF_RECORD}))`,
    ...[type, id, type, id],
  );
  // Edits in a row collapse into one. Others keep their place, since rules can depend on the order.
  await sql.run(
    `delete from outbox where ${OF_RECORD}
     and (? and refusal is not null or ? = 'put' and op = 'put' and seq = (select max(seq) from outbox))`,
    ...[type, id, Number(replacesRefused), op],
  );
  await sql.run(
    'insert into outbox (change_id, type, id, op, body) values (?, ?, ?, ?, ?)',
    ...[author.randomId(), type, id, op, JSON.stringify(record)],
  );
  for (const topic of [type, 'unsent', 'queued']) topics.add(topic);
}

/**
 * The next changes to push, in order, except that a record which the server lacks goes before what links to it.
 * A refused change holds back later ones to its record, and those that need that record.
 */
export async function nextBatch(sql: Sql): Promise<Change[]> {
  const entries = await sql.all<Entry & { isNew: number }>(
    'select outbox.*, server.body is null as isNew from outbox join server_versions server using (type, id) order by seq',
  );
  const byRecord = groupBy(entries, ({ type, id }) => type + id);
  const sendable = new Map<Entry, boolean>();
  const batch: Change[] = [];
  let length = 0;
  const isFull = () => batch.length === MAX_CHANGES_PER_SYNC || length > BATCH_LENGTH;

  function take(entry: Entry): boolean {
    if (sendable.has(entry)) return sendable.get(entry)!;
    // Set first, so that records which link to each other in a ring still leave.
    sendable.set(entry, true);
    const { type, id, op } = entry;
    const record = JSON.parse(entry.body);
    const previous = byRecord[type + id]!.findLast(({ seq }) => seq < entry.seq);
    const parents = (op === 'put' && isRecordType(type) ? linksOf(type, record) : [])
      .map((link) => byRecord[link.type + link.id]?.[0])
      .filter((first) => first?.isNew);
    const ready =
      !entry.refusal && [previous, ...parents].every((needed) => !needed || take(needed)) && !isFull();
    sendable.set(entry, ready);
    if (ready) {
      batch.push({ changeId: entry.change_id, type, op, record });
      length += entry.body.length;
    }
    return ready;
  }

  for (const entry of entries) if (!isFull()) take(entry);
  return batch;
}

export async function applyResult(
  transaction: LocalTransaction,
  change: Change,
  { refusal, current }: ChangeResult,
) {
  const { sql } = transaction;
  const key = [change.type, change.record.id];
  const held = current === undefined && !refusal ? change.record : current;
  const serverBody = held && JSON.stringify(held);
  if (serverBody !== undefined)
    await sql.run(`update server_versions set body = ? where ${OF_RECORD}`, serverBody, ...key);

  const entries = await sql.all<Entry>(
    `select change_id, op from outbox where ${OF_RECORD} order by seq`,
    ...key,
  );
  const isLastWord = entries.findLast(({ op }) => op !== 'refresh')?.change_id === change.changeId;
  const [shown] = await sql.all(`select 1 from records where ${OF_RECORD}`, ...key);
  if (refusal && isLastWord && (shown || change.op === 'delete')) {
    await sql.run(
      'update outbox set refusal = ? where change_id = ?',
      JSON.stringify(refusal),
      change.changeId,
    );
    if (change.op === 'delete') await transaction.show(change.type, change.record.id, serverBody ?? null);
  } else {
    await sql.run('delete from outbox where change_id = ?', change.changeId);
    if (entries.every((entry) => entry.change_id === change.changeId))
      await settle(transaction, { ...change.record, type: change.type });
  }
  transaction.touch(change.type, 'unsent');
}

/** With nothing left to send, the device shows the server's version. */
async function settle(transaction: LocalTransaction, { type, id }: Key) {
  const [server] = await transaction.sql.all<{ body: string | null }>(
    `delete from server_versions where ${OF_RECORD} returning body`,
    ...[type, id],
  );
  if (server) await transaction.show(type, id, server.body);
}

export async function retryRefused(transaction: LocalTransaction, { type, id }: Key) {
  await transaction.sql.run(`update outbox set refusal = null where ${OF_RECORD}`, type, id);
  await transaction.sql.run(`update uploads set refusal = null where ${OF_RECORD}`, type, id);
  transaction.touch(type, 'unsent', 'queued');
}

export async function discardRefused(transaction: LocalTransaction, { type, id }: Key) {
  await transaction.sql.run(`delete from outbox where ${OF_RECORD}`, type, id);
  await transaction.sql.run(`delete from uploads where ${OF_RECORD} and refusal is not null`, type, id);
  await settle(transaction, { type, id });
  transaction.touch(type, 'unsent', 'queued');
}
