import { SECOND } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import { columnsOf } from './columns';

export interface QuoteRow extends Record<'prevClose' | 'open' | 'high' | 'low' | 'volume' | 'turnover', number | null> {
  symbol: string;
  ts: number;
  last: number;
}

/** One quote per symbol is kept from each slot, so delayed prices move this often. */
export const QUOTE_SLOT = 10 * SECOND;

/** Of quotes with the same time, the later in the list counts. */
export async function upsert(sql: Sql, quotes: QuoteRow[]): Promise<void> {
  await sql.query(
    `INSERT INTO quotes (symbol, slot, ts, last, prev_close, open, high, low, volume, turnover)
     SELECT DISTINCT ON (1, 2) symbol COLLATE "C", ts / ${QUOTE_SLOT}, ts, last, prev_close, open, high, low, volume, turnover
     FROM unnest($1::text[], $2::bigint[], $3::float8[], $4::float8[], $5::float8[], $6::float8[], $7::float8[],
       $8::float8[], $9::float8[]) WITH ORDINALITY
       AS given (symbol, ts, last, prev_close, open, high, low, volume, turnover, place)
     ORDER BY 1, 2, ts DESC, place DESC
     ON CONFLICT (symbol, slot) DO UPDATE SET ts = excluded.ts, last = excluded.last, prev_close = excluded.prev_close,
       open = excluded.open, high = excluded.high, low = excluded.low, volume = excluded.volume, turnover = excluded.turnover
     WHERE excluded.ts >= quotes.ts`,
    columnsOf(quotes, 'symbol', 'ts', 'last', 'prevClose', 'open', 'high', 'low', 'volume', 'turnover'),
  );
}

export async function mapNewest(sql: Sql, symbols: string[], cutoff = Infinity): Promise<Map<string, QuoteRow>> {
  const rows = await sql.query<QuoteRow>(
    `SELECT newest.* FROM unnest($1::text[]) AS wanted (symbol), LATERAL (
       SELECT symbol, ts, last, prev_close AS "prevClose", open, high, low, volume, turnover FROM quotes
       WHERE symbol = wanted.symbol AND slot <= $2::bigint / ${QUOTE_SLOT} AND ts <= $2 ORDER BY slot DESC LIMIT 1) AS newest`,
    [symbols, Math.min(cutoff, Number.MAX_SAFE_INTEGER)],
  );
  return new Map(rows.map((row) => [row.symbol, row]));
}

/** Keeps each symbol's newest quote up to `cutoff`, and all after it. */
export async function prune(sql: Sql, cutoff: number): Promise<void> {
  await sql.query(
    `DELETE FROM quotes USING (SELECT symbol, max(slot) AS slot FROM quotes WHERE ts <= $1 GROUP BY symbol) AS kept
     WHERE quotes.symbol = kept.symbol AND quotes.slot < kept.slot`,
    [cutoff],
  );
}
