import { MIN_PASSWORD_LENGTH, signUpSchema } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { authApi } from '../../lib/session/chosen-server';
import { FormError } from '../forms/form-error';
import { EmailField, PasswordField, TextField } from '../forms/text-field';
import { submitter, useSchemaForm } from '../forms/use-schema-form';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import type { StepProps } from './steps';

export function SignUpForm({ email, goTo, onSignedIn }: StepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(signUpSchema, { displayName: '', email, password: '' });
  const submit = submitter(form, async (request) => onSignedIn(await authApi().signUp(request)));
  return (
    <Column>
      <TextField
        form={form}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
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
