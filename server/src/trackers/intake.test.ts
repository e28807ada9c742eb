import { TRACKER_INTAKE_PATH, TRACKER_POSITION } from '@bringsel/core';
import { expect, test } from 'vitest';
import { apiClient } from '../../test/api-client';
import { reportFix } from '../../test/network-tracker';
import { serverForTests } from '../../test/server-for-tests';
import { grantPremium } from '../billing/entitlements';
import { RUN, setUpTracker, START } from '../../test/tracked-dog';

let log = '';
const server = await serverForTests({
  services: { log: { level: 'info', stream: { write: (line) => (log += line) } } },
});
const setUp = () => setUpTracker(server);

test('all four ways of sending arrive, and reach the owner live', async () => {
  const { user, secret, latest } = await setUp();
  const { received, socket } = await user.connect();
  const { anonymous } = server;
  const iso = (step) => new Date(RUN[step].t).toISOString();
  await anonymous.get(`${TRACKER_INTAKE_PATH}?id=${secret}&lat=1&lon=8&timestamp=${iso(1)}`);
  await anonymous.post(
    TRACKER_INTAKE_PATH,
    new URLSearchParams({ id: secret, lat: '2', lon: '8', timestamp: iso(2) }),
  );
  await anonymous.post(TRACKER_INTAKE_PATH, {
    device_id: secret,
    location: { timestamp: iso(3), coords: { latitude: 3, longitude: 8 } },
  });
  const forward = (uniqueId, step) =>
    apiClient(server.url, secret).post(TRACKER_INTAKE_PATH, {
      device: { uniqueId },
      position: {
        fixTime: iso(step),
        valid: true,
        latitude: step,
        longitude: 8,
        attributes: { batteryLevel: 64 },
      },
    });
  await forward('collar', 4);
  expect((await forward('the van on the same Traccar server', 5)).status).toBe(200);

  expect(await latest()).toMatchObject({ lat: 4, battery: 64 });
  await expect
    .poll(() => received(TRACKER_POSITION).map(({ lat }) => lat), { timeout: 20_000 })
    .toEqual([1, 2, 3, 4]);
  socket.close();
});

test('a secret only sends positions, can be revoked, and stays out of the log', async () => {
  const { user, tracker, secret, report } = await setUp();
  const other = await server.addUser();
  await grantPremium(server.context, other.id);
  const path = `/api/trackers/${tracker.id}`;
  expect((await reportFix(server, 'unknown', RUN[0])).body.code).toBe('unknown_tracker');
  expect((await server.anonymous.post(TRACKER_INTAKE_PATH)).status).toBe(401);
  expect((await apiClient(server.url, secret).get(path)).status).toBe(401);
  const tries = [other.get(path), other.post(`${path}/secret`), other.request('DELETE', `${path}/secret`)];
  for (const { status } of await Promise.all(tries)) expect(status).toBe(404);

  expect(await report(RUN[0])).toEqual([200]);
  await user.request('DELETE', `${path}/secret`);
  expect(await report(RUN[1])).toEqual([401]);
  expect(log).toContain(TRACKER_INTAKE_PATH);
  for (const hidden of [secret, 'lat=']) expect(log).not.toContain(hidden);
});

test('pairing needs Premium, and its end stops no running recording', async () => {
  const free = await server.addUser();
  expect(
    (await free.tryPut('tracker', { ownerId: free.id, name: 'Collar', kind: 'network' })).refusal.code,
  ).toBe('premium_required');

  const { user, tracker, record, report } = await setUp();
  const track = await record();
  await grantPremium(server.context, user.id, START + 1);
  expect(await report(RUN[0])).toEqual([200]);
  expect((await user.post(`/api/trackers/${tracker.id}/secret`)).status).toBe(402);
  await user.put('track', { ...track, status: 'finished' });
  expect(await report(RUN[1])).toEqual([402]);
});
