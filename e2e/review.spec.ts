import { onGround } from '../dev/sample-map/ground';
import { saveTrackWithPoints } from '../server/src/tracks/chunks';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';
import { expectDrawn, overlayData } from './support/map';

const LAPTOP = { viewport: DESKTOP, locale: 'en-GB', timezoneId: 'Europe/Berlin' };
const at = (minute) => Date.parse('2026-11-06T23:30+01:00') + minute * 60_000;

/** An hour's walk across midnight, straight through the middle of a 400 m square. */
async function closedMission(server) {
  const [commander, ben] = [await server.addUser('Mira Novak'), await server.addUser('Ben Roth')];
  const organization = await server.addOrganization([[commander, 'commander', 'admin'], [ben]]);
  const missionId = await server.context.records.transact(commander.id, async (records) => {
    const mission = await records.save('mission', {
      orgId: organization.id,
      title: 'Night search',
      searchType: 'area',
      status: 'active',
      commanderId: commander.id,
      createdAt: at(-20),
    });
    const { id: missionId } = mission;
    const areaPolygon = [onGround(0, 0), onGround(400, 0), onGround(400, 400), onGround(0, 400)];
    const north = await records.save('assignment', {
      missionId,
      name: 'North',
      searchType: 'area',
      areaPolygon,
      memberIds: [ben.id],
      createdAt: at(-5),
    });
    const points = Array.from({ length: 61 }, (_, minute) => ({
      ...onGround(minute * 10 - 100, 200),
      t: at(minute),
      ele: null,
      acc: 5,
    }));
    const owned = { ownerId: ben.id, role: 'handler' };
    const track = await saveTrackWithPoints(records, { ...owned, name: 'Walk', source: 'phone' }, [points]);
    await records.save('checkIn', { missionId, userId: ben.id, inAt: at(-10), outAt: at(80) });
    await records.save('checkIn', { missionId, helperName: 'Uwe Lang', inAt: at(-10) });
    await records.save('missionTrack', {
      ...owned,
      missionId,
      assignmentId: north.id,
      trackId: track.id,
      origin: 'live',
      from: at(0),
      late: true,
    });
    const entry = { missionId, authorId: ben.id };
    await records.save('missionEvent', { ...entry, t: at(10), kind: 'note', text: 'Wind has turned' });
    await records.save('missionEvent', {
      ...entry,
      t: at(45),
      kind: 'clue',
      text: 'A <b>red</b> cap',
      ...onGround(350, 200),
      late: true,
    });
    await records.save('mission', { ...mission, status: 'closed', closedAt: at(90) });
    return missionId;
  });
  return { commander, ben, path: `/missions/${missionId}/review` };
}

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('the review measures each assignment at the sweep width that the commander sets', async ({
  openApp,
  server,
}) => {
  const { commander, ben, path } = await closedMission(server);
  const page = await openApp(commander, path, LAPTOP);
  const north = page.getByRole('group', { name: 'North', exact: true });
  await expect(north).toContainText('12% covered at 50 m sweep width');
  await expect(north.getByRole('group', { name: 'Search time: 1 h' })).toBeVisible();
  await expect(north).toContainText('Handler · 598 m · 61 points');
  await expect(north).toContainText('Arrived late');
  await expectDrawn(page, 'gaps');
  expect((await overlayData(page, 'gaps')).features).toHaveLength(2);

  await page.getByRole('button', { name: 'Sweep width' }).click();
  await field(page, 'Width').fill('0');
  await button(page, 'Save').click();
  await expect(text(page, 'The sweep width must be between 1 and 500 m.')).toBeVisible();
  await field(page, 'Width').fill('94');
  await button(page, 'Save').click();
  await expect(north).toContainText('23% covered at 94 m sweep width');
  await expect.poll(() => ben.pull('missionSweep')).toMatchObject([{ sweepWidthM: 94 }]);
});

test('a member replays the night, adds a note and prints the report', async ({ openApp, server }) => {
  const { commander, ben, path } = await closedMission(server);
  const page = await openApp(ben, path, LAPTOP);
  await expect(text(page, '12% covered')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sweep width' })).toBeHidden();
  await expect(button(page, 'Clue')).toBeVisible();

  await openTab(page, 'Timeline');
  await expect(page.getByRole('region', { name: 'Review' })).toContainText(
    /Friday, 6 November 2026.*Wind has turned.*Saturday, 7 November 2026.*cap.*Arrived late/,
  );
  await text(page, 'Wind has turned').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Fri 23:40');
  await expect(button(page, 'Clue')).toBeHidden();
  await expect
    .poll(async () => (await overlayData(page, 'replay-positions'))?.features[0]?.geometry.coordinates[0])
    .toBeCloseTo(onGround(0, 200).lon, 4);

  await openTab(page, 'Notes');
  await button(page, 'Add review note').click();
  await field(page, 'Note').fill('Bring a second radio.');
  await button(page, 'Save').click();
  await expect.poll(() => commander.pull('reviewNote')).toMatchObject([{ text: 'Bring a second radio.' }]);

  await button(page, 'Print report').click();
  const report = page.frameLocator('[name=printout]');
  await expect(report.locator('img')).toHaveJSProperty('naturalWidth', 960, { timeout: 60_000 });
  for (const words of [
    '12% covered at 50 m sweep width',
    'Covered does not mean cleared.',
    '6 Nov 2026, 23:20 – 7 Nov 2026, 00:50',
    'Never checked out',
    'A <b>red</b> cap',
    'Bring a second radio.',
  ]) {
    await expect(report.locator('body')).toContainText(words);
  }
});
