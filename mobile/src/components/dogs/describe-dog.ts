import type { Dog } from '@bringsel/core';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { joinParts } from '../../lib/format';

const COUNTED_IN_MONTHS_UNTIL = 24;

function ageOf(birthDate: string) {
  const months = Math.max(0, dayjs().diff(birthDate, 'month'));
  return months < COUNTED_IN_MONTHS_UNTIL
    ? i18next.t('dogs.months', { count: months })
    : i18next.t('dogs.years', { count: Math.floor(months / 12) });
}

export const describeDog = ({ breed, birthDate }: Dog) => joinParts(breed, birthDate && ageOf(birthDate));
