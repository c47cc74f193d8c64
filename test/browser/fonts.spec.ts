import { expect, test } from './support/fixtures';

test('the Chinese face is fetched only for Chinese, and no screen waits for it', async ({ app, page }) => {
  const held = [];
  await page.route(/NotoSansHK/, (route) => void held.push(route));
  await app.open('/', { as: null });
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  expect(held).toEqual([]);

  await page.getByRole('button', { name: '繁體中文' }).click();
  await expect.poll(() => held.length).toBe(2);
  held.length = 0;
  await page.reload();
  await expect(page.getByText('歡迎')).toHaveCSS('font-family', /^Inter/);

  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map((route) => route.fallback()));
  await expect(page.getByText('歡迎')).toHaveCSS('font-family', 'NotoSansHK_600SemiBold');
});
