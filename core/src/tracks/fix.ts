import type { TrackPoint } from '../geo';

/** A position as a receiver reports it. `speed` is its own measurement in m/s, which drift does not affect. */
export type Fix = TrackPoint & { t: number; speed: number | null };

/** Receivers without a position often report 0, 0. */
export const isRealPosition = ({ lat, lon }: { lat: number; lon: number }) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
