export type LatLon = { lat: number; lon: number };

/** `t` is epoch milliseconds and `acc` metres. Imported points may know neither. */
export type TrackPoint = LatLon & { ele: number | null; t: number | null; acc: number | null };

/** A pause or a gap starts a new segment. The jump between two segments is not part of the track. */
export type Segments = TrackPoint[][];

export type Bounds = [west: number, south: number, east: number, north: number];

export const wrapLongitude = (lon: number) => lon - 360 * Math.floor((lon + 180) / 360);

/** Longitudes continue from the first point, so bounds across the date line reach beyond ±180. */
export function boundsOf(lines: readonly (readonly LatLon[])[]): Bounds | null {
  const first = lines.find((line) => line.length > 0)?.[0];
  if (!first) return null;
  const bounds: Bounds = [first.lon, first.lat, first.lon, first.lat];
  for (const line of lines) {
    for (const point of line) {
      const lon = point.lon - 360 * Math.round((point.lon - first.lon) / 360);
      if (lon < bounds[0]) bounds[0] = lon;
      if (point.lat < bounds[1]) bounds[1] = point.lat;
      if (lon > bounds[2]) bounds[2] = lon;
      if (point.lat > bounds[3]) bounds[3] = point.lat;
    }
  }
  return bounds;
}
