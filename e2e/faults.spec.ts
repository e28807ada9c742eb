import { TOKEN_IDLE_LIMIT_MS } from '../server/src/auth/tokens';
import { button, expect, field, readyOffline, test, text } from './support/fixtures';
import { addDog } from './support/steps';

test('a token that expires with changes queued loses none of them @faults', async ({ openApp, server }) => {
  const anna = await server.addUser();
  const page = await openApp(anna, '/dogs');
  await readyOffline(page);
  await server.stop();
  await addDog(page, 'Kira');

  server.clock.aheadMs = TOKEN_IDLE_LIMIT_MS + 1;
  await server.start();
  await page.reload();
  await addDog(page, 'Bodo');
  await page.getByRole('link', { name: 'Home' }).click();
  await expect(text(page, 'Your sign-in has ended')).toBeVisible();

  await button(page.getByRole('alert'), 'Sign in again').click();
  await button(page, 'Sign in later').click();
  await button(page.getByRole('alert'), 'Sign in again').click();
  await field(page, 'E-mail address').fill(anna.email);
  await field(page, 'Password').fill(anna.password);
  await button(page, 'Sign in').click();

  const namesOnServer = async () =>
    (await server.context.records.reader().find('dog', {})).map(({ name }) => name).sort();
  await expect.poll(namesOnServer).toEqual(['Bodo', 'Kira']);
});
