import { cameraToFit, MAP_SOURCES_PATH, type MapSource } from '@bringsel/core';
import { sortBy } from 'es-toolkit';
import type { ReadyMap } from './stored-maps';
import type { MapResources, MapSheet } from './style';

/** An import's coarse tiles reach far beyond its area, so it shows only once that area is this large on screen. */
const SMALLEST_IMPORT_POINTS = 48;

export const SERVER_SHEET = 'server';

type Available = {
  source: MapSource | undefined;
  stored: ReadyMap[];
  serverUrl: string;
  connected: boolean;
  storedMap: MapResources['storedMap'];
};

/** From the bottom: areas of other base maps, the chosen one with its areas, and imports. Detail lies on top of each. */
export function pileSheets({ source, stored, serverUrl, connected, storedMap }: Available): MapSheet[] {
  const ranked = stored.map(({ id, fileName, tiles, area }) => {
    const shownFromZoom = area
      ? 0
      : cameraToFit(tiles.bbox, SMALLEST_IMPORT_POINTS, SMALLEST_IMPORT_POINTS).zoom;
    const sheet: MapSheet = { id: `stored:${id}`, address: storedMap(fileName), tiles, shownFromZoom };
    return { sheet, group: area ? Number(area.sourceId === source?.id) : 2, detail: tiles.maxZoom };
  });
  if (source) {
    const address = {
      tiles: [`${serverUrl}${MAP_SOURCES_PATH}/${encodeURIComponent(source.id)}/{z}/{x}/{y}`],
    };
    // Without reception, MapLibre stretches any coarse tile that it still has, which must not hide a stored area.
    ranked.unshift({
      sheet: { id: SERVER_SHEET, address, tiles: source },
      group: connected ? 1 : -1,
      detail: source.maxZoom,
    });
  }
  return sortBy(ranked, ['group', 'detail']).map(({ sheet }) => sheet);
}
