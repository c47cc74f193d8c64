import type { Market, Security } from '@tidebell/shared';
import { defineService } from '../../context';
import { snapshotService, type MarketSnapshot } from './snapshot.service';

export const securitiesOf = (snapshot: MarketSnapshot, market: Market): Security[] =>
  [...snapshot.securities.values()].filter((security) => security.market === market);

export const securityService = defineService((context) => ({
  get: async (symbol: string) => (await snapshotService(context).take()).security(symbol),
}));
