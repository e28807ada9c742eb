import { expect, test } from 'vitest';
import { factsFromTracks, resultFromTally, scoreTrend, totalsByDifficulty, totalsByMonth } from '.';

const HOUR = 3_600_000;

test('date, dog, duration, trail age and type come from the tracks', () => {
  const runner = { role: 'runner', dogId: null, startedAt: HOUR, durationS: 600 };
  const dog = { role: 'dog', dogId: 'bodo', startedAt: 3 * HOUR, durationS: 1_250 };
  expect(factsFromTracks([runner, dog])).toEqual({
    date: 3 * HOUR,
    dogId: 'bodo',
    durationMin: 21,
    trailAgeMin: 120,
    type: 'mantrailing',
  });
  expect(factsFromTracks([{ role: 'dog', dogId: null, startedAt: null, durationS: 0 }])).toEqual({});
});

test.each([
  [{ hidesPlaced: 0, hidesFound: null, falseAlerts: null }, 'success'],
  [{ hidesPlaced: 0, hidesFound: 0, falseAlerts: 1 }, 'fail'],
  [{ hidesPlaced: 2, hidesFound: 2, falseAlerts: 0 }, 'success'],
  [{ hidesPlaced: 2, hidesFound: 2, falseAlerts: 1 }, 'partial'],
  [{ hidesPlaced: 2, hidesFound: 0 }, 'fail'],
  [{ hidesPlaced: 2, hidesFound: null }, null],
])('the tally %o suggests %s', (tally, result) => {
  expect(resultFromTally(tally)).toBe(result);
});

test('one score is one point, and a thousand become a readable trend', () => {
  expect(
    scoreTrend([
      { date: 5, score: 0 },
      { date: 6, score: null },
    ]).points,
  ).toEqual([{ x: 5, y: 0 }]);
  const { points, averaged } = scoreTrend(
    Array.from({ length: 1_000 }, (_, day) => ({ date: day * HOUR, score: day / 10 })),
  );
  expect([points.length, averaged]).toEqual([36, true]);
  for (const { x, y } of points) expect(y).toBeCloseTo(x / HOUR / 10);
});

test('totals fall into their difficulty and month', () => {
  const trainings = [
    { date: new Date(2027, 0, 31, 23, 30).getTime(), difficulty: 2, result: 'success', durationMin: 90 },
    { date: new Date(2027, 1, 1).getTime(), difficulty: 2, result: 'partial', durationMin: 30 },
  ];
  expect(totalsByDifficulty(trainings).map(({ successPercent }) => successPercent)).toEqual([0, 50, 0, 0, 0]);
  expect(
    totalsByMonth(trainings, new Date(2027, 2, 31).getTime())
      .slice(-3)
      .map(({ hours }) => hours),
  ).toEqual([1.5, 0.5, 0]);
});
