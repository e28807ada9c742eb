import { readGpx, TrailCodeReader, writeGpx, writeTrailCodes } from '@bringsel/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { lineThrough, MORNING, pointAt } from '../core/test/ground';
import { importTracks, planImport } from '../mobile/src/lib/gpx/import-tracks';
import { tracksFeature } from '../mobile/src/lib/tracks/feature';
import { loadSegments, saveTrack } from '../mobile/src/lib/tracks/points';
import { trailsFeature } from '../mobile/src/lib/trails/feature';
import { keepScannedTrail, sendTrack } from '../mobile/src/lib/trails/hand-over';
import { serverForTests } from '../server/test/server-for-tests';
import { openDevice } from './support/device';

const server = await serverForTests();
const walkFrom = (east, startAt = MORNING) => [
  lineThrough(
    [
      [east, 0],
      [east, 200],
      [east + 90, 200],
    ],
    startAt,
  ),
];

async function phoneOf(user) {
  const phone = await openDevice(server, user, { features: [tracksFeature] });
  onTestFinished(() => phone.close());
  await phone.sync.syncNow();
  return phone;
}

describe('importing GPX', () => {
  const read = async (tracks, waypoints = []) => ({
    name: 'Sunday',
    ...(await readGpx(writeGpx({ tracks, waypoints }))),
  });
  const TRACKS = [
    { name: 'KIRA 001', segments: walkFrom(0) },
    { name: null, segments: walkFrom(5_000, null) },
  ];

  test('names tracks, finds their dog, gives each its waypoints and knows them the next time', async () => {
    const phone = await phoneOf(await server.addUser());
    const [, kira] = await Promise.all(
      ['Ira', 'Kira'].map((name) => phone.store.save('dog', { ownerUserId: phone.userId, name })),
    );
    const gpx = await read(TRACKS, [
      { ...pointAt(5_020, 300), name: 'Gate' },
      { ...pointAt(4_000, 0), name: 'Fund', type: 'find', t: MORNING + 1_000 },
    ]);
    expect(await importTracks(phone, await planImport(phone, gpx), gpx.waypoints, () => {})).toMatchObject([
      { name: 'KIRA 001', dogId: kira.id, date: MORNING, waypoints: [{ mark: 'find', name: null }] },
      { name: 'Sunday 2', dogId: null, startedAt: null, waypoints: [{ mark: null, name: 'Gate' }] },
    ]);
    expect(await planImport(phone, gpx)).toMatchObject(
      TRACKS.map(() => ({ alreadyHere: true, wanted: false })),
    );
  });

  test('a failure in the second track leaves nothing of the first', async () => {
    const phone = await phoneOf(await server.addUser());
    const [first, second] = await planImport(phone, await read(TRACKS));
    await expect(importTracks(phone, [first, { ...second, name: '' }], [], () => {})).rejects.toThrow();
    expect(await phone.store.count('track')).toBe(0);
    expect(await phone.store.sql.all('select * from track_chunks')).toEqual([]);
  });
});

describe('handing a trail over', () => {
  async function layTrail(fields = {}) {
    const [runner, handler] = [await server.addUser('Rita Runner'), await server.addUser('Hans Handler')];
    await server.addOrganization([
      [handler, 'admin'],
      [runner, 'member'],
    ]);
    const phone = await phoneOf(runner);
    const trail = await saveTrack(
      phone,
      { name: 'To the quarry', role: 'runner', source: 'phone', ...fields },
      walkFrom(0),
    );
    const send = (recipient = handler) =>
      sendTrack(phone, trail.id, { recipientId: recipient.id, name: 'Trail', blind: true });
    return { runner, handler, phone, trail, send };
  }

  test('a teammate gets one blind copy with every point, which outlives the original and its owner', async () => {
    const { runner, handler, phone, trail, send } = await layTrail();
    expect([await send(), await send()]).toEqual([{ alreadySent: false }, { alreadySent: true }]);
    expect(await handler.pull('track')).toMatchObject([
      {
        ownerId: handler.id,
        name: 'Trail',
        blind: 'hidden',
        receivedFrom: 'Rita Runner',
        startedAt: MORNING,
      },
    ]);

    await server.context.records.transact(runner.id, (records) => records.remove('user', runner.id));
    const [copy] = await handler.pull('track');
    expect(copy.receivedFrom).toBeNull();
    expect(await loadSegments(await phoneOf(handler), copy)).toEqual(await loadSegments(phone, trail));
  });

  test("a trail's points reach the handler's phone unasked, before reception ends", async () => {
    const { handler, send } = await layTrail();
    const phone = await phoneOf(handler);
    const stop = trailsFeature.start(phone);
    await send();
    await phone.sync.syncNow();
    await expect.poll(() => phone.store.sql.all('select seq from track_chunks')).toHaveLength(1);
    await stop();
    phone.link.loses = 'requests';
    const [copy] = await phone.store.list('track');
    expect((await loadSegments(phone, copy)).flat()).toHaveLength(3);
  });

  test('a copy that was deleted can be sent again', async () => {
    const { handler, send } = await layTrail();
    await send();
    await handler.tryDelete('track', (await handler.pull('track'))[0]);
    expect(await send()).toEqual({ alreadySent: false });
    expect(await handler.pull('track')).toHaveLength(1);
  });

  test('only its owner sends it, only to a teammate, and only when it is whole and not hidden', async () => {
    const { runner, handler, trail, send } = await layTrail();
    await expect(send(await server.addUser())).rejects.toMatchObject({ code: 'not_a_teammate' });
    const post = async (from, { id }, to) =>
      (await from.post(`/api/tracks/${id}/send`, { recipientId: to.id, name: 'x' })).body.code;
    expect(await post(handler, trail, runner)).toBe('not_found');
    expect(await post(runner, await runner.put('track', { ...trail, id: undefined }), handler)).toBe(
      'track_not_arrived',
    );
    await send();
    expect(await post(handler, (await handler.pull('track'))[0], runner)).toBe('trail_hidden');
  });

  test('an early reveal stays on the record when a later edit knew nothing of it', async () => {
    const { handler, send } = await layTrail();
    await send();
    const [copy] = await handler.pull('track');
    await handler.put('track', { ...copy, blind: 'revealedEarly', revealedAt: MORNING });
    await handler.put('track', { ...copy, name: 'Renamed', blind: 'worked', revealedAt: MORNING + 1 });
    expect(await handler.pull('track')).toMatchObject([
      { name: 'Renamed', blind: 'revealedEarly', revealedAt: MORNING },
    ]);
  });

  test('two handlers scan one code, and each keeps one track however often they scan', async () => {
    const [code] = writeTrailCodes({
      name: 'Trail',
      from: 'Rita',
      blind: true,
      segments: walkFrom(0),
      waypoints: [],
    });
    for (const handler of [await server.addUser(), await server.addUser()]) {
      const phone = await phoneOf(handler);
      await keepScannedTrail(phone, new TrailCodeReader().add(code).trail);
      await keepScannedTrail(phone, new TrailCodeReader().add(code).trail);
      await phone.sync.syncNow();
      expect(await handler.pull('track')).toMatchObject([{ role: 'runner', blind: 'hidden', pointCount: 3 }]);
    }
  });
});
