import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { size, space, themedStyles, useTheme, WASH, type Tone } from '../../theme';
import { Column, Layer, ToastHost } from '../ui';

type Props = { label: string; tone: Tone; onClose(): void; children: ReactNode };

/** Covers the window, whatever screen, sheet or dialog is open. What was typed there stays. */
export function Takeover({ label, tone, onClose, children }: Props) {
  const { color } = useTheme();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  const cover = (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.cover, { backgroundColor: color[WASH[tone]], paddingTop: top }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
        <Column gap="section" style={[styles.content, { marginBottom: bottom }]}>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
  // On iOS, a layer would lie under the system's own pickers and sheets.
  if (Platform.OS === 'ios')
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {cover}
        <ToastHost />
      </FullWindowOverlay>
    );
  return (
    <Layer label={label} onClose={onClose}>
      {cover}
    </Layer>
  );
}

const useStyles = themedStyles(() => ({
  cover: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center', alignItems: 'center' },
  content: { width: '100%', maxWidth: size.dialog, padding: space.lg },
}));
