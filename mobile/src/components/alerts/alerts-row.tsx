import type { Organization } from '@bringsel/core';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useCount } from '../../lib/db/hooks';
import { Row } from '../ui';

export function AlertsRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const { data: count } = useCount('alert', { orgId: organization.id, status: 'open' });
  return (
    <Row
      icon={Siren}
      tone={count ? 'signal' : 'accent'}
      title={t('nav.alerts')}
      subtitle={count ? t('shell.openAlerts', { count }) : t('alerts.noneOpen')}
      onPress={() => router.push('/alerts')}
    />
  );
}
