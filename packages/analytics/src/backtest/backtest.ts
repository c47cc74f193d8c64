import type { Backtest, BacktestCase } from '@tidebell/shared';
import { quantile } from 'simple-statistics';
import { isoInstant, replay, spanOf, summarise, type Replay } from './track-record';
import { barAt, type Subject, type TradeRules } from './trades';

const LISTED_CASES = 100;
const CURVE_POINTS = 120;
const BINS_EACH_SIDE = 6;
const BIN_WIDTHS = [0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.03, 0.05, 0.1];

function histogramOf(returns: number[]): Backtest['histogram'] {
  if (returns.length === 0) return [];
  const reach = quantile(returns.map(Math.abs), 0.95);
  const width = BIN_WIDTHS.find((each) => each * BINS_EACH_SIDE >= reach) ?? 0.2;
  const edge = (bin: number) => Number(((bin - BINS_EACH_SIDE) * width).toFixed(4));
  const bins = Array.from({ length: 2 * BINS_EACH_SIDE }, (_, bin) => ({
    from: edge(bin),
    to: edge(bin + 1),
    count: 0,
  }));
  for (const value of returns) {
    const bin = Math.ceil(value / width) - 1 + BINS_EACH_SIDE;
    bins[Math.min(bins.length - 1, Math.max(0, bin))].count++;
  }
  return bins;
}

function equityOf(replays: readonly Replay[]): Backtest['equity'] {
  const traded = replays.filter(({ trades }) => trades.length > 0);
  const span = spanOf(traded);
  if (!span) return [];
  const [from, to] = span;
  const points = Array.from({ length: CURVE_POINTS }, (_, point) => ({
    ts: Math.round(from + ((to - from) * point) / (CURVE_POINTS - 1)),
    strategy: 0,
    buyAndHold: 0,
  }));

  for (const { subject, trades } of traded) {
    const { bars, firstBar = 0 } = subject;
    let worth = 1;
    let next = 0;
    for (const point of points) {
      for (; next < trades.length && trades[next].exitTs <= point.ts; next++) {
        worth *= Math.max(0, 1 + trades[next].netReturn);
      }
      const bar = Math.max(firstBar, barAt(bars, point.ts));
      point.strategy += worth / traded.length;
      point.buyAndHold += bars.close[bar] / bars.close[firstBar] / traded.length;
    }
  }
  return points.map((point) => ({ ...point, ts: isoInstant(point.ts) }));
}

const newestCases = (replays: readonly Replay[]): BacktestCase[] =>
  replays
    .flatMap(({ subject, trades }) => trades.slice(-LISTED_CASES).map((trade) => ({ subject, trade })))
    .sort((one, other) => other.trade.entryTs - one.trade.entryTs)
    .slice(0, LISTED_CASES)
    .map(({ subject: { symbol, bars }, trade }) => ({
      symbol,
      signalTs: isoInstant(bars.ts[trade.entryBar - 1]),
      entryTs: isoInstant(trade.entryTs),
      exitTs: isoInstant(trade.exitTs),
      entryPrice: bars.open[trade.entryBar],
      exitPrice: bars.close[trade.exitBar],
      netReturn: trade.netReturn,
    }));

/** The track record, with its histogram, equity curve and cases. */
export function backtest(subjects: readonly Subject[], rules: TradeRules): Backtest {
  const replays = subjects.map((subject) => replay(subject, rules));
  return {
    ...summarise(replays, rules),
    histogram: histogramOf(replays.flatMap(({ trades }) => trades.map((trade) => trade.netReturn))),
    equity: equityOf(replays),
    cases: newestCases(replays),
  };
}
