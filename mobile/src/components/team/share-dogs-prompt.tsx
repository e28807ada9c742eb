import DogIcon from 'lucide-react-native/icons/dog';
import { useTranslation } from 'react-i18next';
import { useMyDogs } from '../dogs/use-dogs';
import { Button, Inline, Notice } from '../ui';
import { useShareDog } from './use-share-dog';

/** For someone who has joined and shares none of their dogs with the team. */
export function ShareDogsPrompt({ orgId }: { orgId: string }) {
  const { t } = useTranslation();
  const shareDog = useShareDog();
  const { data: dogs = [] } = useMyDogs();
  const personal = dogs.filter((dog) => !dog.orgId && !dog.retired);
  if (personal.length === 0 || dogs.some((dog) => dog.orgId === orgId)) return null;
  return (
    <Notice icon={DogIcon} text={t('team.nothingShared')}>
      <Inline wrap>
        {personal.map((dog) => (
          <Button
            key={dog.id}
            kind="plain"
            label={t('team.shareDog', { dog: dog.name })}
            onPress={() => shareDog(dog, orgId)}
          />
        ))}
      </Inline>
    </Notice>
  );
}
