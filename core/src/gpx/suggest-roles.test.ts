import { expect, test } from 'vitest';
import { MORNING, pointAt } from '../../test/ground';
import { suggestRoles } from '..';

const track = (name, minutes = 0, east = 0) => ({
  name,
  start: pointAt(east, 0),
  startedAt: MORNING + minutes * 60_000,
});

test.each([
  ['TrailLayer', 'runner'],
  ['Spurlegerin Eva', 'runner'],
  ['2026_VP_Wald', 'runner'],
  ['Dog handler', 'handler'],
  ['Hundeführer', 'handler'],
  ['DJI_0042', 'drone'],
  ['Current Track: 09 MAY 2026', 'dog'],
])('%s is a %s track', (name, role) => {
  expect(suggestRoles([track(name)])).toEqual([role]);
});

test('the type counts before the name', () => {
  expect(suggestRoles([{ ...track('After the runner'), type: 'dog' }])).toEqual(['dog']);
});

test('of two tracks from one start, the one with a head start is the runner', () => {
  expect(suggestRoles([track(null, 45), track(null)])).toEqual(['dog', 'runner']);
  expect(suggestRoles([track(null), track(null, 1)])).toEqual(['dog', 'dog']);
  expect(suggestRoles([track(null), track(null, 45, 5_000)])).toEqual(['dog', 'dog']);
});
