import type { Organization } from '@bringsel/core';
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { monthOf } from '../roster/month-stepper';
import { spanOfMonth } from '../roster/roster-data';
import { useTeamToday } from '../roster/use-team-today';
import { Row } from '../ui';

export function TimesheetRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId } = useSession();
  const { first, last } = spanOfMonth(monthOf(useTeamToday(organization)));
  const { data: entries = [] } = useRecords('timeEntry', {
    where: { orgId: organization.id, date: { gte: first, lte: last }, userId },
  });
  const total = sumBy(entries, ({ hours }) => hours);
  return (
    <Row
      icon={Clock}
      title={t('nav.timesheet')}
      subtitle={
        total > 0
          ? t('timesheet.thisMonth', { hours: format.duration(total * 3600) })
          : t('timesheet.noneThisMonth')
      }
      onPress={() => router.push('/timesheet')}
    />
  );
}
