import { dayOnClock, shiftDay, timeOnClock, type ClockPeriod } from '@bringsel/core';

const asIfUtc = (clock: string) => Date.parse(`${clock}:00Z`);

/** A later start takes the end along. Whole days keep their last day for as long as they can. */
export function withStart(period: ClockPeriod, start: string): ClockPeriod {
  if (period.wholeDays) {
    const lastDay = [dayOnClock(start), dayOnClock(period.end)].sort()[1];
    return { ...period, start, end: `${lastDay}T${timeOnClock(period.end)}` };
  }
  const end = asIfUtc(period.end) + asIfUtc(start) - asIfUtc(period.start);
  return { ...period, start, end: new Date(end).toISOString().slice(0, 16) };
}

/** "18:00 to 06:00" runs overnight, and "18:00 to 22:00" does not. Longer periods keep their end day. */
export function withEndTime(period: ClockPeriod, time: string): ClockPeriod {
  const firstDay = dayOnClock(period.start);
  const nextDay = shiftDay(firstDay, 1);
  if (period.end > `${nextDay}T${timeOnClock(period.start)}`)
    return { ...period, end: `${dayOnClock(period.end)}T${time}` };
  return { ...period, end: `${time > timeOnClock(period.start) ? firstDay : nextDay}T${time}` };
}
