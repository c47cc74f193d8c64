import { dateSchema, intervalSchema, isTimeZone, stockMarketSchema, symbolSchema } from '@tidebell/shared';
import { z } from 'zod';

function isEncoding(name: string): boolean {
  try {
    return Boolean(new TextDecoder(name));
  } catch {
    return false;
  }
}

/** What an operator can say about a file. Each kind of import reads the options that concern it. */
export const importOptionsSchema = z
  .object({
    columns: z.string(),
    dateOrder: z.enum(['dmy', 'mdy', 'ymd']),
    decimal: z.enum(['point', 'comma']),
    encoding: z.string().refine(isEncoding, 'Expected an encoding such as big5, gbk or windows-1252'),
    symbol: symbolSchema,
    interval: intervalSchema,
    stamp: z.enum(['start', 'end']),
    timezone: z.string().refine(isTimeZone, 'Expected a time zone such as UTC or Asia/Hong_Kong'),
    raw: z.boolean(),
    rename: z.boolean(),
    asOf: dateSchema,
    rates: z.enum(['fraction', 'percent']),
    market: z.string().toUpperCase().pipe(stockMarketSchema),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptionsSchema>;
