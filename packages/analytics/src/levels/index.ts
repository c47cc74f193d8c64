import { cleanPrice } from '@tidebell/shared';
import { sum } from 'simple-statistics';
import { sliceBars, type Bars } from '../bars';
import { compileFormula } from '../formula';
import { findSwings, type Swing } from './swings';
import { volumePeaks, volumeShareNear } from './volume-profile';

export interface Level {
  kind: 'support' | 'resistance';
  price: number;
  /** From 1 to 100. */
  strength: number;
  touches: number;
  volumePct: number;
  lastTouch: number | null;
}

/** How many recent bars the levels are drawn from. */
export const LEVEL_BARS = 250;
const LEVELS_EACH_SIDE = 3;
const WEAKEST_SHOWN = 15;
/** A swing counts half as much after this many bars. */
const HALF_LIFE = 120;
/** Swings give up to this many of the 100 points of strength, and volume the rest. */
const SWING_POINTS = 65;

// Distances, in usual bar ranges.
const ZONE_REACH = 0.5;
const LEAST_SPACING = 1.25;
const FULL_SWING_DEPTH = 2;
/** A level this far from the price must be twice as strong to be chosen over one at the price. */
const FAR_AWAY = 6;

const usualRange = compileFormula('RANGE:SMA(TR,50,1)');

function rate(bars: Bars, swings: Swing[], range: number, current: number): Level[] {
  const reach = ZONE_REACH * range;
  const weightOf = ({ index, depth }: Swing) =>
    Math.min(1, depth / (FULL_SWING_DEPTH * range)) * 0.5 ** ((bars.length - 1 - index) / HALF_LIFE);
  // A level is always a price that really traded, so it lies on the security's own ticks.
  const nearestClose = (price: number) =>
    bars.close.reduce((a, b) => (Math.abs(b - price) < Math.abs(a - price) ? b : a));

  const prices = [...swings.map((swing) => swing.price), ...volumePeaks(bars, reach).map(nearestClose)];
  const shares = prices.map((price) => volumeShareNear(bars, price, reach));
  const busiest = Math.max(...shares) || 1;
  return prices.map((price, at) => {
    const touching = swings.filter((swing) => Math.abs(swing.price - price) <= reach);
    const fromSwings = SWING_POINTS * (1 - 0.5 ** sum(touching.map(weightOf)));
    const latest = touching.at(-1);
    return {
      kind: price <= current ? 'support' : 'resistance',
      price: cleanPrice(price),
      strength: Math.round(fromSwings + ((100 - SWING_POINTS) * shares[at]) / busiest),
      touches: touching.length,
      volumePct: Math.round(1000 * shares[at]) / 10,
      lastTouch: latest ? bars.ts[latest.index] : null,
    };
  });
}

/** Support below the current price and resistance above it, highest first. */
export function findLevels(history: Bars, current = history.close[history.length - 1]): Level[] {
  const bars = sliceBars(history, -LEVEL_BARS);
  const { range } = usualRange.latest({ bars });
  const swings = findSwings(bars);
  if (!(range > 0) || swings.length === 0) return [];

  const relevance = ({ strength, price }: Level) => strength / (1 + Math.abs(price - current) / (FAR_AWAY * range));
  const chosen: Level[] = [];
  for (const level of rate(bars, swings, range, current).sort((a, b) => relevance(b) - relevance(a))) {
    const isCrowded = chosen.some(({ price }) => Math.abs(price - level.price) < LEAST_SPACING * range);
    const hasRoom = chosen.filter(({ kind }) => kind === level.kind).length < LEVELS_EACH_SIDE;
    if (level.strength >= WEAKEST_SHOWN && hasRoom && !isCrowded) chosen.push(level);
  }
  return chosen.sort((a, b) => b.price - a.price);
}
