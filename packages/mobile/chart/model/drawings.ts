import type { PriceAdjustment } from '@tidebell/shared';
import type { Spot } from '../types';

/** One spot makes a horizontal line, and two a trend line. */
export interface SavedDrawing {
  id: string;
  spots: Spot[];
  /** Its prices allow for every split and dividend up to this time. Without one, they count as today's. */
  pricedAt?: number;
}

/** The drawing in the prices of `now`, so that it stays on the bars that it was drawn on. */
export function repriced(
  { id, spots, pricedAt = Infinity }: SavedDrawing,
  adjustments: PriceAdjustment[],
  now: number,
): SavedDrawing {
  const times = adjustments.map(({ at }) => Date.parse(at));
  const scale = adjustments.reduce(
    (product, { factor }, place) => (times[place] > pricedAt ? product * factor : product),
    1,
  );
  return {
    id,
    spots: spots.map(({ ts, price }) => ({ ts, price: price * scale })),
    // The market's time is polled, and so can lag behind an adjustment that is already known.
    pricedAt: Math.max(now, ...times),
  };
}
