import { useStore } from 'zustand';
import { useLocalQuery } from '../db/hooks';
import { useSession } from '../session/hooks';
import type { SyncStatus } from './engine';
import { countUnsent, listUnsent } from './unsent';

export const useSyncStatus = <Part>(select: (status: SyncStatus) => Part) =>
  useStore(useSession().sync.status, select);

export const useUnsentCounts = () =>
  useLocalQuery({ topics: ['unsent'], key: ['counts'], read: countUnsent }).data ?? { total: 0, refused: 0 };

export const useUnsentItems = () => useLocalQuery({ topics: ['unsent'], key: ['items'], read: listUnsent });

/** A link can open before this start's first sync has brought what it points at. */
export const useFirstSyncPending = () =>
  useSyncStatus(({ lastSyncedAt, problem }) => !lastSyncedAt && !problem);
