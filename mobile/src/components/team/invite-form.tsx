import {
  INVITATION_VALID_DAYS,
  inviteRequestSchema,
  MAX_INVITATIONS_AT_ONCE,
  readAddressList,
  Refusal,
} from '@bringsel/core';
import type { RefusalDetails } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSession } from '../../lib/session/hooks';
import { ConfirmEmailCard } from '../auth/confirm-email-card';
import { FormScreen, MultiChoiceField, TextField, useSchemaForm } from '../forms';
import { goBack, Notice } from '../ui';
import { GIVEN_ROLES } from './roles';
import { sendInvitations } from './send-invitations';

const formSchema = inviteRequestSchema.pick({ roles: true }).extend({ pasted: z.string().max(100_000) });

function addressesIn(pasted: string) {
  const refusal = (code: string, details: RefusalDetails = {}) =>
    new Refusal(code, 'The addresses cannot be invited.', { details: { field: 'pasted', ...details } });
  const { addresses, mistyped } = readAddressList(pasted);
  if (mistyped[0]) throw refusal('address_mistyped', { word: mistyped[0] });
  if (addresses.length === 0) throw refusal('no_addresses');
  if (addresses.length > MAX_INVITATIONS_AT_ONCE)
    throw refusal('too_many_addresses', { limit: MAX_INVITATIONS_AT_ONCE });
  return addresses;
}

export function InviteForm({ orgId }: { orgId: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useSchemaForm(formSchema, { pasted: '', roles: [] });
  return (
    <FormScreen
      title={t('members.invite')}
      parent="/members"
      form={form}
      submitLabel={t('invitations.send')}
      onSubmit={async ({ pasted, roles }) => {
        await sendInvitations(session, orgId, { emails: addressesIn(pasted), roles });
        goBack('/members');
      }}
    >
      <ConfirmEmailCard />
      <TextField
        form={form}
        name="pasted"
        label={t('invitations.addresses')}
        hint={t('invitations.addressesHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        autoFocus
      />
      <MultiChoiceField
        form={form}
        name="roles"
        label={t('members.roles')}
        hint={t('invitations.rolesHint')}
        options={GIVEN_ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }))}
      />
      <Notice text={t('invitations.howItWorks', { days: INVITATION_VALID_DAYS })} />
    </FormScreen>
  );
}
