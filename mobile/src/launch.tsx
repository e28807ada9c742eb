import { ExpoRoot } from 'expo-router';
import { startSessions } from './lib/session/lifecycle';
import type { Services } from './services';

/** Opens the last user's data, and returns every screen. */
export function launch(services: Services, options?: { takeOver: boolean }) {
  void startSessions(services, options);
  return <ExpoRoot context={require.context('../app')} />;
}
