import { z } from 'zod';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toRole } from '../grants';
import { requireActiveMember } from '../roster/active-member';
import { alertClosed, type Alert } from './alert';
import { memberAndCommanders, TO_ALERT_AND_MEMBER } from './alert-access';

export const ALERT_ANSWERS = ['available', 'unavailable'] as const;
export const MAX_ETA_MIN = 24 * 60;

export const alertResponseSchema = recordSchema({
  alertId: field.id(),
  userId: field.id(),
  answer: z.enum(ALERT_ANSWERS),
  /** Counted from `answeredAt`, so an answer that arrives late still gives the right time. */
  etaMin: field.optional(z.int().min(0).max(MAX_ETA_MIN)),
  answeredAt: field.instant(),
  dogId: field.optional(field.id()),
  /** Tells the commander which dog is coming even if its owner has not shared it. */
  dogName: field.text(80).default(''),
  /** The commander who took the answer by phone or radio. */
  enteredById: field.optional(field.id()),
});
export type AlertResponse = z.infer<typeof alertResponseSchema>;

/** Someone on their way can still be held up after enough have answered. */
export const takesAnswer = ({ status, stoodDownAt }: Alert, earlier: AlertResponse | null) =>
  status === 'open' || (earlier?.answer === 'available' && stoodDownAt === null);

export const alertResponse: RecordDefinition<typeof alertResponseSchema> = {
  schema: alertResponseSchema,
  references: {
    ...TO_ALERT_AND_MEMBER,
    dogId: { to: 'dog', onDelete: 'unlink' },
    enteredById: { to: 'user', onDelete: 'unlink' },
  },
  identity: ['alertId', 'userId'],
  indexes: [['alertId'], ['userId', 'answeredAt']],
  async readers({ alertId }, records) {
    const alert = await records.get('alert', alertId);
    return alert ? [toRole(alert.orgId, 'member', 'operations')] : [];
  },
  writers: memberAndCommanders,
  async check({ actor, before, after }, records) {
    if (!after) throw forbidden();
    if (after.enteredById !== (after.userId === actor.userId ? null : actor.userId)) throw forbidden();
    const alert = (await records.get('alert', after.alertId))!;
    await requireActiveMember(alert.orgId, after.userId, records);
    if (!takesAnswer(alert, before)) throw alertClosed();
    if ((await records.get('mission', alert.id))?.status === 'closed') throw alertClosed();
    const dog = await records.get('dog', after.dogId);
    if (dog && dog.ownerUserId !== after.userId) throw forbidden();
  },
};
