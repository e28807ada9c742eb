import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyDogs } from '../../../src/components/dogs/use-dogs';
import { TrainingViewScreen } from '../../../src/components/shell/training-views';
import { logTraining, TrainingList } from '../../../src/components/training/training-list';
import { Choices, IconButton } from '../../../src/components/ui';

export default function TrainingLogScreen() {
  const { t } = useTranslation();
  const { data: dogs = [] } = useMyDogs();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const dogId = dogs.find(({ id }) => id === chosenId)?.id ?? null;
  const options = [
    { value: null, label: t('training.allDogs') },
    ...dogs.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <TrainingViewScreen
      view="log"
      actions={
        <IconButton kind="main" icon={Plus} label={t('training.log')} onPress={() => logTraining(dogId)} />
      }
    >
      <TrainingList
        dogId={dogId}
        filters={
          dogs.length > 1 && (
            <Choices filter label={t('common.dog')} options={options} value={dogId} onChange={setChosenId} />
          )
        }
      />
    </TrainingViewScreen>
  );
}
