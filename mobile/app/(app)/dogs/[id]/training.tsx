import { useTranslation } from 'react-i18next';
import { dogRoute } from '../../../../src/components/dogs/dog-route';
import { TrainingList } from '../../../../src/components/training/training-list';
import { Screen } from '../../../../src/components/ui';
import { joinParts } from '../../../../src/lib/format';

export default dogRoute(function DogTrainingScreen({ dog }) {
  const { t } = useTranslation();
  return (
    <Screen title={joinParts(t('nav.training'), dog.name)} parent={`/dogs/${dog.id}`} layout="list">
      <TrainingList dogId={dog.id} />
    </Screen>
  );
});
