import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { StartupProblem } from '../startup';

/** The pool or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 15_000;

// A dropped connection also fails the query that was using it, and is reported there.
const leaveToQuery = () => {};

export async function connectDatabase(url: string): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({ connectionString: url, max: 16, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  pool.on('error', leaveToQuery);
  pool.on('connect', (client) => client.on('error', leaveToQuery));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupProblem(
      `Cannot reach PostgreSQL (${message || code}).\n` +
        'Start it and set DATABASE_URL, such as postgres://user:password@localhost:5432/postgres',
    );
  }
  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}
