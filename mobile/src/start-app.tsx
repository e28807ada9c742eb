import '@expo/metro-runtime';
// The system can start the app for this task alone, so it is defined before anything renders.
import './lib/recording/location-task';
// Hermes lacks Intl.PluralRules.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { launch } from './launch';
import { startCrashReports } from './lib/crash-reports';
import { startTranslations } from './lib/i18n';
import type { Services } from './services';

export function startApp(services: Services) {
  void preventAutoHideAsync();
  startCrashReports();
  startTranslations();
  const screens = launch(services);
  registerRootComponent(() => screens);
}
