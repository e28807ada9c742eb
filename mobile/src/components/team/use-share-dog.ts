import type { Dog } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useOrganizations, useSession } from '../../lib/session/hooks';
import { confirm } from '../ui';

/** For steps that need a shared dog: asks its owner, and resolves to whether it is shared afterwards. */
export function useShareDog() {
  const { t } = useTranslation();
  const { store } = useSession();
  const organizations = useOrganizations();
  const nameOf = (orgId: string | null) => organizations.find(({ id }) => id === orgId)?.name;

  return async (dog: Dog, orgId: string) => {
    if (dog.orgId === orgId) return true;
    const agreed = await confirm({
      title: t('team.shareTitle', { dog: dog.name, name: nameOf(orgId) }),
      text: t('team.sharingHint', { count: organizations.length }),
      confirmLabel: t('team.share'),
    });
    if (agreed) await store.update('dog', dog.id, { orgId });
    return agreed;
  };
}
