import { randomUUID } from 'node:crypto';
import { pickBy } from 'es-toolkit';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listUnsent } from '../mobile/src/lib/sync/unsent';
import { countHeldChunks } from '../mobile/src/lib/tracks/chunk-store';
import { saveTrack } from '../mobile/src/lib/tracks/points';
import { trailsFeature } from '../mobile/src/lib/trails/feature';
import { grantPremium } from '../server/src/billing/entitlements';
import { returnedVersions } from '../server/src/db/schema';
import { readTrackSegments } from '../server/src/tracks/chunks';
import { pairTracker } from '../server/test/network-tracker';
import { serverForTests } from '../server/test/server-for-tests';
import { backUp, everythingOn, syncedDevice, syncInTurn } from './support/backup';
import { searchTogether, trainTogether, walkNorth } from './support/team-day';

vi.setConfig({ testTimeout: 180_000 });
const server = await serverForTests();
const eventually = (check) => vi.waitFor(check, 60_000);
const jpeg = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'peru' } })
  .jpeg()
  .toBuffer();
const TRAINING = { date: 1, type: 'area', difficulty: 3, result: 'success' };

const photos = {
  name: 'photos',
  uploaders: {
    photo({ api }, { key }) {
      const form = new FormData();
      form.append('file', new Blob([jpeg]), 'photo.jpg');
      return api.postForm('/media', form, { params: { id: key } });
    },
  },
};
const deviceOf = (user) => syncedDevice(server, user, [photos]);

async function team() {
  const [anna, ben] = [await server.addUser(), await server.addUser('Ben Roth')];
  const { id: orgId } = await server.addOrganization([[ben, 'admin', 'trainer', 'commander'], [anna]]);
  const kira = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira', orgId });
  return { anna, ben, orgId, kira, phone: await deviceOf(anna), laptop: await deviceOf(ben) };
}

const join = (user, orgId) =>
  server.context.records.transact(user.id, (records) =>
    records.save('membership', { orgId, userId: user.id, roles: [], status: 'active' }),
  );

const jobs = async () =>
  (await server.context.db.execute('select task_identifier from graphile_worker.jobs')).rows;

/** The result checks that each device, and a new one of the same user, holds what the device holds now. */
async function remember(...owned) {
  const before = await Promise.all(owned.map(([, device]) => everythingOn(device)));
  return async () => {
    for (const [index, [user, device]] of owned.entries()) {
      expect(await everythingOn(await deviceOf(user))).toEqual(before[index]);
      await syncInTurn(device);
      expect(await everythingOn(device)).toEqual(before[index]);
      expect(await listUnsent(device.store)).toEqual([]);
    }
  };
}

test.for([
  ['phone', 'laptop'],
  ['laptop', 'phone'],
])('a whole day comes back as it was and mails nobody, with the %s back before the %s', async (order) => {
  const day = await team();
  const { anna, ben, phone, laptop, orgId } = day;
  const mistake = await phone.store.save('dog', { ownerUserId: anna.id, name: 'Mistake', orgId });
  await syncInTurn(phone, laptop);
  const restore = await backUp(server);

  const [portrait, glove] = [`/media/${randomUUID()}`, `/media/${randomUUID()}`];
  await grantPremium(server.context, anna.id);
  await phone.store.remove('dog', mistake.id);
  const track = await trainTogether({ ...day, photoUrl: portrait });
  const shared = await searchTogether({ ...day, photoUrl: glove });
  const paths = [
    portrait,
    glove,
    `/api/tracks/${track.id}/chunks`,
    `/api/mission-tracks/${shared.id}/chunks`,
  ];
  const files = () =>
    Promise.all(paths.map((path) => ben.get(path).then(({ status, bytes }) => ({ status, bytes }))));
  const filesBefore = await files();
  expect(filesBefore.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(pickBy(await everythingOn(phone), (list) => list.length === 0)).toEqual({ invitation: [] });
  const expectAllBack = await remember([anna, phone], [ben, laptop]);

  await restore();
  server.mails.length = 0;
  await syncInTurn(...order.map((name) => day[name]));

  await expectAllBack();
  expect(await files()).toEqual(filesBefore);
  expect([...(await jobs()), ...server.mails]).toEqual([]);
  expect(await server.context.db.$count(returnedVersions)).toBe(0);
});

test('changes that were queued meanwhile build on what comes back, also when replies get lost', async () => {
  const { anna, ben, phone, laptop, orgId, kira } = await team();
  const restore = await backUp(server);
  const session = await laptop.store.save('session', { orgId, title: 'Saturday', start: 1, end: 2 });
  const stray = await phone.store.save('dog', { ownerUserId: anna.id, name: 'Stray', orgId });
  await syncInTurn(laptop, phone, laptop);
  await phone.store.save('trainingRecord', {
    ...TRAINING,
    handlerId: anna.id,
    dogId: kira.id,
    sessionId: session.id,
  });
  await phone.store.save('sessionAnswer', { sessionId: session.id, userId: anna.id, attending: true });
  await phone.store.remove('dog', stray.id);

  await restore();
  let replies = 0;
  phone.api.interceptors.response.use((reply) =>
    ++replies < 8 && replies % 2 ? Promise.reject(new Error('Lost')) : reply,
  );
  await eventually(() => syncInTurn(phone));
  await syncInTurn(laptop);

  expect(await listUnsent(phone.store)).toEqual([]);
  expect(await ben.pull('trainingRecord')).toMatchObject([{ sessionId: session.id }]);
  expect(await ben.pull('sessionAnswer')).toHaveLength(1);
  expect(await laptop.store.list('dog')).toMatchObject([{ name: 'Kira' }]);
});

test('more records than fit into one request come back', async () => {
  const { anna, phone, kira } = await team();
  const restore = await backUp(server);
  const bodo = await phone.store.save('dog', { ownerUserId: anna.id, name: 'Bodo' });
  await phone.store.transact(async (records) => {
    for (let index = 0; index < 600; index++)
      await records.save('vaccination', {
        dogId: index < 100 ? bodo.id : kira.id,
        vaccine: 'Rabies',
        givenOn: '2027-01-07',
        dueOn: '2028-01-07',
      });
  });
  // The dog now goes back after what hangs on it.
  await phone.store.update('dog', bodo.id, { breed: 'Bloodhound' });
  await syncInTurn(phone);
  const expectAllBack = await remember([anna, phone]);

  await restore();
  await syncInTurn(phone);
  await expectAllBack();
});

test.for(['first', 'last'])('a device that is behind and returns %s undoes nothing', async (turn) => {
  const { anna, phone, kira } = await team();
  const twin = await phone.store.save('dog', { ownerUserId: anna.id, name: 'Kira again' });
  const training = await phone.store.save('trainingRecord', {
    ...TRAINING,
    handlerId: anna.id,
    dogId: twin.id,
  });
  await syncInTurn(phone);
  const restore = await backUp(server);
  const stray = await phone.store.save('dog', { ownerUserId: anna.id, name: 'Stray' });
  await phone.store.save('goal', { dogId: stray.id, text: 'Find a home' });
  await phone.store.update('dog', kira.id, { breed: 'Shepherd' });
  await syncInTurn(phone);
  const tablet = await deviceOf(anna);
  await phone.store.update('dog', kira.id, { breed: 'Malinois' });
  await phone.store.update('trainingRecord', training.id, { dogId: kira.id });
  for (const { id } of [stray, twin]) await phone.store.remove('dog', id);
  await syncInTurn(phone);
  const expectAllBack = await remember([anna, phone]);

  await restore();
  await syncInTurn(...(turn === 'first' ? [tablet] : []), phone, tablet);
  await expectAllBack();
  expect(await everythingOn(tablet)).toEqual(await everythingOn(phone));
});

test('a new organization, a joining, a removal and a deleted account all hold', async () => {
  const { anna, ben, phone, laptop, orgId } = await team();
  const [leaver, quitter] = [await server.addUser('Lea'), await server.addUser('Quirin')];
  for (const user of [leaver, quitter]) await join(user, orgId);
  const restore = await backUp(server);
  const founded = await ben.post('/api/organizations', {
    name: 'Drones',
    timeZone: 'UTC',
    modules: ['roster'],
  });
  await join(anna, founded.body.orgId);
  await anna.put('availability', {
    orgId: founded.body.orgId,
    userId: anna.id,
    date: '2027-01-07',
    state: 'off',
  });
  const seat = (await leaver.pull('membership')).find(({ userId }) => userId === leaver.id);
  await leaver.put('membership', { ...seat, status: 'removed' });
  await quitter.request('DELETE', '/account');
  await syncInTurn(phone, laptop);
  const expectAllBack = await remember([ben, laptop], [anna, phone]);

  await restore();
  await syncInTurn(phone);
  await eventually(async () => expect(await jobs()).toEqual([]));
  await expectAllBack();
  expect(await leaver.pull('organization')).toEqual([]);
  expect((await quitter.post('/api/sync', {})).status).toBe(401);
});

test('an account made since keeps its data on its device, and its log entries stay without a name', async () => {
  const { ben, laptop, orgId } = await team();
  const restore = await backUp(server);
  const noah = await server.addUser('Noah');
  await join(noah, orgId);
  await ben.post(`/api/organizations/${orgId}/invitations`, { emails: ['next@example.org'] });
  const dog = await noah.put('dog', { ownerUserId: noah.id, name: 'Finn', orgId });
  await noah.put('trainingRecord', { ...TRAINING, handlerId: noah.id, dogId: dog.id });
  const { id: missionId } = await ben.put('mission', {
    orgId,
    title: 'Hiker',
    searchType: 'area',
    createdAt: 1,
  });
  await ben.put('checkIn', { missionId, userId: noah.id, shift: 1, inAt: 1 });
  await noah.put('missionEvent', { missionId, authorId: noah.id, t: 1, kind: 'clue', text: 'A glove' });
  const orphan = await deviceOf(noah);
  await syncInTurn(laptop);
  const held = await everythingOn(orphan);
  expect(await laptop.store.count('invitation')).toBe(1);

  await restore();
  await orphan.sync.syncNow();
  await syncInTurn(laptop);

  expect(orphan.link.signedOut).toBe(true);
  expect(await everythingOn(orphan)).toEqual(held);
  expect(await listUnsent(laptop.store)).toEqual([]);
  expect(await laptop.store.find('missionEvent', { kind: 'clue' })).toMatchObject([{ authorId: null }]);
  expect(await everythingOn(laptop)).toMatchObject({ invitation: [], trainingRecord: [] });
  expect(await everythingOn(laptop)).toEqual(await everythingOn(await deviceOf(ben)));
});

test('a reservation whose time was taken meanwhile stays with its owner alone, who is told why', async () => {
  const { anna, ben, phone, laptop, orgId } = await team();
  const { id: equipmentId } = await ben.put('equipment', { orgId, name: 'Van', kind: 'vehicle' });
  const booked = await anna.put('reservation', { equipmentId, userId: anna.id, from: 1, to: 2 });
  const restore = await backUp(server);
  await anna.put('reservation', { ...booked, to: 9 });
  await syncInTurn(phone, laptop);

  await restore();
  await ben.put('reservation', { equipmentId, userId: ben.id, from: 5, to: 6 });
  await syncInTurn(laptop, phone);

  expect(await listUnsent(phone.store)).toMatchObject([
    { record: { to: 9 }, refusal: { code: 'reservation_overlap' } },
  ]);
  expect(await everythingOn(laptop)).toEqual(await everythingOn(await deviceOf(ben)));
});

test('a record whose seal no longer fits, as after an update of the app, comes back as an ordinary change', async () => {
  const { anna, phone } = await team();
  const restore = await backUp(server);
  const bodo = await phone.store.save('dog', { ownerUserId: anna.id, name: 'Bodo' });
  await phone.store.save('goal', { dogId: bodo.id, text: 'Pass the exam' });
  await syncInTurn(phone);
  const expectAllBack = await remember([anna, phone]);
  await phone.store.sql.run("update records set body = json_set(body, '$.chip', null)");

  await restore();
  await syncInTurn(phone);
  await expectAllBack();
});

test('points and a photo come back when nothing else happened since the backup', async () => {
  const anna = await server.addUser();
  const phone = await deviceOf(anna);
  const onlyRecords = phone.api.interceptors.request.use((request) =>
    request.url === '/api/sync' ? request : Promise.reject(new Error('Too slow')),
  );
  const photoUrl = `/media/${randomUUID()}`;
  await phone.store.save('dog', { ownerUserId: anna.id, name: 'Kira', photoUrl });
  const track = await saveTrack(phone, { name: 'Trail', role: 'dog', source: 'gpx' }, walkNorth(Date.now()));
  await syncInTurn(phone);
  const restore = await backUp(server);
  phone.api.interceptors.request.eject(onlyRecords);
  await syncInTurn(phone);

  await restore();
  await syncInTurn(phone);
  expect((await anna.get(photoUrl)).status).toBe(200);
  expect((await readTrackSegments(server.context.db, track.id)).flat()).toHaveLength(track.pointCount);
});

test("a network tracker's points come back from its owner's phone, which never showed them", async () => {
  const { anna, phone } = await team();
  const { tracker, report } = await pairTracker(server, anna);
  const restore = await backUp(server);
  const from = Date.now() - 60_000;
  await report(
    ...[0, 1, 2, 3].map((step) => ({ lat: 49.5 + step / 5_000, lon: 8.4, t: from + step * 10_000 })),
  );
  const { id } = await phone.store.save('track', {
    ...{ ownerId: anna.id, name: 'Collar', role: 'dog', source: 'tracker', date: from },
    ...{ trackerId: tracker.id, trackerWindows: [{ from, to: Date.now() }] },
  });
  onTestFinished(trailsFeature.start(phone));
  await syncInTurn(phone);
  await eventually(async () => expect(await countHeldChunks(phone.store, id)).toBe(1));
  const points = await readTrackSegments(server.context.db, id);

  await restore();
  expect(await readTrackSegments(server.context.db, id)).not.toEqual(points);
  await syncInTurn(phone);
  expect(await readTrackSegments(server.context.db, id)).toEqual(points);
});
