import { controlsOf, memberWith, OUT_OF_REACH, savedAlerts } from './support/alerts';
import { addCondition, pickEntry } from './support/conditions';
import { expect, test } from './support/fixtures';

test("a free user's sixth alert opens the upgrade sheet, and is saved only once another is paused", async ({
  app,
  page,
  server,
}) => {
  const { button, field, alerts } = controlsOf(page);
  const member = await memberWith(server, ...[1, 2, 3, 4, 5].map((n) => ({ ...OUT_OF_REACH, threshold: n * 10_000 })));
  await app.open('/alerts', { as: member });
  await expect(page.getByText('5 of 5 active')).toBeVisible();
  await button('Add alert').click();
  await button(/^Choose what to watch/).click();
  await page.getByRole('searchbox').fill('apple');
  await page.getByTestId('stock-AAPL').click();
  await field('Alert price').fill('9,000');
  await button('Save').click();

  await expect(button('Upgrade to Premium')).toBeVisible();
  expect(await savedAlerts(member)).toHaveLength(5);

  await button(/^Pause: .*50,000/).click();
  await expect(alerts).toHaveCount(6);
  expect((await savedAlerts(member)).slice(0, 2)).toMatchObject([
    { symbol: 'AAPL', threshold: 9000, state: 'active' },
    { threshold: 50_000, state: 'paused' },
  ]);

  const paused = page.getByRole('switch', { name: '50,000' });
  await paused.click();
  await expect(button('Upgrade to Premium')).toBeVisible();
  await button('Close').click();
  await expect(paused).not.toBeChecked();
});

test('a change of 80% is refused as it is typed, and nothing typed is lost', async ({ app, page, server }) => {
  const { button, radio, field, notice } = controlsOf(page);
  const change = field('Change from the previous close');
  await app.open('/alerts/new?symbol=0700.HK', { as: await server.signUp() });
  await field('Alert price').fill('777.5');
  await radio('Change %').click();
  await expect(change).toHaveValue('');

  await change.fill('80');
  await expect(notice('Enter a change between 0.1% and 50%')).toBeVisible();
  await expect(button('Save')).toBeDisabled();
  await change.fill('8');
  await expect(notice('Enter a change')).toBeHidden();
  await expect(button('Save')).toBeEnabled();

  await radio('Price').click();
  await expect(field('Alert price')).toHaveValue('777.5');
  await button('Back').click();
  await button('Keep editing').click();
  await button('-5%').click();
  await expect(radio('Falls to')).toBeChecked();
  await expect(page.getByText(/^-[45]\.\d\d% from the last price/)).toBeVisible();
});

test('an alert is paused, edited into each other kind with a rehearsal, resumed and deleted', async ({
  app,
  page,
  server,
}) => {
  const { button, radio, field, notice, alerts } = controlsOf(page);
  const member = await memberWith(server, { ...OUT_OF_REACH, note: 'Take profit' });
  await app.open('/alerts', { as: member });
  await expect(alerts).toContainText(/% to go.*Watching/);
  await alerts.getByRole('switch').click();
  await expect(alerts).toContainText('Paused');

  await alerts.getByText('Take profit').click();
  await radio('Indicator').click();
  await pickEntry(page, 'Indicator', 'MACD');
  await field('Fast period').fill('2.5');
  await expect(notice('A whole number')).toBeVisible();
  await expect(button('Save')).toBeDisabled();
  await field('Fast period').fill('8');
  await radio('Bullish').click();
  const { signals } = await member.data('get', '/indicators/macd/series?symbol=0700.HK&params=8,26,9&limit=501');
  const markers = signals.filter(({ direction }) => direction === 'up');
  await expect(page.getByTestId('rehearsal')).toContainText(`Would have fired ${markers.length} times`);
  await expect(page.getByTestId('track-record')).toContainText('Win rate');
  await field('Note').fill('');
  await button('Save').click();
  await expect(alerts).toContainText('MACD(8,26,9) on the daily chart gives a bullish signal');
  expect(await savedAlerts(member)).toMatchObject([{ state: 'paused', threshold: null, note: null }]);

  await alerts.getByText('MACD').click();
  await radio('Conditions').click();
  await button('Volume spike').click();
  await addCondition(page, { field: 'Close', op: 'Above', value: 'MA60', period: 'Day' });
  await page.getByTestId('condition').getByText('Close is above MA60').click();
  await field('Bars').fill('30');
  await button('Done').click();
  await button('Save').click();
  await alerts.getByRole('switch').click();
  await expect(page.getByText('1 of 5 active')).toBeVisible();
  await expect
    .poll(() => savedAlerts(member))
    .toMatchObject([
      {
        state: 'active',
        repeat: 'daily',
        conditions: [
          { field: 'volumeRatio', op: 'gt', value: 3, interval: '5m' },
          { field: 'close', op: 'gt', value: 'MA30', interval: 'day' },
        ],
      },
    ]);

  await alerts.getByText('MA30').click();
  await button('Delete alert').click();
  await button('Delete').click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  expect(await savedAlerts(member)).toEqual([]);
});
