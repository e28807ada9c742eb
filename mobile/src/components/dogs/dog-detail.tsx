import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { useSession } from '../../lib/session/hooks';
import { size } from '../../theme';
import { SyncTag } from '../sync/sync-tag';
import { Avatar, Card, Column, IconButton, Inline, Screen, Section, Tag, Text } from '../ui';
import { DeleteDogButton } from './delete-dog-button';
import { describeDog } from './describe-dog';

export function DogDetail({ dog }: { dog: Stored<'dog'> }) {
  const { t } = useTranslation();
  const isMine = dog.ownerUserId === useSession().userId;
  return (
    <Screen
      title={dog.name}
      parent="/dogs"
      actions={
        isMine && (
          <IconButton
            icon={Pencil}
            label={t('dogs.edit')}
            onPress={() => router.push(`/dogs/${dog.id}/edit`)}
          />
        )
      }
    >
      <Column gap="sm" align="center">
        <Avatar name={dog.name} photoUrl={dog.photoUrl} diameter={size.portrait} />
        <Text variant="display" centered>
          {dog.name}
        </Text>
        <Text variant="compact" tone="muted" centered>
          {describeDog(dog)}
        </Text>
        <Inline>
          {dog.retired && <Tag label={t('dogs.retired')} />}
          <SyncTag state={dog.syncState} quiet />
        </Inline>
      </Column>
      {!!dog.notes && (
        <Section title={t('common.notes')}>
          <Card>
            <Text selectable>{dog.notes}</Text>
          </Card>
        </Section>
      )}
      {isMine && <DeleteDogButton dog={dog} />}
    </Screen>
  );
}
