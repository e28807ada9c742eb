import { revokePremium } from '../server/src/billing';
import { saveTrackWithPoints } from '../server/src/tracks/chunks';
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

test('closing the paywall does nothing, and Premium from elsewhere resumes the action', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const points = [0, 1].map((step) => ({ lat: 49.5 + step / 1e3, lon: 8.4, ele: null, t: null, acc: null }));
  const track = await server.context.records.transact(anna.id, (records) =>
    saveTrackWithPoints(records, { ownerId: anna.id, name: 'Walk', role: 'dog', source: 'gpx' }, [points]),
  );
  const page = await openApp(anna, `/tracks/${track.id}`);
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));

  await page.getByRole('button', { name: 'Export GPX' }).click();
  await expect(text(page, 'GPX export needs Premium')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Export GPX' }).click();
  await expect(button(page, 'Restore purchase')).toBeVisible();
  expect(downloads).toEqual([]);

  await grantPremium(server.context, anna.id);
  await expect.poll(() => downloads).toEqual(['Walk.gpx']);
  await expect(page.getByRole('dialog')).toBeHidden();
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
