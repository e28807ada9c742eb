import { haversineM } from '@bringsel/core';
import { GROUND_CENTER, onGround } from '../dev/sample-map/ground';
import { button, DESKTOP, expect, field, PHONE, test, text } from './support/fixtures';
import { pressMapAt } from './support/map';

async function plannedMission(server) {
  const commander = await server.addUser();
  const organization = await server.addOrganization([[commander, 'commander', 'admin']]);
  const mission = await commander.put('mission', {
    orgId: organization.id,
    title: 'Night search',
    searchType: 'area',
    commanderId: commander.id,
    lastKnownPoint: GROUND_CENTER,
    createdAt: Date.now(),
  });
  return { commander, path: `/missions/${mission.id}` };
}

test('a place is typed or picked on the map, and a mistyped one stops the form', async ({
  openApp,
  server,
}) => {
  const { commander, path } = await plannedMission(server);
  const page = await openApp(commander, `${path}/edit`, { viewport: PHONE });
  await field(page, 'Meeting point').fill('32U 461344');
  await button(page, 'Save').click();
  await expect(text(page, 'Coordinate not recognized')).toBeVisible();
  await expect(text(page, 'Check the marked fields above.')).toBeVisible();
  await field(page, 'Meeting point').fill('49,5° N 8,5° O');
  await expect(text(page, 'Read as decimal degrees: 49.50000, 8.50000')).toBeVisible();

  await button(page, 'Last known point: pick on the map').click();
  await pressMapAt(page, onGround(-100, 100));
  await button(page, 'Use this place').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => commander.pull('mission'))
    .toMatchObject([{ meetingPoint: { lat: 49.5, lon: 8.5 } }]);
  expect(haversineM((await commander.pull('mission'))[0].lastKnownPoint, onGround(-100, 100))).toBeLessThan(
    5,
  );
});

test("an assignment's area is drawn over its form, which keeps its draft", async ({ openApp, server }) => {
  const { commander, path } = await plannedMission(server);
  const page = await openApp(commander, `${path}/assignments/new`, { viewport: DESKTOP });
  await field(page, 'Name').fill('North');
  await button(page, 'Draw area').click();
  await pressMapAt(page, onGround(-40, 40));
  await pressMapAt(page, onGround(40, 40));
  await button(page, 'Map layers').click();
  await text(page, 'Take the map where there is no reception').click();
  await page.getByRole('button', { name: 'Import a map file' }).hover();
  await page.goBack();
  await field(page, 'Search a coordinate').fill('49.486, 8.466');
  await button(page, 'Add a corner here').click();
  await button(page, 'Finish').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => commander.pull('assignment'))
    .toMatchObject([{ name: 'North', areaPolygon: [{}, {}, { lat: 49.486, lon: 8.466 }] }]);
});
