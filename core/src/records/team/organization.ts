import { z } from 'zod';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { MODULES, toRole } from '../grants';

export const organizationSchema = recordSchema({
  name: field.name(),
  timeZone: field.name(64),
  modules: z.array(z.enum(MODULES)).max(MODULES.length),
  createdAt: field.instant(),
});
export type Organization = z.infer<typeof organizationSchema>;

export const organization: RecordDefinition<typeof organizationSchema> = {
  schema: organizationSchema,
  fixed: ['createdAt'],
  readers: ({ id }) => [toRole(id, 'member')],
  writers: ({ id }) => [toRole(id, 'admin')],
  check({ after }) {
    if (!after) throw forbidden();
  },
};
