import { z } from 'zod';
import { countPatternLines, patternSchema } from '../../planning/pattern';
import { polygonSchema } from '../../planning/polygon';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema, SEARCH_TYPES } from '../fields';
import {
  commandersAnd,
  everyoneOnMission,
  missionCommanders,
  refuseOnceClosed,
  TO_MISSION,
} from './mission-access';

const MAX_TEAM_SIZE = 50;

export const assignmentSchema = recordSchema({
  missionId: field.id(),
  name: field.name(),
  searchType: z.enum(SEARCH_TYPES),
  /** Null for work that has no area, such as a trail from the last known point. */
  areaPolygon: field.optional(polygonSchema),
  pattern: field.optional(patternSchema),
  memberIds: z.array(field.id()).max(MAX_TEAM_SIZE).default([]),
  /** Those on the team who do not use the app. */
  helperNames: z.array(field.name()).max(MAX_TEAM_SIZE).default([]),
  dogId: field.optional(field.id()),
  callSign: field.text(60).default(''),
  notes: field.notes(),
  createdAt: field.instant(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignment: RecordDefinition<typeof assignmentSchema> = {
  schema: assignmentSchema,
  references: {
    missionId: TO_MISSION,
    memberIds: { to: 'user', onDelete: 'unlink' },
    dogId: { to: 'dog', onDelete: 'unlink' },
  },
  fixed: ['missionId', 'createdAt'],
  indexes: [['missionId', 'createdAt'], ['dogId']],
  readers: everyoneOnMission,
  writers: missionCommanders,
  async check({ before, after }, records) {
    await refuseOnceClosed((after ?? before)!, records);
    if (after?.pattern) countPatternLines(after.areaPolygon ?? [], after.pattern);
  },
};

export const ASSIGNMENT_STATES = ['assigned', 'searching', 'done'] as const;
export type AssignmentState = (typeof ASSIGNMENT_STATES)[number];

/** Apart from the assignment, so that the team's report and the commander's edit never overwrite each other. */
export const assignmentStatusSchema = recordSchema({
  missionId: field.id(),
  assignmentId: field.id(),
  status: z.enum(ASSIGNMENT_STATES),
});

export const assignmentStatus: RecordDefinition<typeof assignmentStatusSchema> = {
  schema: assignmentStatusSchema,
  references: { missionId: TO_MISSION, assignmentId: { to: 'assignment', onDelete: 'cascade' } },
  identity: ['assignmentId'],
  fixed: ['missionId'],
  indexes: [['missionId']],
  readers: everyoneOnMission,
  async writers(status, records) {
    const team = (await records.get('assignment', status.assignmentId))?.memberIds ?? [];
    return commandersAnd(team, status, records);
  },
  async check({ after }, records) {
    const owner = after && (await records.get('assignment', after.assignmentId));
    if (!after || owner?.missionId !== after.missionId) throw forbidden();
    await refuseOnceClosed(after, records, after.updatedAt);
  },
};
