import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Dog from 'lucide-react-native/icons/dog';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { DogRow } from '../../../src/components/dogs/dog-row';
import { useMyDogs } from '../../../src/components/dogs/use-dogs';
import { IconButton, List, Row, RowGroup, Screen } from '../../../src/components/ui';

export default function DogsScreen() {
  const { t } = useTranslation();
  const dogs = useMyDogs();
  const someRetired = dogs.data?.some(({ retired }) => retired);
  const addDog = () => router.push('/dogs/new');
  return (
    <Screen
      title={t('nav.dogs')}
      layout="list"
      actions={<IconButton kind="main" icon={Plus} label={t('dogs.add')} onPress={addDog} />}
    >
      <List
        query={dogs}
        renderRow={(dog) => <DogRow dog={dog} />}
        headingOf={someRetired ? ({ retired }) => t(retired ? 'dogs.retired' : 'dogs.working') : undefined}
        footer={
          <RowGroup>
            <Row
              icon={Award}
              title={t('qualifications.mine')}
              subtitle={t('qualifications.mineHint')}
              onPress={() => router.push('/qualifications')}
            />
          </RowGroup>
        }
        empty={{
          icon: Dog,
          title: t('dogs.empty'),
          text: t('dogs.emptyHint'),
          action: { label: t('dogs.addFirst'), onPress: addDog },
        }}
      />
    </Screen>
  );
}
