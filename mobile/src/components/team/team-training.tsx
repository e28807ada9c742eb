import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordList, useRecords } from '../../lib/db/hooks';
import { useFormat } from '../../lib/use-format';
import { TrainingRow } from '../training/training-row';
import { Button, Choices, List, Screen } from '../ui';

/** What trainers read through to write assessments and feedback. */
export function TeamTraining({ orgId }: { orgId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [dogId, setDogId] = useState<string | null>(null);
  const { data: dogs } = useRecords('dog', { where: { orgId }, orderBy: 'name' });
  const options = dogs?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const chosen = options.find(({ value }) => value === dogId);
  const trainings = useRecordList('trainingRecord', {
    where: { dogId: chosen?.value ?? { in: options.map(({ value }) => value) } },
    orderBy: 'date',
    descending: true,
  });

  return (
    <Screen title={t('team.training')} parent="/team" layout="list">
      <List
        query={dogs ? trainings : { ...trainings, data: undefined }}
        header={
          <>
            <Choices
              filter
              label={t('common.dog')}
              options={[{ value: null, label: t('common.all') }, ...options]}
              value={chosen?.value ?? null}
              onChange={setDogId}
            />
            {chosen && (
              <Button
                label={t('team.assess', { dog: chosen.label })}
                onPress={() => router.push(`/training/new?dogId=${chosen.value}`)}
              />
            )}
          </>
        }
        headingOf={({ date }) => format.day(date)}
        renderRow={(training) => <TrainingRow training={training} underDay />}
        empty={{ icon: ClipboardList, title: t('team.noTraining'), text: t('team.noTrainingHint') }}
      />
    </Screen>
  );
}
