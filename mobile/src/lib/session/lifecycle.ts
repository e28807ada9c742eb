import { ACCOUNT_DELETED, accountSchema, type Account, type SignedIn } from '@bringsel/core';
import type { Services } from '../../services';
import { reportFault } from '../crash-reports';
import { randomId } from '../ids';
import { usePreferences } from '../preferences';
import { queryClient, refreshLocalQueries } from '../query-client';
import { holdsLost } from '../sync/restore';
import { countUnsent } from '../sync/unsent';
import type { AppSession } from './app-session';
import { storeLogin } from './chosen-server';
import { deviceFeatures } from './device-features';
import { followIdentity, loadIdentity, publishIdentity } from './identity';
import { keepInTouch } from './keep-in-touch';
import { loginVault } from './login-vault';
import { databaseName, openSession, type Login } from './open-session';
import { useSessionState } from './state';
import { claimStorage } from './storage-claim';

let stopsOfOpenSession: (() => unknown)[] = [];

/** Opens the last user's data, with or without a connection. `takeOver` asks another browser tab to let go of it. */
export async function startSessions(services: Services, { takeOver = false } = {}) {
  useSessionState.setState({ phase: 'starting', services });
  try {
    await usePreferences.persist.rehydrate();
    if (!(await claimStorage({ takeOver, beforeHandingOver: closeAccount }))) {
      return useSessionState.setState({ phase: 'inOtherTab' });
    }
    const login = await loginVault.read();
    if (login) await openAccount(JSON.parse(login));
    useSessionState.setState({ phase: 'ready' });
  } catch (failure) {
    reportFault(failure);
    useSessionState.setState({ phase: 'failed', failure });
  }
}

export const completeSignIn = async (signedIn: SignedIn) => openAccount(await storeLogin(signedIn));

/** Takes in the server's word on the account's address and password. */
export async function rememberAccount(account: Account) {
  const { session, signedIn } = useSessionState.getState();
  if (!signedIn || session?.userId !== account.id) return;
  useSessionState.setState({ account });
  await loginVault.write(
    JSON.stringify({ user: account, token: session.token, serverUrl: session.serverUrl } satisfies Login),
  );
}

export async function hasUnsentWork(session: AppSession): Promise<boolean> {
  const held = await Promise.all(deviceFeatures().map((feature) => feature.holdsUnsentWork?.(session)));
  return held.includes(true) || (await countUnsent(session.store)).total > 0 || holdsLost(session.store.sql);
}

/** The account's data leaves the device too, unless some of it is unsent: that waits for the same user's return. */
export async function signOut({ evenUnsent = false } = {}) {
  const session = useSessionState.getState().session!;
  const { services, serverUrl, token, storageId } = session;
  const erase = evenUnsent || !(await hasUnsentWork(session));
  await loginVault.clear();
  await closeAccount();
  // Offline, the token is gone from this device and lapses on the server by itself.
  if (!erasures.has(session))
    void services
      .createAuthApi(serverUrl)
      .signOut(token)
      .catch(() => {});
  if (!erase) return;
  await services.databaseFiles.remove(databaseName(storageId));
  for (const feature of deviceFeatures()) await feature.erase?.(session);
}

const erasures = new WeakMap<AppSession, Promise<void>>();

/** The device that asked hears of the deletion twice: in the reply and on the socket. */
export function eraseDeletedAccount(session: AppSession) {
  if (!erasures.has(session)) erasures.set(session, signOut({ evenUnsent: true }));
  return erasures.get(session)!;
}

async function openAccount(login: Login) {
  await closeAccount();
  const features = deviceFeatures();
  const services = useSessionState.getState().services!;
  const onSignedOut = () => {
    if (useSessionState.getState().session === session) useSessionState.setState({ expired: true });
  };
  const session = await openSession(login, { services, features, randomId, onSignedOut });
  const { store, realtime, api } = session;
  publishIdentity(await loadIdentity(store, login.user));
  useSessionState.setState({ session, account: login.user, signedIn: true, expired: false });

  const refreshAccount = async () =>
    rememberAccount(accountSchema.parse((await api.get('/api/account')).data));
  stopsOfOpenSession = [
    () => store.close(),
    store.refreshScreensWith(refreshLocalQueries),
    followIdentity(store, login.user),
    // If this fails, the next connection tries again.
    realtime.on('ready', () => refreshAccount().catch(() => {})),
    realtime.on(ACCOUNT_DELETED, () => eraseDeletedAccount(session).catch(reportFault)),
    keepInTouch(session),
    ...features.flatMap((feature) => feature.start?.(session) ?? []),
  ];
}

async function closeAccount() {
  useSessionState.setState({ signedIn: false });
  for (const stop of stopsOfOpenSession.splice(0).reverse()) await stop();
  queryClient.clear();
}
