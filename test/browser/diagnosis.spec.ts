import { expect, test } from './support/fixtures';

const TRENDS = { up: 'Up', flat: 'Flat', down: 'Down' };

const numberIn = async (locator) => parseFloat((await locator.innerText()).replaceAll(',', ''));

function hongKongDate(instant) {
  const part = (options) => new Date(instant).toLocaleDateString('en-US', { timeZone: 'Asia/Hong_Kong', ...options });
  return `${part({ day: 'numeric' })} ${part({ month: 'short' })} ${part({ year: 'numeric' })}`;
}

async function expectFreePart(page, { shortTrend, midTrend, strategyText }) {
  await expect(page.getByTestId('trend-short')).toHaveText(TRENDS[shortTrend]);
  await expect(page.getByTestId('trend-mid')).toHaveText(TRENDS[midTrend]);
  await expect(page.getByTestId('strategy')).toContainText(strategyText);
  await expect(page.getByText(/not investment advice/).filter({ visible: true })).toBeInViewport();
}

test('a subscriber sees the verdicts, score, backtest and disclaimer, and what lies behind them', async ({
  app,
  page,
  server,
}) => {
  const subscriber = await server.signUp({ premium: true });
  const diagnosis = await subscriber.data('get', '/diagnosis/0700.HK');
  await app.open('/stock/0700.HK', { as: subscriber });
  await page.getByRole('button', { name: 'Diagnose' }).click();

  await expectFreePart(page, diagnosis);
  await expect(page.getByTestId('score')).toHaveText(String(diagnosis.score));
  expect(await numberIn(page.getByTestId('glance-winRate'))).toBe(Math.round(diagnosis.winRate * 100));
  expect(await numberIn(page.getByTestId('glance-avgReturn'))).toBeCloseTo(diagnosis.avgReturn * 100, 2);
  expect(await numberIn(page.getByTestId('glance-samples'))).toBe(diagnosis.samples);

  await page.getByRole('tab', { name: 'Factors' }).click();
  for (const part of ['technical', 'capitalFlow', 'fundamental']) {
    await expect(page.getByTestId(`part-${part}`)).toHaveText(String(diagnosis[part]));
  }
  const factor = page.getByText(diagnosis.factors.find(({ group }) => group === 'fundamental').name, { exact: true });
  await expect(factor).toBeHidden();
  await page.getByRole('button', { name: /Fundamental/ }).click();
  await expect(factor).toBeVisible();

  const { outOfSample } = await subscriber.data('get', '/report-card?market=HK');
  await page.getByRole('tab', { name: 'Report card' }).click();
  await expect(page.getByTestId('report-outOfSample')).toContainText(outOfSample.short.rankCorrelation.toFixed(3));
  await page.getByText('After 20 days').click();
  await expect(page.getByTestId('report-outOfSample')).toContainText(outOfSample.mid.rankCorrelation.toFixed(3));
  await expect(page.getByTestId('report-issued')).toContainText('No results yet');
});

test('a case of the backtest opens the chart at its date', async ({ app, page, server }) => {
  const subscriber = await server.signUp({ premium: true });
  const { backtest } = await subscriber.data('get', '/diagnosis/0700.HK');
  await app.open('/stock/0700.HK/diagnosis', { as: subscriber });
  await page.getByRole('button', { name: /5 days after such a score/ }).click();
  expect(await numberIn(page.getByTestId('anyDay-samples'))).toBe(backtest.anyDay.samples);

  await page.getByRole('button', { name: 'Show more' }).click();
  await page.getByTestId('case').nth(19).click();
  await expect(page.getByTestId('bar-time')).toHaveText(hongKongDate(backtest.cases[19].signalTs));
});

test('a free user gets the verdicts beside a blur, and turns a level into an alert', async ({ app, page, server }) => {
  const member = await server.signUp();
  const summary = await member.data('get', '/diagnosis/0700.HK/summary');
  const { price, alertKind } = summary.strategy.invalidation;
  await app.open('/stock/0700.HK/diagnosis', { as: member });

  await expectFreePart(page, summary);
  await expect(page.getByTestId('premium-blur')).toContainText('Score and backtest');
  await expect(page.getByTestId('premium-blur')).not.toContainText(/\d/);
  await expect(page.getByTestId('score')).toHaveCount(0);

  const level = page.getByRole('button', { name: /^Wrong if/ });
  await level.click();
  await expect(page.getByLabel('Alert price')).toHaveValue(String(price));
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(level).toContainText('Alert on');
  expect(await member.data('get', '/alerts')).toMatchObject([{ symbol: '0700.HK', kind: alertKind, threshold: price }]);

  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page).toHaveURL(/\/plan$/);
});

test('a new listing is explained, and no score is offered for sale', async ({ app, page }) => {
  await app.open('/stock/8992.HK/diagnosis', { as: 'guest' });
  await expect(page.getByTestId('no-score')).toContainText('A score needs a year of trading');
  await expect(page.getByTestId('trend-short')).toHaveText('Too early');
  await expect(page.getByTestId('premium-blur')).toHaveCount(0);
});
