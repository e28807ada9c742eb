import { findKey } from 'es-toolkit';
import { haversineM, type LatLon } from '../geo';
import type { Gpx, GpxContent, GpxWaypoint } from '../gpx';
import { field } from '../records/fields';
import { checkDrawing, MAX_PLAN_LABEL_LENGTH, patternOf, planCircleSchema } from '../records/plans/map-plan';
import type { Drawing, PlanPoint, PointIcon } from '../records/plans/map-plan';
import { Refusal } from '../refusal';
import { pointBetween } from '../trails/point-between';
import { simplifyLine } from '../trails/simplify';
import { numberedAreaName, shapesOf } from './drawing';
import { buildPattern } from './pattern';
import { MAX_VERTICES, polygonProblem } from './polygon';
import { circleOutline, pathLengthM } from './shapes';

/** GPX knows neither circles nor patterns, so a track's type tells us when our own file comes back. */
const CIRCLE_TYPE = 'Search circle';
const PATTERN_TYPE = 'Search pattern';

/** A boundary that was walked or clicked ends near its start rather than on it. */
const CLOSING_GAP_M = 30;
const CLOSING_GAP_SHARE = 0.05;
const TOUCHING_M = 1;

const GARMIN_SYMBOLS: Record<PointIcon, string> = {
  pin: 'Pin, Blue',
  lastKnown: 'Pin, Red',
  meeting: 'Flag, Blue',
  start: 'Trail Head',
  hide: 'Geocache',
  clue: 'Information',
  find: 'Geocache Found',
  hazard: 'Skull and Crossbones',
  parking: 'Parking Area',
  command: 'Radio Beacon',
  firstAid: 'Medical Facility',
  water: 'Drinking Water',
};

/** What a Garmin gives every waypoint unless told otherwise, so it means nothing. */
const DEFAULT_SYMBOL = 'Flag, Blue';

const closed = (ring: LatLon[]) => [[...ring, ring[0]!]];

/** Handhelds draw tracks and know no areas, so each outline becomes a closed track. */
export function drawingToGpx(drawing: Drawing): GpxContent {
  const areas = drawing.areas.flatMap((area) => {
    const outline = { name: area.name, segments: closed(area.polygon) };
    const pattern = patternOf(drawing, area);
    if (!pattern) return [outline];
    const name = `${area.name} ${pattern.directionDeg}° ${pattern.spacingM} m`;
    return [outline, { name, type: PATTERN_TYPE, segments: buildPattern(area.polygon, pattern).lines }];
  });
  const circles = drawing.circles.map(({ name, center, radiusM }) => ({
    name,
    type: CIRCLE_TYPE,
    segments: closed(circleOutline(center, radiusM)),
  }));
  return {
    tracks: [...areas, ...circles, ...drawing.lines.map(({ name, path }) => ({ name, segments: [path] }))],
    waypoints: drawing.points.map(({ label, icon, ...at }) => ({
      ...at,
      name: label,
      symbol: GARMIN_SYMBOLS[icon],
      type: icon,
    })),
  };
}

const labelSchema = field.text(MAX_PLAN_LABEL_LENGTH);
const labelFrom = (name: string | null) => labelSchema.parse((name ?? '').slice(0, MAX_PLAN_LABEL_LENGTH));

function pointFrom({ lat, lon, name, symbol, type }: GpxWaypoint): PlanPoint {
  const icon = findKey(
    GARMIN_SYMBOLS,
    (own, key) => key === type || (own === symbol && own !== DEFAULT_SYMBOL),
  );
  return { lat, lon, label: labelFrom(name), icon: icon ?? 'pin' };
}

const endsAt = (path: readonly LatLon[], at: LatLon) => haversineM(path.at(-1)!, at) <= TOUCHING_M;

/** Some programs cut one boundary into many segments, each starting where the last one ended. */
function joinTouching(segments: readonly (readonly LatLon[])[]): LatLon[][] {
  const paths: LatLon[][] = [];
  for (const segment of segments.filter(({ length }) => length > 0)) {
    const last = paths.at(-1);
    const touches = last && endsAt(last, segment[0]!) && !endsAt(last, last[0]!);
    if (!touches) paths.push([]);
    for (const { lat, lon } of segment.slice(touches ? 1 : 0)) paths.at(-1)!.push({ lat, lon });
  }
  return paths;
}

function thinned(path: LatLon[]): LatLon[] {
  let kept = path;
  for (let toleranceM = 1; kept.length > MAX_VERTICES; toleranceM *= 2) kept = simplifyLine(kept, toleranceM);
  return kept;
}

/** The corners of a path that comes back to its start, or null for an open one. */
function ringFrom(path: LatLon[]): LatLon[] | null {
  const gapM = haversineM(path[0]!, path.at(-1)!);
  if (path.length < 4 || gapM > Math.min(CLOSING_GAP_M, pathLengthM(path) * CLOSING_GAP_SHARE)) return null;
  return thinned(endsAt(path, path[0]!) ? path.slice(0, -1) : path);
}

function circleFrom(name: string, ring: LatLon[]) {
  const center = pointBetween(ring[0]!, ring[Math.floor(ring.length / 2)]!, 0.5);
  return planCircleSchema.safeParse({ name, center, radiusM: Math.round(haversineM(center, ring[0]!)) }).data;
}

/**
 * Adds waypoints as points, closed tracks as areas and other tracks as lines: all of them, or none and a `Refusal`.
 * `tangled` counts the closed tracks that cannot be an area, and became lines.
 */
export function addGpxToDrawing(before: Drawing, gpx: Omit<Gpx, 'unreadablePoints'>, areaStem: string) {
  const drawing: Drawing = {
    areas: [...before.areas],
    circles: [...before.circles],
    lines: [...before.lines],
    points: [...before.points, ...gpx.waypoints.map(pointFrom)],
    patterns: before.patterns,
  };
  let tangled = 0;

  function freeName(name: string) {
    if (!name) return numberedAreaName(drawing, areaStem);
    return drawing.areas.some((area) => area.name === name) ? numberedAreaName(drawing, name, 2) : name;
  }

  for (const track of gpx.tracks.filter(({ type }) => type !== PATTERN_TYPE)) {
    const name = labelFrom(track.name);
    for (const path of joinTouching(track.segments)) {
      const ring = ringFrom(path);
      const circle = ring && track.type === CIRCLE_TYPE && circleFrom(name, ring);
      if (circle) drawing.circles.push(circle);
      else if (ring && !polygonProblem(ring)) drawing.areas.push({ name: freeName(name), polygon: ring });
      else if (path.length === 1) drawing.points.push(pointFrom({ ...path[0]!, name }));
      else {
        drawing.lines.push({ name, path: thinned(path) });
        if (ring) tangled++;
      }
      checkDrawing({ ...drawing, patterns: [] });
    }
  }
  checkDrawing(drawing);

  const added = shapesOf(drawing).filter(({ kind, index }) => index >= before[kind].length);
  if (added.length === 0) throw new Refusal('nothing_to_plan', 'The file holds no waypoint, area or line.');
  return { drawing, added, tangled };
}
