import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const answer = (page, name) => button(page.getByRole('dialog'), name).click();
const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('a cancelled or refused purchase stays free, and a paid one lifts the blur', async ({ app, page, server }) => {
  const member = await server.signUp();
  await app.open('/stock/0700.HK/diagnosis', { as: member });
  await button(page.getByTestId('premium-blur'), 'Subscribe').click();

  for (const ending of ['Cancel', 'Refuse the card']) {
    await button(page, /^Get Premium/).click();
    await answer(page, "Don't pay");
    await answer(page, ending);
  }
  await expect(page.getByText('The purchase was refused')).toBeVisible();
  expect((await member.data('get', '/me')).plan).toBe('free');

  await button(page, /^Get Premium/).click();
  await answer(page, 'Pay');
  await expect(page.getByTestId('score')).toBeVisible();
  await expect(page.getByTestId('premium-blur')).toHaveCount(0);
  const { premiumUntil } = await member.data('get', '/me');
  expect((Date.parse(premiumUntil) - server.clock.now()) / 86_400_000).toBeCloseTo(30);
});

for (const provider of ['Google', 'Apple']) {
  test(`${provider}’s pop-up signs in a new account`, async ({ app, page }) => {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    await app.open('/profile', { as: null });
    const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, `Continue with ${provider}`).click()]);
    await popup.getByLabel('E-mail').fill(email);
    await popup.getByLabel('Name').fill('Ka Ho 陳');
    await button(popup, 'Continue').click();

    await expect(page.getByText(email)).toBeVisible();
    await expect(page.getByText('Ka Ho 陳')).toBeVisible();
    await expect.poll(() => popup.isClosed()).toBe(true);
  });
}

test('a forgotten password is reset with the e-mailed code', async ({ app, page, server }) => {
  const member = await server.signUp();
  const mail = () => server.accounts.mails.find(({ to }) => to === member.user.email);
  await app.open('/profile', { as: null });
  await page.getByLabel('E-mail').fill(member.user.email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  await expect.poll(mail).toBeDefined();
  const [code] = /\d{8}/.exec(mail().text);

  await page.getByLabel('New password').fill('a newer password');
  for (const [typed, shown] of [
    ['123', 'Enter the 8 digits from the e-mail'],
    [code.replace(/\d/, (digit) => (Number(digit) + 1) % 10), 'That code is wrong or has expired.'],
    [code, 'Delete account'],
  ]) {
    await page.getByRole('textbox', { name: 'Code' }).fill(typed);
    await button(page, 'Set password and sign in').click();
    await expect(page.getByText(shown)).toBeVisible();
  }
  expect((await member.get('/me')).status).toBe(401);
});

test('Profile’s changes outlast a restart, and deletion leaves nothing on the phone', async ({ app, page, server }) => {
  const member = await server.signUp();
  await app.open('/profile', { as: member });
  await button(page, 'Change name').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' 陳大文 ');
  await answer(page, 'Save');
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await expect.poll(() => member.data('get', '/me')).toMatchObject({ displayName: '陳大文', locale: 'zh-Hant' });

  await page.reload();
  await expect(page.getByText('陳大文')).toBeVisible();
  expect(await storedOn(page)).toContain(member.user.id);
  await button(page, '刪除帳戶').click();
  await answer(page, '永久刪除');

  await expect(page.getByText('你的帳戶已刪除。')).toBeVisible();
  await expect(page).toHaveURL(/\/sign-in$/);
  expect((await member.get('/me')).status).toBe(401);
  await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`${member.user.id}|${member.user.email}|陳大文`));
  expect(await page.context().cookies()).toEqual([]);
});
