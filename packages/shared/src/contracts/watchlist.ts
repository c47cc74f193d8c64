import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { PLAN_LIMITS } from '../limits';
import { instantSchema, symbolParams, symbolSchema } from './common';
import { quotedSecuritySchema } from './market';

const watchItemSchema = quotedSecuritySchema.extend({ position: z.int(), addedAt: instantSchema });
export type WatchItem = z.infer<typeof watchItemSchema>;

const watchlistSchema = z.array(watchItemSchema);
const longest = PLAN_LIMITS.premium.watchlist;

export const watchlistEndpoints = defineEndpoints({
  list: {
    method: 'get',
    path: '/watchlist',
    summary: "The user's symbols, in order",
    access: 'user',
    response: watchlistSchema,
  },
  add: {
    method: 'post',
    path: '/watchlist',
    summary: 'Add a symbol, at the end unless a position is given',
    access: 'user',
    status: 201,
    body: z.object({ symbol: symbolSchema, position: z.int().min(0).max(longest).optional() }),
    response: watchlistSchema,
  },
  reorder: {
    method: 'put',
    path: '/watchlist/order',
    summary: 'Put these symbols first, in this order',
    access: 'user',
    body: z.object({ symbols: z.array(symbolSchema).max(longest) }),
    response: watchlistSchema,
  },
  remove: {
    method: 'delete',
    path: '/watchlist/:symbol',
    summary: 'Remove a symbol',
    access: 'user',
    params: symbolParams,
    response: watchlistSchema,
  },
});
