import { sessionCloseService } from '@tidebell/server/services/market/session-close.service';
import { afterAll, describe, expect, test } from 'vitest';
import { bar, candlesOf, hk, marketOf, minutes, ohlcv, quoteOf } from '../support/market';
import { startTestServer } from '../support/server';

// The tests of this file follow one another in time.
const server = await startTestServer({ now: hk('2026-10-30 12:00') });
afterAll(server.stop);
const market = marketOf(server);
const user = await server.signUp();
await market.list('0700.HK', '0005.HK', '0388.HK', '1299.HK', 'AAPL', 'HSI.FUT', 'ES.FUT');

const candles = (symbol, interval) => candlesOf(user, symbol, interval);
const lastCandle = async (symbol, interval) => (await candles(symbol, interval)).at(-1);
const statusOf = async (symbol) => (await user.data('get', `/securities/${symbol}`)).marketStatus;
async function runJobAt(time) {
  server.clock.set(time);
  await sessionCloseService(server.context).closeDue();
}

test('the US opens at 21:30 in Hong Kong before daylight saving ends, and at 22:30 after', async () => {
  expect(await statusOf('AAPL')).toMatchObject({ phase: 'closed', nextOpen: hk('2026-10-30 21:30') });
  server.clock.set(hk('2026-11-02 21:45'));
  expect(await statusOf('AAPL')).toMatchObject({ phase: 'closed', nextOpen: hk('2026-11-02 22:30') });
  const { rejected } = await server.feed('bars', [
    bar('AAPL', hk('2026-10-30 21:30'), 10),
    bar('AAPL', hk('2026-11-02 21:30'), 10),
  ]);
  expect(rejected).toEqual([{ index: 1, reason: 'The time is outside trading hours' }]);
});

describe('a full day in Hong Kong', () => {
  test('the opening auction folds into the first minute, whichever comes first', async () => {
    const auction = (symbol) => bar(symbol, hk('2026-11-03 09:21'), 9, 500);
    const first = (symbol) => bar(symbol, hk('2026-11-03 09:30'), [10, 11, 10, 10.5]);
    await market.play([auction('0700.HK')]);
    expect((await statusOf('0700.HK')).phase).toBe('preOpen');
    expect(await candles('0700.HK', '1m')).toMatchObject([{ ts: hk('2026-11-03 09:30'), close: 9, closed: false }]);

    await market.play([first('0700.HK'), first('0005.HK')]);
    await market.play([auction('0005.HK')]);
    for (const symbol of ['0700.HK', '0005.HK']) {
      expect((await candles(symbol, '1m')).map(ohlcv)).toEqual([[9, 11, 9, 10.5, 600]]);
    }
  });

  test("a quiet stock's period closes once the feed has passed its end", async () => {
    await market.play(minutes('0700.HK', hk('2026-11-03 09:31'), 4));
    expect((await lastCandle('0700.HK', '5m')).closed).toBe(true);
    expect((await lastCandle('0005.HK', '5m')).closed).toBe(false);
    await market.play(minutes('0700.HK', hk('2026-11-03 09:35'), 1));
    expect(await lastCandle('0005.HK', '5m')).toMatchObject({ close: 10.5, volume: 600, closed: true });
  });

  test('lunch closes the short hour, and not the day', async () => {
    await market.importBars(['10-29', '10-30', '11-02'].map((date) => bar('0700.HK', `2026-${date}`, 10, 1, 'day')));
    await market.play([...minutes('0700.HK', hk('2026-11-03 09:36'), 144), bar('0005.HK', hk('2026-11-03 11:40'), 12)]);
    await runJobAt(hk('2026-11-03 12:30'));

    expect(await statusOf('0700.HK')).toMatchObject({
      phase: 'lunch',
      nextOpen: hk('2026-11-03 13:00'),
      feedDownSince: null,
    });
    expect(await lastCandle('0005.HK', '60m')).toMatchObject({ ts: hk('2026-11-03 11:30'), closed: true });
    expect((await candles('0700.HK', 'day')).slice(-2)).toMatchObject([
      { ts: hk('2026-11-02 00:00'), closed: true },
      { ts: hk('2026-11-03 00:00'), volume: 15_500, closed: false },
    ]);
  });

  test('has 330 minutes and six hours, the last of which wait for the closing auction', async () => {
    await market.play(minutes('0700.HK', hk('2026-11-03 13:00'), 180));
    await runJobAt(hk('2026-11-03 16:05'));
    expect((await statusOf('0700.HK')).phase).toBe('closingAuction');
    for (const interval of ['1m', '5m', '60m', 'day'])
      expect((await lastCandle('0700.HK', interval)).closed).toBe(false);

    await market.play([bar('0700.HK', hk('2026-11-03 16:08'), 12, 900)]);
    const day = await candles('0700.HK', '1m');
    expect(day).toHaveLength(330);
    expect(day.at(-1)).toMatchObject({ ts: hk('2026-11-03 15:59'), open: 10, close: 12, volume: 1000, closed: true });
    expect((await candles('0700.HK', '60m')).map(({ ts, volume }) => [ts, volume])).toEqual([
      [hk('2026-11-03 09:30'), 6500],
      [hk('2026-11-03 10:30'), 6000],
      [hk('2026-11-03 11:30'), 3000],
      [hk('2026-11-03 13:00'), 6000],
      [hk('2026-11-03 14:00'), 6000],
      [hk('2026-11-03 15:00'), 6900],
    ]);
    expect(await lastCandle('0700.HK', 'day')).toMatchObject({ open: 9, close: 12, volume: 34_400, closed: true });
  });

  test('a stock without an auction trade closes after a grace', async () => {
    await runJobAt(hk('2026-11-03 16:11'));
    expect((await lastCandle('0005.HK', 'day')).closed).toBe(false);
    await runJobAt(hk('2026-11-03 16:12'));
    expect(await lastCandle('0005.HK', 'day')).toMatchObject({ close: 12, closed: true });
  });

  test("the feed's own day bar replaces ours, and a late minute does not undo that", async () => {
    await market.feedAll('bars', [bar('0005.HK', hk('2026-11-03 09:30'), [9, 13, 9, 12.5], 5000, 'day')]);
    await market.play([bar('0005.HK', hk('2026-11-03 14:00'), 12.2)]);
    expect((await candles('0005.HK', 'day')).map(ohlcv)).toEqual([[9, 13, 9, 12.5, 5000]]);
    expect((await quoteOf(user, '0005.HK')).last).toBe(12.5);
  });
});

test('an outage shows as one and closes nothing, until the feed is back', async () => {
  await market.play(minutes('0388.HK', hk('2026-11-04 15:00'), 32));
  server.clock.set(hk('2026-11-04 15:34'));
  expect((await quoteOf(user, '0388.HK')).delayed).toBe(false);
  server.clock.set(hk('2026-11-04 15:40'));
  expect((await statusOf('0388.HK')).feedDownSince).toBe(hk('2026-11-04 15:32'));
  expect((await quoteOf(user, '0388.HK')).delayed).toBe(true);

  await runJobAt(hk('2026-11-04 17:00'));
  for (const interval of ['5m', 'day']) expect((await lastCandle('0388.HK', interval)).closed).toBe(false);

  await market.play(minutes('0388.HK', hk('2026-11-04 15:32'), 28));
  await runJobAt(hk('2026-11-04 17:01'));
  expect(await lastCandle('0388.HK', 'day')).toMatchObject({ volume: 6000, closed: true });
});

test('a week starts on its first trading day, and closes with its last', async () => {
  expect(await lastCandle('0700.HK', 'week')).toMatchObject({ ts: hk('2026-11-02 00:00'), closed: false });
  await market.play([bar('0388.HK', hk('2026-11-06 16:08'), 11)]);
  expect(await lastCandle('0388.HK', 'week')).toMatchObject({ open: 10, close: 11, volume: 6100, closed: true });
  expect((await lastCandle('0700.HK', 'week')).closed).toBe(false);
  await runJobAt(hk('2026-11-06 16:15'));
  expect(await lastCandle('0700.HK', 'week')).toMatchObject({ volume: 34_401, closed: true });
});

test("Friday's night in Hang Seng futures belongs to Monday", async () => {
  await market.play([bar('HSI.FUT', hk('2026-11-06 16:29'), 20_000), bar('HSI.FUT', hk('2026-11-07 02:59'), 20_200)]);
  expect(await candles('HSI.FUT', 'day')).toMatchObject([
    { ts: hk('2026-11-06 00:00'), close: 20_000, closed: true },
    { ts: hk('2026-11-09 00:00'), close: 20_200, closed: false },
  ]);
  expect(await quoteOf(user, 'HSI.FUT')).toMatchObject({ prevClose: 20_000, changePct: 1 });
  expect(await statusOf('HSI.FUT')).toMatchObject({ phase: 'closed', nextOpen: hk('2026-11-09 09:15') });
});

test('ES falling quiet is an outage on a working day, and a close on Thanksgiving', async () => {
  await market.play([bar('ES.FUT', '2026-11-25T11:59-06:00', 6000)]);
  server.clock.set('2026-11-25T14:00-06:00');
  expect(await statusOf('ES.FUT')).toMatchObject({ phase: 'open', feedDownSince: '2026-11-25T18:00:00.000Z' });

  await market.play([bar('ES.FUT', '2026-11-26T11:59-06:00', 6010)]);
  expect((await statusOf('ES.FUT')).phase).toBe('open');
  server.clock.set('2026-11-26T14:00-06:00');
  expect(await statusOf('ES.FUT')).toMatchObject({
    phase: 'closed',
    feedDownSince: null,
    nextOpen: '2026-11-26T23:00:00.000Z',
  });
  await runJobAt('2026-11-26T16:05-06:00');
  expect(await lastCandle('ES.FUT', 'day')).toMatchObject({ close: 6010, closed: true });
});

test('Christmas Eve has 150 minutes, closes after the noon auction, and is no outage', async () => {
  await market.play(minutes('1299.HK', hk('2026-12-24 09:30'), 150));
  expect((await lastCandle('1299.HK', 'day')).closed).toBe(false);
  await market.play([bar('1299.HK', hk('2026-12-24 12:08'), 10.2)]);
  server.clock.set(hk('2026-12-24 14:00'));

  expect(await candles('1299.HK', '1m')).toHaveLength(150);
  for (const interval of ['day', 'week'])
    expect(await lastCandle('1299.HK', interval)).toMatchObject({ close: 10.2, closed: true });
  expect(await statusOf('1299.HK')).toMatchObject({
    phase: 'closed',
    feedDownSince: null,
    nextOpen: hk('2026-12-28 09:30'),
  });
  expect((await quoteOf(user, '1299.HK')).delayed).toBe(false);
  expect((await server.feed('bars', [bar('1299.HK', hk('2026-12-24 13:00'), 10)])).accepted).toBe(0);
});
