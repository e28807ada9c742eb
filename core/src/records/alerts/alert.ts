import { pick } from 'es-toolkit';
import { z } from 'zod';
import { forbidden, Refusal } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema, SEARCH_TYPES } from '../fields';
import { toRole } from '../grants';

/** Short enough to read half awake, and to travel in one socket message. */
export const MAX_ALERT_BRIEFING = 500;

export const alertSchema = recordSchema({
  orgId: field.id(),
  title: field.name(),
  searchType: z.enum(SEARCH_TYPES),
  briefing: field.text(MAX_ALERT_BRIEFING).default(''),
  meetingPoint: field.optional(field.latLon()),
  exercise: z.boolean().default(false),
  createdAt: field.instant(),
  raisedById: field.optional(field.id()),
  /** A closed alert calls nobody else. Those on their way keep coming, unless they are stood down. */
  status: z.enum(['open', 'closed']).default('open'),
  stoodDownAt: field.optional(field.instant()),
});
export type Alert = z.infer<typeof alertSchema>;

const CALLS_FOR_MS = 24 * 3_600_000;

/** An alert that nobody closed can still be answered, but after a day it wakes no one. */
export const isCalling = ({ status, createdAt }: Alert, now: number) =>
  status === 'open' && now - createdAt < CALLS_FOR_MS;

export const alertClosed = () => new Refusal('alert_closed', 'The alert is closed.', { status: 409 });

const stageOf = ({ status, stoodDownAt }: Alert) =>
  Number(status === 'closed') + Number(stoodDownAt !== null);

export const alert: RecordDefinition<typeof alertSchema> = {
  schema: alertSchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    raisedById: { to: 'user', onDelete: 'unlink' },
  },
  fixed: ['orgId', 'createdAt', 'raisedById'],
  indexes: [['orgId', 'createdAt'], ['status']],
  readers: ({ orgId }) => [toRole(orgId, 'member', 'operations')],
  writers: ({ orgId }) => [toRole(orgId, 'commander', 'operations')],
  async check({ actor, before, after }, records) {
    if (!after) {
      // The answers decide who may read the mission.
      if (before?.status === 'closed' && !(await records.get('mission', before.id))) return;
      throw new Refusal(
        'alert_in_use',
        'An alert can be deleted once it is closed and its mission is deleted.',
      );
    }
    if (!before && after.raisedById !== actor.userId) throw forbidden();
    if (after.status === 'open' && after.stoodDownAt !== null) throw alertClosed();
    if (before && stageOf(after) < stageOf(before)) throw alertClosed();
  },
  // An edit from a device that has not heard of the closing must not call everyone out again.
  reconcile: (winner, loser) =>
    stageOf(loser) > stageOf(winner) ? { ...winner, ...pick(loser, ['status', 'stoodDownAt']) } : winner,
};
