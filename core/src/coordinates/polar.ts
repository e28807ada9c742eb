import { RADIANS_PER_DEGREE, WGS84_RADIUS_M, type LatLon } from '../geo';
import { ECCENTRICITY, fromIsometric, toIsometric } from './ellipsoid';
import type { Utm } from './utm';

/** Universal Polar Stereographic, which takes over from UTM beyond 84° north and 80° south. */
type Polar = Omit<Utm, 'zone'>;

export const POLE_M = 2_000_000;

const SCALE_M =
  (2 * 0.994 * WGS84_RADIUS_M) /
  Math.sqrt((1 + ECCENTRICITY) ** (1 + ECCENTRICITY) * (1 - ECCENTRICITY) ** (1 - ECCENTRICITY));

export function toPolar({ lat, lon }: LatLon): Polar {
  const south = lat < 0;
  const fromPoleM = SCALE_M * Math.exp(-toIsometric(Math.abs(lat) * RADIANS_PER_DEGREE));
  return {
    south,
    easting: POLE_M + fromPoleM * Math.sin(lon * RADIANS_PER_DEGREE),
    northing: POLE_M + fromPoleM * Math.cos(lon * RADIANS_PER_DEGREE) * (south ? 1 : -1),
  };
}

export function fromPolar({ south, easting, northing }: Polar): LatLon {
  const east = easting - POLE_M;
  const towardGreenwich = south ? northing - POLE_M : POLE_M - northing;
  const lat = fromIsometric(-Math.log(Math.hypot(east, towardGreenwich) / SCALE_M)) / RADIANS_PER_DEGREE;
  return { lat: south ? -lat : lat, lon: Math.atan2(east, towardGreenwich) / RADIANS_PER_DEGREE };
}
