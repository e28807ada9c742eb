import { clamp } from 'es-toolkit';
import { zxyToTileId } from 'pmtiles';
import type { Bounds } from '../../geo';
import { fromMercator, toMercator } from '../viewport';

/** Both ends count. */
export type TileBox = { zoom: number; left: number; top: number; right: number; bottom: number };

/** From the first id up to, and without, the second. */
export type IdRange = [start: number, end: number];

export const firstIdAt = (zoom: number) => (4 ** zoom - 1) / 3;

export function tilesCovering([west, south, east, north]: Bounds, zoom: number): TileBox {
  const [from, to] = [toMercator({ lat: north, lon: west }), toMercator({ lat: south, lon: east })];
  const tileAt = (share: number) => clamp(Math.floor(share * 2 ** zoom), 0, 2 ** zoom - 1);
  return { zoom, left: tileAt(from.x), top: tileAt(from.y), right: tileAt(to.x), bottom: tileAt(to.y) };
}

export const countTiles = ({ left, top, right, bottom }: TileBox) => (right - left + 1) * (bottom - top + 1);

export function boundsOfTiles({ zoom, left, top, right, bottom }: TileBox): Bounds {
  const from = fromMercator({ x: left / 2 ** zoom, y: top / 2 ** zoom });
  const to = fromMercator({ x: (right + 1) / 2 ** zoom, y: (bottom + 1) / 2 ** zoom });
  return [from.lon, to.lat, to.lon, from.lat];
}

export function overlapOf(one: Bounds, other: Bounds): Bounds | null {
  const [west, south] = [Math.max(one[0], other[0]), Math.max(one[1], other[1])];
  const [east, north] = [Math.min(one[2], other[2]), Math.min(one[3], other[3])];
  return west < east && south < north ? [west, south, east, north] : null;
}

/** All tiles under one coarser tile have consecutive ids, so the work grows with the box's edge, not its area. */
export function idRangesOf({ zoom, left, top, right, bottom }: TileBox): IdRange[] {
  const ranges: IdRange[] = [];
  function visit(level: number, x: number, y: number) {
    const side = 2 ** (zoom - level);
    const [west, north, east, south] = [x * side, y * side, (x + 1) * side - 1, (y + 1) * side - 1];
    if (east < left || west > right || south < top || north > bottom) return;
    if (west >= left && east <= right && north >= top && south <= bottom) {
      const start = firstIdAt(zoom) + (zxyToTileId(level, x, y) - firstIdAt(level)) * side ** 2;
      ranges.push([start, start + side ** 2]);
    } else {
      for (let child = 0; child < 4; child++) visit(level + 1, 2 * x + (child & 1), 2 * y + (child >> 1));
    }
  }
  visit(0, 0, 0);
  return ranges.sort((one, other) => one[0] - other[0]);
}
