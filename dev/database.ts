import { randomBytes } from 'node:crypto';
import { connectDatabase } from '@bringsel/server/src/db/connect';
import { loadEnvironment } from '@bringsel/server/src/settings';
import pg from 'pg';

const LOCAL_SERVER = 'postgres://postgres:postgres@localhost:5432/postgres';

const serverUrl = () => loadEnvironment().DATABASE_URL || LOCAL_SERVER;

async function onServer(statement: string, values: string[] = []) {
  const { pool } = await connectDatabase(serverUrl());
  try {
    return await pool.query(statement, values);
  } finally {
    await pool.end();
  }
}

/** A database beside the one in DATABASE_URL, which development and tests never write to. */
export async function ownDatabase(name: string) {
  const { rowCount } = await onServer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0)
    await onServer(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  const url = new URL(serverUrl());
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => onServer(`drop database ${pg.escapeIdentifier(name)} with (force)`) };
}

export const throwawayDatabase = () => ownDatabase(`bringsel_test_${randomBytes(6).toString('hex')}`);
