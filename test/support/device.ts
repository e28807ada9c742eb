import { randomUUID } from 'node:crypto';
import { openSession } from '../../mobile/src/lib/session/open-session';
import { sqliteFiles } from './sqlite-files';

/**
 * The app's own store and sync engine under Node, signed in to a test server. It syncs only on `sync.syncNow()`.
 * `link.loses` is null, 'requests' or 'replies'.
 */
export async function openDevice(server, user, { features = [], now = Date.now, folder = undefined } = {}) {
  const link = { loses: null, signedOut: false };
  const session = await openSession(
    { user, token: user.token, serverUrl: server.url },
    {
      services: { databaseFiles: sqliteFiles(folder), now, connectRealtime: () => null },
      features,
      randomId: randomUUID,
      onSignedOut: () => (link.signedOut = true),
    },
  );
  const unless = (lost) => (message) =>
    link.loses === lost ? Promise.reject(new Error(`Lost ${lost}`)) : message;
  session.api.interceptors.request.use(unless('requests'));
  session.api.interceptors.response.use(unless('replies'));
  return Object.assign(session, {
    link,
    async close() {
      await session.sync.stop();
      await session.store.close();
    },
  });
}
