import { derivedId, type Alert } from '@bringsel/core';
import { useLocalQuery, useRecord } from '../db/hooks';
import { useSession } from '../session/hooks';
import { useToday } from '../use-today';
import { NEWS_TOPICS, readAlertNews } from './news';
import { readRollCall, ROLL_CALL_TOPICS } from './roll-call';

export function useAlertNews() {
  const { userId } = useSession();
  return useLocalQuery({ topics: NEWS_TOPICS, key: ['news'], read: (store) => readAlertNews(store, userId) });
}

export function useMyResponse(alertId: string) {
  const { userId } = useSession();
  return useRecord('alertResponse', derivedId('alertResponse', { alertId, userId }));
}

export const useRollCall = (alert: Alert) =>
  useLocalQuery({
    topics: ROLL_CALL_TOPICS,
    key: ['rollCall', alert.id, useToday()],
    read: (store) => readRollCall(store, alert, store.now()),
  });
