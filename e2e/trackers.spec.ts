import { range } from 'es-toolkit';
import { PLANE } from '../core/test/receiver';
import { grantPremium } from '../server/src/billing/entitlements';
import { addMission } from '../server/test/missions';
import { reportFix } from '../server/test/network-tracker';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';
import { drawnFeatures, expectDrawn, mapAtRest, overlayData } from './support/map';
import { buyPremium } from './support/premium';
import { locatedAt, pressStart, pressStop } from './support/walk';

const at = PLANE.toLatLon;

async function pairForKira(page) {
  await field(page, 'Name').fill('Orange collar');
  await page.getByRole('dialog').getByRole('radio', { name: 'Kira' }).click();
  await button(page, 'Pair').click();
}

test("a network tracker's positions reach the command map and the saved track @tracker", async ({
  openApp,
  server,
}) => {
  const [mira, anna] = [await server.addUser('Mira Novak'), await server.addUser()];
  await grantPremium(server.context, anna.id);
  const { mission, organization, assign } = await addMission(server, { commander: mira, team: [anna] });
  const kira = await anna.put('dog', { ownerUserId: anna.id, orgId: organization.id, name: 'Kira' });
  await assign('North', [anna], { dogId: kira.id, areaPolygon: [at(-50, -50), at(450, -50), at(450, 100)] });

  const page = await openApp(anna, '/settings', locatedAt(at(0, 0)));
  await page.getByRole('button', { name: 'GPS trackers' }).click();
  await page.getByRole('button', { name: 'Network tracker' }).click();
  await pairForKira(page);
  await expect(text(page, `${server.url}/api/trackers/positions`)).toBeVisible();
  await expect(text(page, 'Waiting for first position')).toBeVisible();
  const secret = await text(page, /^[0-9a-f]{24}$/).innerText();
  const report = (position) => reportFix(server, secret, { ...position, t: Date.now() }, { batt: 64 });
  await report(at(-300, 0));
  await expect(text(page, /^Last position/)).toBeVisible();

  await page.goto(`/missions/${mission.id}`);
  await mapAtRest(page);
  await button(page, 'Start searching').click();
  await expect.poll(() => anna.pull('track')).toMatchObject([{ dogId: kira.id }, { dogId: kira.id }]);
  await expect.poll(() => anna.pull('positionSharing')).toHaveLength(1);
  const commander = await openApp(mira, `/missions/${mission.id}/map`, { viewport: DESKTOP });
  await expect(commander.getByRole('button', { name: 'North' }).first()).toBeVisible();
  const run = range(11).map((step) => at(step * 40, (step % 2) * 30));
  for (const position of run) await report(position);
  await expect(button(commander, 'Kira')).toBeVisible();
  await expect
    .poll(() => drawnFeatures(commander))
    .toContainEqual(expect.objectContaining({ overlay: expect.stringMatching(/^dog-/) }));
  await commander.close();

  await button(page, 'Recording').click();
  await expect(text(page, /^39\d\sm · E 90°$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Battery 64%' })).toBeVisible();
  await expectDrawn(page, 'tracker');
  await pressStop(page);

  const dogTrack = async () => (await anna.pull('track')).find(({ role }) => role === 'dog');
  await expect
    .poll(dogTrack)
    .toMatchObject({ status: 'finished', source: 'tracker', pointCount: run.length });
  const { id } = await dogTrack();
  expect(await anna.pull('track')).toContainEqual(
    expect.objectContaining({ role: 'handler', partnerTrackId: id }),
  );
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^North · / })
    .first()
    .click();
  await expectDrawn(page, id);
  expect((await overlayData(page, id)).features[0].geometry.coordinates).toEqual([
    run.map(({ lat, lon }) => [expect.closeTo(lon, 5), expect.closeTo(lat, 5)]),
  ]);
});

test.describe(() => {
  test.use({ build: 'withStandIns' });

  test('a free user buys Premium, pairs the simulated collar and records two tracks', async ({
    openApp,
    server,
  }) => {
    const anna = await server.addUser();
    await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
    const page = await openApp(anna, '/settings/trackers', locatedAt(at(0, 0)));
    await page.getByRole('button', { name: 'Bluetooth tracker' }).click();
    await buyPremium(page);
    await page.getByRole('button', { name: 'Simulated collar (NMEA)' }).click();
    await pairForKira(page);
    await expect(text(page, /^Last position/)).toBeVisible();

    await page.goto('/record');
    await expect(page.getByRole('radio', { name: 'Orange collar' })).toBeChecked();
    await pressStart(page);
    await expect(page.getByRole('group', { name: /^Distance: [1-9]\d/ })).toBeVisible();
    await pressStop(page);
    await expect
      .poll(async () => (await anna.pull('track')).map(({ source, status }) => `${source} ${status}`).sort())
      .toEqual(['phone finished', 'tracker finished']);

    await page.goto('/settings/trackers');
    await page.getByRole('button', { name: 'Orange collar' }).click();
    await button(page, 'Forget tracker').click();
    await button(page, 'Forget').click();
    await expect(text(page, 'No tracker paired')).toBeVisible();
  });
});
