import type { AreaChoice, Bounds, Refusal, TileSet } from '@bringsel/core';
import type { SqlValue } from '../db/driver';
import type { LocalStore } from '../db/store';

export const STORED_MAPS = 'storedMaps';

export const storedMapTables = {
  name: 'maps',
  migrations: ['create table stored_maps (id text primary key, body text not null)'],
};

/** A downloaded area or an imported file on this device. */
export type StoredMap = {
  id: string;
  name: string;
  /** A removed map waits here until its file is gone and the server has heard. */
  status: 'queued' | 'downloading' | 'ready' | 'failed' | 'removed';
  bbox: Bounds;
  sizeBytes: number;
  /** MapLibre remembers archives by address, so no name is used twice. */
  fileName: string;
  addedAt: number;
  /** Missing for an import. */
  area?: AreaChoice;
  /** Of the server's data that the parts so far were cut from. */
  version?: string;
  tiles?: TileSet;
  refusal?: ReturnType<Refusal['toJSON']> | null;
};

export type ReadyMap = StoredMap & { tiles: TileSet };

export const isReady = (map: StoredMap): map is ReadyMap => map.status === 'ready';

export async function listStoredMaps(store: LocalStore): Promise<StoredMap[]> {
  const rows = await store.sql.all<{ body: string }>('select body from stored_maps order by rowid');
  return rows.map(({ body }) => JSON.parse(body));
}

const write = (store: LocalStore, statement: string, ...values: SqlValue[]) =>
  store.transact(async (transaction) => {
    await transaction.sql.run(statement, ...values);
    transaction.touch(STORED_MAPS);
  });

export const addStoredMap = (store: LocalStore, map: StoredMap) =>
  write(store, 'insert into stored_maps values (?, ?) on conflict do nothing', map.id, JSON.stringify(map));

/** A download that ends just as its map is removed does not bring it back. */
export const changeStoredMap = (store: LocalStore, id: string, changes: Partial<StoredMap>) =>
  write(
    store,
    `update stored_maps set body = json_patch(body, ?) where id = ? and body ->> 'status' != 'removed'`,
    JSON.stringify(changes),
    id,
  );

export const forgetStoredMap = (store: LocalStore, id: string) =>
  write(store, 'delete from stored_maps where id = ?', id);
