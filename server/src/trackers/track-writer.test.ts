import { encodeChunks, PACK_CONTENT_TYPE, packChunks, trackDistanceM } from '@bringsel/core';
import { eq } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { PLANE } from '../../../core/test/receiver';
import { serverForTests } from '../../test/server-for-tests';
import { trackerPositions } from '../db/schema';
import { readChunks, readTrackSegments } from '../tracks/chunks';
import { forgetOldPositions } from '.';
import { RUN, setUpTracker, START } from '../../test/tracked-dog';

const server = await serverForTests();
const setUp = () => setUpTracker(server);
afterEach(() => void (server.clock.aheadMs = 0));

/** One that quarters the ground, and whose collar reports once a minute. */
const QUARTERING = range(16).map((minute) => ({
  ...PLANE.toLatLon(minute * 60, (minute % 2) * 80),
  t: START + minute * 60_000,
}));

const stepsOf = async ({ id }) =>
  (await readTrackSegments(server.context.db, id)).map((segment) =>
    segment.map(({ t }) => (t - START) / 10_000),
  );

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
