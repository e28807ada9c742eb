import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import { IconButton, Inline, InSheetContext, Layer, Text } from '../ui';
import { InTabsContext } from '../ui/screen-frame';

type Props = { title: string; actions?: ReactNode; onClose(): unknown; children: ReactNode };

/** Gives a `MapLayout` the whole window, above a form that keeps its draft. Render it to open it. */
export function MapModal({ title, actions, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  // An alert or the way to the offline maps opens another screen, which this must not cover.
  if (!useIsFocused()) return null;
  return (
    <Layer label={title} onClose={onClose}>
      {/* The app's gestures and sheets do not reach into a layer. */}
      <GestureHandlerRootView
        style={[styles.window, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <InTabsContext value={false}>
          <InSheetContext value={false}>
            <BottomSheetModalProvider>
              <Inline gap="xs" style={styles.head}>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                <Text variant="heading" role="heading" aria-level={2} numberOfLines={1} grow>
                  {title}
                </Text>
                {actions}
              </Inline>
              {children}
            </BottomSheetModalProvider>
          </InSheetContext>
        </InTabsContext>
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themedStyles((color) => ({
  window: { flex: 1, backgroundColor: color.page },
  head: { padding: space.sm },
}));
