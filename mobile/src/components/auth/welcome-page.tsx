import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { size } from '../../theme';
import { BrandMark } from '../shell/brand-mark';
import { CenteredPage } from '../shell/centered-page';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { CodeRequestForm } from './code-request-form';
import { SignInForm } from './sign-in-form';
import { SignUpForm } from './sign-up-form';
import type { Step, StepProps } from './steps';
import { TrailPicture } from './trail-picture';

/** These let an invitation open the sign-up form. */
export type WelcomeParams = { step?: string; email?: string };

type Props = Pick<StepProps, 'onSignedIn'> & { params: WelcomeParams; children?: ReactNode };

export function WelcomePage({ params, onSignedIn, children }: Props) {
  const { t } = useTranslation();
  const [{ step, email }, setPlace] = useState({
    step: (params.step === 'signUp' ? 'signUp' : 'signIn') as Step,
    email: params.email ?? '',
  });
  const stepProps: StepProps = {
    email,
    onSignedIn,
    goTo: (next, typed) => setPlace({ step: next, email: typed }),
  };
  return (
    <CenteredPage picture={<TrailPicture />}>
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
      {children}
    </CenteredPage>
  );
}
