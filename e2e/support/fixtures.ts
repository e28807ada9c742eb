import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { describeAccount } from '../../server/src/auth/accounts';
import { issueToken } from '../../server/src/auth/tokens';
import { startTestServer } from '../../server/test/test-server';

export { expect };
export { DESKTOP, PHONE } from './browser';

export const BUILDS = {
  production: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
  withStandIns: fileURLToPath(new URL('../../dev/dist', import.meta.url)),
};

/** The browser itself logs these when a test cuts the network or the service worker, or the server refuses. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to|net::ERR_|blocked by Playwright/;
/** And these on a machine with no graphics card. */
const GRAPHICS_NOISE = /software WebGL|GL Driver Message/;

const isComplaint = (message) =>
  ['error', 'warning'].includes(message.type()) &&
  ![NETWORK_NOISE, GRAPHICS_NOISE].some((noise) => noise.test(message.text()));

/** What a browser holds after the user has signed in on it. */
export async function signedInState(server, user) {
  const login = {
    token: await issueToken(server.context, user.id, 'Test browser'),
    user: await describeAccount(server.context, user.id),
    serverUrl: server.url,
  };
  const localStorage = [{ name: 'bringsel.login', value: JSON.stringify(login) }];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

export const test = base.extend({
  /** `test.use({ build: 'withStandIns' })` runs the dev entry, with its sandbox store and simulated tracker. */
  build: [process.env.E2E_BUILD ?? 'production', { option: true }],
  environment: [{}, { option: true }],

  /** Each test has its own server and database, so it may stop and start them. */
  server: async ({ build, environment }, use) => {
    const server = await startTestServer({ environment, services: { webAppFolder: BUILDS[build] } });
    await use(server);
    await server.destroy();
  },

  /** `openApp(user, path, contextOptions)` opens another browser, signed out if `user` is null. Its console must stay clean. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const problems = [];
    await use(async (user, path = '/', { server: host = server, ...options } = {}) => {
      const storageState = user ? await signedInState(host, user) : undefined;
      const context = await browser.newContext({ baseURL: host.url, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (error) => problems.push(error.error().stack));
      context.on('console', (message) => {
        if (isComplaint(message)) problems.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(problems).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Screens further down the stack stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();

/** Resolves once the app would load without the server. */
export const readyOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);
