import { codeRequestSchema } from '@bringsel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { authApi } from '../../lib/session/chosen-server';
import { FormError } from '../forms/form-error';
import { EmailField } from '../forms/text-field';
import { submitter, useSchemaForm } from '../forms/use-schema-form';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { CodeEntryForm } from './code-entry-form';
import type { StepProps } from './steps';

export function CodeRequestForm({
  email,
  goTo,
  onSignedIn,
  resetsPassword,
}: StepProps & { resetsPassword: boolean }) {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(codeRequestSchema, { email });
  const submit = submitter(form, async (request) => {
    await authApi().requestCode(request.email);
    setSentTo(request.email);
  });

  if (sentTo)
    return (
      <CodeEntryForm
        email={sentTo}
        onSignedIn={onSignedIn}
        resetsPassword={resetsPassword}
        onOtherAddress={() => setSentTo(null)}
      />
    );
  return (
    <Column>
      <Text variant="compact" tone="muted" centered>
        {t(resetsPassword ? 'auth.forgotHint' : 'auth.codeHint')}
      </Text>
      <EmailField form={form} name="email" label={t('auth.email')} autoFocus onSubmitEditing={submit} />
      <FormError form={form} />
      <Column gap="sm">
        <Button label={t('auth.sendCode')} onPress={submit} />
        <Button
          kind="quiet"
          label={t('auth.backToSignIn')}
          onPress={() => goTo('signIn', form.getValues('email'))}
        />
      </Column>
    </Column>
  );
}
