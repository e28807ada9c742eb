import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  checkPeriod,
  clocksOfPeriod,
  daysFromTo,
  daysMatchInstants,
  daysOfMonth,
  daysOfPeriod,
  hoursByDay,
  periodOfClocks,
  shiftDay,
  wholeDayPeriod,
} from './period';

const BERLIN = 'Europe/Berlin';
// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const ZONES = [
  BERLIN,
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const hoursOf = ({ from, to }) => (to - from) / 3_600_000;
const between = (start, end) => periodOfClocks({ start, end, wholeDays: false }, BERLIN);

afterEach(() => vi.unstubAllEnvs());

describe.each(ZONES)('on a device in %s', (deviceZone) => {
  test("whole days run from the team's midnight and include the last day", () => {
    vi.stubEnv('TZ', deviceZone);
    expect(wholeDayPeriod('2027-06-01', '2027-06-03', BERLIN)).toMatchObject({
      from: Date.parse('2027-05-31T22:00Z'),
      to: Date.parse('2027-06-03T22:00Z'),
    });
    expect(hoursOf(wholeDayPeriod('2027-03-28', '2027-03-28', BERLIN))).toBe(23);
    expect(hoursOf(wholeDayPeriod('2027-10-31', '2027-10-31', BERLIN))).toBe(25);
  });

  test('a night across a clock change keeps its times, and counts the hours that really passed', () => {
    vi.stubEnv('TZ', deviceZone);
    const night = between('2027-03-27T22:00', '2027-03-28T06:00');
    expect(clocksOfPeriod(night, BERLIN)).toMatchObject({
      start: '2027-03-27T22:00',
      end: '2027-03-28T06:00',
    });
    expect(hoursByDay(night, BERLIN)).toEqual([
      { date: '2027-03-27', hours: 2 },
      { date: '2027-03-28', hours: 5 },
    ]);
    expect(hoursByDay(between('2027-10-30T22:00', '2027-10-31T06:00'), BERLIN)[1].hours).toBe(7);
  });

  test('a month has each of its days once', () => {
    vi.stubEnv('TZ', deviceZone);
    const lengths = ['2027-02', '2028-02', '2027-03', '2027-09', '2027-10'].map(
      (month) => new Set(daysOfMonth(month)).size,
    );
    expect(lengths).toEqual([28, 29, 31, 30, 31]);
  });
});

test('in every zone, whole days meet without a gap or an overlap and cover just their dates', () => {
  const anyDay = fc.integer({ min: 0, max: 730 }).map((days) => shiftDay('2027-01-01', days));
  fc.assert(
    fc.property(anyDay, fc.nat(40), fc.constantFrom(...ZONES), (first, nights, zone) => {
      const last = shiftDay(first, nights);
      const period = wholeDayPeriod(first, last, zone);
      expect(wholeDayPeriod(shiftDay(last, 1), shiftDay(last, 1), zone).from).toBe(period.to);
      expect(daysOfPeriod({ from: period.from, to: period.to }, zone)).toEqual(daysFromTo(first, last));
      expect(daysMatchInstants(period)).toBe(true);
    }),
    {
      seed: 11,
      numRuns: 300,
      examples: [
        ['2027-09-05', 0, 'America/Santiago'],
        ['2027-04-03', 0, 'America/Santiago'],
      ],
    },
  );
});

test('whole days keep their dates when the team moves to another time zone', () => {
  const period = wholeDayPeriod('2027-06-01', '2027-06-02', BERLIN);
  expect(daysOfPeriod(period, 'Pacific/Pago_Pago')).toEqual(['2027-06-01', '2027-06-02']);
});

test('a period that ends at midnight does not touch the next day', () => {
  expect(daysOfPeriod(between('2027-06-01T18:00', '2027-06-02T00:00'), BERLIN)).toEqual(['2027-06-01']);
});

test('a period must run forwards and keep to its limit, which allows for the long day in October', () => {
  expect(() => checkPeriod(wholeDayPeriod('2027-06-02', '2027-06-01', BERLIN), 31)).toThrow(
    'after the start',
  );
  expect(() => checkPeriod(wholeDayPeriod('2027-10-01', '2027-11-01', BERLIN), 31)).toThrow('31 days');
  expect(() => checkPeriod(wholeDayPeriod('2027-10-01', '2027-10-31', BERLIN), 31)).not.toThrow();
});
