import { expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openDevice } from '../../../../test/support/device';
import { discardRefused, retryRefused } from './outbox';
import { listUnsent } from './unsent';

const server = await serverForTests();

async function memberWithDevice() {
  const [admin, anna] = [await server.addUser(), await server.addUser()];
  const team = await server.addOrganization([
    [admin, 'admin', 'trainer'],
    [anna, 'trainer'],
  ]);
  const device = await openDevice(server, anna);
  onTestFinished(device.close);
  await device.sync.syncNow();
  const setStatus = (status, roles = ['trainer']) =>
    server.context.records.transact(admin.id, (records) =>
      records.save('membership', { orgId: team.id, userId: anna.id, roles, status }),
    );
  const addDog = (fields) => device.store.save('dog', { ownerUserId: anna.id, name: 'Kira', ...fields });
  const addSession = (title) => device.store.save('session', { orgId: team.id, title, start: 1, end: 2 });
  return { ...device, admin, anna, team, setStatus, addDog, addSession };
}

test('a refused change keeps its content, holds its dependants and lets the rest through', async () => {
  const { store, sync, anna, setStatus, addDog, addSession } = await memberWithDevice();
  await setStatus('active', []);
  const session = await addSession('Rubble');
  await store.save('sessionAnswer', { sessionId: session.id, userId: anna.id, attending: true });
  await addDog({ name: 'Bodo' });

  await sync.syncNow();
  expect(await anna.pull('dog')).toMatchObject([{ name: 'Bodo' }]);
  expect(await listUnsent(store)).toMatchObject([
    { record: { title: 'Rubble' }, refusal: { code: 'forbidden' } },
    { type: 'sessionAnswer', refusal: null },
  ]);
  expect((await store.get('session', session.id)).syncState).toBe('failed');

  await setStatus('active');
  await sync.syncNow();
  await store.update('session', session.id, { place: 'Quarry' });
  await sync.syncNow();
  expect(await listUnsent(store)).toEqual([]);
  expect(await anna.pull('sessionAnswer')).toMatchObject([{ sessionId: session.id }]);
});

test("Retry sends a refused change again, and Discard goes back to the server's version", async () => {
  const { store, sync, setStatus, addSession } = await memberWithDevice();
  const [retried, discarded] = [await addSession('Rubble'), await addSession('Area')];
  await sync.syncNow();
  await setStatus('active', []);
  for (const { id } of [retried, discarded]) await store.update('session', id, { place: 'Quarry' });
  await sync.syncNow();

  await setStatus('active');
  await store.transact((records) => retryRefused(records, { type: 'session', id: retried.id }));
  await store.transact((records) => discardRefused(records, { type: 'session', id: discarded.id }));
  await sync.syncNow();

  expect(await store.list('session', { orderBy: 'title' })).toMatchObject([
    { title: 'Area', place: '', syncState: 'synced' },
    { title: 'Rubble', place: 'Quarry', syncState: 'synced' },
  ]);
});

test("after leaving a team, Discard does not bring the team's version back", async () => {
  const { store, sync, setStatus, addSession } = await memberWithDevice();
  const { id } = await addSession('Rubble');
  await sync.syncNow();
  await setStatus('active', []);
  await store.update('session', id, { place: 'Quarry' });
  await sync.syncNow();
  await setStatus('removed');
  await sync.syncNow();

  await store.transact((records) => discardRefused(records, { type: 'session', id }));
  expect(await store.list('session')).toEqual([]);
});

test('Undo brings back a dog whose training a trainer has scored', async () => {
  const { store, sync, admin, anna, team, addDog } = await memberWithDevice();
  const dog = await addDog({ orgId: team.id });
  await sync.syncNow();
  await admin.put('trainingRecord', {
    ...{ dogId: dog.id, handlerId: anna.id, score: 80, assessorId: admin.id },
    ...{ date: 1, type: 'area', difficulty: 3, result: 'success' },
  });
  await sync.syncNow();

  await store.restore(await store.remove('dog', dog.id));
  await sync.syncNow();
  expect(await listUnsent(store)).toEqual([]);
  expect(await anna.pull('trainingRecord')).toMatchObject([{ dogId: dog.id, score: 80 }]);
});

test('an acknowledgement never clears a newer edit', async () => {
  const { store, sync, api, anna, addDog } = await memberWithDevice();
  const { id } = await addDog({});
  const editInFlight = api.interceptors.response.use(async (reply) => {
    api.interceptors.response.eject(editInFlight);
    await store.update('dog', id, { name: 'Kira II' });
    return reply;
  });
  await sync.syncNow();
  expect(await anna.pull('dog')).toMatchObject([{ name: 'Kira II' }]);
});

test("leaving a team removes its data from the device and keeps the user's own", async () => {
  const { store, sync, admin, team, setStatus, addDog } = await memberWithDevice();
  await admin.put('dog', { ownerUserId: admin.id, orgId: team.id, name: 'Finn' });
  await addDog({ orgId: team.id });
  await sync.syncNow();
  expect(await store.count('dog')).toBe(2);

  await setStatus('removed');
  await sync.syncNow();
  expect(await store.list('dog')).toMatchObject([{ name: 'Kira' }]);
  expect([await store.count('organization'), await store.count('user')]).toEqual([0, 1]);
});

test('a field from a newer version survives an edit', async () => {
  const { store, addDog } = await memberWithDevice();
  const { id } = await addDog({});
  await store.sql.run("update records set body = json_set(body, '$.chip', '276') where id = ?", id);
  expect(await store.update('dog', id, { name: 'Kira II' })).toMatchObject({ name: 'Kira II', chip: '276' });
});
