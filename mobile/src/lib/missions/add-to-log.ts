import type { DraftOf } from '@bringsel/core';
import type { AppSession } from '../session/app-session';

type Entry = Omit<DraftOf<'missionEvent'>, 'missionId' | 'authorId' | 'subjectName' | 't'> & { t?: number };

export const addToLog = (
  { store, userId }: AppSession,
  missionId: string,
  { t = store.now(), ...entry }: Entry,
) =>
  store.transact(async (records) => {
    const subjectName = (await records.get('assignment', entry.assignmentId ?? null))?.name;
    return records.save('missionEvent', { ...entry, t, missionId, subjectName, authorId: userId });
  });
