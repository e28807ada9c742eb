import type { User } from '@bringsel/core';
import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

export const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const SQUARE_METRES_PER_ACRE = 4046.8564224;

/** Epoch milliseconds, or a calendar day as `YYYY-MM-DD`. */
type When = number | string;

export const dayOf = (when: When | Date | dayjs.Dayjs) => dayjs(when).format('YYYY-MM-DD');

export const joinParts = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

export type Format = ReturnType<typeof createFormat>;

export function createFormat(t: TFunction, locale: string, units: User['units']) {
  const formatterFor = memoize(
    (digits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits: digits }),
  );
  const number = (value: number, digits = 0) => formatterFor(digits).format(value);
  const measure = (value: number, unit: string, digits = 0) => `${number(value, digits)}\u00a0${unit}`;
  const large = (value: number, unit: string) => measure(value, unit, value < 10 ? 2 : 1);
  const imperial = units === 'imperial';
  const date = (when: When) => dayjs(when).format('ll');
  const time = (when: When) => dayjs(when).format('LT');

  function day(when: When) {
    const daysAhead = dayjs(when).startOf('day').diff(dayjs().startOf('day'), 'day');
    const name = (['yesterday', 'today', 'tomorrow'] as const)[daysAhead + 1];
    return name ? t(`common.${name}`) : dayjs(when).format('ddd, ll');
  }

  return {
    imperial,
    number,
    date,
    time,
    /** "Today", "Yesterday", "Tomorrow", or weekday and date. */
    day,
    dayAndTime: (when: When) => `${day(when)}, ${time(when)}`,
    dateAndTime: (when: When) => `${date(when)}, ${time(when)}`,
    fromNow: (when: When) => dayjs(when).fromNow(),
    percent: (value: number) => t('common.percent', { value: number(value) }),

    /** `digits` applies to metres and feet. */
    distance(metres: number, digits = 0) {
      if (!imperial) return metres < 999.5 ? measure(metres, 'm', digits) : large(metres / 1000, 'km');
      const feet = metres / METRES_PER_FOOT;
      return feet < 999.5 ? measure(feet, 'ft', digits) : large(metres / METRES_PER_MILE, 'mi');
    },
    area(squareMetres: number) {
      if (imperial) return large(squareMetres / SQUARE_METRES_PER_ACRE, 'ac');
      if (squareMetres < 1e4) return measure(squareMetres, 'm²');
      return squareMetres < 1e6 ? large(squareMetres / 1e4, 'ha') : large(squareMetres / 1e6, 'km²');
    },
    speed: (metresPerSecond: number) =>
      measure((metresPerSecond * 3600) / (imperial ? METRES_PER_MILE : 1000), imperial ? 'mph' : 'km/h', 1),
    temperature: (celsius: number) =>
      imperial ? measure(celsius * 1.8 + 32, '°F') : measure(celsius, '°C', 1),
    bytes(count: number) {
      if (count < 1e6) return measure(Math.ceil(count / 1e3), 'kB');
      return count < 1e9 ? measure(count / 1e6, 'MB', 1) : measure(count / 1e9, 'GB', 2);
    },

    /** "45 s", "12 min" or "2 h 5 min". */
    duration(seconds: number) {
      if (seconds > 0 && seconds < 59.5) return measure(seconds, 's');
      const minutes = Math.round(seconds / 60);
      if (minutes < 60) return measure(minutes, 'min');
      const hours = measure(Math.floor(minutes / 60), 'h');
      return minutes % 60 === 0 ? hours : `${hours} ${measure(minutes % 60, 'min')}`;
    },
    /** "4:05" or "1:04:05". */
    stopwatch(seconds: number) {
      const whole = Math.max(0, Math.floor(seconds));
      const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
      const padded = (value: number) => String(value).padStart(2, '0');
      return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
    },
  };
}
