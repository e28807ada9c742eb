import { dutyPlanners, holdsAny, wholeDayPeriod, type ReviewedDuty } from '@bringsel/core';
import { sortBy } from 'es-toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../lib/session/hooks';
import { useNow } from '../../lib/use-now';
import { Button, Choices, List, Text } from '../ui';
import { describeForeignClock } from './describe-period';
import { DutyRow } from './duty-row';
import { DutySheet } from './duty-sheet';
import { MonthStepper } from './month-stepper';
import { spanOfMonth } from './roster-data';
import { useDuties, type RosterView } from './use-roster';

export function DutyList({ organization, month, onMonthChange, today }: RosterView) {
  const { t } = useTranslation();
  const actor = useActor();
  const { id: orgId, timeZone } = organization;
  const { first, last } = spanOfMonth(month);
  const { data: duties, error, refetch } = useDuties(organization, wholeDayPeriod(first, last, timeZone));
  const [editing, setEditing] = useState<{ duty?: ReviewedDuty } | null>(null);
  const plans = holdsAny(actor, dutyPlanners(orgId));
  const clockHint = describeForeignClock(timeZone);

  const now = useNow();
  const isOver = ({ end }: ReviewedDuty) => end <= now;
  const filters = {
    all: () => true,
    mine: ({ userIds }: ReviewedDuty) => userIds.includes(actor.userId),
    gaps: (duty: ReviewedDuty) => duty.missing > 0 && !isOver(duty),
    clashes: (duty: ReviewedDuty) => duty.clashes.length > 0 && !isOver(duty),
  };
  const [filter, setFilter] = useState<keyof typeof filters>('all');
  const options = (Object.keys(filters) as (typeof filter)[]).map((value) => ({
    value,
    label: t(`roster.dutyFilters.${value}`, {
      total: duties?.filter(filters[value]).length,
    }),
  }));

  return (
    <>
      <List
        query={{ data: duties && sortBy(duties.filter(filters[filter]), [isOver]), error, refetch }}
        header={
          <>
            <MonthStepper month={month} onChange={onMonthChange} />
            {plans && <Button icon={Plus} label={t('roster.addDuty')} onPress={() => setEditing({})} />}
            {!!duties?.length && (
              <Choices
                filter
                label={t('roster.views.duty')}
                options={options}
                value={filter}
                onChange={setFilter}
              />
            )}
            {!!clockHint && (
              <Text variant="note" tone="muted">
                {clockHint}
              </Text>
            )}
          </>
        }
        headingOf={(duty) => (isOver(duty) ? t('roster.past') : '')}
        renderRow={(duty) => (
          <DutyRow duty={duty} timeZone={timeZone} onEdit={plans ? () => setEditing({ duty }) : undefined} />
        )}
        empty={{
          icon: CalendarClock,
          title: t(duties?.length ? 'roster.noSuchDuty' : 'roster.noDuty'),
          text: duties?.length ? undefined : t(plans ? 'roster.noDutyForPlanners' : 'roster.noDutyHint'),
        }}
      />
      {editing && (
        <DutySheet
          organization={organization}
          duty={editing.duty}
          day={today.startsWith(month) ? today : first}
          onSavedIn={onMonthChange}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
