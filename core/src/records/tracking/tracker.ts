import { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toUser } from '../grants';

export const trackerSchema = recordSchema({
  ownerId: field.id(),
  name: field.name(80),
  kind: z.enum(['bluetooth', 'network']),
  dogId: field.optional(field.id()),
  /** What the phone that paired it calls a Bluetooth tracker. A network tracker's secret never syncs. */
  deviceId: field.optional(field.name(100)),
});
export type Tracker = z.infer<typeof trackerSchema>;

export const tracker: RecordDefinition<typeof trackerSchema> = {
  schema: trackerSchema,
  references: { ownerId: { to: 'user', onDelete: 'cascade' }, dogId: { to: 'dog', onDelete: 'unlink' } },
  fixed: ['ownerId', 'kind'],
  readers: ({ ownerId }) => [toUser(ownerId)],
  writers: ({ ownerId }) => [toUser(ownerId)],
};
