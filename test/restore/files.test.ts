import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { countHeldChunks } from '../../mobile/src/lib/tracks/chunk-store';
import { saveTrack } from '../../mobile/src/lib/tracks/points';
import { trailsFeature } from '../../mobile/src/lib/trails/feature';
import { readTrackSegments } from '../../server/src/tracks/chunks';
import { pairTracker } from '../../server/test/network-tracker';
import { serverForTests } from '../../server/test/server-for-tests';
import { backUp, syncInTurn } from '../support/backup';
import { walkNorth } from '../support/team-day';
import { deviceOf, eventually, team } from './team';

vi.setConfig({ testTimeout: 180_000 });
const server = await serverForTests();

test('points and a photo come back when nothing else happened since the backup', async () => {
  const anna = await server.addUser();
  const phone = await deviceOf(server, anna);
  const onlyRecords = phone.api.interceptors.request.use((request) =>
    request.url === '/api/sync' ? request : Promise.reject(new Error('Too slow')),
  );
  const photoUrl = `/media/${randomUUID()}`;
  await phone.store.save('dog', { ownerUserId: anna.id, name: 'Kira', photoUrl });
  const track = await saveTrack(phone, { name: 'Trail', role: 'dog', source: 'gpx' }, walkNorth(Date.now()));
  await syncInTurn(phone);
  const restore = await backUp(server);
  phone.api.interceptors.request.eject(onlyRecords);
  await syncInTurn(phone);

  await restore();
  await syncInTurn(phone);
  expect((await anna.get(photoUrl)).status).toBe(200);
  expect((await readTrackSegments(server.context.db, track.id)).flat()).toHaveLength(track.pointCount);
});

test("a network tracker's points come back from its owner's phone, which never showed them", async () => {
  const { anna, phone } = await team(server);
  const { tracker, report } = await pairTracker(server, anna);
  const restore = await backUp(server);
  const from = Date.now() - 60_000;
  await report(
    ...[0, 1, 2, 3].map((step) => ({ lat: 49.5 + step / 5_000, lon: 8.4, t: from + step * 10_000 })),
  );
  const { id } = await phone.store.save('track', {
    ...{ ownerId: anna.id, name: 'Collar', role: 'dog', source: 'tracker', date: from },
    ...{ trackerId: tracker.id, trackerWindows: [{ from, to: Date.now() }] },
  });
  onTestFinished(trailsFeature.start(phone));
  await syncInTurn(phone);
  await eventually(async () => expect(await countHeldChunks(phone.store, id)).toBe(1));
  const points = await readTrackSegments(server.context.db, id);

  await restore();
  expect(await readTrackSegments(server.context.db, id)).not.toEqual(points);
  await syncInTurn(phone);
  expect(await readTrackSegments(server.context.db, id)).toEqual(points);
});
