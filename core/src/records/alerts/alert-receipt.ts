import { z } from 'zod';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { memberAndCommanders, TO_ALERT_AND_MEMBER } from './alert-access';

export const ALERT_CHANNELS = ['app', 'mail', 'pager'] as const;
export type AlertChannel = (typeof ALERT_CHANNELS)[number];

/** The alert got to a member's app, or the mail server took a mail for them. */
export const alertReceiptSchema = recordSchema({
  alertId: field.id(),
  userId: field.id(),
  via: z.enum(ALERT_CHANNELS),
});
export type AlertReceipt = z.infer<typeof alertReceiptSchema>;

export const alertReceipt: RecordDefinition<typeof alertReceiptSchema> = {
  schema: alertReceiptSchema,
  references: TO_ALERT_AND_MEMBER,
  identity: ['alertId', 'userId', 'via'],
  indexes: [['alertId']],
  readers: memberAndCommanders,
  writers: memberAndCommanders,
  check({ actor, after }) {
    if (after?.userId !== actor.userId || after.via !== 'app') throw forbidden();
  },
};
