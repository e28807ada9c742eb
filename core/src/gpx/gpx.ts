import type { LatLon, Segments, TrackPoint } from '../geo';

export type GpxTrack = { name: string | null; segments: Segments; type?: string | null };

export type GpxWaypoint = LatLon & {
  name: string | null;
  t?: number | null;
  /** The icon on a handheld, by Garmin's name for it, such as "Flag, Blue". */
  symbol?: string | null;
  type?: string | null;
};

/** What a file holds. Routes count as tracks. */
export type Gpx = {
  tracks: GpxTrack[];
  waypoints: GpxWaypoint[];
  /** Points that were left out because their position could not be read. */
  unreadablePoints: number;
};

/** A file that is not UTF-8 keeps its points, but its accented letters become the replacement character. */
export const hasGarbledNames = ({ tracks, waypoints }: Gpx) =>
  [...tracks, ...waypoints].some(({ name }) => name?.includes('\ufffd'));

export type GpxPoint = LatLon & Partial<TrackPoint>;

/** What can be written. A `Gpx` that was read fits, and so do lines of bare positions. */
export type GpxContent = {
  tracks: readonly (Omit<GpxTrack, 'segments'> & { segments: readonly (readonly GpxPoint[])[] })[];
  waypoints: readonly GpxWaypoint[];
  routes?: readonly { name: string | null; points: readonly GpxPoint[] }[];
};
