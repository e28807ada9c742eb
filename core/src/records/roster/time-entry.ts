import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { Refusal } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toMember, toRole } from '../grants';

/** The app translates these. Any other category is a team's own word. */
export const USUAL_TIME_CATEGORIES = ['training', 'mission', 'duty', 'maintenance', 'office'] as const;

export const timeEntrySchema = recordSchema({
  orgId: field.id(),
  userId: field.id(),
  date: field.day(),
  hours: z.number().positive().max(24),
  category: field.name(60),
  notes: field.text(1_000).default(''),
  /** The session or check-in that the entry was taken from. The hours outlast it. */
  sourceId: field.optional(field.id()),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const timeEntry: RecordDefinition<typeof timeEntrySchema> = {
  schema: timeEntrySchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    userId: { to: 'user', onDelete: 'cascade' },
  },
  fixed: ['orgId', 'userId'],
  indexes: [['orgId', 'date', 'userId', 'category', 'hours'], ['sourceId']],
  readers: ({ orgId, userId }) => [toMember(orgId, userId, 'roster'), toRole(orgId, 'admin', 'roster')],
  writers: ({ orgId, userId }) => [toMember(orgId, userId, 'roster')],
  async check({ after }, records) {
    if (!after) return;
    const { id, orgId, userId, date, sourceId } = after;
    const others = (await records.find('timeEntry', { orgId, date, userId })).filter((one) => one.id !== id);
    if (sourceId && others.some((other) => other.sourceId === sourceId))
      throw new Refusal('hours_already_logged', 'These hours are on the timesheet already.', { status: 409 });
    if (Math.round(sumBy([after, ...others], ({ hours }) => hours) * 60) > 24 * 60)
      throw new Refusal('day_overfull', 'A day holds 24 hours at most.', { details: { field: 'hours' } });
  },
};
