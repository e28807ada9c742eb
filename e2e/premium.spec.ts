import { revokePremium } from '../server/src/billing';
import { button, expect, readyOffline, test, text } from './support/fixtures';
import { buyPremium, grantPremium } from './support/premium';

test.describe('with the sandbox store', () => {
  test.use({ build: 'withStandIns' });

  test('the paywall stays open on a cancel or refusal, and a purchase outlasts the connection', async ({
    openApp,
    server,
  }) => {
    const page = await openApp(await server.addUser(), '/settings/subscription');
    await page.getByRole('radio', { name: /Monthly/ }).click();
    await button(page, 'Subscribe').click();
    await button(page, 'Cancel').click();
    await expect(text(page, 'You have not been charged')).toBeVisible();
    await button(page, 'Subscribe').click();
    await button(page, 'Decline the card').click();
    await expect(text(page, 'The store refused the purchase')).toBeVisible();
    await button(page, 'Restore purchase').click();
    await expect(text(page, 'No running subscription')).toBeVisible();

    await buyPremium(page);
    await expect(text(page, 'Monthly · Renews on')).toBeVisible();

    await readyOffline(page);
    await server.stop();
    await page.reload();
    await expect(text(page, 'You have Premium')).toBeVisible();
  });
});

test.describe('in the production web app', () => {
  test.use({ build: 'production' });

  test('the paywall points to the phone, and notices when Premium comes and goes', async ({
    openApp,
    server,
  }) => {
    const anna = await server.addUser();
    const page = await openApp(anna, '/settings/subscription');
    await expect(text(page, 'Subscribe on your phone')).toBeVisible();
    await expect(button(page, 'Subscribe')).toBeHidden();

    await grantPremium(server.context, anna.id);
    await expect(text(page, 'You have Premium')).toBeVisible();
    await revokePremium(server.context, anna.id);
    await expect(text(page, 'You are on the free tier')).toBeVisible();
  });
});
