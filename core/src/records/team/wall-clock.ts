import { attempt, memoize } from 'es-toolkit';

const DAY_MS = 86_400_000;

// Day.js's own time zone plugin parses `toLocaleString`, which Hermes cannot.
const clockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

export const isTimeZone = (name: string) =>
  /^[A-Za-z]/.test(name) && attempt(() => new Intl.DateTimeFormat('en-US', { timeZone: name }))[0] === null;

/** What clocks in the zone show at that moment, as `YYYY-MM-DDTHH:mm`. */
export function wallClockAt(instant: number, timeZone: string): string {
  const [month, day, year, hour, minute] = clockIn(timeZone).format(instant).match(/\d+/g)!;
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** A time that a clock change skips moves forward, and one that it repeats is taken the first time. */
export function instantOfWallClock(wallClock: string, timeZone: string): number {
  const asIfUtc = Date.parse(`${wallClock}:00Z`);
  const [byEarlierOffset, byLaterOffset] = [asIfUtc - DAY_MS, asIfUtc + DAY_MS].map(
    (probe) => asIfUtc - (Date.parse(`${wallClockAt(probe, timeZone)}:00Z`) - probe),
  ) as [number, number];
  return (
    [byEarlierOffset, byLaterOffset].find((instant) => wallClockAt(instant, timeZone) === wallClock) ??
    byEarlierOffset
  );
}
