import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { SyncSummary } from '../../src/components/sync/sync-summary';
import { UnsentRow } from '../../src/components/sync/unsent-row';
import { List, Screen } from '../../src/components/ui';
import { useUnsentItems } from '../../src/lib/sync/hooks';

export default function SyncScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('sync.title')} parent="/settings" layout="list">
      <List
        query={useUnsentItems()}
        header={<SyncSummary />}
        headingOf={({ refusal }) => t(refusal ? 'sync.states.failed' : 'sync.waiting')}
        renderRow={(item) => <UnsentRow item={item} />}
        empty={{
          icon: CloudCheck,
          tone: 'good',
          title: t('sync.nothingWaits'),
          text: t('sync.nothingWaitsHint'),
        }}
      />
    </Screen>
  );
}
