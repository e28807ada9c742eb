import { router, useLocalSearchParams } from 'expo-router';
import Dog from 'lucide-react-native/icons/dog';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { newTraining, type TrainingOrigin } from '../../../src/components/training/new-training';
import { TrainingForm } from '../../../src/components/training/training-form';
import { EmptyView, Loaded, Screen } from '../../../src/components/ui';
import { useLocalQuery } from '../../../src/lib/db/hooks';
import { useSession } from '../../../src/lib/session/hooks';

export default function NewTrainingScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const origin = useLocalSearchParams<TrainingOrigin>();
  const query = useLocalQuery({
    topics: ['dog'],
    // Each visit starts from the present time and the latest training.
    key: ['newTraining', origin, useId()],
    read: async (store) => ({ draft: await newTraining(store, userId, origin) }),
  });
  if (query.data?.draft) return <TrainingForm draft={query.data.draft} />;
  return (
    <Screen title={t('training.log')} parent="/training">
      <Loaded query={query}>
        {() => (
          <EmptyView
            icon={Dog}
            title={t('dogs.empty')}
            text={t('training.needsDog')}
            action={{ label: t('dogs.addFirst'), onPress: () => router.push('/dogs/new') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
