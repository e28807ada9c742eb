import { randomUUID } from 'node:crypto';
import { MODULES, RECORD_TYPES, ROLES } from '@bringsel/core';
import { intersection, mapValues, uniq, without } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { accessTable } from '../../test/access/table';
import { trialOf } from '../../test/access/trial';
import { buildWorld, EVERYONE } from '../../test/access/world';
import { serverForTests } from '../../test/server-for-tests';

const server = await serverForTests();
const world = await buildWorld(server);
const { people, home } = world;
const table = accessTable(world.ids);
const stored = (type, id) => server.context.records.reader().get(type, id);

async function whoGetsThrough(names, attempt) {
  const passed = [];
  for (const name of names) if (await attempt(name)) passed.push(name);
  return passed;
}

/** Tries everything as each of `names`. */
async function expectRights(row, names, rights) {
  const trial = trialOf(world, row, stored);
  const found = {};
  async function attempt(...actions) {
    for (const action of actions.filter(Boolean)) found[action] = await whoGetsThrough(names, trial[action]);
  }
  if (!row.standing) await attempt('make', trial.carriesName && 'makeForAuthor');
  await trial.withSubject(() => attempt('read', row.edit && 'change', 'delete'));

  const promised = { delete: rights.change, ...rights };
  expect(found).toEqual(mapValues(found, (_, action) => intersection(names, promised[action] ?? [])));
}

test('the table has a row for every type of record', () => {
  expect(uniq(table.map(({ type }) => type)).sort()).toEqual(RECORD_TYPES.toSorted());
});

test.each(table)('$type, $what', (row) => expectRights(row, EVERYONE, row));

describe.each(MODULES)('with the %s module off', (module) => {
  const setModules = (modules) => people.admin.put('organization', { id: home.orgId, modules });
  beforeAll(() => setModules(without(MODULES, module)));
  afterAll(() => setModules(MODULES));

  test.each(table.filter((row) => row.module === module))('$type, $what', (row) =>
    expectRights(row, row.read, row.withoutModule ?? {}),
  );
});

test('switching modules off and on again has deleted nothing', async () => {
  const idByType = {
    session: home.sessionId,
    mission: home.missionId,
    dutySlot: home.slotId,
    equipment: home.equipmentId,
  };
  for (const [type, id] of Object.entries(idByType)) {
    expect(await people.handler.pull(type)).toContainEqual(expect.objectContaining({ id }));
  }
});

describe('nobody moves a record into another organization', () => {
  /** The record's links into its organization, pointed at their counterparts in `other`. */
  const linksInto = (other, record) =>
    Object.fromEntries(
      Object.entries(record).flatMap(([field, id]) => {
        const part = Object.keys(home).find((name) => home[name] === id);
        return part && field !== 'id' ? [[field, other[part]]] : [];
      }),
    );
  const linked = table.filter(
    ({ fields }) => Object.keys(linksInto(home, fields(people.handler.id))).length > 0,
  );

  test.each(linked)('$type, $what', async (row) => {
    const trial = trialOf(world, row, stored);
    const movers = uniq([row.author, ...row.change, 'otherAdmin']);
    await trial.withSubject(async (subject) => {
      const moversInto = (other) =>
        whoGetsThrough(movers, (name) => trial.move(name, linksInto(other, subject)));
      expect(await moversInto(world.foreign)).toEqual([]);
      expect(await moversInto(world.sister)).toEqual(row.portable ? [row.author] : []);
    });
  });
});

test.each(without(EVERYONE, 'admin'))('%s cannot give themselves a seat or a role', async (name) => {
  const seat = { orgId: home.orgId, userId: people[name].id, roles: ROLES, status: 'active' };
  expect((await people[name].tryPut('membership', seat)).refusal.code).toBe('forbidden');
});

test('not even an admin makes a member or a user without their consent', async () => {
  const { admin, invited, removed, otherAdmin } = people;
  for (const { id: userId } of [invited, removed, otherAdmin]) {
    const { refusal } = await admin.tryPut('membership', {
      orgId: home.orgId,
      userId,
      roles: [],
      status: 'active',
    });
    expect(refusal.code).toBe('forbidden');
  }
  const { refusal } = await admin.tryPut('user', { id: randomUUID(), displayName: 'Nobody', createdAt: 1 });
  expect(refusal.code).toBe('forbidden');
});
