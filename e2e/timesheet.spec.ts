import { readFile } from 'node:fs/promises';
import { dayInZone, instantOfWallClock, shiftDay } from '@bringsel/core';
import { dutyTeam, startingWith } from './support/duty-team';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

test("a member logs hours, and an admin exports the team's @team", async ({ openApp, server }) => {
  const { mira, paul, orgId } = await dutyTeam(server);
  const sessionDay = shiftDay(dayInZone(Date.now(), 'Europe/Berlin'), -2);
  const start = instantOfWallClock(`${sessionDay}T18:00`, 'Europe/Berlin');
  const session = await mira.put('session', { orgId, title: 'Trümmerübung', start, end: start + 7_200_000 });
  await mira.put('attendance', { sessionId: session.id, userId: paul.id, present: true });

  const member = await openApp(paul, '/timesheet', { timezoneId: 'Pacific/Auckland' });
  await startingWith(member, 'Add 2 h').click();
  await expect(startingWith(member, 'Add 2 h')).toBeHidden();
  for (const typed of ['1.5', '1,5', '1:30']) {
    await button(member, 'Add hours').click();
    await field(member, 'Hours').fill(typed);
    await field(member, 'Date').fill('2025-03-30');
    await field(member, 'Notes').fill('=1+1');
    await button(member, 'Save').click();
    await expect(member.getByRole('dialog')).toBeHidden();
  }
  await expect(text(member, '30 Mar 2025 · 4 h 30 min')).toBeVisible();

  await button(member, 'Add hours').click();
  await field(member, 'Hours').fill('1:75');
  await button(member, 'Save').click();
  await expect(text(member, 'Enter hours such as 1.5 or 1:30')).toBeVisible();

  const admin = await openApp(mira, '/timesheet', { viewport: DESKTOP, timezoneId: 'America/Los_Angeles' });
  await admin.getByRole('tab', { name: 'Whole team' }).click();
  await admin.getByRole('radio', { name: 'All time' }).click();
  await button(admin, 'Hours by member').click();
  await startingWith(admin, 'Paul Şahin 6 h 30 min').click();
  const download = admin.waitForEvent('download');
  await button(admin, 'Export as CSV').click();
  expect((await readFile(await (await download).path(), 'utf8')).split('\r\n')).toEqual([
    '\ufeff"Date","Member","Category","Hours","Notes"',
    ...Array(3).fill(`"2025-03-30","Paul Şahin","Training","1.5","'=1+1"`),
    `"${sessionDay}","Paul Şahin","Training","2","Trümmerübung"`,
    '',
  ]);
});
