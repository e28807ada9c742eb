import type { Session } from '@bringsel/core';
import Users from 'lucide-react-native/icons/users';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { feelTap } from '../../lib/haptics';
import { useSession } from '../../lib/session/hooks';
import { Avatar, Button, goBack, List, Row, Screen, Text } from '../ui';
import { useRoll, type Person } from './queries';

export function AttendanceList({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const roll = useRoll(session);
  const parent = `/sessions/${session.id}`;
  const presentCount = roll.data?.filter(({ standing }) => standing === 'present').length ?? 0;
  const expected = roll.data?.filter(({ standing }) => standing === 'attending') ?? [];

  const record = useCallback(
    async (people: { id: string }[], present: boolean) => {
      await store.transact(async (records) => {
        for (const { id } of people)
          await records.save('attendance', { sessionId: session.id, userId: id, present });
      });
      feelTap();
    },
    [store, session.id],
  );

  return (
    <Screen
      title={t('recordTypes.attendance')}
      parent={parent}
      layout="list"
      toolbar={
        <Text variant="compact" tone="muted" numberOfLines={2}>
          {joinParts(t('sessions.presentCount', { count: presentCount }), session.title)}
        </Text>
      }
      footer={
        <>
          {expected.length > 0 && (
            <Button kind="plain" label={t('sessions.tickExpected')} onPress={() => record(expected, true)} />
          )}
          <Button label={t('common.done')} onPress={() => goBack(parent)} />
        </>
      }
    >
      <List
        query={roll}
        renderRow={(person) => <AttendanceRow {...person} record={record} />}
        empty={{ icon: Users, title: t('members.count', { count: 0 }) }}
      />
    </Screen>
  );
}

type RowProps = Person & { record(people: { id: string }[], present: boolean): unknown };

const AttendanceRow = memo(function AttendanceRow({ record, ...person }: RowProps) {
  const { t } = useTranslation();
  return (
    <Row
      role="checkbox"
      checked={person.standing === 'present'}
      title={person.name}
      subtitle={joinParts(person.involved && t(`sessions.standings.${person.answered}`), person.dogNames)}
      leading={<Avatar name={person.name} />}
      onPress={() => record([person], person.standing !== 'present')}
    />
  );
});
