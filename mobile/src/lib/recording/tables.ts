import type { Migrations } from '../db/migrate';

export const recordingTables: Migrations = {
  name: 'recording',
  migrations: [
    `create table recording (id integer primary key check (id = 1), body text not null, alive_at integer not null);

     -- Stored fixes that no chunk holds yet.
     create table loose_fixes (
       track_id text not null, position integer not null, fix text not null, primary key (track_id, position)
     ) without rowid`,
  ],
};
