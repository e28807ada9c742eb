import type { Dog } from '@bringsel/core';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { joinParts } from '../../lib/format';

const COUNTED_IN_WEEKS_UNTIL = 16;
const COUNTED_IN_MONTHS_UNTIL = 24;

function ageOf(birthDate: string) {
  const weeks = Math.max(1, dayjs().diff(birthDate, 'week'));
  if (weeks < COUNTED_IN_WEEKS_UNTIL) return i18next.t('dogs.weeks', { count: weeks });
  const months = dayjs().diff(birthDate, 'month');
  return months < COUNTED_IN_MONTHS_UNTIL
    ? i18next.t('dogs.months', { count: months })
    : i18next.t('dogs.years', { count: Math.floor(months / 12) });
}

export const describeDog = ({ breed, birthDate }: Dog) => joinParts(breed, birthDate && ageOf(birthDate));
