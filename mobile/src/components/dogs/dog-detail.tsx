import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { RecordRows } from '../dog-record/record-rows';
import { DogPrograms } from '../programs/dog-programs';
import { SyncTag } from '../sync/sync-tag';
import { DogSharing } from '../team/dog-sharing';
import { logTraining } from '../training/training-list';
import { Button, Column, IconButton, Inline, Screen, Tag, Text, Written } from '../ui';
import { DeleteDogButton } from './delete-dog-button';
import { describeDog } from './describe-dog';
import { DogPortrait } from './dog-portrait';
import { DogProgress, RecentTraining } from './dog-training';

/** A full kennel name in large type would push the record off the screen. */
const LONGEST_CALL_NAME = 24;

export function DogDetail({ dog }: { dog: Stored<'dog'> }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const isMine = dog.ownerUserId === useSession().userId;
  const seesTraining = useHasRole(dog.orgId, 'trainer', 'training') || isMine;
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
      <Column gap="md">
        <Column gap="sm">
          <DogPortrait dog={dog} />
          <Text variant={dog.name.length > LONGEST_CALL_NAME ? 'heading' : 'display'} centered>
            {dog.name}
          </Text>
          <Text variant="compact" tone="muted" centered>
            {joinParts(describeDog(dog), !isMine && nameOf(dog.ownerUserId))}
          </Text>
          <Inline justify="center">
            {dog.retired && <Tag label={t('dogs.retired')} />}
            <SyncTag state={dog.syncState} quiet />
          </Inline>
        </Column>
        {seesTraining && !dog.retired && (
          <Button
            icon={Plus}
            label={t(isMine ? 'training.log' : 'training.assess')}
            onPress={() => logTraining(dog.id)}
          />
        )}
      </Column>
      {seesTraining && <DogProgress dog={dog} />}
      <RecordRows dog={dog} withTraining={seesTraining} />
      {seesTraining && <RecentTraining dog={dog} />}
      {seesTraining && <DogPrograms dog={dog} />}
      <Written title={t('common.notes')} text={dog.notes} />
      {isMine && <DogSharing dog={dog} />}
      {isMine && <DeleteDogButton dog={dog} />}
    </Screen>
  );
}
