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

async function premiumUser(until = null) {
  const user = await server.addUser();
  await grantPremium(server.context, user.id, until);
  return user;
}

describe('patterns', () => {
  it('need Premium, and the rest of a plan does not', async () => {
    const anna = await server.addUser();
    const plan = await anna.put('mapPlan', planOf(anna));
    expect(await refusalOf(anna, { ...plan, patterns: [pattern] })).toBe('premium_required');
    expect(await anna.pull('mapPlan')).toMatchObject([{ patterns: [] }]);
  });

  it('stay after Premium ends and follow their area, but can be neither changed nor doubled', async () => {
    const anna = await premiumUser();
    const plan = await anna.put('mapPlan', planOf(anna, { patterns: [pattern] }));
    await revokePremium(server.context, anna.id);
    const areas = ['Ridge', 'Valley'].map((name) => ({ name, polygon: polygon.slice(5) }));
    const [onRidge, onValley] = areas.map(({ name }) => ({ ...pattern, areaName: name }));

    expect(await refusalOf(anna, { ...plan, areas, patterns: [onRidge] })).toBeUndefined();
    expect(await refusalOf(anna, { ...plan, areas, patterns: [{ ...onRidge, spacingM: 30 }] })).toBe(
      'premium_required',
    );
    expect(await refusalOf(anna, { ...plan, areas, patterns: [onRidge, onValley] })).toBe('premium_required');
  });

  it('arrive when they were drawn without reception before Premium ended', async () => {
    const anna = await premiumUser(Date.now() - 60_000);
    const drawn = (drawnAt) => planOf(anna, { patterns: [{ ...pattern, drawnAt }] });
    expect(await refusalOf(anna, drawn(Date.now() - 120_000))).toBeUndefined();
    expect(await refusalOf(anna, drawn(Date.now()))).toBe('premium_required');
  });

  it('are held to their limits', async () => {
    const anna = await premiumUser();
    const areas = [{ name: 'North', polygon: circleOutline(polygon[0], 30_000) }];
    expect(await refusalOf(anna, planOf(anna, { patterns: [{ ...pattern, spacingM: 2 }] }))).toBe(
      'invalid_input',
    );
    expect(await refusalOf(anna, planOf(anna, { areas, patterns: [pattern] }))).toBe('too_many_lines');
  });
});

it('shows a shared plan with its pattern to free members, who cannot change it', async () => {
  const [anna, ben, stranger] = [
    await premiumUser(),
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
