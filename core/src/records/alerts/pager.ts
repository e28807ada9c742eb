import { z } from 'zod';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toUser } from '../grants';

/** A second address for alert mails, such as an e-mail-to-SMS gateway. Those often start with a plus. */
export const pagerSchema = recordSchema({
  userId: field.id(),
  address: field.name(254).regex(z.regexes.html5Email, 'pager_invalid'),
});
export type Pager = z.infer<typeof pagerSchema>;

export const pager: RecordDefinition<typeof pagerSchema> = {
  schema: pagerSchema,
  references: { userId: { to: 'user', onDelete: 'cascade' } },
  identity: ['userId'],
  readers: ({ userId }) => [toUser(userId)],
  writers: ({ userId }) => [toUser(userId)],
  // The server stores an address once its code has come back. A device can only remove it.
  check({ after }) {
    if (after) throw forbidden();
  },
};
