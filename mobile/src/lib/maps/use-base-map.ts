import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTheme } from '../../theme';
import { queryKeys } from '../query-client';
import { useIsLive, useSession } from '../session/hooks';
import { useChosenSource, useStoredMaps } from './hooks';
import { useMapPreferences } from './map-preferences';
import { prepareMapResources } from './map-resources';
import { pileSheets } from './pile-sheets';
import { isReady } from './stored-maps';
import { buildBaseStyle, type MapSheet } from './style';

/** The style of every map in the app. It is null until the device has read what it holds, and never waits for the server. */
export function useBaseMap(sourceId?: string) {
  const session = useSession();
  const { night } = useTheme();
  const connected = useIsLive();
  const { source, sources } = useChosenSource(sourceId);
  const storedMaps = useStoredMaps().data;
  const hiddenIds = useMapPreferences(({ hiddenMapIds }) => hiddenMapIds);
  const {
    data: resources,
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.device('map resources', session.storageId, session.token),
    queryFn: () => prepareMapResources(session),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const stored = storedMaps?.filter(isReady).filter(({ id }) => !hiddenIds.includes(id));
  const pile =
    resources &&
    sources &&
    stored &&
    pileSheets({ ...resources, source, stored, serverUrl: session.serverUrl, connected });
  // A new style makes the map load afresh, so one is built only when the pile has really changed.
  const pileText = JSON.stringify(pile ?? null);
  const drawn = useMemo(() => {
    const sheets: MapSheet[] | null = JSON.parse(pileText);
    return {
      sheets: sheets ?? [],
      style: resources && sheets ? buildBaseStyle(resources, sheets, night) : null,
    };
  }, [resources, pileText, night]);

  return { ...drawn, home: stored?.[0]?.tiles.bbox ?? source?.bbox, error, retry: () => refetch() };
}
