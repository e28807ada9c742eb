import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { useFirstSyncPending } from '../../lib/sync/hooks';
import { EmptyView, Screen, SkeletonRows } from '../ui';
import { OrganizationRows } from './organization-rows';

export function NoTeam() {
  const { t } = useTranslation();
  return (
    <Screen title={t('nav.team')}>
      {useFirstSyncPending() ? (
        <SkeletonRows />
      ) : (
        <>
          <EmptyView icon={Shield} title={t('team.solo')} text={t('team.soloHint')} />
          <OrganizationRows />
        </>
      )}
    </Screen>
  );
}
