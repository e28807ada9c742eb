import { clocksOfDays } from '@bringsel/core';
import { expect, test } from 'vitest';
import { withEndTime, withStart } from './edit-period';

const night = { start: '2027-06-04T18:00', end: '2027-06-05T06:00', wholeDays: false };

test('moving the start of a night moves its end, by the clock', () => {
  expect(withStart(night, '2027-03-27T18:00').end).toBe('2027-03-28T06:00');
});

test('whole days keep their last day until the first passes it', () => {
  const days = clocksOfDays('2027-06-01', '2027-06-03');
  expect(withStart(days, '2027-06-02T08:00')).toEqual(clocksOfDays('2027-06-02', '2027-06-03'));
  expect(withStart(days, '2027-06-09T08:00')).toEqual(clocksOfDays('2027-06-09'));
});

test('an end time before the start means the next morning, and a weekend keeps its last day', () => {
  const evening = withEndTime(night, '22:00');
  expect(evening.end).toBe('2027-06-04T22:00');
  expect(withEndTime(evening, '07:00').end).toBe('2027-06-05T07:00');
  expect(withEndTime({ ...night, end: '2027-06-07T06:00' }, '20:00').end).toBe('2027-06-07T20:00');
});
