import { button, DESKTOP, expect, field, test, text } from './support/fixtures';
import {
  choice,
  draftProgram,
  invite,
  join,
  mailedInvitation,
  openFromSidebar,
  row,
} from './support/team-steps';

test('an admin, a trainer and a member go from the invitation mail through team life @team', async ({
  openApp,
  server,
}) => {
  test.slow();
  const [lena, anna] = [await server.addUser('Lena Brandt'), await server.addUser('Anna Weber')];
  await anna.put('user', { id: anna.id, phone: '+49 171 3920010' });
  await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  const wide = { viewport: DESKTOP };
  const [admin, trainer, member] = [
    await openApp(lena, '/', wide),
    await openApp(null, '/', wide),
    await openApp(anna, '/', wide),
  ];

  await test.step('the admin founds the team and invites', async () => {
    await button(admin, 'Join or create a team').click();
    await row(admin, 'Create an organization').click();
    await field(admin, 'Name').fill('Black Forest K9');
    await button(admin, 'Create').click();
    await invite(admin, 'Jonas@Example.org', 'Trainer');
    await invite(admin, `"Weber, Anna" <${anna.email}>; wrong@example.org`);
  });

  await test.step("the trainer's link survives sign-up, and the member types her code", async () => {
    await trainer.goto((await mailedInvitation(server, 'jonas@example.org')).link);
    await expect(text(trainer, 'Lena Brandt invites you to join as Trainer')).toBeVisible();
    await button(trainer, 'Create an account').click();
    await field(trainer, 'Your name').fill('Jonas Keller');
    await field(trainer, 'Password').fill('a long walk');
    await button(trainer, 'Create account').click();
    await join(trainer, 'Trainer');

    await expect(member.getByRole('link', { name: 'Sessions' })).toBeHidden();
    await button(member, 'Join or create a team').click();
    await row(member, 'Join an organization').click();
    await field(member, 'Invitation code or link').fill(
      (await mailedInvitation(server, anna.email)).code.toLowerCase(),
    );
    await button(member, 'Continue').click();
    await join(member, 'Member');
  });

  await test.step('the admin revokes an invitation, and sees a dog once it is shared', async () => {
    await openFromSidebar(admin, 'Members');
    await row(admin, 'Invitations 1 person').click();
    await button(admin, 'Revoke').click();
    await button(admin.getByRole('dialog'), 'Revoke').click();
    await expect.poll(() => lena.pull('invitation')).toEqual([]);
    await button(admin, 'Back').click();

    await row(admin, 'Anna Weber').click();
    await expect(text(admin, '+49 171 3920010')).toBeVisible();
    await expect(text(admin, 'No dog is shared')).toBeVisible();
    await button(member, 'Share Kira').click();
    await button(member, 'Share').click();
    await expect(row(admin, 'Kira')).toBeVisible();
  });

  await test.step('a session is planned, answered, attended and logged', async () => {
    await row(trainer, 'Sessions').click();
    await button(trainer, 'Plan session').click();
    await field(trainer, 'Title').fill('Night search');
    await field(trainer, 'Position').fill('32U 461344 5481745');
    await button(trainer, 'Save').click();

    await openFromSidebar(member, 'Home');
    await button(member, 'Answer').click();
    await expect(text(member, '32U 461344 5481745')).toBeVisible();
    await choice(member, 'Attending').click();
    await expect(member.getByRole('checkbox', { name: 'Kira' })).toBeChecked();

    await trainer.getByRole('button', { name: 'Night search' }).click();
    await button(trainer, 'Edit session').click();
    await field(trainer, 'Start, date').fill(
      new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 10),
    );
    await button(trainer, 'Save').click();
    await button(trainer, 'Record attendance').click();
    await trainer.getByRole('checkbox', { name: 'Lena Brandt' }).click();
    await trainer.getByRole('checkbox', { name: 'Anna Weber Attending · Kira' }).click();
    await trainer.getByRole('checkbox', { name: 'Lena Brandt', checked: true }).click();
    await expect
      .poll(async () =>
        Object.fromEntries((await lena.pull('attendance')).map(({ userId, present }) => [userId, present])),
      )
      .toEqual({ [anna.id]: true, [lena.id]: false });
    await button(trainer, 'Done').click();

    await button(member, 'Log training').click();
    await choice(member, 'Rubble').click();
    await choice(member, 'Success').click();
    await button(member, 'Save').click();
  });

  await test.step('the trainer scores it and writes feedback, which is new until it is read', async () => {
    await row(trainer, 'Rubble Success Kira').click();
    await button(trainer, 'Give a score').click();
    await trainer.getByRole('textbox', { name: 'Score' }).fill('85');
    await button(trainer, 'Save').click();
    await button(trainer, 'Write feedback').click();
    await trainer.getByRole('textbox', { name: 'What went well' }).fill('Trust her nose.');
    await button(trainer, 'Save').click();

    await openFromSidebar(member, 'Home');
    await row(member, 'Jonas Keller · Kira Trust her nose').click();
    await expect(text(member, 'Score by Jonas Keller')).toBeVisible();
    await expect.poll(() => anna.pull('feedbackReceipt')).toHaveLength(1);
    await button(member, 'Back').click();
    await expect(text(member, 'New feedback')).toBeHidden();
  });

  await test.step('a dog is enrolled in a program and reaches a milestone', async () => {
    await openFromSidebar(trainer, 'Programs');
    await draftProgram(trainer, 'Area exam', ['Indicates without help', 'Mock exam']);
    await button(trainer, 'Save').click();
    await button(trainer, 'Enrol a dog').click();
    await row(trainer, 'Kira Anna Weber').click();
    await row(trainer, 'Kira 0 of 2').click();
    await trainer.getByRole('checkbox', { name: 'Indicates without help' }).click();

    await openFromSidebar(member, 'Programs');
    await row(member, 'Area exam').click();
    await row(member, 'Kira 1 of 2').click();
    await expect(text(member, /Reached on .+ · Jonas Keller/)).toBeVisible();
    await expect(member.getByRole('checkbox')).toHaveCount(0);
  });

  await test.step('the member fills in roster and timesheet, and reserves the van', async () => {
    await openFromSidebar(member, 'Roster');
    await button(member, 'Every Sunday').click();
    await openFromSidebar(admin, 'Roster');
    await expect(admin.getByRole('img', { name: 'Anna Weber: Available' })).toBeVisible();

    await openFromSidebar(member, 'Timesheet');
    await row(member, 'Add 2 h').click();
    await expect.poll(() => lena.pull('timeEntry')).toMatchObject([{ userId: anna.id, hours: 2 }]);

    await openFromSidebar(admin, 'Equipment');
    await button(admin, 'Add a vehicle or gear').click();
    await field(admin, 'Name').fill('Van');
    await button(admin, 'Save').click();
    await openFromSidebar(member, 'Equipment');
    await button(member, 'Reserve Van').click();
    await button(member, 'Save reservation').click();
    await expect(row(admin, 'Van')).toContainText('Anna Weber');
  });

  await test.step('a module that is off is hidden, and comes back whole', async () => {
    await openFromSidebar(admin, 'Team');
    await row(admin, 'Organization settings').click();
    await admin.getByRole('switch', { name: 'Equipment' }).click();
    await expect(member.getByRole('link', { name: 'Equipment' })).toHaveCount(0);
    await admin.getByRole('switch', { name: 'Equipment' }).click();
    await openFromSidebar(member, 'Equipment');
    await expect(row(member, 'Van')).toContainText('Anna Weber');
  });

  await test.step('a new role shows at once, and so does removal', async () => {
    await openFromSidebar(member, 'Team');
    await openFromSidebar(admin, 'Members');
    await row(admin, 'Anna Weber').click();
    await admin.getByRole('switch', { name: 'Commander' }).click();
    await expect(text(member, 'You: Commander')).toBeVisible();

    await button(admin, 'Remove from organization').click();
    await button(admin, 'Remove').click();
    await expect(text(member, 'You are not in a team yet')).toBeVisible();
    await expect(text(trainer, 'This is no longer here')).toBeVisible();
    await openFromSidebar(member, 'Training');
    await expect(row(member, 'Rubble Success Kira')).toBeVisible();
  });
});

test('someone in two organizations switches, leaves one and deletes the other', async ({
  openApp,
  server,
}) => {
  const [anna, lena] = [await server.addUser(), await server.addUser('Lena Brandt')];
  await server.addOrganization([[anna, 'admin'], [lena]], { name: 'Alpine Dogs' });
  await server.addOrganization([[lena, 'admin'], [anna]]);
  const page = await openApp(anna);
  const openTeam = () => page.getByRole('link', { name: 'Team', exact: true }).click();
  async function leave() {
    await openTeam();
    await button(page, 'Leave organization').click();
    await button(page, 'Leave').click();
  }

  await row(page, 'Alpine Dogs, switch').click();
  await page.getByRole('radio', { name: 'Rhine Valley K9' }).click();
  await leave();
  await expect(row(page, 'Alpine Dogs, switch')).toBeVisible();
  await expect.poll(() => anna.pull('organization')).toMatchObject([{ name: 'Alpine Dogs' }]);

  await leave();
  await expect(text(page, 'Make someone else an admin first')).toBeVisible();

  await row(page, 'Organization settings').click();
  await row(page, 'Time zone').click();
  await field(page, 'Search for a city').fill('zürich');
  await choice(page, 'Zurich, Europe').click();
  await expect.poll(() => anna.pull('organization')).toMatchObject([{ timeZone: 'Europe/Zurich' }]);

  await button(page, 'Delete organization').click();
  await expect(button(page, 'Delete for everyone')).toBeDisabled();
  await field(page, 'Type “Alpine Dogs” to confirm').fill('alpine dogs');
  await button(page, 'Delete for everyone').click();
  await expect(button(page, 'Join or create a team')).toBeVisible();
  expect(await lena.pull('organization')).toMatchObject([{ name: 'Rhine Valley K9' }]);
});

test('a German user finds and reads time zones by their German names', async ({ openApp, server }) => {
  const greta = await server.addUser();
  await greta.put('user', { id: greta.id, language: 'de' });
  const page = await openApp(greta, '/team/new', {
    locale: 'de-AT',
    timezoneId: 'Europe/Vienna',
  });
  await text(page, 'Wien, Europa').click();
  await field(page, 'Stadt suchen').fill('warschau');
  await choice(page, 'Warschau, Europa').click();
  await expect(row(page, 'Zeitzone')).toContainText('Warschau, Europa');
});

test('someone who signed up under another address confirms it on the invitation', async ({
  openApp,
  server,
}) => {
  const lena = await server.addUser('Lena Brandt');
  const team = await server.addOrganization([[lena, 'admin']]);
  await lena.post(`/api/organizations/${team.id}/invitations`, { emails: ['ben@work.example.org'] });
  const email = 'ben@example.org';
  const { body } = await server.anonymous.post('/auth/sign-up', {
    email,
    password: lena.password,
    displayName: 'Ben',
  });

  const page = await openApp(body.user, (await mailedInvitation(server, 'ben@work.example.org')).link);
  await button(page, 'Join').click();
  await expect(text(page, 'Confirm your own e-mail address first')).toBeVisible();
  await field(page, 'Code').fill(server.lastCodeFor(email));
  await button(page, 'Confirm').click();
  await expect(button(page, 'Confirm')).toBeHidden();
  await join(page, 'Member');
});

test('a mistyped address is named, and an expired link says what to do', async ({ openApp, server }) => {
  const lena = await server.addUser('Lena Brandt');
  await server.addOrganization([[lena, 'admin']]);
  const page = await openApp(lena, '/members/invite');
  await field(page, 'E-mail addresses').fill('ben@example.org, cara@example');
  await button(page, 'Send invitations').click();
  await expect(text(page, '“cara@example” is not an e-mail address')).toBeVisible();
  await field(page, 'E-mail addresses').fill('ben@example.org');
  await button(page, 'Send invitations').click();

  const { link } = await mailedInvitation(server, 'ben@example.org');
  server.clock.aheadMs = 15 * 86_400_000;
  await expect(text(await openApp(null, link), 'Ask an admin of the team to send it again')).toBeVisible();
});
