import { conditionEndpoints, indicatorEndpoints } from '@tidebell/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY, walkRows } from '../support/made-up-bars';
import { bar, candlesOf, hk, marketOf, minutes } from '../support/market';
import { startTestServer } from '../support/server';

let server, free, premium;

/** Daily records that end on 2 November. The import drops those on weekends and holidays. */
const daysOf = (symbol, rows) =>
  rows.map((row, at) =>
    bar(symbol, Date.parse(hk('2026-11-02 10:00')) - (rows.length - 1 - at) * DAY, row, row[4], 'day'),
  );

beforeAll(async () => {
  server = await startTestServer({ now: hk('2026-11-03 09:30') });
  const market = marketOf(server);
  const decline = Array.from({ length: 200 }, (_, day) => [
    200 - day / 2,
    201 - day / 2,
    199 - day / 2,
    199.5 - day / 2,
  ]);
  await market.importBars(daysOf('0700.HK', walkRows(700, 1, 400)));
  await market.importBars(daysOf('HSI.IDX', walkRows(700, 2, 20_000)));
  await market.importBars(daysOf('0005.HK', [...decline, [101, 180, 101, 180, 9000]]));
  await market.list('0001.HK', 'AAPL');
  // Forty minutes down and three sharply up, which leaves a five-minute bar forming.
  await market.play(minutes('0001.HK', hk('2026-11-03 09:30'), 43, (minute) => (minute < 40 ? 50 - minute / 10 : 52)));
  [free, premium] = [await server.signUp(), await server.signUp({ premium: true })];
});
afterAll(() => server.stop());

const seriesOf = (client, id, query) => client.data('get', `/indicators/${id}/series?${query}`);
const inChinese = async (request) => (await request.set('Accept-Language', 'zh-HK')).body;

it("lists the catalogue in the caller's language, searchable in both", async () => {
  const list = indicatorEndpoints.list.response.parse((await inChinese(server.guest.get('/indicators'))).data);
  const classics = ['rsi', 'atr', 'macd', 'kdj', 'boll', 'adx', 'cci', 'mfi', 'obv'];
  expect(list.map(({ id }) => id)).toEqual(expect.arrayContaining(classics));
  expect(list.filter((each) => each.premium).map(({ id }) => id)).toEqual(['trading-king', 'six-dimension']);
  expect(list.find(({ id }) => id === 'boll')).toMatchObject({
    name: '保力加通道',
    keywords: expect.stringContaining('bollinger'),
    pane: 'main',
    params: [{ default: 20 }, { default: 2 }],
  });
});

describe('a series', () => {
  it.each(['day', 'week'])('lines up with the %s candles, and is null while warming up', async (interval) => {
    const candles = await candlesOf(free, '0700.HK', interval);
    const { ts, plots } = await seriesOf(free, 'sma', `symbol=700&interval=${interval}&limit=1000&params=2`);
    expect(ts).toEqual(candles.map((candle) => candle.ts));
    expect(plots.sma).toEqual(
      candles.map(({ close }, at) => (at ? expect.closeTo((close + candles[at - 1].close) / 2, 6) : null)),
    );
  });

  it.each(['macd', 'obv', 'beta'])('of %s is the same on every page', async (id) => {
    const whole = indicatorEndpoints.series.response.parse(await seriesOf(free, id, 'symbol=0700.HK&limit=400'));
    const page = await seriesOf(free, id, `symbol=0700.HK&limit=50&before=${whole.ts[300]}`);
    expect(page.ts).toEqual(whole.ts.slice(250, 300));
    expect(page.signals).toEqual(whole.signals.filter(({ ts }) => page.ts.includes(ts)));
    for (const [key, values] of Object.entries(whole.plots)) expect(page.plots[key]).toEqual(values.slice(250, 300));
    expect(Object.values(page.plots).flat()).not.toContain(null);
  });

  it('takes parameters in order or by name', async () => {
    const forms = ['5,35', '[5,35,9]', '{"fast":5,"slow":35}', ''];
    const [first, ...rest] = await Promise.all(
      forms.map((form) => seriesOf(free, 'MACD', `symbol=700&params=${encodeURIComponent(form)}`)),
    );
    expect(rest.map(({ plots }) => plots.dif.at(-1) === first.plots.dif.at(-1))).toEqual([true, true, false]);
  });

  it('plots the forming bar, but marks only closed ones', async () => {
    const forming = await seriesOf(free, 'sma', 'symbol=0001.HK&interval=5m&params=2');
    expect([forming.plots.sma.at(-1), forming.signals]).toEqual([expect.closeTo((46.1 + 52) / 2), []]);
    expect((await seriesOf(free, 'sma', 'symbol=0001.HK&interval=1m&params=2')).signals).toEqual([
      {
        symbol: '0001.HK',
        indicatorId: 'sma',
        interval: '1m',
        ts: hk('2026-11-03 10:10'),
        kind: 'reversalUp',
        direction: 'up',
        label: 'Turns bullish',
      },
    ]);
  });

  it('is fifteen minutes old for a guest', async () => {
    const { ts, signals } = await seriesOf(server.guest, 'sma', 'symbol=0001.HK&interval=1m&params=2');
    expect([ts.at(-1), signals]).toEqual([hk('2026-11-03 09:57'), []]);
  });

  it('is empty for a security with no bars or index', async () => {
    expect(await seriesOf(free, 'beta', 'symbol=AAPL')).toEqual({ ts: [], plots: { beta: [] }, signals: [] });
  });

  it.each(['trading-king', 'SIX_DIMENSION'])('of %s needs premium', async (id) => {
    for (const client of [server.guest, free]) {
      const { status, body } = await client.get(`/indicators/${id}/series?symbol=0700.HK`);
      expect([status, body]).toEqual([403, { ok: false, error: 'PREMIUM_REQUIRED', message: expect.any(String) }]);
    }
    expect((await seriesOf(premium, id, 'symbol=0700.HK')).signals.length).toBeGreaterThan(2);
  });

  it.each([
    ['nothing/series?symbol=700', 404, /no indicator called nothing/],
    ['rsi/series?symbol=9999', 404, /9999/],
    ['rsi/series?symbol=700&params=0', 400, /whole number from 2 to 250/],
    ['rsi/series?symbol=700&params=fast', 400, /numbers in order/],
    ['rsi/series?symbol=700&limit=1001', 400, /limit/],
  ])('at %s is refused', async (path, status, cause) => {
    const response = await free.get(`/indicators/${path}`);
    expect([response.status, response.body.message]).toEqual([status, expect.stringMatching(cause)]);
  });
});

it('tags a pattern on its closing candle, with its direction and meaning', async () => {
  const { data } = await inChinese(server.guest.get('/patterns?symbol=0005.HK&limit=1'));
  expect(indicatorEndpoints.patterns.response.parse(data)).toMatchObject([
    { patternId: 'bullish-engulfing', candles: 2, meaning: expect.stringContaining('買方') },
    {
      patternId: 'bullish-marubozu',
      kind: 'pattern',
      direction: 'up',
      ts: hk('2026-11-02 00:00'),
      label: '光頭光腳大陽燭',
    },
  ]);
});

it('gives support under the price and resistance over it, now or as of an earlier bar', async () => {
  const candles = await candlesOf(free, '0700.HK', 'day');
  for (const [query, { close }] of [
    ['', candles.at(-1)],
    [`&before=${candles[300].ts}`, candles[299]],
  ]) {
    const levels = indicatorEndpoints.levels.response.parse(await free.data('get', `/levels?symbol=0700.HK${query}`));
    expect(levels.length).toBeGreaterThan(1);
    expect(levels.map(({ kind }) => kind)).toEqual(
      levels.map(({ price }) => (price > close ? 'resistance' : 'support')),
    );
  }
});

describe('signal badges', () => {
  const badgesFor = (client) => client.data('get', '/signals/latest?symbols=5,0005.HK,AAPL,9999');

  it('show a premium signal only to a subscriber', async () => {
    expect(await badgesFor(premium)).toMatchObject([
      { symbol: '0005.HK', indicatorId: 'trading-king', kind: 'buy', barsAgo: 0 },
    ]);
    for (const client of [free, server.guest])
      expect(await badgesFor(client)).toMatchObject([{ indicatorId: 'two-colour' }]);
  });

  it('lapse when a stock stops trading', async () => {
    server.clock.advance(20 * DAY);
    expect(await badgesFor(server.guest)).toEqual([]);
    server.clock.advance(-20 * DAY);
  });
});

it('lists the fields that a condition can test', async () => {
  const fields = conditionEndpoints.fields.response.parse(
    (await inChinese(server.guest.get('/conditions/fields'))).data,
  );
  const wanted = ['MA20', 'roe', 'pattern.hammer', 'signal.trading-king.buy'];
  expect(wanted.map((id) => fields.find((field) => field.id === id))).toMatchObject([
    { group: 'average', unit: 'price' },
    { name: '股本回報率', unit: 'percent' },
    { name: '鎚頭', unit: 'flag' },
    { premium: true },
  ]);
});

it('checks a typed formula, and says where and why it is wrong', async () => {
  const check = async (formula) => (await inChinese(server.guest.post('/formulas/check', { formula }))).data;
  expect(await check('選股：C>MA（C，20）；')).toEqual({ valid: true, problem: null });
  expect(await check('A:=C;\nA>ZIG(3,5);')).toEqual({
    valid: false,
    problem: { message: expect.stringContaining('ZIG 是未來函數'), position: 8, length: 3, line: 2, column: 3 },
  });
  expect((await check('C+'.repeat(50_000))).problem.message).toContain('4000');
});
