import type { Dog } from '@bringsel/core';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Syringe from 'lucide-react-native/icons/syringe';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../ui';
import { DeadlineTag } from './deadline-tag';
import { useGoals, useQualifications, useVaccinations } from './queries';

const soonest = (days: (string | null)[]) => days.filter((day) => day !== null).sort()[0] ?? null;

/** `withTraining` is for the owner and trainers, who also see goals and the logbook. */
export function RecordRows({ dog, withTraining }: { dog: Dog; withTraining: boolean }) {
  const { t } = useTranslation();
  const held = useQualifications({ dogId: dog.id }).data?.filter(({ outdated }) => !outdated) ?? [];
  const given = useVaccinations(dog.id).data?.filter(({ outdated }) => !outdated) ?? [];
  const goals = useGoals(dog.id).data?.filter(({ status }) => status === 'open') ?? [];
  const part = (name: 'qualifications' | 'vaccinations' | 'goals' | 'logbook', summary: string[]) => ({
    title: t(`${name}.title`),
    subtitle: summary.join(', ') || t('dogRecord.none'),
    onPress: () => router.push(`/dogs/${dog.id}/${name}`),
  });

  return (
    <RowGroup>
      <Row
        icon={Award}
        {...part(
          'qualifications',
          held.map(({ type }) => type),
        )}
        tag={
          held.length > 0 && (
            <DeadlineTag of="qualification" deadline={soonest(held.map(({ expiresOn }) => expiresOn))} />
          )
        }
      />
      <Row
        icon={Syringe}
        {...part(
          'vaccinations',
          given.map(({ vaccine }) => vaccine),
        )}
        tag={
          given.length > 0 && (
            <DeadlineTag of="vaccination" deadline={soonest(given.map(({ dueOn }) => dueOn))} />
          )
        }
      />
      {withTraining && (
        <Row
          icon={Target}
          {...part(
            'goals',
            goals.map(({ text }) => text),
          )}
        />
      )}
      {withTraining && <Row icon={BookOpen} {...part('logbook', [t('logbook.hint')])} />}
    </RowGroup>
  );
}
