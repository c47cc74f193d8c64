import { FUNDAMENTAL_FIELDS, type FundamentalField, type Fundamentals } from '@tidebell/shared';
import { countBefore, earliestOn, type BarColumn, type Bars } from '../bars';
import type { Series } from '../series';
import type { Carry } from './carry';

/** What a formula is worked out on. */
export interface SeriesSource {
  bars: Bars;
  /** The market's index on the same period. It may cover any span: its bars are matched by time. */
  benchmark?: Bars;
  /** Oldest first. A bar sees those published by its date. */
  fundamentals?: readonly Fundamentals[];
  /** True if the last bar stands for the present, and so also sees the reports published since. */
  isCurrent?: boolean;
  carry?: Carry;
}

export type Input =
  { origin: 'bars' | 'benchmark'; column: BarColumn } | { origin: 'fundamentals'; column: FundamentalField };

const COLUMN_NAMES: [BarColumn, own: string[], index: string][] = [
  ['open', ['O', 'OPEN'], 'INDEXO'],
  ['high', ['H', 'HIGH'], 'INDEXH'],
  ['low', ['L', 'LOW'], 'INDEXL'],
  ['close', ['C', 'CLOSE'], 'INDEXC'],
  ['volume', ['V', 'VOL', 'VOLUME'], 'INDEXV'],
  ['turnover', ['AMO', 'AMOUNT'], 'INDEXA'],
];

export const INPUTS = new Map<string, Input>();
for (const [column, own, index] of COLUMN_NAMES) {
  for (const name of own) INPUTS.set(name, { origin: 'bars', column });
  INPUTS.set(index, { origin: 'benchmark', column });
}
for (const column of FUNDAMENTAL_FIELDS) INPUTS.set(column.toUpperCase(), { origin: 'fundamentals', column });

/** An index that lacks a bar keeps its last value for this many of the stock's bars. After that it has none. */
const STALE_BARS = 3;

function alignBenchmark(out: Series, { bars, benchmark }: SeriesSource, column: BarColumn, from: number): void {
  if (!benchmark) return void out.fill(NaN, from, bars.length);
  const values = benchmark[column];
  let known = countBefore(benchmark, bars.ts[from]);
  for (let i = from; i < bars.length; i++) {
    while (known < benchmark.length && benchmark.ts[known] <= bars.ts[i]) known++;
    const isFresh = known > 0 && benchmark.ts[known - 1] >= bars.ts[Math.max(0, i - STALE_BARS)];
    out[i] = isFresh ? values[known - 1] : NaN;
  }
}

function alignFundamentals(out: Series, source: SeriesSource, field: FundamentalField, from: number): void {
  const { bars, fundamentals = [], isCurrent } = source;
  let until = bars.length;
  for (let index = fundamentals.length - 1; index >= 0 && until > from; index--) {
    const { publishedAt, [field]: value } = fundamentals[index];
    if (value == null) continue;
    const firstToKnow = countBefore(bars, earliestOn(publishedAt));
    const since = Math.max(from, isCurrent ? Math.min(firstToKnow, bars.length - 1) : firstToKnow);
    out.fill(value, since, until);
    until = Math.min(until, since);
  }
  out.fill(NaN, from, until);
}

/** Writes an index's or a report's figure against each bar from `from` on. */
export function alignInput(out: Series, input: Input, source: SeriesSource, from: number): void {
  if (input.origin === 'fundamentals') alignFundamentals(out, source, input.column, from);
  else alignBenchmark(out, source, input.column, from);
}
