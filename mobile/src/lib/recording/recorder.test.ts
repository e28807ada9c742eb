import { countPoints, trackDistanceM } from '@bringsel/core';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { receiverFixes, standing, zigzag } from '../../../../core/test/receiver';
import { trackChunks } from '../../../../server/src/db/schema';
import { readTrackSegments } from '../../../../server/src/tracks/chunks';
import { pairTracker } from '../../../../server/test/network-tracker';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { isStorageFull } from '../describe-error';
import { SHARING } from '../missions/sharing';
import { saveTrack } from '../tracks/points';
import { PLAN, setUpPhone, shownTimes, START, timesOf, WALK } from '../../../../test/support/recording-phone';

const server = await serverForTests();
const setUp = (parts = {}) => setUpPhone(server, parts);
const COLLAR = { id: 'collar', kind: 'bluetooth' };

test.for([
  { sharing: null, everyS: 120 },
  { sharing: { missionId: 'search' }, everyS: 30 },
])('points reach the server every $everyS s, and the record stays behind', async ({ sharing, everyS }) => {
  const { phone } = await setUp();
  await phone.store.keep(SHARING, sharing);
  const [{ id }] = (await phone.recorder.start(PLAN)).tracks;
  phone.sync.start();
  await phone.sync.syncNow();
  const post = vi.spyOn(phone.api, 'post');
  const arrivedM = async () => trackDistanceM(await readTrackSegments(server.context.db, id));
  for (const [index, stretch] of chunk(WALK, everyS + 2)
    .slice(0, 3)
    .entries()) {
    await phone.walk(stretch);
    await expect.poll(arrivedM, { timeout: 20_000 }).toBeGreaterThan((index + 1) * everyS * 1.25 - 30);
  }
  expect(post.mock.calls.map(([path]) => path)).toEqual(Array(3).fill(`/api/tracks/${id}/chunks`));
});

test('a pause adds neither time nor distance', async () => {
  const { phone } = await setUp();
  const [{ id }] = (await phone.recorder.start(PLAN)).tracks;
  await phone.walk(WALK.slice(0, 201));
  await phone.recorder.pause();
  await phone.walk(WALK.slice(201, 600));
  await phone.recorder.resume();
  await phone.walk(WALK.slice(600));
  const [track] = await phone.recorder.stop();
  expect(track).toMatchObject({ status: 'finished', durationS: 401, distanceM: expect.closeTo(500, -1) });
  expect((await phone.store.get('track', id)).syncState).toBe('local');

  await phone.sync.syncNow();
  expect((await phone.store.get('track', id)).syncState).toBe('synced');
  const arrived = await readTrackSegments(server.context.db, id);
  expect([arrived.length, countPoints(arrived), trackDistanceM(arrived)]).toEqual([
    2,
    track.pointCount,
    track.distanceM,
  ]);
});

test.for([1, 25, 45, 333])(
  'a kill after %i fixes loses no stored one, and the gap stays a gap',
  async (count) => {
    const { phone, launch } = await setUp();
    await phone.recorder.start(PLAN);
    await phone.walk(WALK.slice(0, count));
    const { segments, tip } = phone.recorder.state.getState().phone;
    const stored = timesOf([[...segments[0], ...tip.slice(1)]]);
    expect(stored[0].at(-1)).toBe(WALK[count - 1].t);
    await phone.kill();

    phone.clock.now = WALK[700].t;
    const again = await launch();
    expect(again.recorder.recording.state).toBe('interrupted');
    expect(shownTimes(again)).toEqual(stored);
    await again.recorder.resume();
    await again.walk(WALK.slice(700));
    const [track] = await again.recorder.stop();
    expect(timesOf(await again.pointsOf(track))).toEqual([
      ...stored,
      expect.arrayContaining([WALK[700].t, WALK[800].t]),
    ]);
    expect(track.durationS).toBeLessThanOrEqual(count + 100);
  },
);

test('fixes from the system resume a recording soon after a kill, and not the next day', async () => {
  const { phone, launch } = await setUp();
  await phone.recorder.start(PLAN);
  await phone.walk(WALK.slice(0, 100));
  await phone.kill();

  phone.clock.now = WALK[300].t;
  const woken = await launch();
  expect(await woken.recorder.wakeWith([...WALK.slice(200, 300).reverse(), WALK[10]])).toBe(true);
  expect(shownTimes(woken)[1][0]).toBe(WALK[200].t);
  await woken.kill();

  phone.clock.now += 86_400_000;
  const nextDay = await launch();
  expect(await nextDay.recorder.wakeWith([{ ...WALK[0], t: phone.clock.now }])).toBe(false);
  expect(await nextDay.recorder.stop()).toMatchObject([{ status: 'finished', endedAt: WALK[300].t }]);
});

test('a full disk is reported, and once there is room nothing is missing', async () => {
  const { phone } = await setUp();
  const { recorder, store } = phone;
  await recorder.start(PLAN);
  await store.sql.all('pragma max_page_count = 1');
  const coarse = WALK.map((fix) => ({ ...fix, acc: 80 }));
  await phone.walk(coarse);
  expect(isStorageFull(recorder.state.getState().problem)).toBe(true);
  await expect(recorder.stop()).rejects.toThrow(/full/);
  expect(recorder.recording.state).toBe('paused');

  await store.sql.all('pragma max_page_count = 100000');
  const [track] = await recorder.stop();
  expect(timesOf(await phone.pointsOf(track))).toEqual(timesOf([coarse]));
  expect(recorder.state.getState().problem).toBeNull();
});

test('a clock that is set back an hour does not end the track', async () => {
  const { phone } = await setUp();
  await phone.recorder.start(PLAN);
  await phone.walk(WALK.map((fix, second) => (second > 200 ? { ...fix, t: fix.t - 3_600_000 } : fix)));
  expect((await phone.recorder.stop())[0].distanceM).toBeGreaterThan(950);
});

test('hours without reception leave few changes waiting', async () => {
  const { phone } = await setUp();
  await phone.recorder.start({ ...PLAN, tracker: COLLAR, handlerTrackName: 'Anna' });
  for (const fix of receiverFixes(zigzag(4_500), { from: START })) {
    await phone.walk([fix]);
    await phone.walk([fix], 'tracker');
  }
  expect((await phone.store.sql.all('select 1 from outbox')).length).toBeLessThan(15);
});

test('one press makes two linked tracks, with marks where the dog was', async () => {
  const heard = [];
  const { phone } = await setUp({ onPosition: async (_, feed) => heard.push(feed) });
  await phone.recorder.start({ ...PLAN, tracker: COLLAR, handlerTrackName: 'Anna' });
  await expect(phone.recorder.mark('find')).rejects.toMatchObject({ code: 'no_position' });
  await phone.walk(receiverFixes(standing(99), { from: START }));
  await phone.walk(WALK.slice(0, 50), 'tracker');
  phone.sinks.tracker.gap();
  await phone.walk(WALK.slice(60, 100), 'tracker');
  await (
    await phone.recorder.mark('scentLost')
  )();
  await phone.recorder.mark('find');

  const [dog, handler] = await phone.recorder.stop();
  expect(dog).toMatchObject({
    source: 'tracker',
    partnerTrackId: null,
    waypoints: [{ mark: 'find', lat: WALK[99].lat }],
  });
  expect(handler).toMatchObject({
    source: 'phone',
    role: 'handler',
    partnerTrackId: dog.id,
    distanceM: 0,
    waypoints: [],
  });
  expect(await phone.pointsOf(dog)).toHaveLength(2);
  expect(heard.filter((feed) => feed === 'phone')).toHaveLength(100);
});

test("if the tracker never answers, the handler's track stays and takes the marks", async () => {
  const { phone, user } = await setUp();
  await phone.recorder.start({ ...PLAN, tracker: COLLAR, handlerTrackName: 'Anna' });
  await phone.walk(WALK.slice(0, 50));
  await phone.recorder.mark('article');
  await phone.recorder.stop();
  await phone.sync.syncNow();
  expect(await user.pull('track')).toMatchObject([
    { name: 'Anna', partnerTrackId: null, waypoints: [{ mark: 'article' }] },
  ]);
});

test("a collar's points reach its track although the phone was offline throughout", async () => {
  const { phone, user } = await setUp();
  const { tracker, report } = await pairTracker(server, user);
  await phone.recorder.start({ ...PLAN, tracker });
  await report(...WALK.filter((_, second) => second % 20 === 0));
  phone.clock.now = WALK[400].t;
  const [track] = await phone.recorder.stop();
  await phone.sync.syncNow();
  expect(trackDistanceM(await phone.pointsOf(track))).toBeCloseTo(500, -2);
});

test('stopping reveals the blind trail that was worked', async () => {
  const { phone } = await setUp();
  const trail = await saveTrack(phone, { name: 'Trail', role: 'runner', source: 'phone', blind: 'hidden' }, [
    WALK,
  ]);
  const blindness = async () => (await phone.store.get('track', trail.id)).blind;
  await phone.recorder.start({ ...PLAN, trailId: trail.id });
  expect(await phone.recorder.stop()).toEqual([]);
  expect(await blindness()).toBe('hidden');

  await phone.recorder.start({ ...PLAN, trailId: trail.id });
  await phone.walk(WALK.slice(0, 50));
  await phone.recorder.pause();
  expect(await blindness()).toBe('hidden');
  expect(await phone.recorder.stop()).toMatchObject([{ partnerTrackId: trail.id }]);
  expect(await blindness()).toBe('worked');
});

test('a rename elsewhere stays, and a deletion elsewhere does not end the track', async () => {
  const { phone, user } = await setUp();
  await phone.recorder.start(PLAN);
  await phone.walk(WALK.slice(0, 200));
  await phone.sync.syncNow();
  await user.tryDelete('track', (await user.pull('track'))[0]);
  await phone.sync.syncNow();

  phone.clock.now = Date.now() + 1_000;
  await phone.recorder.pause();
  await phone.sync.syncNow();
  await user.put('track', { ...(await user.pull('track'))[0], name: 'Renamed' });
  await phone.sync.syncNow();
  const [{ id, chunkCount }] = await phone.recorder.stop();
  await phone.sync.syncNow();
  expect(await user.pull('track')).toMatchObject([
    { name: 'Renamed', status: 'finished', distanceM: expect.closeTo(249, -1) },
  ]);
  expect(await server.context.db.$count(trackChunks, eq(trackChunks.trackId, id))).toBe(chunkCount);
});
