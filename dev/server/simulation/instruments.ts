import { readFileSync } from 'node:fs';
import { addDays } from '@tidebell/server/lib/exchange-time';
import type { Venue } from '@tidebell/server/ports/market.port';
import type { CbbcTerms, FeedSecurity, StockMarket } from '@tidebell/shared';
import { parse } from 'csv-parse/sync';

/** What moves a price: a company, or a whole market. */
export interface Asset {
  symbol: string;
  home: StockMarket;
  sector?: string;
  /** The last close before the simulation's first day. */
  price: number;
  turnoverMillions: number;
  /** Daily, in percent, on top of what the market and the sector bring. */
  volatility: number;
}

export interface Instrument {
  security: FeedSecurity & { lotSize: number };
  venue: Venue;
  asset: Asset;
  /** The traded price, on the instrument's ticks, when its asset is at `spot`. */
  priceAt(spot: number): number;
  /** Trading days counted from the simulation's first, so that history is negative. */
  firstDay?: number;
  lastDay?: number;
}

type Company = Required<Omit<Asset, 'home'>> & { name: string; nameZh: string; lotSize: number };

const COMPANIES = parse<Company>(readFileSync(new URL('companies.csv', import.meta.url)), {
  columns: true,
  cast: true,
});

const HK_TICKS = [
  [0.25, 0.001],
  [10, 0.005],
  [20, 0.01],
  [50, 0.02],
  [100, 0.05],
  [200, 0.1],
  [500, 0.2],
  [1000, 0.5],
];

const onTick = (price: number, tick: number) => Math.round(Math.max(1, Math.round(price / tick)) * tick * 1e4) / 1e4;
export const hongKongTick = (price: number): number => HK_TICKS.find(([upTo]) => price <= upTo)?.[1] ?? 1;
const onHongKongTick = (price: number) => onTick(price, hongKongTick(price));

function stock(
  { name, nameZh, lotSize, ...figures }: Company,
  life: Pick<Instrument, 'firstDay' | 'lastDay'> = {},
): Instrument {
  const { symbol, sector } = figures;
  const home = symbol.endsWith('.HK') ? 'HK' : 'US';
  return {
    security: { symbol, name, nameZh, sector, lotSize, status: life.lastDay === undefined ? 'listed' : 'suspended' },
    venue: home,
    asset: { ...figures, home },
    priceAt: home === 'HK' ? onHongKongTick : (spot) => onTick(spot, 0.01),
    ...life,
  };
}

function index(symbol: string, name: string, nameZh: string, asset: Omit<Asset, 'symbol'>): Instrument {
  return {
    security: { symbol, name, nameZh, lotSize: 1 },
    venue: asset.home,
    asset: { ...asset, symbol },
    priceAt: (spot) => onTick(spot, 0.01),
  };
}

const FUTURES_BASIS = 1.0015;

function future(
  symbol: string,
  name: string,
  nameZh: string,
  venue: Venue,
  { asset }: Instrument,
  tick: number,
): Instrument {
  return {
    security: { symbol, name, nameZh, lotSize: 1 },
    venue,
    asset: { ...asset, turnoverMillions: 4000 },
    priceAt: (spot) => onTick(spot * FUTURES_BASIS, tick),
  };
}

function cbbc(
  code: number,
  { security, asset }: Instrument,
  side: CbbcTerms['side'],
  distance: number,
  expiry: string,
): Instrument {
  const direction = side === 'bull' ? 1 : -1;
  const callPrice = Number((asset.price * (1 - direction * distance)).toPrecision(3));
  const strike = Number((callPrice * (1 - direction * 0.005)).toPrecision(4));
  const ratio = asset.sector ? 500 : 10_000;
  return {
    security: {
      symbol: `${code}.HK`,
      name: `${security.name} ${side === 'bull' ? 'Bull' : 'Bear'} ${callPrice}`,
      nameZh: `${security.nameZh}${side === 'bull' ? '牛' : '熊'}證 ${callPrice}`,
      lotSize: 10_000,
      type: 'cbbc',
      cbbc: { underlying: security.symbol, side, strike, callPrice, ratio, expiry },
    },
    venue: 'HK',
    asset: { ...asset, turnoverMillions: 30 },
    priceAt: (spot) => onHongKongTick(Math.max(0, (direction * (spot - strike)) / ratio) + 0.01),
    firstDay: -5,
  };
}

const madeUp = (symbol: string, name: string, nameZh: string, price: number): Company => ({
  symbol,
  name,
  nameZh,
  price,
  sector: 'Industrials',
  lotSize: 2000,
  turnoverMillions: 0.4,
  volatility: 3,
});

/** Everything on the simulated market whose first day is `firstDate`. */
export function listInstruments(firstDate: string): Instrument[] {
  const stocks = COMPANIES.map((company) => stock(company));
  const technology = { sector: 'Information Technology', volatility: 0.3 };
  const hangSeng = index('HSI.IDX', 'Hang Seng Index', '恒生指數', {
    home: 'HK',
    price: 25_900,
    turnoverMillions: 7e7,
    volatility: 0,
  });
  const standardAndPoors = index('SPX.IDX', 'S&P 500', '標普500指數', {
    home: 'US',
    price: 6800,
    turnoverMillions: 3e7,
    volatility: 0,
  });
  const underlyings = [hangSeng, ...stocks.slice(0, 4)];
  const expiry = addDays(firstDate, 730);

  return [
    ...stocks,
    stock(madeUp('8991.HK', 'Sample Penny Stock', '示例仙股', 0.014)),
    stock(madeUp('8992.HK', 'Sample New Listing', '示例新股', 3.125), { firstDay: -2 }),
    stock(madeUp('8993.HK', 'Sample Suspended Stock', '示例停牌股', 1.48), { lastDay: -12 }),
    hangSeng,
    index('HSTECH.IDX', 'Hang Seng Tech Index', '恒生科技指數', {
      ...technology,
      home: 'HK',
      price: 5650,
      turnoverMillions: 9e6,
    }),
    standardAndPoors,
    index('NDX.IDX', 'Nasdaq 100', '納斯達克100指數', {
      ...technology,
      home: 'US',
      price: 25_100,
      turnoverMillions: 3e7,
    }),
    future('HSI.FUT', 'Hang Seng Index Futures', '恒指期貨', 'HKFE', hangSeng, 1),
    future('ES.FUT', 'E-mini S&P 500 Futures', '標普500期貨', 'CME', standardAndPoors, 0.25),
    ...underlyings.flatMap((underlying, n) => {
      const distance = underlying === hangSeng ? 0.07 : 0.14;
      return [
        cbbc(55_001 + n, underlying, 'bull', distance, expiry),
        cbbc(65_001 + n, underlying, 'bear', distance, expiry),
      ];
    }),
  ];
}
