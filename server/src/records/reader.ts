import type { RecordKey, RecordOf, RecordReader, RecordType, Stamped, Where } from '@bringsel/core';
import {
  and,
  arrayContains,
  arrayOverlaps,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  sql,
  type SQL,
} from 'drizzle-orm';
import { PgDialect, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import type { Database } from '../db/connect';
import * as schema from '../db/schema';

/** Each record type has a table named after it, with a column for every field. The compiler checks both. */
const tables: { [Type in RecordType as `${Type}Table`]: PgTable & Record<keyof RecordOf<Type>, PgColumn> } =
  schema;

export const tableOf = (type: RecordType): PgTable & { id: PgColumn } => tables[`${type}Table`];

/** Written once for each type. Building the column list and mapping each row cost more than most of these queries. */
const selectionOf = memoize((type: RecordType) => {
  const fields = Object.entries(getTableColumns(tableOf(type))).map(
    ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
  );
  const selection = sql`select ${sql.join(fields, sql`, `)} from ${tableOf(type)}`;
  return sql.raw(new PgDialect({ casing: 'snake_case' }).sqlToQuery(selection).sql);
});

const operators: Record<string, (column: PgColumn, value: never) => SQL> = {
  in: (column, values: unknown[]) => inArray(column, values),
  has: (column, value) => arrayContains(column, [value]),
  hasAny: (column, values: unknown[]) => arrayOverlaps(column, values),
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

  remembers({ type, id }: RecordKey) {
    return this.remembered.has(type + id);
  }

  async find<Type extends RecordType>(type: Type, where: Where<RecordOf<Type>>): Promise<RecordOf<Type>[]> {
    const columns = getTableColumns(tableOf(type));
    const conditions = Object.entries(where).flatMap(([name, wanted]) =>
      conditionsOn(columns[name]!, wanted),
    );
    const { rows } = await this.db.execute<{ record: Record<string, unknown> }>(
      sql`select to_json(found) as record from (${selectionOf(type)} where ${and(...conditions) ?? true}) found`,
    );
    for (const [name, column] of Object.entries(columns)) {
      if (column.dataType !== 'custom') continue;
      for (const { record } of rows) record[name] &&= column.mapFromDriverValue(record[name]);
    }
    const found = rows.map(({ record }) => record as RecordOf<Type>);
    for (const record of found) this.remembered.set(type + record.id, record);
    return found;
  }
}
