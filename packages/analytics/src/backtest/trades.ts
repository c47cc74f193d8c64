import type { Market, TradeSide } from '@tidebell/shared';
import { countBefore, type Bars } from '../bars';
import type { Ledger } from './ledger';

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

/** Vendors fill a suspension with flat bars of no volume. Indices and some futures move without any volume. */
export const hasTraded = (bars: Bars, bar: number): boolean => bars.volume[bar] > 0 || bars.high[bar] > bars.low[bar];

const NO_TRADE = -1;

/** Makes trades by one set of rules, and writes them into ledgers. */
export class Trader {
  private readonly holdBars: number;
  private readonly sign: number;
  private readonly cost: number;

  constructor({ market, holdBars, side }: TradeRules) {
    this.holdBars = holdBars;
    this.sign = side === 'sell' ? -1 : 1;
    this.cost = ROUND_TRIP_COST[market];
  }

  /** One position at a time: a signal given while a trade is open is passed over. */
  followSignals(ledger: Ledger, subject: Subject): void {
    let freeFrom = 0;
    for (const signal of subject.signals) {
      const exitBar = signal < freeFrom ? NO_TRADE : this.exitAfter(subject, signal);
      if (exitBar === NO_TRADE) continue;
      this.trade(ledger, subject.bars, signal + 1, exitBar);
      freeFrom = exitBar;
    }
  }

  /** The trades of a signal that is always true. */
  followAnyDay(ledger: Ledger, subject: Subject): void {
    for (let bar = subject.firstBar ?? 0; bar < subject.bars.length;) {
      const exitBar = this.exitAfter(subject, bar);
      if (exitBar !== NO_TRADE) this.trade(ledger, subject.bars, bar + 1, exitBar);
      bar = Math.max(exitBar, bar + 1);
    }
  }

  /** The index over the dates of each of `trades`, leaving out those for which it has no bars. */
  followIndex(ledger: Ledger, index: Bars, { entryTs, exitTs, length }: Ledger): void {
    for (let row = 0; row < length; row++) {
      const entryBar = countBefore(index, entryTs[row]);
      let exitBar = entryBar;
      while (index.ts[exitBar] < exitTs[row]) exitBar++;
      if (index.ts[entryBar] === entryTs[row] && index.ts[exitBar] === exitTs[row])
        this.trade(ledger, index, entryBar, exitBar);
    }
  }

  /** Where the trade that follows a signal ends, unless it cannot be entered or has not finished. */
  private exitAfter({ bars, delisted }: Subject, signal: number): number {
    if (signal + 1 >= bars.length || !hasTraded(bars, signal + 1)) return NO_TRADE;
    let exitBar = signal + this.holdBars;
    while (exitBar < bars.length && !hasTraded(bars, exitBar)) exitBar++;
    if (exitBar < bars.length) return exitBar;
    if (!delisted) return NO_TRADE;

    exitBar = bars.length - 1;
    while (!hasTraded(bars, exitBar)) exitBar--;
    return exitBar;
  }

  private trade(ledger: Ledger, { ts, open, close }: Bars, entryBar: number, exitBar: number): void {
    const { sign } = this;
    const entry = open[entryBar];
    let worth = entry;
    let peak = entry;
    let lowestShare = 1 + ledger.worstDrawdown;
    for (let bar = entryBar; bar <= exitBar; bar++) {
      worth = entry + sign * (close[bar] - entry);
      // The larger of the two, without a branch that the processor would guess wrong half of the time.
      peak += (worth - peak + Math.abs(worth - peak)) / 2;
      if (worth >= peak * lowestShare) continue;
      lowestShare = worth / peak;
      ledger.worstDrawdown = lowestShare - 1;
    }

    const netReturn = worth / entry - 1 - this.cost;
    const row = ledger.nextRow();
    ledger.entryBar[row] = entryBar;
    ledger.exitBar[row] = exitBar;
    ledger.entryTs[row] = ts[entryBar];
    ledger.exitTs[row] = ts[exitBar];
    ledger.netReturn[row] = netReturn;
    ledger.won[row] = Number(netReturn > 0);
  }
}
