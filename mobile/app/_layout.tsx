import { Stack } from 'expo-router';
import { Providers } from '../src/components/shell/providers';
import { StartGate } from '../src/components/shell/start-gate';
import { UpdateBar } from '../src/components/shell/update-bar';

export { CrashPage as ErrorBoundary } from '../src/components/shell/crash-page';

export default function RootLayout() {
  return (
    <Providers>
      <UpdateBar />
      <StartGate>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      </StartGate>
    </Providers>
  );
}
