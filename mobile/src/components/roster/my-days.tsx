import { AVAILABILITY_STATES, daysOfMonth, type AvailabilityState } from '@bringsel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { feelTap } from '../../lib/haptics';
import { useSession } from '../../lib/session/hooks';
import { Button, Choices, Column, Labelled, Loaded, showToast, Text } from '../ui';
import { AVAILABILITY_LOOKS } from './availability-looks';
import { MonthCalendar } from './month-calendar';
import { setAvailability } from './roster-data';
import { useAvailability, type RosterView } from './use-roster';

export function MyDays({ organization, ...calendar }: RosterView) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const [brush, setBrush] = useState<AvailabilityState>('available');
  const availability = useAvailability(organization.id, calendar.month, userId);
  const stateOn = (day: string) => availability.data?.[userId]?.[day] ?? null;
  const blankDaysAhead = daysOfMonth(calendar.month).filter((day) => day >= calendar.today && !stateOn(day));

  async function paint(days: string[]) {
    const state = days.every((day) => stateOn(day) === brush) ? null : brush;
    const set = (stateFor: typeof stateOn) =>
      setAvailability(store, organization.id, Object.fromEntries(days.map((day) => [day, stateFor(day)])));
    await set(() => state);
    feelTap();
    if (days.length > 1)
      showToast(t(`roster.painted.${state ?? 'cleared'}`, { days: days.length }), () => set(stateOn));
  }

  function lookOf(day: string) {
    const state = stateOn(day);
    return { words: t(`roster.states.${state ?? 'unknown'}`), ...(state && AVAILABILITY_LOOKS[state]) };
  }

  return (
    <Loaded query={availability}>
      {() => (
        <Column>
          <MonthCalendar {...calendar} sweeps picksWeekdays lookOf={lookOf} onPick={paint} />
          <Labelled label={t('roster.markAs')}>
            <Choices
              label={t('roster.markAs')}
              options={AVAILABILITY_STATES.map((state) => ({
                value: state,
                label: t(`roster.states.${state}`),
                icon: AVAILABILITY_LOOKS[state].icon,
              }))}
              value={brush}
              onChange={setBrush}
            />
          </Labelled>
          <Text variant="note" tone="muted">
            {t('roster.paintHint')}
          </Text>
          {blankDaysAhead.length > 0 && (
            <Button kind="plain" label={t('roster.fillBlanks')} onPress={() => paint(blankDaysAhead)} />
          )}
        </Column>
      )}
    </Loaded>
  );
}
