import { SECOND } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import { columnsOf } from './columns';

export interface QuoteRow extends Record<'prevClose' | 'open' | 'high' | 'low' | 'volume' | 'turnover', number | null> {
  symbol: string;
  ts: number;
  last: number;
}

/** The last quote of a slot, with the range of all that fell in it. */
export type QuoteSlot = QuoteRow & Record<'firstTick' | 'highestTick' | 'lowestTick', number>;

/** One quote per symbol is kept from each slot, so delayed prices move this often. */
export const QUOTE_SLOT = 10 * SECOND;

const COLUMNS = 'symbol, ts, last, prev_close AS "prevClose", open, high, low, volume, turnover';
const LATEST = ['ts', 'last', 'prev_close', 'open', 'high', 'low', 'volume', 'turnover'];
const keepLater = (column: string) =>
  `${column} = CASE WHEN excluded.ts >= quotes.ts THEN excluded.${column} ELSE quotes.${column} END`;

/** Takes quotes in time order. */
export async function upsert(sql: Sql, quotes: QuoteRow[]): Promise<void> {
  await sql.query(
    `INSERT INTO quotes (symbol, slot, ${LATEST.join()}, first_tick, highest_tick, lowest_tick)
     SELECT DISTINCT ON (symbol, slot) symbol, slot, ${LATEST.join()},
       last_value(last) OVER ticks, max(last) OVER ticks, min(last) OVER ticks
     FROM unnest($1::text[] COLLATE "C", $2::bigint[], $3::float8[], $4::float8[], $5::float8[], $6::float8[],
       $7::float8[], $8::float8[], $9::float8[]) WITH ORDINALITY AS given (symbol, ${LATEST.join()}, place),
       LATERAL (SELECT ts / ${QUOTE_SLOT} AS slot) AS slots
     WINDOW ticks AS (PARTITION BY symbol, slot ORDER BY place DESC ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)
     ORDER BY symbol, slot, place DESC
     ON CONFLICT (symbol, slot) DO UPDATE SET ${LATEST.map(keepLater).join()},
       highest_tick = greatest(quotes.highest_tick, excluded.highest_tick),
       lowest_tick = least(quotes.lowest_tick, excluded.lowest_tick)`,
    columnsOf(quotes, 'symbol', 'ts', 'last', 'prevClose', 'open', 'high', 'low', 'volume', 'turnover'),
  );
}

export async function mapNewest(sql: Sql, symbols: string[], cutoff = Infinity): Promise<Map<string, QuoteRow>> {
  const rows = await sql.query<QuoteRow>(
    `SELECT newest.* FROM unnest($1::text[]) AS wanted (symbol), LATERAL (
       SELECT ${COLUMNS} FROM quotes WHERE symbol = wanted.symbol AND slot <= $2::bigint / ${QUOTE_SLOT} AND ts <= $2
       ORDER BY slot DESC LIMIT 1) AS newest`,
    [symbols, Math.min(cutoff, Number.MAX_SAFE_INTEGER)],
  );
  return new Map(rows.map((row) => [row.symbol, row]));
}

/** The slots from `since` on, and the one before them. */
export const listSlots = (sql: Sql, symbol: string, since: number) =>
  sql.query<QuoteSlot>(
    `SELECT ${COLUMNS}, first_tick AS "firstTick", highest_tick AS "highestTick", lowest_tick AS "lowestTick"
     FROM quotes WHERE symbol = $1
       AND slot >= (SELECT coalesce(max(slot), 0) FROM quotes WHERE symbol = $1 AND slot < $2::bigint / ${QUOTE_SLOT})
     ORDER BY slot`,
    [symbol, since],
  );

/** Keeps each symbol's newest quote up to `cutoff`, and all after it. */
export async function prune(sql: Sql, cutoff: number): Promise<void> {
  await sql.query(
    `DELETE FROM quotes USING (SELECT symbol, max(slot) AS slot FROM quotes WHERE ts <= $1 GROUP BY symbol) AS kept
     WHERE quotes.symbol = kept.symbol AND quotes.slot < kept.slot`,
    [cutoff],
  );
}
