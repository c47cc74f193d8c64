import { BENCHMARKS, type Market, type PriceAdjustment, type Security } from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy } from '../../lib/collections';
import { isoInstant } from '../../lib/time';
import { loadAdjustments } from './adjustments';
import { snapshotService, type MarketSnapshot } from './snapshot.service';

const byMarket = new WeakMap<MarketSnapshot['securities'], Map<Market, Security[]>>();

export function securitiesOf({ securities }: MarketSnapshot, market: Market): readonly Security[] {
  const groups = byMarket.get(securities) ?? groupBy(securities.values(), (security) => security.market);
  byMarket.set(securities, groups);
  return groups.get(market) ?? [];
}

/** The index that a security is measured against, if the server carries it. */
export function benchmarkOf({ security, securities }: MarketSnapshot, symbol: string): string | undefined {
  const { market } = security(symbol);
  return market !== 'FUT' && securities.has(BENCHMARKS[market]) ? BENCHMARKS[market] : undefined;
}

export const securityService = defineService((context) => ({
  get: async (symbol: string) => (await snapshotService(context).take()).security(symbol),

  async adjustments(symbol: string): Promise<PriceAdjustment[]> {
    const snapshot = await snapshotService(context).take();
    const wanted = { symbol: snapshot.security(symbol).symbol, since: -Infinity };
    const [adjustments] = await loadAdjustments(context.db, snapshot, [wanted]);
    return adjustments.map(({ openAt, factor }) => ({ at: isoInstant(openAt), factor }));
  },
}));
