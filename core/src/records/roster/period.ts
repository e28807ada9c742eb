import { range } from 'es-toolkit';
import { z } from 'zod';
import { Refusal } from '../../refusal';
import { instantOfWallClock, wallClockAt } from '../team/wall-clock';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Runs up to, but not including, `to`. Whole days also name their days, which read the same in every time zone. */
export type Period = { from: number; to: number; firstDay?: string | null; lastDay?: string | null };

/** A period as people enter it, by the team's clock: `YYYY-MM-DDTHH:mm`. With `wholeDays` the times do not count. */
export const clockPeriodSchema = z
  .object({ start: z.string(), end: z.string(), wholeDays: z.boolean() })
  .refine(
    ({ start, end }) => [start, end].every((clock) => clock >= '1971' && clock < '2199'),
    'period_out_of_range',
  );
export type ClockPeriod = z.infer<typeof clockPeriodSchema>;

export const dayOnClock = (clock: string) => clock.slice(0, 10);
export const timeOnClock = (clock: string) => clock.slice(11);
export const dayInZone = (instant: number, timeZone: string) => dayOnClock(wallClockAt(instant, timeZone));

// Days are counted in UTC, where each has 24 hours.
export const shiftDay = (day: string, days: number) =>
  dayOnClock(new Date(Date.parse(day) + days * DAY_MS).toISOString());

export const daysApart = (first: string, last: string) => (Date.parse(last) - Date.parse(first)) / DAY_MS;

export const daysFromTo = (first: string, last: string) =>
  range(daysApart(first, last) + 1).map((days) => shiftDay(first, days));

/** `month` is `YYYY-MM`. */
export const daysOfMonth = (month: string) =>
  range(31)
    .map((days) => shiftDay(`${month}-01`, days))
    .filter((day) => day.startsWith(month));

const midnightOf = (day: string, timeZone: string) => instantOfWallClock(`${day}T00:00`, timeZone);

/** The last day is included. */
export const wholeDayPeriod = (firstDay: string, lastDay: string, timeZone: string): Required<Period> => ({
  from: midnightOf(firstDay, timeZone),
  to: midnightOf(shiftDay(lastDay, 1), timeZone),
  firstDay,
  lastDay,
});

export function periodOfClocks({ start, end, wholeDays }: ClockPeriod, timeZone: string): Required<Period> {
  if (wholeDays) return wholeDayPeriod(dayOnClock(start), dayOnClock(end), timeZone);
  const [from, to] = [instantOfWallClock(start, timeZone), instantOfWallClock(end, timeZone)];
  return { from, to, firstDay: null, lastDay: null };
}

/** The times are what a form starts from when "whole days" is switched off. */
export const clocksOfDays = (firstDay: string, lastDay = firstDay): ClockPeriod => ({
  start: `${firstDay}T08:00`,
  end: `${lastDay}T18:00`,
  wholeDays: true,
});

export const clocksOfPeriod = ({ from, to, firstDay, lastDay }: Period, timeZone: string): ClockPeriod =>
  firstDay && lastDay
    ? clocksOfDays(firstDay, lastDay)
    : { start: wallClockAt(from, timeZone), end: wallClockAt(to, timeZone), wholeDays: false };

export const daysOfPeriod = ({ from, to, firstDay, lastDay }: Period, timeZone: string) =>
  daysFromTo(firstDay ?? dayInZone(from, timeZone), lastDay ?? dayInZone(to - 1, timeZone));

/** The hours that passed on each day of the period, to the minute. */
export const hoursByDay = (period: Period, timeZone: string) =>
  daysOfPeriod(period, timeZone)
    .map((date) => {
      const day = wholeDayPeriod(date, date, timeZone);
      const minutes = Math.round((Math.min(period.to, day.to) - Math.max(period.from, day.from)) / 60_000);
      return { date, hours: Math.min(minutes / 60, 24) };
    })
    .filter(({ hours }) => hours > 0);

/** Whether some time zone has these days at these instants. The team's may have changed since. */
export function daysMatchInstants({ from, to, firstDay, lastDay }: Period) {
  const near = (instant: number, day?: string | null) =>
    !!day && Math.abs(instant - Date.parse(day)) < DAY_MS;
  return (!firstDay && !lastDay) || (near(from, firstDay) && near(to - DAY_MS, lastDay));
}

export function checkPeriod({ from, to }: Period, maxDays: number) {
  const details = { field: 'period', maxDays };
  if (to <= from) throw new Refusal('period_backwards', 'The end must lie after the start.', { details });
  // A change of the clocks can make the longest period an hour longer.
  if (to - from > maxDays * DAY_MS + HOUR_MS)
    throw new Refusal('period_too_long', `It may last ${maxDays} days at most.`, { details });
}
