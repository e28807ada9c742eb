import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { MIGRATIONS_FOLDER } from '../paths';

/** Servers that start together take turns under an advisory lock, which ends with the connection. */
export async function migrateDatabase(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('bringsel migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  } finally {
    client.release(true);
  }
}
