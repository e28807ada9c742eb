import { RADIANS_PER_DEGREE, WGS84_FLATTENING, WGS84_RADIUS_M, wrapLongitude, type LatLon } from '../geo';
import { fromIsometric, toIsometric } from './ellipsoid';

/** In the southern hemisphere, northings count from 10,000 km south of the equator. */
export type Utm = { zone: number; south: boolean; easting: number; northing: number };

const FALSE_EASTING_M = 500_000;
const SOUTHERN_FALSE_NORTHING_M = 10_000_000;

// Krüger's series in the third flattening. Four terms are exact to well under a millimetre within a zone.
const n = WGS84_FLATTENING / (2 - WGS84_FLATTENING);
const GRID_RADIUS_M = ((0.9996 * WGS84_RADIUS_M) / (1 + n)) * (1 + n ** 2 / 4 + n ** 4 / 64);
const SPHERE_TO_GRID = [
  n / 2 - (2 / 3) * n ** 2 + (5 / 16) * n ** 3 + (41 / 180) * n ** 4,
  (13 / 48) * n ** 2 - (3 / 5) * n ** 3 + (557 / 1440) * n ** 4,
  (61 / 240) * n ** 3 - (103 / 140) * n ** 4,
  (49561 / 161280) * n ** 4,
];
const GRID_TO_SPHERE = [
  -n / 2 + (2 / 3) * n ** 2 - (37 / 96) * n ** 3 + (1 / 360) * n ** 4,
  -(1 / 48) * n ** 2 - (1 / 15) * n ** 3 + (437 / 1440) * n ** 4,
  -(17 / 480) * n ** 3 + (37 / 840) * n ** 4,
  -(4397 / 161280) * n ** 4,
];

function applySeries(terms: number[], north: number, east: number) {
  const sum = { north, east };
  terms.forEach((term, index) => {
    const order = 2 * (index + 1);
    sum.north += term * Math.sin(order * north) * Math.cosh(order * east);
    sum.east += term * Math.cos(order * north) * Math.sinh(order * east);
  });
  return sum;
}

const centralMeridian = (zone: number) => zone * 6 - 183;

/** With the wider zones of southern Norway and Svalbard. */
export function utmZoneOf(at: LatLon): number {
  const lon = wrapLongitude(at.lon);
  if (at.lat >= 56 && at.lat < 64 && lon >= 3 && lon < 12) return 32;
  if (at.lat >= 72 && lon >= 0 && lon < 42) return 31 + 2 * Math.floor((lon + 3) / 12);
  return ((Math.floor(lon / 6) + 90) % 60) + 1;
}

/** Name a `zone` to continue its grid beyond the zone's edge. */
export function toUtm(at: LatLon, zone = utmZoneOf(at)): Utm {
  const isometric = toIsometric(at.lat * RADIANS_PER_DEGREE);
  const turn = wrapLongitude(at.lon - centralMeridian(zone)) * RADIANS_PER_DEGREE;
  const { north, east } = applySeries(
    SPHERE_TO_GRID,
    Math.atan2(Math.sinh(isometric), Math.cos(turn)),
    Math.atanh(Math.sin(turn) / Math.cosh(isometric)),
  );
  const south = at.lat < 0;
  return {
    zone,
    south,
    easting: FALSE_EASTING_M + east * GRID_RADIUS_M,
    northing: (south ? SOUTHERN_FALSE_NORTHING_M : 0) + north * GRID_RADIUS_M,
  };
}

export function fromUtm({ zone, south, easting, northing }: Utm): LatLon {
  const { north, east } = applySeries(
    GRID_TO_SPHERE,
    (northing - (south ? SOUTHERN_FALSE_NORTHING_M : 0)) / GRID_RADIUS_M,
    (easting - FALSE_EASTING_M) / GRID_RADIUS_M,
  );
  const turn = Math.atan2(Math.sinh(east), Math.cos(north));
  return {
    lat: fromIsometric(Math.atanh(Math.sin(north) / Math.cosh(east))) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(centralMeridian(zone) + turn / RADIANS_PER_DEGREE),
  };
}
