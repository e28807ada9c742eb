import { FIRST_WARNING_DAYS } from '@bringsel/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../lib/use-today';
import { Tag } from '../ui';

const WORDS = {
  qualification: {
    good: 'qualifications.valid',
    caution: 'qualifications.expiresSoon',
    danger: 'qualifications.expired',
  },
  vaccination: {
    good: 'vaccinations.upToDate',
    caution: 'vaccinations.dueSoon',
    danger: 'vaccinations.overdue',
  },
} as const;

/** A null deadline never comes. */
export function DeadlineTag({ of, deadline }: { of: keyof typeof WORDS; deadline: string | null }) {
  const { t } = useTranslation();
  const today = useToday();
  const daysLeft = deadline ? dayjs(deadline).diff(today, 'day') : Infinity;
  const ahead = daysLeft > FIRST_WARNING_DAYS ? 'good' : 'caution';
  const tone = daysLeft < 0 ? 'danger' : ahead;
  return <Tag label={t(WORDS[of][tone])} tone={tone} />;
}
