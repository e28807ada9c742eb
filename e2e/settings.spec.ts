import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { issueToken } from '../server/src/auth/tokens';
import { apiClient } from '../server/test/api-client';
import { button, expect, field, test, text } from './support/fixtures';

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

async function choose(page, setting, option) {
  await row(page, setting).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Whether any of the browser's files for this site, its SQLite databases among them, holds the words. */
const deviceHolds = (page, words) =>
  page.evaluate(async (wanted) => {
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === 'directory') entries.push(...(await Array.fromAsync(entry.values())));
      else if ((await (await entry.getFile()).text()).includes(wanted)) return true;
    }
    return false;
  }, words);

test('profile and display settings take effect at once, on every device', async ({ openApp, server }) => {
  const anna = await server.addUser();
  const page = await openApp(anna, '/settings');
  const other = await openApp(anna, '/settings');

  await row(page, 'Anna Weber').click();
  await field(page, 'Your name').fill('Anna Brandt');
  await field(page, 'Phone number').fill('call me');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a number such as')).toBeVisible();
  await field(page, 'Phone number').fill('+49 171 3920012');
  await button(page, 'Save').click();
  await expect(text(other, 'Anna Brandt')).toBeVisible();

  await choose(page, 'Units', 'Imperial');
  await choose(page, 'Coordinate format', 'MGRS');
  await choose(page, 'Theme', 'Night');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(232, 240, 243)');
  await choose(page, 'Language', 'Deutsch');
  await expect(other.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  expect(await anna.pull('user')).toMatchObject([{ units: 'imperial', coordFormat: 'MGRS', language: 'de' }]);
});

test('a user changes address and password, and signs a lost phone out', async ({ openApp, server }) => {
  const anna = await server.addUser();
  const lostPhone = apiClient(server.url, await issueToken(server.context, anna.id, 'Pixel 9'));
  const page = await openApp(anna, '/settings');

  await row(page, 'Signed-in devices').click();
  await button(page, 'Sign out Pixel 9').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(text(page, 'Pixel 9')).toBeHidden();
  expect((await lostPhone.get('/api/account')).status).toBe(401);
  await button(page, 'Back').click();

  await row(page, 'E-mail address').click();
  await field(page, 'New e-mail address').fill('Anna@Example.net');
  await field(page, 'Password').fill('a guess');
  await button(page, 'Send code').click();
  await expect(text(page, 'This is not your current password')).toBeVisible();
  await field(page, 'Password').fill(anna.password);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(server.lastCodeFor('anna@example.net'));
  await button(page, 'Confirm').click();
  await expect(row(page, 'E-mail address')).toContainText('anna@example.net');

  await row(page, 'Password').click();
  await field(page, 'Current password').fill(anna.password);
  await field(page, 'New password').fill('through the rain');
  await button(page, 'Save').click();
  await expect(text(page, 'Your password is saved')).toBeVisible();
  const signIn = { email: 'anna@example.net', password: 'through the rain' };
  expect((await server.anonymous.post('/auth/sign-in', signIn)).status).toBe(200);
});

test('the only admin hands over, downloads their data and deletes the account', async ({
  openApp,
  server,
}) => {
  const [anna, jonas] = [await server.addUser(), await server.addUser('Jonas Keller')];
  await server.addOrganization([[anna, 'admin'], [jonas]]);
  await anna.put('dog', { ownerUserId: anna.id, name: 'Kira vom Rheintal' });
  const page = await openApp(anna, '/settings/delete-account');
  await expect(text(page, 'You are the only admin of Rhine Valley K9')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await expect.poll(() => deviceHolds(page, 'Kira vom Rheintal')).toBe(true);

  const other = await openApp(anna, '/settings/delete-account');
  await expect(text(other, 'You are the only admin')).toBeVisible();
  const seat = (await anna.pull('membership')).find(({ userId }) => userId === jonas.id);
  await anna.put('membership', { ...seat, roles: ['admin'] });
  await expect(button(other, 'Delete my account')).toBeEnabled();

  const download = page.waitForEvent('download');
  await row(page, 'Download my data').click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(strFromU8(files['records/dog.json'])).toContain('Kira vom Rheintal');

  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  for (const device of [page, other]) {
    await expect(button(device, 'Create account')).toBeVisible();
    await expect(async () => expect(await deviceHolds(device, 'Kira vom Rheintal')).toBe(false)).toPass();
  }
  expect(await jonas.pull('user')).toHaveLength(1);
});
