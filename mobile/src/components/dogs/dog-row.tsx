import { router } from 'expo-router';
import type { Stored } from '../../lib/db/reader';
import { size } from '../../theme';
import { SyncTag } from '../sync/sync-tag';
import { Avatar, Row } from '../ui';
import { describeDog } from './describe-dog';

export function DogRow({ dog }: { dog: Stored<'dog'> }) {
  return (
    <Row
      title={dog.name}
      subtitle={describeDog(dog)}
      leading={<Avatar name={dog.name} photoUrl={dog.photoUrl} diameter={size.thumbnail} />}
      tag={<SyncTag state={dog.syncState} quiet />}
      onPress={() => router.push(`/dogs/${dog.id}`)}
    />
  );
}
