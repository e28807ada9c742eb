import { unpackFixes } from '@bringsel/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addMission } from '../../../../server/test/missions';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openDevice } from '../../../../test/support/device';
import { addToLog } from './add-to-log';
import { hearState, syncedStates } from './orders';
import { checkOut } from './personnel';
import { POSITION_OUTBOX, PositionSender } from './position-sender';
import { beginSharing, currentSharing, endSharing } from './sharing';

const server = await serverForTests();

/** A phone in a pocket that began to share half an hour ago. Each step moves its clock on by five seconds. */
async function pocketedPhone() {
  const [mira, anna] = [await server.addUser('Mira'), await server.addUser('Anna')];
  const made = await addMission(server, { commander: mira, team: [anna] });
  const missionId = made.mission.id;
  const phone = await openDevice(server, anna, {
    features: [{ name: 'missions', migrations: [POSITION_OUTBOX] }],
  });
  const { store } = phone;
  await phone.sync.syncNow();
  let clock = Date.now() - 1_800_000;
  vi.spyOn(store, 'now').mockImplementation(() => clock);

  const notified = [];
  const hear = async (state) =>
    notified.push(...[await store.transact((records) => hearState(records, state))].filter(Boolean));
  const sender = new PositionSender(phone, hear);
  onTestFinished(() => sender.stop().then(phone.close));
  const track = await store.save('track', {
    ownerId: anna.id,
    name: 'North',
    role: 'handler',
    source: 'phone',
    date: clock,
  });
  const begin = () =>
    store.transact((records) => beginSharing(records, { missionId, assignmentId: null }, [track]));
  await begin();
  await phone.sync.syncNow();

  const times = [];
  async function walk(steps) {
    for (let step = 0; step < steps; step++) {
      times.push((clock += 5_000));
      const at = { lat: 49.5 + times.length / 1e4, lon: 8.4 + (times.length % 2) / 1e3 };
      await sender.send(
        missionId,
        { ...at, t: clock, acc: 5, battery: 50, role: 'handler', dogId: null },
        { inBackground: true },
      );
    }
  }
  async function trailTimes() {
    const [trail] = (await mira.get(`/api/missions/${missionId}/trails`)).body.trails;
    return unpackFixes(Buffer.from(trail.fixes, 'base64')).map(({ t }) => t);
  }
  return { ...made, mira, anna, phone, store, sender, notified, hear, begin, walk, times, trailTimes };
}

test('after a gap the newest position is uploaded first, and the whole trail follows', async () => {
  const { phone, sender, walk, times, trailTimes } = await pocketedPhone();
  phone.link.loses = 'requests';
  await walk(250);
  phone.link.loses = null;
  const post = vi.spyOn(phone.api, 'post');
  await sender.uploadNow();

  expect(post.mock.calls[0][1].positions.map(({ t }) => t)).toEqual(times.slice(-5).reverse());
  expect(await trailTimes()).toEqual(times);
  expect(await phone.store.sql.all('select * from position_outbox')).toEqual([]);
});

test('the reply to an upload raises a recall once, and a closing ends sharing', async () => {
  const { mira, mission, close, phone, store, notified, hear, walk } = await pocketedPhone();
  await mira.put('missionEvent', {
    missionId: mission.id,
    authorId: mira.id,
    t: Date.now(),
    kind: 'status',
    change: 'recalled',
  });
  await walk(6);
  expect(notified).toMatchObject([{ reason: 'recalled', title: 'Missing hiker', understood: false }]);
  await phone.sync.syncNow();
  for (const state of await syncedStates(store)) await hear(state);
  expect(notified).toHaveLength(1);
  expect(await currentSharing(store)).not.toBeNull();

  await close();
  await walk(6);
  expect(notified.map(({ reason }) => reason)).toEqual(['recalled', 'closed']);
  expect(await currentSharing(store)).toBeNull();
});

test('sharing that starts again loses nothing to a server that has yet to hear of it', async () => {
  const { phone, store, sender, begin, walk, times, trailTimes } = await pocketedPhone();
  await store.transact(endSharing);
  await phone.sync.syncNow();
  await begin();
  await walk(4);
  await phone.sync.syncNow();
  await sender.uploadNow();

  expect(await currentSharing(store)).not.toBeNull();
  expect(await trailTimes()).toEqual(times);
});

test('what a phone captured before the closing still arrives, marked as late', async () => {
  const { mira, anna, mission, close, phone, store, walk, times } = await pocketedPhone();
  phone.link.loses = 'requests';
  await walk(3);
  await addToLog(phone, mission.id, { kind: 'clue', text: 'Red glove' });
  await store.transact(endSharing);
  await walk(1);
  await store.transact((records) => checkOut(records, mission.id, { userId: anna.id, helperName: null }));
  await close();
  phone.link.loses = null;
  await phone.sync.syncNow();

  expect(await store.sql.all('select * from unsent')).toEqual([]);
  expect(await mira.pull('missionTrack')).toMatchObject([{ until: times[2], late: true }]);
  expect(await mira.pull('checkIn')).toMatchObject([{ outAt: times[3], late: true }]);
  const late = (await mira.pull('missionEvent')).filter((entry) => entry.late);
  expect(late.map(({ change, text }) => change ?? text).toSorted()).toEqual(['Red glove', 'checkedOut']);
});
