import { button, expect, field } from './fixtures';

export async function signIn(page, { email, password }) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Starts and ends on the Dogs list. */
export async function addDog(page, name) {
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name })).toBeVisible();
}
