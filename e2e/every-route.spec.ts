import { randomUUID } from 'node:crypto';
import { seedSampleTeam } from '../dev/seed';
import { issueToken } from '../server/src/auth/tokens';
import { apiClient } from '../server/test/api-client';
import { addressesOf, ROUTES } from '../test/support/routes';
import { seriousViolations } from './support/axe';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

const SETTINGS = [
  {
    name: 'on a small phone by day',
    role: 'handler',
    viewport: { width: 360, height: 740 },
    colorScheme: 'light',
  },
  { name: 'on a wide screen at night', role: 'admin', viewport: DESKTOP, colorScheme: 'dark' },
];

async function faultsAt(page, address) {
  await page.evaluate((path) => {
    history.pushState({}, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((drawn) =>
      requestAnimationFrame(() => requestIdleCallback(drawn, { timeout: 2_000 })),
    );
  }, address);
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  return (await seriousViolations(page)).map((violation) => `${address}: ${violation}`);
}

for (const { name, role, ...options } of SETTINGS) {
  test(`axe finds nothing serious on any route ${name}`, async ({ openApp, server }) => {
    test.setTimeout(900_000);
    const user = (await seedSampleTeam(server.context))[role];
    const { records } = server.context;
    await records.transact(user.id, (writes) =>
      writes.save('tracker', { ownerId: user.id, name: 'Harness', kind: 'network' }),
    );
    const { pull } = apiClient(server.url, await issueToken(server.context, user.id));
    const list = (kind) => (kind === 'storedMap' ? [{ id: randomUUID() }] : pull(kind));
    const page = await openApp(user, '/', { reducedMotion: 'reduce', ...options });
    await expect(text(page, /Next session|Session under way/)).toBeVisible();

    const faults = [];
    for (const route of ROUTES) {
      for (const address of await addressesOf(route, user.id, list))
        faults.push(...(await faultsAt(page, address)));
    }
    faults.push(...(await faultsAt(await openApp(null, '/', options), '/')));
    expect(faults).toEqual([]);
  });
}

test('a new user signs in, adds a dog and logs training by keyboard alone', async ({ openApp, server }) => {
  const anna = await server.addUser();
  const page = await openApp(null, '/', { viewport: DESKTOP });
  async function reach(control, key = undefined) {
    await expect(control).toBeVisible();
    for (
      let presses = 0;
      !(await control.evaluate((element) => element === document.activeElement));
      presses++
    ) {
      expect(presses).toBeLessThan(80);
      await page.keyboard.press('Tab');
    }
    if (key) await page.keyboard.press(key);
  }
  const type = (label, words) => reach(field(page, label)).then(() => page.keyboard.insertText(words));

  await type('E-mail address', anna.email);
  await type('Password', anna.password);
  await page.keyboard.press('Enter');
  await reach(button(page, 'Add your first dog'), 'Enter');
  await type('Name', 'Kira');
  await reach(button(page, 'Save'), 'Enter');
  await reach(button(page, 'Log training'), 'Space');
  await reach(page.getByRole('radio', { name: 'Rubble' }), 'Space');
  await reach(button(page, 'Back'), 'Enter');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await reach(button(page, 'Save'), 'Enter');

  await expect.poll(() => anna.pull('trainingRecord')).toMatchObject([{ type: 'rubble' }]);
});
