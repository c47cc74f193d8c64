import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { fillSignUp } from './support/sign-up';

const rows = (page) => page.getByTestId('watchlist').getByTestId(/^stock-/);
const row = (page, symbol) => page.getByTestId('watchlist').getByTestId(`stock-${symbol}`);

/** The symbols from top to bottom, as drawn. */
const order = (page) =>
  rows(page).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.dataset.testid.replace('stock-', '')),
  );

const savedOrder = async (account) => (await account.data('get', '/watchlist')).map((item) => item.symbol);

async function watcherOf(server, symbols) {
  const account = await server.signUp();
  for (const symbol of symbols) await account.data('post', '/watchlist', { symbol });
  return account;
}

async function drag(page, target, { x = 0, y = 0, holdMs = 0 }) {
  await target.hover();
  const box = await target.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await page.waitForTimeout(holdMs);
  await page.mouse.up();
}

test('a new account sees the empty prompt, and adds AAPL from Search', async ({ app, page }) => {
  await app.open('/', { as: null });
  await fillSignUp(page, `${randomUUID()}@example.com`);
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await expect(page.getByText('Add your first stock')).toBeVisible();

  await page.getByRole('button', { name: 'Search stocks' }).click();
  await page.getByRole('searchbox').fill('AAPL');
  await page.getByRole('button', { name: 'Add AAPL to watchlist' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row(page, 'AAPL')).toContainText(/AppleAAPL\D*\d+\.\d\d[+-]?\d+\.\d\d%/);

  const first = await row(page, 'AAPL').getByTestId('price-AAPL').textContent();
  await expect(row(page, 'AAPL').getByTestId('price-AAPL')).not.toHaveText(first, { timeout: 60_000 });
});

test('the third row, dragged to the top, is still there after a restart', async ({ app, page, server }) => {
  const account = await watcherOf(server, ['0700.HK', 'AAPL', 'NVDA']);
  await app.open('/watchlist', { as: account });
  // The grid ignores a touch until it has measured its rows and taken over their positions.
  await expect(
    page.getByTestId('watchlist').locator('[style*="position: absolute"]').getByTestId('drag-NVDA'),
  ).toBeVisible();
  await drag(page, page.getByTestId('drag-NVDA'), { y: -140, holdMs: 600 });
  await expect.poll(() => savedOrder(account)).toEqual(['NVDA', '0700.HK', 'AAPL']);

  await page.reload();
  await expect.poll(() => order(page)).toEqual(['NVDA', '0700.HK', 'AAPL']);
});

test('a swipe removes a row, and undo puts it back in its place', async ({ app, page, server }) => {
  const account = await watcherOf(server, ['0700.HK', 'AAPL', 'NVDA']);
  await app.open('/watchlist', { as: account });
  await drag(page, row(page, 'AAPL'), { x: -160 });
  await expect.poll(() => savedOrder(account)).toEqual(['0700.HK', 'NVDA']);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => savedOrder(account)).toEqual(['0700.HK', 'AAPL', 'NVDA']);
  await expect.poll(() => order(page)).toEqual(['0700.HK', 'AAPL', 'NVDA']);
  await expect(page).toHaveURL('/watchlist');
});

test('started offline, the watchlist shows its last quotes and their time', async ({ app, page, context, server }) => {
  const account = await watcherOf(server, ['0700.HK', 'AAPL']);
  await app.open('/watchlist', { as: account });
  await expect.poll(() => page.evaluate(() => localStorage['tidebell.personal.answers'] ?? '')).toContain('Tencent');

  await app.install();
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText(/^offline, as of .*\d\d:\d\d$/i)).toBeVisible();
  await expect(row(page, '0700.HK')).toContainText(/Tencent0700\.HK\d+\.\d\d[+-]?\d+\.\d\d%/);
  await expect(page.getByTestId('drag-AAPL')).toHaveCount(0);

  await account.data('post', '/watchlist', { symbol: 'NVDA' });
  await context.setOffline(false);
  await expect(row(page, 'NVDA')).toBeVisible();
  await expect(page.getByText(/as of/)).toHaveCount(0);
});
