import { PASSWORD } from '../../support/callers';

/** From Sign-in, opens the sign-up form, fills it and sends it. */
export async function fillSignUp(page, email) {
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  await page.getByRole('button', { name: 'Create a free account' }).click();
  await field('Name').fill('Test investor');
  await field('E-mail').fill(email);
  await field('Password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}
