import { readInvitationCode } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { queryClient } from '../../lib/query-client';
import { FormError, submitter, TextField, useSchemaForm } from '../forms';
import { Button, Screen } from '../ui';
import { invitationPreview } from './preview-invitation';

const formSchema = z.object({
  code: z.string().transform(readInvitationCode).pipe(z.string('not_an_invitation_code')),
});

export function JoinForm() {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { code: '' });
  const submit = submitter(form, async ({ code }) => {
    await queryClient.fetchQuery(invitationPreview(code));
    router.replace(`/invite/${code}`);
  });
  return (
    <Screen title={t('team.join')}>
      <TextField
        form={form}
        name="code"
        label={t('invitations.code')}
        hint={t('invitations.codeHint')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button label={t('invitations.continue')} onPress={submit} />
    </Screen>
  );
}
