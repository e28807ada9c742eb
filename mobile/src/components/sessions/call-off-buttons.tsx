import type { Session } from '@bringsel/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { Button, Column, confirm, goBack, showToast } from '../ui';

export function CallOffButtons({ session: { id, cancelled, end } }: { session: Session }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const setCancelled = (value: boolean) => store.update('session', id, { cancelled: value });
  const withMailNote = (news: string) => (end > store.now() ? t('sessions.mailsFollow', { news }) : news);

  async function toggle() {
    await setCancelled(!cancelled);
    const news = t(cancelled ? 'sessions.isOnAgain' : 'sessions.isCancelled');
    showToast(withMailNote(news), () => setCancelled(cancelled));
  }

  async function askAndDelete() {
    const question = {
      title: t('sessions.deleteTitle'),
      text: cancelled ? t('sessions.deleteText') : withMailNote(t('sessions.deleteText')),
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
