import { marketEndpoints, MARKETS } from '@tidebell/shared';
import { ApiFailure } from '@tidebell/mobile/ports/api.port';

export const NOW = '2026-11-03T02:00:00.000Z';
const DAY = 86_400_000;

function listing(symbol, name, nameZh, market, type, prevClose, last) {
  const inUs = market === 'US';
  const range = { open: prevClose, high: Math.max(prevClose, last), low: Math.min(prevClose, last) };
  const changePct = (last / prevClose - 1) * 100;
  return {
    symbol,
    name,
    nameZh,
    market,
    type,
    currency: inUs ? 'USD' : 'HKD',
    timeZone: inUs ? 'America/New_York' : 'Asia/Hong_Kong',
    lotSize: inUs ? 1 : 100,
    sector: null,
    status: 'listed',
    cbbc: null,
    quote: { symbol, last, prevClose, ...range, volume: 1e6, turnover: last * 1e6, changePct, ts: NOW, delayed: false },
  };
}

export const SECURITIES = [
  listing('0700.HK', 'Tencent', '騰訊控股', 'HK', 'stock', 500, 510),
  listing('0005.HK', 'HSBC Holdings', '滙豐控股', 'HK', 'stock', 100, 99),
  listing('AAPL', 'Apple', '蘋果', 'US', 'stock', 200, 210),
  listing('HSI.IDX', 'Hang Seng Index', '恒生指數', 'HK', 'index', 25_000, 25_100),
  listing('SPX.IDX', 'S&P 500', '標普500指數', 'US', 'index', 6000, 5970),
  listing('HSI.FUT', 'Hang Seng Index Futures', '恒指期貨', 'FUT', 'future', 25_000, 25_150),
];

export function securityOf(symbol) {
  const security = SECURITIES.find((each) => each.symbol === symbol);
  if (!security) throw new ApiFailure('UNKNOWN_SYMBOL', `No security ${symbol}`);
  return security;
}

export const statusOf = (market, user) => ({
  market,
  phase: 'open',
  nextOpen: null,
  feedDownSince: null,
  realtime: Boolean(user),
  source: 'Fixed prices',
  now: NOW,
});

/** 120 bars that swing about the last price and end on it. */
export function candlesOf(symbol, interval = 'day') {
  const priceAt = (barsAgo) => securityOf(symbol).quote.last * (1 - 0.05 * Math.sin(barsAgo / 6));
  return Array.from({ length: 120 }, (_, barsAgo) => {
    const [open, close] = [priceAt(barsAgo + 1), priceAt(barsAgo)];
    const range = { high: Math.max(open, close) * 1.005, low: Math.min(open, close) * 0.995 };
    const ts = new Date(Date.parse(NOW) - barsAgo * DAY).toISOString();
    return { symbol, interval, ts, open, close, ...range, volume: 1e6, turnover: null, closed: barsAgo > 0 };
  }).reverse();
}

const ofType = (type) => SECURITIES.filter((security) => security.type === type);

export function serveFixedMarket({ answer }) {
  answer(marketEndpoints.status, ({ user }) => MARKETS.map((market) => statusOf(market, user)));
  answer(marketEndpoints.quotes, ({ query }) => query.symbols.split(',').map((symbol) => securityOf(symbol).quote));
  answer(marketEndpoints.candles, ({ query }) => (query.before ? [] : candlesOf(query.symbol, query.interval)));
  answer(marketEndpoints.search, ({ query }) =>
    SECURITIES.filter(({ symbol, name }) => `${symbol} ${name}`.toLowerCase().includes(query.q.toLowerCase())),
  );
  answer(marketEndpoints.security, ({ params, user }) => {
    const security = securityOf(params.symbol);
    const { last } = security.quote;
    return { ...security, yearHigh: last * 1.2, yearLow: last * 0.8, marketStatus: statusOf(security.market, user) };
  });
  answer(marketEndpoints.overview, {
    indices: ofType('index').map((index) => ({ ...index, sparkline: [index.quote.prevClose, index.quote.last] })),
    futures: ofType('future'),
  });
  answer(marketEndpoints.movers, ({ query }) => {
    const stocks = ofType('stock').filter(({ market }) => market === query.market);
    const gainers = stocks.filter(({ quote }) => quote.changePct > 0);
    const losers = stocks.filter(({ quote }) => quote.changePct < 0);
    return { gainers, losers, breadth: { up: gainers.length, flat: 0, down: losers.length } };
  });
}
