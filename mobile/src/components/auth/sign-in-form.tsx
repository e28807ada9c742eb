import { signInSchema } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { authApi } from '../../lib/session/chosen-server';
import { FormError } from '../forms/form-error';
import { EmailField, PasswordField } from '../forms/text-field';
import { submitter, useSchemaForm } from '../forms/use-schema-form';
import { Button } from '../ui/button';
import { Column, Inline } from '../ui/layout';
import type { Step, StepProps } from './steps';

export function SignInForm({ email, goTo, onSignedIn }: StepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, { email, password: '' });
  const submit = submitter(form, async (request) => onSignedIn(await authApi().signIn(request)));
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
