import { mean, range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { circling, DRIFTS, MORNING, PLANE, receiverFixes, standing, zigzag } from '../../test/receiver';
import { trackDistanceM } from '../geo';
import { FixFilter, segmentsOfFixes } from './fix-filter';

function filtered(fixes) {
  const filter = new FixFilter(120_000);
  return segmentsOfFixes([...fixes.flatMap((fix) => filter.add(fix)), ...filter.endSegment()])[0];
}

/** How many times the line turns to the left, as a share of a full circle. */
function laps([points]) {
  const headings = points
    .slice(1)
    .map((to, index) =>
      Math.atan2(PLANE.y(to) - PLANE.y(points[index]), PLANE.x(to) - PLANE.x(points[index])),
    );
  const turns = headings
    .slice(1)
    .map((heading, index) =>
      Math.atan2(Math.sin(heading - headings[index]), Math.cos(heading - headings[index])),
    );
  return turns.reduce((sum, turn) => sum + turn, 0) / (2 * Math.PI);
}

describe.for(Object.keys(DRIFTS))('with 4 m of %s noise', (name) => {
  const tracksOf = (spots, hasSpeed) =>
    range(40).map((seed) => filtered(receiverFixes(spots, { seed, hasSpeed, drift: DRIFTS[name] })));
  const errorOf = (track) => Math.abs(trackDistanceM(track) - 1_000);

  test.for([true, false])('ten minutes at rest add under 30 m (speed known: %s)', (hasSpeed) => {
    expect(Math.max(...tracksOf(standing(600), hasSpeed).map(trackDistanceM))).toBeLessThan(30);
  });

  test('a kilometre with sharp turns stays within 3%', () => {
    expect(Math.max(...tracksOf(zigzag(1_000), true).map(errorOf))).toBeLessThan(30);
  });

  // Drift moves the corners too, so even the line through the fixes at the true corners is now and then over 3% off.
  test('without speeds, 99 in 100 such walks do, about as if the corners were known', () => {
    const walks = range(200).map((seed) =>
      receiverFixes(zigzag(1_000), { seed, hasSpeed: false, drift: DRIFTS[name] }),
    );
    const errors = walks.map((fixes) => errorOf(filtered(fixes)));
    const unavoidable = walks.map((fixes) => errorOf([fixes.filter((_, second) => second % 40 === 0)]));
    expect(errors.filter((error) => error < 30).length / errors.length).toBeGreaterThanOrEqual(0.99);
    expect(Math.max(...errors)).toBeLessThan(33);
    expect(mean(errors)).toBeLessThan(mean(unavoidable) + 1);
  });

  test.for([true, false])("a dog's three circles of 4 m radius show (speed known: %s)", (hasSpeed) => {
    const tracks = tracksOf(circling(4, 3), hasSpeed);
    expect(Math.min(...tracks.map(trackDistanceM))).toBeGreaterThan(0.75 * 3 * 2 * Math.PI * 4);
    expect(mean(tracks.map(laps))).toBeGreaterThan(2.3);
  });
});

test('a receiver that always says speed 0 still draws the walk', () => {
  const fixes = receiverFixes(zigzag(1_000), { driftM: 0 }).map((fix) => ({ ...fix, speed: 0 }));
  expect(trackDistanceM(filtered(fixes))).toBeGreaterThan(980);
});

test('every inaccurate fix is kept, and adds no distance', () => {
  const fixes = receiverFixes(zigzag(200), { driftM: 0 }).map((fix, index) =>
    index % 10 === 5 ? { ...fix, lat: fix.lat + 0.002, acc: 120 } : fix,
  );
  const track = filtered(fixes);
  expect(track.flat().filter(({ acc }) => acc === 120)).toHaveLength(16);
  expect(Math.abs(trackDistanceM(track) - 200)).toBeLessThan(6);
});

test('a long silence is a gap only if it ends somewhere else', () => {
  const later = (spot) => receiverFixes(standing(5, spot), { driftM: 0, from: MORNING + 600_000 });
  const before = receiverFixes(standing(5), { driftM: 0 });
  expect(filtered([...before, ...later([3, 0])])).toHaveLength(1);
  expect(filtered([...before, ...later([500, 0])])).toHaveLength(2);
});

test('whatever comes in, it stores only fixes that did, once and in order', () => {
  const anyFix = fc.record({
    lat: fc.constantFrom(0, 49, 49.0001, 49.001, NaN),
    lon: fc.constantFrom(0, 8, 8.0002),
    ele: fc.constant(null),
    t: fc.integer({ min: 0, max: 400 }).map((second) => second * 1_000),
    acc: fc.constantFrom(null, 5, 80),
    speed: fc.constantFrom(null, 0, 2),
  });
  const property = fc.property(
    fc.array(anyFix, { size: 'large', maxLength: 200 }),
    fc.boolean(),
    (fixes, inOrder) => {
      const kept = filtered(inOrder ? fixes.toSorted((one, other) => one.t - other.t) : fixes).flat();
      kept.forEach(({ startsSegment, ...fix }, index) => {
        expect(fixes).toContainEqual(fix);
        expect(fix.lat + fix.lon).toBeGreaterThan(0);
        expect(fix.t).toBeGreaterThan(kept[index - 1]?.t ?? -1);
      });
    },
  );
  fc.assert(property, { seed: 4, numRuns: 100 });
});
