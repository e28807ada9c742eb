import { button, expect, field, readyOffline, test, text } from './support/fixtures';
import { addDog, signIn } from './support/steps';

test('a wrong password shows inline, and a code recovers it and leads on to the link', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const dog = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  const page = await openApp(null, `/dogs/${dog.id}`);

  await signIn(page, { ...anna, password: 'forgotten' });
  await expect(text(page, 'The address or password is wrong.')).toBeVisible();

  await button(page, 'Forgot password').click();
  await button(page, 'Send code').click();
  await field(page, 'New password').fill('a better password');
  await field(page, 'Code').fill(server.lastCodeFor(anna.email));
  await button(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: 'Kira' })).toBeVisible();
  expect(
    (await server.anonymous.post('/auth/sign-in', { email: anna.email, password: 'a better password' }))
      .status,
  ).toBe(200);
});

test('with the server gone, the app starts cold; unsent work outlasts a sign-out, unseen by the next user', async ({
  openApp,
  server,
}) => {
  const [anna, ben] = [await server.addUser(), await server.addUser('Ben Roth')];
  await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  const page = await openApp(anna, '/dogs');
  await expect(text(page, 'Kira')).toBeVisible();
  await readyOffline(page);

  await server.stop();
  await page.reload();
  await expect(text(page, 'Kira')).toBeVisible();
  await addDog(page, 'Bodo');
  await button(page, 'Sync is paused').click();
  await expect(page.getByRole('heading', { name: 'Waiting' })).toBeVisible();
  await expect(text(page, 'Bodo')).toBeVisible();

  await signOut(page, 'Some of your work has not reached the server.');
  await server.start();
  await signIn(page, ben);
  await page.getByRole('link', { name: 'Dogs' }).click();
  await expect(text(page, 'No dogs yet')).toBeVisible();

  await signOut(page, 'Everything is synced.');
  await signIn(page, anna);
  await expect.poll(() => anna.pull('dog')).toHaveLength(2);
  expect(await ben.pull('dog')).toEqual([]);
});

test('a second tab offers "Use here" and takes over what the first one saved', async ({
  openApp,
  server,
}) => {
  const first = await openApp(await server.addUser(), '/dogs');
  await first.context().route('**/api/sync', (route) => route.abort());
  await addDog(first, 'Kira');

  const second = await first.context().newPage();
  await second.goto('/dogs');
  await button(second, 'Use here').click();

  await expect(text(second, 'Kira')).toBeVisible();
  await expect(button(first, 'Use here')).toBeVisible();
});

test('a new device does not claim that there are no dogs while they are on their way', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  const page = await openApp(null);
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.context().route('**/api/sync', (route) => answered.then(() => route.continue()));
  await signIn(page, anna);

  for (const tab of ['Home', 'Dogs']) {
    await page.getByRole('link', { name: tab }).click();
    // Long enough for the empty database to have answered.
    await page.waitForTimeout(2_000);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await expect(text(page, 'No dogs yet')).toBeHidden();
  }
  answer();
  await expect(text(page, 'Kira')).toBeVisible();
});

async function signOut(page, warning) {
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(text(page, warning)).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
}
