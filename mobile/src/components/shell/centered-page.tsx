import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { corner, size, space, themedStyles } from '../../theme';
import { Column } from '../ui/layout';
import { useWideScreen } from '../ui/use-wide-screen';

/** For pages outside the signed-in app. A wide screen shows `picture` beside the content. */
export function CenteredPage({ picture, children }: { picture?: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const wide = useWideScreen();
  return (
    <SafeAreaView role="main" style={styles.page}>
      {wide && !!picture && <View style={styles.picture}>{picture}</View>}
      <KeyboardAvoidingView behavior="padding" style={styles.half}>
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
  page: { flex: 1, flexDirection: 'row', backgroundColor: color.page },
  half: { flex: 1 },
  picture: {
    flex: 1,
    margin: space.gutter,
    borderRadius: corner.hero,
    backgroundColor: color.selection,
    overflow: 'hidden',
  },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  column: { width: '100%', maxWidth: size.sidePanel },
}));
