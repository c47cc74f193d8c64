import { cleanPrice, priceDecimals, type Lean, type ModelEdge, type Stance, type TradePlan } from '@tidebell/shared';
import type { Bars } from '../bars';
import { compileFormula } from '../formula';
import { findLevels } from '../levels';
import type { Trends } from './trend';

/** How far from even a chance has to be before the model is said to lean. */
const LEANING = 0.02;

export function leanOf(chance: number, edge: ModelEdge | undefined): Lean {
  if (edge !== 'shown' || Math.abs(chance - 0.5) < LEANING) return 'neutral';
  return chance > 0.5 ? 'positive' : 'negative';
}

const VOTES = { up: 1, positive: 1, flat: 0, neutral: 0, down: -1, negative: -1 };

/** The two trends and the model's two leans each have a vote. The trends alone never make the strongest stances. */
export function stanceOf({ shortTrend, midTrend }: Trends, lean: { short: Lean; mid: Lean } | null): Stance {
  const votes = [shortTrend, midTrend, lean?.short, lean?.mid].reduce((sum, vote) => sum + (vote ? VOTES[vote] : 0), 0);
  if (votes >= 3) return 'accumulate';
  if (votes <= -3) return 'avoid';
  return votes === 2 ? 'buyDips' : votes === -2 ? 'reduce' : 'wait';
}

const averageRange = compileFormula('RANGE:ATR(14)');

// Distances from the close, in average true ranges.
const NEAREST_LEVEL = 0.25;
const FURTHEST_SUPPORT = 3;
const WITHOUT_SUPPORT = 1.5;
const WITHOUT_RESISTANCE = 2;
const ZONE_DEPTH = 0.5;
const ROOM_FOR_NOISE = 1;
/** Holds the lowest level above zero, however wildly the stock has moved. */
const WIDEST_RANGE = 0.2;

/** The prices of a stance, from the stock's own support, resistance and daily range. Null if it has no range. */
export function tradePlan(symbol: string, bars: Bars, stance: Stance): TradePlan | null {
  const close = cleanPrice(bars.close[bars.length - 1]);
  const step = 10 ** -priceDecimals(symbol, close);
  const measured = averageRange.latest({ bars }).range;
  if (!(measured > 0)) return null;

  const range = Math.min(Math.max(measured, 4 * step), WIDEST_RANGE * close);
  const rounded = (price: number) => Number(price.toFixed(priceDecimals(symbol, price)));
  const levels = findLevels(bars).map(({ price }) => price);
  const below = levels.find(
    (price) => price <= close - NEAREST_LEVEL * range && price >= close - FURTHEST_SUPPORT * range,
  );
  const above = levels.findLast((price) => price >= close + NEAREST_LEVEL * range);

  const low = rounded(Math.min(close - step, below ?? close - WITHOUT_SUPPORT * range));
  const high = rounded(Math.min(close - step, low + ZONE_DEPTH * range));
  const resistance = rounded(Math.max(close + step, above ?? close + WITHOUT_RESISTANCE * range));
  const room = Math.max(step, ROOM_FOR_NOISE * range);
  if (rounded(low - room) <= 0) return null;

  return {
    stance,
    entry: { low, high, price: high, alertKind: 'priceBelow' },
    invalidation:
      stance === 'reduce' || stance === 'avoid'
        ? { price: rounded(resistance + room), alertKind: 'priceAbove' }
        : { price: rounded(low - room), alertKind: 'priceBelow' },
    resistance: { price: resistance, alertKind: 'priceAbove' },
  };
}
