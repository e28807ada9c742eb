import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { userReference } from './users';

export const organizationTable = pgTable('organizations', {
  ...recordColumns(),
  name: text().notNull(),
  timeZone: text().notNull(),
  modules: text().array().notNull(),
  createdAt: instant().notNull(),
});

export const organizationReference = () => uuid().references(() => organizationTable.id);

export const membershipTable = pgTable(
  'memberships',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    userId: userReference().notNull(),
    roles: text().array().notNull(),
    status: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.orgId, table.userId), index().on(table.userId)],
);

export const invitationTable = pgTable(
  'invitations',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    email: text().notNull(),
    roles: text().array().notNull(),
    invitedById: userReference().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.orgId, table.email), index().on(table.invitedById)],
);

/** Each attempt to mail an invitation has its own code, since a mail that seemed to fail may have arrived. */
export const invitationCodes = pgTable(
  'invitation_codes',
  {
    codeHash: text().primaryKey(),
    invitationId: uuid()
      .notNull()
      .references(() => invitationTable.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.invitationId)],
);
