import { derivedId, isAskedTo, type Session } from '@bringsel/core';
import { keyBy } from 'es-toolkit';
import { useLocalQuery, useRecord, useRecords } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { useMembers } from '../../lib/team/use-people';
import { useNow } from '../../lib/use-now';

/** The running or next session that the user is asked to: null if there is none, undefined while it loads. */
export function useNextSessionIn(orgIds: string[]) {
  const { userId } = useSession();
  const now = useNow();
  return useLocalQuery({
    topics: ['session'],
    key: ['next', orgIds, now],
    keepPrevious: true,
    async read(store): Promise<Session | null> {
      const where = { orgId: { in: orgIds }, end: { gt: now }, cancelled: false };
      const coming = await store.list('session', { where, orderBy: 'start' });
      return coming.find((session) => isAskedTo(session, userId)) ?? null;
    },
  }).data;
}

export function useMyEntry<Type extends 'sessionAnswer' | 'attendance'>(type: Type, sessionId: string) {
  const { userId } = useSession();
  return useRecord(type, derivedId<'sessionAnswer' | 'attendance'>(type, { sessionId, userId })).data;
}

export const STANDINGS = ['present', 'attending', 'unanswered', 'absent', 'declined'] as const;
export type Standing = (typeof STANDINGS)[number];

/** What a trainer recorded counts over what was answered. */
export function standingOf(
  answer?: { attending: boolean } | null,
  attendance?: { present: boolean } | null,
): Standing {
  if (attendance) return attendance.present ? 'present' : 'absent';
  if (answer) return answer.attending ? 'attending' : 'declined';
  return 'unanswered';
}

/** Every member of the team, with their part in the session. A tick reads only the attendance again. */
export function useRoll(session: Session) {
  const { id: sessionId, orgId } = session;
  const members = useMembers(orgId);
  const dogs = useRecords('dog', { where: { orgId } });
  const answers = useRecords('sessionAnswer', { where: { sessionId } });
  const attendances = useRecords('attendance', { where: { sessionId } });
  const parts = [members, dogs, answers, attendances];

  const dogOf = keyBy(dogs.data ?? [], ({ id }) => id);
  const answerOf = keyBy(answers.data ?? [], ({ userId }) => userId);
  const attendanceOf = keyBy(attendances.data ?? [], ({ userId }) => userId);
  const roll = members.data?.map(({ id, displayName }) => {
    const standing = standingOf(answerOf[id], attendanceOf[id]);
    return {
      id,
      name: displayName,
      standing,
      answered: standingOf(answerOf[id]),
      involved: isAskedTo(session, id) || standing !== 'unanswered',
      dogNames: answerOf[id]?.dogIds.flatMap((dogId) => dogOf[dogId]?.name ?? []).join(', ') ?? '',
    };
  });
  return {
    data: parts.every(({ data }) => data) ? roll : undefined,
    error: parts.find(({ error }) => error)?.error,
    refetch: () => Promise.all(parts.map(({ refetch }) => refetch())),
  };
}

export type Person = NonNullable<ReturnType<typeof useRoll>['data']>[number];

export const useSessionWork = (sessionId: string) =>
  useLocalQuery({
    topics: ['trainingRecord', 'track'],
    key: ['ofSession', sessionId],
    async read(store) {
      const trainings = await store.list('trainingRecord', { where: { sessionId }, orderBy: 'date' });
      const where = { id: { in: trainings.flatMap(({ trackIds }) => trackIds) } };
      return { trainings, tracks: await store.list('track', { where, orderBy: 'date' }) };
    },
  });
