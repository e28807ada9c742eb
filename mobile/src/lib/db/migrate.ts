import { definitionOf, RECORD_TYPES } from '@bringsel/core';
import type { SqlDriver } from './driver';
import { fieldSql } from './query-sql';

/** A feature's tables, as SQL scripts in order. A released script never changes: add another. */
export type Migrations = { name: string; migrations?: readonly string[] };

const syncTables: Migrations = {
  name: 'sync',
  migrations: [
    `create table records (type text not null, id text not null, body text not null, primary key (type, id));

     create table outbox (
       seq integer primary key autoincrement,
       change_id text not null unique,
       type text not null,
       id text not null,
       op text not null,
       body text not null,
       refusal text);
     create index outbox_by_record on outbox (type, id);

     -- What the server last held of each record in the outbox. A null body means that it holds none.
     create table server_versions (type text not null, id text not null, body text, primary key (type, id));

     create table uploads (
       seq integer primary key autoincrement,
       kind text not null,
       key text not null,
       type text not null,
       id text not null,
       done integer not null default 0,
       attempts integer not null default 0,
       refusal text,
       unique (kind, key));
     create index uploads_waiting on uploads (type, id) where done = 0;

     create view unsent as
       select type, id, refusal from outbox where op != 'refresh'
       union all
       select type, id, refusal from uploads cross join records using (type, id) where done = 0;

     -- The server's proof of each version and deletion that it sent, for when it loses them to a restored backup.
     create table seals (
       type text not null,
       id text not null,
       stamp integer not null,
       deleted integer not null,
       seal text not null,
       lost integer not null,
       primary key (type, id)) without rowid;
     create index seals_lost on seals (deleted, stamp) where lost;

     create view acknowledged as
       select * from records where (type, id) not in (select type, id from server_versions)
       union all
       select * from server_versions where body is not null;

     -- Deletions made here, so that Undo can stamp later.
     create table deletions (type text not null, id text not null, deleted_at integer not null, primary key (type, id));

     create table cursors (scope text primary key, cursor text not null);
     create table record_scopes (
       type text not null, id text not null, scope text not null, primary key (type, id, scope)) without rowid;
     create table kept_values (key text primary key, value text not null);`,
  ],
};

const recordIndexes = () =>
  RECORD_TYPES.flatMap((type) =>
    (definitionOf(type).indexes ?? []).map(
      (fields) =>
        `create index if not exists ${type}_by_${fields.join('_')}
         on records (type, ${fields.map(fieldSql).join()}) where type = '${type}';`,
    ),
  );

/** All steps commit together, so a kill leaves the old version or the new one. */
export async function migrate(driver: SqlDriver, features: readonly Migrations[]) {
  await driver.exec(
    'create table if not exists migrations (feature text primary key, steps integer not null)',
  );
  const applied = await driver.all<{ feature: string; steps: number }>('select * from migrations');
  const scripts = [syncTables, ...features].flatMap(({ name, migrations = [] }) => {
    const due = migrations.slice(applied.find(({ feature }) => feature === name)?.steps);
    return due.length > 0
      ? [...due, `insert or replace into migrations values ('${name}', ${migrations.length})`]
      : [];
  });
  await driver.exec(['begin', ...scripts, ...recordIndexes(), 'commit'].join(';\n'));
}
