import { holdsAny, toRole, type Module, type Role } from '@bringsel/core';
import { useStore } from 'zustand';
import { usePreferences } from '../preferences';
import { useSessionState } from './state';

// These serve screens behind the sign-in, where a session always exists.
export const useSession = () => useSessionState((state) => state.session!);
export const useAccount = () => useSessionState((state) => state.account!);
export const useProfile = () => useSessionState((state) => state.identity!.profile);
export const useActor = () => useSessionState((state) => state.identity!.actor);
export const useOrganizations = () => useSessionState((state) => state.identity!.organizations);

/** The organization chosen in the header, or null for a solo handler. */
export function useActiveOrganization() {
  const organizations = useOrganizations();
  const chosenId = usePreferences((preferences) => preferences.activeOrgId);
  return organizations.find(({ id }) => id === chosenId) ?? organizations[0] ?? null;
}

/** With a module, it must also be switched on. */
export function useHasRole(orgId: string | null | undefined, role: Role, module?: Module): boolean {
  const actor = useActor();
  return !!orgId && holdsAny(actor, [toRole(orgId, role, module)]);
}

/** Whether the socket is up, which live features need. */
export const useIsLive = () => useStore(useSession().realtime.status, ({ connected }) => connected);
