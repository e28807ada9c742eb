import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { backUp } from '../../../test/support/backup';
import { addMission } from '../../test/missions';
import { serverForTests } from '../../test/server-for-tests';

vi.setConfig({ testTimeout: 120_000 });
const server = await serverForTests();

async function sealedFor(user) {
  const { pages } = (await user.post('/api/sync', {})).body;
  return pages.flatMap(({ records, removed }) => [
    ...records.map((version) => ({ ...version, deleted: false })),
    ...removed
      .filter(({ seal }) => seal)
      .map(({ type, id, deletedAt, seal }) => ({
        type,
        seal,
        deleted: true,
        record: { id, updatedAt: deletedAt },
      })),
  ]);
}
const handBack = async (user, versions) =>
  (await user.post('/api/sync/hand-back', { versions })).body.notTaken;

test('an altered version is not taken, whatever it claims', async () => {
  const [mira, anna] = [await server.addUser(), await server.addUser()];
  await (await addMission(server, { commander: mira, team: [anna] })).close();
  const before = await sealedFor(anna);
  const altered = (type, patch, claim = {}) => {
    const version = before.find((one) => one.type === type);
    return { ...version, ...claim, record: { ...version.record, ...patch } };
  };
  const updatedAt = Date.now() + 1_000;

  const forged = [
    altered('mission', { updatedAt, status: 'active', closedAt: null }),
    altered('mission', {}, { deleted: true }),
    altered('membership', { updatedAt, roles: ['admin'] }),
    altered(
      'user',
      { id: randomUUID(), ownerId: anna.id, name: 'Collar', kind: 'network' },
      { type: 'tracker' },
    ),
    altered('user', {}, { type: 'constructor' }),
    altered('checkIn', { updatedAt }, { seal: '' }),
  ];
  expect(await handBack(anna, forged)).toHaveLength(forged.length);
  expect(await sealedFor(anna)).toEqual(before);
});

test('an old sealed version undoes no edit, removal, deletion or Undo', async () => {
  const [mira, anna] = [await server.addUser(), await server.addUser()];
  const { id: orgId } = await server.addOrganization([
    [mira, 'admin'],
    [anna, 'admin'],
  ]);
  const addDog = (name) => mira.put('dog', { ownerUserId: mira.id, name, orgId });
  const [renamed, deleted, undone] = [await addDog('Kira'), await addDog('Bodo'), await addDog('Finn')];
  await mira.tryDelete('dog', undone);
  const old = await sealedFor(anna);
  await mira.put('dog', { ...renamed, name: 'Kira II' });
  await mira.tryDelete('dog', deleted);
  await mira.put('dog', undone);
  const seat = (await mira.pull('membership')).find(({ userId }) => userId === anna.id);
  await mira.put('membership', { ...seat, status: 'removed' });
  const before = await sealedFor(mira);

  expect(await handBack(anna, old)).toEqual([]);
  expect(await sealedFor(mira)).toEqual(before);
  expect(await anna.pull('dog')).toEqual([]);
});

test("whoever takes a lost organization's, dog's or photo's id inherits nothing", async () => {
  const [mira, rogue] = [await server.addUser(), await server.addUser()];
  const restore = await backUp(server);
  const { id: orgId } = await server.addOrganization([[mira, 'admin'], [rogue]]);
  const photoId = randomUUID();
  const dog = await mira.put('dog', {
    ownerUserId: mira.id,
    name: 'Kira',
    orgId,
    photoUrl: `/media/${photoId}`,
  });
  await mira.put('goal', { dogId: dog.id, text: 'Pass the exam' });
  await mira.put('timeEntry', { orgId, userId: mira.id, date: '2027-01-07', hours: 1, category: 'duty' });
  const lost = await sealedFor(mira);

  await restore();
  const form = new FormData();
  const picture = sharp({ create: { width: 4, height: 3, channels: 3, background: 'red' } });
  form.append('file', new Blob([await picture.jpeg().toBuffer()]), 'other.jpg');
  const upload = async () => (await rogue.post(`/media?id=${photoId}`, form)).status;
  await rogue.post('/api/organizations', { id: orgId, name: 'Mine', timeZone: 'UTC', modules: ['roster'] });
  await rogue.put('dog', { id: dog.id, ownerUserId: rogue.id, name: 'Mine' });
  expect(await upload()).toBe(200);

  expect(await handBack(mira, lost)).toEqual([]);
  expect(await mira.pull('dog')).toEqual([dog]);
  expect([...(await mira.pull('goal')), ...(await mira.pull('timeEntry'))]).toHaveLength(2);
  expect([...(await rogue.pull('goal')), ...(await rogue.pull('timeEntry'))]).toEqual([]);
  expect([await upload(), (await mira.get(dog.photoUrl)).status]).toEqual([403, 404]);
});
