import { TURNOVER_FLOORS, type StockMarket } from '@tidebell/shared';
import type { Bars } from '../bars';

const DAYS = 20;

/** Over the last 20 of the first `count` days, or as many as a new listing has. */
export function averageTurnover({ turnover }: Bars, count = turnover.length): number {
  const first = Math.max(0, count - DAYS);
  let total = 0;
  for (let day = first; day < count; day++) total += turnover[day];
  return total / (count - first);
}

export const isLiquid = (market: StockMarket, days: Bars, count?: number): boolean =>
  averageTurnover(days, count) >= TURNOVER_FLOORS[market];
