import { and, eq, gte } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { receiverFixes, zigzag } from '../../../../core/test/receiver';
import { epochs, trackChunks } from '../../../../server/src/db/schema';
import { readTrackSegments } from '../../../../server/src/tracks/chunks';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openRecordingDevice } from '../../../../test/support/recording-device';
import { countHeldChunks, dropUnlistedPoints } from './chunk-store';
import { saveTrack } from './points';

const server = await serverForTests();
/** Five chunks, which take three requests. */
const SEGMENTS = [receiverFixes(zigzag(25_000))];

async function setUp() {
  const user = await server.addUser();
  const [phone, laptop] = [await openRecordingDevice(server, user), await openRecordingDevice(server, user)];
  onTestFinished(() => Promise.all([phone.kill(), laptop.kill()]));
  const track = await saveTrack(phone, { name: 'North', role: 'dog', source: 'gpx' }, SEGMENTS);
  return { user, phone, laptop, track, points: await phone.pointsOf(track) };
}

test('a track is synced only once all its chunks have arrived, and until then shows nowhere in part', async () => {
  const { phone, laptop, track, points } = await setUp();
  const state = async () => (await phone.store.get('track', track.id)).syncState;
  const lossOfReplies = phone.api.interceptors.response.use((reply) =>
    reply.config.url.endsWith('/chunks') ? Promise.reject(new Error('Lost')) : reply,
  );
  await phone.sync.syncNow();
  await laptop.sync.syncNow();
  expect(await state()).toBe('local');
  await expect(laptop.pointsOf(track)).rejects.toMatchObject({ code: 'points_pending' });

  phone.api.interceptors.response.eject(lossOfReplies);
  await phone.sync.syncNow();
  await expect.poll(state, { timeout: 20_000 }).toBe('synced');
  expect(await laptop.pointsOf(track)).toEqual(points);

  laptop.link.loses = 'requests';
  expect(await laptop.pointsOf(track)).toEqual(points);
});

test.for(['phone', 'laptop'])(
  'after a restored backup, the %s offers the chunks that the server lost',
  async (name) => {
    const devices = await setUp();
    const { user, phone, laptop, track, points } = devices;
    const { db } = server.context;
    await phone.sync.syncNow();
    await laptop.sync.syncNow();
    await laptop.pointsOf(track);

    await db.delete(trackChunks).where(and(eq(trackChunks.trackId, track.id), gte(trackChunks.seq, 1)));
    await db.delete(epochs).where(eq(epochs.scope, user.id));
    await user.put('dog', { ownerUserId: user.id, name: 'Kira' });
    await devices[name].sync.syncNow();
    expect(await readTrackSegments(db, track.id)).toEqual(points);
  },
);

test('Undo brings back points that never left the device, which drops them after 30 days', async () => {
  const { phone, track, points } = await setUp();
  const removal = await phone.store.remove('track', track.id);
  await phone.sync.syncNow();
  await phone.store.transact(dropUnlistedPoints);
  await phone.store.restore(removal);
  await phone.sync.syncNow();
  expect(await readTrackSegments(server.context.db, track.id)).toEqual(points);

  async function heldAfter(days) {
    phone.clock.now += days * 86_400_000;
    await phone.store.transact(dropUnlistedPoints);
    return countHeldChunks(phone.store, track.id);
  }
  expect(await heldAfter(31)).toBe(track.chunkCount);
  await phone.store.remove('track', track.id);
  expect([await heldAfter(0), await heldAfter(29), await heldAfter(2)]).toEqual([
    track.chunkCount,
    track.chunkCount,
    0,
  ]);
});
