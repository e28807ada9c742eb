import type { LiveFix } from '@bringsel/core';
import i18next from 'i18next';
import { joinParts, type Format } from '../../../lib/format';

/** From here on a position no longer says where someone is. */
export const OLD_FIX_MS = 120_000;
export const LOW_BATTERY = 20;

export const describeAge = (ageMs: number, format: Format) =>
  ageMs < 60_000
    ? i18next.t('commandMap.justNow')
    : i18next.t('commandMap.ago', { duration: format.duration(ageMs / 1000) });

export const describeFix = ({ t, battery }: LiveFix, now: number, format: Format) =>
  joinParts(
    i18next.t('commandMap.lastFix', { age: describeAge(now - t, format) }),
    battery !== null && i18next.t('commandMap.battery', { percent: format.percent(battery) }),
  );
