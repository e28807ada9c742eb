import { dayInZone, instantOfWallClock, shiftDay } from '@bringsel/core';
import { expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openDevice } from '../../../../test/support/device';
import { readOffers, readTotals, setOfferDeclined } from './timesheet-data';

const server = await serverForTests();
// No clock change can lengthen a night there.
const timeZone = 'Asia/Tokyo';
const daysAgo = (days) => shiftDay(dayInZone(Date.now(), timeZone), -days);
const at = (days, time) => instantOfWallClock(`${daysAgo(days)}T${time}`, timeZone);

async function memberDevice() {
  const user = await server.addUser();
  const organization = await server.addOrganization([[user, 'trainer', 'commander']], { timeZone });
  const { store, sync, close } = await openDevice(server, user);
  onTestFinished(close);
  await sync.syncNow();
  const [orgId, userId] = [organization.id, user.id];
  const log = (entry) =>
    store.save('timeEntry', { orgId, userId, date: '2027-06-01', category: 'training', ...entry });
  return { store, orgId, userId, log, offers: () => readOffers(store, organization, userId) };
}

test('attended sessions and mission stays are offered once, split at midnight', async () => {
  const { store, orgId, userId, log, offers } = await memberDevice();
  for (const [title, present] of [
    ['Attended', true],
    ['Missed', false],
  ]) {
    const session = await store.save('session', { orgId, title, start: at(2, '18:00'), end: at(2, '20:30') });
    await store.save('attendance', { sessionId: session.id, userId, present });
  }
  const mission = await store.save('mission', {
    orgId,
    title: 'Night search',
    searchType: 'area',
    commanderId: userId,
    createdAt: at(5, '21:00'),
  });
  await store.save('checkIn', {
    missionId: mission.id,
    userId,
    helperName: null,
    shift: 1,
    inAt: at(5, '22:00'),
  });
  expect(await offers()).toHaveLength(1);

  await store.update('mission', mission.id, { status: 'closed', closedAt: at(4, '03:15') });
  const [session, morning, evening] = await offers();
  expect([session, morning, evening]).toMatchObject([
    { date: daysAgo(2), hours: 2.5, category: 'training', notes: 'Attended' },
    { date: daysAgo(4), hours: 3.25, category: 'mission' },
    { date: daysAgo(5), hours: 2, category: 'mission' },
  ]);

  await log(morning);
  await setOfferDeclined(store, session, true);
  expect(await offers()).toEqual([evening]);
  await expect(log(morning)).rejects.toMatchObject({ code: 'hours_already_logged' });
});

test('totals follow the filter', async () => {
  const { store, orgId, userId, log } = await memberDevice();
  await log({ hours: 1.5 });
  await log({ hours: 4, category: 'Öffentlichkeit' });
  await log({ hours: 2, date: '2027-06-30' });
  await log({ hours: 8, date: '2027-07-01' });

  expect(await readTotals(store, { orgId, date: { gte: '2027-06-01', lte: '2027-06-30' } })).toEqual({
    byDay: [
      { key: '2027-06-01', hours: 5.5 },
      { key: '2027-06-30', hours: 2 },
    ],
    byCategory: [
      { key: 'Öffentlichkeit', hours: 4 },
      { key: 'training', hours: 3.5 },
    ],
    byMember: [{ key: userId, hours: 7.5 }],
  });
});

test('a day holds 24 hours and no more', async () => {
  const { log } = await memberDevice();
  const entry = await log({ hours: 20 });
  await log({ hours: 4 });
  await expect(log({ hours: 0.25 })).rejects.toMatchObject({ code: 'day_overfull' });
  expect(await log({ ...entry, hours: 19 })).toMatchObject({ hours: 19 });
});
