import { totalsByDifficulty, totalsByMonth, TRAINING_TYPES, trainingTotals } from '@bringsel/core';
import type { Dog, TrainingRecord, TrainingType } from '@bringsel/core';
import dayjs from 'dayjs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { BarsChart } from '../charts';
import { logTraining } from '../training/training-list';
import { useTrainingsOf } from '../training/use-trainings-of';
import { Card, Choices, EmptyView, Figures, Loaded, Screen, Section, Text, useWideScreen } from '../ui';
import { ScoreChart } from './score-chart';

export function ProgressScreen({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const query = useTrainingsOf(dog.id);
  const [chosen, setChosen] = useState<TrainingType | null>(null);
  const types = TRAINING_TYPES.filter((type) => query.data?.some((training) => training.type === type));
  const options = [null, ...types].map((value) => ({
    value,
    label: t(value ? `searchTypes.${value}` : 'training.allTypes'),
  }));
  return (
    <Screen
      title={joinParts(t('progress.title'), dog.name)}
      parent={`/dogs/${dog.id}`}
      toolbar={
        types.length > 1 && (
          <Choices filter label={t('training.type')} options={options} value={chosen} onChange={setChosen} />
        )
      }
    >
      <Loaded query={query}>
        {(all) => {
          const trainings = all.filter(({ type }) => (chosen ?? type) === type);
          return trainings.length > 0 ? (
            <Charts trainings={trainings} />
          ) : (
            <EmptyView
              icon={ChartLine}
              title={t('training.empty')}
              text={t('progress.empty')}
              action={!dog.retired && { label: t('training.log'), onPress: () => logTraining(dog.id) }}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}

function Charts({ trainings }: { trainings: TrainingRecord[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWideScreen();
  const { count, hours, successPercent } = trainingTotals(trainings);
  const months = totalsByMonth(trainings, trainings[0]!.date);
  const span = [months[0]!, months.at(-1)!].map(({ month }) => dayjs(month).format('MMM YYYY')).join(' – ');
  return (
    <>
      <Card>
        <Figures
          figures={[
            { label: t('progress.trainings'), value: format.number(count) },
            { label: t('progress.hours'), value: format.number(hours, hours < 100 ? 1 : 0) },
            { label: t('progress.successRate'), value: format.percent(successPercent) },
          ]}
        />
      </Card>
      <Section title={t('progress.scores')}>
        <ScoreChart trainings={trainings} />
      </Section>
      <Section title={t('progress.successByDifficulty')}>
        <Card>
          <BarsChart
            label={t('progress.successByDifficulty')}
            bars={totalsByDifficulty(trainings).map((level) => ({
              label: `${t('training.difficultyOf', { level: level.difficulty })}\n${t('progress.tries', { count: level.count })}`,
              value: level.successPercent,
            }))}
            maxY={100}
            formatY={format.percent}
            tone="good"
          />
        </Card>
      </Section>
      <Section title={t('progress.hoursPerMonth')}>
        <Card>
          <BarsChart
            label={t('progress.hoursPerMonth')}
            bars={months.map(({ month, hours: value }) => ({
              label: dayjs(month)
                .format('MMM')
                .slice(0, wide ? 3 : 1),
              value,
            }))}
            formatY={format.number}
          />
          <Text variant="note" tone="muted" centered>
            {span}
          </Text>
        </Card>
      </Section>
    </>
  );
}
