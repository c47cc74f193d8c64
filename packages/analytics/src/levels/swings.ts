import type { Bars } from '../bars';
import { compileFormula } from '../formula';

export interface Swing {
  index: number;
  price: number;
  /** How far the price moved away on the weaker of its two sides. */
  depth: number;
}

const CONFIRMING_BARS = 3;

const turning = compileFormula(
  `PEAKS:IF(SWINGHIGH(H,N),REF(H,N)-MAX(LLV(L,N),REF(LLV(L,N),N+1)),0);
   TROUGHS:IF(SWINGLOW(L,N),MIN(HHV(H,N),REF(HHV(H,N),N+1))-REF(L,N),0)`,
  { n: CONFIRMING_BARS },
);

/** The highs and lows that later bars have confirmed, oldest first. */
export function findSwings(bars: Bars): Swing[] {
  const { peaks, troughs } = turning.compute({ bars });
  const swings: Swing[] = [];
  for (let confirmed = 0; confirmed < bars.length; confirmed++) {
    const index = confirmed - CONFIRMING_BARS;
    if (peaks[confirmed] > 0) swings.push({ index, price: bars.high[index], depth: peaks[confirmed] });
    if (troughs[confirmed] > 0) swings.push({ index, price: bars.low[index], depth: troughs[confirmed] });
  }
  return swings;
}
