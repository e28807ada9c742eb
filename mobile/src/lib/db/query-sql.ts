import type { FieldOf, RecordType, Where } from '@bringsel/core';
import type { SqlValue } from './driver';

export type Query<Body> = {
  where?: Where<Body>;
  orderBy?: FieldOf<Body>;
  descending?: boolean;
  limit?: number;
};

type Clause = { text: string; values: SqlValue[] };

/** Field names come from the schemas, never from users. Indexes and queries must spell them alike. */
export const fieldSql = (name: string) => (name === 'id' ? 'records.id' : `json_extract(body, '$.${name}')`);

const COMPARISONS: Record<string, string> = { gt: '>', gte: '>=', lt: '<', lte: '<=' };

const sqlValue = (value: unknown) => (typeof value === 'boolean' ? Number(value) : (value as SqlValue));

function clausesOn(name: string, wanted: unknown): Clause[] {
  if (wanted === undefined) return [];
  if (wanted === null || typeof wanted !== 'object') {
    return [{ text: `${fieldSql(name)} is ?`, values: [sqlValue(wanted)] }];
  }
  return Object.entries(wanted)
    .filter(([, value]) => value !== undefined)
    .map(([operator, value]) => {
      if (operator === 'in') {
        return {
          text: `${fieldSql(name)} in (select value from json_each(?))`,
          values: [JSON.stringify(value)],
        };
      }
      const text =
        operator === 'has'
          ? `? in (select value from json_each(body, '$.${name}'))`
          : `${fieldSql(name)} ${COMPARISONS[operator]} ?`;
      return { text, values: [sqlValue(value)] };
    });
}

/** Everything after `select …`. The type is spelled out so that SQLite can use that type's partial indexes. */
export function fromSql<Body>(
  type: RecordType,
  { where = {}, orderBy, descending, limit }: Query<Body>,
): Clause {
  const clauses = Object.entries(where).flatMap(([name, wanted]) => clausesOn(name, wanted));
  const conditions = [`records.type = '${type}'`, ...clauses.map(({ text }) => text)].join(' and ');
  const order = orderBy ? `order by ${fieldSql(orderBy)} ${descending ? 'desc' : ''}` : '';
  return {
    text: `from records where ${conditions} ${order} limit ?`,
    values: [...clauses.flatMap(({ values }) => values), limit ?? -1],
  };
}
