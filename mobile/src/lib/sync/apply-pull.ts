import type { ScopePage, SyncReply } from '@bringsel/core';
import type { LocalTransaction } from '../db/transaction';
import { holdsLost, presumeAllLost } from './restore';

/** Set from a scope's restart or end until everything is pulled, when records in no scope are dropped. */
const CLEAN_UP_DUE = 'cleanUpDue';

const UNSCOPED = `
  not exists (select 1 from record_scopes known where known.type = records.type and known.id = records.id)
  and not exists (select 1 from server_versions known where known.type = records.type and known.id = records.id)`;

const FORGET_UNSCOPED_VERSIONS =
  'update server_versions set body = null where (type, id) not in (select type, id from record_scopes)';

export async function applyPull(
  transaction: LocalTransaction,
  { pages, endedScopes, remaining, restored }: SyncReply,
) {
  const { sql } = transaction;
  const forgotten = restored
    ? await sql.all<{ scope: string }>('select scope from cursors')
    : [...endedScopes.map((scope) => ({ scope })), ...pages.filter(({ restart }) => restart)];
  const isCleanUpDue = forgotten.length > 0 || (await transaction.kept<boolean>(CLEAN_UP_DUE));

  if (restored) await presumeAllLost(transaction);
  for (const { scope } of forgotten) {
    await sql.run('delete from record_scopes where scope = ?', scope);
    await sql.run('delete from cursors where scope = ?', scope);
  }
  for (const page of pages) await storePage(transaction, page);
  if (isCleanUpDue && (await holdsLost(sql))) return transaction.keep(CLEAN_UP_DUE, true);
  // After all pages, because a record can move from one scope to another.
  for (const { removed } of pages) await dropRemoved(transaction, removed);

  if (!isCleanUpDue) return;
  await transaction.keep(CLEAN_UP_DUE, remaining > 0);
  if (remaining > 0) return;
  const types = await sql.all<{ type: string }>(`select distinct type from records where ${UNSCOPED}`);
  await sql.run(`delete from seals where (type, id) in (select type, id from records where ${UNSCOPED})`);
  await sql.run(`delete from records where ${UNSCOPED}`);
  await sql.run(FORGET_UNSCOPED_VERSIONS);
  transaction.touch('purged', ...types.map(({ type }) => type));
}

/** A JSON array of `[type, id, stamp, seal, body]`, as a table. */
const ROWS = `
  select value ->> 0 as type, value ->> 1 as id, value ->> 2 as stamp, value ->> 3 as seal, value ->> 4 as body
  from json_each(?)`;

/** A later version's seal stays if the server has lost it, or if the record came back after the deletion. */
const REPLACING_OLDER_SEALS = `
  on conflict do update set stamp = excluded.stamp, deleted = excluded.deleted, seal = excluded.seal, lost = 0
  where (excluded.stamp, excluded.deleted) >= (stamp, deleted) or not (lost or excluded.deleted)`;

async function storePage(transaction: LocalTransaction, { scope, cursor, records, removed }: ScopePage) {
  const { sql } = transaction;
  await sql.run('insert or replace into cursors values (?, ?)', scope, cursor);
  if (removed.length > 0) {
    await sql.run(
      `delete from record_scopes where (type, id) in (select type, id from (${ROWS})) and scope = ?`,
      ...[rowsOf(removed), scope],
    );
    await sql.run(
      `insert into seals select type, id, stamp, 1, seal, 0 from (${ROWS}) where seal is not null
       ${REPLACING_OLDER_SEALS}`,
      rowsOf(removed),
    );
  }
  if (records.length === 0) return;

  await sql.run(
    'create temp table if not exists pulled (type text, id text, stamp integer, seal text, body text)',
  );
  await sql.run(
    `insert into pulled ${ROWS}`,
    JSON.stringify(
      records.map(({ type, record, seal }) => [type, record.id, record.updatedAt, seal, record]),
    ),
  );
  await sql.run('insert or ignore into record_scopes select type, id, ? from pulled', scope);
  await sql.run(
    `insert into seals select type, id, stamp, 0, seal, 0 from pulled where true ${REPLACING_OLDER_SEALS}`,
  );
  // A restored server's older version never shows, or a closed alert would ring again.
  await sql.run('delete from pulled where (type, id) in (select type, id from seals where lost)');
  // A record with unsent changes keeps showing them. The server's version waits beside it.
  await sql.run(
    `insert or replace into server_versions
     select type, id, pulled.body from pulled cross join server_versions using (type, id)`,
  );
  await sql.run(
    `insert into records
     select type, id, body from pulled where (type, id) not in (select type, id from server_versions)
     on conflict do update set body = excluded.body where body != excluded.body`,
  );
  await sql.run('delete from pulled');
  transaction.touch(...new Set(records.map(({ type }) => type)));
}

async function dropRemoved(transaction: LocalTransaction, removed: ScopePage['removed']) {
  if (removed.length === 0) return;
  const listed = `(type, id) in (select type, id from (${ROWS}))`;
  await transaction.sql.run(`delete from records where ${listed} and ${UNSCOPED}`, rowsOf(removed));
  await transaction.sql.run(`${FORGET_UNSCOPED_VERSIONS} and ${listed}`, rowsOf(removed));
  transaction.touch('purged', ...new Set(removed.map(({ type }) => type)));
}

const rowsOf = (removed: ScopePage['removed']) =>
  JSON.stringify(removed.map(({ type, id, deletedAt, seal }) => [type, id, deletedAt, seal]));
