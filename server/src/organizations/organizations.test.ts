import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { seedSampleTeam } from '../../../dev/seed';
import { openDevice } from '../../../test/support/device';
import { apiClient } from '../../test/api-client';
import { serverForTests } from '../../test/server-for-tests';
import { issueToken } from '../auth/tokens';

const server = await serverForTests();

const founding = { name: 'Black Forest K9', timeZone: 'Europe/Berlin', modules: ['training'] };

async function newTeam() {
  const [admin, anna] = [await server.addUser(), await server.addUser()];
  const { id: orgId } = await server.addOrganization([[admin, 'admin', 'trainer'], [anna]]);
  const session = await admin.put('session', { orgId, title: 'Night search', start: 1, end: 2 });
  const dog = await anna.put('dog', { ownerUserId: anna.id, orgId, name: 'Kira' });
  const track = await anna.put('track', {
    ownerId: anna.id,
    name: 'Trail',
    role: 'dog',
    source: 'phone',
    date: 1,
  });
  await anna.put('mapPlan', { ownerId: anna.id, orgId, name: 'Quarry' });
  await anna.put('trainingRecord', {
    dogId: dog.id,
    handlerId: anna.id,
    sessionId: session.id,
    trackIds: [track.id],
    date: 1,
    type: 'area',
    difficulty: 3,
    result: 'success',
  });
  const changeSeat = (by, { id: userId }, fields) => by.tryPut('membership', { orgId, userId, ...fields });
  return { admin, anna, orgId, changeSeat };
}

async function countsFor(user) {
  const types = ['organization', 'session', 'dog', 'mapPlan', 'trainingRecord', 'track'];
  return Object.fromEntries(
    await Promise.all(types.map(async (type) => [type, (await user.pull(type)).length])),
  );
}

const ONLY_THEIR_OWN = { organization: 0, session: 0, dog: 1, mapPlan: 1, trainingRecord: 1, track: 1 };
const erased = (orgId) =>
  vi.waitUntil(async () => !(await server.context.records.reader().get('organization', orgId)), {
    timeout: 90_000,
  });

test('the founder gets every role, and asking twice founds once', async () => {
  const lena = await server.addUser();
  const request = { ...founding, id: randomUUID() };
  await lena.post('/api/organizations', request);
  expect((await lena.post('/api/organizations', request)).body).toEqual({ orgId: request.id });
  expect(await lena.pull('organization')).toMatchObject([request]);
  expect(await lena.pull('membership')).toMatchObject([
    { roles: ['member', 'trainer', 'commander', 'admin'] },
  ]);
});

test('founding takes a real time zone, and an id that nobody has', async () => {
  const { anna, orgId } = await newTeam();
  const sam = await server.addUser();
  const statusWith = async (fields) =>
    (await sam.post('/api/organizations', { ...founding, ...fields })).status;
  expect(await statusWith({ timeZone: 'Middle/Earth' })).toBe(400);
  expect(await statusWith({ id: orgId })).toBe(403);
  expect(await statusWith({ id: anna.id })).toBe(403);
  expect((await sam.tryPut('organization', { ...founding, createdAt: 1 })).refusal.code).toBe('forbidden');
});

test.each(['is removed', 'leaves'])(
  'a member who %s keeps what is theirs, and shares none of it',
  async (how) => {
    const { admin, anna, changeSeat } = await newTeam();
    expect(await countsFor(admin)).toEqual({ ...ONLY_THEIR_OWN, organization: 1, session: 1 });
    const line = await anna.connect();

    await changeSeat(how === 'leaves' ? anna : admin, anna, { status: 'removed' });

    await vi.waitUntil(() => line.received('sync.changed').length, { timeout: 30_000 });
    expect(await countsFor(anna)).toEqual(ONLY_THEIR_OWN);
    expect(await countsFor(admin)).toEqual({
      organization: 1,
      session: 1,
      dog: 0,
      mapPlan: 0,
      trainingRecord: 0,
      track: 0,
    });
    expect(await admin.pull('user')).toMatchObject([{ id: admin.id }]);
  },
);

test('what a member logged offline before hearing of their removal stays theirs', async () => {
  const { admin, anna, changeSeat } = await newTeam();
  const phone = await openDevice(server, anna);
  await phone.sync.syncNow();
  const [earlier] = await phone.store.list('trainingRecord');
  const logged = await phone.store.save('trainingRecord', { ...earlier, id: undefined });
  await phone.store.update('dog', logged.dogId, { breed: 'Malinois' });

  await changeSeat(admin, anna, { status: 'removed' });
  await phone.sync.syncNow();

  expect(await phone.store.get('trainingRecord', logged.id)).toMatchObject({
    sessionId: null,
    syncState: 'synced',
  });
  expect(await phone.store.list('dog')).toMatchObject([
    { breed: 'Malinois', orgId: null, syncState: 'synced' },
  ]);
  expect(await phone.store.list('session')).toEqual([]);
  expect(await admin.pull('trainingRecord')).toEqual([]);
  await phone.close();
});

test('a removal made offline holds against a later change of roles', async () => {
  const { admin, anna, changeSeat } = await newTeam();
  const { record: promoted } = await changeSeat(admin, anna, { roles: ['trainer'] });
  const record = { ...promoted, roles: [], status: 'removed', updatedAt: promoted.updatedAt - 1 };
  await admin.post('/api/sync', {
    changes: [{ changeId: randomUUID(), type: 'membership', op: 'put', record }],
  });
  expect(await countsFor(anna)).toEqual(ONLY_THEIR_OWN);
});

test('the last admin can neither leave nor step down until there is another', async () => {
  const { admin, anna, changeSeat } = await newTeam();
  for (const change of [{ status: 'removed' }, { roles: [] }]) {
    expect((await changeSeat(admin, admin, change)).refusal.code).toBe('admin_needed');
  }
  await changeSeat(admin, anna, { roles: ['admin'] });

  const outcomes = await Promise.all([admin, anna].map((user) => changeSeat(user, user, { roles: [] })));
  expect(outcomes.map(({ refusal }) => refusal?.code).sort()).toEqual(['admin_needed', undefined]);
});

test('an admin takes a further role only while no other admin could give it', async () => {
  const { admin, anna, changeSeat } = await newTeam();
  expect((await changeSeat(admin, admin, { roles: ['admin', 'commander'] })).refusal).toBeUndefined();
  await changeSeat(admin, anna, { roles: ['admin'] });
  expect((await changeSeat(anna, anna, { roles: ['admin', 'commander'] })).refusal.code).toBe('forbidden');
});

test("deleting an organization takes an admin, and spares its members' own records", async () => {
  const { admin, anna, orgId } = await newTeam();
  expect((await anna.request('DELETE', `/api/organizations/${orgId}`)).status).toBe(403);
  expect((await admin.request('DELETE', `/api/organizations/${orgId}`)).status).toBe(200);
  expect(await countsFor(anna)).toEqual(ONLY_THEIR_OWN);

  await erased(orgId);
  expect(await server.context.records.reader().find('session', { orgId })).toEqual([]);
  expect(await countsFor(anna)).toEqual(ONLY_THEIR_OWN);
});

test('a team that has used every module is erased whole', async () => {
  const { admin, handler, organization } = await seedSampleTeam(server.context);
  const [lena, anna] = await Promise.all(
    [admin, handler].map(async ({ id }) => apiClient(server.url, await issueToken(server.context, id))),
  );
  const ownTracks = async () =>
    (await anna.pull('track')).filter(({ ownerId }) => ownerId === handler.id).length;
  const before = await ownTracks();

  expect((await lena.request('DELETE', `/api/organizations/${organization.id}`)).status).toBe(200);
  await erased(organization.id);
  expect(await ownTracks()).toBe(before);
  expect(await anna.pull('dog')).toMatchObject([{ orgId: null }, { orgId: null }]);
}, 300_000);

test('an organization goes with its last member', async () => {
  const { admin, anna, orgId, changeSeat } = await newTeam();
  for (const user of [anna, admin])
    expect((await changeSeat(user, user, { status: 'removed' })).refusal).toBeUndefined();
  await erased(orgId);
});
