import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hoursAsTyped, parseHours } from './typed-hours';

test.each([
  '1.5',
  '1,5',
  '1:30',
  ' 01:30 ',
  '1,50',
  '1.5h',
  '1:30 h',
  '1h30',
  '1\u00a0h 30\u00a0min',
  '1,5 Std.',
  '90 min',
  '１：３０',
])('"%s" is an hour and a half', (typed) => {
  expect(parseHours(typed)).toBe(1.5);
});

test.each(['', 'two', '-1', '1:60', '1:5', '1:30:00', '1.5.2', '1 30', '1e2', '0x10', '8-10', 'Infinity'])(
  '"%s" is not guessed at',
  (typed) => {
    expect(parseHours(typed)).toBeNull();
  },
);

test('editing an entry without touching its hours keeps them exactly', () => {
  const inMinutes = fc.integer({ min: 1, max: 1440 }).map((minutes) => minutes / 60);
  const inHundredths = fc.integer({ min: 1, max: 2400 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(fc.oneof(inMinutes, inHundredths), (hours) => parseHours(hoursAsTyped(hours)) === hours),
    { seed: 5, numRuns: 1000 },
  );
});

test('any text gives a finite number that is not negative, or null', () => {
  const nearMiss = fc.string({ unit: fc.constantFrom(...'0159.,: hm-e') });
  fc.assert(
    fc.property(fc.oneof(nearMiss, fc.string({ unit: 'binary' })), (typed) => {
      const hours = parseHours(typed);
      return hours === null || (Number.isFinite(hours) && hours >= 0);
    }),
    { seed: 6, numRuns: 2000 },
  );
});
