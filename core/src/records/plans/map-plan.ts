import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { countPatternLines, patternSchema } from '../../planning/pattern';
import { MAX_VERTICES, polygonSchema } from '../../planning/polygon';
import { invalidInput, Refusal } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema, SEARCH_TYPES } from '../fields';
import { toRole, toUser } from '../grants';

export const POINT_ICONS = [
  'pin',
  'lastKnown',
  'meeting',
  'start',
  'hide',
  'clue',
  'find',
  'hazard',
  'parking',
  'command',
  'firstAid',
  'water',
] as const;
export type PointIcon = (typeof POINT_ICONS)[number];

export const MAX_PLAN_NAME_LENGTH = 120;
export const MAX_PLAN_LABEL_LENGTH = 80;
export const MAX_RADIUS_M = 100_000;
export const PLAN_LIMITS = { areas: 200, circles: 200, lines: 200, points: 1_000, corners: 10_000 } as const;

const label = () => field.text(MAX_PLAN_LABEL_LENGTH).default('');

export const planAreaSchema = z.object({
  name: field.text(MAX_PLAN_LABEL_LENGTH).min(1, 'area_unnamed'),
  polygon: polygonSchema,
});

export const planCircleSchema = z.object({
  name: label(),
  center: field.latLon(),
  radiusM: z.number().min(1, 'radius_out_of_range').max(MAX_RADIUS_M, 'radius_out_of_range'),
});

export const planPointSchema = field
  .latLon()
  .extend({ label: label(), icon: z.enum(POINT_ICONS).default('pin') });

export const planLineSchema = z.object({
  name: label(),
  path: z.array(field.latLon()).min(2, 'line_too_short').max(MAX_VERTICES, 'too_many_corners'),
});

const planPatternSchema = patternSchema.extend({
  areaName: field.name(MAX_PLAN_LABEL_LENGTH),
  /** Unused, and kept so that plans from version 1.0.0 open unchanged. */
  drawnAt: field.instant().nullish(),
});

const drawingSchema = z.object({
  areas: z.array(planAreaSchema).max(PLAN_LIMITS.areas).default([]),
  circles: z.array(planCircleSchema).max(PLAN_LIMITS.circles).default([]),
  points: z.array(planPointSchema).max(PLAN_LIMITS.points).default([]),
  lines: z.array(planLineSchema).max(PLAN_LIMITS.lines).default([]),
  patterns: z.array(planPatternSchema).max(PLAN_LIMITS.areas).default([]),
});

/** Everything that is drawn on a plan's map. */
export type Drawing = z.infer<typeof drawingSchema>;
export type PlanArea = z.infer<typeof planAreaSchema>;
export type PlanCircle = z.infer<typeof planCircleSchema>;
export type PlanPoint = z.infer<typeof planPointSchema>;
export type PlanLine = z.infer<typeof planLineSchema>;
export type PlanPattern = z.infer<typeof planPatternSchema>;

export const mapPlanSchema = recordSchema({
  ownerId: field.id(),
  /** The organization whose members may look at the plan. */
  orgId: field.optional(field.id()),
  name: field.name(MAX_PLAN_NAME_LENGTH),
  searchType: z.enum(SEARCH_TYPES).default('area'),
  /** The base map that the plan was drawn on. Empty for the usual one. */
  mapId: field.text(200).default(''),
  view: field.optional(z.object({ center: field.latLon(), zoom: z.number().min(0).max(24) })),
  ...drawingSchema.shape,
});
export type MapPlan = z.infer<typeof mapPlanSchema>;

export const patternOf = ({ patterns }: Pick<Drawing, 'patterns'>, area: Pick<PlanArea, 'name'>) =>
  patterns.find(({ areaName }) => areaName === area.name) ?? null;

/** The rules that span a drawing's parts. Throws a `Refusal`. */
export function checkDrawing(drawing: Drawing) {
  const { areas, lines, patterns } = drawing;
  const corners = sumBy(areas, ({ polygon }) => polygon.length) + sumBy(lines, ({ path }) => path.length);
  const kinds = ['areas', 'circles', 'lines', 'points'] as const;
  if (corners > PLAN_LIMITS.corners || kinds.some((kind) => drawing[kind].length > PLAN_LIMITS[kind])) {
    throw new Refusal('plan_full', 'This is more than one plan holds.', { details: PLAN_LIMITS });
  }

  const withoutPattern = new Map<string, PlanArea>();
  for (const area of areas) {
    if (withoutPattern.has(area.name)) {
      throw new Refusal('area_name_taken', 'Two areas have the same name.', { details: { name: area.name } });
    }
    withoutPattern.set(area.name, area);
  }
  for (const pattern of patterns) {
    const area = withoutPattern.get(pattern.areaName);
    if (!area)
      throw invalidInput([{ path: ['patterns'], message: 'Each pattern needs an area of its own.' }]);
    countPatternLines(area.polygon, pattern);
    withoutPattern.delete(area.name);
  }
}

export const mapPlan: RecordDefinition<typeof mapPlanSchema> = {
  schema: mapPlanSchema,
  references: {
    ownerId: { to: 'user', onDelete: 'cascade' },
    orgId: { to: 'organization', onDelete: 'unlink' },
  },
  fixed: ['ownerId'],
  async readers({ ownerId, orgId }, records) {
    if (!orgId) return [toUser(ownerId)];
    const seats = await records.find('membership', { userId: ownerId, orgId, status: 'active' });
    return [toUser(ownerId), ...seats.map(() => toRole(orgId, 'member'))];
  },
  writers: ({ ownerId }) => [toUser(ownerId)],
  check({ after }) {
    if (after) checkDrawing(after);
  },
};
