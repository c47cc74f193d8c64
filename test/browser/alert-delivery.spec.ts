import { randomUUID } from 'node:crypto';
import {
  closeNextBar,
  controlsOf,
  FIRES_AT_ONCE,
  memberWith,
  presetPushPermission,
  savedAlerts,
} from './support/alerts';
import { expect, test } from './support/fixtures';
import { fillSignUp } from './support/sign-up';

const FIRED = /0700\.HK traded at [\d.]+, at or above your level of 1\.00/;

test('a new investor finds a stock, sets an alert, and gets the push and the history entry', async ({
  app,
  page,
  server,
}) => {
  const { button, field, tab, notice, alerts, events } = controlsOf(page);
  const note = randomUUID();
  await app.open('/', { as: null });
  await fillSignUp(page, `${randomUUID()}@example.com`);
  await button('Search').click();
  await page.getByRole('searchbox').fill('700');
  await page.getByTestId('stock-0700.HK').filter({ visible: true }).click();
  await expect(page.getByTestId('chart-summary')).toBeAttached();

  await button('Set Alert').last().click();
  await field('Alert price').fill('1');
  await expect(page.getByText(/^Already true at/)).toBeVisible();
  await field('Note').fill(note);
  await button('Save').click();
  await expect(field('Alert price')).toBeHidden();

  closeNextBar(server);
  await expect(notice(FIRED)).toContainText(note);
  const pushes = () => server.pushes.filter((push) => push.body.includes(note));
  await expect.poll(pushes).toMatchObject([{ title: 'Tencent', devices: [{ platform: 'web' }] }]);

  await page.goBack();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await page.goBack();
  await tab('Alerts, 1 unread').click();
  await expect(alerts).toContainText('Triggered');
  await expect(alerts.getByRole('switch')).not.toBeChecked();

  await tab('History (1)').click();
  await expect(events).toContainText(FIRED);
  await expect(events).toContainText('Delivered');
  await expect(tab('Alerts')).toBeVisible();

  await events.click();
  const barTime = new Date(pushes()[0].data.ts).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Hong_Kong',
    timeStyle: 'short',
  });
  await expect(page.getByTestId('bar-time')).toContainText(barTime);
});

test('with notifications denied, an alert saves and reaches history, and a banner leads to the settings', async ({
  app,
  page,
  server,
}) => {
  const { button, field, tab, notice, alerts, events } = controlsOf(page);
  const banner = page.getByRole('status').filter({ hasText: 'Notifications are off' });
  const member = await server.signUp();
  await presetPushPermission(page, 'denied');
  await app.open('/alerts/new?symbol=0700.HK', { as: member });
  await field('Alert price').fill('1');
  await button('Save').click();

  await expect(banner).toBeVisible();
  expect(await savedAlerts(member)).toMatchObject([FIRES_AT_ONCE]);
  await tab(/^History/).click();
  closeNextBar(server);
  await expect(events).toContainText(FIRED);
  expect(await notice(FIRED).count()).toBe(0);
  await expect(events).toContainText('Not pushed');

  await tab('My alerts').click();
  await banner.getByRole('button', { name: 'Settings' }).click();
  await button('Allow').click();
  await expect(banner).toBeHidden();
  await alerts.getByRole('switch').click();
  await expect(alerts).toContainText('Watching');
  closeNextBar(server);
  await notice(FIRED).getByRole('button', { name: 'View' }).click();
  await expect(page).toHaveURL(/stock\/0700\.HK\?interval=1m&at=/);
});

test('offline, alerts show but cannot be changed, and an event missed meanwhile appears once', async ({
  app,
  page,
  server,
}) => {
  const { button, tab, notice, alerts, events } = controlsOf(page);
  const member = await memberWith(server, { symbol: 'AAPL', kind: 'priceBelow', threshold: 2 });
  await app.install();
  await app.open('/alerts', { as: member });
  await expect(button('Add alert')).toBeEnabled();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Price falls to 2.00'));

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Offline, as of/)).toBeVisible();
  await expect(button('Add alert')).toBeDisabled();
  await expect(alerts.getByRole('switch')).toBeDisabled();
  await alerts.getByText('Price falls to 2.00 or below').click();
  await expect(notice("can't be changed while you are offline")).toBeVisible();

  await member.data('post', '/alerts', FIRES_AT_ONCE);
  closeNextBar(server);
  await expect.poll(() => member.data('get', '/alert-events')).toHaveLength(1);
  await page.context().setOffline(false);
  await expect(alerts.filter({ hasText: 'Triggered' })).toBeVisible();
  await tab('History (1)').click();
  await expect(events).toHaveText([FIRED]);
});

test('a muted market still reaches history, and quiet hours are saved in local time', async ({ app, page, server }) => {
  const { button, radio, notice, events } = controlsOf(page);
  const member = await server.signUp();
  await app.open('/alerts?tab=history', { as: member });
  await button('Notification settings').click();
  await page.getByRole('switch', { name: 'Hong Kong' }).click();
  await page.getByRole('switch', { name: 'Silence pushes each day' }).click();
  await button(/^From: /).click();
  await radio('22:30').click();
  await expect
    .poll(() => member.data('get', '/notification-settings'))
    .toMatchObject({
      push: { HK: false, US: true, FUT: true },
      quietHours: { enabled: true, start: '22:30', timeZone: 'Asia/Hong_Kong' },
    });

  await button('Back').click();
  await member.data('post', '/alerts', { ...FIRES_AT_ONCE, overrideQuietHours: true });
  closeNextBar(server);
  await expect(events).toContainText('Not pushed: market muted');
  expect(await notice(FIRED).count()).toBe(0);
});
