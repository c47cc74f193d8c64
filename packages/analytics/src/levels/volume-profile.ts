import type { Bars } from '../bars';

/** The share of all volume that traded within `reach` of a price, taking each bar's as spread evenly over its range. */
export function volumeShareNear({ high, low, volume, length }: Bars, price: number, reach: number): number {
  let near = 0;
  let total = 0;
  for (let i = 0; i < length; i++) {
    const overlap = Math.min(high[i], price + reach) - Math.max(low[i], price - reach);
    if (overlap >= 0) near += high[i] > low[i] ? (volume[i] * overlap) / (high[i] - low[i]) : volume[i];
    total += volume[i];
  }
  return total > 0 ? near / total : 0;
}

const PROFILE_STEPS = 80;

/** The prices at which more volume traded than just above or below. */
export function volumePeaks(bars: Bars, reach: number): number[] {
  const lowest = Math.min(...bars.low);
  const step = (Math.max(...bars.high) - lowest) / PROFILE_STEPS;
  const prices = Array.from({ length: PROFILE_STEPS + 1 }, (_, index) => lowest + index * step);
  const shares = prices.map((price) => volumeShareNear(bars, price, reach));
  return prices.filter((_, index) => shares[index] > shares[index - 1] && shares[index] >= shares[index + 1]);
}
