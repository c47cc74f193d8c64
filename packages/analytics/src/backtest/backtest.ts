import type { Backtest, BacktestCase } from '@tidebell/shared';
import { barInstant } from '../bars';
import { clamp } from '../series';
import type { Ledger } from './ledger';
import { replay } from './track-record';
import type { Subject, TradeRules } from './trades';

const LISTED_CASES = 100;
const CURVE_POINTS = 120;
const BINS_EACH_SIDE = 6;
/** In hundredths of a percent. */
const BIN_WIDTHS = [5, 10, 20, 50, 100, 200, 300, 500, 1000];
/** This many times the average size of a return takes in nearly all of them. */
const HISTOGRAM_REACH = 2.5;

function histogramOf({ netReturn, length }: Ledger): Backtest['histogram'] {
  if (length === 0) return [];
  let sizes = 0;
  for (let row = 0; row < length; row++) sizes += 10_000 * Math.abs(netReturn[row]);
  const width = BIN_WIDTHS.find((each) => each * BINS_EACH_SIDE >= (HISTOGRAM_REACH * sizes) / length) ?? 2000;

  const bins = [];
  for (let bin = -BINS_EACH_SIDE; bin < BINS_EACH_SIDE; bin++) {
    bins.push({ from: (bin * width) / 10_000, to: ((bin + 1) * width) / 10_000, count: 0 });
  }
  for (let row = 0; row < length; row++) {
    const bin = Math.ceil((10_000 * netReturn[row]) / width) - 1 + BINS_EACH_SIDE;
    bins[clamp(bin, 0, bins.length - 1)].count++;
  }
  return bins;
}

/** Evenly spaced bars of the longest history, stretched to the first and last bar of any. */
function curveTimes(subjects: readonly Subject[], holdBars: number): number[] {
  const spans = subjects.map(({ bars, firstBar }) => bars.ts.subarray(firstBar));
  const longest = spans.reduce((best, span) => (span.length > best.length ? span : best));
  const step = Math.max(holdBars, Math.ceil(longest.length / (CURVE_POINTS - 1)));
  const times = [Math.min(...spans.map((span) => span[0]))];
  for (let bar = step; bar < longest.length - 1; bar += step) times.push(longest[bar]);
  times.push(Math.max(...spans.map((span) => span[span.length - 1])));
  return times;
}

function equityOf(subjects: readonly Subject[], cases: Ledger, holdBars: number): Backtest['equity'] {
  if (cases.length === 0) return [];
  const accounts = subjects.map((subject) => ({ subject, rows: [] as number[] }));
  for (let row = 0; row < cases.length; row++) accounts[cases.stock[row]].rows.push(row);
  const traded = accounts.filter(({ rows }) => rows.length > 0);
  const times = curveTimes(
    traded.map(({ subject }) => subject),
    holdBars,
  );
  const points = times.map((ts) => ({ ts: barInstant(ts), strategy: 0, buyAndHold: 0 }));

  for (const { subject, rows } of traded) {
    const { bars, firstBar = 0 } = subject;
    const { ts, close } = bars;
    const stake = 1 / traded.length;
    let worth = stake;
    for (let point = 0, next = 0, bar = firstBar; point < times.length; point++) {
      const time = times[point];
      for (; next < rows.length && cases.exitTs[rows[next]] <= time; next++) {
        worth *= Math.max(0, 1 + cases.netReturn[rows[next]]);
      }
      while (bar + 1 < ts.length && ts[bar + 1] <= time) bar++;
      points[point].strategy += worth;
      points[point].buyAndHold += stake * (close[bar] / close[firstBar]);
    }
  }
  return points;
}

function newestCases(subjects: readonly Subject[], cases: Ledger): BacktestCase[] {
  const newest = [];
  for (let row = cases.length - 1; row >= 0 && newest.length < LISTED_CASES; row--) {
    const { symbol, bars } = subjects[cases.stock[row]];
    newest.push({
      symbol,
      signalTs: barInstant(bars.ts[cases.entryBar[row] - 1]),
      entryTs: barInstant(cases.entryTs[row]),
      exitTs: barInstant(cases.exitTs[row]),
      entryPrice: bars.open[cases.entryBar[row]],
      exitPrice: bars.close[cases.exitBar[row]],
      netReturn: cases.netReturn[row],
    });
  }
  return newest;
}

/** The track record, with its histogram, equity curve and cases. */
export function backtest(subjects: readonly Subject[], rules: TradeRules): Backtest {
  const { record, cases } = replay(subjects, rules);
  return Object.assign(record, {
    histogram: histogramOf(cases),
    equity: equityOf(subjects, cases, rules.holdBars),
    cases: newestCases(subjects, cases),
  });
}
