import { unpackFixes } from '@bringsel/core';
import { expect, test, vi } from 'vitest';
import { addMission } from '../../test/missions';
import { serverForTests } from '../../test/server-for-tests';
import { announceFix } from '../trackers/fix-listeners';

const server = await serverForTests();
const second = await serverForTests({ beside: server });
const eventually = (check) => vi.waitFor(check, 20_000);

const HERE = { lat: 49.5, lon: 8.4 };
const zigzag = (count, from) =>
  Array.from({ length: count }, (_, step) => ({
    lat: 49.5 + step / 1e4,
    lon: 8.4 + (step % 2) / 1e3,
    t: from + step * 1_000,
  }));

async function liveMission() {
  const [mira, anna, tobias, noah] = await Promise.all(
    ['Mira', 'Anna', 'Tobias', 'Noah'].map((name) => server.addUser(name)),
  );
  const made = await addMission(server, { commander: mira, team: [anna, tobias], bystanders: [noah] });
  const missionId = made.mission.id;
  return {
    ...made,
    ...{ mira, anna, tobias, noah, missionId },
    upload: (user, positions) => user.post(`/api/missions/${missionId}/positions`, { positions }),
    async trails(since = 0) {
      const { body } = await mira.get(`/api/missions/${missionId}/trails?since=${since}`);
      const trails = body.trails.map((trail) => ({
        ...trail,
        fixes: unpackFixes(Buffer.from(trail.fixes, 'base64')),
      }));
      return Object.assign(trails, { cursor: body.cursor });
    },
    async watch(user, url = server.url) {
      const live = await user.connect(url);
      live.send('mission.watch', { missionId });
      await eventually(() =>
        expect([...live.received('mission.status'), ...live.received('refused')]).toHaveLength(1),
      );
      return { ...live, positions: () => live.received('position').flatMap(({ positions }) => positions) };
    },
  };
}

/** A socket answers in order, so whatever was sent to it before has arrived by then. */
async function settle(live) {
  live.send('ping');
  await eventually(() => expect(live.received('pong')).toHaveLength(1));
}

test('positions reach the commanders and participants on every server, and nobody else', async () => {
  const { mira, anna, tobias, noah, missionId, watch, upload } = await liveMission();
  const stranger = await server.addUser();
  const [ofMira, ofTobias, ofNoah, ofStranger] = [
    await watch(mira),
    await watch(tobias, second.url),
    await watch(noah),
    await watch(stranger),
  ];
  const sender = await anna.connect();
  const t = Date.now();
  sender.send('position', { missionId, ...HERE, t, battery: 64, userId: tobias.id });

  for (const live of [ofMira, ofTobias])
    await eventually(() =>
      expect(live.positions()).toMatchObject([{ userId: anna.id, ...HERE, t, battery: 64 }]),
    );
  await eventually(() => expect(sender.received('position.stored')).toMatchObject([{ t }]));
  for (const live of [ofNoah, ofStranger, sender]) {
    await settle(live);
    expect(live.received('position')).toEqual([]);
  }
  for (const outsider of [noah, stranger]) {
    expect((await upload(outsider, [{ ...HERE, t }])).status).toBe(404);
    expect((await outsider.get(`/api/missions/${missionId}/trails`)).status).toBe(404);
    expect((await outsider.get(`/api/missions/${missionId}/tracks`)).status).toBe(404);
  }
});

test('an open map stops receiving the moment its user is removed from the organization', async () => {
  const { mira, anna, tobias, watch, upload } = await liveMission();
  const [ofMira, ofTobias] = [await watch(mira, second.url), await watch(tobias, second.url)];
  const seat = (await mira.pull('membership')).find(({ userId }) => userId === tobias.id);
  await mira.put('membership', { ...seat, status: 'removed' });
  await upload(anna, [{ ...HERE, t: Date.now() }]);

  await eventually(() => expect(ofMira.positions()).toHaveLength(1));
  await settle(ofTobias);
  expect(ofTobias.positions()).toEqual([]);
});

test('a check-out by the commander ends sharing, and what came before it still fills the trail', async () => {
  const { mira, anna, stays, upload, trails } = await liveMission();
  const walked = zigzag(20, Date.now() - 60_000);
  await mira.put('checkIn', { ...stays[0], outAt: walked[9].t });

  expect((await upload(anna, walked)).body).toMatchObject({ status: 'active', sharing: false });
  expect((await trails())[0].fixes.map(({ t }) => t)).toEqual(walked.slice(0, 10).map(({ t }) => t));
});

test('after a gap the newest positions are passed on, and a map fetches the rest from its cursor', async () => {
  const { mira, anna, watch, upload, trails } = await liveMission();
  const ofMira = await watch(mira);
  const { cursor } = await trails();
  const walked = zigzag(900, Date.now() - 1_000_000);
  await upload(anna, walked.toReversed());
  await upload(anna, walked.slice(0, 3));

  await eventually(() => expect(ofMira.received('trail.filled')).toHaveLength(1));
  expect(ofMira.positions().slice(0, 5)).toMatchObject(walked.slice(-5));
  expect((await trails(cursor))[0].fixes.map(({ t }) => t)).toEqual(walked.map(({ t }) => t));
});

test('a position from a clock that runs ahead counts as of now', async () => {
  const { anna, upload, trails } = await liveMission();
  await upload(anna, [{ ...HERE, t: Date.now() + 3_600_000 }]);
  expect((await trails())[0].fixes[0].t).toBeLessThanOrEqual(Date.now());
});

test('a network tracker shows only the assigned dog, and only while its handler shares', async () => {
  const { mira, anna, organization, missionId, assign, watch } = await liveMission();
  const addDog = (name) => anna.put('dog', { ownerUserId: anna.id, orgId: organization.id, name });
  const [kira, bodo] = [await addDog('Kira'), await addDog('Bodo')];
  await assign('North', [anna], { dogId: kira.id });
  const since = Date.now() - 10_000;
  await anna.put('positionSharing', { missionId, userId: anna.id, since });
  const ofMira = await watch(mira);

  for (const [dog, t] of [
    [bodo, since + 1],
    [kira, since - 5_000],
    [kira, since + 2],
  ])
    announceFix(server.context, {
      ownerId: anna.id,
      dogId: dog.id,
      track: null,
      fix: { ...HERE, acc: 5, t },
      battery: 80.4,
    });
  await eventually(() => expect(ofMira.positions()).not.toEqual([]));
  await settle(ofMira);
  expect(ofMira.positions()).toMatchObject([
    { userId: anna.id, role: 'dog', dogId: kira.id, t: since + 2, battery: 80 },
  ]);
});

test.each([
  ['a position off the Earth', (send) => send({ lat: 95 }), 1008],
  ['a flood of positions', (send) => Array.from({ length: 300 }, () => send({})), 1006],
])('%s drops its sender, and the other teams go on', async (_what, misbehave, closeCode) => {
  const { mira, anna, tobias, missionId, watch } = await liveMission();
  const [ofMira, rowdy, calm] = [await watch(mira), await anna.connect(), await tobias.connect()];
  rowdy.socket.on('error', () => {});
  misbehave((fields) => rowdy.send('position', { missionId, ...HERE, t: Date.now(), ...fields }));
  expect(await rowdy.closed).toBe(closeCode);

  calm.send('position', { missionId, ...HERE, t: Date.now() });
  await eventually(() => expect(ofMira.positions().map(({ userId }) => userId)).toContain(tobias.id));
});

test('an upload of too many or impossible positions is refused whole', async () => {
  const { anna, upload, trails } = await liveMission();
  expect((await upload(anna, zigzag(1_001, Date.now() - 2_000_000))).status).toBe(400);
  expect(
    (
      await upload(anna, [
        { ...HERE, t: Date.now() },
        { ...HERE, t: Date.now(), battery: 140 },
      ])
    ).status,
  ).toBe(400);
  expect(await trails()).toHaveLength(0);
});

test('a commander gets each position at once, and the others get them gathered', async () => {
  const { mira, anna, tobias, upload, watch } = await liveMission();
  const [ofMira, ofTobias] = [await watch(mira), await watch(tobias)];
  const steps = zigzag(8, Date.now() - 10_000);
  for (const step of steps) await upload(anna, [step]);

  for (const live of [ofMira, ofTobias])
    await eventually(() => expect(live.positions()).toMatchObject(steps));
  expect(ofMira.received('position')).toHaveLength(8);
  expect(ofTobias.received('position').length).toBeLessThan(8);
});
