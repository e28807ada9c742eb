import { circleOutline } from '@bringsel/core';
import { describe, expect, it } from 'vitest';
import { serverForTests } from '../../test/server-for-tests';
import { grantPremium, revokePremium } from '../billing';

const server = await serverForTests();

const polygon = circleOutline({ lat: 49.487, lon: 8.466 }, 200);
const pattern = { areaName: 'North', kind: 'parallel', directionDeg: 45, spacingM: 25 };
const planOf = (owner, fields = {}) => ({
  ownerId: owner.id,
  name: 'Forest',
  areas: [{ name: 'North', polygon }],
  ...fields,
});
const refusalOf = async (user, plan) => (await user.tryPut('mapPlan', plan)).refusal?.code;

describe('patterns', () => {
  it('arrive when they were drawn without reception, and Premium has ended since', async () => {
    const anna = await server.addUser();
    await grantPremium(server.context, anna.id);
    const plan = await anna.put('mapPlan', planOf(anna));
    await revokePremium(server.context, anna.id);
    await anna.put('mapPlan', { ...plan, patterns: [pattern] });
    expect(await anna.pull('mapPlan')).toMatchObject([{ patterns: [pattern] }]);
  });

  it('are held to their limits', async () => {
    const anna = await server.addUser();
    const areas = [{ name: 'North', polygon: circleOutline(polygon[0], 30_000) }];
    expect(await refusalOf(anna, planOf(anna, { patterns: [{ ...pattern, spacingM: 2 }] }))).toBe(
      'invalid_input',
    );
    expect(await refusalOf(anna, planOf(anna, { areas, patterns: [pattern] }))).toBe('too_many_lines');
  });
});

it('shows a shared plan with its pattern to members, who cannot change it', async () => {
  const [anna, ben, stranger] = [
    await server.addUser(),
    await server.addUser('Ben'),
    await server.addUser('Eve'),
  ];
  const { id: orgId } = await server.addOrganization([[anna, 'admin'], [ben]]);
  const personal = await anna.put('mapPlan', planOf(anna, { patterns: [pattern] }));
  expect(await ben.pull('mapPlan')).toEqual([]);

  const shared = await anna.put('mapPlan', { ...personal, orgId });
  expect(await ben.pull('mapPlan')).toMatchObject([{ patterns: [pattern] }]);
  expect(await stranger.pull('mapPlan')).toEqual([]);
  expect(await refusalOf(ben, { ...shared, name: 'Mine' })).toBe('forbidden');

  await anna.put('mapPlan', { ...shared, orgId: null });
  expect(await ben.pull('mapPlan')).toEqual([]);
});
