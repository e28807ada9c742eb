import pg from 'pg';
import { onTestFinished } from 'vitest';
import { RECORD_TYPES } from '@bringsel/core';
import { throwawayDatabase } from '../../dev/database';
import { tracksFeature } from '../../mobile/src/lib/tracks/feature';
import { openDevice } from './device';

const nameIn = (url) => new URL(url).pathname.slice(1);

/** Copies the database as it is now. The result puts that copy back, once. */
export async function backUp(server) {
  const live = nameIn(server.settings.DATABASE_URL);
  const elsewhere = await throwawayDatabase();
  const client = new pg.Client(elsewhere.url);
  await client.connect();
  onTestFinished(async () => {
    await client.query(`drop database if exists ${live}_backup`);
    await client.end();
    await elsewhere.drop();
  });
  async function whileStopped(...statements) {
    await server.stop();
    for (const statement of statements) await client.query(statement);
    await server.start();
  }
  await whileStopped(`create database ${live}_backup template ${live}`);
  return () =>
    whileStopped(`drop database ${live} with (force)`, `alter database ${live}_backup rename to ${live}`);
}

export async function syncedDevice(server, user, features = []) {
  const device = await openDevice(server, user, { features: [tracksFeature, ...features] });
  onTestFinished(() => device.close());
  await syncInTurn(device);
  return device;
}

export async function syncInTurn(...devices) {
  for (const { sync } of devices) {
    await sync.syncNow();
    const { problem } = sync.status.getState();
    if (problem) throw problem;
  }
}

export async function everythingOn({ store }) {
  const lists = RECORD_TYPES.map(async (type) => [type, await store.list(type, { orderBy: 'id' })]);
  return Object.fromEntries(await Promise.all(lists));
}
