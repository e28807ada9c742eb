import { wrapLongitude, type LatLon } from '../geo';

/** `share` runs from 0 at `from` to 1 at `to`. */
export const pointBetween = (from: LatLon, to: LatLon, share: number): LatLon => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * share),
});
