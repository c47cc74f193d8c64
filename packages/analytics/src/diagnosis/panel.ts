import { hasTraded } from '../backtest';
import { barsFromColumns, type Bars } from '../bars';
import { clamp } from '../series';
import { factorSeries, type StockHistory } from './factor-series';
import { FACTORS, YEAR_BARS } from './factors';
import { marketState, type MarketState } from './market-state';
import { keyOf } from './ranks';

/** The median daily turnover above which a stock is learned from and measured. */
const LIQUID_TURNOVER = 1_000_000;

/** A stock's place in the market on one day. It is absent without a year of history, or without a trade that day. */
export const Standing = { absent: 0, thin: 1, liquid: 2 } as const;

interface PanelStock {
  symbol: string;
  sector: string | null;
  flowEstimated: boolean;
  /** These have an entry for each of the panel's days. */
  standing: Uint8Array;
  /** NaN on a day without trades. */
  open: Float64Array;
  /** The last traded price. */
  close: Float64Array;
  /** A row of factor keys for each day. */
  keys: Uint16Array;
}

/** A market's stocks on one calendar. */
export interface Panel {
  days: Float64Array;
  state: MarketState;
  stocks: PanelStock[];
}

function tradedBars(bars: Bars): Bars {
  const kept: number[] = [];
  for (let bar = 0; bar < bars.length; bar++) if (hasTraded(bars, bar)) kept.push(bar);
  return kept.length === bars.length
    ? bars
    : barsFromColumns((name) => new Float64Array(kept).map((bar) => bars[name][bar]));
}

/** One stock's move counts for no more than this in a day's average, so that a bad price cannot move the market. */
const LARGEST_MOVE = 0.1;

/** An equally weighted index. Unlike a published one, it has a value on every day that the stocks do. */
function averageStock(histories: readonly StockHistory[], days: Float64Array, dayOf: (ts: number) => number): Bars {
  const moves = new Float64Array(days.length);
  const counts = new Int32Array(days.length);
  for (const { bars } of histories) {
    for (let bar = 1; bar < bars.length; bar++) {
      const day = dayOf(bars.ts[bar]);
      moves[day] += clamp(Math.log(bars.close[bar] / bars.close[bar - 1]), -LARGEST_MOVE, LARGEST_MOVE);
      counts[day]++;
    }
  }
  let level = 1;
  const levels = moves.map((move, day) => (level *= Math.exp(move / (counts[day] || 1))));
  return barsFromColumns((name) => (name === 'ts' ? days : levels));
}

function panelStock(history: StockHistory, market: Bars, dayOf: (ts: number) => number): PanelStock {
  const { symbol, sector, bars } = history;
  const { factors, medianTurnover, flowEstimated } = factorSeries(history, market);
  const standing = new Uint8Array(market.length);
  const open = new Float64Array(market.length).fill(NaN);
  const close = new Float64Array(market.length);
  const keys = new Uint16Array(market.length * FACTORS.length);

  for (let bar = YEAR_BARS; bar < bars.length; bar++) {
    const day = dayOf(bars.ts[bar]);
    standing[day] = medianTurnover[bar] > LIQUID_TURNOVER ? Standing.liquid : Standing.thin;
    open[day] = bars.open[bar];
    close[day] = bars.close[bar];
    for (let factor = 0; factor < factors.length; factor++)
      keys[day * factors.length + factor] = keyOf(factors[factor][bar]);
  }
  for (let day = 1; day < close.length; day++) close[day] ||= close[day - 1];
  return { symbol, sector, flowEstimated, standing, open, close, keys };
}

/** Empties `histories` as it goes, so that a large market's bars and factors are not both held in full. */
export function buildPanel(histories: StockHistory[]): Panel {
  const traded = new Set<number>();
  histories.forEach((history, place) => {
    histories[place] = { ...history, bars: tradedBars(history.bars) };
    for (const ts of histories[place].bars.ts) traded.add(ts);
  });
  const days = Float64Array.from(traded).sort();
  const places = new Map(Array.from(days, (ts, day) => [ts, day]));
  const dayOf = (ts: number) => places.get(ts) ?? -1;

  const market = averageStock(histories, days, dayOf);
  const stocks = [];
  for (let history = histories.shift(); history; history = histories.shift())
    stocks.push(panelStock(history, market, dayOf));
  return { days, state: marketState(market), stocks };
}

/**
 * The return from the open after `day` to the close `holdDays` on, or NaN if the stock could not be bought. One that
 * stops trading meanwhile stays in at its last price, so the outcome is always known on that last day.
 */
export const outcomeOf = (stock: PanelStock, day: number, holdDays: number): number =>
  stock.close[day + holdDays] / stock.open[day + 1] - 1;
