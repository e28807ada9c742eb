import { minBy } from 'es-toolkit';
import { haversineM, type LatLon } from '../geo';
import type { Drawing } from '../records/plans/map-plan';
import { pointBetween } from '../trails/point-between';
import { outlineOf, shapesOf, type PlacedShape, type ShapeKey } from './drawing';
import { pointToward } from './shapes';

export type CorneredShape = PlacedShape<'areas' | 'lines'>;

/** A place by which a shape can be dragged. An `edge` grip lies between two corners and inserts one. */
export type ShapeGrip = {
  role: 'corner' | 'edge' | 'center' | 'rim';
  at: LatLon;
  /** The corner that it moves or makes. */
  corner: number | null;
  movedTo(to: LatLon): PlacedShape;
};

export const hasCorners = (placed: PlacedShape): placed is CorneredShape =>
  placed.kind === 'areas' || placed.kind === 'lines';

export function spliceCorners(placed: CorneredShape, start: number, removed: number, ...added: LatLon[]) {
  const corners = [...outlineOf(placed)];
  corners.splice(start, removed, ...added);
  const shape = { ...placed.shape, [placed.kind === 'areas' ? 'polygon' : 'path']: corners };
  return { ...placed, shape } as CorneredShape;
}

/**
 * The nearest corner or point of another shape within `reachM`, or else `at`, so that neighbouring sectors meet
 * without a sliver between them. The place that a drag started `from` holds nothing back.
 */
export function snapToDrawing(
  at: LatLon,
  drawing: Drawing,
  reachM: number,
  moving?: ShapeKey & { from: LatLon },
): LatLon {
  const anchors = shapesOf(drawing)
    .filter(({ kind, index }) => kind !== 'circles' && !(kind === moving?.kind && index === moving.index))
    .flatMap(outlineOf)
    .filter(
      (anchor) => haversineM(at, anchor) <= reachM && !(moving && haversineM(moving.from, anchor) === 0),
    );
  const { lat, lon } = minBy(anchors, (anchor) => haversineM(at, anchor)) ?? at;
  return { lat, lon };
}

function cornerGrips(placed: CorneredShape, gripM: number, keptCorner: number | null): ShapeGrip[] {
  const corners = outlineOf(placed);
  const grips: ShapeGrip[] = [];
  let lastGripped: LatLon | undefined;
  corners.forEach((at, corner) => {
    const isKept = corner === keptCorner || corner === corners.length - 1;
    if (isKept || !lastGripped || haversineM(lastGripped, at) >= gripM / 2) {
      grips.push({ role: 'corner', at, corner, movedTo: (to) => spliceCorners(placed, corner, 1, to) });
      lastGripped = at;
    }
    const next = corners[corner + 1] ?? (placed.kind === 'areas' && corner > 1 ? corners[0] : undefined);
    if (!next || haversineM(at, next) < 1.5 * gripM) return;
    grips.push({
      role: 'edge',
      at: pointBetween(at, next, 0.5),
      corner: corner + 1,
      movedTo: (to) => spliceCorners(placed, corner + 1, 0, to),
    });
  });
  return grips;
}

/** `gripM` is the ground that a fingertip covers. Grips that would lie on each other wait for a closer zoom. */
export function gripsOf(placed: PlacedShape, gripM: number, keptCorner: number | null = null): ShapeGrip[] {
  if (hasCorners(placed)) return cornerGrips(placed, gripM, keptCorner);
  const changed = (changes: object) => ({ ...placed, shape: { ...placed.shape, ...changes } }) as PlacedShape;
  if (placed.kind === 'points') return [{ role: 'center', at: placed.shape, corner: null, movedTo: changed }];
  const { center, radiusM } = placed.shape;
  return [
    { role: 'center', at: center, corner: null, movedTo: (to) => changed({ center: to }) },
    {
      role: 'rim',
      at: pointToward(center, 270, radiusM),
      corner: null,
      movedTo: (to) => changed({ radiusM: Math.round(haversineM(center, to)) }),
    },
  ];
}
