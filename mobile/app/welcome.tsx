import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeRequestForm } from '../src/components/auth/code-request-form';
import { ServerChoice } from '../src/components/auth/server-choice';
import { SignInForm } from '../src/components/auth/sign-in-form';
import { SignUpForm } from '../src/components/auth/sign-up-form';
import type { Step, StepProps } from '../src/components/auth/steps';
import { BrandMark } from '../src/components/shell/brand-mark';
import { CenteredPage } from '../src/components/shell/centered-page';
import { Column, Text } from '../src/components/ui';
import { useTabTitle } from '../src/lib/browser-tab';
import { canChooseServer } from '../src/lib/session/default-server';
import { useSessionState } from '../src/lib/session/state';
import { size } from '../src/theme';

const PATH_IN_APP = /^\/\w/;

/** `next` is where to go afterwards. `step` and `email` let an invitation open the sign-up form. */
type Params = { next?: string; step?: string; email?: string };

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<Params>();
  const { signedIn, expired, account } = useSessionState();
  const [{ step, email }, setPlace] = useState({
    step: (params.step === 'signUp' ? 'signUp' : 'signIn') as Step,
    email: params.email ?? (signedIn ? account!.email : ''),
  });
  useTabTitle(t('auth.signIn'));

  if (signedIn && !expired)
    return <Redirect href={params.next && PATH_IN_APP.test(params.next) ? params.next : '/'} />;

  const stepProps: StepProps = { email, goTo: (next, typed) => setPlace({ step: next, email: typed }) };
  return (
    <CenteredPage>
      <Column gap="sm" align="center">
        <BrandMark size={size.tabBar} />
        <Text variant="display" role="heading" aria-level={1}>
          Bringsel
        </Text>
        <Text tone="muted" centered>
          {t('auth.tagline')}
        </Text>
      </Column>
      {step === 'signIn' && <SignInForm {...stepProps} />}
      {step === 'signUp' && <SignUpForm {...stepProps} />}
      {(step === 'code' || step === 'forgot') && (
        <CodeRequestForm {...stepProps} resetsPassword={step === 'forgot'} />
      )}
      {canChooseServer && <ServerChoice />}
    </CenteredPage>
  );
}
