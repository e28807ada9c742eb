import { randomUUID } from 'node:crypto';
import { wholeDayPeriod } from '@bringsel/core';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { apiClient } from '../../test/api-client';
import { serverForTests } from '../../test/server-for-tests';
import { reservationTable } from '../db/schema';

const server = await serverForTests();
const second = await serverForTests({ beside: server });
const [admin, anna, paul] = [
  await server.addUser('Lena'),
  await server.addUser('Anna'),
  await server.addUser('Paul'),
];
const { id: orgId } = await server.addOrganization([[admin, 'admin'], [anna], [paul]]);

const addVan = (fields = {}) => admin.put('equipment', { orgId, name: 'Van', kind: 'vehicle', ...fields });
const june = (first, last) => wholeDayPeriod(`2090-06-0${first}`, `2090-06-0${last}`, 'Europe/Berlin');
const reserve = (user, item, period) =>
  user.tryPut('reservation', { equipmentId: item.id, userId: user.id, ...period });
const reservationsOf = ({ id }) => server.context.records.reader().find('reservation', { equipmentId: id });

test('an overlap is refused with who holds the item and when', async () => {
  const van = await addVan();
  await reserve(anna, van, june(1, 3));

  for (const period of [june(2, 4), june(3, 3), june(2, 2)]) {
    expect((await reserve(paul, van, period)).refusal).toMatchObject({
      code: 'reservation_overlap',
      details: { item: 'Van', holder: 'Anna', firstDay: '2090-06-01', lastDay: '2090-06-03' },
    });
  }
  expect((await reserve(paul, van, june(4, 5))).refusal).toBeUndefined();
  expect((await reserve(paul, await addVan(), june(1, 3))).refusal).toBeUndefined();
});

test('a reservation can move over its own days but not over another, and a cancelled one frees the item', async () => {
  const van = await addVan();
  const { record: annas } = await reserve(anna, van, june(1, 3));
  const { record: pauls } = await reserve(paul, van, june(6, 7));

  const moved = await anna.put('reservation', { ...annas, ...june(2, 5) });
  expect((await anna.tryPut('reservation', { ...moved, ...june(2, 6) })).refusal.code).toBe(
    'reservation_overlap',
  );
  expect((await anna.tryDelete('reservation', pauls)).refusal.code).toBe('forbidden');
  await admin.tryDelete('reservation', pauls);
  expect(await anna.put('reservation', { ...moved, ...june(2, 6) })).toMatchObject({ lastDay: '2090-06-06' });
});

test('of twenty simultaneous overlapping reservations on two servers, exactly one wins', async () => {
  const rivals = await Promise.all(range(20).map((index) => server.addUser(`Rival ${index}`)));
  const team = await server.addOrganization([[admin, 'admin'], ...rivals.map((rival) => [rival])]);
  const van = await addVan({ orgId: team.id });

  const results = await Promise.all(
    rivals.map((rival, index) => {
      const client = { ...rival, ...apiClient([server, second][index % 2].url, rival.token) };
      return reserve(client, van, june(1 + (index % 5), 5 + (index % 4)));
    }),
  );

  const stored = await reservationsOf(van);
  expect(stored).toHaveLength(1);
  const winner = rivals.find(({ id }) => id === stored[0].userId);
  expect(results.flatMap(({ refusal }) => refusal?.details.holder ?? [])).toEqual(
    Array(19).fill(winner.displayName),
  );
});

test('PostgreSQL itself lets only one of twenty overlapping rows in', async () => {
  const van = await addVan();
  const insert = (period) =>
    server.context.db.insert(reservationTable).values({
      id: randomUUID(),
      updatedAt: 1,
      equipmentId: van.id,
      userId: anna.id,
      purpose: '',
      ...period,
    });

  await Promise.allSettled(range(20).map(() => insert(june(1, 3))));

  expect(await reservationsOf(van)).toHaveLength(1);
  await expect(insert(june(3, 4))).rejects.toMatchObject({
    cause: { constraint: 'reservations_never_overlap' },
  });
});

test.each(['repair', 'retired'])(
  'an item whose status is %s cannot be reserved, though it can be handed back early',
  async (status) => {
    const van = await addVan();
    const { record: held } = await reserve(anna, van, june(1, 3));
    await admin.put('equipment', { ...van, status });

    expect((await reserve(paul, van, june(5, 6))).refusal.code).toBe(`item_${status}`);
    expect((await anna.tryPut('reservation', { ...held, ...june(1, 4) })).refusal.code).toBe(
      `item_${status}`,
    );
    expect((await anna.tryPut('reservation', { ...held, ...june(1, 2) })).refusal).toBeUndefined();
  },
);

test('a period that runs backwards, for years or under other dates than it shows is refused', async () => {
  const van = await addVan();
  const codeFor = async (period) => (await reserve(anna, van, period)).refusal.code;
  expect(await codeFor(june(3, 1))).toBe('period_backwards');
  expect(await codeFor({ from: 0, to: june(1, 1).to })).toBe('period_too_long');
  expect(await codeFor({ ...june(1, 9), lastDay: '2090-06-02' })).toBe('invalid_input');
});

test('a member who is removed no longer holds equipment or fills a duty, and their past stays', async () => {
  const leaver = await server.addUser();
  const team = await server.addOrganization([[admin, 'admin'], [leaver]]);
  const van = await addVan({ orgId: team.id });
  const { record: past } = await reserve(leaver, van, { from: 1000, to: 2000 });
  await reserve(leaver, van, june(1, 3));
  const slot = await admin.put('dutySlot', {
    orgId: team.id,
    title: 'On call',
    start: june(1, 1).from,
    end: june(1, 1).to,
  });
  await leaver.put('dutySignup', { slotId: slot.id, userId: leaver.id });

  const seat = (await admin.pull('membership')).find(({ userId }) => userId === leaver.id);
  await admin.put('membership', { ...seat, status: 'removed' });

  expect(await reservationsOf(van)).toEqual([past]);
  expect(await admin.pull('dutySignup')).toEqual([]);
});
