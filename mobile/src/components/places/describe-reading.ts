import { formatCoordinate, type CoordinateReading } from '@bringsel/core';
import i18next from 'i18next';
import type { Format } from '../../lib/format';

/** Says how typed text was understood, so that a slip shows before anyone drives there. */
export function describeReading({ at, format, squareM = 0 }: CoordinateReading, { distance }: Format) {
  return i18next.t(squareM > 1 ? 'places.readAsSquare' : 'places.readAs', {
    notation: i18next.t(`places.formats.${format}`),
    coordinate: formatCoordinate(at, format).replaceAll(' ', '\u00a0'),
    width: distance(squareM),
  });
}
