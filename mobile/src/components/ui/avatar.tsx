import { Image } from 'expo-image';
import { View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { usePhotoUri } from '../../lib/photos/use-photo-uri';
import { corner, size, themedStyles } from '../../theme';
import { typefaces } from '../../typefaces';

const LETTER_SHARE = 0.38;

const initialsOf = (name: string) =>
  (name.match(/[\p{L}\p{N}]+/gu) ?? [])
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

type Props = { name: string; photoUrl?: string | null; diameter?: number };

export function Avatar({ name, photoUrl, diameter = size.rowBadge }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={{ width: diameter, height: diameter }}>
      <PaperAvatar.Text
        size={diameter}
        label={initialsOf(name)}
        style={styles.circle}
        labelStyle={[styles.letters, { fontSize: diameter * LETTER_SHARE, lineHeight: diameter }]}
        maxFontSizeMultiplier={1}
      />
      {photoUrl && <Portrait photoUrl={photoUrl} />}
    </View>
  );
}

function Portrait({ photoUrl }: { photoUrl: string }) {
  const styles = useStyles();
  const uri = usePhotoUri(photoUrl);
  return uri && <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={styles.photo} />;
}

const useStyles = themedStyles((color) => ({
  circle: { backgroundColor: color.selection },
  letters: { ...typefaces[600], color: color.accent },
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: corner.round },
}));
