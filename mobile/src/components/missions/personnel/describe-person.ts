import type { CheckIn } from '@bringsel/core';
import { countBy } from 'es-toolkit';
import i18next from 'i18next';
import { joinParts, type Format } from '../../../lib/format';
import type { Person } from '../../../lib/missions/deployment';

export const PRESENCES = ['present', 'expected', 'gone'] as const;

export const describeStays = (stays: readonly CheckIn[], format: Format) =>
  stays
    .map(({ inAt, outAt }) =>
      outAt === null
        ? i18next.t('personnel.since', { time: format.time(inAt) })
        : `${format.time(inAt)} – ${format.time(outAt)} (${format.duration((outAt - inAt) / 1000)})`,
    )
    .join(', ');

export function describePresence(people: readonly Person[]) {
  const counts = countBy(people, ({ presence }) => presence);
  return joinParts(
    ...PRESENCES.map(
      (presence) =>
        counts[presence] > 0 && i18next.t(`personnel.counts.${presence}`, { number: counts[presence] }),
    ),
  );
}
