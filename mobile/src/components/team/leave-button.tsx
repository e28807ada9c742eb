import { derivedId, type Organization } from '@bringsel/core';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { Button, confirm, showToast } from '../ui';

export function LeaveButton({ organization: { id: orgId, name } }: { organization: Organization }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();

  async function askAndLeave() {
    const question = {
      title: t('team.leaveTitle', { name }),
      text: t('team.leaveText'),
      confirmLabel: t('team.leaveNow'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await store.update('membership', derivedId('membership', { orgId, userId }), { status: 'removed' });
    router.dismissTo('/');
    showToast(t('team.left', { name }));
  }

  return <Button kind="danger" icon={LogOut} label={t('team.leave')} onPress={askAndLeave} />;
}
