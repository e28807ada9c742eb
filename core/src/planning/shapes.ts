import { range, sumBy } from 'es-toolkit';
import { EARTH_RADIUS_M, haversineM, RADIANS_PER_DEGREE, wrapLongitude, type LatLon } from '../geo';

const CIRCLE_STEP_DEG = 4;

export const pathLengthM = (path: readonly LatLon[]) =>
  sumBy(path.slice(1), (to, index) => haversineM(path[index]!, to));

/** Where one arrives after `distanceM` on a great circle that starts toward `headingDeg`. */
export function pointToward(from: LatLon, headingDeg: number, distanceM: number): LatLon {
  const arc = distanceM / EARTH_RADIUS_M;
  const heading = headingDeg * RADIANS_PER_DEGREE;
  const sinFrom = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosFrom = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const sinTo = sinFrom * Math.cos(arc) + cosFrom * Math.sin(arc) * Math.cos(heading);
  const turn = Math.atan2(Math.sin(heading) * Math.sin(arc) * cosFrom, Math.cos(arc) - sinFrom * sinTo);
  return {
    lat: Math.asin(sinTo) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(from.lon + turn / RADIANS_PER_DEGREE),
  };
}

export const circleOutline = (center: LatLon, radiusM: number): LatLon[] =>
  range(0, 360, CIRCLE_STEP_DEG).map((heading) => pointToward(center, heading, radiusM));
