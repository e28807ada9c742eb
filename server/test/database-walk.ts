import { sql } from 'drizzle-orm';

/**
 * Lists each `table.column` in which one of the texts occurs. The columns come from PostgreSQL's catalogue,
 * so a new table is searched without anyone adding it here.
 */
export async function columnsHolding(db, texts) {
  const { rows: columns } = await db.execute(sql`
    select table_schema, table_name, column_name, data_type
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')`);

  const holding = [];
  for (const { table_schema, table_name, column_name, data_type } of columns) {
    const column = sql.identifier(column_name);
    const asText = data_type === 'bytea' ? sql`encode(${column}, 'escape')` : sql`${column}::text`;
    const holdsOne = sql.join(
      texts.map((text) => sql`strpos(${asText}, ${text}) > 0`),
      sql` or `,
    );
    const { rowCount } = await db.execute(
      sql`select from ${sql.identifier(table_schema)}.${sql.identifier(table_name)} where ${holdsOne} limit 1`,
    );
    if (rowCount > 0) holding.push(`${table_name}.${column_name}`);
  }
  return holding.sort();
}
