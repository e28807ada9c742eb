import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { addPager } from '../../test/missions';
import { serverForTests } from '../../test/server-for-tests';
import { updateAccount } from '../auth/accounts';

const server = await serverForTests();
const PATIENCE = { timeout: 30_000, interval: 100 };

async function raiseAlert(fields = {}, prepare = async (_team) => {}) {
  const [mira, anna, paul] = await Promise.all(['Mira', 'Anna', 'Paul'].map((name) => server.addUser(name)));
  const organization = await server.addOrganization([[mira, 'commander', 'admin'], [anna], [paul]]);
  await prepare({ anna, paul });
  const alert = await mira.put('alert', {
    orgId: organization.id,
    title: 'Erna Vogt, 82',
    briefing: 'Has dementia',
    searchType: 'area',
    meetingPoint: { lat: 49.5, lon: 8.5 },
    createdAt: Date.now(),
    raisedById: mira.id,
    ...fields,
  });
  const answer = (user, given) =>
    user.tryPut('alertResponse', { alertId: alert.id, userId: user.id, answeredAt: Date.now(), ...given });
  return { mira, anna, paul, alert, answer };
}

/** Moves the job queue's clock on until every job has run. */
const runWaitingJobs = () =>
  vi.waitFor(async () => {
    const { db } = server.context;
    await db.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
    );
    expect((await db.execute(sql`select id from graphile_worker.jobs`)).rows).toEqual([]);
  }, PATIENCE);

const subjectsTo = (address) => server.mails.filter(({ to }) => to === address).map(({ subject }) => subject);
const linkFor = ({ email }) => server.lastMailTo(email).text.match(/http\S+/)[0];
const submit = (link, fields) => fetch(link, { method: 'POST', body: new URLSearchParams(fields) });

test('members get `alert.created`, and `alert.respond` reaches the commander as `alert.response`', async () => {
  const outsider = await (await server.addUser()).connect();
  let member;
  const { mira, anna, alert } = await raiseAlert({}, async (team) => (member = await team.anna.connect()));
  const commander = await mira.connect();
  await expect.poll(() => member.received('alert.created'), PATIENCE).toEqual([alert]);

  outsider.send('alert.respond', { alertId: alert.id, answer: 'available' });
  await expect.poll(() => outsider.received('refused'), PATIENCE).toMatchObject([{ code: 'forbidden' }]);
  member.send('alert.respond', { alertId: alert.id, answer: 'available', etaMin: 15 });

  await expect
    .poll(() => commander.received('alert.response'), PATIENCE)
    .toMatchObject([{ userId: anna.id, answer: 'available', etaMin: 15 }]);
  expect(await anna.pull('mission')).toMatchObject([{ id: alert.id, status: 'planning' }]);
  expect(outsider.received('alert.created')).toEqual([]);
});

test('an answer that the socket delivers late does not undo a newer one', async () => {
  const { mira, anna, alert, answer } = await raiseAlert();
  const { record: newer } = await answer(anna, { answer: 'unavailable' });
  const member = await anna.connect();

  member.send('alert.respond', {
    alertId: alert.id,
    answer: 'available',
    answeredAt: newer.answeredAt - 1000,
  });
  // Messages are handled in order, so the refusal of this one shows that the first is through.
  member.send('alert.respond', { alertId: anna.id, answer: 'available' });
  await expect.poll(() => member.received('refused'), PATIENCE).toHaveLength(1);

  expect(await mira.pull('alertResponse')).toEqual([newer]);
});

test('after 20 seconds, and across a restart, only the silent get a mail, which names nobody', async () => {
  await runWaitingJobs();
  const pager = '+491713920010@sms.example.org';
  const { mira, anna, paul, answer } = await raiseAlert({}, ({ paul }) => addPager(server, paul, pager));
  await answer(anna, { answer: 'unavailable' });
  const { rows } = await server.context.db.execute(
    sql`select extract(epoch from run_at - created_at)::int as seconds from graphile_worker.jobs`,
  );
  expect(rows).toEqual([{ seconds: 20 }]);

  await server.stop();
  await server.start();
  await runWaitingJobs();

  const call = ['ALERT: Area search, Rhine Valley K9'];
  expect([mira.email, anna.email, paul.email, pager].map(subjectsTo)).toEqual([
    [],
    [],
    call,
    ['Your Bringsel code', ...call],
  ]);
  expect(JSON.stringify(server.mails)).not.toMatch(/Erna|dementia/);
  expect(`${call} ${server.lastMailTo(pager).text}`.length).toBeLessThan(160);
  expect((await mira.pull('alertReceipt')).map(({ via }) => via).sort()).toEqual(['mail', 'pager']);
  expect(await mira.pull('pager')).toEqual([]);
});

test('no alert goes to an address that was never proved, and a typo leaves the proved pager in place', async () => {
  const [proved, mistyped] = ['0171@sms.example.org', '0117@sms.example.org'];
  const { anna } = await raiseAlert({}, async ({ anna }) => {
    await updateAccount(server.context.db, anna.id, { emailConfirmed: false });
    await addPager(server, anna, proved);
    await anna.post('/api/pager/code', { address: mistyped });
    await anna.post('/api/pager/code', { address: proved });
    const withOtherCode = { address: mistyped, code: server.lastCodeFor(proved) };
    expect((await anna.post('/api/pager/confirm', withOtherCode)).body.code).toBe('wrong_code');
    expect((await anna.tryPut('pager', { userId: anna.id, address: mistyped })).refusal.code).toBe(
      'forbidden',
    );
  });
  await runWaitingJobs();

  expect(subjectsTo(proved)).toContain('ALERT: Area search, Rhine Valley K9');
  expect([anna.email, mistyped].map(subjectsTo)).toEqual([[], ['Your Bringsel code']]);
});

test('opening the link answers nothing, and a press on its page does', async () => {
  const { mira, anna } = await raiseAlert();
  const dog = await anna.put('dog', { ownerUserId: anna.id, name: '<Kira>' });
  await runWaitingJobs();

  const page = await (await fetch(`${linkFor(anna)}?etaMin=15`)).text();
  expect(page).toContain('&lt;Kira&gt;');
  expect(page).not.toMatch(/Erna|dementia|49\.5/);
  expect(await mira.pull('alertResponse')).toEqual([]);

  expect((await submit(linkFor(anna), { etaMin: 'soon' })).status).toBe(400);
  expect(await (await submit(linkFor(anna), { etaMin: '15', dogId: dog.id })).text()).toMatch(
    /you are coming.*49\.5/s,
  );
  expect(await mira.pull('alertResponse')).toMatchObject([
    { userId: anna.id, etaMin: 15, dogName: '<Kira>' },
  ]);

  await submit(linkFor(anna), { answer: 'unavailable', dogId: dog.id });
  expect(await mira.pull('alertResponse')).toMatchObject([
    { answer: 'unavailable', etaMin: null, dogId: null },
  ]);
});

test('a link stops working when it is cut off, its member is removed, its alert closes or it grows old', async () => {
  const { mira, anna, paul, alert } = await raiseAlert();
  await runWaitingJobs();
  const accept = (link) => submit(link, { etaMin: '15' });

  expect((await accept(linkFor(anna).slice(0, -1))).status).toBe(404);
  const seat = (await mira.pull('membership')).find(({ userId }) => userId === paul.id);
  await mira.put('membership', { ...seat, status: 'removed' });
  expect((await accept(linkFor(paul))).status).toBe(404);
  await mira.put('alert', { ...alert, status: 'closed' });
  expect(await (await accept(linkFor(anna))).text()).toContain('This alert is closed');
  expect(await mira.pull('alertResponse')).toEqual([]);

  server.clock.aheadMs = 73 * 3_600_000;
  const expired = await fetch(linkFor(anna));
  server.clock.aheadMs = 0;
  expect(expired.status).toBe(404);
});

test("an exercise says so, in the member's language", async () => {
  const { anna } = await raiseAlert({ exercise: true }, async ({ anna }) => {
    const profile = (await anna.pull('user')).find(({ id }) => id === anna.id);
    await anna.put('user', { ...profile, language: 'de' });
  });
  await runWaitingJobs();
  expect(subjectsTo(anna.email)).toEqual(['ÜBUNG: Flächensuche, Rhine Valley K9']);
});

test('a mail that could not be sent is tried again, unless its member has answered meanwhile', async () => {
  const send = vi
    .spyOn(server.context.mailer, 'send')
    .mockRejectedValue(new Error('The mail server is down'));
  const { mira, anna, paul, answer } = await raiseAlert();
  const jobsDone = runWaitingJobs();
  await expect.poll(() => send.mock.calls.map(([{ to }]) => to), PATIENCE).toContain(paul.email);
  expect(await mira.pull('alertReceipt')).toEqual([]);

  await answer(anna, { answer: 'available' });
  const attempts = send.mock.calls.length;
  await expect.poll(() => send.mock.calls.length, PATIENCE).toBeGreaterThan(attempts + 1);
  send.mockRestore();
  await jobsDone;

  expect([anna, paul].map(({ email }) => subjectsTo(email).length)).toEqual([0, 1]);
});

test('a stand-down is mailed to all who may have set off', async () => {
  const { mira, anna, paul, alert, answer } = await raiseAlert();
  await answer(anna, { answer: 'available', etaMin: 30 });
  await runWaitingJobs();
  const link = linkFor(paul);

  await mira.put('alert', { ...alert, status: 'closed', stoodDownAt: Date.now() });
  await runWaitingJobs();

  const standDown = 'STAND DOWN: Area search, Rhine Valley K9';
  expect([anna, paul, mira].map(({ email }) => subjectsTo(email))).toEqual([
    [standDown],
    [expect.stringMatching(/^ALERT/), standDown],
    [],
  ]);
  expect(await (await fetch(link)).text()).toContain('turn back');
  expect((await answer(anna, { answer: 'available', etaMin: 5 })).refusal.code).toBe('alert_closed');
});

test('an alert that is stood down within the 20 seconds wakes nobody', async () => {
  const { mira, anna, paul, alert, answer } = await raiseAlert();
  await answer(anna, { answer: 'unavailable' });
  await mira.put('alert', { ...alert, status: 'closed', stoodDownAt: Date.now() });
  await runWaitingJobs();
  expect([anna.email, paul.email].flatMap(subjectsTo)).toEqual([]);
});

test('a closed alert takes news only from those on their way, and a late edit does not reopen it', async () => {
  const { mira, anna, paul, alert, answer } = await raiseAlert();
  await answer(anna, { answer: 'available', etaMin: 15 });
  await mira.put('alert', { ...alert, status: 'closed' });

  expect((await answer(paul, { answer: 'available' })).refusal.code).toBe('alert_closed');
  expect((await answer(anna, { answer: 'available', etaMin: 45 })).record.etaMin).toBe(45);
  expect(await mira.put('alert', { ...alert, title: 'Corrected' })).toMatchObject({
    title: 'Corrected',
    status: 'closed',
  });
});

test("the alert follows its mission's meeting point, and closes with it", async () => {
  const { mira, anna } = await raiseAlert();
  const meetingPoint = { lat: 50, lon: 9 };
  const [mission] = await mira.pull('mission');
  await mira.put('mission', { ...mission, meetingPoint, status: 'closed', closedAt: Date.now() });
  expect(await anna.pull('alert')).toMatchObject([{ meetingPoint, status: 'closed' }]);
});

test('an alert can be deleted only after its mission', async () => {
  const { mira, anna, alert, answer } = await raiseAlert();
  await answer(anna, { answer: 'available' });
  expect((await mira.tryDelete('alert', alert)).refusal.code).toBe('alert_in_use');

  await mira.tryDelete('mission', (await mira.pull('mission'))[0]);
  await mira.tryDelete('alert', (await mira.pull('alert'))[0]);
  expect(await anna.pull('alert')).toEqual([]);
});

test("only a commander answers for another, under their own name, and nobody brings another's dog", async () => {
  const { mira, anna, paul, alert, answer } = await raiseAlert();
  const forAnna = { userId: anna.id, answer: 'available' };
  const dog = await anna.put('dog', { ownerUserId: anna.id, orgId: alert.orgId, name: 'Kira' });

  expect((await answer(paul, { ...forAnna, enteredById: paul.id })).refusal.code).toBe('forbidden');
  expect((await answer(paul, { answer: 'available', dogId: dog.id })).refusal.code).toBe('forbidden');
  expect((await answer(mira, forAnna)).refusal.code).toBe('forbidden');
  expect((await answer(mira, { ...forAnna, enteredById: mira.id, dogId: dog.id })).refusal).toBeUndefined();
});
