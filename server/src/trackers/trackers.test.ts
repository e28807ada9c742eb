import {
  encodeChunks,
  PACK_CONTENT_TYPE,
  packChunks,
  TRACKER_INTAKE_PATH,
  TRACKER_POSITION,
  trackDistanceM,
} from '@bringsel/core';
import { eq, sql } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { PLANE } from '../../../core/test/receiver';
import { apiClient } from '../../test/api-client';
import { pairTracker, reportFix } from '../../test/network-tracker';
import { serverForTests } from '../../test/server-for-tests';
import { grantPremium } from '../billing/entitlements';
import { trackerPositions } from '../db/schema';
import { readChunks, readTrackSegments } from '../tracks/chunks';
import { forgetOldPositions } from '.';
import { writeTracksOf } from './track-writer';

let log = '';
const server = await serverForTests({
  services: { log: { level: 'info', stream: { write: (line) => (log += line) } } },
});
afterEach(() => void (server.clock.aheadMs = 0));

const START = Date.now() - 3_600_000;
/** A dog that runs 40 m between two reports. */
const RUN = range(12).map((step) => ({ ...PLANE.toLatLon(step * 40, 0), t: START + step * 10_000 }));
/** One that quarters the ground, and whose collar reports once a minute. */
const QUARTERING = range(16).map((minute) => ({
  ...PLANE.toLatLon(minute * 60, (minute % 2) * 80),
  t: START + minute * 60_000,
}));

async function setUp() {
  const user = await server.addUser();
  const paired = await pairTracker(server, user);
  const fields = {
    ownerId: user.id,
    name: 'Kira',
    role: 'dog',
    source: 'tracker',
    date: START,
    trackerId: paired.tracker.id,
  };
  return {
    ...paired,
    user,
    record: (more = {}, by = user) =>
      by.put('track', {
        ...fields,
        ownerId: by.id,
        status: 'recording',
        trackerWindows: [{ from: START }],
        ...more,
      }),
    /** Runs the tracker's waiting jobs now. */
    async settle() {
      server.clock.aheadMs += 66_000;
      const { rows } = await server.context.db.execute(sql`
        select (graphile_worker.remove_job(key)).payload from graphile_worker.jobs
        where key like ${`%${paired.tracker.id}%`} order by run_at`);
      for (const round of [paired.tracker, ...rows.map(({ payload }) => payload).filter(Boolean)])
        await writeTracksOf(server.context, round);
    },
  };
}

const stepsOf = async ({ id }) =>
  (await readTrackSegments(server.context.db, id)).map((segment) =>
    segment.map(({ t }) => (t - START) / 10_000),
  );

test('all four ways of sending arrive, and reach the owner live', async () => {
  const { user, secret, latest } = await setUp();
  const { received, socket } = await user.connect();
  const { anonymous } = server;
  const iso = (step) => new Date(RUN[step].t).toISOString();
  await anonymous.get(`${TRACKER_INTAKE_PATH}?id=${secret}&lat=1&lon=8&timestamp=${iso(1)}`);
  await anonymous.post(
    TRACKER_INTAKE_PATH,
    new URLSearchParams({ id: secret, lat: '2', lon: '8', timestamp: iso(2) }),
  );
  await anonymous.post(TRACKER_INTAKE_PATH, {
    device_id: secret,
    location: { timestamp: iso(3), coords: { latitude: 3, longitude: 8 } },
  });
  const forward = (uniqueId, step) =>
    apiClient(server.url, secret).post(TRACKER_INTAKE_PATH, {
      device: { uniqueId },
      position: {
        fixTime: iso(step),
        valid: true,
        latitude: step,
        longitude: 8,
        attributes: { batteryLevel: 64 },
      },
    });
  await forward('collar', 4);
  expect((await forward('the van on the same Traccar server', 5)).status).toBe(200);

  expect(await latest()).toMatchObject({ lat: 4, battery: 64 });
  await expect
    .poll(() => received(TRACKER_POSITION).map(({ lat }) => lat), { timeout: 20_000 })
    .toEqual([1, 2, 3, 4]);
  socket.close();
});

test('a secret only sends positions, can be revoked, and stays out of the log', async () => {
  const { user, tracker, secret, report } = await setUp();
  const other = await server.addUser();
  await grantPremium(server.context, other.id);
  const path = `/api/trackers/${tracker.id}`;
  expect((await reportFix(server, 'unknown', RUN[0])).body.code).toBe('unknown_tracker');
  expect((await server.anonymous.post(TRACKER_INTAKE_PATH)).status).toBe(401);
  expect((await apiClient(server.url, secret).get(path)).status).toBe(401);
  const tries = [other.get(path), other.post(`${path}/secret`), other.request('DELETE', `${path}/secret`)];
  for (const { status } of await Promise.all(tries)) expect(status).toBe(404);

  expect(await report(RUN[0])).toEqual([200]);
  await user.request('DELETE', `${path}/secret`);
  expect(await report(RUN[1])).toEqual([401]);
  expect(log).toContain(TRACKER_INTAKE_PATH);
  for (const hidden of [secret, 'lat=']) expect(log).not.toContain(hidden);
});

test('pairing needs Premium, and its end stops no running recording', async () => {
  const free = await server.addUser();
  expect(
    (await free.tryPut('tracker', { ownerId: free.id, name: 'Collar', kind: 'network' })).refusal.code,
  ).toBe('premium_required');

  const { user, tracker, record, report } = await setUp();
  const track = await record();
  await grantPremium(server.context, user.id, START + 1);
  expect(await report(RUN[0])).toEqual([200]);
  expect((await user.post(`/api/trackers/${tracker.id}/secret`)).status).toBe(402);
  await user.put('track', { ...track, status: 'finished' });
  expect(await report(RUN[1])).toEqual([402]);
});

test('repeats, fixes out of order, 0,0 and a jump put no false point on the track', async () => {
  const { user, record, report, settle } = await setUp();
  const track = await record();
  const statuses = await report(
    RUN[0],
    RUN[2],
    RUN[1],
    RUN[2],
    { ...RUN[3], lat: 0, lon: 0 },
    { ...RUN[4], lat: 12 },
    RUN[5],
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
  await settle();
  await report(RUN[7], RUN[3], RUN[6], RUN[5]);
  await settle();

  expect(await stepsOf(track)).toEqual([[0, 1, 2, 3, 5, 6, 7]]);
  const distanceM = trackDistanceM(await readTrackSegments(server.context.db, track.id));
  expect(await user.pull('track')).toMatchObject([
    { status: 'recording', pointCount: 7, distanceM: expect.closeTo(distanceM, 1) },
  ]);
});

test('a backlog that follows the current position, newest first, closes the gap and changes no chunk', async () => {
  const { user, record, report, settle } = await setUp();
  const track = await record();
  await report(...QUARTERING.slice(0, 3), ...QUARTERING.slice(14));
  await settle();
  expect(await stepsOf(track)).toEqual([
    [0, 6, 12],
    [84, 90],
  ]);
  const cached = await readChunks(server.context.db, track.id);

  for (const packet of chunk(QUARTERING.slice(3, 14).reverse(), 4)) {
    await report(...packet);
    await settle();
  }
  expect(await stepsOf(track)).toEqual([range(0, 96, 6)]);
  const chunks = await readChunks(server.context.db, track.id);
  expect(chunks.slice(0, cached.length)).toEqual(cached);
  expect(await user.pull('track')).toMatchObject([
    { pointCount: 16, chunkCount: chunks.length, distanceM: expect.closeTo(1_500, -1) },
  ]);
});

test('in whatever order positions arrive, before or after Stop, they make the same track', async () => {
  const anyOrder = fc.shuffledSubarray(QUARTERING, { minLength: QUARTERING.length });
  const property = fc.asyncProperty(anyOrder, fc.nat(3), async (positions, stopsAfter) => {
    const { user, record, report, settle } = await setUp();
    const track = await record();
    for (const [round, packet] of chunk(positions, 4).entries()) {
      await report(...packet);
      await settle();
      const trackerWindows = [{ from: START, to: QUARTERING.at(-1).t }];
      if (round === stopsAfter) await user.put('track', { ...track, status: 'finished', trackerWindows });
    }
    expect(await stepsOf(track)).toEqual([range(0, 96, 6)]);
    expect(await user.pull('track')).toMatchObject([
      { pointCount: 16, distanceM: expect.closeTo(1_500, -1), shape: expect.stringMatching(/^M[^M]+$/) },
    ]);
  });
  await fc.assert(property, { seed: 7, numRuns: 8 });
});

test('a pause and a Stop that the phone tells of late take back what was written meanwhile', async () => {
  const { user, record, report, settle } = await setUp();
  const track = await record();
  await report(...RUN);
  await settle();
  const trackerWindows = [
    { from: START, to: RUN[2].t },
    { from: RUN[6].t, to: RUN[8].t },
  ];
  const stopped = await user.put('track', { ...track, status: 'finished', trackerWindows });
  expect(await stepsOf(track)).toEqual([
    [0, 1, 2],
    [6, 7, 8],
  ]);
  expect(stopped).toMatchObject({ pointCount: 6, distanceM: expect.closeTo(160, -1) });
});

test('a backlog that comes after the other positions were forgotten costs no stored point', async () => {
  const { tracker, record, report, settle } = await setUp();
  const track = await record();
  await report(...RUN.slice(0, 2), ...RUN.slice(5, 11));
  await settle();
  await server.context.db.delete(trackerPositions).where(eq(trackerPositions.trackerId, tracker.id));
  await report(RUN[11], ...RUN.slice(2, 5));
  await settle();
  expect(await stepsOf(track)).toEqual([range(12)]);
});

test('a recording that the phone tells of only afterwards gets its points, without the pause', async () => {
  const { record, report } = await setUp();
  await report(...RUN);
  const trackerWindows = [
    { from: RUN[1].t, to: RUN[3].t },
    { from: RUN[7].t, to: RUN[9].t },
  ];
  const track = await record({ status: 'finished', trackerWindows });
  expect(await stepsOf(track)).toEqual([
    [1, 2, 3],
    [7, 8, 9],
  ]);
  expect(track).toMatchObject({
    pointCount: 6,
    chunkCount: 1,
    distanceM: expect.closeTo(160, -1),
    shape: expect.stringMatching(/^M.*M/),
  });
});

test("the phone's Stop and marks win over the server's writes, and late positions still arrive", async () => {
  const { user, record, report, settle } = await setUp();
  const track = await record();
  await report(...RUN.slice(0, 3));
  await settle();
  const waypoints = [{ lat: 49, lon: 8, t: START, name: null, mark: 'find' }];
  await user.put('track', {
    ...track,
    waypoints,
    status: 'finished',
    trackerWindows: [{ from: START, to: RUN[5].t }],
  });
  await report(...RUN.slice(3));
  await settle();
  expect(await stepsOf(track)).toEqual([range(6)]);
  expect(await user.pull('track')).toMatchObject([{ status: 'finished', pointCount: 6, waypoints }]);
});

test("the server alone writes the points, and only from the user's own tracker", async () => {
  const { user, record, report } = await setUp();
  const own = await record();
  const pack = packChunks(encodeChunks([[{ ...RUN[0], ele: null, acc: null }]]));
  const upload = await user.request('POST', `/api/tracks/${own.id}/chunks`, pack, {
    'content-type': PACK_CONTENT_TYPE,
  });
  expect(upload.body.code).toBe('other_writer');

  await report(...RUN);
  expect(await stepsOf(await record({ status: 'finished' }, await server.addUser()))).toEqual([]);
});

test('positions outside a recording are kept for a day at most, and go with the tracker', async () => {
  const { user, tracker, report, latest } = await setUp();
  const sweepAfter = (hours) =>
    forgetOldPositions({ db: server.context.db, now: () => Date.now() + hours * 3_600_000 });
  await report(RUN[0]);
  await sweepAfter(23);
  expect(await latest()).not.toBeNull();
  await sweepAfter(23.9);
  expect(await latest()).toBeNull();

  await user.tryDelete('tracker', tracker);
  expect(await report(RUN[1])).toEqual([401]);
});
