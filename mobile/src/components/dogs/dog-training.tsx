import type { Dog } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScoreChart } from '../dog-record/score-chart';
import { TrainingRow } from '../training/training-row';
import { useTrainingsOf } from '../training/use-trainings-of';
import { Loaded, RowGroup, Section } from '../ui';

const RECENT_COUNT = 3;

export function DogProgress({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const query = useTrainingsOf(dog.id);
  return (
    <Section
      title={t('progress.title')}
      action={
        !!query.data?.length && {
          label: t('progress.more'),
          onPress: () => router.push(`/dogs/${dog.id}/progress`),
        }
      }
    >
      <Loaded query={query}>{(trainings) => <ScoreChart trainings={trainings} />}</Loaded>
    </Section>
  );
}

export function RecentTraining({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const { data: trainings = [] } = useTrainingsOf(dog.id);
  if (trainings.length === 0) return null;
  return (
    <Section
      title={t('dogRecord.recentTraining')}
      action={{ label: t('common.seeAll'), onPress: () => router.push(`/dogs/${dog.id}/training`) }}
    >
      <RowGroup>
        {trainings.slice(0, RECENT_COUNT).map((training) => (
          <TrainingRow key={training.id} training={training} />
        ))}
      </RowGroup>
    </Section>
  );
}
