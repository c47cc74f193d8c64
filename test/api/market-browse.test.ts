import { candleService } from '@tidebell/server/services/market/candle.service';
import { upkeepService } from '@tidebell/server/services/market/upkeep.service';
import { userService } from '@tidebell/server/services/user.service';
import { GUEST } from '@tidebell/server/services/viewer';
import { INTERVALS } from '@tidebell/shared';
import { afterAll, describe, expect, test } from 'vitest';
import { bar, candlesOf, hk, marketOf, minutes, quoteOf } from '../support/market';
import { symbolsOf } from '../support/screens';
import { startTestServer } from '../support/server';

const server = await startTestServer({ now: hk('2026-11-03 10:32') });
afterAll(server.stop);
const { guest } = server;
const market = marketOf(server);
const user = await server.signUp();

await market.feedAll('securities', [
  { symbol: '80700', name: 'Tencent-R', nameZh: '騰訊控股-R' },
  { symbol: '0700', name: 'Tencent Holdings', nameZh: '騰訊控股' },
  { symbol: '1698', name: 'Tencent Music', nameZh: '騰訊音樂' },
  { symbol: 'TME', name: 'Tencent Music', nameZh: '騰訊音樂' },
  { symbol: '57000', name: 'Tencent Bull', nameZh: '騰訊牛證' },
  { symbol: '0005', name: 'HSBC Holdings', nameZh: '滙豐控股' },
  { symbol: 'BRK.B', name: 'Berkshire Hathaway' },
  { symbol: 'HSI.IDX', name: 'Hang Seng Index', nameZh: '恒生指數' },
  { symbol: 'HSI.FUT' },
]);
for (const symbol of ['0700.HK', '0005.HK', '1698.HK', 'HSI.IDX']) {
  await market.importBars([
    bar(symbol, '2025-10-02', 900, 1, 'day'),
    bar(symbol, '2026-10-30', 50, 1, 'day'),
    bar(symbol, '2026-11-02', 100, 1, 'day'),
  ]);
}
// A guest's cut-off is 10:17, when the 47th minute ends. After it, every price turns round.
const turning = (symbol, early, late) =>
  minutes(symbol, hk('2026-11-03 09:30'), 62, (minute) => (minute < 47 ? early : late));
await market.play([...turning('0700.HK', 99, 120), ...turning('0005.HK', 101, 80), ...turning('HSI.IDX', 99, 120)]);

describe('search', () => {
  const search = async (text) => symbolsOf(await guest.data('get', `/search?q=${encodeURIComponent(text)}`));

  test.each(['700', '00700', '700.hk', 'HK.00700', '騰訊', 'tencent', 'holdings tenc', '070'])(
    '%s finds 0700.HK first',
    async (text) => {
      expect((await search(text))[0]).toBe('0700.HK');
    },
  );

  test.each([
    ['80700', ['80700.HK']],
    ['00', ['0005.HK']],
    ['brk-b', ['BRK.B']],
    ['匯豐', ['0005.HK']],
    ['恆生', ['HSI.IDX']],
    ['hsi', ['HSI.IDX', 'HSI.FUT']],
    ['%', []],
  ])('%s finds %j', async (text, symbols) => expect(await search(text)).toEqual(symbols));

  test('derivatives come after stocks', async () => expect((await search('騰訊')).at(-1)).toBe('57000.HK'));
});

describe('with real time', () => {
  test('movers rank the stocks that traded today', async () => {
    expect(await user.data('get', '/markets/movers?market=HK')).toMatchObject({
      gainers: [{ symbol: '0700.HK', quote: { changePct: 20, delayed: false } }],
      losers: [{ symbol: '0005.HK', quote: { changePct: -20 } }],
      breadth: { up: 1, flat: 0, down: 1 },
    });
    await market.feedAll('quotes', [{ symbol: '1698', ts: hk('2026-11-03 10:32'), last: 130 }]);
    expect(symbolsOf((await user.data('get', '/markets/movers?market=HK')).gainers)).toEqual(['1698.HK', '0700.HK']);
    expect((await user.data('get', '/markets/movers?market=US')).breadth).toEqual({ up: 0, flat: 0, down: 0 });
  });

  test('the 52-week range takes in today', async () => {
    expect(await user.data('get', '/securities/700')).toMatchObject({ yearLow: 50, yearHigh: 120 });
  });
});

describe('without real time', () => {
  test.each(INTERVALS)('%s candles and indicator input stop at the cut-off', async (interval) => {
    const candles = await candlesOf(guest, '0700.HK', interval);
    const volume = { '1m': 100, '5m': 200, '15m': 200, '60m': 4700, day: 4700, week: 4701 }[interval];
    expect(candles.at(-1)).toMatchObject({ close: 99, volume, closed: interval === '1m' });
    expect(await candlesOf(guest, '0700.HK', interval, 'before=2030-01-01T00:00:00Z')).toEqual(candles);

    const { bars, closed } = await candleService(server.context).history(GUEST, '0700.HK', interval);
    expect([...bars.close]).toEqual(candles.map(({ close }) => close));
    expect(closed).toBe(candles.filter((candle) => candle.closed).length);
  });

  test('so do movers, the overview and the 52-week range', async () => {
    const movers = await guest.data('get', '/markets/movers?market=HK');
    expect([symbolsOf(movers.gainers), symbolsOf(movers.losers)]).toEqual([['0005.HK'], ['0700.HK']]);
    expect(await guest.data('get', '/markets/overview')).toMatchObject({
      indices: [{ quote: { last: 99, delayed: true }, sparkline: Array(10).fill(99) }],
      futures: [{ symbol: 'HSI.FUT', quote: null }],
    });
    expect(await guest.data('get', '/securities/700')).toMatchObject({
      yearHigh: 100,
      marketStatus: { realtime: false },
    });
  });

  test('the entitlement is per market', async () => {
    const member = await server.signUp();
    await userService(server.context).update(member.user.id, { realtimeMarkets: ['US'] });
    expect(await quoteOf(member, '700')).toMatchObject({
      last: 99,
      high: 99,
      ts: hk('2026-11-03 10:17'),
      delayed: true,
    });
    expect((await member.data('get', '/markets/status')).map(({ realtime }) => realtime)).toEqual([false, true, false]);
  });

  test('a tick reaches a socket 15 minutes late, and outlives pruning', async () => {
    const socket = await server.connect();
    await socket.emitWithAck('subscribe', ['700']);
    const tick = (time, last) => ({ symbol: '700', ts: hk(`2026-11-03 ${time}`), last, open: 99, prevClose: 100 });
    server.clock.set(hk('2026-11-03 10:32:40'));
    await market.feedAll('quotes', [tick('10:32:10', 121), tick('10:32:40', 122)]);
    server.clock.set(hk('2026-11-03 10:47:30'));
    await upkeepService(server.context).pruneQuotes();
    await expect.poll(() => socket.received('quote').map(({ last }) => last)).toEqual([99, 121]);

    server.clock.set(hk('2026-11-03 11:30'));
    await upkeepService(server.context).pruneQuotes();
    expect(await quoteOf(guest, '700')).toMatchObject({ last: 122, delayed: true });
  });
});

describe('watchlist', () => {
  test('keeps its order through adding, moving, removing and undoing', async () => {
    for (const symbol of ['700', 'brk-b', '5', '00700']) await user.data('post', '/watchlist', { symbol });
    const moved = await user.data('put', '/watchlist/order', { symbols: ['5', 'TME', '700', '5'] });
    expect(symbolsOf(moved)).toEqual(['0005.HK', '0700.HK', 'BRK.B']);
    expect(moved[0]).toMatchObject({ position: 0, quote: { last: 80 } });

    expect(symbolsOf(await user.data('delete', '/watchlist/0700.HK'))).toEqual(['0005.HK', 'BRK.B']);
    await user.data('post', '/watchlist', { symbol: '700', position: 1 });
    expect(await user.data('get', '/watchlist')).toEqual(moved);
    expect((await user.post('/watchlist', { symbol: 'NOPE' })).body.error).toBe('UNKNOWN_SYMBOL');
    expect((await guest.get('/watchlist')).status).toBe(401);
  });

  test('holds 200 symbols, also under parallel requests', async () => {
    const member = await server.signUp();
    expect(await member.data('get', '/watchlist')).toEqual([]);
    const symbols = Array.from({ length: 205 }, (_, index) => `${2000 + index}.HK`);
    await market.list(...symbols);
    const replies = await Promise.all(symbols.map((symbol) => member.post('/watchlist', { symbol })));
    expect(replies.flatMap(({ body }) => body.error ?? [])).toEqual(Array(5).fill('WATCHLIST_LIMIT_REACHED'));
    expect(await member.data('get', '/watchlist')).toHaveLength(200);
  });
});
