import type { LatLon } from '../geo';
import type { CoordinateFormat } from '../records/personal/user';

export type CoordinateReading = {
  at: LatLon;
  format: CoordinateFormat;
  /** An MGRS reference names a square of this width, and `at` is its centre. */
  squareM?: number;
};
