import type { Session } from '@bringsel/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { Button, Column, confirm, goBack, showToast } from '../ui';

export function CallOffButtons({ session: { id, cancelled } }: { session: Session }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const setCancelled = (value: boolean) => store.update('session', id, { cancelled: value });

  async function toggle() {
    await setCancelled(!cancelled);
    showToast(t(cancelled ? 'sessions.isOnAgain' : 'sessions.isCancelled'), () => setCancelled(cancelled));
  }

  async function askAndDelete() {
    const question = {
      title: t('sessions.deleteTitle'),
      text: t('sessions.deleteText'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await store.remove('session', id);
    goBack('/sessions');
  }

  return (
    <Column gap="sm">
      <Button
        kind="plain"
        label={t(cancelled ? 'sessions.putOnAgain' : 'sessions.callOff')}
        onPress={toggle}
      />
      <Button kind="danger" icon={Trash} label={t('sessions.delete')} onPress={askAndDelete} />
    </Column>
  );
}
