import { z } from 'zod';
import type { LatLon } from '../geo';
import {
  checkDrawing,
  MAX_PLAN_LABEL_LENGTH,
  planAreaSchema,
  planCircleSchema,
  planLineSchema,
  planPointSchema,
} from '../records/plans/map-plan';
import type { Drawing, PlanPattern } from '../records/plans/map-plan';
import { invalidInput, Refusal } from '../refusal';
import { patternSchema } from './pattern';
import { circleOutline } from './shapes';

export const SHAPE_KINDS = ['areas', 'circles', 'points', 'lines'] as const;
export type ShapeKind = (typeof SHAPE_KINDS)[number];
export type ShapeKey = { kind: ShapeKind; index: number };

/** One of a drawing's shapes, with its place. An index past the end stands for a new shape. */
export type PlacedShape<Kind extends ShapeKind = ShapeKind> = {
  [Each in Kind]: { kind: Each; index: number; shape: Drawing[Each][number] };
}[Kind];

export const EMPTY_DRAWING: Drawing = { areas: [], circles: [], points: [], lines: [], patterns: [] };

const SHAPE_SCHEMAS: Record<ShapeKind, z.ZodType> = {
  areas: planAreaSchema,
  circles: planCircleSchema,
  points: planPointSchema,
  lines: planLineSchema,
};

export function shapeAt(drawing: Drawing, { kind, index }: ShapeKey) {
  const shape = drawing[kind][index];
  return shape ? ({ kind, index, shape } as PlacedShape) : null;
}

export const shapesOf = (drawing: Drawing) =>
  SHAPE_KINDS.flatMap((kind) => drawing[kind].map((_, index) => shapeAt(drawing, { kind, index })!));

export function outlineOf({ kind, shape }: PlacedShape): LatLon[] {
  if (kind === 'areas') return shape.polygon;
  if (kind === 'lines') return shape.path;
  return kind === 'circles' ? circleOutline(shape.center, shape.radiusM) : [shape];
}

export const drawingExtent = (drawing: Drawing) => shapesOf(drawing).flatMap(outlineOf);

/** Checks nothing, so that a drag can pass through states that are not allowed. A pattern follows its area's name. */
export function withShape(drawing: Drawing, { kind, index, shape }: PlacedShape): Drawing {
  const shapes = [...drawing[kind]];
  shapes[index] = shape;
  if (kind !== 'areas') return { ...drawing, [kind]: shapes };
  const patterns = drawing.patterns.map((pattern) =>
    pattern.areaName === drawing.areas[index]?.name ? { ...pattern, areaName: shape.name } : pattern,
  );
  return { ...drawing, [kind as ShapeKind]: shapes, patterns };
}

function checked(drawing: Drawing) {
  checkDrawing(drawing);
  return drawing;
}

/** A schema's own message is a refusal code. */
function parsed(schema: z.ZodType, value: unknown) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const coded = error.issues.find(({ message }) => /^[a-z_]+$/.test(message));
  throw coded ? new Refusal(coded.message, z.prettifyError(error)) : invalidInput(error.issues);
}

/** Adds or replaces a shape, or throws a `Refusal` that names what is wrong with it. */
export function putShape(drawing: Drawing, placed: PlacedShape): Drawing {
  const shape = parsed(SHAPE_SCHEMAS[placed.kind], placed.shape);
  return checked(withShape(drawing, { ...placed, shape } as PlacedShape));
}

/** Null takes the area's pattern away. */
export function putPattern(
  drawing: Drawing,
  areaName: string,
  pattern: Omit<PlanPattern, 'areaName'> | null,
): Drawing {
  const others = drawing.patterns.filter((other) => other.areaName !== areaName);
  if (!pattern) return { ...drawing, patterns: others };
  const next = checked({ ...drawing, patterns: [...others, { ...pattern, areaName }] });
  parsed(patternSchema, pattern);
  return next;
}

export function removeShape(drawing: Drawing, { kind, index, shape }: PlacedShape): Drawing {
  const rest = kind === 'areas' ? putPattern(drawing, shape.name, null) : drawing;
  return { ...rest, [kind]: drawing[kind].filter((_, place) => place !== index) };
}

/** The first of "North 1", "North 2" and so on that no area has. */
export function numberedAreaName({ areas }: Pick<Drawing, 'areas'>, stem: string, from = 1): string {
  const taken = new Set(areas.map(({ name }) => name));
  const numbered = (number: number) => `${stem.slice(0, MAX_PLAN_LABEL_LENGTH - 4)} ${number}`;
  let number = from;
  while (taken.has(numbered(number))) number++;
  return numbered(number);
}
