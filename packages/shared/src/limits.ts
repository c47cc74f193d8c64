export const PLANS = ['free', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

export const PLAN_LIMITS = {
  free: { activeAlerts: 5, watchlist: 200, strategies: 10 },
  premium: { activeAlerts: 100, watchlist: 200, strategies: 100 },
} as const satisfies Record<Plan, Record<string, number>>;

export const REQUEST_LIMITS = {
  bodyBytes: 256 * 1024,
  feedBodyBytes: 32 * 1024 * 1024,
  feedRecords: 10_000,
  symbolsPerRequest: 200,
  symbolsPerSocket: 300,
  socketMessageBytes: 16 * 1024,
  candlesPerPage: 1000,
} as const;
