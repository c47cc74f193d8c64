import type { TrackRecord, TrackVerdict } from '@tidebell/shared';
import { barInstant } from '../bars';
import { meanOf } from '../series';
import { Ledger } from './ledger';
import { criticalT, estimateMean, outcomeStats } from './statistics';
import { ROUND_TRIP_COST, Trader, type Subject, type TradeRules } from './trades';

/** The fewest separate stretches of time on which a verdict is given. */
const FEWEST_PERIODS = 20;

const cases = new Ledger();
const anyDay = new Ledger();
const inIndex = new Ledger();

function verdictOf(avgReturn: number): TrackVerdict {
  const { mean, standardError, periods } = estimateMean(cases, cases.excess);
  if (periods < FEWEST_PERIODS) return 'tooFew';
  // The floor keeps rounding noise from passing for an edge where every trade is alike.
  const margin = Math.max(criticalT(periods - 1) * standardError, 1e-9);
  if (mean > margin && avgReturn > 0) return 'better';
  return mean < -margin ? 'worse' : 'noEdge';
}

/** Adds one subject's trades to the ledgers, and says whether it gave any case. */
function replayOne(trader: Trader, subject: Subject, stock: number): boolean {
  const [firstCase, firstDay] = [cases.length, anyDay.length];
  // Any day goes first: reading the bars in order brings them into the processor's cache sooner than jumping about.
  trader.followAnyDay(anyDay, subject);
  trader.followSignals(cases, subject);
  const usual = meanOf(anyDay.netReturn, firstDay, anyDay.length - 1) || 0;
  for (let row = firstCase; row < cases.length; row++) {
    cases.stock[row] = stock;
    cases.excess[row] = cases.netReturn[row] - usual;
  }
  return cases.length > firstCase;
}

/** The record, and its cases in order of entry. Those are lent: they hold only until the next replay. */
export function replay(subjects: readonly Subject[], rules: TradeRules): { record: TrackRecord; cases: Ledger } {
  const trader = new Trader(rules);
  for (const ledger of [cases, anyDay, inIndex]) ledger.clear();
  let stocks = 0;
  let from = Infinity;
  let to = -Infinity;
  for (let stock = 0; stock < subjects.length; stock++) {
    const { bars, firstBar = 0 } = subjects[stock];
    if (firstBar >= bars.length) continue;
    if (replayOne(trader, subjects[stock], stock)) stocks++;
    from = Math.min(from, bars.ts[firstBar]);
    to = Math.max(to, bars.ts[bars.length - 1]);
  }
  if (subjects.length > 1) for (const ledger of [cases, anyDay]) ledger.sortByEntry();
  if (rules.index) trader.followIndex(inIndex, rules.index, cases);

  const signal = outcomeStats(cases);
  const record = {
    verdict: verdictOf(signal?.avgReturn ?? 0),
    side: rules.side ?? 'buy',
    holdBars: rules.holdBars,
    cost: ROUND_TRIP_COST[rules.market],
    stocks,
    from: from <= to ? barInstant(from) : null,
    to: from <= to ? barInstant(to) : null,
    signal,
    anyDay: outcomeStats(anyDay),
    index: outcomeStats(inIndex),
  };
  return { record, cases };
}

/** What followed a rule's signals in one stock or in many, beside any day and the index. */
export const trackRecord = (subjects: readonly Subject[], rules: TradeRules): TrackRecord =>
  replay(subjects, rules).record;
