import type { organizationsLeftBehind } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../lib/billing/hooks';
import { usePreferences } from '../../lib/preferences';
import { ManageInStoreButton } from '../billing/subscription-status';
import { Notice } from '../ui';

function openMembersOf(activeOrgId: string) {
  usePreferences.setState({ activeOrgId });
  router.push('/members');
}

/** What stands in the way of deleting the account, or would come as a surprise afterwards. */
export function DeletionNotices({
  empty,
  withoutAdmin,
}: Awaited<ReturnType<typeof organizationsLeftBehind>>) {
  const { t } = useTranslation();
  const { data: entitlement } = useEntitlement();
  return (
    <>
      {withoutAdmin.map(({ id, name }) => (
        <Notice
          key={id}
          tone="danger"
          text={t('errors.only_admin', { name })}
          action={{ label: t('settings.deletion.openMembers'), onPress: () => openMembersOf(id) }}
        />
      ))}
      {empty.map(({ id, name }) => (
        <Notice key={id} tone="caution" text={t('settings.deletion.onlyMember', { name })} />
      ))}
      {entitlement && entitlement.renewal !== 'none' && (
        <Notice tone="caution" text={t('settings.deletion.subscriptionGoesOn')}>
          <ManageInStoreButton source={entitlement.source} />
        </Notice>
      )}
    </>
  );
}
