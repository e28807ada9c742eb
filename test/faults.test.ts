import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startMailCatcher } from '../dev/mail-catcher';
import { listUnsent } from '../mobile/src/lib/sync/unsent';
import { serverForTests } from '../server/test/server-for-tests';
import { PASSWORD } from '../server/test/test-server';
import { openDevice } from './support/device';
import { holdPushes } from './support/held-lock';
import { startServerProcess } from './support/server-process';

const server = await serverForTests();
const NAMES = range(250).map((index) => `Dog ${String(index).padStart(3, '0')}`);

/** The first dog is acknowledged, and the others wait. They fill more than one request. */
async function deviceWithQueue(host, user) {
  const device = await openDevice(host, user);
  onTestFinished(() => device.close());
  for (const name of NAMES) {
    await device.store.save('dog', { ownerUserId: user.id, name });
    if (name === NAMES[0]) await device.sync.syncNow();
  }
  return device;
}

async function expectEachDogOnce(device, user) {
  await vi.waitFor(
    async () => {
      await device.sync.syncNow();
      expect(await listUnsent(device.store)).toEqual([]);
    },
    { timeout: 60_000 },
  );
  for (const dogs of [await user.pull('dog'), await device.store.list('dog')]) {
    expect(dogs.map(({ name }) => name).sort()).toEqual(NAMES);
  }
}

test('a server that is killed in mid-push loses and doubles nothing', async () => {
  const user = await server.addUser();
  const doomed = await startServerProcess(server);
  const device = await deviceWithQueue(doomed, user);

  const hold = await holdPushes(server);
  const pushing = device.sync.syncNow();
  await hold.untilOneWaits();
  await doomed.stop('SIGKILL');
  await pushing;
  await hold.release();
  expect(await user.pull('dog')).toHaveLength(1);
  expect(await device.store.count('dog')).toBe(NAMES.length);

  const successor = await startServerProcess(server, { port: doomed.port });
  onTestFinished(() => successor.stop());
  await expectEachDogOnce(device, user);
}, 180_000);

test('database connections that drop in mid-push cost only a retry', async () => {
  const user = await server.addUser();
  const host = await startServerProcess(server);
  onTestFinished(() => host.stop());
  const device = await deviceWithQueue(host, user);

  const hold = await holdPushes(server);
  const pushing = device.sync.syncNow();
  await hold.untilOneWaits();
  await hold.dropOtherConnections();
  await pushing;
  await hold.release();
  expect(device.sync.status.getState().problem).toMatchObject({ code: 'server_error' });

  await expectEachDogOnce(device, user);
}, 180_000);

test('while the mail server is down people still sign up, and queued mail goes out once when it is back', async () => {
  const email = 'late@example.org';
  await server.mailCatcher.close();
  const signedUp = await server.anonymous.post('/auth/sign-up', {
    email,
    password: PASSWORD,
    displayName: 'Lea',
  });
  expect(signedUp.status).toBe(200);
  expect((await server.anonymous.post('/auth/code/request', { email })).body.code).toBe('mail_unavailable');
  const admin = await server.addUser();
  const team = await server.addOrganization([[admin, 'admin']]);
  await admin.post(`/api/organizations/${team.id}/invitations`, { emails: [email], roles: [] });
  const jobs = async () =>
    (await server.context.db.execute('select last_error from graphile_worker.jobs')).rows;
  await vi.waitUntil(async () => (await jobs()).some((job) => job.last_error), { timeout: 60_000 });

  const catcher = await startMailCatcher((mail) => server.mails.push(mail), server.mailCatcher.port);
  onTestFinished(() => catcher.close());
  await vi.waitUntil(async () => (await jobs()).every((job) => !job.last_error), { timeout: 60_000 });
  expect(server.mails.filter(({ to }) => to === email)).toMatchObject([
    { subject: 'Anna Weber invites you to Rhine Valley K9' },
  ]);
}, 180_000);
