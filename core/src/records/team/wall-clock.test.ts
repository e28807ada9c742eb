import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantOfWallClock, isTimeZone, wallClockAt } from './wall-clock';

test.each([
  ['Europe/Berlin', '2027-03-27T09:00', '2027-03-27T08:00Z'],
  ['Europe/Berlin', '2027-03-28T09:00', '2027-03-28T07:00Z'],
  ['Europe/Berlin', '2027-10-31T00:00', '2027-10-30T22:00Z'],
  ['America/Los_Angeles', '2027-12-31T23:30', '2028-01-01T07:30Z'],
  ['Asia/Kathmandu', '2027-06-01T05:45', '2027-06-01T00:00Z'],
  ['Pacific/Kiritimati', '2027-06-01T00:00', '2027-05-31T10:00Z'],
])('in %s, %s is %s', (timeZone, wallClock, utc) => {
  expect(instantOfWallClock(wallClock, timeZone)).toBe(Date.parse(utc));
  expect(wallClockAt(Date.parse(utc), timeZone)).toBe(wallClock);
});

test('a skipped time moves forward, and a repeated one is taken the first time', () => {
  expect(instantOfWallClock('2027-03-28T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-03-28T03:30+02:00'));
  expect(instantOfWallClock('2027-10-31T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T02:30+02:00'));
});

test('every time that a clock shows survives the way there and back', () => {
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2050, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), instants, (timeZone, instant) => {
      const shown = wallClockAt(instant, timeZone);
      expect(wallClockAt(instantOfWallClock(shown, timeZone), timeZone)).toBe(shown);
    }),
    { seed: 5, numRuns: 1_000 },
  );
});

test('only named zones count, since phones know no bare offsets', () => {
  expect(['UTC', 'Europe/Berlin', 'Berlin', '+01:00', ''].filter(isTimeZone)).toEqual([
    'UTC',
    'Europe/Berlin',
  ]);
});
