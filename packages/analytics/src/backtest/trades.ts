import type { Market, TradeSide } from '@tidebell/shared';
import { countBefore, type Bars } from '../bars';

/** Hong Kong's stamp duty is 0.1% each way; the rest allows for fees and the spread. */
export const ROUND_TRIP_COST: Record<Market, number> = { HK: 0.003, US: 0.001, FUT: 0.0002 };

/** One security's history, and where a rule was true in it. */
export interface Subject {
  symbol: string;
  /** Closed bars only. */
  bars: Bars;
  /** The indexes of the bars at whose close the rule was true, ascending. */
  signals: readonly number[];
  /** The first bar at which the rule could have been true. "Any day" starts here too. */
  firstBar?: number;
  /** A trade still open when the security left the market ends at its last price, instead of being dropped. */
  delisted?: boolean;
}

export interface TradeRules {
  market: Market;
  holdBars: number;
  side?: TradeSide;
  /** The market's index, on the same period. */
  index?: Bars;
}

export interface Trade {
  entryBar: number;
  exitBar: number;
  entryTs: number;
  exitTs: number;
  netReturn: number;
  drawdown: number;
}

/** Vendors fill a suspension with flat bars of no volume. Indices and some futures move without any volume. */
export const hasTraded = (bars: Bars, bar: number): boolean => bars.volume[bar] > 0 || bars.high[bar] > bars.low[bar];

const signOf = ({ side }: TradeRules): number => (side === 'sell' ? -1 : 1);

export function tradeBetween(bars: Bars, entryBar: number, exitBar: number, rules: TradeRules): Trade {
  const { close } = bars;
  const entry = bars.open[entryBar];
  const sign = signOf(rules);
  let worth = entry;
  let peak = entry;
  let lowestShare = 1;
  for (let bar = entryBar; bar <= exitBar; bar++) {
    worth = entry + sign * (close[bar] - entry);
    if (worth > peak) peak = worth;
    else if (worth < peak * lowestShare) lowestShare = worth / peak;
  }
  return {
    entryBar,
    exitBar,
    entryTs: bars.ts[entryBar],
    exitTs: bars.ts[exitBar],
    netReturn: worth / entry - 1 - ROUND_TRIP_COST[rules.market],
    drawdown: lowestShare - 1,
  };
}

/** The trade that follows a signal, unless it cannot be entered or has not finished. */
function tradeAfter({ bars, delisted }: Subject, signal: number, rules: TradeRules): Trade | undefined {
  const entryBar = signal + 1;
  if (entryBar >= bars.length || !hasTraded(bars, entryBar)) return undefined;

  let exitBar = signal + rules.holdBars;
  while (exitBar < bars.length && !hasTraded(bars, exitBar)) exitBar++;
  if (exitBar >= bars.length) {
    if (!delisted) return undefined;
    exitBar = bars.length - 1;
    while (!hasTraded(bars, exitBar)) exitBar--;
  }
  return tradeBetween(bars, entryBar, exitBar, rules);
}

/** One position at a time: a signal given while a trade is open is passed over. */
export function signalTrades(subject: Subject, rules: TradeRules): Trade[] {
  const trades = [];
  let freeFrom = 0;
  for (const signal of subject.signals) {
    const trade = signal >= freeFrom && tradeAfter(subject, signal, rules);
    if (!trade) continue;
    trades.push(trade);
    freeFrom = trade.exitBar;
  }
  return trades;
}

/** The trades of a signal that is always true. */
export function anyDayTrades(subject: Subject, rules: TradeRules): Trade[] {
  const trades = [];
  let bar = subject.firstBar ?? 0;
  while (bar < subject.bars.length) {
    const trade = tradeAfter(subject, bar, rules);
    if (trade) trades.push(trade);
    bar = trade ? trade.exitBar : bar + 1;
  }
  return trades;
}

/** The last bar that starts at or before `ts`, or -1. */
export const barAt = (bars: Bars, ts: number): number => countBefore(bars, ts + 1) - 1;

/** The index over the dates of each trade, leaving out those for which it has no bars. */
export function indexTrades(trades: readonly Trade[], rules: TradeRules): Trade[] {
  const { index } = rules;
  if (!index) return [];
  return trades.flatMap(({ entryTs, exitTs }) => {
    const entryBar = barAt(index, entryTs);
    const exitBar = barAt(index, exitTs);
    const covered = index.ts[entryBar] === entryTs && index.ts[exitBar] === exitTs;
    return covered ? [tradeBetween(index, entryBar, exitBar, rules)] : [];
  });
}
