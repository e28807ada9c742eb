import { codeRequestSchema, codeVerifySchema, passwordSchema } from '@bringsel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeAccount } from '../../lib/account/change-account';
import { useAccount, useSession } from '../../lib/session/hooks';
import { CodeField } from '../auth/code-field';
import { EmailField, FormError, PasswordField, submitter, useSchemaForm } from '../forms';
import { Button, Column, Sheet, showToast, Text } from '../ui';

type Change = { email: string; password?: string };

const changeSchema = codeRequestSchema.extend({ password: passwordSchema.optional() });

/** First the new address, then the code that was mailed to it. */
export function EmailSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const [change, setChange] = useState<Change | null>(null);

  async function sendCode(wanted: Change) {
    await changeAccount(session, 'email', wanted);
    if (change) showToast(t('auth.codeResent'));
    setChange(wanted);
  }

  async function confirmCode({ code }: { code: string }) {
    await changeAccount(session, 'email/confirm', { ...change, code });
    showToast(t('auth.confirmed'));
    onClose();
  }

  return (
    <Sheet title={t('auth.otherAddress')} onClose={onClose}>
      {change ? (
        <CodeStep email={change.email} onSubmit={confirmCode} onResend={() => sendCode(change)} />
      ) : (
        <AddressStep onSubmit={sendCode} />
      )}
    </Sheet>
  );
}

function AddressStep({ onSubmit }: { onSubmit(change: Change): unknown }) {
  const { t } = useTranslation();
  const { email, emailConfirmed, hasPassword } = useAccount();
  const needsPassword = emailConfirmed && hasPassword;
  const form = useSchemaForm(changeSchema, {
    email: emailConfirmed ? '' : email,
    password: needsPassword ? '' : undefined,
  });
  const submit = submitter(form, onSubmit);
  return (
    <>
      <EmailField form={form} name="email" label={t('settings.newEmail')} hint={t('settings.newEmailHint')} />
      {needsPassword && (
        <PasswordField form={form} name="password" label={t('auth.password')} onSubmitEditing={submit} />
      )}
      <FormError form={form} />
      <Button label={t('auth.sendCode')} onPress={submit} />
    </>
  );
}

type CodeStepProps = { email: string; onSubmit(entry: { code: string }): unknown; onResend(): unknown };

export function CodeStep({ email, onSubmit, onResend }: CodeStepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeVerifySchema.pick({ code: true }), { code: '' });
  const submit = submitter(form, onSubmit);
  return (
    <>
      <Text variant="compact">{t('auth.codeSent', { email })}</Text>
      <CodeField form={form} name="code" label={t('auth.code')} onSubmitEditing={submit} />
      <FormError form={form} />
      <Column gap="sm">
        <Button label={t('auth.confirm')} onPress={submit} />
        <Button kind="quiet" label={t('auth.resend')} onPress={onResend} />
      </Column>
    </>
  );
}
