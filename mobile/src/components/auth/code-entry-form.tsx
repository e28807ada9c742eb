import { codeVerifySchema, MIN_PASSWORD_LENGTH, Refusal } from '@bringsel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { authApi } from '../../lib/session/chosen-server';
import { FormError } from '../forms/form-error';
import { PasswordField } from '../forms/text-field';
import { submitter, useSchemaForm } from '../forms/use-schema-form';
import { Button } from '../ui/button';
import { Column, Inline } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { CodeField } from './code-field';
import type { StepProps } from './steps';

type Props = Omit<StepProps, 'goTo'> & { resetsPassword: boolean; onOtherAddress(): void };

export function CodeEntryForm({ email, onSignedIn, resetsPassword, onOtherAddress }: Props) {
  const { t } = useTranslation();
  const [unconfirmed, setUnconfirmed] = useState(false);
  const form = useSchemaForm(codeVerifySchema, {
    email,
    code: '',
    ifUnconfirmed: 'ask',
    ...(resetsPassword && { newPassword: '' }),
  });

  const submit = submitter(form, async (request) => {
    try {
      await onSignedIn(await authApi().verifyCode(request));
    } catch (error) {
      if (unconfirmed || !(error instanceof Refusal && error.code === 'password_needed')) throw error;
      setUnconfirmed(true);
    }
  });

  async function startFresh() {
    await onSignedIn(
      await authApi().verifyCode({ ...form.getValues(), password: undefined, ifUnconfirmed: 'startFresh' }),
    );
  }

  async function resend() {
    await authApi().requestCode(email);
    showToast(t('auth.codeResent'));
  }

  return (
    <Column>
      <Text variant="compact" tone="muted" centered>
        {t('auth.codeSent', { email })}
      </Text>
      <CodeField form={form} name="code" label={t('auth.code')} autoFocus onSubmitEditing={submit} />
      {resetsPassword && (
        <PasswordField
          form={form}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('forms.tooShort', { limit: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      )}
      {unconfirmed && (
        <>
          <Notice text={t('auth.unconfirmedAccount')} />
          <PasswordField form={form} name="password" label={t('auth.password')} onSubmitEditing={submit} />
        </>
      )}
      <FormError form={form} />
      <Column gap="sm">
        <Button label={t(unconfirmed ? 'auth.keepAccount' : 'auth.signIn')} onPress={submit} />
        {unconfirmed && <Button kind="plain" label={t('auth.startFresh')} onPress={startFresh} />}
        <Inline justify="center" gap="none" wrap>
          <Button kind="quiet" label={t('auth.resend')} onPress={resend} />
          <Button kind="quiet" label={t('auth.otherAddress')} onPress={onOtherAddress} />
        </Inline>
      </Column>
    </Column>
  );
}
