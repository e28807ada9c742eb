import { expect, onTestFinished, test, vi } from 'vitest';
import { addMission } from '../../../../server/test/missions';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openDevice } from '../../../../test/support/device';
import { addToLog } from './add-to-log';
import { raisedNews } from './field-news';
import { watchField } from './watch-field';

const server = await serverForTests();
const PATIENCE = { timeout: 20_000 };
const MINUTE_MS = 60_000;

async function watchingDevice(user) {
  const device = await openDevice(server, user);
  await device.sync.syncNow();
  const heard = [];
  const watch = () => watchField(device, ({ kind, who }) => heard.push(`${kind}: ${who}`));
  onTestFinished(device.close);
  return {
    ...device,
    heard,
    watch,
    /** As after a restart of the app. Stopping waits for the first look. */
    async lookOnce() {
      await device.sync.syncNow();
      await watch()();
    },
  };
}

async function twoTeamsOut() {
  const [mira, anna, paul] = await Promise.all(['Mira', 'Anna', 'Paul'].map((name) => server.addUser(name)));
  const made = await addMission(server, { commander: mira, team: [anna, paul] });
  const missionId = made.mission.id;
  const north = await made.assign('North', [anna], { callSign: 'Rhine 1' });
  for (const { id: assignmentId } of [north, await made.assign('South', [paul])])
    await mira.put('assignmentStatus', { missionId, assignmentId, status: 'searching' });
  const log = (user, kind, fields = {}) =>
    user.put('missionEvent', { missionId, authorId: user.id, t: Date.now(), kind, ...fields });
  return { ...made, mira, anna, paul, north, log, laptop: await watchingDevice(mira) };
}

function moveClocks({ store }, minutes) {
  server.clock.aheadMs = minutes * MINUTE_MS;
  vi.spyOn(store, 'now').mockImplementation(server.context.now);
  onTestFinished(() => void (server.clock.aheadMs = 0));
}

test('reports reach the commander once, while notes, corrections and their own entries do not', async () => {
  const { mira, anna, paul, north, log, laptop } = await twoTeamsOut();
  const phone = await watchingDevice(paul);
  const stop = laptop.watch();
  await log(anna, 'note', { text: 'Steep' });
  await log(mira, 'find');
  const clue = await log(anna, 'clue', { assignmentId: north.id });
  await laptop.sync.syncNow();
  await expect.poll(() => laptop.heard, PATIENCE).toEqual(['clue: Rhine 1 · Anna']);
  await stop();

  await log(anna, 'clue', { correctsId: clue.id });
  await log(anna, 'help');
  await laptop.lookOnce();
  await phone.lookOnce();

  expect([laptop.heard, phone.heard]).toEqual([['clue: Rhine 1 · Anna', 'help: Anna'], []]);
});

test('a call for help that arrives after the closing is raised and mailed all the same', async () => {
  const { mira, anna, mission, close, laptop } = await twoTeamsOut();
  const phone = await watchingDevice(anna);
  await addToLog(phone, mission.id, { kind: 'clue' });
  await addToLog(phone, mission.id, { kind: 'help', text: 'Broken ankle' });
  await close(Date.now() + MINUTE_MS);
  await phone.sync.syncNow();
  await laptop.lookOnce();

  expect(laptop.heard).toEqual(['help: Anna']);
  await expect
    .poll(() => server.lastMailTo(mira.email)?.subject, PATIENCE)
    .toBe('CALL FOR HELP: Rhine Valley K9');
  expect(server.lastMailTo(mira.email).text).not.toContain('ankle');
});

test('a silent team is raised once with no map open, and dropped when it is heard again', async () => {
  const { anna, paul, mission, laptop } = await twoTeamsOut();
  const sendPosition = (user) =>
    user.post(`/api/missions/${mission.id}/positions`, {
      positions: [{ lat: 49, lon: 8, t: server.context.now() }],
    });
  moveClocks(laptop, 31);
  await sendPosition(paul);
  await laptop.lookOnce();
  await laptop.lookOnce();
  expect(laptop.heard).toEqual(['silent: Rhine 1']);

  await sendPosition(anna);
  await laptop.lookOnce();
  expect(await raisedNews(laptop.store)).toEqual([]);
});

test("neither a team that has checked out nor the commander's own lost reception counts as silence", async () => {
  const { mira, stays, laptop } = await twoTeamsOut();
  await mira.put('checkIn', { ...stays[0], outAt: Date.now() });
  await laptop.lookOnce();
  const offline = vi.spyOn(laptop.api, 'get').mockRejectedValue(new Error('No reception'));
  moveClocks(laptop, 31);
  await laptop.lookOnce();
  expect(laptop.heard).toEqual([]);

  offline.mockRestore();
  await laptop.lookOnce();
  expect(laptop.heard).toEqual(['silent: South']);
});
