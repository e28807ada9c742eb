import { randomUUID } from 'node:crypto';
import { decodeChunks, encodeChunks, PACK_CONTENT_TYPE, packChunks, unpackChunks } from '@bringsel/core';
import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server-for-tests';
import { readTrackSegments } from './chunks';
import { purgeDeletedTracks } from './retention';

const server = await serverForTests();
const [anna, ben] = [await server.addUser(), await server.addUser('Ben Okafor')];

const chunkAt = (lat) => encodeChunks([[{ lat, lon: 8, ele: null, t: lat * 1_000, acc: null }]])[0];
const fieldsFor = (user) => ({ ownerId: user.id, name: 'North', role: 'dog', source: 'phone', date: 1 });
const sendBytes = (user, { id }, from, bytes) =>
  user.request('POST', `/api/tracks/${id}/chunks?from=${from}`, bytes, { 'content-type': PACK_CONTENT_TYPE });
const send = (user, track, from, ...lats) => sendBytes(user, track, from, packChunks(lats.map(chunkAt)));

async function latsFor(user, { id }, from = 0) {
  const { status, bytes } = await user.get(`/api/tracks/${id}/chunks?from=${from}`);
  return status === 200
    ? decodeChunks(unpackChunks(bytes))
        .flat()
        .map(({ lat }) => lat)
    : status;
}

async function trackOf(user, ...lats) {
  const track = await user.put('track', fieldsFor(user));
  await send(user, track, 0, ...lats);
  return track;
}

test('chunks may be repeated, but leave no hole and never change', async () => {
  const track = await trackOf(anna, 1, 2);
  expect((await send(anna, track, 1, 2, 3)).body).toEqual({ chunkCount: 3 });
  expect((await send(anna, track, 5, 6)).body).toEqual({ chunkCount: 3 });
  expect((await send(anna, track, 2, 9, 4)).body.code).toBe('other_writer');
  await Promise.all([1, 2, 3].map(() => send(anna, track, 3, 4)));
  expect(await latsFor(anna, track)).toEqual([1, 2, 3, 4]);
  expect(await latsFor(anna, track, 2)).toEqual([3, 4]);
});

test("one user can neither read nor overwrite another's points", async () => {
  const track = await trackOf(anna, 1);
  expect(await latsFor(ben, track)).toBe(404);
  expect(await latsFor(server.anonymous, track)).toBe(401);
  expect((await send(ben, track, 0, 7)).status).toBe(404);
  expect((await send(ben, track, 1, 7)).status).toBe(404);
  expect((await ben.tryPut('track', { ...track, ownerId: ben.id })).refusal.code).toBe('forbidden');
  expect((await send(ben, { id: randomUUID() }, 0, 7)).status).toBe(404);
  expect(await latsFor(anna, track)).toEqual([1]);
});

test("a deleted track's points come back for its owner and for nobody else", async () => {
  const track = await trackOf(anna, 1, 2);
  await anna.tryDelete('track', track);
  expect(await latsFor(anna, track)).toBe(404);
  expect((await ben.tryPut('track', { ...track, ownerId: ben.id })).refusal.code).toBe('forbidden');
  expect(await latsFor(ben, track)).toBe(404);
  await anna.put('track', track);
  expect(await latsFor(anna, track)).toEqual([1, 2]);
});

test('they are purged after 30 days, and at once with the account', async () => {
  const { db, records, now } = server.context;
  const carla = await server.addUser('Carla Rossi');
  const [deleted, restored, recent] = [
    await trackOf(carla, 1),
    await trackOf(carla, 2),
    await trackOf(carla, 3),
  ];
  const held = async () =>
    (await Promise.all([deleted, restored, recent].map(({ id }) => readTrackSegments(db, id))))
      .flat(2)
      .map(({ lat }) => lat);
  const purgeAfter = (days) => purgeDeletedTracks({ db, now: () => now() + days * 86_400_000 });
  await carla.tryDelete('track', deleted);
  await carla.tryDelete('track', restored);
  await carla.put('track', restored);

  await purgeAfter(29);
  expect(await held()).toEqual([1, 2, 3]);
  await purgeAfter(31);
  expect(await held()).toEqual([2, 3]);

  await carla.tryDelete('track', recent);
  await records.transact(carla.id, (transaction) => transaction.remove('user', carla.id));
  expect(await held()).toEqual([]);
});

test("a training shows its tracks to the dog's trainers, and a session to its team, for as long as they are linked", async () => {
  const trainer = await server.addUser('Tara Lind');
  const { id: orgId } = await server.addOrganization([[trainer, 'admin', 'trainer'], [anna], [ben]]);
  const dog = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira', orgId });
  const track = await trackOf(anna, 1);
  const seen = async () => [await latsFor(trainer, track), await latsFor(ben, track)];
  expect(await seen()).toEqual([404, 404]);

  const exercise = {
    dogId: dog.id,
    handlerId: anna.id,
    date: 1,
    type: 'area',
    difficulty: 1,
    result: 'success',
  };
  const training = await anna.put('trainingRecord', { ...exercise, trackIds: [track.id] });
  expect(await seen()).toEqual([[1], 404]);
  expect((await send(trainer, track, 1, 7)).status).toBe(404);

  const session = await trainer.put('session', { orgId, title: 'Saturday', start: 1, end: 2 });
  await anna.put('trainingRecord', { ...training, sessionId: session.id });
  expect(await seen()).toEqual([[1], [1]]);

  await anna.put('trainingRecord', { ...training, trackIds: [] });
  expect(await seen()).toEqual([404, 404]);
});

test('two tracks cannot point at each other', async () => {
  const dog = await trackOf(anna, 1);
  const handler = await anna.put('track', { ...fieldsFor(anna), partnerTrackId: dog.id });
  for (const { id } of [handler, dog]) {
    expect((await anna.tryPut('track', { ...dog, partnerTrackId: id })).refusal.code).toBe('forbidden');
  }
});

test('what is not points is refused, and nothing of it is stored', async () => {
  const track = await trackOf(anna, 1);
  const halfGood = packChunks([chunkAt(2), Uint8Array.of(0xff, 0xff)]);
  expect((await sendBytes(anna, track, 1, halfGood)).body.code).toBe('damaged_points');
  expect((await anna.post(`/api/tracks/${track.id}/chunks`, { points: [] })).body.code).toBe(
    'damaged_points',
  );
  expect((await sendBytes(anna, track, 1, new Uint8Array(300_000))).body.code).toBe('too_large');
  expect((await send(anna, track, -1, 2)).body.code).toBe('invalid_input');
  expect(await latsFor(anna, track)).toEqual([1]);
});
