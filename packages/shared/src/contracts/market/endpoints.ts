import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { instantSchema, stockMarketSchema, symbolParams } from '../common';
import {
  barPageQuery,
  candleSchema,
  marketOverviewSchema,
  marketStatusSchema,
  moversSchema,
  priceAdjustmentSchema,
  quotedSecuritySchema,
  quoteSchema,
  securityDetailSchema,
  symbolListSchema,
} from './data';

export const marketEndpoints = defineEndpoints({
  search: {
    method: 'get',
    path: '/search',
    summary: 'Find securities by code or name',
    access: 'public',
    query: z.object({ q: z.string().trim().min(1).max(60) }),
    response: z.array(quotedSecuritySchema),
  },
  quotes: {
    method: 'get',
    path: '/quotes',
    summary: 'The latest quote of each symbol',
    access: 'public',
    query: z.object({ symbols: symbolListSchema }),
    response: z.array(quoteSchema),
  },
  candles: {
    method: 'get',
    path: '/candles',
    summary: 'Adjusted candles, oldest first',
    access: 'public',
    query: barPageQuery.extend({
      after: instantSchema.optional().describe('Asks for the oldest candles that start after this, not the newest.'),
    }),
    response: z.array(candleSchema),
  },
  security: {
    method: 'get',
    path: '/securities/:symbol',
    summary: 'One security with its quote and 52-week range',
    access: 'public',
    params: symbolParams,
    response: securityDetailSchema,
  },
  adjustments: {
    method: 'get',
    path: '/securities/:symbol/adjustments',
    summary: 'The splits and dividends that have taken effect, newest first',
    access: 'public',
    params: symbolParams,
    response: z.array(priceAdjustmentSchema),
  },
  status: {
    method: 'get',
    path: '/markets/status',
    summary: 'Trading phase and feed health of each market',
    access: 'public',
    response: z.array(marketStatusSchema),
  },
  overview: {
    method: 'get',
    path: '/markets/overview',
    summary: 'Indices and index futures',
    access: 'public',
    response: marketOverviewSchema,
  },
  movers: {
    method: 'get',
    path: '/markets/movers',
    summary: "A market's top gainers and losers",
    access: 'public',
    query: z.object({ market: stockMarketSchema }),
    response: moversSchema,
  },
});
