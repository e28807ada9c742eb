import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MODULES } from '@bringsel/core';
import getPort from 'get-port';
import { throwawayDatabase } from '../../dev/database';
import { startMailCatcher } from '../../dev/mail-catcher';
import { sandboxStores } from '../../dev/sandbox-store/server';
import { buildServer } from '../src/app';
import { createAccount } from '../src/auth/accounts';
import { issueToken } from '../src/auth/tokens';
import { smtpMailer } from '../src/mail/smtp';
import { parseSettings } from '../src/settings';
import { apiClient } from './api-client';

export const PASSWORD = 'a long walk in the woods';

/**
 * The real server on a throwaway database, with real SMTP on loopback.
 * Pass `beside: otherServer` for a second one on the same database and data folder.
 */
export async function startTestServer({ environment = {}, services = {}, beside = undefined } = {}) {
  const database = beside ? null : await throwawayDatabase();
  const mails = beside?.mails ?? [];
  const mailCatcher = await startMailCatcher((mail) => mails.push(mail));
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const settings = parseSettings({
    DATABASE_URL: database?.url ?? beside.settings.DATABASE_URL,
    DATA_DIR: beside?.settings.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'bringsel-'))),
    SMTP_URL: mailCatcher.url,
    PORT: String(port),
    PUBLIC_URL: url,
    ...environment,
  });
  const clock = { aheadMs: 0 };
  let running = null;

  const server = {
    url,
    settings,
    clock,
    mails,
    mailCatcher,
    anonymous: apiClient(url),
    get context() {
      return running.context;
    },
    get app() {
      return running.app;
    },

    async start() {
      running = await buildServer(settings, {
        mailer: smtpMailer(settings),
        stores: sandboxStores(),
        now: () => Date.now() + clock.aheadMs,
        log: { level: 'error' },
        ...services,
      });
      await running.listen();
    },
    /** Stops answering and keeps the data. `start` brings it back at the same address. */
    async stop() {
      const closing = running?.close();
      running?.app.server.closeAllConnections();
      running = null;
      await closing;
    },
    async destroy() {
      await server.stop();
      await mailCatcher.close();
      await database?.drop();
      if (database) await rm(settings.DATA_DIR, { recursive: true, force: true });
    },

    lastMailTo: (address) => mails.findLast(({ to }) => to === address),
    lastCodeFor: (address) => server.lastMailTo(address)?.text.match(/\d{6}/)[0],

    /** A confirmed account with a signed-in API client. */
    async addUser(displayName = 'Anna Weber') {
      const email = `${randomUUID().slice(0, 8)}@example.org`;
      const id = await createAccount(server.context, {
        email,
        emailConfirmed: true,
        password: PASSWORD,
        displayName,
      });
      const token = await issueToken(server.context, id);
      return { id, email, password: PASSWORD, displayName, token, ...apiClient(url, token) };
    },

    /** `members` is a list of `[user, ...roles]`. */
    addOrganization: (members, fields = {}) =>
      server.context.records.transact(members[0][0].id, async (records) => {
        const organization = await records.save('organization', {
          name: 'Rhine Valley K9',
          timeZone: 'Europe/Berlin',
          modules: [...MODULES],
          createdAt: records.now,
          ...fields,
        });
        for (const [{ id }, ...roles] of members) {
          await records.save('membership', { orgId: organization.id, userId: id, roles, status: 'active' });
        }
        return organization;
      }),
  };
  await server.start();
  return server;
}
