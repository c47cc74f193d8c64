import { sessionCloseService } from '@tidebell/server/services/market/session-close.service';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { above, below, moves, newInvestor, turns, when } from '../support/alerts/investor';
import { newStage } from '../support/alerts/stage';
import { bar, candlesOf, quoteOf } from '../support/market';
import { startTestServer } from '../support/server';

let server, investor, stage, symbol, at, trade, wait;

beforeAll(async () => {
  server = await startTestServer({ now: '2026-01-01T00:00:00Z' });
});
afterAll(() => server.stop());
beforeEach(async () => {
  stage = await newStage(server);
  ({ symbol, at, trade, wait } = stage);
  investor = await newInvestor(server, { premium: true });
});

const closeIs = (op, value, interval = '1m') => ({ field: 'close', op, value, interval });

describe('price and change alerts', () => {
  test('fire on equality, by the high or low, and compare as decimals', async () => {
    const rises = await investor.arm(above(symbol, 172.37));
    const falls = await investor.arm(below(symbol, 170.1));
    await trade('Mon 10:00', [171, 172.36, 170.11, 171]);
    expect(await investor.events()).toEqual([]);

    await trade('Mon 10:01', [171, 172.3699951, 170.1000061, 171], [171, 180, 160, 171]);
    expect(await investor.pricesOf(rises)).toEqual([172.37]);
    expect(await investor.pricesOf(falls)).toEqual([170.1]);
    expect(await investor.reload(rises)).toMatchObject({ state: 'triggered', lastFiredAt: at('Mon 10:03') });
  });

  test('a daily alert gives one event for a day of spikes, through a restart and lunch', async () => {
    const alert = await investor.arm(above(symbol, 50, { repeat: 'daily' }));
    const spike = [49.8, 50.2, 49.8, 49.8];
    await trade('Mon 10:00', spike);
    await trade('Mon 10:01', ...Array(10).fill(49.8));
    await server.restart();
    await investor.edit(alert, { state: 'paused' });
    await investor.edit(alert, { state: 'active' });
    await trade('Mon 13:00', spike);
    expect(await investor.pricesOf(alert)).toEqual([50.2]);

    await trade('Tue 09:45', spike, spike);
    expect(await investor.barsOf(alert)).toEqual([at('Mon 10:00'), at('Tue 09:45')]);
    expect((await investor.reload(alert)).state).toBe('active');
  });

  test('a gap over the line fires once, at a price that traded', async () => {
    const level = await investor.arm(above(symbol, 20));
    const cross = await investor.arm(when(symbol, [closeIs('crossUp', 20)], { repeat: 'everySignal' }));
    await trade('Mon 10:00', 19.5);
    await trade('Mon 10:01', [21, 21.5, 21, 21.4]);
    await trade('Mon 10:02', 21.6);
    expect(await investor.pricesOf(level)).toEqual([21]);
    expect(await investor.barsOf(cross)).toEqual([at('Mon 10:01')]);
  });

  test('only the close of the bar in progress counts, and nothing of earlier bars', async () => {
    wait('Mon 10:01:30');
    const byHigh = await investor.arm(above(symbol, 11));
    const byClose = await investor.arm(above(symbol, 10.5));
    await trade('Mon 10:00', 12, [10, 12, 10, 10.6]);
    expect(await investor.pricesOf(byClose)).toEqual([10.6]);
    expect(await investor.pricesOf(byHigh)).toEqual([]);

    await trade('Mon 10:02', [10.6, 11.2, 10, 10]);
    expect(await investor.pricesOf(byHigh)).toEqual([11.2]);
  });

  test('a change is measured from the previous close, in the direction asked for', async () => {
    await trade('Mon 15:00', 100);
    const [either, up, down] = await Promise.all(
      [undefined, 'up', 'down'].map((direction) => investor.arm(moves(symbol, 10, { direction }))),
    );
    await trade('Tue 10:00', [100, 109.99, 90.01, 100], [100, 100, 90, 95], [100, 110, 100, 105]);
    expect(await investor.pricesOf(either)).toEqual([90]);
    expect(await investor.pricesOf(down)).toEqual([90]);
    expect((await investor.events(up)).map(({ message }) => message)).toEqual([
      `${symbol} traded at 110.00, +10.00% from the previous close.`,
    ]);
  });

  test('an auction row fires at once, and points at the candle that shows it', async () => {
    const alert = await investor.arm(above(symbol, 30));
    await trade('Tue 09:20', 31);
    expect(await investor.events(alert)).toMatchObject([{ firedAt: at('Tue 09:21'), bar: { ts: at('Tue 09:30') } }]);
  });

  test('a futures night belongs to the next trade date', async () => {
    await stage.list('HSI.FUT');
    const alert = await investor.arm(above('HSI.FUT', 26000, { repeat: 'daily' }));
    const moments = ['Mon 15:00', 'Mon 20:00', 'Tue 02:00', 'Tue 10:00', 'Tue 17:30'];
    for (const moment of moments) await stage.play([bar('HSI.FUT', at(moment), 26010)]);
    expect(await investor.barsOf(alert)).toEqual(['Mon 15:00', 'Mon 20:00', 'Tue 17:30'].map(at));
  });

  test('a US day does not start again at midnight in Hong Kong', async () => {
    await stage.list('AAPL');
    const alert = await investor.arm(below('aapl', 200, { repeat: 'daily' }));
    for (const moment of ['Mon 23:00', 'Tue 01:00', 'Tue 23:00']) await stage.play([bar('AAPL', at(moment), 199)]);
    expect(await investor.barsOf(alert)).toEqual([at('Mon 23:00'), at('Tue 23:00')]);
  });
});

describe('indicator and condition alerts', () => {
  test('see closed bars only', async () => {
    const alert = await investor.arm(when(symbol, [closeIs('gt', 20, '5m')]));
    await trade('Mon 10:00', 19, 25, 25, 25);
    await trade('Mon 10:04', 19, 25, 25, 25, 25);
    expect(await investor.events()).toEqual([]);

    await trade('Mon 10:09', 21);
    expect(await investor.events(alert)).toMatchObject([
      {
        price: 21,
        bar: { interval: '5m', ts: at('Mon 10:05'), open: 25, high: 25, low: 21, close: 21 },
        readings: [{ value: 21, target: 20, met: true }],
      },
    ]);
  });

  test('a reversal fires where the chart marks it, in the direction asked for', async () => {
    const rule = (direction) => turns(symbol, 'sma', '1m', { params: { period: 3 }, repeat: 'everySignal', direction });
    const [either, down] = [await investor.arm(rule('either')), await investor.arm(rule('down'))];
    await trade('Mon 10:00', 13, 12, 11, 10, 14, 15, 9, 8, 16);

    const chart = await investor.data('get', `/indicators/sma/series?symbol=${symbol}&interval=1m&params=3`);
    expect(await investor.barsOf(either)).toEqual(['Mon 10:04', 'Mon 10:06', 'Mon 10:08'].map(at));
    expect(await investor.barsOf(either)).toEqual(chart.signals.map(({ ts }) => ts));
    expect(await investor.barsOf(down)).toEqual([at('Mon 10:06')]);
  });

  test('a condition that stays true is one signal, even if it was true when armed', async () => {
    await trade('Mon 10:00', 21);
    const alert = await investor.arm(when(symbol, [closeIs('gt', 20)], { repeat: 'everySignal' }));
    await trade('Mon 10:01', 22, 23, 19, 21);
    await trade('Mon 10:05', 22);
    expect(await investor.barsOf(alert)).toEqual([at('Mon 10:01'), at('Mon 10:04')]);
  });

  test('in one batch, a minute does not see a longer bar that closed after it', async () => {
    const conditions = [closeIs('gt', 20), closeIs('gt', 20, '5m')];
    const alert = await investor.arm(when(symbol, conditions));
    await trade('Mon 10:00', 19, 19, 19, 19, 19, 21, 21, 21, 21, 21, 21);
    expect(await investor.barsOf(alert)).toEqual([at('Mon 10:09')]);
  });

  test('the day is judged only after the closing auction', async () => {
    const alert = await investor.arm(when(symbol, [closeIs('gt', 20, 'day')]));
    await trade('Mon 15:59', 25);
    expect(await investor.events()).toEqual([]);

    await trade('Mon 16:08', 21);
    wait('Mon 16:15');
    await sessionCloseService(server.context).closeDue();
    expect(await investor.pricesOf(alert)).toEqual([21]);
  });
});

describe('corporate actions', () => {
  test('a split rescales levels once, silently, and their owner is told', async () => {
    await trade('Mon 15:00', 200);
    const level = await investor.arm(below(symbol, 180));
    const change = await investor.arm(moves(symbol, 5));
    const condition = await investor.arm(when(symbol, [closeIs('lt', 160)]));
    const split = { symbol, exDate: stage.on('Tue'), kind: 'split', ratio: 4 };
    await stage.feedAll('actions', [split]);
    expect((await investor.reload(level)).threshold).toBe(180);

    await trade('Tue 09:31', 51);
    const afterwards = await investor.arm(below(symbol, 48));
    await stage.feedAll('actions', [split]);
    await trade('Tue 09:32', 51);

    expect((await quoteOf(investor, symbol)).changePct).toBeCloseTo(2);
    expect((await candlesOf(investor, symbol, 'day')).map(({ close }) => close)).toEqual([50, 51]);
    expect(await investor.reload(level)).toMatchObject({ threshold: 45, state: 'active' });
    expect(await investor.reload(change)).toMatchObject({ threshold: 5, state: 'active' });
    expect(await investor.reload(condition)).toMatchObject({ conditions: [{ value: 40 }], state: 'active' });
    expect((await investor.reload(afterwards)).threshold).toBe(48);
    expect(await investor.events()).toMatchObject([
      { kind: 'rescaled', alertId: level.id, message: expect.stringMatching(/split.*180\.00.*45\.00/) },
      { kind: 'rescaled', alertId: condition.id },
    ]);

    await trade('Tue 09:33', 45);
    expect(await investor.pricesOf(level)).toEqual([45]);
  });

  test('a dividend lowers a level by its share of the price', async () => {
    await trade('Mon 15:00', 100);
    const alert = await investor.arm(below(symbol, 96));
    await stage.feedAll('actions', [{ symbol, exDate: stage.on('Tue'), kind: 'dividend', amount: 5 }]);
    await trade('Tue 09:31', 95);
    expect(await investor.reload(alert)).toMatchObject({ threshold: 91.2, state: 'active' });
  });

  test('an alert waits through a suspension, and expires on a delisting', async () => {
    const [near, far] = [await investor.arm(above(symbol, 10)), await investor.arm(above(symbol, 99))];
    await stage.feedAll('securities', [{ symbol, status: 'suspended' }]);
    expect(await investor.reload(near)).toMatchObject({
      state: 'active',
      monitoring: { quiet: { reason: 'suspended' } },
    });

    await stage.feedAll('securities', [{ symbol, status: 'listed' }]);
    await trade('Thu 10:00', 12);
    expect(await investor.pricesOf(near)).toEqual([12]);

    await stage.feedAll('actions', [{ symbol, exDate: stage.on('Thu'), kind: 'delisting' }]);
    expect((await investor.reload(far)).state).toBe('expired');
    expect(await investor.events(far)).toMatchObject([{ kind: 'expired', price: null }]);
    expect((await investor.patch(`/alerts/${far.id}`, { state: 'active' })).body.error).toBe('SYMBOL_DELISTED');
    expect((await investor.post('/alerts', above(symbol, 1))).body.error).toBe('SYMBOL_DELISTED');
  });
});
