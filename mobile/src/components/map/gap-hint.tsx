import { visibleBounds, type MapInsets } from '@bringsel/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { gapIn, type MapGap } from '../../lib/maps/coverage';
import type { MapSheet } from '../../lib/maps/style';
import { useIsLive } from '../../lib/session/hooks';
import { useOnceLasting } from '../../lib/use-once-lasting';
import { corner, size, space, themedStyles, useTheme, WASH } from '../../theme';
import { Text, Touchable } from '../ui';
import type { CameraStore } from './use-camera';

/** Longer than the app takes to connect, and a screen to find its view. */
const PATIENCE_MS = 1_500;

export function useGap(sheets: MapSheet[], camera: CameraStore, insets: MapInsets) {
  const connected = useIsLive();
  const gap = useStore(camera, ({ settled }) =>
    gapIn(sheets, visibleBounds(settled, insets), settled.zoom, connected),
  );
  return useOnceLasting(gap, PATIENCE_MS);
}

/** Says why the ground is bare. Without `onPress`, it is as small as the credit whose place it takes. */
export function GapHint({ gap, onPress }: { gap: MapGap; onPress?(): void }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const cause = t(`maps.gaps.${gap}.cause`);
  if (!onPress) {
    return (
      <Text variant="tiny" style={[styles.hint, styles.plate]}>
        {cause}
      </Text>
    );
  }
  return (
    <Touchable filled aria-live="polite" onPress={onPress} style={[styles.hint, styles.button]}>
      <View style={styles.words}>
        <Text variant="label">{cause}</Text>
        <Text variant="tiny">{t(`maps.gaps.${gap}.remedy`)}</Text>
      </View>
      <ChevronRight size={size.smallIcon} color={color.caution} />
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  hint: { flexShrink: 1, backgroundColor: color[WASH.caution] },
  plate: {
    paddingHorizontal: corner.tiny,
    borderRadius: corner.tiny,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: color.caution,
  },
  words: { flexShrink: 1 },
}));
