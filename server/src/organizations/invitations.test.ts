import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { apiClient } from '../../test/api-client';
import { serverForTests } from '../../test/server-for-tests';

const server = await serverForTests();
afterEach(() => void (server.clock.aheadMs = 0));

const newAddress = () => `${randomUUID()}@example.org`;
const preview = (code) => server.anonymous.post('/api/invitations/preview', { code });
const accept = (user, code) => user.post('/api/invitations/accept', { code });

async function newTeam(...others) {
  const admin = await server.addUser('Lena Brandt');
  const { id: orgId } = await server.addOrganization([[admin, 'admin'], ...others]);
  const send = (emails, { by = admin, roles = [] } = {}) =>
    by.post(`/api/organizations/${orgId}/invitations`, { emails, roles });

  async function invite(email = newAddress(), options = {}) {
    const earlier = server.lastMailTo(email);
    expect((await send([email], options)).status).toBe(200);
    await vi.waitUntil(() => server.lastMailTo(email) !== earlier, { timeout: 30_000 });
    return server.lastMailTo(email).text.match(/\/invite\/(\S+)/)[1];
  }
  return { admin, orgId, send, invite };
}

test('the mailed link shows who invites, survives sign-up and works once', async () => {
  const { admin, orgId, invite } = await newTeam();
  const email = newAddress();
  const code = await invite(email, { roles: ['trainer'] });
  expect(server.lastMailTo(email)).toMatchObject({
    subject: 'Lena Brandt invites you to Rhine Valley K9',
    text: expect.stringContaining(`${server.url}/invite/${code}`),
  });
  expect((await preview(code)).body).toEqual({
    orgId,
    organizationName: 'Rhine Valley K9',
    inviterName: 'Lena Brandt',
    email,
    roles: ['trainer'],
  });

  const { body } = await server.anonymous.post('/auth/sign-up', {
    email,
    password: 'a long walk',
    displayName: 'Jonas',
  });
  const jonas = apiClient(server.url, body.token);
  expect(await jonas.pull('organization')).toEqual([]);
  expect((await accept(jonas, code.toLowerCase())).body).toEqual({ orgId });

  expect(await jonas.pull('membership')).toContainEqual(
    expect.objectContaining({ userId: body.user.id, roles: ['trainer'], status: 'active' }),
  );
  expect((await jonas.get('/api/account')).body.emailConfirmed).toBe(true);
  expect(await admin.pull('invitation')).toEqual([]);
  expect((await accept(await server.addUser(), code)).body.code).toBe('invitation_unknown');
});

test('an invitation to another address confirms nothing, so its holder must confirm before joining', async () => {
  const code = await (await newTeam()).invite();
  const email = newAddress();
  const { body } = await server.anonymous.post('/auth/sign-up', {
    email,
    password: 'a long walk',
    displayName: 'Jo',
  });
  const jo = apiClient(server.url, body.token);
  expect((await accept(jo, code)).body.code).toBe('address_unconfirmed');

  await jo.post('/api/account/email/confirm', { email, code: server.lastCodeFor(email) });
  expect((await accept(jo, code)).status).toBe(200);
});

test('of several people with the same code, one joins', async () => {
  const code = await (await newTeam()).invite();
  const people = await Promise.all([1, 2, 3, 4].map(() => server.addUser()));
  const replies = await Promise.all(people.map((person) => accept(person, code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404]);
});

test('an invitation ends when it is replaced, revoked or two weeks old', async () => {
  const { admin, invite } = await newTeam();
  const anna = await server.addUser();
  const [replaced, revoked] = [await invite(anna.email), await invite(anna.email)];
  expect((await accept(anna, replaced)).status).toBe(404);

  const [open, ...more] = await admin.pull('invitation');
  expect(more).toEqual([]);
  await admin.tryDelete('invitation', open);
  expect((await accept(anna, revoked)).status).toBe(404);

  const aged = await invite(anna.email);
  server.clock.aheadMs = 14 * 86_400_000;
  expect((await accept(anna, aged)).body.code).toBe('invitation_expired');
  expect(await anna.pull('organization')).toEqual([]);
});

test('members are not invited again, and gain no role from an invitation', async () => {
  const anna = await server.addUser();
  const { send, invite } = await newTeam([anna]);
  const email = newAddress();
  expect((await send([anna.email.toUpperCase(), email, email])).body).toEqual({
    invited: [email],
    alreadyMembers: [anna.email],
  });

  const code = await invite(newAddress(), { roles: ['admin'] });
  await accept(anna, code);
  expect(await anna.pull('membership')).toContainEqual(
    expect.objectContaining({ userId: anna.id, roles: [] }),
  );
  expect((await preview(code)).status).toBe(200);
});

test('only an admin with a confirmed address invites, and only real addresses', async () => {
  const [leader, outsider] = [await server.addUser(), (await newTeam()).admin];
  const { body } = await server.anonymous.post('/auth/sign-up', {
    email: newAddress(),
    password: 'a long walk',
    displayName: 'New',
  });
  const unconfirmed = { id: body.user.id, ...apiClient(server.url, body.token) };
  const { admin, send } = await newTeam([leader, 'trainer', 'commander'], [unconfirmed, 'admin']);

  const replies = [
    await send([newAddress()], { by: leader }),
    await send([newAddress()], { by: outsider }),
    await send([newAddress()], { by: unconfirmed }),
    await send([newAddress(), 'anna@']),
    await send(Array.from({ length: 101 }, newAddress)),
  ];
  expect(replies.map((reply) => reply.body.code)).toEqual([
    'forbidden',
    'forbidden',
    'address_unconfirmed',
    'invalid_input',
    'invalid_input',
  ]);
  expect(await admin.pull('invitation')).toEqual([]);
});

test('a removed admin cannot come back by an invitation of their own, but can by a new one', async () => {
  const paul = await server.addUser();
  const { admin, orgId, invite } = await newTeam([paul, 'admin']);
  const own = await invite(newAddress(), { by: paul, roles: ['admin'] });
  await admin.put('membership', { orgId, userId: paul.id, status: 'removed' });
  expect((await accept(paul, own)).status).toBe(404);

  await accept(paul, await invite(paul.email));
  expect(await paul.pull('membership')).toContainEqual(
    expect.objectContaining({ userId: paul.id, roles: [], status: 'active' }),
  );
});

test("the mail is in the invitee's language, and outlasts a mail server that is down", async () => {
  const { invite } = await newTeam();
  const greta = await server.addUser();
  await greta.put('user', { id: greta.id, language: 'de' });
  const { mailer } = server.context;
  const send = mailer.send;
  const outage = vi.spyOn(mailer, 'send').mockImplementation((mail) => {
    if (mail.to !== greta.email) return send(mail);
    outage.mockRestore();
    return Promise.reject(new Error('Connection refused'));
  });

  expect((await accept(greta, await invite(greta.email))).status).toBe(200);
  expect(server.lastMailTo(greta.email).subject).toBe('Lena Brandt lädt dich zu Rhine Valley K9 ein');
});
