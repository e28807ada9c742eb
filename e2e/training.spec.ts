import { readFile } from 'node:fs/promises';
import { writeGpx } from '@bringsel/core';
import dayjs from 'dayjs';
import { pointAt } from '../core/test/ground';
import { button, expect, field, readyOffline, test, text } from './support/fixtures';
import { chooseGpx } from './support/tracks';

const inDays = (days) => dayjs().add(days, 'day').format('YYYY-MM-DD');
const choice = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });
// The browser shares this process's calendar day.
const sameDay = { timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone };

async function handlerWithKira(server) {
  const anna = await server.addUser();
  return { anna, kira: await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' }) };
}

test('training is logged, filtered by dog, edited, deleted and brought back', async ({ openApp, server }) => {
  const { anna } = await handlerWithKira(server);
  await anna.put('dog', { ownerUserId: anna.id, name: 'Bodo' });
  const page = await openApp(anna, '/training');
  await choice(page, 'Dog', 'Kira').click();
  await button(page, 'Log training').click();

  await choice(page, 'Type', 'Rubble').click();
  await field(page, 'Score').fill('101');
  await button(page, 'Conditions and details').click();
  await field(page, 'Temperature').fill('-2,5');
  await field(page, 'Hides placed').fill('2');
  await field(page, 'Hides found').fill('1');
  await expect(choice(page, 'Result', 'Partial')).toBeChecked();
  await field(page, 'Hides found').fill('0');
  await field(page, 'Hides placed').fill('0');
  await expect(choice(page, 'Result', 'Success')).toBeChecked();
  await button(page, 'Save').click();
  await expect(text(page, 'At most 100.')).toBeVisible();
  await field(page, 'Score').fill('85');
  await button(page, 'Save').click();
  await expect
    .poll(() => anna.pull('trainingRecord'))
    .toMatchObject([
      {
        type: 'rubble',
        result: 'success',
        score: 85,
        assessorId: anna.id,
        temperatureC: -2.5,
        hidesPlaced: 0,
      },
    ]);

  await choice(page, 'Dog', 'Bodo').click();
  await expect(text(page, 'No training logged yet')).toBeVisible();
  await choice(page, 'Dog', 'All dogs').click();
  await page.getByRole('button', { name: /Rubble.*Kira/ }).click();
  await button(page, 'Edit training').click();
  await field(page, 'Notes').fill('Calm on the slabs');
  await button(page, 'Save').click();
  await expect(text(page, 'Calm on the slabs')).toBeVisible();

  await button(page, 'Delete training').click();
  await button(page, 'Undo').click();
  await expect(page.getByRole('button', { name: /Rubble.*85 points/ })).toBeVisible();
  await expect
    .poll(() => anna.pull('trainingRecord'))
    .toMatchObject([{ notes: 'Calm on the slabs', score: 85 }]);
});

test('a vaccination due in 7 days shows on Home, offline too, until its booster @check-10', async ({
  openApp,
  server,
}) => {
  const { anna, kira } = await handlerWithKira(server);
  const page = await openApp(anna, `/dogs/${kira.id}`, sameDay);
  await page.getByRole('button', { name: 'Vaccinations' }).click();
  await readyOffline(page);
  await server.stop();

  await button(page, 'Add vaccination').click();
  await field(page, 'Vaccine').fill('Rabies');
  await field(page, 'Given on').fill(inDays(-358));
  await field(page, 'Next due on').fill(inDays(-400));
  await button(page, 'Save').click();
  await expect(text(page, 'The due date cannot lie before the day it was given.')).toBeVisible();
  await field(page, 'Next due on').fill(inDays(7));
  await button(page, 'Save').click();
  await expect(text(page, 'Due soon')).toBeVisible();

  await page.goto('/');
  const reminder = page.getByRole('button', { name: /^Rabies vaccination Kira · In 7 days/ });
  await expect(reminder).toHaveCount(1);
  await reminder.click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `DTSTART;VALUE=DATE:${inDays(7).replaceAll('-', '')}`,
  );

  await button(page, 'Open vaccinations').click();
  await page.getByRole('button', { name: 'Rabies' }).click();
  await button(page, 'Add booster').click();
  await button(page.getByRole('dialog', { name: 'Add vaccination' }), 'Save').click();
  await expect(text(page, 'Up to date')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Nothing is due')).toBeVisible();
});

test("a logbook prints the chosen period, and users' text stays text in it", async ({ openApp, server }) => {
  const { anna, kira } = await handlerWithKira(server);
  const notes = '<img src=x onerror=alert(1)> & "so on"';
  const training = { handlerId: anna.id, dogId: kira.id, type: 'area', difficulty: 3, result: 'success' };
  await anna.put('trainingRecord', {
    ...training,
    date: Date.now() - 86_400_000,
    notes,
    score: 90,
    assessorId: anna.id,
  });
  await anna.put('trainingRecord', { ...training, date: Date.UTC(2020, 0, 1), notes: 'Long ago' });
  await anna.put('qualification', {
    ownerId: anna.id,
    dogId: kira.id,
    type: 'Area exam',
    issuedOn: inDays(-30),
  });
  const page = await openApp(anna, `/dogs/${kira.id}`);

  await expect(text(page, 'Latest score: 90')).toBeVisible();
  await page.getByRole('button', { name: 'Logbook' }).click();
  await button(page, 'Preview').click();
  await expect(text(page, notes)).toBeVisible();
  await button(page, 'Print or save as PDF').click();
  const printout = page.frameLocator('[name=printout]').locator('body');

  for (const words of ['Logbook of Kira', notes, '90 points (Anna Weber)', 'Area exam'])
    await expect(printout).toContainText(words);
  await expect(printout).not.toContainText('Long ago');
});

test('a training that is logged from an imported track ends in the log', async ({ openApp, server }) => {
  const { anna } = await handlerWithKira(server);
  const page = await openApp(anna, '/tracks');
  const gpx = writeGpx({
    tracks: [{ name: 'Mühle', segments: [[pointAt(0, 0), pointAt(0, 90)]] }],
    waypoints: [],
  });
  await chooseGpx(page, { name: 'old.gpx', mimeType: 'text/xml', buffer: Buffer.from(gpx, 'latin1') });
  await expect(text(page, 'not saved as UTF-8')).toBeVisible();
  await button(page, 'Import 1 track').click();
  await button(page, 'Log a new training').click();
  await field(page, 'Score').fill('70');
  await button(page, 'Save').click();

  await expect(page).toHaveURL('/training');
  await expect(page.getByRole('button', { name: /Kira.*70\spoints/ })).toBeVisible();
});
