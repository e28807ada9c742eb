import type { Dog } from '@bringsel/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecordList, useRecords } from '../../lib/db/hooks';
import { useFormat } from '../../lib/use-format';
import { logTraining } from '../training/training-list';
import { TrainingRow } from '../training/training-row';
import { Button, List, Loaded, readingColumn, Screen } from '../ui';
import { DogFilter } from './dog-filter';

/** What trainers read through to write assessments and feedback. */
export function TeamTraining({ orgId }: { orgId: string }) {
  const { t } = useTranslation();
  const dogs = useRecords('dog', { where: { orgId }, orderBy: 'name' });
  return (
    <Screen title={t('team.training')} parent="/team" layout="list">
      {dogs.data ? (
        <TrainingOfDogs dogs={dogs.data} />
      ) : (
        <View style={readingColumn}>
          <Loaded query={dogs}>{() => null}</Loaded>
        </View>
      )}
    </Screen>
  );
}

function TrainingOfDogs({ dogs }: { dogs: Dog[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [dogId, setDogId] = useState<string | null>(null);
  const chosen = dogs.find(({ id }) => id === dogId);
  const trainings = useRecordList('trainingRecord', {
    where: { dogId: chosen?.id ?? { in: dogs.map(({ id }) => id) } },
    orderBy: 'date',
    descending: true,
  });

  return (
    <List
      query={trainings}
      header={
        dogs.length > 0 && (
          <>
            <DogFilter dogs={dogs} chosen={chosen} onChange={setDogId} />
            {chosen && (
              <Button label={t('team.assess', { dog: chosen.name })} onPress={() => logTraining(chosen.id)} />
            )}
          </>
        )
      }
      headingOf={({ date }) => format.day(date)}
      renderRow={(training) => <TrainingRow training={training} underDay />}
      empty={{ icon: ClipboardList, title: t('team.noTraining'), text: t('team.noTrainingHint') }}
    />
  );
}
