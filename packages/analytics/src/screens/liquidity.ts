import { TURNOVER_FLOORS, type StockMarket } from '@tidebell/shared';
import type { Bars } from '../bars';
import { meanOf } from '../series';

const DAYS = 20;

/** Over the last 20 of the first `count` days, or as many as a new listing has. */
export const averageTurnover = ({ turnover }: Bars, count = turnover.length): number =>
  meanOf(turnover, Math.max(0, count - DAYS), count - 1);

export const isLiquid = (market: StockMarket, days: Bars, count?: number): boolean =>
  averageTurnover(days, count) >= TURNOVER_FLOORS[market];
