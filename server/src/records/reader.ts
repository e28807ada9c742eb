import type { RecordOf, RecordReader, RecordType, Stamped, Where } from '@bringsel/core';
import {
  and,
  arrayContains,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connect';
import * as schema from '../db/schema';

/** Each record type has a table named after it, with a column for every field. The compiler checks both. */
const tables: { [Type in RecordType as `${Type}Table`]: PgTable & Record<keyof RecordOf<Type>, PgColumn> } =
  schema;

export const tableOf = (type: RecordType): PgTable & { id: PgColumn } => tables[`${type}Table`];

const operators: Record<string, (column: PgColumn, value: never) => SQL> = {
  in: (column, values: unknown[]) => inArray(column, values),
  has: (column, value) => arrayContains(column, [value]),
  gt,
  gte,
  lt,
  lte,
};

function conditionsOn(column: PgColumn, wanted: unknown): SQL[] {
  if (wanted === undefined) return [];
  if (wanted === null) return [isNull(column)];
  if (typeof wanted !== 'object') return [eq(column, wanted)];
  return Object.entries(wanted)
    .filter(([, value]) => value !== undefined)
    .map(([operator, value]) => operators[operator]!(column, value as never));
}

/** Remembers what it has read, so make one per request or transaction. */
export class DatabaseReader implements RecordReader {
  protected readonly remembered = new Map<string, Stamped | null>();

  constructor(public db: Database) {}

  async get<Type extends RecordType>(type: Type, id: string | null): Promise<RecordOf<Type> | null> {
    if (id === null) return null;
    if (!this.remembered.has(type + id)) {
      const [record = null] = await this.find(type, { id } as Where<RecordOf<Type>>);
      this.remembered.set(type + id, record);
    }
    return this.remembered.get(type + id) as RecordOf<Type> | null;
  }

  async find<Type extends RecordType>(type: Type, where: Where<RecordOf<Type>>): Promise<RecordOf<Type>[]> {
    const table = tableOf(type);
    const columns = getTableColumns(table);
    const conditions = Object.entries(where).flatMap(([name, wanted]) =>
      conditionsOn(columns[name]!, wanted),
    );
    const found = (await this.db
      .select()
      .from(table)
      .where(and(...conditions))) as RecordOf<Type>[];
    for (const record of found) this.remembered.set(type + record.id, record);
    return found;
  }
}
