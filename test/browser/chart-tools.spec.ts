import { chartIn, hongKongDate, numbersIn, presetChart } from './support/chart';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

test('indicators are found, tuned and remembered, and premium ones are blurred', async ({ app, page, server }) => {
  await app.open('/stock/AAPL', { as: await server.signUp() });
  const chart = await chartIn(page);
  await expect(page.getByRole('button', { name: 'Broker Queue' })).toHaveCount(0);
  for (const name of ['1m', '5m', '15m', '60m', 'Day', 'Week']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(chart.summary).toHaveAttribute('aria-label', new RegExp(`, ${name} chart`));
  }

  await page.getByRole('checkbox', { name: 'Trading King' }).click();
  await expect(page.getByTestId('premium-blur')).toBeVisible();
  await chart.press('Close');
  await page.getByRole('checkbox', { name: 'Three Channels' }).click();
  await chart.press('Indicators');
  await page.getByTestId('indicator-kdj').click();
  await page.getByRole('searchbox').fill('cci');
  await chart.press('Add CCI to favourites');
  await chart.press('CCI: guide and parameters');
  await page.getByRole('textbox', { name: 'Period' }).fill('0');
  await expect(page.getByRole('button', { name: 'Show on chart' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Period' }).fill('9');
  await chart.press('Show on chart');
  await expect(page.getByTestId('legend-cci')).toHaveText(/^CCI\(9\)-?\d/);

  await test.step('all of it is there after a restart with no network', async () => {
    const before = await chart.view();
    await expect
      .poll(() => page.evaluate(() => localStorage['tidebell.personal.answers'].includes('"params":"9"')))
      .toBe(true);
    await app.install();
    await page.context().setOffline(true);
    await page.reload();
    await expect(page.getByText(/Offline, as of/)).toBeVisible();
    await expect(page.getByTestId(/^legend-/)).toHaveText([/^Three Channels/, /^Volume/, /^KDJ/, /^CCI\(9\)-?\d/]);
    await expect.poll(chart.view).toEqual(before);
    await expect(page.getByRole('button', { name: 'Set Alert' })).toBeDisabled();
  });
});

// A suspended stock has no ticks, so its picture changes only by what the test does.
test('settings and drawings change the picture, and full screen shows more bars', async ({ app, page, server }) => {
  await app.open('/stock/8993.HK', { as: await server.signUp() });
  const chart = await chartIn(page);
  await expect(page.getByText('Suspended', { exact: true })).toBeVisible();
  const clip = await chart.canvas.boundingBox();
  const picture = async () => (await page.screenshot({ clip })).toString('base64');

  const controls = [
    ...[/^Signals/, /^Candle patterns/, /^Support/, /^Compare/].map((name) => page.getByRole('switch', { name })),
    ...['Log', 'Red up, green down', 'Line'].map((name) => page.getByRole('radio', { name, exact: true })),
  ];
  let shown = await picture();
  for (const control of controls) {
    const before = shown;
    await chart.press('Chart settings');
    await control.click();
    await chart.press('Close');
    await expect.poll(async () => (shown = await picture()) === before, String(control)).toBe(false);
  }
  await expect(page.getByTestId('legend-comparison')).toHaveText(/Hang Seng \d/);

  const saved = () => page.evaluate(() => JSON.parse(localStorage['tidebell.personal.drawings']).state['8993.HK']);
  await chart.press('Draw');
  await chart.press('Trend line');
  await chart.tap([80, 250]);
  await expect(page.getByText('Tap the second point')).toBeVisible();
  await chart.tap([200, 200]);
  await expect(page.getByRole('button', { name: 'Delete line' })).toBeVisible();
  const [{ spots }] = await saved();
  expect(spots[1].price).toBeGreaterThan(spots[0].price);
  await chart.drag([200, 200], [200, 100]);
  await expect.poll(async () => (await saved())[0].spots[1].price).toBeGreaterThan(spots[1].price);
  await chart.press('Done');
  await chart.press('Draw');
  await chart.press('Horizontal line');
  await chart.tap([250, 290]);
  await chart.press('Done');
  await chart.tap([280, 290]);
  await chart.press('Delete line');
  expect((await saved()).map((drawing) => drawing.spots.length)).toEqual([2]);
  await chart.press('Undo');
  expect(await saved()).toHaveLength(2);

  await chart.press('Full screen');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await chart.view()).count).toBeGreaterThan(120);
  await chart.press('Leave full screen');
  await expect(page.getByTestId('last-price')).toBeVisible();
});

test('an alert is set from the crosshair and dragged, and a marker explains itself', async ({ app, page, server }) => {
  const member = await server.signUp();
  const { signals } = await member.data('get', '/indicators/macd/series?symbol=0700.HK&limit=300');
  const signal = signals[2];
  await presetChart(page, { panels: [], patterns: false });
  await app.open(`/stock/0700.HK?interval=day&at=${signal.ts}&indicator=macd`, { as: member });
  const chart = await chartIn(page);
  await chart.press('Hide the crosshair');

  await chart.longPress([150, 170]);
  await chart.press('Alert at this price');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByTestId('alert-strip')).toBeVisible();
  const level = async () => (await member.data('get', '/alerts'))[0].threshold;
  const first = await level();
  const [high, low] = numbersIn(await chart.summary.getAttribute('aria-label')).slice(-2);
  expect(first).toBeGreaterThan(low);
  expect(first).toBeLessThan(high * 1.1);

  // The strip has taken some of the chart's height.
  await chart.drag([40, 150], [40, 90]);
  await expect.poll(level).toBeGreaterThan(first);
  await chart.press('Undo');
  await expect.poll(level).toBe(first);

  // Zoomed in on its bar, the marker is the only one in reach, at whatever height in the bottom panel.
  await chart.canvas.hover({ position: { x: 171, y: 60 } });
  await page.mouse.wheel(0, -2000);
  await expect.poll(async () => (await chart.view()).count).toBeLessThan(12);
  const { height } = await chart.canvas.boundingBox();
  const sheet = page.getByRole('dialog');
  let attempt = 0;
  await expect(async () => {
    await chart.tap([171, height - 40 - (attempt++ % 2) * 32]);
    await expect(sheet).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 20_000 });
  await expect(sheet).toContainText(`${signal.label}${hongKongDate(signal.ts)}`);
  const record = await member.data('get', `/track-record?symbol=0700.HK&indicatorId=macd&kind=${signal.kind}`);
  await expect(sheet.getByTestId('signal-samples')).toHaveText(String(record.signal.samples));
  await chart.press('Alert me next time');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect
    .poll(async () => (await member.data('get', '/alerts'))[0])
    .toMatchObject({ kind: 'indicatorReversal', indicatorId: 'macd', interval: 'day', direction: signal.direction });
});
