import { Image } from 'expo-image';
import { View } from 'react-native';
import { usePhotoUri } from '../../lib/photos/use-photo-uri';
import { corner, size, themedStyles } from '../../theme';
import { Text } from './text';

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
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      <Text
        variant="strong"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: diameter * LETTER_SHARE, lineHeight: diameter }}
      >
        {initialsOf(name)}
      </Text>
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
  circle: {
    borderRadius: corner.round,
    backgroundColor: color.selection,
    alignItems: 'center',
    overflow: 'hidden',
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
}));
