import { z } from 'zod';
import { emailSchema } from '../../accounts';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toRole } from '../grants';
import { membershipSchema } from './membership';

export const INVITATION_VALID_DAYS = 14;
export const MAX_INVITATIONS_AT_ONCE = 100;

/** What admins see of an open invitation. Its code is only ever in the mail. */
export const invitationSchema = recordSchema({
  orgId: field.id(),
  email: emailSchema,
  roles: membershipSchema.shape.roles,
  invitedById: field.id(),
  expiresAt: field.instant(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const inviteRequestSchema = z.object({
  emails: z.array(emailSchema).min(1).max(MAX_INVITATIONS_AT_ONCE),
  roles: membershipSchema.shape.roles.default([]),
});

export const inviteReplySchema = z.object({
  invited: z.array(z.string()),
  alreadyMembers: z.array(z.string()),
});
export type InviteReply = z.infer<typeof inviteReplySchema>;

export const invitationPreviewSchema = z.object({
  orgId: z.string(),
  organizationName: z.string(),
  inviterName: z.string(),
  email: z.string(),
  roles: membershipSchema.shape.roles,
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

export const invitation: RecordDefinition<typeof invitationSchema> = {
  schema: invitationSchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    invitedById: { to: 'user', onDelete: 'cascade' },
  },
  readers: ({ orgId }) => [toRole(orgId, 'admin')],
  writers: ({ orgId }) => [toRole(orgId, 'admin')],
  check({ after }) {
    // The server makes it, along with its mail. Deleting it revokes it.
    if (after) throw forbidden();
  },
};
