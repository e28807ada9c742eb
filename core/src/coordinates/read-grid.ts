import { fromGrid, type GridPosition } from './grid-zones';
import { cornersOfSquare, SQUARE_M } from './mgrs-squares';
import type { CoordinateReading } from './reading';

const UTM =
  /^(\d{1,2})? ?([A-Z])[ ,;]*(?:[EO] ?)?(\d{6,7}(?:[.,]\d{1,4})?) ?M? ?[EO]?[ ,;/]+(?:N ?)?(\d{1,8}(?:[.,]\d{1,4})?) ?M? ?N?$/;
const MGRS = /^(\d{1,2})? ?([A-Z]) ?([A-Z]{2}) ?(\d{0,10})(?:[ ,;/]+(\d{1,5}))?$/;

const NORTHERN_BANDS = [...'NPQRSTUVWX'];

const zoneFrom = (digits: string | undefined) => (digits === undefined ? null : Number(digits));
const metresFrom = (digits: string) => Number(digits.replace(',', '.'));
const firstThatFits = (candidates: GridPosition[]) => candidates.map(fromGrid).find((at) => at !== null);

export function readUtm(text: string): CoordinateReading | null {
  const [, zone, letter, easting, northing] = UTM.exec(text) ?? [];
  if (!letter || !easting || !northing) return null;
  // GIS programs write "32N" for the whole northern hemisphere. "S" is always the band, which lies north too.
  const bands = letter === 'N' ? NORTHERN_BANDS : [letter];
  const numbers = { zone: zoneFrom(zone), easting: metresFrom(easting), northing: metresFrom(northing) };
  const at = firstThatFits(bands.map((band) => ({ band, ...numbers })));
  return at ? { at, format: 'UTM' } : null;
}

export function readMgrs(text: string): CoordinateReading | null {
  const [, zone, band, square, first = '', second = ''] = MGRS.exec(text) ?? [];
  if (!band || !square) return null;
  const digits = first + second;
  const places = digits.length / 2;
  if (!Number.isInteger(places) || (second !== '' && second.length !== places)) return null;
  // Three letters alone are a word far more often than a square at a pole.
  if (zone === undefined && places === 0) return null;

  const squareM = SQUARE_M / 10 ** places;
  const centreOf = (part: string) => (Number(part) + 0.5) * squareM;
  const at = firstThatFits(
    cornersOfSquare({ zone: zoneFrom(zone), band }, square).map((corner) => ({
      ...corner,
      easting: corner.easting + centreOf(digits.slice(0, places)),
      northing: corner.northing + centreOf(digits.slice(places)),
    })),
  );
  return at ? { at, format: 'MGRS', squareM } : null;
}
