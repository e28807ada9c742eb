import { derivedId, periodOfDuty, shiftDay, wholeDayPeriod, type Organization } from '@bringsel/core';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { Row, Tag } from '../ui';
import { describePeriod } from './describe-period';
import { useDuties } from './use-roster';
import { useTeamToday } from './use-team-today';

const DAYS_AHEAD = 14;

export function RosterRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const { id: orgId, timeZone } = organization;
  const today = useTeamToday(organization);
  const state = useRecord('availability', derivedId('availability', { orgId, userId, date: today })).data
    ?.state;
  const { data: duties = [] } = useDuties(
    organization,
    wholeDayPeriod(today, shiftDay(today, DAYS_AHEAD), timeZone),
  );
  const ahead = duties.filter(({ end }) => end > store.now());
  const mine = ahead.find(({ userIds }) => userIds.includes(userId));
  const gaps = ahead.filter(({ missing }) => missing > 0).length;
  return (
    <Row
      icon={CalendarRange}
      title={t('nav.roster')}
      subtitle={
        mine
          ? t('roster.yourDuty', { when: describePeriod(periodOfDuty(mine), timeZone) })
          : t(state ? `alerts.today.${state}` : 'roster.enterDays')
      }
      tag={gaps > 0 && <Tag tone="caution" label={t('roster.gaps', { count: gaps })} />}
      onPress={() => router.push('/roster')}
    />
  );
}
