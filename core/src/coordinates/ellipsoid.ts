import { WGS84_FLATTENING } from '../geo';

export const ECCENTRICITY = Math.sqrt(WGS84_FLATTENING * (2 - WGS84_FLATTENING));

const flatteningTerm = (latitude: number) => ECCENTRICITY * Math.atanh(ECCENTRICITY * Math.sin(latitude));

/** The isometric latitude, from which both UTM and the polar grids start. Angles are in radians. */
export const toIsometric = (latitude: number) => Math.asinh(Math.tan(latitude)) - flatteningTerm(latitude);

export function fromIsometric(isometric: number): number {
  let latitude = 0;
  // Each round gains more than two digits.
  for (let round = 0; round < 7; round++)
    latitude = Math.atan(Math.sinh(isometric + flatteningTerm(latitude)));
  return latitude;
}
