import { randomUUID } from 'node:crypto';
import { derivedId } from '@bringsel/core';
import { expect, test, vi } from 'vitest';
import { serverForTests } from '../../test/server-for-tests';

const server = await serverForTests();

const addDog = (owner, fields = {}) => owner.put('dog', { ownerUserId: owner.id, name: 'Kira', ...fields });
const addTrack = (owner, fields = {}) =>
  owner.put('track', { ownerId: owner.id, name: 'Trail', role: 'dog', source: 'phone', date: 1, ...fields });
const trainingOf = (dog, fields = {}) => ({
  dogId: dog.id,
  handlerId: dog.ownerUserId,
  date: 1,
  type: 'area',
  difficulty: 3,
  result: 'success',
  ...fields,
});
const send = (user, op, type, record, changeId = randomUUID()) =>
  user.post('/api/sync', { changes: [{ changeId, op, type, record }] });

test('a stranger can neither read, overwrite, take over, delete nor link to a record', async () => {
  const [anna, stranger] = [await server.addUser(), await server.addUser()];
  const [dog, track] = [await addDog(anna), await addTrack(anna)];

  const attempts = [
    await stranger.tryPut('dog', { ...dog, name: 'Mine' }),
    await stranger.tryPut('dog', { ...dog, ownerUserId: stranger.id }),
    await stranger.tryDelete('dog', { ...dog, ownerUserId: stranger.id }),
    await stranger.tryPut('track', { ...track, ownerId: stranger.id }),
    await stranger.tryPut('trainingRecord', trainingOf(dog, { handlerId: stranger.id })),
    await stranger.tryPut('trainingRecord', trainingOf(await addDog(stranger), { trackIds: [track.id] })),
  ];

  for (const attempt of attempts)
    expect(attempt).toMatchObject({ refusal: { code: 'forbidden' }, record: null });
  expect(await stranger.pull('track')).toEqual([]);
  expect(await anna.pull('dog')).toEqual([dog]);
});

test('a repeated change is applied once, even if its stamp lies in the future', async () => {
  const anna = await server.addUser();
  const dog = await addDog(anna);
  const [changeId, hasty] = [randomUUID(), { ...dog, name: 'Hasty', updatedAt: Date.now() + 3_600_000 }];

  await send(anna, 'put', 'dog', hasty, changeId);
  await anna.put('dog', { ...(await anna.pull('dog'))[0], name: 'Later' });
  await send(anna, 'put', 'dog', hasty, changeId);

  const [stored] = await anna.pull('dog');
  expect(stored.name).toBe('Later');
  expect(stored.updatedAt).toBeLessThan(Date.now() + 1_000);
});

test('an older edit loses to a deletion, and a newer one brings the record back', async () => {
  const anna = await server.addUser();
  const dog = await addDog(anna);
  await anna.tryDelete('dog', dog);

  await send(anna, 'put', 'dog', { ...dog, name: 'Stale' });
  expect(await anna.pull('dog')).toEqual([]);
  await anna.put('dog', { ...dog, name: 'Fresh' });
  expect(await anna.pull('dog')).toMatchObject([{ name: 'Fresh' }]);
});

test("deleting a record under a teammate's id does not swallow what they wrote offline", async () => {
  const [anna, rogue] = [await server.addUser(), await server.addUser()];
  const team = await server.addOrganization([[anna], [rogue]]);
  const day = { orgId: team.id, userId: anna.id, date: '2027-01-07', state: 'off' };
  const id = derivedId('availability', day);

  await send(rogue, 'delete', 'availability', { ...day, id, userId: rogue.id, updatedAt: Date.now() });
  await send(anna, 'put', 'availability', { ...day, id, updatedAt: Date.now() - 60_000 });
  expect(await anna.pull('availability')).toMatchObject([day]);
});

test('deleting a dog takes its training and keeps its tracks, also those that arrive later', async () => {
  const anna = await server.addUser();
  const dog = await addDog(anna);
  const track = await addTrack(anna, { dogId: dog.id });
  await anna.put('trainingRecord', trainingOf(dog, { trackIds: [track.id] }));

  await anna.tryDelete('dog', dog);
  await addTrack(anna, { dogId: dog.id });

  expect(await anna.pull('trainingRecord')).toEqual([]);
  expect(await anna.pull('track')).toMatchObject([{ dogId: null }, { dogId: null }]);
});

test('sharing a dog shows trainers its training and tracks, and taking it back removes them', async () => {
  const [anna, trainer, member] = [await server.addUser(), await server.addUser(), await server.addUser()];
  const team = await server.addOrganization([[anna], [trainer, 'trainer'], [member]]);
  const [dog, track] = [await addDog(anna), await addTrack(anna)];
  await anna.put('trainingRecord', trainingOf(dog, { trackIds: [track.id] }));

  const shared = await anna.put('dog', { ...dog, orgId: team.id });
  expect(await trainer.pull('track')).toEqual([track]);
  expect(await member.pull('dog')).toEqual([shared]);
  expect(await member.pull('trainingRecord')).toEqual([]);

  const { pages } = (await trainer.post('/api/sync', {})).body;
  await anna.put('dog', { ...shared, orgId: null });
  const cursors = Object.fromEntries(pages.map(({ scope, cursor }) => [scope, cursor]));
  const [page] = (await trainer.post('/api/sync', { cursors })).body.pages;
  expect(page.removed.map(({ type }) => type).sort()).toEqual(['dog', 'track', 'trainingRecord']);
});

test('a rename from a device that saw only the start keeps the whole track', async () => {
  const anna = await server.addUser();
  const begun = await addTrack(anna, { status: 'recording', pointCount: 5, chunkCount: 1 });
  await anna.put('track', { ...begun, status: 'finished', pointCount: 900, chunkCount: 4 });

  const renamed = await anna.put('track', { ...begun, name: 'Night search' });

  expect(renamed).toMatchObject({ name: 'Night search', status: 'finished', pointCount: 900, chunkCount: 4 });
});

test('one bad change does not hold up the rest', async () => {
  const anna = await server.addUser();
  const change = (type, name) => ({
    changeId: randomUUID(),
    op: 'put',
    type,
    record: { id: randomUUID(), updatedAt: Date.now(), ownerUserId: anna.id, name },
  });

  const changes = [change('dog', ' '), change('constructor', 'Kira'), change('dog', "Ki\0ra'); --")];
  const { results } = (await anna.post('/api/sync', { changes })).body;

  expect(results.map(({ refusal }) => refusal?.code)).toEqual(['invalid_input', 'unknown_type', undefined]);
  expect(await anna.pull('dog')).toMatchObject([{ name: "Kira'); --" }]);
});

test('the socket announces a change', async () => {
  const anna = await server.addUser();
  const live = await anna.connect();
  await addDog(anna);
  await vi.waitFor(() => expect(live.received('sync.changed')).not.toHaveLength(0), 5_000);
});
