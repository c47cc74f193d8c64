import { barWindowService } from '@tidebell/server/services/market/bar-window.service';
import { candleService } from '@tidebell/server/services/market/candle.service';
import { historyService } from '@tidebell/server/services/market/history.service';
import { marketBarsService } from '@tidebell/server/services/market/market-bars.service';
import { INTERVALS } from '@tidebell/shared';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { bar, candlesOf, hk, marketOf, minutes, ohlcv } from '../support/market';
import { startTestServer } from '../support/server';

const first = await startTestServer({ now: hk('2026-11-03 11:30') });
const second = await startTestServer({ database: first.database, clock: first.clock });
afterAll(() => second.stop().then(first.stop));
const [atFirst, atSecond] = [first, second].map(marketOf);
const user = await first.signUp();
await atFirst.list('0001.HK', '0002.HK', '0003.HK', '0004.HK', '0005.HK', '0006.HK');
const OPEN = hk('2026-11-03 09:30');

describe('quote sockets', () => {
  function tick(symbol, last) {
    first.clock.advance(1000);
    return { symbol, last, open: 10, prevClose: 10, ts: new Date(first.clock.now()).toISOString() };
  }
  const heard = (socket) => socket.received('quote').map(({ symbol, last }) => `${symbol} ${last}`);

  test("get a snapshot, then the other server's ticks and bars, once each and never an older one", async () => {
    const stale = tick('1', 10);
    await atFirst.feedAll('quotes', [tick('1', 11)]);
    const socket = await second.connect(user.accessToken);
    expect(await socket.emitWithAck('subscribe', ['1', '00001', 'NOPE'])).toEqual({ ok: true, data: ['0001.HK'] });

    const next = tick('1', 12);
    for (const quotes of [[next], [next], [stale], [tick('6', 50)]]) await atFirst.feedAll('quotes', quotes);
    await atFirst.play([bar('1', hk('2026-11-03 11:30'), 13)]);
    await expect.poll(() => heard(socket)).toEqual(['0001.HK 11', '0001.HK 12', '0001.HK 13']);
  });

  test('a dropped symbol stays silent, also after a restart', async () => {
    const socket = await first.connect(user.accessToken);
    socket.emit('subscribe', ['3', '4']);
    expect((await socket.emitWithAck('unsubscribe', ['4'])).data).toEqual(['0003.HK']);
    await atFirst.feedAll('quotes', [tick('4', 40), tick('3', 30)]);
    await expect.poll(() => heard(socket)).toEqual(['0003.HK 30']);

    await first.restart(() => atSecond.feedAll('quotes', [tick('3', 31)]));
    const again = await first.connect(user.accessToken);
    for (let time = 0; time < 2; time++) await again.emitWithAck('subscribe', ['3']);
    await atFirst.feedAll('quotes', [tick('4', 41), tick('3', 32)]);
    await expect.poll(() => heard(again)).toEqual(['0003.HK 31', '0003.HK 32']);
  });

  test('one connection follows up to 300 symbols', async () => {
    const symbols = Array.from({ length: 301 }, (_, index) => `${3000 + index}.HK`);
    await atFirst.list(...symbols);
    const socket = await second.connect();
    expect((await socket.emitWithAck('subscribe', symbols.slice(1))).data).toHaveLength(300);
    for (const payload of [[symbols[0]], 'AAPL', [null]]) {
      expect((await socket.emitWithAck('subscribe', payload)).error).toBe('VALIDATION_FAILED');
    }
  });
});

test('two servers given the same bars, and different minutes at once, store each once', async () => {
  const bars = minutes('0002.HK', OPEN, 60, (minute) => 10 + minute);
  await Promise.all([atFirst.play(bars.slice(0, 40)), atSecond.play(bars.slice(20)), atSecond.play(bars.slice(0, 40))]);
  expect((await candlesOf(user, '0002.HK', '60m')).map(ohlcv)).toEqual([[10, 69, 10, 69, 6000]]);
});

describe('bars in memory', () => {
  async function readWindow(sql = second.context.db, length = 3) {
    const [{ bars, lineage }] = await barWindowService(second.context).readWithLineage(sql, [
      { symbol: '0005.HK', interval: '1m', length },
    ]);
    return { closes: [...bars.close].slice(-length), lineage };
  }

  test("follow the other server's new bars on one lineage, and its corrections on another", async () => {
    const bars = minutes('0005.HK', OPEN, 12, (minute) => minute + 1);
    await atFirst.play(bars.slice(0, 3));
    const { lineage } = await readWindow();
    for (const next of bars.slice(3)) {
      await atFirst.play([next]);
      expect((await readWindow()).closes).toEqual([next.close - 2, next.close - 1, next.close]);
    }
    const longer = await readWindow(undefined, 9);
    expect(longer.closes).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12]);
    expect(longer.lineage).toBe(lineage);

    await atFirst.play([bar('0005.HK', bars[10].ts, 99)]);
    const corrected = await readWindow();
    expect(corrected.closes).toEqual([10, 99, 12]);
    expect(corrected.lineage).not.toBe(lineage);
  });

  test('keep nothing of a transaction that rolled back', async () => {
    const extra = { ...bar('0005.HK', OPEN, 77), ts: Date.parse(hk('2026-11-03 09:42')) };
    const attempt = second.context.db.transaction(async (transaction) => {
      await historyService(second.context).write(transaction, { symbol: '0005.HK', interval: '1m', bars: [extra] });
      const [bars] = await barWindowService(second.context).read(transaction, [
        { symbol: '0005.HK', interval: '1m', length: 3 },
      ]);
      throw new Error(`saw ${bars.close.at(-1)}`);
    });
    await expect(attempt).rejects.toThrow('saw 77');
    await atFirst.play([bar('0005.HK', hk('2026-11-03 09:43'), 14)]);
    expect((await readWindow()).closes).toEqual([99, 12, 14]);
  });

  test("a market's daily copy follows imports, new days and splits made elsewhere", async () => {
    const copies = marketBarsService(second.context);
    const closes = async () => (await copies.recent('US', 'day', 2)).bars.map((bars) => [...bars.close]);
    const day = (date, close) => bar('AAPL', `2026-${date}T15:00Z`, close, 1, 'day');
    expect(await closes()).toEqual([]);
    await atFirst.importBars([day('10-29', 100), day('10-30', 102)]);
    expect(await closes()).toEqual([[100, 102]]);
    await atFirst.feedAll('bars', [day('11-02', 52)]);
    await atFirst.feedAll('actions', [{ symbol: 'AAPL', exDate: '2026-11-02', kind: 'split', ratio: 2 }]);
    expect(await closes()).toEqual([[51, 52]]);
    expect(await copies.recent('US', 'day', 2)).toBe(await copies.recent('US', 'day', 2));
    expect(await copies.lastTradeDate('US')).toBe('2026-11-02');

    const streamed = [];
    for await (const { security, bars } of copies.stream('US')) streamed.push([security.symbol, ...bars.close]);
    expect(streamed).toEqual([['AAPL', 50, 51, 52]]);
  });

  test('equal the stored candles after every step of a random mix of bars, imports and actions', async () => {
    const symbol = '0009.HK';
    const dates = ['2026-11-05', '2026-11-06', '2026-11-09'];
    const times = ['09:20', '09:30', '09:34', '09:35', '11:59', '13:00', '15:58', '15:59', '16:08'];
    const instants = dates.flatMap((date) => times.map((time) => hk(`${date} ${time}`)));
    const step = fc.record({
      kind: fc.constantFrom('bar', 'bar', 'bar', 'bar', 'late', 'elsewhere', 'import', 'split'),
      back: fc.nat(8),
      price: fc.integer({ min: 1, max: 99 }),
    });
    await atFirst.list(symbol);

    for (const [index, { kind, back, price }] of fc.sample(step, { seed: 5, numRuns: instants.length }).entries()) {
      const earlier = bar(symbol, instants[Math.max(0, index - back)], price);
      first.clock.set(Date.parse(instants[index]) + 60_000);
      if (kind === 'import') await atFirst.importBars([earlier]);
      else if (kind === 'split')
        await atFirst.feedAll('actions', [{ symbol, kind, exDate: dates[back % 3], ratio: 2 }]);
      else await atFirst.play([kind === 'late' ? earlier : bar(kind === 'bar' ? symbol : '1', instants[index], price)]);

      for (const interval of INTERVALS) {
        const { bars, closed } = await candleService(second.context).history(user, symbol, interval);
        const stored = await candleService(first.context).page(user, { symbol, interval, limit: 100 });
        expect(Array.from(bars.close, (close, at) => [bars.open[at], close, bars.volume[at], at < closed])).toEqual(
          stored.map((candle) => [candle.open, candle.close, candle.volume, candle.closed]),
        );
      }
    }
  });
});
