import type { CapitalFlow, StockMarket } from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy } from '../../lib/group-by';
import * as flows from '../../repositories/fundamentals/flow.repository';
import { fundamentalsChanged } from './fundamental.service';

/** Capital flows as the feed measured them, oldest first and optionally from a date on. */
export const flowService = defineService(({ db, bus }) => ({
  async store(days: readonly CapitalFlow[]): Promise<void> {
    if (days.length === 0) return;
    await flows.upsert(db, days);
    bus.publish(fundamentalsChanged, { kind: 'flows' });
  },

  history: (symbol: string, from?: string): Promise<CapitalFlow[]> => flows.listBySymbol(db, symbol, from),

  marketHistory: async (market: StockMarket, from?: string): Promise<Map<string, CapitalFlow[]>> =>
    groupBy(await flows.listByMarket(db, market, from), (flow) => flow.symbol),
}));
