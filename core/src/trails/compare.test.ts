import { readFileSync } from 'node:fs';
import { mean, range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fieldDataPath, fieldDataRows, hasFieldData } from '../../test/field-data';
import { bruteForceDistanceM, lineThrough, MORNING, pointAt } from '../../test/ground';
import { compareTrails, deviationProfile, haversineM, linesByDeviation, readGpx, replayTogether } from '..';
import { pointBetween } from './point-between';

const north = (east, from, to, startAt = null) =>
  lineThrough(
    [
      [east, from],
      [east, to],
    ],
    startAt,
  );
const TRAIL = [north(0, 0, 1_000)];

test('a dog that gives up is on the trail, but has followed little of it', () => {
  const result = compareTrails(TRAIL, [north(0, 0, 100)]);
  expect(result.withinPercent).toBe(100);
  expect(result.followedPercent).toBeCloseTo(12, 1);
  expect(result.finishGapM).toBeCloseTo(900, 0);
});

test('the jump across a pause is not part of the trail', () => {
  const paused = [north(0, 0, 100), north(0, 300, 400)];
  expect(compareTrails(paused, [[pointAt(0, 200)]]).maxM).toBeCloseTo(100, 3);
});

test('single points and other continents give plain numbers', () => {
  expect(compareTrails([[pointAt(0, 0)]], [[pointAt(3, 4)]])).toMatchObject({
    averageM: expect.closeTo(5),
    withinPercent: 100,
    followedPercent: 100,
  });
  const sydney = pointAt(0, 0, { lat: -33.87, lon: 151.21 });
  const apart = compareTrails(TRAIL, [[sydney]]);
  expect(apart).toMatchObject({ withinPercent: 0, followedPercent: 0 });
  expect(apart.averageM / haversineM(TRAIL[0][0], sydney)).toBeCloseTo(1, 3);
});

test('a trail may cross the date line', () => {
  const along = (lat) => [[179.999, -179.999].map((lon) => pointAt(0, 0, { lat, lon }))];
  expect(compareTrails(along(0), along(0.0001))).toMatchObject({
    maxM: expect.closeTo(11.12),
    followedPercent: 100,
  });
});

test('a track without points is refused', () => {
  expect(() => compareTrails(TRAIL, [[]])).toThrow(expect.objectContaining({ code: 'track_without_points' }));
});

function bruteForceFollowedPercent(runner, dog) {
  const pieces = runner.flatMap((segment) =>
    segment.slice(1).flatMap((to, leg) =>
      range(200).map((step) => ({
        lengthM: haversineM(segment[leg], to),
        near: bruteForceDistanceM(pointBetween(segment[leg], to, (step + 0.5) / 200), dog) <= 20,
      })),
    ),
  );
  return (
    (100 * sum(pieces.map(({ lengthM, near }) => lengthM * near))) / sum(pieces.map(({ lengthM }) => lengthM))
  );
}

test('agrees with brute force', () => {
  const metres = fc.integer({ min: -1_000, max: 1_000 }).map((step) => step * 0.213);
  const segment = fc
    .array(fc.tuple(metres, metres), { minLength: 1, maxLength: 12 })
    .map((corners) => lineThrough(corners));
  const track = fc.array(segment, { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(track, track, (runner, dog) => {
      const deviations = dog.flat().map((point) => bruteForceDistanceM(point, runner));
      const result = compareTrails(runner, dog);
      expect([...result.deviationsM]).toEqual(deviations.map((metres) => expect.closeTo(metres, 6)));
      expect(result.averageM).toBeCloseTo(mean(deviations), 6);
      expect(result.maxM).toBeCloseTo(Math.max(...deviations), 6);
      expect(result.withinPercent).toBeCloseTo(mean(deviations.map((metres) => (metres <= 20 ? 100 : 0))), 6);
      const followed = bruteForceFollowedPercent(runner, dog);
      fc.pre(!Number.isNaN(followed));
      expect(result.followedPercent).toBeCloseTo(followed, 0);
    }),
    { seed: 11, numRuns: 100 },
  );
});

test('the map and the chart keep a brief excursion', () => {
  const dog = [lineThrough(range(1_000).map((metre) => [{ 500: 15, 501: 45 }[metre] ?? 1, metre]))];
  const { deviationsM } = compareTrails(TRAIL, dog);
  const { close, near, off } = linesByDeviation(dog, deviationsM);
  expect([close.length, near.length, off.length]).toEqual([2, 1, 1]);
  expect(off[0]).toEqual([near[0].at(-1), dog[0][501], close[1][0]]);

  const profile = deviationProfile(dog, deviationsM, 20);
  expect(profile.length).toBeLessThanOrEqual(21);
  expect(Math.max(...profile.map(({ deviationM }) => deviationM))).toBeCloseTo(45);
});

test.each([
  ['by their own clocks', MORNING + 7_200_000, 1_000_000, 250],
  ['by length if one has no times', null, null, 100],
])('replays both from their starts %s', (_, dogStartAt, durationMs, dogGoneM) => {
  const replay = replayTogether([[north(0, 0, 1_000, MORNING)], [north(0, 0, 400, dogStartAt)]]);
  const goneAt = (share) => replay.positionsAt(share).map((at) => Math.round(haversineM(at, pointAt(0, 0))));
  expect(replay.durationMs).toBe(durationMs);
  expect([0, 0.25, 1].map(goneAt)).toEqual([
    [0, 0],
    [250, dogGoneM],
    [1_000, 400],
  ]);
});

describe.skipIf(!hasFieldData)('real mantrailing runs', () => {
  const TOLERANCES = { averageM: 0.1, maxM: 0.1, finishGapM: 0.1, withinPercent: 0.5, followedPercent: 1 };
  test.each(fieldDataRows('trails/expected.json'))('$file', async (expected) => {
    const [runner, dog] = (await readGpx(readFileSync(fieldDataPath(`trails/${expected.file}`), 'utf8')))
      .tracks;
    const result = compareTrails(runner.segments, dog.segments);
    for (const [figure, tolerance] of Object.entries(TOLERANCES)) {
      expect(Math.abs(result[figure] - expected[figure]), figure).toBeLessThanOrEqual(tolerance);
    }
  });
});
