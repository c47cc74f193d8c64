import { sliceBars } from '../bars';
import type { SeriesSource } from '../formula';
import type { Indicator, IndicatorResult } from './indicator';

const BLOCK_BARS = 2048;
/** History read before a block, beyond the indicator's own window. */
const LEAD_BARS = 2048;

/**
 * The plots from the bar `first` on, and the signals there by their index in the whole history.
 * A bar's value comes from a stretch that its own position fixes, so every page gives it to the last digit, and a
 * page of a very long history costs no more than one of a short history.
 */
export function computePage(indicator: Indicator, source: SeriesSource, first: number): IndicatorResult {
  const { length } = source.bars;
  const lead = indicator.lacksHistory(source) ? Infinity : LEAD_BARS + indicator.window;
  const page: IndicatorResult = { plots: {}, signals: [] };
  let from = first;
  do {
    const block = from - (from % BLOCK_BARS);
    const [start, end] = [Math.max(0, block - lead), Math.min(length, block + BLOCK_BARS)];
    const stretch = { ...source, bars: sliceBars(source.bars, start, end) };
    const { plots, signals } = indicator.trace(stretch, from - start);
    for (const [key, values] of Object.entries(plots)) {
      page.plots[key] ??= new Float64Array(length - first);
      page.plots[key].set(values.subarray(from - start), from - first);
    }
    for (const { index, rule } of signals) page.signals.push({ index: start + index, rule });
    from = end;
  } while (from < length);
  return page;
}
