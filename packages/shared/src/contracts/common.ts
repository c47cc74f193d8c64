import { z } from 'zod';
import { normalizeSymbol } from '../symbols';

export const MARKETS = ['HK', 'US', 'FUT'] as const;
export const marketSchema = z.enum(MARKETS);
export type Market = z.infer<typeof marketSchema>;

export const STOCK_MARKETS = ['HK', 'US'] as const;
export const stockMarketSchema = z.enum(STOCK_MARKETS);
export type StockMarket = z.infer<typeof stockMarketSchema>;

/** The index that each market's stocks are measured against. */
export const BENCHMARKS = { HK: 'HSI.IDX', US: 'SPX.IDX' } as const satisfies Record<StockMarket, string>;

export const INTERVALS = ['1m', '5m', '15m', '60m', 'day', 'week'] as const;
export const intervalSchema = z.enum(INTERVALS);
export type Interval = z.infer<typeof intervalSchema>;

export const isIntraday = (interval: Interval) => interval !== 'day' && interval !== 'week';

export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Takes any vendor's or typist's spelling and gives the canonical symbol. */
export const symbolSchema = z
  .string()
  .max(32)
  .transform((text, context) => {
    const symbol = normalizeSymbol(text);
    if (symbol) return symbol;
    context.addIssue({ code: 'custom', message: 'Expected a symbol such as 0700.HK or AAPL' });
    return z.NEVER;
  });

export const symbolParams = z.object({ symbol: symbolSchema });
export const idParams = z.object({ id: z.uuid() });

/** The `limit` of a paged query. */
export const pageSize = (usual: number, most: number) =>
  z.coerce.number<number>().int().min(1).max(most).default(usual);
