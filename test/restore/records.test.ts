import { randomUUID } from 'node:crypto';
import { pickBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { listUnsent } from '../../mobile/src/lib/sync/unsent';
import { grantPremium } from '../../server/src/billing/entitlements';
import { returnedVersions } from '../../server/src/db/schema';
import { addPager } from '../../server/test/missions';
import { serverForTests } from '../../server/test/server-for-tests';
import { waitingJobs } from '../../server/test/waiting-jobs';
import { searchTogether, trainTogether } from '../support/team-day';
import { backUp, everythingOn, syncInTurn } from '../support/backup';
import { deviceOf, eventually, remember, team, TRAINING } from './team';

vi.setConfig({ testTimeout: 180_000 });
const server = await serverForTests();

test.for([
  ['phone', 'laptop'],
  ['laptop', 'phone'],
])('a whole day comes back as it was and mails nobody, with the %s back before the %s', async (order) => {
  const day = await team(server);
  const { anna, ben, phone, laptop, orgId } = day;
  const mistake = await phone.store.save('dog', { ownerUserId: anna.id, name: 'Mistake', orgId });
  await syncInTurn(phone, laptop);
  const restore = await backUp(server);

  const [portrait, glove] = [`/media/${randomUUID()}`, `/media/${randomUUID()}`];
  await grantPremium(server.context, anna.id);
  await addPager(server, anna, 'pager@example.org');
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
  const expectAllBack = await remember(server, [anna, phone], [ben, laptop]);

  await restore();
  server.mails.length = 0;
  await syncInTurn(...order.map((name) => day[name]));

  await expectAllBack();
  expect(await files()).toEqual(filesBefore);
  expect([...(await waitingJobs(server)), ...server.mails]).toEqual([]);
  expect(await server.context.db.$count(returnedVersions)).toBe(0);
});

test('changes that were queued meanwhile build on what comes back, also when replies get lost', async () => {
  const { anna, ben, phone, laptop, orgId, kira } = await team(server);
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
  const { anna, phone, kira } = await team(server);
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
  const expectAllBack = await remember(server, [anna, phone]);

  await restore();
  await syncInTurn(phone);
  await expectAllBack();
});

test.for(['first', 'last'])('a device that is behind and returns %s undoes nothing', async (turn) => {
  const { anna, phone, kira } = await team(server);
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
  const tablet = await deviceOf(server, anna);
  await phone.store.update('dog', kira.id, { breed: 'Malinois' });
  await phone.store.update('trainingRecord', training.id, { dogId: kira.id });
  for (const { id } of [stray, twin]) await phone.store.remove('dog', id);
  await syncInTurn(phone);
  const expectAllBack = await remember(server, [anna, phone]);

  await restore();
  await syncInTurn(...(turn === 'first' ? [tablet] : []), phone, tablet);
  await expectAllBack();
  expect(await everythingOn(tablet)).toEqual(await everythingOn(phone));
});

test('a record whose seal no longer fits, as after an update of the app, comes back as an ordinary change', async () => {
  const { anna, phone } = await team(server);
  const restore = await backUp(server);
  const bodo = await phone.store.save('dog', { ownerUserId: anna.id, name: 'Bodo' });
  await phone.store.save('goal', { dogId: bodo.id, text: 'Pass the exam' });
  await syncInTurn(phone);
  const expectAllBack = await remember(server, [anna, phone]);
  await phone.store.sql.run("update records set body = json_set(body, '$.chip', null)");

  await restore();
  await syncInTurn(phone);
  await expectAllBack();
});
