import { NO_BARS, type BarColumn, type Bars } from '../bars';
import type { Series } from '../series';

/** The first slots hold these columns of the bars, and the rest are buffers for steps to write. */
export const BAR_SLOTS: readonly BarColumn[] = ['open', 'high', 'low', 'close', 'volume', 'turnover'];

/**
 * The series of the current run. Every plan shares them, so a run allocates nothing and stays in the processor's cache,
 * and a plan that is kept holds on to no history. Runs never overlap.
 */
export const slots: Series[] = BAR_SLOTS.map((column) => NO_BARS[column]);

/** Each buffer as it was last lent. On a short history, a call of `subarray` costs as much as a whole step. */
const lent: Series[] = [...slots];

/** Readies the first `count` slots for a run on these bars. */
export function loadSlots(bars: Bars, count: number): void {
  // A property named outright is found much sooner than by a key.
  slots[0] = bars.open;
  slots[1] = bars.high;
  slots[2] = bars.low;
  slots[3] = bars.close;
  slots[4] = bars.volume;
  slots[5] = bars.turnover;
  // No buffer is shorter than a later one.
  if (count <= slots.length && slots[count - 1].length >= bars.length) return;
  const room = Math.ceil(1.25 * bars.length);
  for (let slot = BAR_SLOTS.length; slot < count; slot++) {
    if (slot === slots.length || slots[slot].length < room) lent[slot] = slots[slot] = new Float64Array(room);
  }
}

/** A slot's first `length` values, which hold only until the next run. */
export function lendSlot(slot: number, length: number): Series {
  if (slot < BAR_SLOTS.length) return slots[slot];
  if (lent[slot].length !== length) lent[slot] = slots[slot].subarray(0, length);
  return lent[slot];
}
