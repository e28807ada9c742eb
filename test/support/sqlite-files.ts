import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';

export function sqliteDriver(path = ':memory:') {
  const database = new Database(path);
  return {
    exec: async (script) => database.exec(script),
    run: async (statement, ...values) => database.prepare(statement).run(...values),
    all: async (query, ...values) => database.prepare(query).all(...values),
    close: async () => database.close(),
  };
}

/** The app's `DatabaseFiles` under Node: in a folder, or in memory without one. */
export const sqliteFiles = (folder = undefined) => ({
  open: async (name) => sqliteDriver(folder && join(folder, name)),
  remove: async (name) => folder && rm(join(folder, name), { force: true }),
});
