import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { DatabaseFiles, SqlValue } from './driver';

// Only one connection ever opens the file, which lets the browser's SQLite use WAL without shared memory.
// FULL makes each commit outlast a flat battery.
const PRAGMAS = `
  pragma page_size = 16384;
  pragma locking_mode = exclusive;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma cache_size = -32000;
  pragma temp_store = memory;`;

export const sqliteFiles: DatabaseFiles = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync(PRAGMAS);
    // Values are always bound, so there are only as many statements as the code spells out.
    const prepared = new Map<string, SQLiteStatement>();

    async function execute<Row>(text: string, ...values: SqlValue[]) {
      const statement = prepared.get(text) ?? (await database.prepareAsync(text));
      prepared.set(text, statement);
      try {
        return await (await statement.executeAsync<Row>(values)).getAllAsync();
      } catch (error) {
        prepared.delete(text);
        // This only reports the same failure again, in the browser without its cause.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    }

    return {
      exec: (script) => database.execAsync(script),
      run: execute,
      all: execute,
      async close() {
        for (const statement of prepared.values()) await statement.finalizeAsync();
        prepared.clear();
        await database.closeAsync();
      },
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
