/** One value for each bar. NaN means that the bar has none. */
export type Series = Float64Array;

/** Writes `out` from `from + warmUp` up to `to`, reading its inputs only from `from` up to the bar that it writes. */
type Kernel = (out: Series, from: number, to: number, a: Series, b: Series, c: Series) => void;

export interface Primitive {
  run: Kernel;
  /** Bars of input that pass before the first value. */
  warmUp: number;
  /** Earlier bars of input that still matter to a value. By default, the warm-up. */
  memory?: number;
  /** Rough steps for each bar. By default, one. */
  cost?: number;
  /** True if it copes with NaN itself. Any other starts afresh after each gap in its inputs. */
  readsGaps?: boolean;
  /** True if it can give NaN although its inputs have values. */
  leavesGaps?: boolean;
  /**
   * Set if it goes on from its last value, which it finds in `out[from]`: NaN on a fresh start.
   * A `state` is forgotten in time; a `total` never is.
   */
  carries?: 'state' | 'total';
}

/** Bars within which a stop, a latch or a stage has all but surely been reset, whatever it started from. */
export const SETTLING_BARS = 250;

/** The cost of reading a whole window for each bar, which is a tighter loop than a pass for each step. */
export const scanCost = (period: number): number => Math.ceil(period / 4);

const ROUNDING_NOISE = 1e-12;

/** a − b, or zero if only binary rounding tells them apart. Without it, a flat price would cross its own average. */
export function difference(a: number, b: number): number {
  const gap = a - b;
  return Math.abs(gap) <= ROUNDING_NOISE * Math.abs(a) ? 0 : gap;
}
