import { addCondition } from './support/conditions';
import { expect, test } from './support/fixtures';

const CROSS = { field: 'close', op: 'crossUp', value: 'MA20', interval: 'day' };
const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const hitsOn = (page) => page.getByTestId('hits').getByTestId(/^stock-/);

test('a free user finds the dual-trend results blurred, with an offer to subscribe', async ({ app, page, server }) => {
  await app.open('/screens', { as: await server.signUp() });
  await page.getByTestId('screen-dual-trend').click();
  const blur = page.getByTestId('premium-blur');
  await expect(blur).toContainText(/[1-9]\d* stocks made the list/);
  await expect(hitsOn(page)).toHaveCount(0);
  await button(blur, 'Subscribe').click();
  await expect(page).toHaveURL(/\/plan$/);
});

test('every model has hits, which can be picked out and opened', async ({ app, page, server }) => {
  for (const market of ['HK', 'US']) {
    const models = (await server.guest.data('get', `/screens?market=${market}`)).flatMap((screen) => screen.models);
    expect(models.filter(({ hitCount }) => hitCount === 0).map(({ id }) => id)).toEqual(
      market === 'US' ? ['cbbc'] : [],
    );
  }
  const rebounds = await server.guest.data(
    'get',
    '/screens/abnormal-movement/results?market=US&model=oversold-rebound',
  );

  await app.open('/screens', { as: 'guest' });
  await page.getByRole('tab', { name: 'US', exact: true }).click();
  await page.getByTestId('screen-abnormal-movement').click();
  await page.getByRole('checkbox', { name: 'Oversold rebound' }).click();
  await expect(hitsOn(page)).toHaveCount(rebounds.length);
  await expect(hitsOn(page).first()).toContainText(rebounds[0].reason);
  await expect(page.getByText('not investment advice').filter({ visible: true })).toBeInViewport();
  await hitsOn(page).first().click();
  await expect(page).toHaveURL(new RegExp(`/stock/${rebounds[0].symbol}`));
});

test('a screen is built, run on Hong Kong and saved under Screens', async ({ app, page, server }) => {
  const user = await server.signUp();
  const expected = await user.data('post', '/screens/run', { market: 'HK', conditions: [CROSS], liquidOnly: true });
  await app.open('/screens', { as: user });
  await button(page, 'New strategy').click();
  await expect(button(page, 'Run')).toBeDisabled();
  await addCondition(page, { field: 'Close', op: 'Crosses up', value: 'MA20', period: 'Day' });
  await button(page, 'Run').click();
  await expect(hitsOn(page)).toHaveCount(expected.length);
  await expect(hitsOn(page).first()).toContainText(expected[0].reason);
  await expect(hitsOn(page).first()).toBeInViewport();

  await button(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Over the line');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByTestId('strategy')).toContainText('Over the line');
  await expect(page.getByTestId('track-record-line')).toBeVisible();
  expect(await user.data('get', '/strategies')).toMatchObject([
    { type: 'indicator', market: 'HK', conditions: [CROSS] },
  ]);
});

test('a saved strategy is edited and deleted', async ({ app, page, server }) => {
  const user = await server.signUp();
  const conditions = [{ field: 'pe', op: 'lt', value: 40, interval: 'day' }];
  await user.data('post', '/strategies', { name: 'Cheap', type: 'financial', market: 'HK', conditions });
  await app.open('/screens', { as: user });
  await page.getByTestId('strategy').click();
  await expect(hitsOn(page).first()).toContainText('.HK');

  await button(page, 'Edit strategy').click();
  await page.getByRole('radio', { name: 'Indicator' }).click();
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('condition')).toHaveCount(1);
  await page.getByRole('radio', { name: 'US', exact: true }).click();
  await button(page, 'Save').click();
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(hitsOn(page).first()).not.toContainText('.HK');

  await button(page, 'Edit strategy').click();
  await button(page, 'Delete strategy').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Build your own screen')).toBeVisible();
  expect(await user.data('get', '/strategies')).toEqual([]);
});

test('a guest runs a typed formula, once its mistake is mended', async ({ app, page }) => {
  await app.open('/screens/builder', { as: 'guest' });
  await page.getByRole('radio', { name: 'Custom' }).click();
  await button(page, 'Add condition').click();
  await page.getByText('Type a formula').click();
  const formula = page.getByRole('textbox', { name: 'Formula' });
  await formula.fill('C > NOPE(C,5)');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('NOPE');
  await formula.fill('C > MA(C,5)');
  await button(page, 'Done').click();
  await button(page, 'Run').click();
  await expect(hitsOn(page).first()).toBeVisible();
  await expect(button(page, 'Sign in to save')).toBeEnabled();
});
