import type { Dog } from '@bringsel/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickPhoto } from '../../lib/photos/pick-photo';
import { useSession } from '../../lib/session/hooks';
import { size, space } from '../../theme';
import { Avatar, IconButton } from '../ui';

export function DogPortrait({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const session = useSession();

  async function addPhoto() {
    const photoUrl = await pickPhoto(session, 'library');
    if (photoUrl) await session.store.update('dog', dog.id, { photoUrl });
  }

  return (
    <View style={styles.portrait}>
      <Avatar name={dog.name} photoUrl={dog.photoUrl} diameter={size.portrait} />
      {dog.ownerUserId === session.userId && !dog.photoUrl && (
        <View style={styles.corner}>
          <IconButton kind="floating" icon={ImagePlus} label={t('dogs.addPhoto')} onPress={addPhoto} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { alignSelf: 'center' },
  corner: { position: 'absolute', right: -space.sm, bottom: 0 },
});
