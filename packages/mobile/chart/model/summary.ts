'worklet';

import { outlineRange } from '../geometry/extremes';
import type { Span } from '../geometry/ranges';
import type { BarColumns } from '../types';

/** The visible bars in a few figures, for a screen reader. */
export type Summary = Record<'count' | 'from' | 'to' | 'open' | 'close' | 'high' | 'low', number>;

export const summarise = (bars: BarColumns, { first, last }: Span): Summary => ({
  count: last - first + 1,
  from: bars.ts[first],
  to: bars.ts[last],
  open: bars.open[first],
  close: bars.close[last],
  ...outlineRange({ highs: bars.high, lows: bars.low }, { first, last }),
});
