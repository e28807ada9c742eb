import { userSchema } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../lib/account/update-profile';
import { useProfile, useSession } from '../../lib/session/hooks';
import { editedValues, FormSheet, TextField, useSchemaForm } from '../forms';

const schema = userSchema.pick({ displayName: true, phone: true });

export function ProfileSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { displayName, phone } = useProfile();
  const form = useSchemaForm(schema, { displayName, phone });
  return (
    <FormSheet
      title={t('settings.profile')}
      form={form}
      onClose={onClose}
      onSubmit={(values) => updateProfile(session, editedValues(form, values))}
    >
      <TextField
        form={form}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="phone"
        label={t('settings.phone')}
        hint={t('settings.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
