import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useLocalQuery } from '../../lib/db/hooks';
import { askToNotify, mayNotify } from '../../lib/notifications';
import { NOTIFICATIONS_ALLOWED, recheckNotifications } from '../../lib/reminders/feature';
import { useSession } from '../../lib/session/hooks';
import { confirm, Notice, showToast } from '../ui';

/** Shows while notifications are not allowed. `reason` says what they are for. */
export function NotificationOffer({ reason }: { reason: string }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { data: allowed = true } = useLocalQuery({
    topics: [NOTIFICATIONS_ALLOWED],
    key: [],
    read: mayNotify,
  });

  async function ask() {
    if (await askToNotify()) await recheckNotifications(store);
    else if (Platform.OS === 'web') showToast(t('reminders.blocked'));
    else if (
      await confirm({
        title: t('reminders.allow'),
        text: t('reminders.blocked'),
        confirmLabel: t('recording.openSettings'),
      })
    )
      await Linking.openSettings();
  }

  if (allowed) return null;
  return <Notice icon={BellRing} text={reason} action={{ label: t('reminders.allow'), onPress: ask }} />;
}
