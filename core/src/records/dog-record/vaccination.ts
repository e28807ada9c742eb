import type { z } from 'zod';
import { Refusal } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { dogOwner, dogReaders } from './dog-access';

export const vaccinationSchema = recordSchema({
  dogId: field.id(),
  vaccine: field.name(),
  givenOn: field.day(),
  dueOn: field.day(),
});
export type Vaccination = z.infer<typeof vaccinationSchema>;

export const vaccination: RecordDefinition<typeof vaccinationSchema> = {
  schema: vaccinationSchema,
  references: { dogId: { to: 'dog', onDelete: 'cascade' } },
  fixed: ['dogId'],
  readers: dogReaders,
  writers: dogOwner,
  check({ after }) {
    if (after && after.dueOn < after.givenOn) {
      throw new Refusal('due_before_given', 'The due date lies before the given date.', {
        details: { field: 'dueOn' },
      });
    }
  },
};
