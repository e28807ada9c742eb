import { useTranslation } from 'react-i18next';
import { confirmSignOut } from '../../../src/components/auth/confirm-sign-out';
import { Button, Screen } from '../../../src/components/ui';
import { useSession } from '../../../src/lib/session/hooks';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Screen title={t('nav.settings')}>
      <Button kind="plain" label={t('auth.signOut')} onPress={() => confirmSignOut(session)} />
    </Screen>
  );
}
