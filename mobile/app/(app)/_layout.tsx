import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AlertOverlay } from '../../src/components/alerts/alert-overlay';
import { PaywallHost } from '../../src/components/billing/paywall-host';
import { LostReservationWatcher } from '../../src/components/equipment/lost-reservations';
import { MissionOverlay } from '../../src/components/missions/mission-overlay';
import { RecordingOverlay } from '../../src/components/recording/recording-overlay';
import { coveredScreenLayout, STACK_PRESENTATION } from '../../src/components/shell/covered-screens';
import { Sidebar } from '../../src/components/shell/sidebar';
import { useWideScreen } from '../../src/components/ui';
import { useNotificationTaps } from '../../src/lib/notifications';
import { useSessionState } from '../../src/lib/session/state';
import { themedStyles } from '../../src/theme';

export default function SignedInLayout() {
  const styles = useStyles();
  const wide = useWideScreen();
  const signedIn = useSessionState((state) => state.signedIn);
  useNotificationTaps();
  if (!signedIn) return <ToWelcome />;
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.window}>
      {wide && <Sidebar />}
      <View role="main" style={styles.main}>
        {/* iOS 26 would take any drag to the right for Back, also that of a corner on the map. */}
        <Stack
          screenLayout={coveredScreenLayout}
          screenOptions={{
            headerShown: false,
            fullScreenGestureEnabled: false,
            presentation: STACK_PRESENTATION,
          }}
        />
        <RecordingOverlay />
        <MissionOverlay />
        <AlertOverlay />
        <LostReservationWatcher />
        <PaywallHost />
      </View>
    </SafeAreaView>
  );
}

/** A link that was opened while signed out still leads to its screen. A sign-out leads the next user nowhere. */
function ToWelcome() {
  const [href] = useState(useUnstableGlobalHref());
  const cameByLink = href !== '/' && !useSessionState.getState().session;
  return <Redirect href={{ pathname: '/welcome', params: cameByLink ? { next: href } : {} }} />;
}

const useStyles = themedStyles((color) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: color.page },
  main: { flex: 1 },
}));
