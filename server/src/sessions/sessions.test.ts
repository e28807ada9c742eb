import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForTests } from '../../test/server-for-tests';
import { runJobsNow } from '../../test/waiting-jobs';

const server = await serverForTests();
const HOUR = 3_600_000;
const START = Date.parse('2099-07-07T16:00Z');

async function plannedSession(fields = () => ({})) {
  const people = {};
  for (const name of ['trainer', 'coming', 'silent', 'declined']) people[name] = await server.addUser();
  const { trainer, coming, silent, declined } = people;
  const { id: orgId } = await server.addOrganization([
    [trainer, 'trainer', 'admin'],
    [coming],
    [silent],
    [declined],
  ]);
  let session = await trainer.put('session', {
    orgId,
    title: 'Night search',
    place: 'Forest lodge',
    start: START,
    end: START + 3 * HOUR,
    ...fields(people),
  });
  for (const user of [coming, declined])
    await user.put('sessionAnswer', { sessionId: session.id, userId: user.id, attending: user === coming });

  return {
    ...people,
    session,
    change: async (patch) => (session = await trainer.put('session', { ...session, ...patch })),
    async deliver() {
      server.mails.length = 0;
      await runJobsNow(server, 'mail_session_news');
      const nameOf = (address) => Object.keys(people).find((name) => people[name].email === address);
      return server.mails.map(({ to, subject }) => `${nameOf(to)}: ${subject.split(':')[0]}`).sort();
    },
  };
}

test("calling off mails those who might come, in their language and by the team's clock", async () => {
  const { coming, silent, session, change, deliver } = await plannedSession();
  await silent.put('user', { id: silent.id, language: 'de' });
  await change({ cancelled: true });

  expect(await deliver()).toEqual(['coming: Called off', 'silent: Fällt aus']);
  expect(server.lastMailTo(silent.email).subject).toBe(
    'Fällt aus: Night search, Dienstag, 7. Juli 2099 um 18:00',
  );
  expect(server.lastMailTo(coming.email).text).toContain(`${server.url}/sessions/${session.id}`);

  await change({ cancelled: false });
  expect(await deliver()).toEqual(['coming: On again', 'silent: Findet doch statt']);
});

test('several corrections make one mail, which also reaches those who declined', async () => {
  const { coming, change, deliver } = await plannedSession();
  await change({ start: START + HOUR });
  await change({ start: START + 2 * HOUR, place: 'Quarry' });

  expect(await deliver()).toEqual(['coming: Moved', 'declined: Moved', 'silent: Moved']);
  expect(server.lastMailTo(coming.email).text).toMatch(
    /20:00\nMeeting point: Quarry\n\nBefore:\n.*18:00\nMeeting point: Forest lodge/,
  );
});

test('Undo, new notes, a first map point and a past session mail nobody', async () => {
  const { change, deliver } = await plannedSession();
  await change({ cancelled: true });
  await change({ cancelled: false });
  await change({ notes: 'Bring a lamp', meetingPoint: { lat: 49.5, lon: 8.4 } });
  const past = await plannedSession(() => ({ start: HOUR, end: 2 * HOUR }));
  await past.change({ cancelled: true });
  expect(await deliver()).toEqual([]);
});

test('deleting tells a guest who said yes, and nobody who was not asked', async () => {
  const { trainer, session, deliver } = await plannedSession(({ declined }) => ({
    participantIds: [declined.id],
  }));
  await trainer.tryDelete('session', session);
  expect(await deliver()).toEqual(['coming: Called off']);
});

test('a mail server that was down delivers only the latest news, and none to a removed member', async () => {
  const { trainer, silent, session, change, deliver } = await plannedSession();
  const outage = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('Connection refused'));
  onTestFinished(() => outage.mockRestore());
  await change({ start: START + HOUR });
  expect(await deliver()).toEqual([]);
  await change({ cancelled: true });
  await trainer.put('membership', { orgId: session.orgId, userId: silent.id, status: 'removed' });
  outage.mockRestore();

  expect(await deliver()).toEqual(['coming: Called off', 'declined: Called off']);
});
