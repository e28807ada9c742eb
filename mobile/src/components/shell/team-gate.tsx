import type { Module, Organization } from '@bringsel/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveOrganization } from '../../lib/session/hooks';
import { useFirstSyncPending } from '../../lib/sync/hooks';
import { Screen, SkeletonRows } from '../ui';

type Props = { module?: Module; children(organization: Organization): ReactNode };

/** Wraps a team's list screens. Without an organization, or with the module off, it leads Home. */
export function TeamGate({ module, children }: Props) {
  const { t } = useTranslation();
  const organization = useActiveOrganization();
  const mayStillArrive = useFirstSyncPending();
  if (organization && (!module || organization.modules.includes(module))) return children(organization);
  if (!mayStillArrive) return <Redirect href="/" />;
  return (
    <Screen title={t('nav.team')}>
      <SkeletonRows />
    </Screen>
  );
}
