import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/callers';
import { expect, test } from './support/fixtures';
import { fillSignUp } from './support/sign-up';

const MINUTE = 60_000;

function quotesReceivedBy(page) {
  const quotes = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      if (String(payload).startsWith('42["quote"')) quotes.push(JSON.parse(payload.slice(2))[1]);
    }),
  );
  return quotes;
}

test('a guest’s prices are 15 minutes old, and turn live on signing in', async ({ app, page, server }) => {
  const { user } = await server.signUp();
  const quotes = quotesReceivedBy(page);
  const newestAge = () => server.clock.now() - Math.max(...quotes.map((quote) => Date.parse(quote.ts)));

  await page.setViewportSize({ width: 360, height: 740 });
  await app.open('/', { as: null });
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Continue as guest' }).click();
  await expect(page.getByText('Prices are 15 minutes behind.')).toBeVisible();
  await expect(page.getByText('Source: Simulated data')).toBeVisible();
  await expect.poll(() => quotes.length).toBeGreaterThan(0);
  expect(newestAge()).toBeGreaterThanOrEqual(15 * MINUTE);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('price-HSI.IDX')).toBeVisible();
  await expect(page.getByText('Prices are 15 minutes behind.')).toHaveCount(0);
  await expect.poll(newestAge).toBeLessThan(MINUTE);
});

test('a sign-up whose answer never comes shows a spinner, tries once more and gets in', async ({ app, page }) => {
  const attempts = [];
  await page.route('**/api/auth/sign-up', async (route) => {
    const response = await route.fetch();
    attempts.push({ key: route.request().headers()['idempotency-key'], status: response.status() });
    if (attempts.length > 1) await route.fulfill({ response });
  });

  await app.open('/', { as: null });
  await fillSignUp(page, `${randomUUID()}@example.com`);
  await expect(page.getByRole('button', { name: 'Create account' }).getByRole('progressbar')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Markets' })).toBeVisible();
  expect(attempts).toEqual([
    { key: expect.any(String), status: 201 },
    { key: attempts[0].key, status: 409 },
  ]);
});

test('when the server ends the session, the app returns to Sign-in and forgets the user', async ({
  app,
  page,
  server,
}) => {
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  const account = await server.signUp();
  await account.data('post', '/watchlist', { symbol: 'NVDA' });
  await app.open('/watchlist', { as: account });
  await expect.poll(stored).toContain('NVDA');
  await page.getByRole('button', { name: 'Search', exact: true }).click();

  await account.data('delete', '/me');
  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(stored).not.toMatch(new RegExp(`NVDA|${account.user.email}`));

  await page.getByRole('button', { name: 'Continue as guest' }).click();
  await expect(page.getByRole('heading', { name: 'Markets' })).toBeVisible();
});
