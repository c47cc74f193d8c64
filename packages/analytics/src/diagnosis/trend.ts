import { cleanPrice, type Trend } from '@tidebell/shared';
import type { Bars } from '../bars';
import { meanOf } from '../series';

const SHORT_AVERAGE = 20;
const MID_AVERAGE = 60;

export interface Trends {
  shortTrend: Trend | null;
  midTrend: Trend | null;
}

const trendOf = (difference: number): Trend => (difference > 0 ? 'up' : difference < 0 ? 'down' : 'flat');

/**
 * The short trend is up when MA20 is rising and the close is above it, and the medium trend when MA60 is rising. Down
 * mirrors up, and anything else is flat. A verdict is null while there are too few daily bars.
 */
export function trendsAt({ close }: Bars): Trends {
  const bar = close.length - 1;
  // An average rises exactly when the close that joins it is above the one that leaves, which no rounding can blur.
  const slopeOf = (period: number) => (bar < period ? null : trendOf(close[bar] - close[bar - period]));
  const shortSlope = slopeOf(SHORT_AVERAGE);
  if (!shortSlope) return { shortTrend: null, midTrend: null };

  const average = meanOf(close, bar + 1 - SHORT_AVERAGE, bar);
  const position = trendOf(cleanPrice(close[bar]) - cleanPrice(average));
  return { shortTrend: position === shortSlope ? shortSlope : 'flat', midTrend: slopeOf(MID_AVERAGE) };
}
