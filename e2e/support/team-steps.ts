import { button, expect, field, text } from './fixtures';

/** A row's name goes on with its subtitle. */
export { startingWith as row } from './duty-team';

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });

/** Needs a wide window. */
export const openFromSidebar = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name, exact: true }).click();

export async function mailedInvitation(server, address) {
  const link = () => server.lastMailTo(address)?.text.match(/\S+\/invite\/(\S+)/);
  await expect.poll(link).toBeTruthy();
  return { link: link()[0], code: link()[1] };
}

/** Starts and ends on a screen with the Invite button. */
export async function invite(page, pasted, role = undefined) {
  await button(page, 'Invite members').click();
  await field(page, 'E-mail addresses').fill(pasted);
  if (role) await page.getByRole('checkbox', { name: role }).click();
  await button(page, 'Send invitations').click();
  await expect(field(page, 'E-mail addresses')).toBeHidden();
}

/** Starts on the Programs list, and ends in the filled form. */
export async function draftProgram(page, name, milestones) {
  await button(page, 'Add program').click();
  await field(page, 'Name').fill(name);
  for (const [index, title] of milestones.entries()) {
    await field(page, `Milestone ${index + 1}`).fill(title);
    await page.keyboard.press('Enter');
    await expect(field(page, `Milestone ${index + 2}`)).toBeFocused();
  }
}

export async function join(page, role) {
  await button(page, 'Join').click();
  await expect(text(page, `You: ${role}`)).toBeVisible();
}
