import { pick } from 'es-toolkit';
import { z } from 'zod';
import { forbidden, invalidInput, Refusal } from '../../refusal';
import type { Alert } from '../alerts';
import type { RecordDefinition, RecordReader } from '../definition';
import { field, recordSchema, SEARCH_TYPES } from '../fields';
import { missionAudience, missionClosed, toCommanders } from './mission-access';

/** In the order that a mission goes through them. */
export const MISSION_STATUSES = ['planning', 'active', 'closed'] as const;
export type MissionStatus = (typeof MISSION_STATUSES)[number];

export const MAX_HAZARDS = 50;

export const missionSchema = recordSchema({
  orgId: field.id(),
  alertId: field.optional(field.id()),
  title: field.name(),
  searchType: z.enum(SEARCH_TYPES),
  exercise: z.boolean().default(false),
  status: z.enum(MISSION_STATUSES).default('planning'),
  commanderId: field.optional(field.id()),
  briefing: field.notes(),
  /** The missing person's description. `photoUrl` shows them. */
  missingPerson: field.notes(),
  photoUrl: field.optional(field.photoUrl()),
  lastKnownPoint: field.optional(field.latLon()),
  meetingPoint: field.optional(field.latLon()),
  hazards: z
    .array(z.object({ text: field.name(300), at: field.optional(field.latLon()) }))
    .max(MAX_HAZARDS)
    .default([]),
  /** A searching team that was not heard from for this long is flagged. */
  silenceMin: z.int().min(1).max(720).default(30),
  createdAt: field.instant(),
  startedAt: field.optional(field.instant()),
  closedAt: field.optional(field.instant()),
});
export type Mission = z.infer<typeof missionSchema>;

/** The mission takes the alert's id, so whoever accepts knows where to go before they may read it. */
export const missionForAlert = (alert: Alert) => ({
  ...pick(alert, ['id', 'orgId', 'title', 'searchType', 'briefing', 'meetingPoint', 'exercise', 'createdAt']),
  alertId: alert.id,
  commanderId: alert.raisedById,
});

const stageOf = ({ status }: Mission) => MISSION_STATUSES.indexOf(status);

async function checkCommander({ orgId, commanderId }: Mission, records: RecordReader) {
  const [seat] = commanderId
    ? await records.find('membership', { orgId, userId: commanderId, status: 'active' })
    : [];
  if (!seat?.roles.includes('commander'))
    throw new Refusal('not_a_commander', 'Only a commander can be given command.');
}

export const mission: RecordDefinition<typeof missionSchema> = {
  schema: missionSchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    alertId: { to: 'alert', onDelete: 'unlink' },
    commanderId: { to: 'user', onDelete: 'unlink' },
  },
  fixed: ['orgId', 'alertId', 'createdAt'],
  indexes: [['orgId', 'createdAt'], ['status']],
  readers: missionAudience,
  writers: ({ orgId }) => [toCommanders(orgId)],
  async check({ before, after }, records) {
    if (before?.status === 'closed') throw missionClosed();
    if (!after) {
      if (before?.status === 'planning') return;
      throw new Refusal('mission_started', 'A mission that has started can be closed, but not deleted.');
    }
    if ((after.status === 'closed') !== (after.closedAt !== null))
      throw invalidInput([{ path: ['closedAt'], message: 'A closed mission has it, and no other' }]);
    if (!before && after.alertId) {
      const alert = await records.get('alert', after.alertId);
      if (alert?.orgId !== after.orgId || alert.id !== after.id) throw forbidden();
    }
    if (after.commanderId !== (before?.commanderId ?? null)) await checkCommander(after, records);
  },
  // An edit from a device that has not heard of the start or the closing must not take it back.
  reconcile: (winner, loser) =>
    stageOf(loser) > stageOf(winner)
      ? { ...winner, ...pick(loser, ['status', 'startedAt', 'closedAt']) }
      : winner,
};
