import type { TrainingRecord } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

export const RESULT_TONES = { success: 'good', partial: 'caution', fail: 'muted' } as const;

export function ResultTag({ result }: Pick<TrainingRecord, 'result'>) {
  const { t } = useTranslation();
  return <Tag label={t(`training.results.${result}`)} tone={RESULT_TONES[result]} />;
}
