import { appendFile, cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/seed/logins';
import { startTestServer } from '../server/test/test-server';
import { BUILDS, button, expect, field, readyOffline, test, text } from './support/fixtures';

test('a new version reaches an open tab, which keeps its form and its unsent work', async ({
  openApp,
  server,
  build,
}) => {
  const webAppFolder = await mkdtemp(join(tmpdir(), 'bringsel-web-'));
  await cp(BUILDS[build], webAppFolder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const host = await startTestServer({ beside: server, services: { webAppFolder } });
  const anna = await server.addUser();
  const page = await openApp(anna, '/dogs', { server: host });
  await readyOffline(page);
  await page.context().route('**/api/sync', (route) => route.abort());
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill('Kira');

  await appendFile(join(webAppFolder, 'sw.js'), '\n// The next version');
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(text(page, 'A new version is ready.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Kira' })).toBeVisible();

  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  await expect(page.getByRole('button', { name: 'Kira' })).toBeVisible();
  await expect(text(page, 'A new version is ready.')).toBeHidden();
  await page.context().unroute('**/api/sync');
  await expect.poll(() => anna.pull('dog')).toHaveLength(1);

  await host.destroy();
  await rm(webAppFolder, { recursive: true });
});

async function scriptsIn(folder) {
  const files = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith('.js'));
  return (await Promise.all(files.map((file) => readFile(join(folder, file), 'utf8')))).join('\n');
}

test('the production web app and server hold nothing from dev/', async () => {
  const serverFolder = fileURLToPath(new URL('../server/dist', import.meta.url));
  const [withStandIns, ...shipped] = await Promise.all(
    [BUILDS.withStandIns, BUILDS.production, serverFolder].map(scriptsIn),
  );
  const standIns = ['Sandbox store', 'Simulated collar'];
  const found = (scripts, marks) => marks.filter((mark) => scripts.includes(mark));

  expect(found(withStandIns, standIns)).toEqual(standIns);
  for (const scripts of shipped) {
    expect(found(scripts, [...standIns, TEST_PASSWORD, TEST_LOGINS.handler.email])).toEqual([]);
  }
  const { sources } = JSON.parse(await readFile(join(serverFolder, 'main.js.map'), 'utf8'));
  expect(sources).toContain('../src/app.ts');
  expect(sources.filter((source) => /(^|\/)(dev|test)\//.test(source))).toEqual([]);
});
