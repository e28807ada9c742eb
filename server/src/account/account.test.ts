import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { CLOSE_UNAUTHORIZED, readGpx } from '@bringsel/core';
import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { apiClient } from '../../test/api-client';
import { columnsHolding } from '../../test/database-walk';
import { serverForTests } from '../../test/server-for-tests';
import { waitingJobs } from '../../test/waiting-jobs';
import { updateAccount } from '../auth/accounts';
import { photoPath } from '../media/photo-files';
import { saveTrackWithPoints } from '../tracks/chunks';
import { closeAccount } from './deletion';

const server = await serverForTests();
const { db, records } = server.context;

const signIn = ({ email }, password, deviceName = undefined) =>
  server.anonymous.post('/auth/sign-in', { email, password, deviceName });
const secondDevice = async (user) =>
  apiClient(server.url, (await signIn(user, user.password, 'Pixel 9')).body.token);
const isSignedIn = async (client) => (await client.get('/api/account')).status === 200;
const deleteAccount = (user) => user.request('DELETE', '/account');

const walk = (count, from = 0) =>
  Array.from({ length: count }, (_, step) => ({
    lat: 49.5 + (from + step) / 1e5,
    lon: 8.4,
    ele: 100,
    t: 1_700_000_000_000 + (from + step) * 1000,
    acc: 5,
  }));

const addTrack = ({ id: ownerId }, fields, segments = [walk(5)]) =>
  records.transact(ownerId, (transaction) =>
    saveTrackWithPoints(
      transaction,
      { ownerId, name: 'Walk', role: 'dog', source: 'phone', ...fields },
      segments,
    ),
  );

async function addDogWithPhoto(user, fields = {}) {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'peru' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('file', new Blob([jpeg]), 'dog.jpg');
  const { url } = (await user.post('/media', form)).body;
  await user.put('dog', { ownerUserId: user.id, name: 'Kira', photoUrl: url, ...fields });
  return basename(url);
}

describe('the password', () => {
  it('changes only with the current one, and signs the other devices out', async () => {
    const anna = await server.addUser();
    const phone = await secondDevice(anna);
    const change = (body) => anna.post('/api/account/password', { newPassword: 'through the rain', ...body });

    expect((await change({})).body.code).toBe('wrong_password');
    expect((await change({ password: 'a guess' })).body.code).toBe('wrong_password');
    expect((await change({ password: anna.password, newPassword: 'short' })).status).toBe(400);
    expect(await isSignedIn(phone)).toBe(true);

    expect((await change({ password: anna.password })).status).toBe(200);
    expect([await isSignedIn(anna), await isSignedIn(phone)]).toEqual([true, false]);
    expect((await signIn(anna, anna.password)).status).toBe(401);
    expect((await signIn(anna, 'through the rain')).status).toBe(200);
  });

  it('can be added to an account that has none', async () => {
    const anna = await server.addUser();
    await updateAccount(db, anna.id, { passwordHash: null });
    const { body } = await anna.post('/api/account/password', { newPassword: 'through the rain' });
    expect(body.hasPassword).toBe(true);
    expect((await signIn(anna, 'through the rain')).status).toBe(200);
  });
});

it('a device can be signed out by its owner, and by nobody else', async () => {
  const [anna, jonas] = [await server.addUser(), await server.addUser()];
  const phone = await secondDevice(anna);
  const socket = await phone.connect();
  const { body: devices } = await anna.get('/api/account/devices');
  expect(devices).toMatchObject([{ deviceName: 'Pixel 9', current: false }, { current: true }]);

  await jonas.request('DELETE', `/api/account/devices/${devices[0].id}`);
  expect(await isSignedIn(phone)).toBe(true);
  await anna.request('DELETE', `/api/account/devices/${devices[0].id}`);
  expect([await isSignedIn(anna), await isSignedIn(phone)]).toEqual([true, false]);
  expect(await socket.closed).toBe(CLOSE_UNAUTHORIZED);
});

it("a free user's download holds their points and photos, no teammate's data and no blind trail", async () => {
  const [anna, jonas] = [await server.addUser(), await server.addUser('Jonas Keller')];
  const team = await server.addOrganization([[jonas, 'admin'], [anna]]);
  const photoId = await addDogWithPhoto(anna);
  await addDogWithPhoto(jonas, { name: 'Aska', orgId: team.id });
  const track = await addTrack(anna, { name: '../Kira & <Bo> / 1' }, [walk(6_000), walk(3, 7_000)]);
  await addTrack(anna, { role: 'runner', blind: 'hidden' });

  const files = unzipSync((await anna.get('/api/account/export')).bytes);
  const json = (name) => JSON.parse(strFromU8(files[`${name}.json`]));
  const gpxPath = `tracks/2023-11-14-dog-${track.id}.gpx`;
  expect(Object.keys(files).filter((path) => !/json|txt/.test(path))).toEqual([
    gpxPath,
    `photos/${photoId}.jpg`,
  ]);

  const [exported] = (await readGpx(strFromU8(files[gpxPath]))).tracks;
  expect(exported.name).toBe(track.name);
  expect(exported.segments.map((points) => points.length)).toEqual([6_000, 3]);
  expect(exported.segments[0][0]).toMatchObject(walk(1)[0]);
  expect(Buffer.from(files[`photos/${photoId}.jpg`])).toEqual((await anna.get(`/media/${photoId}`)).bytes);
  expect(json('records/dog')).toMatchObject([{ name: 'Kira' }]);
  expect(json('records/track').find(({ blind }) => blind)).toMatchObject({ shape: '', distanceM: 0 });
  expect(json('account')).toMatchObject({ email: anna.email, devices: [{}], subscriptions: [] });
  expect(strFromU8(files['account.json'])).not.toMatch(/hash|argon/i);
});

describe('deleting an account', () => {
  it('ends every token and socket, removes the photos and waiting mail, and reaches the teammates', async () => {
    const [anna, jonas] = [await server.addUser('Annegret Unikat'), await server.addUser()];
    const team = await server.addOrganization([[jonas, 'admin', 'trainer'], [anna]]);
    const otherTeam = await server.addOrganization([[jonas, 'admin']]);
    const session = await jonas.put('session', {
      orgId: team.id,
      title: 'Rubble',
      start: 4e12,
      end: 4e12 + 1,
    });
    await jonas.put('session', { ...session, cancelled: true });
    expect(await waitingJobs(server, 'mail_session_news')).toHaveLength(1);
    const photoId = await addDogWithPhoto(anna, { orgId: team.id });
    await addTrack(jonas, { receivedFrom: anna.displayName });
    await anna.tryDelete('track', await addTrack(anna, {}));
    const invitation = { orgId: otherTeam.id, email: anna.email, roles: ['member'], invitedById: jonas.id };
    await records.transact(jonas.id, (transaction) =>
      transaction.save('invitation', { ...invitation, expiresAt: 2e12 }),
    );
    const phone = await secondDevice(anna);
    const socket = await phone.connect();
    expect(existsSync(photoPath(server.settings, photoId))).toBe(true);

    expect((await deleteAccount(anna)).status).toBe(200);

    expect(await socket.closed).toBe(CLOSE_UNAUTHORIZED);
    expect(socket.received('account.deleted')).toHaveLength(1);
    expect([await isSignedIn(anna), await isSignedIn(phone)]).toEqual([false, false]);
    expect((await signIn(anna, anna.password)).status).toBe(401);
    expect(existsSync(photoPath(server.settings, photoId))).toBe(false);
    expect(await columnsHolding(db, [anna.email, anna.displayName, photoId])).toEqual([]);
    expect(await columnsHolding(db, [anna.id])).toEqual(['sync_feed.id', 'sync_tombstones.id']);
    expect(await jonas.pull('dog')).toEqual([]);
    expect(await jonas.pull('user')).toMatchObject([{ id: jonas.id }]);
    expect(await jonas.pull('track')).toMatchObject([{ pointCount: 5, receivedFrom: null }]);
  });

  it('is refused to the only admin of a team, who loses nothing', async () => {
    const [lena, anna] = [await server.addUser(), await server.addUser()];
    await server.addOrganization([[lena, 'admin'], [anna]]);
    await addTrack(lena, {});
    expect((await deleteAccount(lena)).body).toMatchObject({
      code: 'only_admin',
      details: { name: 'Rhine Valley K9' },
    });
    expect(await lena.pull('track')).toHaveLength(1);
  });

  it('lets only one of two admins go at the same moment', async () => {
    const [lena, mira, anna] = [await server.addUser(), await server.addUser(), await server.addUser()];
    await server.addOrganization([[lena, 'admin'], [mira, 'admin'], [anna]]);
    const replies = await Promise.all([lena, mira].map(deleteAccount));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is finished by a job if the server stops halfway', async () => {
    const anna = await server.addUser();
    await addTrack(anna, {});
    await closeAccount(server.context, anna.id);
    await db.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
    );
    await expect
      .poll(() => columnsHolding(db, [anna.id]), { timeout: 30_000 })
      .toEqual(['sync_tombstones.id']);
  });

  it('frees the address and the subscription for a new account', async () => {
    const anna = await server.addUser();
    const proof = { store: 'sandbox', receipt: `${anna.id}/yearly` };
    await anna.post('/api/billing/purchases', proof);
    await deleteAccount(anna);

    const { email, password, displayName } = anna;
    const { token } = (await server.anonymous.post('/auth/sign-up', { email, password, displayName })).body;
    expect((await apiClient(server.url, token).post('/api/billing/purchases', proof)).body.premium).toBe(
      true,
    );
  });
});
