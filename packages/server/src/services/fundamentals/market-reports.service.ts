import type { Fundamentals, StockMarket } from '@tidebell/shared';
import { LRUCache } from 'lru-cache';
import { defineService } from '../../context';
import { MINUTE } from '../../lib/time';
import { fundamentalsChanged, fundamentalService } from './fundamental.service';

/** Each market's fundamentals by symbol, kept in memory. The lifetime covers a lost message of their change. */
export const marketReportsService = defineService((context) => {
  const reports = new LRUCache<StockMarket, Map<string, Fundamentals[]>>({
    max: 2,
    ttl: 30 * MINUTE,
    ignoreFetchAbort: true,
    fetchMethod: (market) => fundamentalService(context).marketHistory(market),
  });
  context.bus.subscribe(fundamentalsChanged, () => reports.clear());
  return { of: (market: StockMarket) => reports.forceFetch(market) };
});
