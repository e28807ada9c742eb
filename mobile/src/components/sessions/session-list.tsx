import { isAskedTo, wallClockAt, type Organization } from '@bringsel/core';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecordList } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { useNow } from '../../lib/use-now';
import { corner, size, themedStyles } from '../../theme';
import { SyncTag } from '../sync/sync-tag';
import { IconButton, Inline, List, Row, Screen, Segmented, Tag, Text } from '../ui';
import { standingOf, useMyEntry } from './queries';
import { StandingTag } from './standing-tag';
import { useSessionTime } from './use-session-time';

const VIEWS = ['upcoming', 'past'] as const;

export function SessionList({ organization: { id: orgId, timeZone } }: { organization: Organization }) {
  const { t } = useTranslation();
  const now = useNow();
  const isTrainer = useHasRole(orgId, 'trainer');
  const past = useLocalSearchParams().view === 'past';
  const view = past ? 'past' : 'upcoming';
  const sessions = useRecordList('session', {
    where: { orgId, end: past ? { lte: now } : { gt: now } },
    orderBy: 'start',
    descending: past,
  });
  const plan = { label: t('sessions.add'), onPress: () => router.push('/sessions/new') };

  return (
    <Screen
      title={t('nav.sessions')}
      parent="/team"
      layout="list"
      actions={isTrainer && <IconButton kind="main" icon={Plus} {...plan} />}
      toolbar={
        <Segmented
          options={VIEWS.map((value) => ({ value, label: t(`sessions.views.${value}`) }))}
          value={view}
          onChange={(chosen) => router.setParams({ view: chosen })}
        />
      }
    >
      <List
        key={view}
        query={sessions}
        headingOf={({ start }) => dayjs(wallClockAt(start, timeZone)).format('MMMM YYYY')}
        renderRow={(session) => <SessionRow session={session} isOver={session.end <= now} />}
        empty={{
          icon: CalendarDays,
          title: t(`sessions.empty.${view}`),
          text: t(isTrainer ? 'sessions.emptyForTrainer' : 'sessions.emptyForMember'),
          action: isTrainer && !past && { ...plan, label: t('sessions.addFirst') },
        }}
      />
    </Screen>
  );
}

function SessionRow({ session, isOver }: { session: Stored<'session'>; isOver: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  const { start, hours } = useSessionTime(session);
  const answer = useMyEntry('sessionAnswer', session.id);
  const attendance = useMyEntry('attendance', session.id);
  const hasStanding =
    !!attendance || (!isOver && (!!answer || (answer === null && isAskedTo(session, userId))));
  return (
    <Row
      title={session.title}
      subtitle={joinParts(hours, session.place)}
      leading={
        <View style={styles.leaf}>
          <Text variant="tiny" tone="accent">
            {dayjs(start).format('ddd')}
          </Text>
          <Text variant="heading" tabular>
            {dayjs(start).date()}
          </Text>
        </View>
      }
      onPress={() => router.push(`/sessions/${session.id}`)}
    >
      <Inline wrap gap="xs">
        {session.cancelled ? (
          <Tag tone="danger" label={t('sessions.cancelled')} />
        ) : (
          hasStanding && <StandingTag standing={standingOf(answer, attendance)} />
        )}
        <SyncTag state={session.syncState} quiet />
      </Inline>
    </Row>
  );
}

const useStyles = themedStyles((color) => ({
  leaf: {
    minWidth: size.control,
    minHeight: size.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    backgroundColor: color.selection,
  },
}));
