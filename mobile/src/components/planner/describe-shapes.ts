import { pathLengthM, polygonAreaM2, SHAPE_KINDS } from '@bringsel/core';
import type { LatLon, Pattern, PlacedShape, ShapeKind } from '@bringsel/core';
import i18next from 'i18next';
import { joinParts, type Format } from '../../lib/format';
import { patternLines } from './pattern-lines';
import { pointName } from './point-markers';

export const shapeName = ({ kind, shape }: PlacedShape) =>
  kind === 'points' ? pointName(shape) : shape.name || i18next.t(`planner.kinds.${kind}`);

/** Its size, or for a point what it stands for. */
export function describeShape({ kind, shape }: PlacedShape, format: Format): string {
  if (kind === 'areas') return format.area(polygonAreaM2(shape.polygon));
  if (kind === 'lines') return format.distance(pathLengthM(shape.path));
  if (kind === 'points') return i18next.t(`planner.icons.${shape.icon}`);
  return joinParts(
    i18next.t('planner.radiusOf', { radius: format.distance(shape.radiusM) }),
    format.area(Math.PI * shape.radiusM ** 2),
  );
}

export const describeCounts = (countOf: (kind: ShapeKind) => number) =>
  SHAPE_KINDS.filter((kind) => countOf(kind) > 0)
    .map((kind) => i18next.t(`planner.counts.${kind}`, { count: countOf(kind) }))
    .join(', ');

export const describePattern = ({ kind, directionDeg, spacingM }: Pattern) =>
  i18next.t('pattern.summary', { kind: i18next.t(`pattern.kinds.${kind}`), directionDeg, spacingM });

export function describePatternLines(polygon: readonly LatLon[], pattern: Pattern, format: Format) {
  const built = patternLines(polygon, pattern);
  return (
    built && i18next.t('pattern.lines', { count: built.lineCount, length: format.distance(built.lengthM) })
  );
}
