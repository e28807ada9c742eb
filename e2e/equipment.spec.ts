import { wholeDayPeriod } from '@bringsel/core';
import { dutyTeam, startingWith } from './support/duty-team';
import { button, expect, field, test, text } from './support/fixtures';

async function reserve(page, firstDay, lastDay) {
  await field(page, 'First day').fill(firstDay);
  await field(page, 'Last day').fill(lastDay);
  await startingWith(page, 'Save').click();
}

test('a vehicle reserved for 1–3 June is refused for 2–4 June, in any time zone @check-11 @team', async ({
  openApp,
  server,
}) => {
  const { mira, anna } = await dutyTeam(server);
  const admin = await openApp(mira, '/equipment', { timezoneId: 'Pacific/Auckland' });
  await button(admin, 'Add a vehicle or gear').click();
  await field(admin, 'Name').fill('Van');
  await button(admin, 'Save').click();
  await button(admin, 'Reserve Van').click();
  await reserve(admin, '2060-06-01', '2060-06-03');
  await expect
    .poll(() => anna.pull('reservation'))
    .toMatchObject([
      { from: Date.parse('2060-06-01T00:00+02:00'), to: Date.parse('2060-06-04T00:00+02:00') },
    ]);

  const member = await openApp(anna, '/equipment', { timezoneId: 'America/Los_Angeles' });
  await field(member, 'Free from').fill('2060-06-03');
  await expect(startingWith(member, 'Van')).toContainText('Mira Novak');
  await expect(button(member, 'Reserve Van')).toBeHidden();
  await startingWith(member, 'Van').click();
  await button(member, 'Reserve').click();
  await reserve(member, '2060-06-02', '2060-06-04');
  await expect(
    text(member, 'Van is already reserved by Mira Novak: Tue 1 Jun 2060 – Thu 3 Jun 2060'),
  ).toBeVisible();

  await reserve(member, '2060-06-04', '2060-06-04');
  await expect.poll(() => mira.pull('reservation')).toHaveLength(2);

  await startingWith(admin, 'Van').click();
  await button(admin, 'Edit item').click();
  await admin.getByRole('radio', { name: 'In repair' }).click();
  await button(admin, 'Save').click();
  await expect(text(member, 'Van is in repair and cannot be reserved')).toBeVisible();
  await expect(button(member, 'Reserve')).toBeHidden();
});

test('a reservation made offline is pending, and its maker is told that it lost', async ({
  openApp,
  server,
}) => {
  const { mira, anna, paul, orgId } = await dutyTeam(server);
  const van = await mira.put('equipment', { orgId, name: 'Van', kind: 'vehicle' });
  const page = await openApp(anna, `/equipment/${van.id}`);
  await button(page, 'Reserve').click();
  await page.context().setOffline(true);
  await reserve(page, '2060-06-02', '2060-06-04');
  await expect(startingWith(page, 'Wed 2 Jun')).toContainText('Pending');

  await paul.put('reservation', {
    equipmentId: van.id,
    userId: paul.id,
    ...wholeDayPeriod('2060-06-01', '2060-06-03', 'Europe/Berlin'),
  });
  await button(page, 'Back').click();
  await page.context().setOffline(false);
  await expect(page.getByRole('dialog', { name: 'Your reservation was refused' })).toContainText(
    'Paul Şahin: Tue 1 Jun 2060',
  );

  await button(page, 'Find other days').click();
  await startingWith(page, 'Wed 2 Jun').click();
  await reserve(page, '2060-06-04', '2060-06-05');
  await expect.poll(() => mira.pull('reservation')).toHaveLength(2);
  await expect(text(page, 'refused')).toBeHidden();
});
