import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { changeAccount } from '../../lib/account/change-account';
import { useAccount, useSession } from '../../lib/session/hooks';
import { FormSheet, PasswordField, useSchemaForm } from '../forms';
import { Notice, showToast } from '../ui';

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { hasPassword } = useAccount();
  const form = useSchemaForm(passwordChangeSchema, {
    password: hasPassword ? '' : undefined,
    newPassword: '',
  });

  async function save(change: object) {
    await changeAccount(session, 'password', change);
    showToast(t('settings.passwordSaved'));
  }

  return (
    <FormSheet
      title={t(hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      {hasPassword && (
        <PasswordField
          form={form}
          name="password"
          label={t('settings.currentPassword')}
          hint={t('settings.forgotPassword')}
        />
      )}
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('forms.tooShort', { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
      {hasPassword && <Notice text={t('settings.passwordSignsOut')} />}
    </FormSheet>
  );
}
