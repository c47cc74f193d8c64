import type { TrackRecord, TrackVerdict } from '@tidebell/shared';
import { criticalT, estimateMean, outcomeStats } from './statistics';
import {
  anyDayTrades,
  indexTrades,
  ROUND_TRIP_COST,
  signalTrades,
  type Subject,
  type Trade,
  type TradeRules,
} from './trades';

/** The fewest separate stretches of time on which a verdict is given. */
const FEWEST_PERIODS = 20;

/** `excess` is the gain over the same stock's average trade, so that picking stocks that rose anyway earns nothing. */
type MeasuredTrade = Trade & { excess: number };

export interface Replay {
  subject: Subject;
  trades: MeasuredTrade[];
  anyDay: Trade[];
}

export const isoInstant = (ts: number): string => new Date(ts).toISOString();

export function replay(subject: Subject, rules: TradeRules): Replay {
  const anyDay = anyDayTrades(subject, rules);
  const usual = anyDay.reduce((total, trade) => total + trade.netReturn, 0) / (anyDay.length || 1);
  const trades = signalTrades(subject, rules).map((trade) => Object.assign(trade, { excess: trade.netReturn - usual }));
  return { subject, trades, anyDay };
}

const byEntry = <T extends Trade>(lists: T[][]): T[] =>
  lists.length === 1 ? lists[0] : lists.flat().sort((one, other) => one.entryTs - other.entryTs);

function verdictOf(trades: readonly MeasuredTrade[], avgReturn = 0): TrackVerdict {
  const { mean, standardError, periods } = estimateMean(trades, (trade) => trade.excess);
  if (periods < FEWEST_PERIODS) return 'tooFew';
  // The floor keeps rounding noise from passing for an edge where every trade is alike.
  const margin = Math.max(criticalT(periods - 1) * standardError, 1e-9);
  if (mean > margin && avgReturn > 0) return 'better';
  return mean < -margin ? 'worse' : 'noEdge';
}

/** The starts of the first and last bars that were searched for signals. */
export function spanOf(replays: readonly Replay[]): [from: number, to: number] | undefined {
  let from = Infinity;
  let to = -Infinity;
  for (const { subject } of replays) {
    const { bars, firstBar = 0 } = subject;
    if (firstBar >= bars.length) continue;
    from = Math.min(from, bars.ts[firstBar]);
    to = Math.max(to, bars.ts[bars.length - 1]);
  }
  return from <= to ? [from, to] : undefined;
}

export function summarise(replays: readonly Replay[], rules: TradeRules): TrackRecord {
  const trades = byEntry(replays.map((each) => each.trades));
  const signal = outcomeStats(trades);
  const span = spanOf(replays);
  return {
    verdict: verdictOf(trades, signal?.avgReturn),
    side: rules.side ?? 'buy',
    holdBars: rules.holdBars,
    cost: ROUND_TRIP_COST[rules.market],
    stocks: replays.filter((each) => each.trades.length > 0).length,
    from: span ? isoInstant(span[0]) : null,
    to: span ? isoInstant(span[1]) : null,
    signal,
    anyDay: outcomeStats(byEntry(replays.map((each) => each.anyDay))),
    index: outcomeStats(indexTrades(trades, rules)),
  };
}

/** What followed a rule's signals in one stock or in many, beside any day and the index. */
export const trackRecord = (subjects: readonly Subject[], rules: TradeRules): TrackRecord =>
  summarise(
    subjects.map((subject) => replay(subject, rules)),
    rules,
  );
