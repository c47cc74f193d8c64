import { chartIn, countCommits, hongKongDate, numbersIn, presetChart } from './support/chart';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

test('the chart pans, flings, zooms and loads older bars, and leaves a vertical drag to the page', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signUp();
  const dates = (await member.data('get', '/candles?symbol=8993.HK&limit=1000')).map(({ ts }) => hongKongDate(ts));
  await countCommits(page);
  // Suspended, so that no tick adds to the count of renders.
  await app.open('/stock/8993.HK', { as: member });
  const chart = await chartIn(page);
  const start = await chart.view();
  const barsBack = async () => dates.length - 1 - dates.indexOf((await chart.view()).to);
  expect(start.to).toBe(dates.at(-1));

  await test.step('180 points are 30 bars, less the slop, and React does not render the frames', async () => {
    const commits = await page.evaluate('commits');
    await chart.touch(
      [
        [
          [60, 150],
          [240, 150],
        ],
      ],
      { steps: 45 },
    );
    expect((await page.evaluate('commits')) - commits).toBeLessThan(20);
    await expect.poll(barsBack).toBeGreaterThanOrEqual(25);
    expect(await barsBack()).toBeLessThanOrEqual(30);
  });

  await test.step('a flick carries on, and the button leads back', async () => {
    await chart.touch(
      [
        [
          [60, 150],
          [180, 150],
        ],
      ],
      { rest: 0 },
    );
    await expect.poll(barsBack).toBeGreaterThan(50);
    await chart.press('Back to the latest bar');
    await expect.poll(chart.view).toEqual(start);
  });

  await test.step('a pinch keeps the bar between the fingers', async () => {
    const middle = ({ from, to }) => (dates.indexOf(from) + dates.indexOf(to)) / 2;
    await chart.touch([
      [
        [137, 150],
        [47, 150],
      ],
      [
        [197, 150],
        [287, 150],
      ],
    ]);
    await expect.poll(async () => (await chart.view()).count).toBeLessThan(start.count * 0.7);
    expect(Math.abs(middle(await chart.view()) - middle(start))).toBeLessThanOrEqual(2);
  });

  await test.step('the wheel zooms out, and older bars arrive without moving the view', async () => {
    const held = [];
    await page.route(/candles\?.*before=/, (route) => held.push(route), { times: 1 });
    await chart.canvas.hover();
    await page.mouse.wheel(0, 2000);
    await expect.poll(async () => (await chart.view()).count).toBeGreaterThan(200);
    await chart.drag([20, 150], [220, 150]);
    await chart.longPress([100, 150]);
    const under = await page.getByTestId('bar-time').textContent();
    await chart.press('Hide the crosshair');
    await Promise.all([page.waitForResponse(/series\?.*before=/), held[0].continue()]);
    await chart.longPress([100, 150]);
    await expect(page.getByTestId('bar-time')).toHaveText(under);
    await chart.drag([20, 200], [320, 200]);
    await expect.poll(async () => dates.indexOf((await chart.view()).from)).toBeLessThan(dates.length - 420);
  });

  await test.step('3 across and 60 up scrolls the page', async () => {
    await chart.press('Back to the latest bar');
    await expect.poll(barsBack).toBe(0);
    const { y } = await chart.canvas.boundingBox();
    await chart.drag([150, 200], [153, 140]);
    await expect.poll(async () => (await chart.canvas.boundingBox()).y).toBeLessThan(y - 20);
    expect(await barsBack()).toBe(0);
  });
});

test('the crosshair reads what the API gives, at a linked bar however old, and ticks move the last candle', async ({
  app,
  page,
  server,
}) => {
  const member = await server.signUp();
  const get = (path) => member.data('get', `${path}?symbol=0700.HK&limit=1000`);
  const candles = await get('/candles');
  await presetChart(page, { panels: ['macd', 'kdj'] });
  await app.open(`/stock/700.hk?interval=day&at=${candles[100].ts}`, { as: member });
  const chart = await chartIn(page);

  async function expectReadout(index) {
    for (const field of ['open', 'high', 'low', 'close']) {
      await expect(page.getByTestId(`bar-${field}`)).toHaveText(candles[index][field].toFixed(2));
    }
    for (const id of ['ma', 'macd', 'kdj']) {
      const values = Object.values((await get(`/indicators/${id}/series`)).plots).map((plot) => plot[index]);
      const shown = async () => numbersIn(await page.getByTestId(`legend-${id}`).innerText());
      await expect.poll(shown).toEqual(values.map((value) => expect.closeTo(value, 1.9)));
    }
  }

  await expect(page.getByTestId('bar-time')).toHaveText(hongKongDate(candles[100].ts));
  await expectReadout(100);
  await chart.press('Hide the crosshair');

  // The linked bar is at the middle of 336 points, and each is 6 wide. The finger ends in a lower pane.
  await chart.longPress([171, 100], [231, 400]);
  await expect(page.getByTestId('bar-time')).toHaveText(hongKongDate(candles[110].ts));
  await expectReadout(110);

  await chart.press('Back to the latest bar');
  await expect.poll(async () => (await chart.view()).to).toBe(hongKongDate(candles.at(-1).ts));
  await chart.longPress([330, 100]);
  await page.route(/\/api\/candles/, () => {});
  const [quote] = await member.data('get', '/quotes?symbols=0700.HK');
  const closeNow = () => page.getByTestId('bar-close').textContent();
  await expect(async () => {
    server.clock.advance(20_000);
    expect(await closeNow()).not.toBe(quote.last.toFixed(2));
  }).toPass({ timeout: 40_000, intervals: [1200] });
  await expect(async () => expect(await closeNow()).toBe(await page.getByTestId('last-price').textContent())).toPass();
});

test('a tick moves the price without rendering the screen or the chart', async ({ app, page, server }) => {
  await app.open('/stock/TSLA', { as: await server.signUp() });
  const chart = await chartIn(page);
  const price = page.getByTestId('last-price');
  // React gives an element a new props object whenever the component that holds it renders.
  const propsOf = (element) => element[Object.keys(element).find((key) => key.startsWith('__reactProps'))];
  const parts = [chart.canvas, page.getByRole('button', { name: 'Set Alert' })];
  const readProps = () => Promise.all(parts.map((part) => part.evaluateHandle(propsOf)));

  // A fetch that lands during the tick does render, so that tick is not the one judged.
  await expect(async () => {
    const before = await readProps();
    const shown = await price.innerText();
    await server.feed('quotes', [{ symbol: 'TSLA', ts: new Date(server.clock.now()), last: Number(shown) + 0.05 }]);
    await expect(price).not.toHaveText(shown);
    const kept = await page.evaluate(
      ([old, now]) => old.map((props, at) => props !== undefined && props === now[at]),
      [before, await readProps()],
    );
    expect(kept).toEqual([true, true]);
  }).toPass({ intervals: [1300], timeout: 60_000 });
});
