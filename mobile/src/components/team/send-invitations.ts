import type { InviteReply, Role } from '@bringsel/core';
import i18next from 'i18next';
import type { AppSession } from '../../lib/session/app-session';
import { showToast } from '../ui';

export async function sendInvitations(
  { api, sync }: AppSession,
  orgId: string,
  request: { emails: string[]; roles: Role[] },
) {
  const { data } = await api.post<InviteReply>(`/api/organizations/${orgId}/invitations`, request);
  await sync.syncNow();
  const outcomes = (['invited', 'alreadyMembers'] as const).filter((outcome) => data[outcome].length > 0);
  showToast(
    outcomes.map((outcome) => i18next.t(`invitations.${outcome}`, { count: data[outcome].length })).join(' '),
  );
}
