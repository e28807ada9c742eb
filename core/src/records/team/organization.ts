import { z } from 'zod';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { MODULES, toRole } from '../grants';
import { isTimeZone } from './wall-clock';

export const organizationSchema = recordSchema({
  name: field.name(),
  timeZone: field.name(64).refine(isTimeZone, 'time_zone_unknown'),
  modules: z.array(z.enum(MODULES)).max(MODULES.length),
  createdAt: field.instant(),
});
export type Organization = z.infer<typeof organizationSchema>;

export const newOrganizationSchema = organizationSchema
  .pick({ name: true, timeZone: true, modules: true })
  .extend({
    id: field.id().optional().describe('Makes it harmless to send the request twice.'),
  });

export const organization: RecordDefinition<typeof organizationSchema> = {
  schema: organizationSchema,
  fixed: ['createdAt'],
  readers: ({ id }) => [toRole(id, 'member')],
  writers: ({ id }) => [toRole(id, 'admin')],
  check({ after }) {
    // Founding and deleting an organization have endpoints of their own.
    if (!after) throw forbidden();
  },
};
