import { AVAILABILITY_STATES } from '@bringsel/core';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { Avatar, List, Row, Text } from '../ui';
import { describeDay } from './describe-period';
import { MonthCalendar } from './month-calendar';
import type { RosterView } from './use-roster';
import { useTeamMonth } from './use-team-month';

/** How many are available on each day, and who on the chosen one. */
export function TeamDay({ organization, ...calendar }: RosterView) {
  const { t } = useTranslation();
  const { month, today } = calendar;
  const { query, stateOf, availableOn } = useTeamMonth(organization.id, month);
  const [picked, setPicked] = useState(today);
  const day = [picked, today].find((candidate) => candidate.startsWith(month)) ?? `${month}-01`;
  const members = query.data;
  const byState =
    members &&
    [...AVAILABILITY_STATES, undefined].flatMap((state) =>
      members.filter(({ id }) => stateOf(id, day) === state),
    );

  function lookOf(date: string) {
    const count = availableOn(date);
    return {
      words: t('roster.availableCount', { count }),
      ...(count > 0 && { tone: 'good' as const, figure: `${count}/${members?.length}` }),
    };
  }

  return (
    <List
      query={{ ...query, data: byState }}
      header={
        <>
          <MonthCalendar {...calendar} selected={day} lookOf={lookOf} onPick={([date]) => setPicked(date!)} />
          <Text variant="heading" role="heading" aria-level={2}>
            {joinParts(describeDay(day), lookOf(day).words)}
          </Text>
        </>
      }
      headingOf={({ id }) => t(`roster.states.${stateOf(id, day) ?? 'unknown'}`)}
      renderRow={({ id, displayName }) => (
        <Row
          title={displayName}
          leading={<Avatar name={displayName} />}
          onPress={() => router.push(`/members/${id}`)}
        />
      )}
      empty={{ icon: Users, title: t('roster.noMembers') }}
    />
  );
}
