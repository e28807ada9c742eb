import fc from 'fast-check';
import { expect, test } from 'vitest';
import { localPlane } from '../../geo';
import { compareTrails } from '../../trails';
import { packFixes, thinTrail, TRAIL_GAP_MS, unpackFixes } from './trail';

const ground = localPlane({ lat: 49.5, lon: 8.4 }).toLatLon;
const fixAt = (second, east, north) => ({ ...ground(east, north), t: second * 1_000, acc: 5, battery: 80 });

test('packed fixes come back as they were', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((steps) => steps / 1e7);
  const fix = fc.record({
    t: fc.integer({ min: 0, max: Date.UTC(2200, 0) }),
    lat: degrees(90),
    lon: degrees(180),
    acc: fc.option(fc.nat(254)),
    battery: fc.option(fc.nat(100)),
  });
  fc.assert(
    fc.property(fc.array(fix), (fixes) => void expect(unpackFixes(packFixes(fixes))).toEqual(fixes)),
    { seed: 6 },
  );
});

test('a thinned trail stays within two metres of every fix', () => {
  const walked = Array.from({ length: 3_000 }, (_, second) =>
    fixAt(second, second, 30 * Math.sin(second / 25)),
  );
  const thinned = thinTrail(walked.toReversed());
  expect(thinned.length).toBeLessThan(walked.length / 10);
  expect(compareTrails([thinned], [walked]).maxM).toBeLessThan(2.01);
});

test('thinning makes no gap of standing still, bridges no real one, and keeps the newest fix', () => {
  const resting = Array.from({ length: 600 }, (_, second) => fixAt(second, 0, 0));
  const newest = { ...fixAt(1_001, 0, 0), acc: 200, battery: 9 };
  const thinned = thinTrail([...resting, ...resting, fixAt(1_000, 0, 0), newest]);
  const gaps = thinned
    .slice(1)
    .flatMap(({ t }, index) => (t - thinned[index].t > TRAIL_GAP_MS ? [[thinned[index].t, t]] : []));
  expect(gaps).toEqual([[599_000, 1_000_000]]);
  expect(thinned.at(-1)).toBe(newest);
  expect(thinTrail([])).toEqual([]);
});
