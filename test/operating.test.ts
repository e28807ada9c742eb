import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { delay } from 'es-toolkit';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { throwawayDatabase } from '../dev/database';
import { connectDatabase } from '../server/src/db/connect';
import { smtpMailer } from '../server/src/mail/smtp';
import { parseSettings } from '../server/src/settings';
import { apiClient } from '../server/test/api-client';
import { serverForTests } from '../server/test/server-for-tests';
import { PASSWORD } from '../server/test/test-server';
import { holdPushes } from './support/held-lock';
import { startServerProcess } from './support/server-process';

const server = await serverForTests();

test('a missing setting and an unreachable database each say what to set', async () => {
  expect(() => parseSettings({})).toThrow(/^DATABASE_URL: Set it to .*\nSMTP_URL: Set it to /);
  const closedPort = await getPort({ host: '127.0.0.1' });
  await expect(connectDatabase(`postgres://127.0.0.1:${closedPort}/none`)).rejects.toThrow(
    /set DATABASE_URL/,
  );
});

test('two servers that start at once on an empty database both come up, and report it when it goes', async () => {
  const database = await throwawayDatabase();
  const onEmpty = { settings: { ...server.settings, DATABASE_URL: database.url } };
  const both = await Promise.all([startServerProcess(onEmpty), startServerProcess(onEmpty)]);
  onTestFinished(() => Promise.all(both.map((host) => host.stop('SIGKILL'))));
  const health = () => Promise.all(both.map(async ({ url }) => (await fetch(`${url}/health`)).status));

  expect(await health()).toEqual([200, 200]);
  await database.drop();
  expect(await health()).toEqual([503, 503]);
}, 180_000);

test('on SIGTERM a server finishes the push in hand, closes its sockets and exits', async () => {
  const host = await startServerProcess(server);
  const user = await server.addUser();
  const client = apiClient(host.url, user.token);
  const { closed } = await client.connect();

  const hold = await holdPushes(server);
  const pushing = client.put('dog', { ownerUserId: user.id, name: 'Kira' });
  await hold.untilOneWaits();
  const stopping = host.stop();
  await closed;
  await hold.release();

  expect(await pushing).toMatchObject({ name: 'Kira' });
  expect(await stopping).toBe(0);
  expect(await user.pull('dog')).toMatchObject([{ name: 'Kira' }]);
}, 60_000);

test('on SIGTERM a server also finishes a push whose client has hung up', async () => {
  const host = await startServerProcess(server);
  const user = await server.addUser();
  const { closed } = await user.connect(host.url);
  const record = { id: randomUUID(), updatedAt: 1, ownerUserId: user.id, name: 'Kira' };

  const hold = await holdPushes(server);
  const push = request(`${host.url}/api/sync`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
  }).end(JSON.stringify({ changes: [{ changeId: randomUUID(), type: 'dog', op: 'put', record }] }));
  await hold.untilOneWaits();
  await once(push.destroy(), 'error');
  const stopping = host.stop();
  await closed;
  await delay(1_000);
  await hold.release();

  expect(await stopping).toBe(0);
  expect(host.log()).not.toContain('request failed');
  expect(await user.pull('dog')).toHaveLength(1);
}, 60_000);

test('replies carry security headers that allow no foreign script', async () => {
  const { headers } = await server.anonymous.get('/health');
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});

test('an oversized socket message is no error in the log', async () => {
  const host = await startServerProcess(server);
  const { send, closed } = await (await server.addUser()).connect(host.url);
  send('ping', 'x'.repeat(20_000));
  expect(await closed).toBe(1009);
  await host.stop();
  expect(host.log()).not.toMatch(/"level":[56]0/);
}, 60_000);

test("a mail server's refusal is reported without the address", async () => {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}>: no such user`)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const mailer = smtpMailer({
    ...server.settings,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  });
  await expect(mailer.send({ to: 'gone@example.org', subject: 'Hello', text: '' })).rejects.toThrow(
    /^[^@]*550 <recipient>: no such user$/,
  );
});

test('the log holds no token, password, code, address or position', async () => {
  const host = await startServerProcess(server);
  const email = 'discreet@example.org';
  const anonymous = apiClient(host.url);
  const { token, user } = (
    await anonymous.post('/auth/sign-up', { email, password: PASSWORD, displayName: 'Lea' })
  ).body;
  const code = await vi.waitUntil(() => server.lastCodeFor(email), { timeout: 30_000 });
  await anonymous.post('/auth/code/verify', { email, code, password: PASSWORD });

  const client = apiClient(host.url, token);
  const at = { lat: 49.4871234, lon: 8.4667891 };
  await client.put('track', {
    ownerId: user.id,
    name: 'Trail',
    role: 'dog',
    source: 'gpx',
    date: 1,
    start: at,
  });
  (await client.connect()).send('position', { missionId: randomUUID(), ...at, t: Date.now() });
  await client.get(`/api/nothing/${token}?lat=${at.lat}&code=${code}`);
  // A query that fails is logged, and its parameters must stay out.
  const hold = await holdPushes(server);
  const failing = client.tryPut('track', {
    ownerId: user.id,
    name: 'Trail',
    role: 'dog',
    source: 'gpx',
    date: 1,
    start: at,
  });
  await hold.untilOneWaits();
  await hold.dropOtherConnections();
  await failing;
  await hold.release();
  await host.stop();

  expect(host.log()).toContain('/auth/code/verify');
  expect(host.log()).toContain('request failed');
  for (const secret of [token, PASSWORD, email, at.lat, at.lon])
    expect(host.log()).not.toContain(String(secret));
  expect(host.log()).not.toMatch(new RegExp(`\\D${code}\\D`));
}, 120_000);
