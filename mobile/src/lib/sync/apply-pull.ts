import type { ScopePage, SyncReply } from '@bringsel/core';
import type { LocalTransaction } from '../db/transaction';
import { offerLostEdits, offerLostRecords } from './restore';

/** Set from a scope's restart or end until everything is pulled, when records in no scope are dealt with. */
const CLEAN_UP_DUE = 'cleanUpDue';
type CleanUp = NonNullable<ScopePage['restart']>;

const UNSCOPED = `
  not exists (select 1 from record_scopes known where known.type = records.type and known.id = records.id)
  and not exists (select 1 from server_versions known where known.type = records.type and known.id = records.id)`;

export async function applyPull(transaction: LocalTransaction, { pages, endedScopes, remaining }: SyncReply) {
  const { sql } = transaction;
  const wasDue = await transaction.kept<CleanUp>(CLEAN_UP_DUE);
  const restarted = pages.filter(({ restart }) => restart);
  const restoring = wasDue === 'restore' || restarted.some(({ restart }) => restart === 'restore');
  const forgotten = [...endedScopes, ...restarted.map(({ scope }) => scope)];

  for (const scope of forgotten) {
    await sql.run('delete from record_scopes where scope = ?', scope);
    await sql.run('delete from cursors where scope = ?', scope);
  }
  for (const page of pages) await storePage(transaction, page, restoring);
  // After all pages, because a record can move from one scope to another.
  if (!restoring) for (const { removed } of pages) await dropRemoved(transaction, removed);

  if (!wasDue && forgotten.length === 0) return;
  if (remaining > 0) return transaction.keep(CLEAN_UP_DUE, restoring ? 'restore' : 'access');
  if (restoring) await offerLostRecords(transaction, UNSCOPED);
  const types = await sql.all<{ type: string }>(`select distinct type from records where ${UNSCOPED}`);
  await sql.run(`delete from records where ${UNSCOPED}`);
  transaction.touch('purged', ...types.map(({ type }) => type));
  await transaction.keep(CLEAN_UP_DUE, null);
}

/** A JSON array of `[type, id, body]`, as a table. */
const ROWS = 'select value ->> 0 as type, value ->> 1 as id, value ->> 2 as body from json_each(?)';

async function storePage(
  transaction: LocalTransaction,
  { scope, cursor, records, removed }: ScopePage,
  restoring: boolean,
) {
  const { sql } = transaction;
  await sql.run('insert or replace into cursors values (?, ?)', scope, cursor);
  if (removed.length > 0) {
    await sql.run(
      `delete from record_scopes where (type, id) in (select type, id from (${ROWS})) and scope = ?`,
      ...[keysOf(removed), scope],
    );
  }
  if (records.length === 0) return;

  await sql.run('create temp table if not exists pulled (type text, id text, body text)');
  await sql.run(
    `insert into pulled ${ROWS}`,
    JSON.stringify(records.map(({ type, record }) => [type, record.id, record])),
  );
  if (restoring) await offerLostEdits(transaction);
  await sql.run('insert or ignore into record_scopes select type, id, ? from pulled', scope);
  // A record with unsent changes keeps showing them. The server's version waits beside it.
  await sql.run(
    'insert or replace into server_versions select pulled.* from pulled cross join server_versions using (type, id)',
  );
  await sql.run(
    `insert into records select * from pulled where (type, id) not in (select type, id from server_versions)
     on conflict do update set body = excluded.body where body != excluded.body`,
  );
  await sql.run('delete from pulled');
  transaction.touch(...new Set(records.map(({ type }) => type)));
}

async function dropRemoved(transaction: LocalTransaction, removed: ScopePage['removed']) {
  if (removed.length === 0) return;
  const listed = `(type, id) in (select type, id from (${ROWS}))`;
  await transaction.sql.run(`delete from records where ${listed} and ${UNSCOPED}`, keysOf(removed));
  await transaction.sql.run(
    `update server_versions set body = null where ${listed} and (type, id) not in (select type, id from record_scopes)`,
    keysOf(removed),
  );
  transaction.touch('purged', ...new Set(removed.map(({ type }) => type)));
}

const keysOf = (removed: ScopePage['removed']) => JSON.stringify(removed.map(({ type, id }) => [type, id]));
