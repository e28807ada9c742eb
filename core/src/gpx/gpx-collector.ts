import type { TrackPoint } from '../geo';
import type { GpxTrack, GpxWaypoint } from './gpx';
import { readNumber, readText, readTime } from './values';

const MAX_METRES = 100_000;

/** GPX has no field for accuracy in metres. These are the extensions of OpenTracks, Apple and others. */
const ACCURACY_TAG = /(?:^|:)(?:accuracy_horizontal|hAcc|accuracy)$/;

type Attributes = () => Record<string, string>;

/** Gathers tracks and waypoints from the elements inside `<gpx>`, whose children have depth 1. */
export class GpxCollector {
  readonly tracks: GpxTrack[] = [];
  readonly waypoints: GpxWaypoint[] = [];
  unreadablePoints = 0;

  private track: GpxTrack | null = null;
  private segment: TrackPoint[] = [];
  private point: TrackPoint | null = null;
  private pointDepth = 0;
  private waypoint: GpxWaypoint | null = null;

  open(tag: string, depth: number, attributes: Attributes) {
    if (this.point) return;
    if (this.track && (tag === 'trkpt' || tag === 'rtept')) {
      this.point = this.readPosition(attributes);
      this.pointDepth = depth;
      if (this.point) this.segment.push(this.point);
    } else if (depth === 1 && (tag === 'trk' || tag === 'rte')) {
      this.track = { name: null, segments: [] };
    } else if (depth === 1 && tag === 'wpt') {
      const at = this.readPosition(attributes);
      this.waypoint = at && { lat: at.lat, lon: at.lon, name: null };
      if (this.waypoint) this.waypoints.push(this.waypoint);
    }
  }

  close(tag: string, depth: number, text: string) {
    if (this.point) this.closeInPoint(this.point, tag, depth - this.pointDepth, text);
    else if (this.track) this.closeInTrack(this.track, tag, depth - 1, text);
    else if (this.waypoint) this.closeInWaypoint(this.waypoint, tag, depth - 1, text);
  }

  private readPosition(attributes: Attributes): TrackPoint | null {
    const written = attributes();
    const lat = readNumber(written.lat, -90, 90);
    const lon = readNumber(written.lon, -180, 180);
    if (lat !== null && lon !== null) return { lat, lon, ele: null, t: null, acc: null };
    this.unreadablePoints++;
    return null;
  }

  private closeInPoint(point: TrackPoint, tag: string, level: number, text: string) {
    if (level === 0) this.point = null;
    else if (level === 1 && tag === 'ele') point.ele = readNumber(text, -MAX_METRES, MAX_METRES);
    else if (level === 1 && tag === 'time') point.t = readTime(text);
    else if (ACCURACY_TAG.test(tag)) point.acc = readNumber(text, 0, MAX_METRES);
  }

  private closeInTrack(track: GpxTrack, tag: string, level: number, text: string) {
    if (level > 1) return;
    if (tag === 'name') track.name = readText(text);
    else if (tag === 'type') track.type = readText(text);
    else if ((level === 0 || tag === 'trkseg') && this.segment.length > 0) {
      track.segments.push(this.segment);
      this.segment = [];
    }
    if (level > 0) return;
    if (track.segments.length > 0) this.tracks.push(track);
    this.track = null;
  }

  private closeInWaypoint(waypoint: GpxWaypoint, tag: string, level: number, text: string) {
    if (level > 1) return;
    if (level === 0) this.waypoint = null;
    else if (tag === 'name') waypoint.name = readText(text);
    else if (tag === 'time') waypoint.t = readTime(text);
    else if (tag === 'sym') waypoint.symbol = readText(text);
    else if (tag === 'type') waypoint.type = readText(text);
  }
}
