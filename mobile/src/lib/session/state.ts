import type { Account, Actor, Organization, User } from '@bringsel/core';
import { create } from 'zustand';
import type { Services } from '../../services';
import type { AppSession } from './app-session';

/** What nearly every screen needs at once, so it is loaded before any of them shows. */
export type Identity = { profile: User; actor: Actor; organizations: Organization[] };

type SessionState = {
  phase: 'starting' | 'inOtherTab' | 'failed' | 'ready';
  failure: unknown;
  services: Services | null;
  /** False from the moment of signing out. The fields below stay, for screens that are on their way out. */
  signedIn: boolean;
  /** The server no longer takes the token. The data stays open, and syncs after the next sign-in. */
  expired: boolean;
  session: AppSession | null;
  account: Account | null;
  identity: Identity | null;
};

export const useSessionState = create<SessionState>(() => ({
  phase: 'starting',
  failure: null,
  services: null,
  signedIn: false,
  expired: false,
  session: null,
  account: null,
  identity: null,
}));

/** For code that runs without a screen, such as the location task. Waits until the app has started. */
export async function currentSession(): Promise<AppSession | null> {
  if (useSessionState.getState().phase === 'starting') {
    await new Promise<void>((started) => {
      const unsubscribe = useSessionState.subscribe(
        ({ phase }) => phase !== 'starting' && started(unsubscribe()),
      );
    });
  }
  const { signedIn, session } = useSessionState.getState();
  return signedIn ? session : null;
}
