import { clamp } from 'es-toolkit';
import { RADIANS_PER_DEGREE, WGS84_RADIUS_M, wrapLongitude, type Bounds, type LatLon } from '../geo';

/** MapLibre's zoom levels count tiles of this many points. */
const TILE_POINTS = 512;
export const MERCATOR_LIMIT_DEG = 85.0511287;

export type Pixel = { x: number; y: number };
export type MapInsets = { top: number; right: number; bottom: number; left: number };
export type MapCamera = { center: LatLon; zoom: number; bearing: number };
export type Viewport = MapCamera & { width: number; height: number };

/** The world as a unit square, with its origin in the north-west. */
export function toMercator({ lat, lon }: LatLon): Pixel {
  const latitude = clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(latitude)) / (2 * Math.PI) };
}

export const fromMercator = ({ x, y }: Pixel): LatLon => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lon: (x - 0.5) * 360,
});

const worldSize = (zoom: number) => TILE_POINTS * 2 ** zoom;

export const metresPerPoint = (lat: number, zoom: number) =>
  (2 * Math.PI * WGS84_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) / worldSize(zoom);

function shifted({ center, zoom, bearing }: MapCamera, right: number, down: number): LatLon {
  const { x, y } = toMercator(center);
  const [sin, cos] = [Math.sin(bearing * RADIANS_PER_DEGREE), Math.cos(bearing * RADIANS_PER_DEGREE)];
  return fromMercator({
    x: x + (right * cos - down * sin) / worldSize(zoom),
    y: y + (right * sin + down * cos) / worldSize(zoom),
  });
}

const wrapped = ({ lat, lon }: LatLon): LatLon => ({ lat, lon: wrapLongitude(lon) });

export const positionAtPixel = (viewport: Viewport, { x, y }: Pixel) =>
  wrapped(shifted(viewport, x - viewport.width / 2, y - viewport.height / 2));

export function pixelOfPosition({ center, zoom, bearing, width, height }: Viewport, at: LatLon): Pixel {
  const east = (wrapLongitude(at.lon - center.lon) / 360) * worldSize(zoom);
  const south = (toMercator(at).y - toMercator(center).y) * worldSize(zoom);
  const [sin, cos] = [Math.sin(bearing * RADIANS_PER_DEGREE), Math.cos(bearing * RADIANS_PER_DEGREE)];
  return { x: width / 2 + east * cos + south * sin, y: height / 2 - east * sin + south * cos };
}

/** The middle of what panels leave uncovered. */
export const visibleCenter = (camera: MapCamera, { top, right, bottom, left }: MapInsets) =>
  wrapped(shifted(camera, (left - right) / 2, (top - bottom) / 2));

/** Across the date line, the bounds reach beyond ±180. */
export function visibleBounds(viewport: Viewport, insets: MapInsets): Bounds {
  const [halfWidth, halfHeight] = [viewport.width / 2, viewport.height / 2];
  const corners = [insets.left - halfWidth, halfWidth - insets.right].flatMap((right) =>
    [insets.top - halfHeight, halfHeight - insets.bottom].map((down) => shifted(viewport, right, down)),
  );
  const [lons, lats] = [corners.map(({ lon }) => lon), corners.map(({ lat }) => lat)];
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

/** The camera that shows `wanted.center` in the middle of the uncovered part. */
export const cameraAround = (wanted: MapCamera, { top, right, bottom, left }: MapInsets): MapCamera => ({
  ...wanted,
  center: wrapped(shifted(wanted, (right - left) / 2, (bottom - top) / 2)),
});

/** The north-up camera at which the bounds just fill a frame. */
export function cameraToFit([west, south, east, north]: Bounds, width: number, height: number): MapCamera {
  const from = toMercator({ lat: north, lon: west });
  const to = toMercator({ lat: south, lon: east });
  const scale = Math.min(Math.max(width, 1) / (to.x - from.x), Math.max(height, 1) / (to.y - from.y));
  return {
    center: wrapped(fromMercator({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 })),
    zoom: Math.max(0, Math.log2(scale / TILE_POINTS)),
    bearing: 0,
  };
}
