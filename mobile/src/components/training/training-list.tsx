import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordList } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { List } from '../ui';
import { TrainingRow } from './training-row';

export const logTraining = (dogId: string | null) =>
  router.push({ pathname: '/training/new', params: dogId ? { dogId } : {} });

/** One dog's training by day or, without a dog, all of the user's. */
export function TrainingList({ dogId, filters }: { dogId: string | null; filters?: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId } = useSession();
  const query = useRecordList('trainingRecord', {
    where: dogId ? { dogId } : { handlerId: userId },
    orderBy: 'date',
    descending: true,
  });
  return (
    <List
      query={query}
      header={filters}
      headingOf={({ date }) => format.day(date)}
      renderRow={(training) => <TrainingRow training={training} underDay />}
      empty={{
        icon: ClipboardList,
        title: t('training.empty'),
        text: t('training.emptyHint'),
        action: { label: t('training.logFirst'), onPress: () => logTraining(dogId) },
      }}
    />
  );
}
