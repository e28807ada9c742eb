// A first visit loads the sign-in page alone. What that page imports must name single files in ui/ and forms/,
// because their index files would bring the router and the sheets along.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { WelcomePage } from './components/auth/welcome-page';
import { Themed } from './components/shell/themed';
import { reportFault, startCrashReports } from './lib/crash-reports';
import { startTranslations } from './lib/i18n';
import { usePreferences } from './lib/preferences';
import { storeLogin } from './lib/session/chosen-server';
import { loginVault } from './lib/session/login-vault';
import { useSessionState } from './lib/session/state';
import type { Services } from './services';

const useRoot = create<{ content: ReactNode }>(() => ({ content: null }));
const Root = () => useRoot(({ content }) => content);
const loadScreens = () => import('./launch');

export function startApp(services: Services) {
  startCrashReports();
  startTranslations();
  registerRootComponent(Root);
  showFirstPage(services).catch(reportFault);
}

async function showFirstPage(services: Services) {
  const showScreens = async (takeOver: boolean) =>
    useRoot.setState({ content: (await loadScreens()).launch(services, { takeOver }) });
  if (location.pathname.startsWith('/invite/') || (await loginVault.read())) return showScreens(false);

  await usePreferences.persist.rehydrate();
  useSessionState.setState({ services });
  // The rest arrives while the visitor types. If that fails, signing in asks for it again.
  addEventListener('input', () => loadScreens().catch(() => {}), { once: true });
  useRoot.setState({
    content: (
      <Themed>
        <WelcomePage
          params={Object.fromEntries(new URLSearchParams(location.search))}
          onSignedIn={(signedIn) => storeLogin(signedIn).then(() => showScreens(true))}
        />
      </Themed>
    ),
  });
}
