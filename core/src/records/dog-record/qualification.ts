import { z } from 'zod';
import { forbidden, Refusal } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema, SEARCH_TYPES } from '../fields';
import { holdsAny, toUser } from '../grants';
import { user } from '../personal/user';
import { dogOwner, dogReaders } from './dog-access';

export const qualificationSchema = recordSchema({
  ownerId: field.id(),
  /** Null for the handler's own, such as first aid. */
  dogId: field.optional(field.id()),
  type: field.name(),
  /** The kind of search that it clears the dog for. */
  searchType: field.optional(z.enum(SEARCH_TYPES)),
  issuedOn: field.day(),
  expiresOn: field.optional(field.day()),
});
export type Qualification = z.infer<typeof qualificationSchema>;

export const qualification: RecordDefinition<typeof qualificationSchema> = {
  schema: qualificationSchema,
  references: { ownerId: { to: 'user', onDelete: 'cascade' }, dogId: { to: 'dog', onDelete: 'cascade' } },
  fixed: ['ownerId', 'dogId'],
  async readers(held, records) {
    if (held.dogId) return dogReaders(held, records);
    const holder = await records.get('user', held.ownerId);
    return holder ? user.readers(holder, records) : [];
  },
  writers: ({ ownerId }) => [toUser(ownerId)],
  async check({ actor, after }, records) {
    if (after?.dogId && !holdsAny(actor, await dogOwner(after, records))) throw forbidden();
    if (after?.expiresOn && after.expiresOn < after.issuedOn) {
      throw new Refusal('expires_before_issued', 'The expiry lies before the date of issue.', {
        details: { field: 'expiresOn' },
      });
    }
  },
};
