import type { Bounds } from '@bringsel/core';
import { compact, uniq } from 'es-toolkit';
import { WORLD_TILES } from './bundled';
import { SERVER_SHEET } from './pile-sheets';
import { LAST_OVERVIEW_ZOOM, type MapSheet } from './style';

/** Why a view shows bare ground. */
export type MapGap = 'outside' | 'notDownloaded' | 'tooFarOut';

const overlapping = (sheets: MapSheet[], [west, south, east, north]: Bounds) =>
  sheets.filter(
    ({ tiles: { bbox } }) => bbox[0] < east && bbox[2] > west && bbox[1] < north && bbox[3] > south,
  );

/** MapLibre takes pictures from the nearest zoom level, and small ones from the next. */
function showsAt(zoom: number, { tiles: { kind, minZoom, tileSize }, shownFromZoom = 0 }: MapSheet) {
  const level = kind === 'raster' ? Math.round(zoom + Math.log2(512 / tileSize)) : zoom;
  return level >= minZoom && zoom >= shownFromZoom;
}

/** The makers of the maps that are in view. */
export function creditFor(sheets: MapSheet[], bounds: Bounds, zoom: number) {
  const inView = overlapping(sheets, bounds).filter((sheet) => showsAt(zoom, sheet));
  return inView.length > 0
    ? uniq(compact(inView.map(({ tiles }) => tiles.attribution))).join(' · ')
    : WORLD_TILES.attribution;
}

export function gapIn(sheets: MapSheet[], bounds: Bounds, zoom: number, connected: boolean): MapGap | null {
  if (zoom < LAST_OVERVIEW_ZOOM - 1) return null;
  const here = overlapping(sheets, bounds);
  const atHand = here.filter(({ id }) => connected || id !== SERVER_SHEET);
  if (atHand.length > 0) return atHand.some((sheet) => showsAt(zoom, sheet)) ? null : 'tooFarOut';
  return here.length > 0 ? 'notDownloaded' : 'outside';
}
