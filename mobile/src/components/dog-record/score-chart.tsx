import { scoreTrend, type TrainingRecord } from '@bringsel/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/use-format';
import { TrendChart } from '../charts';
import { Card, Text } from '../ui';

/** `trainings` start with the newest. */
export function ScoreChart({ trainings }: { trainings: TrainingRecord[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { points, averaged } = useMemo(() => scoreTrend(trainings), [trainings]);
  const latest = trainings.find(({ score }) => score !== null);
  const summary = latest ? t('progress.latestScore', { score: latest.score }) : t('progress.noScores');
  return (
    <Card>
      <Text variant={latest ? 'strong' : 'compact'} tone={latest ? 'ink' : 'muted'}>
        {summary}
      </Text>
      {latest && (
        <TrendChart
          label={t('progress.scores')}
          points={points}
          maxY={100}
          formatX={format.date}
          formatY={format.number}
        />
      )}
      {averaged && (
        <Text variant="note" tone="muted">
          {t('progress.averaged')}
        </Text>
      )}
    </Card>
  );
}
