import { holdsAny, toRole, type Actor, type Role } from '@bringsel/core';
import i18next from 'i18next';

/** The roles that are given. Everyone is a member. */
export const GIVEN_ROLES = ['trainer', 'commander', 'admin'] as const satisfies Role[];

export const rolesIn = (orgId: string, actor: Actor) =>
  GIVEN_ROLES.filter((role) => holdsAny(actor, [toRole(orgId, role)]));

export const describeRoles = (roles: readonly Role[]) =>
  GIVEN_ROLES.filter((role) => roles.includes(role))
    .map((role) => i18next.t(`roles.${role}`))
    .join(', ') || i18next.t('roles.member');
