import { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toRole } from '../grants';

export const EQUIPMENT_KINDS = ['vehicle', 'gear'] as const;
export const EQUIPMENT_STATUSES = ['ok', 'repair', 'retired'] as const;

export const equipmentSchema = recordSchema({
  orgId: field.id(),
  name: field.name(),
  kind: z.enum(EQUIPMENT_KINDS),
  status: z.enum(EQUIPMENT_STATUSES).default('ok'),
  notes: field.notes(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

export const equipment: RecordDefinition<typeof equipmentSchema> = {
  schema: equipmentSchema,
  references: { orgId: { to: 'organization', onDelete: 'cascade' } },
  fixed: ['orgId'],
  readers: ({ orgId }) => [toRole(orgId, 'member', 'equipment')],
  writers: ({ orgId }) => [toRole(orgId, 'admin', 'equipment')],
};
