import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { apiClient } from '../../test/api-client';
import { serverForTests } from '../../test/server-for-tests';

const server = await serverForTests();
const { post } = server.anonymous;

const newAddress = () => `${randomUUID()}@example.org`;
const clientOf = ({ body }) => ({ ...body.user, ...apiClient(server.url, body.token) });
const signIn = (email, password) => post('/auth/sign-in', { email, password });
const signUp = async (email, password = 'first password') =>
  clientOf(await post('/auth/sign-up', { email, password, displayName: 'Anna' }));

async function requestCode(email) {
  const reply = await post('/auth/code/request', { email });
  expect([reply.status, reply.body]).toEqual([200, {}]);
  return server.lastCodeFor(email);
}
const verify = (email, code, extra = {}) => post('/auth/code/verify', { email, code, ...extra });

describe('passwords', () => {
  test('an address ignores case and stray spaces, and a wrong password gives 401', async () => {
    const email = newAddress();
    const anna = await signUp(` ${email.toUpperCase()} `);
    expect((await signIn(email, 'first password')).body.user).toMatchObject({
      id: anna.id,
      email,
      emailConfirmed: false,
    });
    expect(await signIn(email, 'nope')).toMatchObject({ status: 401, body: { code: 'wrong_password' } });
    expect(await signIn(newAddress(), 'nope')).toMatchObject({
      status: 401,
      body: { code: 'wrong_password' },
    });
    expect(
      (await post('/auth/sign-up', { email, password: 'other password', displayName: 'B' })).status,
    ).toBe(409);
  });

  test('signing out ends the token and its socket', async () => {
    const anna = await server.addUser();
    const { closed } = await anna.connect();
    await anna.post('/auth/sign-out');
    expect((await anna.get('/api/account')).status).toBe(401);
    expect(await closed).toBe(4401);
  });

  test('no password, token or code is stored readable', async () => {
    const anna = await server.addUser();
    await requestCode(anna.email);
    const { rows } = await server.context.db.execute(sql`
      select password_hash, hash, code_hash from accounts join tokens using (user_id), sign_in_codes where user_id = ${anna.id}`);
    expect(rows[0]).toEqual({
      password_hash: expect.stringMatching(/^\$argon2id\$/),
      code_hash: expect.stringMatching(/^\$argon2id\$/),
      hash: expect.not.stringContaining(anna.token),
    });
  });

  test('guessing is stopped for a while, yet fifty people sign in from one hotspot', async () => {
    const target = await server.addUser();
    for (let guess = 0; guess < 10; guess++) await signIn(target.email, `guess ${guess}`);
    expect(await signIn(target.email, target.password)).toMatchObject({
      status: 429,
      body: { code: 'too_many_attempts' },
    });

    const team = await Promise.all(Array.from({ length: 50 }, () => server.addUser()));
    const replies = await Promise.all(team.map(({ email, password }) => signIn(email, password)));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));

    server.clock.aheadMs += 16 * 60_000;
    expect((await signIn(target.email, target.password)).status).toBe(200);
  });
});

describe('one-time codes', () => {
  test('a code works once, even for two requests at the same time', async () => {
    const { email } = await server.addUser();
    const code = await requestCode(email);
    const replies = await Promise.all([
      verify(email, code),
      verify(email, `${code.slice(0, 3)} ${code.slice(3)}`),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gives %i', async (tries, status) => {
    const { email } = await server.addUser();
    const code = await requestCode(email);
    for (let guess = 0; guess < tries; guess++) expect((await verify(email, 'wrong')).status).toBe(401);
    expect((await verify(email, code)).status).toBe(status);
  });

  test('a code lapses after ten minutes', async () => {
    const { email } = await server.addUser();
    const code = await requestCode(email);
    server.clock.aheadMs += 10 * 60_000;
    expect((await verify(email, code)).status).toBe(401);
  });

  test('a code replaces a forgotten password and ends the other sign-ins', async () => {
    const anna = await server.addUser();
    await verify(anna.email, await requestCode(anna.email), { newPassword: 'second password' });
    expect((await signIn(anna.email, 'second password')).body.user.id).toBe(anna.id);
    expect((await signIn(anna.email, anna.password)).status).toBe(401);
    expect((await anna.get('/api/account')).status).toBe(401);
  });
});

describe('an address that was never confirmed', () => {
  test('stays with whoever knows the password', async () => {
    const anna = await signUp(newAddress());
    const code = server.lastCodeFor(anna.email);
    expect((await verify(anna.email, code, { ifUnconfirmed: 'ask' })).body.code).toBe('password_needed');
    expect((await verify(anna.email, code, { password: 'a typo' })).status).toBe(401);
    expect((await verify(anna.email, code, { password: 'first password' })).body.user).toMatchObject({
      id: anna.id,
      emailConfirmed: true,
    });
  });

  test("gives its owner a fresh account, and neither sees the other's data", async () => {
    const mistyped = await signUp(newAddress());
    await mistyped.put('dog', { ownerUserId: mistyped.id, name: 'Kira' });

    const owner = clientOf(await verify(mistyped.email, await requestCode(mistyped.email)));
    await owner.put('dog', { ownerUserId: owner.id, name: 'Bodo' });
    expect(await owner.pull('dog')).toMatchObject([{ name: 'Bodo' }]);
    const returned = clientOf(await signIn(mistyped.email, 'first password'));
    expect(await returned.pull('dog')).toMatchObject([{ name: 'Kira' }]);

    const email = newAddress();
    await returned.post('/api/account/email', { email });
    const confirmed = await returned.post('/api/account/email/confirm', {
      email,
      code: server.lastCodeFor(email),
    });
    expect(confirmed.body).toMatchObject({ id: mistyped.id, email, emailConfirmed: true });
  });
});

test('moving a confirmed account to another address takes its password', async () => {
  const [anna, other] = [await server.addUser(), await server.addUser()];
  expect((await anna.post('/api/account/email', { email: newAddress() })).body.code).toBe('wrong_password');
  expect(
    (await anna.post('/api/account/email', { email: other.email, password: anna.password })).body.code,
  ).toBe('email_taken');
});
