import {
  handBackReplySchema,
  isRecordType,
  linksOf,
  MAX_VERSIONS_HANDED_BACK,
  mayWrite,
} from '@bringsel/core';
import type { SealedVersion } from '@bringsel/core';
import type { Api } from '../api/client';
import type { Sql } from '../db/driver';
import type { LocalStore } from '../db/store';
import type { LocalTransaction } from '../db/transaction';
import { enqueueChange } from './outbox';

// After the server was restored from a backup, each device hands back the sealed versions that the server lost.

const BATCH_LENGTH = 512 * 1024;
const TIMEOUT_MS = 120_000;

/** Everything counts as lost until the pull that follows lists it, in this version or a later one. */
export async function presumeAllLost(transaction: LocalTransaction) {
  const { sql } = transaction;
  await sql.run(
    `insert into seals select type, id, body ->> 'updatedAt', 0, '', 1 from acknowledged where true
     on conflict do update set stamp = excluded.stamp, deleted = 0, lost = 1`,
  );
  await sql.run('update seals set lost = 1 where deleted');
  await sql.run('update uploads set done = 0');
  transaction.touch('unsent');
}

export const holdsLost = async (sql: Sql) =>
  (await sql.all('select 1 from seals where lost limit 1')).length > 0;

/** Call it once everything is pulled. Returns whether there was anything to hand back. */
export async function handBackLost(store: LocalStore, api: Api, signal: AbortSignal): Promise<boolean> {
  const versions = await nextLost(store.sql);
  if (versions.length === 0) return false;
  const { data } = await api.post('/api/sync/hand-back', { versions }, { signal, timeout: TIMEOUT_MS });
  const notTaken = new Set(handBackReplySchema.parse(data).notTaken.map(({ type, id }) => type + id));

  await store.transact(async (transaction) => {
    for (const version of versions) {
      const { type, record } = version;
      await transaction.sql.run('update seals set lost = 0 where type = ? and id = ?', type, record.id);
      if (notTaken.has(type + record.id)) await offerAsChange(transaction, version);
    }
    // A file that went out while its record was missing has been refused.
    await transaction.sql.run('update uploads set refusal = null');
    transaction.touch('unsent');
  });
  await handBackLost(store, api, signal);
  return true;
}

async function nextLost(sql: Sql): Promise<SealedVersion[]> {
  const rows = await sql.all<{ type: string; deleted: number; seal: string; body: string }>(
    `select type, deleted, seal, coalesce(
       (select body from acknowledged held where held.type = seals.type and held.id = seals.id and not deleted),
       json_object('id', id, 'updatedAt', stamp)) as body
     from seals where lost order by deleted, stamp limit ?`,
    MAX_VERSIONS_HANDED_BACK,
  );
  let room = BATCH_LENGTH;
  return rows
    .filter(({ body }, index) => (room -= body.length) >= 0 || index === 0)
    .map(({ type, deleted, seal, body }) => ({ type, deleted: !!deleted, seal, record: JSON.parse(body) }));
}

/** A record of the user's own goes the ordinary way, where a refusal keeps its content and says why. */
async function offerAsChange(transaction: LocalTransaction, { type, record, deleted }: SealedVersion) {
  const { sql } = transaction;
  // The pull passed over the server's version, which stands after all.
  await sql.run(
    'delete from cursors where scope in (select scope from record_scopes where type = ? and id = ?)',
    ...[type, record.id],
  );
  if (deleted || !isRecordType(type)) return;

  const actor = await transaction.currentActor();
  const isAnothers = linksOf(type, record).some(
    (link) => link.type === 'user' && link.onDelete === 'cascade' && link.id !== actor.userId,
  );
  if (isAnothers || !(await mayWrite(actor, type, record, transaction))) return;
  const [hadNoChange] = await sql.all(
    'insert or ignore into server_versions values (?, ?, null) returning id',
    ...[type, record.id],
  );
  if (hadNoChange) await enqueueChange(transaction, { type, op: 'put', record }, { replacesRefused: false });
}
