import type { SignedIn } from '@bringsel/core';
import { mapValues } from 'es-toolkit';
import { v5 as nameBasedUuid } from 'uuid';
import type { Services } from '../../services';
import { createApi } from '../api/client';
import { LocalStore } from '../db/store';
import { SyncEngine } from '../sync/engine';
import type { SendUpload } from '../sync/uploads';
import type { AppSession, DeviceFeature } from './app-session';

export type Login = SignedIn & { serverUrl: string };

type Surroundings = {
  services: Services;
  features: DeviceFeature[];
  randomId(): string;
  onSignedOut(): void;
};

export const databaseName = (storageId: string) => `${storageId}.db`;

/** Opens the account's database and its lines to the server. Nothing here needs a connection. */
export async function openSession(
  { user, token, serverUrl }: Login,
  { services, features, randomId, onSignedOut }: Surroundings,
): Promise<AppSession> {
  // The address is part of the name, so that another server cannot open this data by naming the same user.
  const storageId = nameBasedUuid(`${serverUrl}/${user.id}`, nameBasedUuid.URL);
  const driver = await services.databaseFiles.open(databaseName(storageId));
  const store = await LocalStore.open(
    driver,
    { userId: user.id, now: services.now, randomId },
    features,
  ).catch(async (error: unknown) => {
    await driver.close();
    throw error;
  });
  const api = createApi(serverUrl, { token, onSignedOut });
  const uploaders = mapValues(
    Object.fromEntries(features.flatMap((feature) => Object.entries(feature.uploaders ?? {}))),
    (send): SendUpload =>
      (upload, signal) =>
        send(session, upload, signal),
  );
  const sync = new SyncEngine(store, api, uploaders);
  const realtime = services.connectRealtime(serverUrl, token, onSignedOut);
  const session: AppSession = {
    userId: user.id,
    serverUrl,
    storageId,
    token,
    api,
    store,
    sync,
    realtime,
    services,
  };
  return session;
}
