import { dutyPlanners, holdsAny, wholeDayPeriod, type ReviewedDuty } from '@bringsel/core';
import { sumBy } from 'es-toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../lib/session/hooks';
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

  const filters = {
    all: () => true,
    mine: ({ userIds }: ReviewedDuty) => userIds.includes(actor.userId),
    gaps: ({ missing }: ReviewedDuty) => missing > 0,
    clashes: ({ clashes }: ReviewedDuty) => clashes.length > 0,
  };
  const [filter, setFilter] = useState<keyof typeof filters>('all');
  const options = (Object.keys(filters) as (typeof filter)[]).map((value) => ({
    value,
    label: t(`roster.dutyFilters.${value}`, {
      total: sumBy(duties ?? [], (duty) => Number(filters[value](duty))),
    }),
  }));

  return (
    <>
      <List
        query={{ data: duties?.filter(filters[filter]), error, refetch }}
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
