import { randomUUID } from 'node:crypto';
import { FREE_TIER } from '@bringsel/core';
import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { certificateChain } from '../../test/certificate-chain';
import { startLoopbackStores } from '../../test/loopback-stores';
import { serverForTests } from '../../test/server-for-tests';
import { hasPremium, requirePremium } from './entitlements';
import { checkDueSubscriptions } from './routine-checks';

const DAY = 86_400_000;
const loopback = await startLoopbackStores();
const server = await serverForTests({ services: { stores: loopback.stores } });
afterAll(loopback.close);
afterEach(() => {
  server.clock.aheadMs = 0;
  loopback.outage.active = false;
});

const inDays = (days) => Date.now() + days * DAY;
const skipToDay = (day) => (server.clock.aheadMs = day * DAY);
const present = async (user, proof) => (await user.post('/api/billing/purchases', proof)).body;
const entitlementOf = async (user) => (await user.get('/api/billing/entitlement')).body;
const passesGate = (user) => hasPremium(server.context.db, user.id, server.context.now());
const deliver = (store, body) => server.anonymous.post(`/api/billing/notifications/${store}`, body);
const notify = async (sale) => deliver(sale.proof.store, await loopback.notificationOf(sale));

async function buyer(store, terms = {}) {
  const user = await server.addUser();
  return { user, sale: await loopback.sell(store, { buyerId: user.id, paidUntil: inDays(30), ...terms }) };
}

async function subscriber(store) {
  const { user, sale } = await buyer(store);
  expect(await present(user, sale.proof)).toMatchObject({ premium: true });
  return { user, sale };
}

describe.each(['apple', 'google'])('a subscription from %s', (store) => {
  it('grants Premium, and tells the open apps', async () => {
    const { user, sale } = await buyer(store, { productId: 'premium_yearly' });
    const browser = await user.connect();
    await expect(requirePremium(server.context.db, user.id, Date.now())).rejects.toMatchObject({
      status: 402,
    });

    const granted = {
      premium: true,
      expiresAt: sale.paidUntil,
      source: store,
      plan: 'yearly',
      renewal: 'automatic',
    };
    expect(await present(user, sale.proof)).toEqual(granted);
    expect(await present(user, sale.proof)).toEqual(granted);
    expect(await passesGate(user)).toBe(true);
    await expect.poll(() => browser.received('entitlement.changed')).toHaveLength(1);
  });

  it('follows a renewal that no notification reported', async () => {
    const { user, sale } = await subscriber(store);
    sale.paidUntil = inDays(60);
    skipToDay(40);
    expect(await entitlementOf(user)).toMatchObject({ premium: true, expiresAt: sale.paidUntil });
  });

  it('runs to the end of what was paid once it is cancelled', async () => {
    const { user, sale } = await subscriber(store);
    sale.state = 'cancelled';
    expect((await notify(sale)).status).toBe(200);
    expect(await entitlementOf(user)).toMatchObject({ premium: true, renewal: 'none' });
    skipToDay(31);
    expect(await passesGate(user)).toBe(false);
  });

  it('lasts through the grace period, stops on hold and comes back with the payment', async () => {
    const { user, sale } = await subscriber(store);
    Object.assign(sale, { state: 'grace', graceUntil: inDays(46) });
    skipToDay(31);
    expect(await entitlementOf(user)).toMatchObject({
      premium: true,
      renewal: 'overdue',
      expiresAt: sale.graceUntil,
    });

    sale.state = 'onHold';
    skipToDay(47);
    expect(await entitlementOf(user)).toEqual(FREE_TIER);

    Object.assign(sale, { state: 'active', graceUntil: undefined, paidUntil: inDays(80) });
    skipToDay(50);
    await checkDueSubscriptions(server.context);
    expect(await passesGate(user)).toBe(true);
  });

  it('ends with a refund, which neither the old receipt nor an old notification undoes', async () => {
    const { user, sale } = await subscriber(store);
    const oldNotification = await loopback.notificationOf(sale);
    sale.state = 'refunded';
    await notify(sale);
    expect(await passesGate(user)).toBe(false);

    expect(await present(user, sale.proof)).toEqual(FREE_TIER);
    await deliver(store, oldNotification);
    expect(await passesGate(user)).toBe(false);
  });

  it('ends within a day of a refund that no notification reported', async () => {
    const { user, sale } = await subscriber(store);
    sale.state = 'refunded';
    skipToDay(1.1);
    await checkDueSubscriptions(server.context);
    expect(await passesGate(user)).toBe(false);
  });

  it('grants nothing once expired, or for another product', async () => {
    const expired = await buyer(store, { state: 'expired', paidUntil: inDays(-1) });
    expect(await present(expired.user, expired.sale.proof)).toEqual(FREE_TIER);
    const other = await buyer(store, { productId: 'dog_biscuits' });
    expect(await present(other.user, other.sale.proof)).toMatchObject({ code: 'receipt_invalid' });
  });

  it('serves only its buyer, whoever presents it first', async () => {
    const { user, sale } = await buyer(store);
    const other = await server.addUser();
    expect(await present(other, sale.proof)).toMatchObject({ code: 'purchase_of_other_account' });
    expect(await present(user, sale.proof)).toMatchObject({ premium: true });
    expect(await present(other, sale.proof)).toMatchObject({ code: 'purchase_of_other_account' });

    const ofStranger = await loopback.sell(store, { buyerId: randomUUID(), paidUntil: inDays(30) });
    expect(await present(other, ofStranger.proof)).toMatchObject({ code: 'purchase_of_other_account' });
    expect(await entitlementOf(other)).toEqual(FREE_TIER);
  });

  it('binds a code that was redeemed in the store to one account', async () => {
    const sale = await loopback.sell(store, { paidUntil: inDays(30) });
    const users = [await server.addUser(), await server.addUser(), await server.addUser()];
    await Promise.all(users.map((user) => present(user, sale.proof)));
    expect((await Promise.all(users.map(passesGate))).filter(Boolean)).toHaveLength(1);
  });

  it('reaches its buyer by notification if the app never reports it', async () => {
    const { user, sale } = await buyer(store);
    await notify(sale);
    expect(await passesGate(user)).toBe(true);
  });

  it('is not granted while the store is down, and a due renewal is trusted for three days', async () => {
    const paying = await subscriber(store);
    const { user, sale } = await buyer(store);
    loopback.outage.active = true;
    expect(await present(user, sale.proof)).toMatchObject({ code: 'store_unavailable' });
    expect((await notify(sale)).status).toBe(503);
    expect(await passesGate(user)).toBe(false);

    skipToDay(32);
    expect(await entitlementOf(paying.user)).toMatchObject({ premium: true });
    skipToDay(34);
    expect(await entitlementOf(paying.user)).toEqual(FREE_TIER);
  });

  it('refuses any other text as a receipt or notification', async () => {
    const user = await server.addUser();
    const texts = fc.oneof(
      fc.string({ unit: 'binary', minLength: 1 }),
      fc.constantFrom('..', '../..', 'a.b.c', 'e30.e30.', 'a?b#c'),
    );
    const property = fc.asyncProperty(texts, async (text) => {
      expect(await present(user, { store, receipt: text })).toMatchObject({ code: 'receipt_invalid' });
      const reply = await deliver(store, { signedPayload: text, message: { data: text } });
      expect(reply.body).toMatchObject({ code: 'receipt_invalid' });
    });
    await fc.assert(property, { seed: 4, numRuns: 40 });
  });
});

describe("Apple's signature", () => {
  const { chain } = loopback;
  const signedWith = (flaws) => async (content) =>
    (await certificateChain({ under: chain, ...flaws })).sign(content);
  const forgeries = {
    'a root of its own': async (content) => (await certificateChain()).sign(content),
    'a leaf that the intermediate did not issue': async (content) => {
      const other = await certificateChain();
      return other.sign(content, { x5c: [other.x5c[0], ...chain.x5c.slice(1)] });
    },
    'the right chain and another key': async (content) =>
      (await certificateChain()).sign(content, { x5c: chain.x5c }),
    'a chain of two': (content) => chain.sign(content, { x5c: chain.x5c.slice(0, 2) }),
    "a developer's leaf": signedWith({ leaf: { oid: undefined } }),
    'an unmarked intermediate': signedWith({ intermediate: { oid: undefined } }),
    'an intermediate that is no authority': signedWith({ intermediate: { ca: false } }),
    'an expired leaf': signedWith({ leaf: { notAfter: new Date('2021-01-01') } }),
    'another app': (content) => chain.sign({ ...content, bundleId: 'org.example' }),
    'a test purchase': (content) => chain.sign({ ...content, environment: 'Sandbox' }),
  };

  it.each(Object.keys(forgeries))('is refused with %s', async (flaw) => {
    const { user, sale } = await buyer('apple');
    const receipt = await forgeries[flaw](loopback.transactionOf(sale));
    expect(await present(user, { store: 'apple', receipt })).toMatchObject({ code: 'receipt_invalid' });
    expect(await passesGate(user)).toBe(false);
  });

  it('is accepted from a new signer under the same root', async () => {
    const { user, sale } = await buyer('apple');
    const receipt = await signedWith({})(loopback.transactionOf(sale));
    expect(await present(user, { store: 'apple', receipt })).toMatchObject({ premium: true });
  });

  it('is all that a test notification needs', async () => {
    const signedPayload = await chain.sign({ notificationType: 'TEST', data: {} });
    expect((await deliver('apple', { signedPayload })).status).toBe(200);
  });
});

describe('Google Play', () => {
  it('is told that a purchase was granted', async () => {
    expect((await subscriber('google')).sale.acknowledged).toBe(true);
  });

  it.each(['pending', 'paused'])('grants nothing while a subscription is %s', async (state) => {
    const { user, sale } = await buyer('google', { state });
    expect(await present(user, sale.proof)).toEqual(FREE_TIER);
    expect(sale.acknowledged).toBe(false);
  });

  it('retires the subscription that a new one replaces', async () => {
    const first = await subscriber('google');
    const { user, sale } = await buyer('google', { replaces: first.sale.id });
    await present(user, sale.proof);
    expect([await passesGate(first.user), await passesGate(user)]).toEqual([false, true]);
  });
});

it('lets no synced record set an entitlement', async () => {
  const user = await server.addUser();
  for (const type of ['entitlement', 'subscription']) {
    const record = { id: randomUUID(), updatedAt: Date.now(), userId: user.id, premium: true };
    const { body } = await user.post('/api/sync', {
      changes: [{ changeId: randomUUID(), type, op: 'put', record }],
    });
    expect(body.results[0].refusal.code).toBe('unknown_type');
  }
  const [profile] = await user.pull('user');
  await user.put('user', { ...profile, premium: true });
  expect(await entitlementOf(user)).toEqual(FREE_TIER);
});
