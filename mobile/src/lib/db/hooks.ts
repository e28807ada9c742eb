import { definitionOf, mayWrite, type RecordOf, type RecordType, type Where } from '@bringsel/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useLeftBehind } from '../left-behind';
import { queryKeys } from '../query-client';
import { useActor, useSession } from '../session/hooks';
import type { Query } from './query-sql';
import type { LocalStore } from './store';

const PAGE_SIZE = 60;

type LocalQuery<Data> = {
  /** Record types, or other names passed to `touch`, whose change makes the query read again. */
  topics: readonly string[];
  /** Whatever else the result depends on. */
  key: readonly unknown[];
  read(store: LocalStore): Promise<Data>;
  enabled?: boolean;
  /** Shows the last result while the one for a new key loads. */
  keepPrevious?: boolean;
};

export function useLocalQuery<Data>({ topics, key, read, enabled, keepPrevious }: LocalQuery<Data>) {
  const { store } = useSession();
  return useQuery({
    queryKey: queryKeys.local(topics, key),
    queryFn: () => read(store),
    enabled,
    staleTime: Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export const useRecord = <Type extends RecordType>(type: Type, id: string | null | undefined) =>
  useLocalQuery({ topics: [type], key: ['get', id], read: (store) => store.get(type, id ?? null) });

export const useRecords = <Type extends RecordType>(type: Type, query: Query<RecordOf<Type>> = {}) =>
  useLocalQuery({ topics: [type], key: ['list', query], read: (store) => store.list(type, query) });

export const useCount = <Type extends RecordType>(type: Type, where: Where<RecordOf<Type>> = {}) =>
  useLocalQuery({ topics: [type], key: ['count', where], read: (store) => store.count(type, where) });

/** For lists that can grow long: reads the first rows, and twice as many each time the end comes into view. */
export function useRecordList<Type extends RecordType>(
  type: Type,
  query: Omit<Query<RecordOf<Type>>, 'limit'>,
) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, error, refetch } = useLocalQuery({
    topics: [type],
    key: ['list', { ...query, limit }],
    read: (store) => store.list(type, { ...query, limit }),
    enabled: !useLeftBehind(),
    keepPrevious: true,
  });
  return { data, error, refetch, loadMore: () => data?.length === limit && setLimit(limit * 2) };
}

/** Whether to show the controls that change a record. */
export function useMayWrite<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type> | null | undefined,
): boolean {
  const actor = useActor();
  const access = [...actor.keys].map(([scope, keys]) => [scope, ...keys]);
  const { data } = useLocalQuery({
    topics: [type, ...Object.values(definitionOf(type).references ?? {}).map((reference) => reference!.to)],
    key: ['mayWrite', record?.id, record?.updatedAt, access],
    read: async (store) => !!record && mayWrite(actor, type, record, store),
    keepPrevious: true,
  });
  return data ?? false;
}
