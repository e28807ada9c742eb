import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { isOffline } from '../../lib/api/client';
import { describeError } from '../../lib/describe-error';
import { useSession } from '../../lib/session/hooks';
import { useSessionState } from '../../lib/session/state';
import { useSyncStatus } from '../../lib/sync/hooks';
import { useFormat } from '../../lib/use-format';
import { Notice, ProgressBar } from '../ui';

/** With `urgentOnly`, for Home, it shows only a lapsed sign-in and a long download. */
export function SyncSummary({ urgentOnly }: { urgentOnly?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sync } = useSession();
  const expired = useSessionState((state) => state.expired);
  const { problem, progress, lastSyncedAt } = useSyncStatus((status) => status);

  if (expired) {
    const action = { label: t('sync.signInAgain'), onPress: () => router.push('/welcome') };
    return (
      <Notice
        tone="caution"
        icon={LogIn}
        title={t('sync.expired')}
        text={t('sync.expiredHint')}
        action={action}
      />
    );
  }
  if (progress !== null) {
    return (
      <Notice icon={RefreshCw} title={t('sync.downloading')}>
        <ProgressBar share={progress} label={t('sync.downloading')} />
      </Notice>
    );
  }
  if (urgentOnly) return null;

  const action = { label: t('sync.syncNow'), onPress: () => sync.syncNow() };
  if (problem) {
    const text = isOffline(problem) ? t('sync.offlineHint') : describeError(problem);
    return <Notice tone="caution" icon={CloudOff} title={t('sync.stalled')} text={text} action={action} />;
  }
  const title = lastSyncedAt
    ? t('sync.lastSynced', { when: format.dayAndTime(lastSyncedAt) })
    : t('sync.states.syncing');
  return <Notice tone="good" icon={CloudCheck} title={title} action={action} />;
}
