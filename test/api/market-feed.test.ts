import { referenceService } from '@tidebell/server/services/market/reference.service';
import { upkeepService } from '@tidebell/server/services/market/upkeep.service';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { apiClient, FEED_KEY } from '../support/callers';
import { bar, candlesOf, hk, marketOf, MINUTE, minutes, ohlcv, quoteOf } from '../support/market';
import { startTestServer } from '../support/server';

const server = await startTestServer({ now: hk('2026-11-03 11:00') });
afterAll(server.stop);
const market = marketOf(server);
const user = await server.signUp();
const candles = (symbol, interval, query?) => candlesOf(user, symbol, interval, query);
const OPEN = hk('2026-11-03 09:30');

describe('securities', () => {
  test('only the feed key opens the intake, for up to 10,000 records', async () => {
    expect((await user.post('/feed/securities', [])).status).toBe(401);
    const feed = apiClient(server.url, FEED_KEY);
    expect((await feed.post('/feed/bars', Array(10_001).fill(0))).status).toBe(400);
    expect((await feed.post('/feed/bars', {})).status).toBe(400);
    for (const kind of ['securities', 'quotes', 'bars', 'actions'])
      expect(await server.feed(kind, [])).toEqual({ accepted: 0, rejected: [] });
  });

  test('a partial record keeps the other fields', async () => {
    await market.feedAll('securities', [
      { symbol: 'HK.00700', market: 'HK', name: 'Tencent', currency: 'HKD', lotSize: 100, type: 'stock' },
    ]);
    const result = await server.feed('securities', [
      { symbol: '700', nameZh: '騰訊控股', name: null },
      { symbol: '700', name: 'a\u0000b' },
      { symbol: '0700.HK', sector: 'Technology' },
    ]);
    expect(result).toMatchObject({ accepted: 2, rejected: [{ index: 1 }] });
    expect(await user.data('get', '/securities/700')).toMatchObject({
      symbol: '0700.HK',
      name: 'Tencent',
      nameZh: '騰訊控股',
      lotSize: 100,
      sector: 'Technology',
      timeZone: 'Asia/Hong_Kong',
      quote: null,
      yearHigh: null,
    });
  });
});

describe('bars', () => {
  test('each bad row is refused with its reason, and the rest go on', async () => {
    const good = bar('0700.HK', OPEN, [172.1699981689453, 172.3699951171875, 172.05999755859375, 172.17999267578125]);
    const faults = [
      [{ symbol: '9999.HK' }, /Unknown symbol/],
      [{ low: 0 }, /^low/],
      [{ close: '172' }, /^close/],
      [{ high: 171 }, /high and low/],
      [{ volume: -1 }, /^volume/],
      [{ ts: '2026-11-03 09:31' }, /^ts/],
      [{ ts: hk('2026-11-03 11:01') }, /future/],
      [{ ts: '0001-01-01T00:00:00Z' }, /before 1900/],
      [{ ts: hk('2026-11-02 12:30') }, /outside trading hours/],
      [{ ts: hk('2026-11-03 09:31:30') }, /start of a 1m period/],
      [{ ts: hk('2026-10-01 09:30'), interval: 'day' }, /closed on that date/],
      [{ interval: 'day' }, /not ended/],
    ] as const;
    const result = await server.feed('bars', [...faults.map(([fault]) => ({ ...good, ...fault })), good, null]);
    expect(result.accepted).toBe(1);
    faults.forEach(([, reason], index) =>
      expect(result.rejected[index]).toEqual({ index, reason: expect.stringMatching(reason) }),
    );
    expect((await candles('0700.HK', '1m')).map(ohlcv)).toEqual([[172.17, 172.37, 172.06, 172.18, 100]]);
  });

  test('repeated, corrected and out-of-order minutes end as if each had come once, in order', async () => {
    const sent = fc.record({ minute: fc.nat(34), low: fc.integer({ min: 1, max: 50 }), volume: fc.nat(99) });
    const batches = fc.array(fc.array(sent, { minLength: 1, maxLength: 12 }), { minLength: 3, maxLength: 8 });
    let code = 1000;
    const agrees = fc.asyncProperty(batches, async (all) => {
      const symbol = `${code++}.HK`;
      await market.list(symbol);
      for (const batch of all) {
        await market.play(
          batch.map(({ minute, low, volume }) =>
            bar(symbol, Date.parse(OPEN) + minute * MINUTE, [low + 1, low + 3, low, low + 2], volume),
          ),
        );
      }
      const final = [];
      for (const row of all.flat()) final[row.minute] = row;
      for (const [interval, length] of Object.entries({ '1m': 1, '5m': 5, '15m': 15, '60m': 60, day: 60, week: 60 })) {
        const expected = Array.from({ length: 60 / length }, (_, period) =>
          final.slice(period * length, (period + 1) * length).filter(Boolean),
        )
          .filter((rows) => rows.length > 0)
          .map((rows) => {
            const lows = rows.map(({ low }) => low);
            return [
              lows[0] + 1,
              Math.max(...lows) + 3,
              Math.min(...lows),
              lows.at(-1) + 2,
              rows.reduce((sum, row) => sum + row.volume, 0),
            ];
          });
        expect((await candles(symbol, interval)).map(ohlcv)).toEqual(expected);
      }
    });
    await fc.assert(agrees, { seed: 11, numRuns: 12, endOnFailure: true });
  });

  test('pages go back and forth without a gap or an overlap', async () => {
    await market.list('0005.HK');
    await market.play(minutes('0005.HK', hk('2026-11-03 10:30'), 23, (minute) => 10 + minute));
    const newest = await candles('0005.HK', '5m', 'limit=2');
    expect(newest).toMatchObject([
      { close: 29, closed: true },
      { close: 32, closed: false },
    ]);
    const older = await candles('0005.HK', '5m', `limit=2&before=${newest[0].ts}`);
    expect(older.map(({ close }) => close)).toEqual([19, 24]);
    expect(await candles('0005.HK', '5m', `limit=2&after=${OPEN}`)).toMatchObject([{ close: 14 }, { close: 19 }]);
    expect(await candles('0005.HK', '5m', `limit=9&after=${older[1].ts}`)).toEqual(newest);
    expect(await candles('0005.HK', '5m', `before=${OPEN}`)).toEqual([]);
    expect((await user.get('/candles?symbol=0005.HK&limit=1001')).status).toBe(400);
    expect((await user.get('/candles?symbol=NOPE')).body.error).toBe('UNKNOWN_SYMBOL');
  });
});

describe('quotes', () => {
  test('shape the forming candle until its bar arrives', async () => {
    await market.list('0016.HK');
    await market.play([bar('0016.HK', hk('2026-11-03 10:55'), 80)]);
    const tick = (time, last, volume) => ({ symbol: '16', ts: hk(`2026-11-03 ${time}`), last, volume });
    await market.feedAll('quotes', [tick('10:55:59', 80, 100), tick('10:56:02', 84, 120), tick('10:56:01', 81, 110)]);
    await market.feedAll('quotes', [tick('10:56:03', 79, 130), tick('10:56:40', 82, 150)]);
    expect((await candles('0016.HK', '1m')).at(-1)).toMatchObject({
      open: 81,
      high: 84,
      low: 79,
      close: 82,
      volume: 50,
      closed: false,
    });
    expect((await candles('0016.HK', 'day')).map(ohlcv)).toEqual([[80, 84, 79, 82, 150]]);

    await market.play([bar('0016.HK', hk('2026-11-03 10:56'), 83, 60)]);
    expect((await candles('0016.HK', '5m')).map(ohlcv)).toEqual([[80, 83, 80, 83, 160]]);
  });

  test('small prices keep every decimal', async () => {
    await market.list('8001.HK', '8002.HK');
    const ts = hk('2026-11-03 10:59');
    await market.feedAll('quotes', [
      { symbol: '8001', ts, last: 0.014, prevClose: 0.013 },
      { symbol: '8002', ts, last: 3.125, prevClose: 3.125 },
    ]);
    expect(await user.data('get', '/quotes?symbols=8001,NOPE,8002')).toMatchObject([
      { last: 0.014, prevClose: 0.013, changePct: expect.closeTo(7.69), delayed: false },
      { last: 3.125, changePct: 0 },
    ]);
  });

  test('the later of the newest quote and the newest bar counts', async () => {
    await market.list('0388.HK');
    const tick = (time, last) => ({
      symbol: '0388.HK',
      ts: hk(`2026-11-03 ${time}`),
      last,
      prevClose: 400,
      open: 401,
      high: 409,
      volume: 5000,
    });
    await market.feedAll('quotes', [tick('10:58:30', 404)]);
    await market.feedAll('quotes', [tick('10:58:29', 403)]);
    await market.play([bar('0388.HK', hk('2026-11-03 10:57'), 402)]);
    expect((await quoteOf(user, '388')).last).toBe(404);

    await market.play([bar('0388.HK', hk('2026-11-03 10:58'), [404, 408, 399, 408])]);
    expect(await quoteOf(user, '388')).toMatchObject({
      last: 408,
      changePct: 2,
      open: 401,
      high: 409,
      low: 399,
      volume: 5000,
      ts: hk('2026-11-03 10:59'),
    });
    expect((await server.feed('quotes', [tick('11:05', 1), tick('11:00', 0)])).accepted).toBe(0);
  });
});

describe('imported history', () => {
  test('minutes roll up with their auctions, and a second run changes nothing', async () => {
    const times = ['09:29', '09:30', '11:59', '13:00', '15:59'];
    const rows = times.map((time, row) => bar('9988.HK', hk(`2022-04-11 ${time}`), 100 + row));
    for (let run = 0; run < 2; run++) expect(await market.importBars(rows)).toEqual({ accepted: 5, rejected: [] });
    expect((await candles('9988.HK', '1m')).map(({ ts }) => ts)).toEqual(
      ['09:30', '11:59', '13:00', '15:59'].map((time) => hk(`2022-04-11 ${time}`)),
    );
    expect((await candles('9988.HK', 'day')).map(ohlcv)).toEqual([[100, 104, 100, 104, 500]]);
  });

  test("five-minute ES bars roll up, with Sunday evening in Monday's bar", async () => {
    await market.importBars(
      ['07T22:00', '08T20:55', '08T22:00'].map((time, row) => bar('ES.FUT', `2023-05-${time}Z`, 4100 + row, 0, '5m')),
    );
    expect(await candles('ES.FUT', 'day')).toMatchObject([
      { ts: '2023-05-08T05:00:00.000Z', open: 4100, close: 4101, closed: true },
      { ts: '2023-05-09T05:00:00.000Z', close: 4102, closed: true },
    ]);
  });

  test('minutes age from the later of their trading and their import, and longer bars stay', async () => {
    const minutesLeft = async (symbol, now) => {
      server.clock.set(now);
      await upkeepService(server.context).pruneMinuteBars();
      return (await candlesOf(server.guest, symbol, '1m')).length;
    };
    await market.list('0011.HK');
    await market.play([bar('0011.HK', hk('2026-07-02 10:00'), 5), bar('0011.HK', hk('2026-10-02 10:00'), 6)]);
    expect(await minutesLeft('0011.HK', '2026-11-04')).toBe(1);
    expect((await server.feed('bars', [bar('0011.HK', hk('2026-07-02 10:01'), 7)])).accepted).toBe(0);
    expect(await minutesLeft('9988.HK', '2027-01-30')).toBe(4);
    expect(await minutesLeft('9988.HK', '2027-02-02')).toBe(0);
    expect(await candlesOf(server.guest, '9988.HK', '5m')).toHaveLength(4);
  });
});

test("a date past the calendar's end is refused until that year is imported", async () => {
  server.clock.set(hk('2029-01-02 10:00'));
  const bars = [bar('0700.HK', hk('2029-01-01 09:59'), 10), bar('0700.HK', hk('2029-01-02 09:59'), 10)];
  const statusInHongKong = async () => (await server.guest.data('get', '/markets/status'))[0];
  expect((await server.feed('bars', bars)).rejected[1].reason).toMatch(/calendar does not reach 2029-01-02/);
  expect(await statusInHongKong()).toMatchObject({ phase: 'closed', nextOpen: null, calendarEnded: true });

  const newYear = { market: 'HK', date: '2029-01-01', kind: 'closed' };
  await server.context.db.transaction((transaction) =>
    referenceService(server.context).writeCalendarDays(transaction, [newYear]),
  );
  expect(await server.feed('bars', bars)).toMatchObject({ accepted: 1, rejected: [{ index: 0 }] });
  expect((await statusInHongKong()).phase).toBe('open');
});
