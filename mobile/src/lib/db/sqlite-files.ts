import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from './driver';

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
    return {
      exec: (script) => database.execAsync(script),
      run: (statement, ...values) => database.runAsync(statement, values),
      all: (query, ...values) => database.getAllAsync(query, values),
      close: () => database.closeAsync(),
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
