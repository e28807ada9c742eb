import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../lib/photos/use-photo-uri';
import { corner, size, themedStyles } from '../../theme';
import { Text } from './text';

/** The whole photo, uncropped. */
export function Photo({
  photoUrl,
  label,
  height = size.sidebar,
}: {
  photoUrl: string;
  label: string;
  height?: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = usePhotoUri(photoUrl);
  return (
    <View style={[styles.frame, { height }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text variant="note" tone="muted" centered>
          {t('common.photoPending')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  frame: {
    justifyContent: 'center',
    borderRadius: corner.control,
    backgroundColor: color.tint,
    overflow: 'hidden',
  },
}));
