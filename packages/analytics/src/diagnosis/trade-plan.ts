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
  const range = Math.min(Math.max(measured, 4 * step), WIDEST_RANGE * close);
  if (!(measured > 0) || range < step) return null;

  // A price that is worked out, and never traded, is given as a round number.
  const grid = Math.max(step, 10 ** Math.floor(Math.log10(NEAREST_LEVEL * range)));
  const rounded = (price: number) => cleanPrice(Math.round(price / grid) * grid);
  const levels = findLevels(bars).map(({ price }) => Number(price.toFixed(priceDecimals(symbol, price))));
  const below = levels.find(
    (price) => price <= close - NEAREST_LEVEL * range && price >= close - FURTHEST_SUPPORT * range,
  );
  const above = levels.findLast((price) => price >= close + NEAREST_LEVEL * range);

  const low = below ?? rounded(close - WITHOUT_SUPPORT * range);
  const high = Math.max(low, rounded(Math.min(close - grid, low + ZONE_DEPTH * range)));
  const resistance = above ?? rounded(close + WITHOUT_RESISTANCE * range);
  const [floor, ceiling] = [low - ROOM_FOR_NOISE * range, resistance + ROOM_FOR_NOISE * range].map(rounded);

  return {
    stance,
    entry: { low, high, price: high, alertKind: 'priceBelow' },
    invalidation:
      stance === 'reduce' || stance === 'avoid'
        ? { price: ceiling, alertKind: 'priceAbove' }
        : { price: floor, alertKind: 'priceBelow' },
    resistance: { price: resistance, alertKind: 'priceAbove' },
  };
}
