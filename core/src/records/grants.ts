export const ROLES = ['member', 'trainer', 'commander', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const MODULES = ['training', 'operations', 'roster', 'equipment'] as const;
export type Module = (typeof MODULES)[number];

/** Access for whoever holds `key` in a sync scope. A scope is a user's or an organization's id. */
export type Grant = { scope: string; key: string };

export type Actor = { userId: string; keys: ReadonlyMap<string, ReadonlySet<string>> };

export const toUser = (userId: string): Grant => ({ scope: userId, key: 'owner' });

export const toRole = (orgId: string, role: Role, module?: Module): Grant => ({
  scope: orgId,
  key: module ? `${module}:${role}` : role,
});

/** One person, for as long as they belong to the organization and the module is on. */
export const toMember = (orgId: string, userId: string, module?: Module): Grant => ({
  scope: orgId,
  key: module ? `${module}:${userId}` : userId,
});

export const holdsAny = (actor: Actor, grants: readonly Grant[]) =>
  grants.some(({ scope, key }) => actor.keys.get(scope)?.has(key));

export type Seat = { orgId: string; roles: readonly Role[]; modules: readonly Module[] };

export function actorWith(userId: string, seats: readonly Seat[]): Actor {
  const keys = new Map([[userId, new Set([toUser(userId).key])]]);
  for (const { orgId, roles, modules } of seats) {
    const grants = [undefined, ...modules].flatMap((module) => [
      toMember(orgId, userId, module),
      toRole(orgId, 'member', module),
      ...roles.map((role) => toRole(orgId, role, module)),
    ]);
    keys.set(orgId, new Set(grants.map(({ key }) => key)));
  }
  return { userId, keys };
}
