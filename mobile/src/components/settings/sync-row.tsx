import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useUnsentCounts } from '../../lib/sync/hooks';
import { Row } from '../ui';

export function SyncRow() {
  const { t } = useTranslation();
  const { total, refused } = useUnsentCounts();
  const waiting = total > 0 ? t('settings.waitingCount', { count: total }) : t('sync.nothingWaits');
  return (
    <Row
      icon={RefreshCw}
      tone={refused > 0 ? 'danger' : undefined}
      title={t('sync.title')}
      subtitle={refused > 0 ? t('sync.refusedCount', { count: refused }) : waiting}
      onPress={() => router.push('/sync')}
    />
  );
}
