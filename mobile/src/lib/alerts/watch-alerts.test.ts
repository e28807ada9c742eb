import mitt from 'mitt';
import { expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openDevice } from '../../../../test/support/device';
import { answerAlert, raiseAlert, standEveryoneDown } from './actions';
import { readAlertNews } from './news';
import { watchAlerts } from './watch-alerts';

const server = await serverForTests();
const PATIENCE = { timeout: 20_000 };
const ACCEPT = { answer: 'available', etaMin: 15, dogId: null };

async function watchingDevice(user) {
  const device = await openDevice(server, user);
  const events = mitt();
  device.realtime = { on: (event, listener) => (events.on(event, listener), () => {}), send: () => false };
  const heard = [];
  const listeners = {
    onNews: ({ kind, alert }) => heard.push(`${kind}: ${alert.title}`),
    onFault: (error) => heard.push(error),
  };
  let stop = watchAlerts(device, listeners);
  onTestFinished(() => stop().then(device.close));
  await device.sync.syncNow();
  const restart = async () => {
    await stop();
    stop = watchAlerts(device, listeners);
  };
  return { ...device, heard, receive: events.emit, restart };
}

async function team() {
  const [mira, anna] = [await server.addUser('Mira'), await server.addUser('Anna')];
  const members = [[mira, 'commander'], [anna]];
  const teams = [await server.addOrganization(members), await server.addOrganization(members)];
  const [commander, member] = [await watchingDevice(mira), await watchingDevice(anna)];
  async function raise(title, { id } = teams[0]) {
    const alert = await raiseAlert(commander, id, { title, searchType: 'area' });
    await commander.sync.syncNow();
    return alert;
  }
  return { mira, commander, member, teams, raise };
}

test('alerts from all teams ring once, by socket or by a later sync, and their arrival is confirmed', async () => {
  const { mira, commander, member, teams, raise } = await team();

  member.receive('alert.created', await raise('Forest'));
  await expect.poll(() => member.heard, PATIENCE).toEqual(['call: Forest']);
  await member.restart();
  await raise('Lake', teams[1]);
  await member.sync.syncNow();
  await member.restart();
  await member.sync.syncNow();

  expect(member.heard).toEqual(['call: Forest', 'call: Lake']);
  expect(commander.heard).toEqual([]);
  expect(await mira.pull('alertReceipt')).toMatchObject([{ via: 'app' }, { via: 'app' }]);
});

test('an answer given without reception keeps its time, and a stand-down then turns the member back', async () => {
  const { mira, commander, member, raise } = await team();
  const alert = await raise('Forest');
  await member.sync.syncNow();
  await expect.poll(() => member.heard, PATIENCE).toHaveLength(1);

  await answerAlert(member, alert.id, member.userId, ACCEPT);
  expect(await readAlertNews(member.store, member.userId)).toEqual([]);
  const [{ answeredAt }] = await member.store.list('alertResponse');
  await member.sync.syncNow();
  expect(await mira.pull('alertResponse')).toMatchObject([{ etaMin: 15, answeredAt }]);

  await standEveryoneDown(commander, alert);
  await commander.sync.syncNow();
  await member.sync.syncNow();
  await expect.poll(() => member.heard, PATIENCE).toEqual(['call: Forest', 'standDown: Forest']);
});

test('whoever accepted without reception is told if the alert had closed', async () => {
  const { mira, member, raise } = await team();
  const alert = await raise('Forest');
  await member.sync.syncNow();
  await mira.put('alert', { ...alert, status: 'closed' });

  await answerAlert(member, alert.id, member.userId, ACCEPT);
  await member.sync.syncNow();

  await expect.poll(() => member.heard.at(-1), PATIENCE).toBe('tooLate: Forest');
});

test('an alert that was over before the device heard of it, or is a day old, wakes nobody', async () => {
  const { mira, commander, member, raise } = await team();
  const alert = await raise('Forest');
  await standEveryoneDown(commander, alert);
  await commander.sync.syncNow();
  await mira.put('alert', { ...alert, id: undefined, createdAt: Date.now() - 25 * 3_600_000 });

  await member.sync.syncNow();

  expect(await member.store.count('alert')).toBe(2);
  expect(await readAlertNews(member.store, member.userId)).toEqual([]);
});
