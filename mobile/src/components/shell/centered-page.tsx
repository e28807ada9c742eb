import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../../theme';
import { Column } from '../ui/layout';

/** For pages outside the signed-in app. */
export function CenteredPage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.center}>
          <Column gap="xl" style={styles.column}>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((color) => ({
  page: { flex: 1, backgroundColor: color.page },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  column: { width: '100%', maxWidth: size.sidePanel },
}));
