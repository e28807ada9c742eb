import { codeRequestSchema, codeVerifySchema, type Account } from '@bringsel/core';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useSession } from '../../lib/session/hooks';
import { rememberAccount } from '../../lib/session/lifecycle';
import { EmailField, FormError, FormSheet, submitter, useSchemaForm } from '../forms';
import { Button, Card, Column, IconBadge, Inline, showToast, Text } from '../ui';
import { CodeField } from './code-field';

/** Stays on Home until the address is confirmed. */
export function ConfirmEmailCard() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { email, emailConfirmed } = useAccount();
  const [correcting, setCorrecting] = useState(false);
  const form = useSchemaForm(codeVerifySchema.pick({ code: true }), { code: '' });
  if (emailConfirmed) return null;

  const submit = submitter(form, async ({ code }) => {
    await rememberAccount((await api.post<Account>('/api/account/email/confirm', { email, code })).data);
    showToast(t('auth.confirmed'));
  });

  async function sendCode(request: { email: string }) {
    await rememberAccount((await api.post<Account>('/api/account/email', request)).data);
    showToast(t('auth.codeResent'));
  }

  return (
    <Card>
      <Inline gap="md">
        <IconBadge icon={Mail} />
        <Column gap="hair" grow>
          <Text variant="strong">{t('auth.confirmTitle')}</Text>
          <Text variant="note" tone="muted">
            {t('auth.codeSent', { email })}
          </Text>
        </Column>
      </Inline>
      <Inline align="flex-start">
        <Column grow>
          <CodeField
            form={form}
            name="code"
            label={t('auth.code')}
            hideLabel
            placeholder="000000"
            onSubmitEditing={submit}
          />
        </Column>
        <Button kind="plain" label={t('auth.confirm')} onPress={submit} />
      </Inline>
      <FormError form={form} />
      <Inline justify="center" gap="none" wrap>
        <Button kind="quiet" label={t('auth.resend')} onPress={() => sendCode({ email })} />
        <Button kind="quiet" label={t('auth.otherAddress')} onPress={() => setCorrecting(true)} />
      </Inline>
      {correcting && (
        <CorrectAddressSheet email={email} onSubmit={sendCode} onClose={() => setCorrecting(false)} />
      )}
    </Card>
  );
}

type SheetProps = { email: string; onSubmit(request: { email: string }): unknown; onClose(): void };

function CorrectAddressSheet({ email, ...sheet }: SheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeRequestSchema, { email });
  return (
    <FormSheet title={t('auth.otherAddress')} form={form} submitLabel={t('auth.sendCode')} {...sheet}>
      <EmailField form={form} name="email" label={t('auth.email')} />
    </FormSheet>
  );
}
