import { expect, it } from 'vitest';
import { pointToward } from '../planning';
import { searchEffort } from '.';

const MINUTE = 60_000;
const walk = (fromMinute: number, toMinute: number, metres: number) =>
  [fromMinute, toMinute].map((minute, end) => ({
    ...pointToward({ lat: 49.487, lon: 8.466 }, 0, end * metres),
    t: minute * MINUTE,
    ele: null,
    acc: null,
  }));
const reports = [
  { t: 90 * MINUTE, change: 'done' },
  { t: 0, change: 'assigned' },
  { t: 5 * MINUTE, change: 'searching' },
] as const;

it('counts the time of dog and handler once, leaves out pauses and keeps their distances apart', () => {
  const tracks = [
    { role: 'handler' as const, segments: [walk(10, 30, 500), walk(60, 70, 300)] },
    { role: 'dog' as const, segments: [walk(15, 35, 2_000)] },
    { role: 'drone' as const, segments: [] },
  ];
  expect(searchEffort(tracks, reports)).toEqual({
    time: { from: 10 * MINUTE, to: 70 * MINUTE, searchedS: 35 * 60 },
    distances: [
      { role: 'dog', distanceM: expect.closeTo(2_000) },
      { role: 'handler', distanceM: expect.closeTo(800) },
    ],
  });
});

it('takes the time from the status reports when no track has one', () => {
  expect(searchEffort([], reports).time?.searchedS).toBe(85 * 60);
  expect(searchEffort([], reports.slice(1)).time).toBeNull();
});
