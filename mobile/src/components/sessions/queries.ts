import { derivedId, isAskedTo, type Session } from '@bringsel/core';
import { keyBy } from 'es-toolkit';
import { useLocalQuery, useRecord } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { listMembers } from '../../lib/team/use-people';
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

/** Every member of the team, with their part in the session. */
export const useRoll = (session: Session) =>
  useLocalQuery({
    topics: ['membership', 'user', 'dog', 'sessionAnswer', 'attendance'],
    key: ['roll', session.id, session.participantIds],
    async read(store) {
      const { id: sessionId, orgId } = session;
      const answers = keyBy(await store.find('sessionAnswer', { sessionId }), ({ userId }) => userId);
      const attendances = keyBy(await store.find('attendance', { sessionId }), ({ userId }) => userId);
      const dogs = keyBy(await store.find('dog', { orgId }), ({ id }) => id);
      return (await listMembers(store, orgId)).map(({ id, displayName }) => {
        const answer = answers[id];
        const standing = standingOf(answer, attendances[id]);
        return {
          id,
          name: displayName,
          standing,
          answered: standingOf(answer),
          involved: isAskedTo(session, id) || standing !== 'unanswered',
          dogNames: answer?.dogIds.flatMap((dogId) => dogs[dogId]?.name ?? []).join(', ') ?? '',
        };
      });
    },
  });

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
