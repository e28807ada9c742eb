import i18next from 'i18next';
import { joinParts, type Format } from '../../../lib/format';

/** From here on a position no longer says where someone is. */
export const OLD_FIX_MS = 120_000;
export const LOW_BATTERY = 20;

export const minutesSince = (t: number, now: number) => Math.max(0, Math.floor((now - t) / 60_000));

export const describeAge = (ageMin: number, format: Format) =>
  ageMin === 0
    ? i18next.t('commandMap.justNow')
    : i18next.t('commandMap.ago', { duration: format.duration(ageMin * 60) });

export const describeFix = (ageMin: number, battery: number | null, format: Format) =>
  joinParts(
    i18next.t('commandMap.lastFix', { age: describeAge(ageMin, format) }),
    battery !== null && i18next.t('commandMap.battery', { percent: format.percent(battery) }),
  );
