import { signInSchema } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { authApi, completeSignIn } from '../../lib/session/lifecycle';
import { EmailField, FormError, PasswordField, submitter, useSchemaForm } from '../forms';
import { Button, Column, Inline } from '../ui';
import type { Step, StepProps } from './steps';

export function SignInForm({ email, goTo }: StepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, { email, password: '' });
  const submit = submitter(form, async (request) => completeSignIn(await authApi().signIn(request)));
  const open = (step: Step) => () => goTo(step, form.getValues('email'));
  return (
    <Column>
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} name="password" label={t('auth.password')} onSubmitEditing={submit} />
      <FormError form={form} />
      <Column gap="sm">
        <Button label={t('auth.signIn')} onPress={submit} />
        <Button kind="plain" label={t('auth.useCode')} onPress={open('code')} />
        <Inline justify="center" gap="none" wrap>
          <Button kind="quiet" label={t('auth.signUp')} onPress={open('signUp')} />
          <Button kind="quiet" label={t('auth.forgot')} onPress={open('forgot')} />
        </Inline>
      </Column>
    </Column>
  );
}
