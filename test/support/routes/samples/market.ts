import * as watchlist from '@tidebell/server/repositories/market/watchlist.repository';
import { bar, hk } from '../../market';
import { STOCK, TODAY, YESTERDAY } from '../world';
import { sample } from './sample';

const chart =
  (query = {}, params = {}) =>
  ({ size }) => ({
    params,
    query: { symbol: STOCK, interval: 'day', limit: size.bars, ...query },
  });
const everyStock = ({ symbols }) => ({ query: { symbols: symbols.join() } });
const ofStock = { params: { symbol: STOCK } };

/** Leaves room for `STOCK`, the first. */
const watching =
  (requestFor) =>
  async ({ server, owner, symbols: [, ...others] }) => {
    if (others.length > 0) await watchlist.replace(server.context.db, owner.user.id, others, hk(`${YESTERDAY} 12:00`));
    return requestFor(others);
  };

const feed = (kind, record) =>
  sample(`POST /feed/${kind}`, 'feed', ({ symbols, size }) => ({
    body: symbols.slice(0, size.items).map((symbol) => ({ ...record, symbol })),
  }));

const LATELY = hk(`${TODAY} 10:29`);
const TERMS = { underlying: 'HSI.IDX', side: 'bull', strike: 40, callPrice: 41, ratio: 100, expiry: '2027-06-29' };

export const marketSamples = [
  sample('GET /search', 'everyone', { query: { q: 'company' } }),
  sample('GET /quotes', 'everyone', everyStock),
  sample('GET /candles', 'everyone', chart({ before: hk('2026-12-01 00:00') })),
  sample('GET /candles, minutes', 'everyone', chart({ interval: '1m', after: hk(`${TODAY} 10:00`) })),
  sample('GET /candles, hours', 'everyone', chart({ interval: '60m' })),
  sample('GET /candles, weeks', 'everyone', chart({ interval: 'week' })),
  sample('GET /securities/:symbol', 'everyone', ofStock),
  sample('GET /securities/:symbol/adjustments', 'everyone', async ({ server }) => {
    await server.feed('actions', [{ symbol: STOCK, exDate: '2026-09-01', kind: 'dividend', amount: 0.5 }]);
    return ofStock;
  }),
  sample('GET /markets/status', 'everyone'),
  sample('GET /markets/overview', 'everyone'),
  sample('GET /markets/movers', 'everyone', { query: { market: 'HK' } }),

  sample(
    'GET /watchlist',
    'ownList',
    watching(() => ({})),
  ),
  sample(
    'POST /watchlist',
    'members',
    watching(() => ({ body: { symbol: STOCK, position: 0 } })),
  ),
  sample(
    'PUT /watchlist/order',
    'ownList',
    watching((symbols) => ({ body: { symbols: symbols.toReversed() } })),
  ),
  sample(
    'DELETE /watchlist/:symbol',
    'ownList',
    watching(([symbol]) => ({ params: { symbol } })),
  ),

  sample('GET /indicators', 'everyone'),
  sample('GET /indicators/:id/series', 'everyone', chart({ params: '12,26,9' }, { id: 'macd' })),
  sample('GET /indicators/:id/series, minutes', 'everyone', chart({ interval: '1m' }, { id: 'boll' })),
  sample('GET /indicators/:id/series, Trading King', 'premium', chart({}, { id: 'trading-king' })),
  sample('GET /indicators/:id/series, Six Dimension', 'premium', chart({}, { id: 'six-dimension' })),
  sample('GET /patterns', 'everyone', chart()),
  sample('GET /levels', 'everyone', { query: { symbol: STOCK, interval: 'day', before: hk('2026-12-01 00:00') } }),
  sample('GET /signals/latest', 'everyone', everyStock),
  sample('GET /conditions/fields', 'everyone'),
  sample('POST /formulas/check', 'everyone', { body: { formula: 'CROSS(C, MA(C, 20)) AND V > REF(V, 1);' } }),

  sample('GET /diagnosis/:symbol', 'subscribers', ofStock),
  sample('GET /diagnosis/:symbol/summary', 'everyone', ofStock),
  sample('GET /report-card', 'subscribers', { query: { market: 'HK' } }),
  sample('GET /track-record', 'everyone', {
    query: { symbol: STOCK, interval: 'day', indicatorId: 'macd', params: '{"fast":10}', holdBars: 5 },
  }),
  sample('GET /track-record, a pattern', 'everyone', { query: { symbol: STOCK, interval: '1m', patternId: 'hammer' } }),
  sample('GET /track-record, Trading King', 'premium', {
    query: { symbol: STOCK, indicatorId: 'trading-king', kind: 'buy' },
  }),

  feed('securities', { name: 'Company', nameZh: '公司', currency: 'HKD', lotSize: 100, status: 'listed' }),
  sample('POST /feed/securities, a CBBC', 'feed', {
    body: [{ symbol: '55001.HK', market: 'HK', type: 'cbbc', sector: 'Index', cbbc: TERMS }],
  }),
  feed('quotes', {
    ts: hk(`${TODAY} 10:30:20`),
    last: 51,
    prevClose: 49,
    open: 50,
    high: 52,
    low: 48,
    volume: 9000,
    turnover: 450_000,
  }),
  feed('bars', { ...bar(STOCK, LATELY, [50, 52, 48, 51]), turnover: 5000 }),
  feed('bars, days', bar(STOCK, YESTERDAY, [50, 52, 48, 51], 1e6, 'day')),
  feed('actions', { exDate: '2026-06-01', kind: 'split', ratio: 2 }),
  feed('actions, a dividend', { exDate: '2026-09-01', kind: 'dividend', amount: 0.5 }),
  feed('fundamentals', { publishedAt: '2026-10-20', pe: 12.5, roe: 14, marketCap: 3e11 }),
  feed('flows', { date: YESTERDAY, netInflow: -2e6, mainNetInflow: 5e5 }),
];
