import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../../lib/db/reader';
import { useSyncStatus } from '../../lib/sync/hooks';
import { Tag } from '../ui';

const LOOKS = {
  local: { tone: 'muted', icon: Smartphone },
  syncing: { tone: 'accent', icon: RefreshCw },
  synced: { tone: 'good', icon: CloudCheck },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

/** With `quiet`, for rows in a list, it shows nothing once the record is synced. */
export const SyncTag = ({ state, quiet }: { state: SyncState; quiet?: boolean }) =>
  quiet && state === 'synced' ? null : <StateTag state={state} />;

function StateTag({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  const underWay = useSyncStatus(({ busy, problem }) => state === 'local' && busy && !problem);
  const shown = underWay ? 'syncing' : state;
  return <Tag label={t(`sync.states.${shown}`)} {...LOOKS[shown]} />;
}
