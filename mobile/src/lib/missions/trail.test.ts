import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFixes } from './trail';

const ANNA = { key: 'anna', userId: 'anna', role: 'handler', dogId: null };
const fixAt = (second, acc = 5) => ({
  lat: 49 + second / 1e5,
  lon: 8,
  t: second * 1_000,
  acc,
  battery: null,
});
const secondsOf = ({ segments }) => segments.map((points) => points.map(({ t }) => t / 1_000));

test('a gap breaks the line until the trail fills in behind the newest position', () => {
  const broken = withFixes(withFixes(undefined, ANNA, [fixAt(0), fixAt(10)]), ANNA, [fixAt(300)]);
  expect(secondsOf(broken)).toEqual([[0, 10], [300]]);
  const filled = withFixes(broken, ANNA, [fixAt(150)]);
  expect([secondsOf(filled), filled.latest.t, filled.fills]).toEqual([[[0, 10, 150, 300]], 300_000, 1]);
  expect(secondsOf(broken)).toEqual([[0, 10], [300]]);
});

test('fixes that come a second time fill nothing in', () => {
  const trail = withFixes(undefined, ANNA, [fixAt(0), fixAt(10), fixAt(20)]);
  const again = withFixes(trail, ANNA, [fixAt(0), fixAt(20), fixAt(30)]);
  expect([secondsOf(again), again.fills]).toEqual([[[0, 10, 20, 30]], 0]);
});

test('an inaccurate fix says that the team is there, and draws no line', () => {
  const trail = withFixes(undefined, ANNA, [fixAt(0), fixAt(5, 120)]);
  expect([secondsOf(trail), trail.latest.t]).toEqual([[[0]], 5_000]);
});

test('the order of arrival and repeats make no difference', () => {
  const batch = fc.array(
    fc.nat(2_000).map((second) => fixAt(second)),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(fc.array(batch, { minLength: 1 }), (batches) => {
      const piecemeal = batches.reduce((trail, fixes) => withFixes(trail, ANNA, fixes), undefined);
      expect({ ...piecemeal, fills: 0 }).toEqual(withFixes(undefined, ANNA, batches.flat()));
    }),
    { seed: 6 },
  );
});
