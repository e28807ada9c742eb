import { readLog, standingRecall, type Corrections } from '@bringsel/core';
import { useLocalQuery } from '../db/hooks';
import type { Stored } from '../db/reader';

export type LogEntry = Stored<'missionEvent'> & Corrections;

/** Newest first. */
export const useLog = (missionId: string) =>
  useLocalQuery<LogEntry[]>({
    topics: ['missionEvent'],
    key: ['log', missionId],
    read: async (store) => readLog(await store.find('missionEvent', { missionId })),
  });

export const useRecall = (missionId: string) =>
  useLocalQuery({
    topics: ['missionEvent'],
    key: ['recall', missionId],
    read: (store) => standingRecall(missionId, store),
  }).data;
