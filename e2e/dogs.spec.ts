import sharp from 'sharp';
import { button, expect, field, test, text } from './support/fixtures';

test('a new user signs up and adds Kira to the empty list @check-1', async ({ openApp, server }) => {
  const page = await openApp(null);
  await button(page, 'Create account').click();
  await field(page, 'Your name').fill('Anna Weber');
  await field(page, 'E-mail address').fill(' Anna@Example.org ');
  await field(page, 'Password').fill('a long walk');
  await button(page, 'Create account').click();

  await expect(text(page, 'anna@example.org')).toBeVisible();
  await field(page, 'Code').fill(server.lastCodeFor('anna@example.org'));
  await button(page, 'Confirm').click();
  await expect(text(page, 'Confirm your address')).toBeHidden();

  await page.getByRole('link', { name: 'Dogs' }).click();
  await expect(text(page, 'No dogs yet')).toBeVisible();
  await button(page, 'Add your first dog').click();
  await field(page, 'Name').fill('Kira');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Kira/ })).toBeVisible();
});

test('a photo taken offline reaches another device', async ({ openApp, server }) => {
  const anna = await server.addUser();
  const page = await openApp(anna, '/dogs/new');
  await field(page, 'Name').fill('Kira');
  await page.context().setOffline(true);

  const buffer = await sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'peru' } })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles({ name: 'kira.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'On this device')).toBeVisible();

  await page.context().setOffline(false);
  const other = await openApp(anna, '/dogs');
  await expect(other.getByRole('button', { name: /Kira/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('leaving an edited form asks first, and deleting offers to retire', async ({ openApp, server }) => {
  const anna = await server.addUser();
  const dog = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  await anna.put('trainingRecord', {
    dogId: dog.id,
    handlerId: anna.id,
    date: 1,
    type: 'area',
    difficulty: 1,
    result: 'fail',
  });
  const page = await openApp(anna, `/dogs/${dog.id}`);

  await button(page, 'Edit dog').click();
  await field(page, 'Breed').fill('Malinois');
  await field(page, 'Notes').fill('Barks at the find.\n'.repeat(6));
  expect(await field(page, 'Notes').evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Malinois')).toBeVisible();

  await button(page, 'Delete dog').click();
  await expect(text(page, '1 entry in its record goes with it')).toBeVisible();
  await button(page, 'Retire instead').click();
  await expect.poll(() => anna.pull('dog')).toMatchObject([{ breed: 'Malinois', retired: true }]);

  await button(page, 'Delete dog').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No dogs yet')).toBeVisible();
  await expect.poll(() => anna.pull('trainingRecord')).toEqual([]);
});
