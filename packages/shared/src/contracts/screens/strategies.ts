import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { idParams, instantSchema, stockMarketSchema } from '../common';
import { trackRecordSchema } from '../diagnosis/track-record';
import { conditionSchema } from '../indicators/conditions';

export const SCREENER_TYPES = ['indicator', 'financial', 'custom'] as const;
export type ScreenerType = (typeof SCREENER_TYPES)[number];

export const STRATEGY_LIMITS = { conditions: 10, nameLength: 60 } as const;

const parts = {
  name: z.string().trim().min(1).max(STRATEGY_LIMITS.nameLength),
  type: z.enum(SCREENER_TYPES),
  market: stockMarketSchema,
  conditions: z.array(conditionSchema).min(1).max(STRATEGY_LIMITS.conditions),
  liquidOnly: z.boolean().describe("Leaves out stocks below the market's turnover floor."),
};

export const screenRuleSchema = z.object({
  market: parts.market,
  conditions: parts.conditions,
  liquidOnly: parts.liquidOnly.default(false),
});
export type ScreenRule = z.infer<typeof screenRuleSchema>;

export const strategyDraftSchema = screenRuleSchema.extend({ name: parts.name, type: parts.type.default('custom') });
export type StrategyDraft = z.infer<typeof strategyDraftSchema>;

export const strategySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  ...parts,
  premium: z.boolean().describe('True if it uses a premium indicator.'),
  trackRecord: trackRecordSchema.nullable().describe('As last worked out. Null until asked for, and after an edit.'),
  createdAt: instantSchema,
});
export type Strategy = z.infer<typeof strategySchema>;

export const strategyEndpoints = defineEndpoints({
  list: {
    method: 'get',
    path: '/strategies',
    summary: 'Your saved strategies, newest first',
    access: 'user',
    response: z.array(strategySchema),
  },
  create: {
    method: 'post',
    path: '/strategies',
    summary: 'Save a strategy',
    access: 'user',
    status: 201,
    body: strategyDraftSchema,
    response: strategySchema,
  },
  get: {
    method: 'get',
    path: '/strategies/:id',
    summary: 'One saved strategy',
    access: 'user',
    params: idParams,
    response: strategySchema,
  },
  update: {
    method: 'patch',
    path: '/strategies/:id',
    summary: 'Change a saved strategy',
    access: 'user',
    params: idParams,
    body: z.object(parts).partial(),
    response: strategySchema,
  },
  remove: {
    method: 'delete',
    path: '/strategies/:id',
    summary: 'Delete a saved strategy',
    access: 'user',
    params: idParams,
    response: z.null(),
  },
  trackRecord: {
    method: 'get',
    path: '/strategies/:id/track-record',
    summary: "What followed a saved strategy's past hits",
    access: 'user',
    rate: 'compute',
    params: idParams,
    response: trackRecordSchema,
  },
});
