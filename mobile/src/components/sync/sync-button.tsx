import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useSyncStatus, useUnsentCounts } from '../../lib/sync/hooks';
import { IconButton } from '../ui';

/** Shows only while something keeps changes from syncing. */
export function SyncButton() {
  const { t } = useTranslation();
  const { refused } = useUnsentCounts();
  const stalled = useSyncStatus(({ problem }) => !!problem);
  const open = () => router.navigate('/sync');
  if (refused > 0)
    return (
      <IconButton
        icon={CircleAlert}
        tone="danger"
        label={t('sync.refusedCount', { count: refused })}
        onPress={open}
      />
    );
  return stalled && <IconButton icon={CloudOff} tone="caution" label={t('sync.stalled')} onPress={open} />;
}
