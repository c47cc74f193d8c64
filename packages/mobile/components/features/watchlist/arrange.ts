import type { WatchItem } from '@tidebell/shared';
import { latestQuote, newerQuote } from '../../../lib/quotes';
import type { MarketFilter } from '../../shared';

export const ORDERS = ['own', 'gainers', 'losers'] as const;
export type Order = (typeof ORDERS)[number];

/** The rows to show. Sorting takes the prices of this moment, so that rows do not jump under a finger. */
export function arrange(items: WatchItem[], market: MarketFilter, order: Order): WatchItem[] {
  const shown = items.filter((item) => market === 'all' || item.market === market);
  if (order === 'own') return shown;

  function rank({ symbol, quote }: WatchItem): number {
    const change = newerQuote(latestQuote(symbol), quote)?.changePct;
    if (change === undefined) return Number.MAX_VALUE;
    return order === 'gainers' ? -change : change;
  }
  return shown.sort((a, b) => rank(a) - rank(b));
}

/** The whole list after its shown rows were reordered. The hidden ones keep their places. */
export function mergeOrder(items: WatchItem[], shown: WatchItem[]): WatchItem[] {
  const moved = new Set(shown.map((item) => item.symbol));
  let next = 0;
  return items.map((item) => (moved.has(item.symbol) ? shown[next++] : item));
}
