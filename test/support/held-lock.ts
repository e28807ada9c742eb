import pg from 'pg';
import { vi } from 'vitest';

/** Makes every push stop half way: its records are written, but it cannot publish them until `release`. */
export async function holdPushes(server) {
  const client = new pg.Client(server.settings.DATABASE_URL);
  await client.connect();
  await client.query('begin; lock table sync_feed in share mode');
  const waiting = "select pid from pg_locks where not granted and relation = 'sync_feed'::regclass";
  return {
    untilOneWaits: () =>
      vi.waitUntil(async () => (await client.query(waiting)).rowCount > 0, { timeout: 60_000 }),
    dropOtherConnections: () =>
      client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid != pg_backend_pid()',
      ),
    release: () => client.end(),
  };
}
