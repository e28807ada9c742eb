import { MIN_PASSWORD_LENGTH, signUpSchema } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { authApi, completeSignIn } from '../../lib/session/lifecycle';
import { EmailField, FormError, PasswordField, submitter, TextField, useSchemaForm } from '../forms';
import { Button, Column } from '../ui';
import type { StepProps } from './steps';

export function SignUpForm({ email, goTo }: StepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(signUpSchema, { displayName: '', email, password: '' });
  const submit = submitter(form, async (request) => completeSignIn(await authApi().signUp(request)));
  return (
    <Column>
      <TextField
        form={form}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
      <EmailField form={form} name="email" label={t('auth.email')} />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('forms.tooShort', { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Column gap="sm">
        <Button label={t('auth.signUp')} onPress={submit} />
        <Button
          kind="quiet"
          label={t('auth.backToSignIn')}
          onPress={() => goTo('signIn', form.getValues('email'))}
        />
      </Column>
    </Column>
  );
}
