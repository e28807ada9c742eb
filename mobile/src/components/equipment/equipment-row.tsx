import { wholeDayPeriod, type Organization } from '@bringsel/core';
import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useTeamToday } from '../roster/use-team-today';
import { Row, Tag } from '../ui';
import { useItemsIn, useLostReservations } from './equipment-data';

export function EquipmentRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const today = useTeamToday(organization);
  const { data: items = [] } = useItemsIn(
    organization.id,
    wholeDayPeriod(today, today, organization.timeZone),
  );
  const { data: lost } = useLostReservations();
  const total = items.filter(({ standing }) => standing !== 'retired').length;
  const free = items.filter(({ standing }) => standing === 'free').length;
  return (
    <Row
      icon={Truck}
      title={t('nav.equipment')}
      subtitle={total > 0 ? t('equipment.freeToday', { free, total }) : t('equipment.summary')}
      trailing={!!lost?.length && <Tag tone="danger" label={t('equipment.refused')} />}
      onPress={() => router.push('/equipment')}
    />
  );
}
