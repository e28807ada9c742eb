import { decodeChunks, unpackChunks } from '@bringsel/core';
import { expect, test, vi } from 'vitest';
import { addMission, addPager } from '../../test/missions';
import { serverForTests } from '../../test/server-for-tests';
import { saveTrackWithPoints } from '../tracks/chunks';

const server = await serverForTests();
const eventually = (check) => vi.waitFor(check, 20_000);
const addPeople = () => Promise.all(['Mira', 'Anna', 'Tobias', 'Noah'].map((name) => server.addUser(name)));
const codeOf = async (attempt) => (await attempt).refusal?.code;
const entryBy = (author, mission, fields = {}) => ({
  missionId: mission.id,
  authorId: author.id,
  t: Date.now(),
  kind: 'note',
  ...fields,
});
const sharedPoints = async (user, { id }) =>
  decodeChunks(unpackChunks((await user.get(`/api/mission-tracks/${id}/chunks`)).bytes)).flat();

async function shareTrack(owner, mission, from) {
  const points = Array.from({ length: 30 }, (_, step) => ({
    lat: 49.5 + step / 1e4,
    lon: 8.4,
    ele: null,
    acc: 5,
    t: from + (step - 10) * 1_000,
  }));
  const fields = { ownerId: owner.id, role: 'handler' };
  const track = await server.context.records.transact(owner.id, (records) =>
    saveTrackWithPoints(records, { ...fields, name: 'Night', source: 'phone' }, [points]),
  );
  return {
    track,
    shared: await owner.put('missionTrack', {
      ...fields,
      missionId: mission.id,
      trackId: track.id,
      origin: 'live',
      from,
    }),
  };
}

test('an alert opens its mission to those who accept, and closing the mission closes the alert', async () => {
  const [mira, anna, tobias] = await addPeople();
  const { id: orgId } = await server.addOrganization([[mira, 'commander'], [anna], [tobias]]);
  const alert = await mira.put('alert', {
    orgId,
    title: 'Missing child',
    searchType: 'area',
    createdAt: Date.now(),
    raisedById: mira.id,
  });
  const answer = (given) =>
    anna.put('alertResponse', { alertId: alert.id, userId: anna.id, answer: given, answeredAt: Date.now() });
  const [mission] = await mira.pull('mission');

  await answer('available');
  expect(await anna.pull('mission')).toMatchObject([
    { id: alert.id, status: 'planning', commanderId: mira.id },
  ]);
  expect(await anna.pull('missionEvent')).toMatchObject([{ change: 'opened' }]);
  expect(await tobias.pull('mission')).toEqual([]);
  await answer('unavailable');
  expect([...(await anna.pull('mission')), ...(await anna.pull('missionEvent'))]).toEqual([]);

  await mira.put('mission', { ...mission, status: 'closed', closedAt: Date.now() });
  expect(await tobias.pull('alert')).toMatchObject([{ status: 'closed' }]);
});

test('members report for themselves, and only commanders direct', async () => {
  const [mira, anna, tobias, noah] = await addPeople();
  const { mission, stays, assign } = await addMission(
    server,
    { commander: mira, team: [anna, tobias], bystanders: [noah] },
    { status: 'planning' },
  );
  const north = await assign('North', [anna]);
  const searching = { missionId: mission.id, assignmentId: north.id, status: 'searching' };

  for (const attempt of [
    () => anna.tryPut('mission', { ...mission, title: 'Mine' }),
    () => anna.tryPut('assignment', { ...north, name: 'Mine' }),
    () => anna.tryPut('checkIn', { ...stays[1], outAt: Date.now() }),
    () => anna.tryPut('missionEvent', entryBy(anna, mission, { kind: 'status', change: 'recalled' })),
    () => anna.tryPut('missionEvent', entryBy(mira, mission)),
    () => tobias.tryPut('assignmentStatus', searching),
    () => noah.tryPut('checkIn', { missionId: mission.id, userId: noah.id, inAt: Date.now() }),
  ])
    expect(await codeOf(attempt())).toBe('forbidden');
  expect(await codeOf(mira.tryPut('mission', { ...mission, commanderId: anna.id }))).toBe('not_a_commander');

  await anna.put('assignmentStatus', searching);
  await anna.put('checkIn', { ...stays[0], outAt: Date.now() });
  expect(await mira.pull('mission')).toMatchObject([{ status: 'active' }]);
  const logged = (await mira.pull('missionEvent')).map(({ change }) => change);
  expect(logged.toSorted()).toEqual(['assigned', 'checkedOut', 'opened', 'searching', 'started']);
});

test('an entry is corrected by a later one, and never rewritten', async () => {
  const [mira, anna] = await addPeople();
  const { mission } = await addMission(server, { commander: mira, team: [anna] });
  const clue = await anna.put('missionEvent', entryBy(anna, mission, { kind: 'clue', text: 'Red glove' }));
  expect(await codeOf(anna.tryPut('missionEvent', { ...clue, text: 'Blue glove' }))).toBe('log_is_final');
  expect(await codeOf(mira.tryDelete('missionEvent', clue))).toBe('log_is_final');
  await anna.put(
    'missionEvent',
    entryBy(anna, mission, { kind: 'clue', text: 'Blue glove', correctsId: clue.id }),
  );
  expect((await mira.pull('missionEvent')).filter(({ kind }) => kind === 'clue')).toHaveLength(2);
});

test('"Person found" and the closing reach everyone by socket, by mail and in the reply to an upload', async () => {
  const [mira, anna, tobias, noah] = await addPeople();
  const { mission, close } = await addMission(
    server,
    { commander: mira, team: [anna, tobias], bystanders: [noah] },
    { missingPerson: 'Walter, 81' },
  );
  await tobias.put('user', {
    ...(await tobias.pull('user')).find(({ id }) => id === tobias.id),
    language: 'de',
  });
  await addPager(server, tobias, 'pager-of-tobias@example.org');
  const [ofTobias, ofNoah] = [await tobias.connect(), await noah.connect()];
  const reply = async () =>
    (await tobias.post(`/api/missions/${mission.id}/positions`, { positions: [] })).body;

  await anna.put(
    'missionEvent',
    entryBy(anna, mission, { kind: 'find', change: 'personFound', text: 'Walter is cold' }),
  );
  await eventually(() => {
    expect(ofTobias.received('mission.status')).toMatchObject([{ order: { reason: 'personFound' } }]);
    expect(server.lastMailTo(mira.email)?.subject).toBe('Person found: Rhine Valley K9');
    for (const address of [tobias.email, 'pager-of-tobias@example.org'])
      expect(server.lastMailTo(address)?.subject).toBe('Person gefunden: Rhine Valley K9');
  });
  expect(server.lastMailTo(mira.email).text).not.toContain('Walter');
  expect(await reply()).toMatchObject({ sharing: true, order: { reason: 'personFound' } });

  await close();
  await eventually(() =>
    expect(server.lastMailTo(anna.email)?.subject).toBe('Mission closed: Rhine Valley K9'),
  );
  expect(await reply()).toMatchObject({ sharing: false, order: { reason: 'closed' } });
  expect([server.lastMailTo(noah.email), ...ofNoah.received('mission.status')]).toEqual([undefined]);
});

test('a closed mission refuses every edit, and takes review notes', async () => {
  const [mira, anna] = await addPeople();
  const { mission, stays, assign, close } = await addMission(server, { commander: mira, team: [anna] });
  const north = await assign('North', [anna]);
  const { shared } = await shareTrack(anna, mission, Date.now() - 60_000);
  const closed = await close();
  const later = { updatedAt: closed.updatedAt + 1 };

  for (const attempt of [
    () => mira.tryPut('mission', { ...closed, title: 'Other' }),
    () => mira.tryPut('mission', { ...closed, status: 'active', closedAt: null }),
    () => mira.tryDelete('mission', closed),
    () => mira.tryPut('assignment', { ...north, name: 'South' }),
    () => mira.tryDelete('assignment', north),
    () => mira.tryPut('checkIn', { ...stays[0], inAt: 1 }),
    () => mira.tryDelete('missionTrack', { ...shared, ...later }),
    () =>
      anna.tryPut('assignmentStatus', {
        missionId: mission.id,
        assignmentId: north.id,
        status: 'done',
        ...later,
      }),
    () => anna.tryPut('missionEvent', entryBy(anna, mission, { t: mission.createdAt, ...later })),
  ])
    expect(await codeOf(attempt())).toBe('mission_closed');
  await anna.put('reviewNote', {
    missionId: mission.id,
    authorId: anna.id,
    text: 'More radios',
    createdAt: Date.now(),
  });
  expect(await mira.pull('reviewNote')).toHaveLength(1);
});

test('of the tracks that grow after the closing, only one that had fallen behind is marked late', async () => {
  const [mira, anna, tobias] = await addPeople();
  const { mission, close } = await addMission(server, { commander: mira, team: [anna, tobias] });
  const walked = [
    await shareTrack(anna, mission, Date.now() - 30_000),
    await shareTrack(tobias, mission, Date.now() - 900_000),
  ];
  const update = (patch) =>
    server.context.records.transact(mira.id, async (records) => {
      for (const { track } of walked) await records.update('track', track.id, patch);
    });
  await update({ status: 'recording', date: mission.createdAt, endedAt: null });
  await close();
  await update({ pointCount: 40 });

  const late = (await mira.pull('missionTrack')).filter((shared) => shared.late);
  expect(late).toMatchObject([{ ownerId: tobias.id }]);
});

test("a mission gets only a track's shared part, and keeps it when the account is deleted", async () => {
  const [mira, anna, , noah] = await addPeople();
  const { mission, stays, close } = await addMission(server, {
    commander: mira,
    team: [anna],
    bystanders: [noah],
  });
  const from = Date.now() - 60_000;
  const { track, shared } = await shareTrack(anna, mission, from);
  await anna.post(`/api/missions/${mission.id}/positions`, { positions: [{ lat: 49.5, lon: 8.4, t: from }] });
  await anna.put('missionEvent', entryBy(anna, mission, { kind: 'clue', text: 'Red glove' }));
  await mira.put('checkIn', { ...stays[0], outAt: from + 9_000 });
  await close();

  const points = await sharedPoints(mira, shared);
  expect([points.length, points[0].t, points.at(-1).t]).toEqual([10, from, from + 9_000]);
  expect((await mira.get(`/api/tracks/${track.id}/chunks`)).status).toBe(404);
  expect((await noah.get(`/api/mission-tracks/${shared.id}/chunks`)).status).toBe(404);

  expect((await anna.request('DELETE', '/account')).status).toBe(200);
  expect(await sharedPoints(mira, shared)).toEqual(points);
  expect(await mira.pull('missionTrack')).toMatchObject([{ ownerId: null, trackId: null }]);
  expect(await mira.pull('missionEvent')).toContainEqual(
    expect.objectContaining({ text: 'Red glove', authorId: null }),
  );
  const { body } = await mira.get(`/api/missions/${mission.id}/trails`);
  expect(body.trails).toHaveLength(1);
  expect(JSON.stringify(body)).not.toContain(anna.id);
});
