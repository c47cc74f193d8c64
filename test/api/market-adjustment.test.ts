import { candleService } from '@tidebell/server/services/market/candle.service';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { bar, candlesOf, hk, marketOf, ohlcv, quoteOf } from '../support/market';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
beforeEach(() => server.clock.set(hk('2026-11-04 10:00')));
const market = marketOf(server);
const user = await server.signUp();

const day = (symbol, date, close) => bar(symbol, `2026-${date}`, close, 100, 'day');
const split = (symbol, exDate = '2026-11-04') => ({ symbol, exDate, kind: 'split', ratio: 4 });
const closes = async (symbol, interval = 'day') => (await candlesOf(user, symbol, interval)).map(({ close }) => close);

test('a split leaves no gap, takes effect at the open, and counts once however often it is sent', async () => {
  const cachedCloses = async () => [
    ...(await candleService(server.context).history(user, '0700.HK', 'day')).bars.close,
  ];
  server.clock.set(hk('2026-11-04 08:00'));
  await market.list('0700.HK');
  await market.play([bar('0700.HK', hk('2026-11-03 16:08'), 200)]);
  await market.feedAll('actions', [split('0700.HK'), split('700')]);
  expect(await cachedCloses()).toEqual([200]);
  expect(await user.data('get', '/securities/700/adjustments')).toEqual([]);

  await market.play([bar('0700.HK', hk('2026-11-04 09:30'), 51)]);
  await market.feedAll('actions', [split('0700.HK')]);
  expect(await quoteOf(user, '0700.HK')).toMatchObject({ last: 51, prevClose: 50, changePct: 2 });
  expect(await cachedCloses()).toEqual([50, 51]);
  expect(await user.data('get', '/securities/700/adjustments')).toEqual([
    { at: '2026-11-04T01:00:00.000Z', factor: 0.25 },
  ]);
  for (const interval of ['1m', '60m', 'day']) expect(await closes('0700.HK', interval)).toEqual([50, 51]);
  expect((await candlesOf(user, '0700.HK', 'week')).map(ohlcv)).toEqual([[50, 51, 50, 51, 500]]);
});

test.each([
  ['0001.HK', 200, true],
  ['0002.HK', 50, true],
  ['0003.HK', 200, false],
  ['0004.HK', 50, false],
])(
  "%s: a vendor's previous close of %d is adjusted once (history stored: %s)",
  async (symbol, prevClose, hasHistory) => {
    await market.list(symbol);
    if (hasHistory) await market.importBars([day(symbol, '11-03', 200)]);
    await market.feedAll('actions', [split(symbol)]);
    const socket = await server.connect(user.accessToken);
    await socket.emitWithAck('subscribe', [symbol]);
    await market.feedAll('quotes', [{ symbol, ts: hk('2026-11-04 10:00'), last: 51, open: 51, prevClose }]);

    expect(await quoteOf(user, symbol)).toMatchObject({ prevClose: 50, changePct: 2 });
    await expect.poll(() => socket.received('quote').at(-1)).toMatchObject({ prevClose: 50, changePct: 2 });
  },
);

test('a corrected split rescales an alert by the difference', async () => {
  await market.list('0008.HK');
  server.clock.set(hk('2026-11-03 15:00'));
  await user.data('post', '/alerts', { symbol: '0008.HK', kind: 'priceBelow', threshold: 180, repeat: 'once' });
  server.clock.set(hk('2026-11-04 10:00'));
  for (const [ratio, threshold] of [
    [2, 90],
    [4, 45],
    [4, 45],
  ]) {
    await market.feedAll('actions', [{ ...split('0008.HK'), ratio }]);
    expect(await user.data('get', '/alerts')).toMatchObject([{ threshold }]);
  }
});

test('an import is already adjusted up to its last date, unless it is raw', async () => {
  await market.importBars([day('0011.HK', '10-29', 50), day('0011.HK', '10-30', 52)]);
  await market.importBars([day('0012.HK', '10-29', 200), day('0012.HK', '10-30', 52)], { raw: true });
  for (const symbol of ['0011.HK', '0012.HK']) {
    await market.feedAll('actions', [split(symbol, '2026-10-30')]);
    expect(await closes(symbol)).toEqual([50, 52]);
    await market.feedAll('actions', [split(symbol, '2026-11-02')]);
    expect(await closes(symbol)).toEqual([12.5, 13]);
  }
});

test('a dividend of 0.08 after a close of 24.96 scales by 0.9968, and compounds with a later split', async () => {
  await market.importBars([day('0005.HK', '10-28', 100), day('0005.HK', '10-29', 24.96)]);
  await market.feedAll('actions', [{ symbol: '0005.HK', exDate: '2026-10-30', kind: 'dividend', amount: 0.08 }]);
  expect(await closes('0005.HK')).toEqual([99.67949, 24.88]);
  await market.feedAll('actions', [split('0005.HK')]);
  expect((await candlesOf(user, '0005.HK', 'day')).at(-1)).toMatchObject({ close: 6.22, volume: 400 });
  const { bars } = await candleService(server.context).history(user, '0005.HK', 'day');
  expect([...bars.turnover]).toEqual([10_000, 2496]);
});

test('raw minutes line up with days that were imported again, adjusted', async () => {
  await market.list('0006.HK');
  await market.play([bar('0006.HK', hk('2026-10-29 16:08'), 100)]);
  await market.feedAll('actions', [
    { symbol: '0006.HK', exDate: '2026-10-30', kind: 'dividend', amount: 4 },
    split('0006.HK', '2026-11-02'),
  ]);
  await market.importBars([day('0006.HK', '10-29', 24), day('0006.HK', '11-02', 25)]);
  expect(await closes('0006.HK', '1m')).toEqual([24]);
});
