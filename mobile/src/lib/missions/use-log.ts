import { latestOrder, readLog, type Corrections } from '@bringsel/core';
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
    async read(store) {
      const order = await latestOrder(missionId, store);
      return order?.reason === 'resumed' ? null : order;
    },
  }).data;
