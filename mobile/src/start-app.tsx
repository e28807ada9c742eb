import '@expo/metro-runtime';
// The system can start the app for this task alone, so it is defined before anything renders.
import './lib/recording/location-task';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { startCrashReports } from './lib/crash-reports';
import { startTranslations } from './lib/i18n';
import { startSessions } from './lib/session/lifecycle';
import type { Services } from './services';

export function startApp(services: Services) {
  void preventAutoHideAsync();
  startCrashReports();
  startTranslations();
  void startSessions(services);
  const routes = require.context('../app');
  registerRootComponent(() => <ExpoRoot context={routes} />);
}
