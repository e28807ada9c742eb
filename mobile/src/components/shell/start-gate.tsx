import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/describe-error';
import { startSessions } from '../../lib/session/lifecycle';
import { useSessionState } from '../../lib/session/state';
import { fontFiles } from '../../typefaces';
import { EmptyView } from '../ui';
import { CenteredPage } from './centered-page';

/** Holds the screens back until fonts and the last user's data are open. */
export function StartGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const phase = useSessionState((state) => state.phase);
  const starting = phase === 'starting' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!starting) hideSplash();
  }, [starting]);

  if (starting) return null;
  if (phase === 'ready') return children;

  const { services, failure } = useSessionState.getState();
  const onPress = () => startSessions(services!, { takeOver: true });
  return (
    <CenteredPage>
      {phase === 'inOtherTab' ? (
        <EmptyView
          icon={AppWindow}
          title={t('shell.otherTab')}
          text={t('shell.otherTabHint')}
          action={{ label: t('shell.useHere'), onPress }}
        />
      ) : (
        <EmptyView
          icon={CircleAlert}
          tone="danger"
          title={t('shell.startFailed')}
          text={describeError(failure)}
          action={{ label: t('common.retry'), onPress }}
        />
      )}
    </CenteredPage>
  );
}
