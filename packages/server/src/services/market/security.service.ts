import type { Market, Security } from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy } from '../../lib/collections';
import { snapshotService, type MarketSnapshot } from './snapshot.service';

const byMarket = new WeakMap<MarketSnapshot['securities'], Map<Market, Security[]>>();

export function securitiesOf({ securities }: MarketSnapshot, market: Market): readonly Security[] {
  const groups = byMarket.get(securities) ?? groupBy(securities.values(), (security) => security.market);
  byMarket.set(securities, groups);
  return groups.get(market) ?? [];
}

export const securityService = defineService((context) => ({
  get: async (symbol: string) => (await snapshotService(context).take()).security(symbol),
}));
