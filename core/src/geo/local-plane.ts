import { RADIANS_PER_DEGREE } from './distance';
import { wrapLongitude, type LatLon } from './points';

export const WGS84_RADIUS_M = 6_378_137;
export const WGS84_FLATTENING = 1 / 298.257223563;
const ECCENTRICITY_SQUARED = WGS84_FLATTENING * (2 - WGS84_FLATTENING);

export type LocalPlane = ReturnType<typeof localPlane>;

/** Metres east (x) and north (y) of `origin`, scaled for the ellipsoid there. Meant for a search area's size. */
export function localPlane(origin: LatLon) {
  const latitude = origin.lat * RADIANS_PER_DEGREE;
  const bulge = 1 - ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
  const degreeM = (WGS84_RADIUS_M * RADIANS_PER_DEGREE) / Math.sqrt(bulge);
  const eastM = degreeM * Math.cos(latitude);
  const northM = (degreeM * (1 - ECCENTRICITY_SQUARED)) / bulge;
  return {
    x: (at: LatLon) => wrapLongitude(at.lon - origin.lon) * eastM,
    y: (at: LatLon) => (at.lat - origin.lat) * northM,
    toLatLon: (x: number, y: number): LatLon => ({
      lat: origin.lat + y / northM,
      lon: wrapLongitude(origin.lon + x / eastM),
    }),
  };
}
