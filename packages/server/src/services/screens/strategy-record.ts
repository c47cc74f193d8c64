import { trackRecord, type Subject } from '@tidebell/analytics/backtest';
import { barsFromColumns, countBefore } from '@tidebell/analytics/bars';
import { compileConditions } from '@tidebell/analytics/conditions';
import { isLiquid } from '@tidebell/analytics/screens';
import type { Security, Strategy, TrackRecord } from '@tidebell/shared';
import type { Context } from '../../context';
import type { Viewer } from '../viewer';
import { compileFor } from './compile-rule';
import { openMarket, type Stock } from './market-view';
import { createPace } from './pace';

const MOST_STOCKS = 200;
const MOST_BARS = 750;
/** Reports come by the quarter, so what they pick is given longer to show. */
const HOLD_BARS = { technical: 5, fundamental: 20 };

/** Evenly spread over the symbols, which knows nothing of how a stock did. Delisted stocks stay in. */
function sampleOf(stocks: Security[]): Security[] {
  const sorted = stocks.toSorted((one, other) => (one.symbol < other.symbol ? -1 : 1));
  const length = Math.min(MOST_STOCKS, sorted.length);
  return Array.from({ length }, (_, place) => sorted[Math.floor((place * sorted.length) / length)]);
}

/** A stock that left the market long ago has older last bars than the rest, so all are cut to one start. */
function overOneSpan(subjects: Subject[]): Subject[] {
  const start = Math.max(...subjects.filter(({ bars }) => bars.length === MOST_BARS).map(({ bars }) => bars.ts[0]));
  return subjects.map((subject) => {
    const firstBar = countBefore(subject.bars, start);
    return { ...subject, firstBar, signals: subject.signals.filter((bar) => bar >= firstBar) };
  });
}

/** What followed a strategy's hits over the recent history of a sample of its market. */
export async function recordOf(context: Context, viewer: Viewer, strategy: Strategy): Promise<TrackRecord> {
  const { market, conditions, liquidOnly } = strategy;
  const set = compileFor(viewer, conditions);
  const { interval } = set;
  const whole = [...new Set([...set.windows.map((window) => window.interval), 'day' as const])];
  const { clock, stocks, read, benchmark } = await openMarket(context, viewer, market, set, { copies: [], whole });

  // Each condition takes a turn of its own. Its companion, which always holds, puts it on the strategy's period.
  const parts = conditions.map((each) => compileConditions([each, { field: 'close', op: 'gt', value: 0, interval }]));
  const forEach = createPace(viewer.locale);

  async function subjectOf(stock: Stock): Promise<Subject> {
    const [history, days] = [stock.bars(interval), stock.bars('day')];
    const bars = barsFromColumns((column) => history[column].slice(-MOST_BARS));
    const wasLiquid = (bar: number) =>
      isLiquid(market, days, clock.countClosed(days, 'day', clock.closeTime(interval, bars.ts[bar])));

    let signals = [...bars.ts.keys()];
    await forEach(parts, (part) => {
      const held = part.history(stock).subarray(-MOST_BARS);
      signals = signals.filter((bar) => held[bar]);
    });
    const { symbol, status } = stock.security;
    return { symbol, bars, signals: liquidOnly ? signals.filter(wasLiquid) : signals, delisted: status === 'delisted' };
  }

  const subjects = [];
  for await (const some of read(sampleOf(stocks))) {
    for (const stock of some) subjects.push(await subjectOf(stock));
  }
  const holdBars = HOLD_BARS[set.needsFundamentals && interval === 'day' ? 'fundamental' : 'technical'];
  return trackRecord(overOneSpan(subjects), { market, holdBars, index: benchmark(interval) });
}
