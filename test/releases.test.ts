import { countPoints, parseRecord, RECORD_TYPES, trackDistanceM } from '@bringsel/core';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { throwawayDatabase } from '../dev/database';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/seed/logins';
import { issueToken } from '../server/src/auth/tokens';
import { tokens } from '../server/src/db/schema';
import { readTrackSegments } from '../server/src/tracks/chunks';
import { apiClient } from '../server/test/api-client';
import { startTestServer } from '../server/test/test-server';
import { releasedDevice, releasedFile, RELEASES } from './support/releases';

async function serverOnDumpOf(version) {
  const database = await throwawayDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(releasedFile(version, 'server.sql').toString());
  await client.end();
  const server = await startTestServer({ environment: { DATABASE_URL: database.url } });
  onTestFinished(() => server.destroy().then(database.drop));
  return server;
}

test.each(RELEASES)(
  "a server's database from version %s opens whole, and holds no login",
  async (version) => {
    const server = await serverOnDumpOf(version);
    const { db, records } = server.context;
    const login = { email: TEST_LOGINS.handler.email, password: TEST_PASSWORD };
    expect((await server.anonymous.post('/auth/sign-in', login)).status).toBe(401);
    expect(await db.$count(tokens)).toBe(0);

    for (const type of RECORD_TYPES) {
      for (const record of await records.reader().find(type, {}))
        expect(parseRecord(type, record)).toEqual(record);
    }
    const tracks = await records.reader().find('track', {});
    expect(tracks.length).toBeGreaterThan(50);
    for (const { id, pointCount, distanceM } of tracks) {
      const segments = await readTrackSegments(db, id);
      expect(countPoints(segments)).toBe(pointCount);
      expect(trackDistanceM(segments)).toBeCloseTo(distanceM, 0);
    }

    const { held, userId } = await releasedDevice(version);
    const { body } = await apiClient(server.url, await issueToken(server.context, userId)).post(
      '/api/sync',
      {},
    );
    const pulled = new Map(
      body.pages.flatMap((page) => page.records).map(({ type, record }) => [type + record.id, record]),
    );
    for (const { type, record, unsent } of held)
      if (!unsent) expect(pulled.get(type + record.id)).toMatchObject(record);
  },
  180_000,
);
