import type { LatLon } from '../geo';
import { fromPolar, POLE_M, toPolar } from './polar';
import { fromUtm, toUtm } from './utm';

/** A position as UTM and MGRS write it. The polar caps have no zone number, and the bands A, B, Y and Z. */
export type GridPosition = { zone: number | null; band: string; easting: number; northing: number };

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_HEIGHT_DEG = 8;
const SOUTH_LIMIT_DEG = -80;
const NORTH_LIMIT_DEG = 84;

/** Teams near a band's edge keep saying their usual letter, and the numbers leave no doubt there. */
const BAND_SLACK_DEG = 1;

const polarBand = (south: boolean, easting: number) => (south ? 'AB' : 'YZ').charAt(easting < POLE_M ? 0 : 1);

/** In whole metres, because rounding may change the letter at a pole. */
export function toGrid(at: LatLon, toWhole: (metres: number) => number): GridPosition {
  const isPolar = at.lat < SOUTH_LIMIT_DEG || at.lat >= NORTH_LIMIT_DEG;
  const exact = isPolar ? { zone: null, ...toPolar(at) } : toUtm(at);
  const easting = toWhole(exact.easting);
  const bandIndex = Math.floor(Math.floor(at.lat) / BAND_HEIGHT_DEG) - SOUTH_LIMIT_DEG / BAND_HEIGHT_DEG;
  const band = isPolar
    ? polarBand(exact.south, easting)
    : BANDS.charAt(Math.min(bandIndex, BANDS.length - 1));
  return { zone: exact.zone, band, easting, northing: toWhole(exact.northing) };
}

/** Null if the numbers do not lie in the named zone and band, which points to a typing error. */
export function fromGrid({ zone, band, easting, northing }: GridPosition): LatLon | null {
  const south = band < 'N';
  if (zone === null) {
    const at = fromPolar({ south, easting, northing });
    const inCap = at.lat <= SOUTH_LIMIT_DEG + BAND_SLACK_DEG || at.lat >= NORTH_LIMIT_DEG - BAND_SLACK_DEG;
    return inCap && band === polarBand(south, easting) ? at : null;
  }
  if (zone < 1 || zone > 60 || !BANDS.includes(band)) return null;
  if (easting < 100_000 || easting > 900_000 || northing > (south ? 10_000_001 : 9_500_000)) return null;
  const at = fromUtm({ zone, south, easting, northing });
  const southEdge = SOUTH_LIMIT_DEG + BANDS.indexOf(band) * BAND_HEIGHT_DEG;
  const northEdge = band === 'X' ? NORTH_LIMIT_DEG : southEdge + BAND_HEIGHT_DEG;
  return at.lat >= southEdge - BAND_SLACK_DEG && at.lat <= northEdge + BAND_SLACK_DEG ? at : null;
}
