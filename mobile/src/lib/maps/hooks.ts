import {
  OFFLINE_AREAS_PATH,
  type AreaChoice,
  type AreaFile,
  type MapSource,
  type OfflineArea,
} from '@bringsel/core';
import { useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useLocalQuery } from '../db/hooks';
import { queryKeys } from '../query-client';
import { useIsLive, useSession } from '../session/hooks';
import { assertRoomFor } from './map-folder';
import { mapFolderOf } from './map-files';
import { useMapPreferences } from './map-preferences';
import { MAP_SOURCES } from './sources';
import { listStoredMaps, STORED_MAPS } from './stored-maps';

const SIZE_DEBOUNCE_MS = 150;

/** A plan's own base map, or else the user's choice, or else the server's first. */
export function useChosenSource(sourceId?: string) {
  const preferredId = useMapPreferences((preferences) => preferences.sourceId);
  const { data: sources } = useLocalQuery({
    topics: [MAP_SOURCES],
    key: [],
    read: async (store) => (await store.kept<MapSource[]>(MAP_SOURCES)) ?? [],
  });
  const named = (wanted?: string) => sources?.find(({ id }) => id === wanted);
  return { sources, source: named(sourceId) ?? named(preferredId) ?? sources?.[0] };
}

const useAllStoredMaps = () => useLocalQuery({ topics: [STORED_MAPS], key: [], read: listStoredMaps });

export function useStoredMaps() {
  const { data, error, refetch } = useAllStoredMaps();
  return { data: data?.filter(({ status }) => status !== 'removed'), error, refetch };
}

/** The account's areas that this device does not hold. Empty without a connection. */
export function useAreasElsewhere() {
  const { api } = useSession();
  const knownIds = useAllStoredMaps().data?.map(({ id }) => id);
  const { data = [], refetch } = useQuery({
    queryKey: queryKeys.server('offline areas', knownIds, useIsLive()),
    queryFn: async () => (await api.get<{ areas: OfflineArea[] }>(OFFLINE_AREAS_PATH)).data.areas,
    enabled: !!knownIds,
    gcTime: 0,
  });
  return { areas: data.filter(({ id }) => !knownIds?.includes(id)), refetch };
}

/** Fails with the reason why the area could not be downloaded. */
export function useAreaSize(choice: AreaChoice | null) {
  const { api, storageId } = useSession();
  return useQuery({
    queryKey: queryKeys.server('area size', choice, useIsLive()),
    enabled: !!choice,
    async queryFn({ signal }) {
      await delay(SIZE_DEBOUNCE_MS, { signal });
      const { sizeBytes } = (await api.post<AreaFile>('/api/maps/size', choice, { signal })).data;
      await assertRoomFor(sizeBytes, mapFolderOf(storageId));
      return sizeBytes;
    },
  });
}
