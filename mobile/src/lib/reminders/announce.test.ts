import dayjs from 'dayjs';
import { expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openDevice } from '../../../../test/support/device';
import { announceReminders } from './announce';
import { loadReminders, setTicked } from './reminders';

const clock = { now: 0 };
const setClock = (when) => (clock.now = dayjs(when).valueOf());
setClock('2027-04-01T12:00');
const server = await serverForTests({ services: { now: () => clock.now } });

async function deviceOf(user) {
  const device = await openDevice(server, user, { now: () => clock.now });
  onTestFinished(() => device.close());
  return device;
}

async function withRabiesDue() {
  setClock('2027-04-01T12:00');
  const user = await server.addUser();
  const device = await deviceOf(user);
  const dog = await device.store.save('dog', { ownerUserId: user.id, name: 'Kira' });
  await device.store.save('vaccination', {
    dogId: dog.id,
    vaccine: 'Rabies',
    givenOn: '2026-06-01',
    dueOn: '2027-06-01',
  });
  return { user, device, dog };
}

function notifierThat({ schedules }) {
  const notifier = {
    shown: [],
    scheduled: [],
    notifyNow: async (notification) => notifier.shown.push(notification) > 0,
    async replaceSchedule(notifications) {
      notifier.scheduled = notifications.map(({ at }) => dayjs(at).format('YYYY-MM-DD HH:mm'));
      return schedules;
    },
  };
  return notifier;
}

async function announceAt(when, device, notifier) {
  setClock(when);
  await announceReminders(device, notifier);
  return notifier.shown.length;
}

test('a phone schedules each stage, repeats none that it has shown, and misses none that it takes back', async () => {
  const { device, dog } = await withRabiesDue();
  const phone = notifierThat({ schedules: true });

  expect(await announceAt('2027-04-01T12:00', device, phone)).toBe(0);
  expect(phone.scheduled).toEqual(['2027-05-02 09:00', '2027-05-25 09:00', '2027-06-02 09:00']);
  expect(await announceAt('2027-05-02T10:00', device, phone)).toBe(0);
  expect(await announceAt('2027-05-25T07:00', device, phone)).toBe(1);
  expect(await announceAt('2027-05-25T07:30', device, phone)).toBe(1);

  await device.store.remove('dog', dog.id);
  await announceReminders(device, phone);
  expect(phone.scheduled).toEqual([]);
});

test('a browser raises each stage once, when it is open', async () => {
  const { device } = await withRabiesDue();
  const browser = notifierThat({ schedules: false });
  const counts = [];
  for (const day of ['2027-05-01', '2027-05-03', '2027-05-04', '2027-05-26'])
    counts.push(await announceAt(day, device, browser));
  expect(counts).toEqual([0, 1, 1, 2]);
});

test('two devices that tick the same reminder offline end up with one tick', async () => {
  const { user, device } = await withRabiesDue();
  const both = [device, await deviceOf(user)];
  for (const { sync } of both) await sync.syncNow();
  for (const { store } of both)
    await setTicked(store, user.id, (await loadReminders(store, user.id, '2027-05-03'))[0], true);
  for (const { sync } of [...both, device]) await sync.syncNow();

  expect(await user.pull('reminder')).toHaveLength(1);
  expect(await loadReminders(device.store, user.id, '2027-05-24')).toMatchObject([{ state: 'upcoming' }]);
  expect(await loadReminders(device.store, user.id, '2027-05-25')).toMatchObject([{ state: 'due' }]);
});
