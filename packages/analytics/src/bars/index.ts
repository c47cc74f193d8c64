import { placeIn } from '../series/search';

export { barInstant } from './instants';
export { earliestOn, tradeDateOf } from './trade-date';

export const BAR_COLUMNS = ['ts', 'open', 'high', 'low', 'close', 'volume', 'turnover'] as const;
export type BarColumn = (typeof BAR_COLUMNS)[number];

/** One bar. `ts` is its start in epoch milliseconds. */
export type Bar = Record<Exclude<BarColumn, 'turnover'>, number> & { turnover?: number | null };

/** One symbol's bars on one period, oldest first, a column per field. */
export type Bars = Readonly<Record<BarColumn, Float64Array>> & { readonly length: number };

export function barsFromColumns(column: (name: BarColumn) => Float64Array): Bars {
  const ts = column('ts');
  return {
    length: ts.length,
    ts,
    open: column('open'),
    high: column('high'),
    low: column('low'),
    close: column('close'),
    volume: column('volume'),
    turnover: column('turnover'),
  };
}

/** Where a feed gives no turnover, it is taken as close × volume. */
export function barsFromRows(rows: readonly Bar[]): Bars {
  const bars = barsFromColumns(() => new Float64Array(rows.length));
  rows.forEach((row, index) => {
    bars.ts[index] = row.ts;
    bars.open[index] = row.open;
    bars.high[index] = row.high;
    bars.low[index] = row.low;
    bars.close[index] = row.close;
    bars.volume[index] = row.volume;
    bars.turnover[index] = row.turnover ?? row.close * row.volume;
  });
  return bars;
}

/** A view of some bars that shares their memory. */
export const sliceBars = (bars: Bars, start: number, end?: number): Bars =>
  barsFromColumns((name) => bars[name].subarray(start, end));

/** How many of the bars start before `ts`, which is also the index of the first that does not. */
export const countBefore = (bars: Bars, ts: number): number => placeIn(bars.ts, ts);

export const NO_BARS = barsFromRows([]);
