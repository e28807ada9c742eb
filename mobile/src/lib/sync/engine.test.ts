import { expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openDevice } from '../../../../test/support/device';
import { discardRefused, retryRefused } from './outbox';
import { listUnsent } from './unsent';

const server = await serverForTests();

async function memberWithDevice() {
  const [admin, anna] = [await server.addUser(), await server.addUser()];
  const team = await server.addOrganization([[admin, 'admin'], [anna]]);
  const device = await openDevice(server, anna);
  onTestFinished(device.close);
  await device.sync.syncNow();
  const setStatus = (status) =>
    server.context.records.transact(admin.id, (records) =>
      records.save('membership', { orgId: team.id, userId: anna.id, roles: [], status }),
    );
  const addDog = (fields) => device.store.save('dog', { ownerUserId: anna.id, name: 'Kira', ...fields });
  return { ...device, admin, anna, team, setStatus, addDog };
}

test('a refused change keeps its content, holds its dependants and lets the rest through', async () => {
  const { store, sync, anna, team, setStatus, addDog } = await memberWithDevice();
  await setStatus('removed');
  const shared = await addDog({ orgId: team.id });
  const track = await store.save('track', {
    ownerId: anna.id,
    dogId: shared.id,
    name: 'Trail',
    role: 'dog',
    source: 'gpx',
    date: 1,
  });
  await addDog({ name: 'Bodo' });

  await sync.syncNow();
  expect(await anna.pull('dog')).toMatchObject([{ name: 'Bodo' }]);
  expect(await listUnsent(store)).toMatchObject([
    { record: { name: 'Kira' }, refusal: { code: 'forbidden' } },
    { record: { name: 'Trail' }, refusal: null },
  ]);
  expect((await store.get('dog', shared.id)).syncState).toBe('failed');

  await store.update('dog', shared.id, { orgId: null });
  await sync.syncNow();
  expect(await listUnsent(store)).toEqual([]);
  expect(await anna.pull('track')).toMatchObject([{ id: track.id, dogId: shared.id }]);
});

test("Retry sends a refused change again, and Discard goes back to the server's version", async () => {
  const { store, sync, team, setStatus, addDog } = await memberWithDevice();
  const [kira, bodo] = [await addDog({}), await addDog({ name: 'Bodo' })];
  await sync.syncNow();
  await setStatus('removed');
  for (const { id } of [kira, bodo]) await store.update('dog', id, { orgId: team.id });
  await sync.syncNow();

  await setStatus('active');
  await store.transact((records) => retryRefused(records, { type: 'dog', id: kira.id }));
  await store.transact((records) => discardRefused(records, { type: 'dog', id: bodo.id }));
  await sync.syncNow();

  expect(await store.list('dog', { orderBy: 'name' })).toMatchObject([
    { name: 'Bodo', orgId: null, syncState: 'synced' },
    { name: 'Kira', orgId: team.id, syncState: 'synced' },
  ]);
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
