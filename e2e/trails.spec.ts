import sharp from 'sharp';
import { renderSVG } from 'uqr';
import { lineThrough, MORNING, pointAt } from '../core/test/ground';
import { attachCamera } from './support/camera';
import { button, expect, readyOffline, test, text } from './support/fixtures';
import { drawnFeatures, expectDrawn, mapAtRest } from './support/map';
import { buyPremium, grantPremium } from './support/premium';
import { addTrack, expectFigure } from './support/tracks';
import { locatedAt, pressStart, pressStop, walk } from './support/walk';

const TRAIL = lineThrough(
  [
    [0, 0],
    [0, 150],
    [120, 150],
  ],
  MORNING,
);
const row = (page, name) => page.getByRole('button', { name });

async function expectNoLineDrawn(page) {
  await mapAtRest(page);
  const drawn = await drawnFeatures(page);
  expect(drawn.filter(({ overlay, geometryType }) => overlay && geometryType.includes('LineString'))).toEqual(
    [],
  );
}

test('comparing shows the overlay and the share within range @check-6', async ({ openApp, server }) => {
  const anna = await server.addUser();
  await grantPremium(server.context, anna.id);
  const worked = lineThrough(
    [
      [4, 0],
      [4, 50],
      [-40, 100],
      [120, 154],
    ],
    MORNING + 5_400_000,
  );
  await addTrack(server, anna, { name: 'Pond trail', role: 'runner' }, [TRAIL]);
  await addTrack(
    server,
    anna,
    { name: 'Bodo at the pond', role: 'dog', waypoints: [{ ...worked[2], mark: 'scentLost' }] },
    [worked],
  );
  await addTrack(server, anna, { name: 'Sydney', role: 'dog' }, [
    [pointAt(0, 0, { lat: -33.9, lon: 151.2 })],
  ]);
  const page = await openApp(anna, '/tracks');

  await button(page, 'Compare').click();
  await button(page, "Choose the runner's track").click();
  await page.getByRole('radio', { name: /Pond trail/ }).click();
  for (const figure of [
    'Within 20 m: 75%',
    'Avg. deviation: 13 m',
    'Max. deviation: 40 m',
    'Gap at finish: 4 m',
    'Trail age: 1 h 30 min',
  ]) {
    await expectFigure(page, figure);
  }
  for (const overlay of ['runner', 'dog-close', 'dog-off']) await expectDrawn(page, overlay);
  await expect(text(page, 'Scent lost')).toBeVisible();
  await page.getByRole('slider', { name: 'Replay' }).press('End');
  await expect(text(page, '4:45')).toBeVisible();

  await row(page, /Bodo at the pond/).click();
  await page.getByRole('radio', { name: /Sydney/ }).click();
  await expect(text(page, 'probably not of the same trail')).toBeVisible();
  await expectFigure(page, 'Trail age: Unknown');
  await expect(page.getByRole('main')).not.toContainText(/NaN|∞/);
});

test.describe(() => {
  test.use({ build: 'withStandIns' });

  test('a free user meets the paywall, and the comparison opens after the purchase @check-8', async ({
    openApp,
    server,
  }) => {
    const page = await openApp(await server.addUser(), '/tracks');
    await button(page, 'Compare').click();
    await expect(text(page, 'Bringsel Premium')).toBeVisible();
    await expect(button(page, "Choose the runner's track")).toBeHidden();
    await buyPremium(page);
    await expect(button(page, "Choose the runner's track")).toBeVisible();
  });
});

test('a trail sent blind shows only its start, and revealing it goes on the record', async ({
  openApp,
  server,
}) => {
  const [rita, hans] = [await server.addUser('Rita Runner'), await server.addUser('Hans Handler')];
  await server.addOrganization([
    [rita, 'admin'],
    [hans, 'member'],
  ]);
  const { id } = await addTrack(server, rita, { name: 'To the quarry', role: 'runner' }, [TRAIL]);
  const runner = await openApp(rita, `/tracks/${id}/hand-over`);
  await runner.getByRole('tab', { name: 'Teammate' }).click();
  await button(runner, 'Hans Handler').click();
  await button(runner, 'Send').click();
  await expect(text(runner, 'Sent to Hans Handler')).toBeVisible();

  const handler = await openApp(hans, '/tracks');
  await expect(row(handler, /Blind trail/)).not.toContainText(/quarry|270/);
  await row(handler, /Blind trail/).click();
  await expectFigure(handler, 'Runner: Rita Runner');
  await expectNoLineDrawn(handler);
  await expect(row(handler, /Export GPX/)).toBeHidden();

  await button(handler, 'Reveal early').click();
  await button(handler, 'Reveal the trail').click();
  await expectFigure(handler, 'Distance: 270 m');
  await expect(text(handler, 'Revealed early')).toBeVisible();
  await expect.poll(() => hans.pull('track')).toMatchObject([{ blind: 'revealedEarly' }]);
});

test('without reception, a trail is laid, scanned, worked blind and compared @blind-trail', async ({
  openApp,
  server,
}) => {
  test.slow();
  const [rita, hans] = [await server.addUser('Rita Runner'), await server.addUser('Hans Handler')];
  await grantPremium(server.context, hans.id);
  const runner = await openApp(rita, '/record', locatedAt(TRAIL[0]));
  const handler = await openApp(hans, '/compare', {
    ...locatedAt(TRAIL[0]),
    permissions: ['geolocation', 'camera'],
  });
  await expect(button(handler, "Choose the dog's track")).toBeVisible();
  for (const page of [runner, handler]) {
    await readyOffline(page);
    await page.context().setOffline(true);
  }
  await server.stop();

  await runner.getByRole('radio', { name: 'Runner' }).click();
  await pressStart(runner);
  await walk(runner, TRAIL);
  await pressStop(runner);
  await row(runner, /Hand .*over/).click();
  const code = await runner.getByRole('img', { name: 'QR code of the trail' }).screenshot();

  await button(handler, 'Back').click();
  const showToCamera = await attachCamera(handler);
  await button(handler, 'Scan trail').click();
  await showToCamera(await sharp(Buffer.from(renderSVG('Lunch menu', { border: 4 }))).toBuffer());
  await expect(text(handler, 'This QR code is not a Bringsel trail')).toBeVisible();
  await showToCamera(code);
  await expectFigure(handler, 'Runner: Rita Runner');

  await button(handler, 'Work this trail').click();
  await pressStart(handler);
  await expectNoLineDrawn(handler);
  await walk(
    handler,
    lineThrough([
      [0, 0],
      [8, 142],
      [120, 146],
    ]),
  );
  await button(handler, 'Find').click();
  await pressStop(handler);
  await row(handler, /compare/i).click();
  await expectFigure(handler, 'Within 20 m: 100%');
  await expectFigure(handler, 'Trail followed: 100%');
  await expect(text(handler, 'Worked blind')).toBeVisible();
  await expect(text(handler, /^Find$/)).toBeVisible();
  await expectDrawn(handler, 'runner');
});
