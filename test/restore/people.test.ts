import { expect, test, vi } from 'vitest';
import { listUnsent } from '../../mobile/src/lib/sync/unsent';
import { serverForTests } from '../../server/test/server-for-tests';
import { waitingJobs } from '../../server/test/waiting-jobs';
import { backUp, everythingOn, syncInTurn } from '../support/backup';
import { deviceOf, eventually, remember, team, TRAINING } from './team';

vi.setConfig({ testTimeout: 180_000 });
const server = await serverForTests();

const join = (user, orgId) =>
  server.context.records.transact(user.id, (records) =>
    records.save('membership', { orgId, userId: user.id, roles: [], status: 'active' }),
  );

test('a new organization, a joining, a removal and a deleted account all hold', async () => {
  const { anna, ben, phone, laptop, orgId } = await team(server);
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
  const expectAllBack = await remember(server, [ben, laptop], [anna, phone]);

  await restore();
  await syncInTurn(phone);
  await eventually(async () => expect(await waitingJobs(server)).toEqual([]));
  await expectAllBack();
  expect(await leaver.pull('organization')).toEqual([]);
  expect((await quitter.post('/api/sync', {})).status).toBe(401);
});

test('an account made since keeps its data on its device, and its log entries stay without a name', async () => {
  const { ben, laptop, orgId } = await team(server);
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
  const orphan = await deviceOf(server, noah);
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
  expect(await everythingOn(laptop)).toEqual(await everythingOn(await deviceOf(server, ben)));
});

test('a reservation whose time was taken meanwhile stays with its owner alone, who is told why', async () => {
  const { anna, ben, phone, laptop, orgId } = await team(server);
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
  expect(await everythingOn(laptop)).toEqual(await everythingOn(await deviceOf(server, ben)));
});
