import { INTERVALS, type Bilingual, type Condition, type Fundamentals, type Interval } from '@tidebell/shared';
import { NO_BARS, type Bars } from '../bars';
import type { Carry, SeriesSource } from '../formula';
import { compileCondition, type CompiledCondition, type ConditionReading } from './condition';

/** One symbol's data. It holds closed bars only. */
export interface ConditionSource {
  bars(interval: Interval): Bars | undefined;
  benchmark?(interval: Interval): Bars | undefined;
  carry?(interval: Interval): Carry | undefined;
  /** Oldest first. Over a history each bar sees those published by its date; the present sees them all. */
  fundamentals?: readonly Fundamentals[];
  /** When the bar that starts at `ts` closes. Without it, a longer bar counts as closed once the next has begun. */
  closeTime?(interval: Interval, ts: number): number;
}

/** Conditions that must all hold, each on the last closed bar of its own period. */
export interface ConditionSet {
  premium: boolean;
  needsBenchmark: boolean;
  needsFundamentals: boolean;
  /** The shortest period among them. The set is judged at each of its closes. */
  interval: Interval;
  /** The periods that it reads, and how many recent bars of each the present needs. */
  windows: { interval: Interval; bars: number }[];
  phrases: Bilingual[];
  matches(source: ConditionSource): boolean;
  explain(source: ConditionSource): ConditionReading[];
  /** 1 or 0 for each bar of the shortest period. */
  history(source: ConditionSource): Uint8Array;
  /** True if it must see the whole history, because the source does not carry the level of a running total. */
  lacksHistory(source: ConditionSource): boolean;
}

const seriesSource = (source: ConditionSource, interval: Interval, isCurrent = true): SeriesSource => ({
  bars: source.bars(interval) ?? NO_BARS,
  benchmark: source.benchmark?.(interval),
  fundamentals: source.fundamentals,
  isCurrent,
  carry: source.carry?.(interval),
});

/** For each bar of the shorter period, the last bar of the longer one that had closed by then, or −1. */
function lastClosed(source: ConditionSource, shorter: Interval, longer: Interval): Int32Array {
  const [short, long] = [shorter, longer].map((interval) => (source.bars(interval) ?? NO_BARS).ts);
  const closes = long.map((ts, index) => source.closeTime?.(longer, ts) ?? long[index + 1] ?? Infinity);
  let closed = 0;
  return Int32Array.from(short, (ts) => {
    const now = source.closeTime?.(shorter, ts) ?? ts;
    while (closes[closed] <= now) closed++;
    return closed - 1;
  });
}

function historyOf(conditions: CompiledCondition[], shortest: Interval, source: ConditionSource): Uint8Array {
  const hits = new Uint8Array(source.bars(shortest)?.length ?? 0).fill(1);
  for (const { plan, interval } of conditions) {
    const barAt = interval === shortest ? undefined : lastClosed(source, shortest, interval);
    const [verdicts] = plan.view(seriesSource(source, interval, false));
    for (let i = 0; i < hits.length; i++) hits[i] &= +(verdicts[barAt ? barAt[i] : i] > 0);
  }
  return hits;
}

/** Throws a RuleError that names the condition and the part of it that is wrong. */
export function compileConditions(given: readonly Condition[]): ConditionSet {
  const conditions = given.map((condition, index) => compileCondition(condition, `conditions.${index}`));
  const cheapestFirst = conditions.toSorted((a, b) => a.plan.work - b.plan.work);
  const windows = INTERVALS.flatMap((interval) => {
    const needs = conditions.filter((condition) => condition.interval === interval).map(({ plan }) => plan.window);
    return needs.length > 0 ? [{ interval, bars: Math.max(...needs) }] : [];
  });
  const shortest = windows.at(0)?.interval ?? 'day';

  return {
    premium: conditions.some(({ premium }) => premium),
    needsBenchmark: conditions.some(({ plan }) => plan.reads('benchmark')),
    needsFundamentals: conditions.some(({ plan }) => plan.reads('fundamentals')),
    interval: shortest,
    windows,
    phrases: conditions.map(({ phrase }) => phrase),
    matches: (source) =>
      cheapestFirst.every(({ plan, interval }) => plan.latest(seriesSource(source, interval))[0] > 0),
    explain: (source) =>
      conditions.map(({ plan, interval, read }) => read(plan.latest(seriesSource(source, interval)))),
    history: (source) => historyOf(conditions, shortest, source),
    lacksHistory: (source) =>
      conditions.some(({ plan, interval }) => plan.lacksHistory(seriesSource(source, interval))),
  };
}
