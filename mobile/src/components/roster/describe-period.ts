import { clocksOfPeriod, dayOnClock, timeOnClock, type Period } from '@bringsel/core';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { cityOfTimeZone } from '../team/time-zones';

const DAY_AND_MONTH: Record<string, string> = { en: 'ddd, MMM D', 'en-gb': 'ddd D MMM', de: 'ddd D. MMM' };

/** A time of day on a date when no clocks change, so that the device's own zone cannot shift it. */
export const asTimeOfDay = (clock: string) => dayjs(`2000-01-01T${timeOnClock(clock)}`);

/** "Tue 1 Jun", with the year if it is another. */
export function describeDay(day: string) {
  const date = dayjs(day);
  return date
    .format(`${DAY_AND_MONTH[dayjs.locale()]}${date.isSame(dayjs(), 'year') ? '' : ' YYYY'}`)
    .replaceAll(' ', '\u00a0');
}

/** By the team's clock, wherever the device is. */
export function describePeriod(period: Period, timeZone: string) {
  const { start, end, wholeDays } = clocksOfPeriod(period, timeZone);
  const [first, last] = [describeDay(dayOnClock(start)), describeDay(dayOnClock(end))];
  if (wholeDays) return first === last ? first : `${first} – ${last}`;
  const [from, to] = [start, end].map((clock) => asTimeOfDay(clock).format('LT'));
  return `${first}, ${from} – ${first === last ? to : `${last}, ${to}`}`;
}

/** Nothing while the device's clock agrees with the team's. */
export function describeForeignClock(timeZone: string) {
  const now = Date.now();
  const agrees =
    clocksOfPeriod({ from: now, to: now }, timeZone).start === dayjs(now).format('YYYY-MM-DDTHH:mm');
  return agrees ? undefined : i18next.t('roster.teamClock', { place: cityOfTimeZone(timeZone) });
}
