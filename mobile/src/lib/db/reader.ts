import type { RecordOf, RecordReader, RecordType, Where } from '@bringsel/core';
import type { Sql } from './driver';
import { fromSql, type Query } from './query-sql';

/** Read off the outbox and the uploads, so it cannot disagree with them. Screens add `syncing` while a sync runs. */
export type SyncState = 'local' | 'synced' | 'failed';

export type Stored<Type extends RecordType> = RecordOf<Type> & { syncState: SyncState };

export class LocalReader implements RecordReader {
  constructor(readonly sql: Sql) {}

  async get<Type extends RecordType>(type: Type, id: string | null): Promise<Stored<Type> | null> {
    if (id === null) return null;
    return (await this.find(type, { id } as Where<RecordOf<Type>>))[0] ?? null;
  }

  find<Type extends RecordType>(type: Type, where: Where<RecordOf<Type>>): Promise<Stored<Type>[]> {
    return this.list(type, { where });
  }

  async list<Type extends RecordType>(
    type: Type,
    query: Query<RecordOf<Type>> = {},
  ): Promise<Stored<Type>[]> {
    const { text, values } = fromSql(type, query);
    // One string crosses from SQLite to JavaScript much faster than many rows do.
    const [row] = await this.sql.all<{ bodies: string | null; states: string }>(
      `select
         (select group_concat(body) from (select body ${text})) as bodies,
         (select json_group_object(id, state) from (
           select id, iif(count(refusal), 'failed', 'local') as state
           from unsent where type = '${type}' group by id)) as states`,
      ...values,
    );
    const records: Stored<Type>[] = JSON.parse(`[${row!.bodies ?? ''}]`);
    const states: Record<string, SyncState> = JSON.parse(row!.states);
    for (const record of records) record.syncState = states[record.id] ?? 'synced';
    return records;
  }

  async count<Type extends RecordType>(type: Type, where: Where<RecordOf<Type>> = {}): Promise<number> {
    const { text, values } = fromSql(type, { where });
    const [row] = await this.sql.all<{ count: number }>(`select count(*) as count ${text}`, ...values);
    return row!.count;
  }

  /** A small value that belongs to this account on this device, and does not sync. */
  async kept<Value>(key: string): Promise<Value | null> {
    const [row] = await this.sql.all<{ value: string }>('select value from kept_values where key = ?', key);
    return row ? JSON.parse(row.value) : null;
  }
}
