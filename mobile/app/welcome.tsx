import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ServerChoice } from '../src/components/auth/server-choice';
import { WelcomePage, type WelcomeParams } from '../src/components/auth/welcome-page';
import { Button, goBack } from '../src/components/ui';
import { useTabTitle } from '../src/lib/browser-tab';
import { canChooseServer } from '../src/lib/session/default-server';
import { completeSignIn } from '../src/lib/session/lifecycle';
import { useSessionState } from '../src/lib/session/state';

const PATH_IN_APP = /^\/\w/;

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { next, ...params } = useLocalSearchParams<WelcomeParams & { next?: string }>();
  const { signedIn, expired, account } = useSessionState();
  useTabTitle(t('auth.signIn'));

  if (signedIn && !expired) return <Redirect href={next && PATH_IN_APP.test(next) ? next : '/'} />;
  return (
    <WelcomePage params={{ email: signedIn ? account!.email : '', ...params }} onSignedIn={completeSignIn}>
      {signedIn && <Button kind="quiet" label={t('auth.later')} onPress={() => goBack()} />}
      {canChooseServer && <ServerChoice />}
    </WelcomePage>
  );
}
