import { formatCoordinate, type Session } from '@bringsel/core';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../lib/calendar';
import { useRecord } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { useHasRole } from '../../lib/session/hooks';
import { useNow } from '../../lib/use-now';
import { PlaceCard } from '../places/place-card';
import { SyncTag } from '../sync/sync-tag';
import { Column, IconButton, Inline, Notice, Row, RowGroup, Screen, Section, Text, Written } from '../ui';
import { AnswerChoices } from './answer-choices';
import { CallOffButtons } from './call-off-buttons';
import { Participants } from './participants';
import { useMyEntry } from './queries';
import { SessionWork } from './session-work';
import { useSessionTime } from './use-session-time';

/** People arrive, and trails are laid, before a session starts. */
const OPENS_EARLY_MS = 2 * 3_600_000;

const calendarEventFor = ({ id, title, start, end, place, meetingPoint, notes }: Session) => ({
  id,
  title,
  start,
  end,
  // Map apps navigate to decimal degrees, but not to "the second car park".
  location: meetingPoint ? formatCoordinate(meetingPoint, 'DD') : place,
  notes: `${meetingPoint ? place : ''}\n\n${notes}`.trim(),
});

export function SessionDetail({ session }: { session: Stored<'session'> }) {
  const { t } = useTranslation();
  const now = useNow();
  const { id, title, place, meetingPoint, cancelled } = session;
  const isTrainer = useHasRole(session.orgId, 'trainer');
  const { day, hours } = useSessionTime(session);
  const { data: plan } = useRecord('mapPlan', session.planId);
  const answer = useMyEntry('sessionAnswer', id);
  const isOpen = !cancelled && now >= session.start - OPENS_EARLY_MS;
  const isOver = now >= session.end;
  const takesAnswers = !cancelled && !isOver;

  return (
    <Screen
      title={t('recordTypes.session')}
      parent="/sessions"
      actions={
        isTrainer && (
          <IconButton
            icon={Pencil}
            label={t('sessions.edit')}
            onPress={() => router.push(`/sessions/${id}/edit`)}
          />
        )
      }
    >
      <Column gap="md">
        <Inline>
          <Text variant="title" role="heading" aria-level={2} grow>
            {title}
          </Text>
          <SyncTag state={session.syncState} quiet />
        </Inline>
        {cancelled && <Notice tone="caution" title={t('sessions.isCancelled')} />}
        <RowGroup>
          <Row icon={CalendarDays} title={day} subtitle={hours} />
          {!!place && !meetingPoint && (
            <Row icon={MapPin} title={place} subtitle={t('sessions.meetingPoint')} />
          )}
          {plan && (
            <Row
              icon={MapIcon}
              title={plan.name}
              subtitle={t('sessions.plan')}
              onPress={() => router.push(`/plans/${plan.id}`)}
            />
          )}
          {takesAnswers && (
            <Row
              icon={CalendarPlus}
              title={t('sessions.addToCalendar')}
              onPress={() => addToCalendar(calendarEventFor(session))}
            />
          )}
        </RowGroup>
      </Column>
      {takesAnswers && (
        <Section title={t('sessions.areYouComing')}>
          <AnswerChoices session={session} />
          {answer && answer.syncState !== 'synced' && (
            <Inline>
              <SyncTag state={answer.syncState} />
            </Inline>
          )}
        </Section>
      )}
      {!isOver && <Directions session={session} />}
      <SessionWork session={session} invitesLogging={isOpen} />
      <Participants session={session} takesAttendance={isTrainer && isOpen} />
      {isOver && <Directions session={session} />}
      {isTrainer && <CallOffButtons session={session} />}
    </Screen>
  );
}

function Directions({ session: { meetingPoint, place, notes } }: { session: Session }) {
  const { t } = useTranslation();
  return (
    <>
      {meetingPoint && (
        <Section title={t('sessions.meetingPoint')}>
          <PlaceCard at={meetingPoint} title={place || t('sessions.meetingPoint')} />
        </Section>
      )}
      <Written title={t('common.notes')} text={notes} />
    </>
  );
}
