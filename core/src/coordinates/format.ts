import type { LatLon } from '../geo';
import type { CoordinateFormat } from '../records/personal/user';
import { toGrid } from './grid-zones';
import { SQUARE_M, squareOf } from './mgrs-squares';

const padded = (value: number, decimals: number) =>
  value.toFixed(decimals).padStart(decimals > 0 ? decimals + 3 : 2, '0');

/** Rounds before splitting, so that 59.99″ carries into the minutes. */
function withHemispheres(at: LatLon, stepsPerDegree: number, writeSteps: (steps: number) => string) {
  const angle = (value: number, letters: string) => {
    const steps = Math.round(Math.abs(value) * stepsPerDegree);
    const letter = letters.charAt(value < 0 && steps > 0 ? 1 : 0);
    return `${Math.floor(steps / stepsPerDegree)}°${writeSteps(steps % stepsPerDegree)}${letter}`;
  };
  return `${angle(at.lat, 'NS')} ${angle(at.lon, 'EW')}`;
}

const decimalDegrees = (value: number) => (Math.round(value * 1e5) / 1e5).toFixed(5);

/** MGRS names the square that holds a point. The margin keeps a typed 461344 from coming back as 461343.9999. */
const truncate = (metres: number) => Math.floor(metres + 1e-4);

const WRITERS: Record<CoordinateFormat, (at: LatLon) => string> = {
  DD: ({ lat, lon }) => `${decimalDegrees(lat)}, ${decimalDegrees(lon)}`,
  DDM: (at) => withHemispheres(at, 60_000, (steps) => `${padded(steps / 1000, 3)}'`),
  DMS: (at) =>
    withHemispheres(
      at,
      36_000,
      (steps) => `${padded(Math.floor(steps / 600), 0)}'${padded((steps % 600) / 10, 1)}"`,
    ),
  UTM(at) {
    const { zone, band, easting, northing } = toGrid(at, Math.round);
    return `${zone ?? ''}${band} ${easting} ${String(northing).padStart(7, '0')}`;
  },
  MGRS(at) {
    const position = toGrid(at, truncate);
    const { zone, band, easting, northing } = position;
    const inSquare = (metres: number) => String(metres % SQUARE_M).padStart(5, '0');
    return `${zone ?? ''}${band} ${squareOf(position)} ${inSquare(easting)} ${inSquare(northing)}`;
  },
};

export const formatCoordinate = (at: LatLon, format: CoordinateFormat): string => WRITERS[format](at);
