'worklet';

import type { Range } from '../scales/value-scale';
import type { Pane } from '../types';

/** The visible bars, both ends included. */
export interface Span {
  first: number;
  last: number;
}

const NO_RANGE: Range = { low: Infinity, high: -Infinity };

export const joined = (a: Range, b: Range): Range => ({ low: Math.min(a.low, b.low), high: Math.max(a.high, b.high) });

export function rangeOf(values: ArrayLike<number>, { first, last }: Span): Range {
  let { low, high } = NO_RANGE;
  for (let index = first; index <= last; index++) {
    if (values[index] < low) low = values[index];
    if (values[index] > high) high = values[index];
  }
  return { low, high };
}

/** What a pane's plots and guides cover. Histograms stand on zero. */
export function paneRange({ plots, columns, guides }: Pane, span: Span): Range {
  let range = rangeOf(guides, { first: 0, last: guides.length - 1 });
  for (const plot of plots) {
    if (plot.kind === 'strip') continue;
    const keys = plot.kind === 'band' ? [plot.upper, plot.lower] : [plot.key];
    for (const key of keys) range = joined(range, rangeOf(columns[key], span));
    if (plot.kind === 'histogram') range = joined(range, { low: 0, high: 0 });
  }
  // A stretch with no trades would otherwise put its zero in mid-air.
  return range.low === 0 && range.high === 0 ? NO_RANGE : range;
}

/** The stock's close at the first visible bar that both have, and what scales the index to start from there too. */
export interface Rebasing {
  base: number;
  factor: number;
}

export function rebase(closes: Float64Array, indexCloses: Float64Array, { first, last }: Span): Rebasing | null {
  for (let bar = first; bar <= last; bar++) {
    if (indexCloses[bar] > 0) return { base: closes[bar], factor: closes[bar] / indexCloses[bar] };
  }
  return null;
}
