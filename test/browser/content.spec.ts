import { appIn, expect, test } from './support/fixtures';

const press = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

async function fillIn(page, fields) {
  for (const [name, text] of Object.entries(fields)) await page.getByRole('textbox', { name }).fill(text);
}

async function pickStock(page, symbol) {
  await page.getByRole('dialog').getByRole('searchbox').fill(symbol);
  await page.getByRole('dialog').getByTestId(`stock-${symbol}`).click();
}

test.use({ timezoneId: 'America/New_York' });

test("yesterday's briefing is marked pending, and a reader follows an editor's morning without reloading", async ({
  app,
  page,
  server,
  browser,
}) => {
  test.slow();
  const [reader, editor] = await Promise.all([server.signUp(), server.signUp({ editor: true })]);
  const desk = await browser.newPage();
  await Promise.all([app.open('/insights', { as: reader }), appIn(desk, server).open('/console', { as: editor })]);

  await test.step('the briefing', async () => {
    // It is still Monday on this phone, and before 9:10 on Tuesday in Hong Kong.
    await press(page, 'Research');
    await expect(page.getByText("Today's briefing is pending")).toBeVisible();
    await expect(page.getByText('It is due by 9:10 Hong Kong time.')).toBeVisible();
    for (const name of ['Mon 2 Nov', 'Market review', 'Trend outlook', 'Market news', 'Opportunities to watch']) {
      await expect(page.getByRole('heading', { name })).toBeVisible();
    }

    await press(desk, 'Write the next briefing');
    await expect(desk.getByText('Due by 9:10 Hong Kong time, Tue 3 Nov')).toBeVisible();
    await press(desk, 'Publish');
    await expect(desk.getByText('Fill this in')).toHaveCount(3);
    await fillIn(desk, { 'Trend outlook': 'A quiet open.' });
    await press(desk, 'Save draft');
    await press(desk, /3 Nov 2026 Draft/);
    await fillIn(desk, { 'Market news': 'No news.', 'Opportunities to watch': 'Banks.' });
    await press(desk, 'Publish');

    await expect(page.getByText('A quiet open.')).toBeVisible();
    await expect(page.getByText(/2026-11-02\s+Hang Seng Index closed at .+ led by/s)).toBeVisible();
    await expect(page.getByText("Today's briefing is pending")).toBeHidden();
    await press(desk, /3 Nov 2026 Published/);
    await press(desk, 'Hide');
    await expect(page.getByText("Today's briefing is pending")).toBeVisible();
  });

  await test.step('a hot topic', async () => {
    await press(page, 'Hot Topics', 'tab');
    await press(desk, 'Topics', 'tab');
    await press(desk, 'New topic');
    await fillIn(desk, { Title: 'Oil wakes up', Sector: 'Energy', 'Why it is moving': 'Supply is tight.' });
    await press(desk, 'Tag a stock');
    await pickStock(desk, '0883.HK');
    await press(desk, 'Publish');
    await expect(page.getByRole('article').first()).toHaveText(/Energy.*Oil wakes up.*Supply is tight.*0883\.HK.*\d%/);

    await press(desk, /Oil wakes up/);
    await press(desk, 'Delete');
    await press(desk.getByRole('dialog'), 'Delete');
    await expect(page.getByText('Oil wakes up')).toBeHidden();
  });

  await test.step('a report', async () => {
    await press(page, 'Reports', 'tab');
    await press(desk, 'Reports', 'tab');
    await press(desk, 'New report');
    await fillIn(desk, { Broker: 'A broker', Title: 'Services grow', 'Target price': '310.5', Summary: 'Steady.' });
    await press(desk, 'Stock: Choose');
    await pickStock(desk, 'AAPL');
    await press(desk, 'Buy', 'radio');
    await press(desk, 'Publish');
    await expect(page.getByRole('article').first()).toHaveText(
      /A broker.*Buy.*Target USD 310\.50.*Services grow.*Steady.*AAPL/,
    );
  });

  await test.step('a post', async () => {
    await press(page, 'Back');
    await press(desk, 'Posts', 'tab');
    await press(desk, 'New post');
    await fillIn(desk, { 'Author handle': '@harbour', Text: 'Buyers <b>are</b> back.' });
    await press(desk, 'Publish');
    await expect(page.getByRole('article').first()).toHaveText(/@harbour.*2 Nov.*Buyers <b>are<\/b> back\./);

    await press(desk, /^@harbour/);
    await press(desk, 'Hide');
    await expect(page.getByText('@harbour')).toBeHidden();
  });
  await desk.context().unrouteAll({ behavior: 'ignoreErrors' });
  await desk.close();
});

test('tags open Stock Detail, where only a Hong Kong stock has a queue of ten levels with seats', async ({
  app,
  page,
  server,
}) => {
  await app.open('/insights', { as: await server.signUp() });
  await press(page, 'NVDA NVIDIA');
  await expect(page.getByRole('button', { name: 'Diagnose' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Broker Queue' })).toBeHidden();
  await press(page, 'Back');

  await press(page, '0700.HK Tencent');
  await page.getByRole('button', { name: 'Broker Queue' }).click();
  for (const side of [/^bid-\d+$/, /^ask-\d+$/]) {
    await expect(page.getByTestId(side)).toHaveText(Array(10).fill(/\d\.\d\d.+99\d\dSample \w+/));
  }
});

test('the broker queue is live, and follows a seat', async ({ app, page, server }) => {
  // The simulation lays no book for its suspended stock.
  const symbol = '8993.HK';
  await app.open(`/stock/${symbol}/brokers`, { as: await server.signUp() });
  await expect(page.getByText('No orders are queued')).toBeVisible();

  await server.feed('seats', [{ id: '0042', name: 'Followed broker' }]);
  await server.feed('depth', [
    { symbol, side: 'bid', level: 1, price: 500, size: 1200, brokerIds: ['0042', '7777', '0042'] },
    { symbol, side: 'bid', level: 2, price: 499.8, size: 300 },
  ]);
  await expect(page.getByTestId('bid-2')).toHaveText(/499\.80.*300.*Seats not shown/);
  await page.getByTestId('bid-1').click();
  await press(page, /^0042/, 'radio');
  await expect(page.getByText('Matching orders: 2 bid, 0 ask')).toBeVisible();
  await expect(page.getByTestId('seat')).toHaveText(Array(2).fill('0042Followed broker'));
});
