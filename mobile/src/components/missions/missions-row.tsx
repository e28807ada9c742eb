import type { Organization } from '@bringsel/core';
import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { useCount } from '../../lib/db/hooks';
import { Row } from '../ui';

export function MissionsRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const { data: count = 0 } = useCount('mission', { orgId: organization.id, closedAt: null });
  return (
    <Row
      icon={Radar}
      tone={count > 0 ? 'signal' : 'accent'}
      title={t('nav.missions')}
      subtitle={t('missions.running', { count })}
      onPress={() => router.push('/missions')}
    />
  );
}
