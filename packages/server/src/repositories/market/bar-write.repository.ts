import type { Bar } from '@tidebell/analytics/bars';
import { BinaryRows } from '../../db/binary-rows';
import { chunksOf } from '../../lib/collections';
import type { Sql, Transaction } from '../../ports/database.port';
import { LEVELS, type Level } from './bar-levels';
import { columnsOf } from './columns';

export interface BarRow extends Bar {
  symbol: string;
  level: Level;
  end: number;
}

/** One symbol's period, to be built from the finer bars that start in [from, end). */
export interface RollUpTarget {
  symbol: string;
  ts: number;
  from: number;
  end: number;
  /** If false, the period is only brought up to date where it is already stored. */
  complete: boolean;
}

/** A bar that was new or different. `rewrote` is false if it merely extended its series. */
export interface Written {
  symbol: string;
  ts: number;
  rewrote: boolean;
}

const VALUES = ['ends_at', 'open', 'high', 'low', 'close', 'volume', 'turnover', 'rolled_through', 'adjusted_through'];
const valuesOf = (table: string) => VALUES.map((column) => `${table}.${column}`).join();

/** The outer query still sees the table as it was before the insert. */
const upsertFrom = (source: string, replaceable: string) => `
  WITH written AS (
    INSERT INTO bars (level, symbol, ts, ${VALUES.join()}) ${source}
    ON CONFLICT (level, symbol, ts) DO UPDATE SET (${VALUES.join()}) = (${valuesOf('excluded')})
    WHERE ${replaceable} AND (${valuesOf('bars')}) IS DISTINCT FROM (${valuesOf('excluded')})
    RETURNING symbol, ts)
  SELECT symbol, ts,
    EXISTS (SELECT FROM bars WHERE level = $1 AND symbol = written.symbol AND ts >= written.ts) AS rewrote
  FROM written`;

export const upsert = (sql: Sql, level: Level, bars: BarRow[]) =>
  sql.query<Written>(
    upsertFrom(
      `SELECT $1::text, *, NULL, NULL FROM unnest($2::text[], $3::bigint[], $4::bigint[], $5::float8[], $6::float8[],
         $7::float8[], $8::float8[], $9::float8[], $10::float8[])`,
      'true',
    ),
    [level, ...columnsOf(bars, 'symbol', 'ts', 'end', 'open', 'high', 'low', 'close', 'volume', 'turnover')],
  );

export const rollUp = (sql: Sql, level: Level, targets: RollUpTarget[]) =>
  sql.query<Written>(
    upsertFrom(
      `SELECT $1::text, target.symbol, target.ts, target.ends_at, rolled.*
       FROM unnest($3::text[], $4::bigint[], $5::bigint[], $6::bigint[], $7::boolean[])
         AS target (symbol, ts, starts_at, ends_at, complete),
       LATERAL (
         SELECT (array_agg(open))[1], max(high), min(low), (array_agg(close))[count(*)], sum(volume),
           CASE WHEN count(turnover) > 0 THEN sum(coalesce(turnover, close * volume)) END,
           max(coalesce(rolled_through, ends_at)), max(adjusted_through)
         FROM (SELECT * FROM bars WHERE level = $2 AND symbol = target.symbol
               AND ts >= target.starts_at AND ts < target.ends_at ORDER BY ts) AS finer
         HAVING count(*) > 0) AS rolled
       WHERE complete OR (SELECT true FROM bars WHERE level = $1 AND symbol = target.symbol AND ts = target.ts)`,
      'bars.rolled_through IS NOT NULL',
    ),
    [level, LEVELS[LEVELS.indexOf(level) - 1], ...columnsOf(targets, 'symbol', 'ts', 'from', 'end', 'complete')],
  );

/** The symbols with bars of `level` in the span, but none that reaches its end. */
export async function listStoppedEarly(sql: Sql, level: Level, symbols: string[], span: { from: number; end: number }) {
  const rows = await sql.query<{ symbol: string }>(
    `SELECT symbol FROM unnest($2::text[]) AS wanted (symbol)
     WHERE $4::bigint > (SELECT ends_at FROM bars WHERE level = $1 AND symbol = wanted.symbol AND ts >= $3 AND ts < $4
                 ORDER BY ts DESC LIMIT 1)`,
    [level, symbols, span.from, span.end],
  );
  return rows.map(({ symbol }) => symbol);
}

const BARS_PER_COPY = 20_000;

function asBinary(bars: BarRow[], adjustedThrough: number | null): Buffer {
  const [level, symbol] = [Buffer.from(bars[0].level), Buffer.from(bars[0].symbol)];
  const fields = 3 + VALUES.length;
  const rows = new BinaryRows(bars.length * (12 * fields + level.length + symbol.length));
  for (const { ts, end, open, high, low, close, volume, turnover = null } of bars) {
    rows.row(fields).text(level).text(symbol).bigint(ts).bigint(end);
    rows.float8(open).float8(high).float8(low).float8(close).float8(volume).float8(turnover);
    rows.bigint(null).bigint(adjustedThrough);
  }
  return rows.finish();
}

/** Writes many bars of one symbol and level, oldest first, in place of any that have the same times. */
export async function replace(transaction: Transaction, all: BarRow[], adjustedThrough: number | null): Promise<void> {
  const [{ level, symbol }] = all;
  const series = 'FROM bars WHERE level = $1 AND symbol = $2';
  for (const bars of chunksOf(all, BARS_PER_COPY)) {
    const span = [bars[0].ts, bars[bars.length - 1].ts];
    if (
      await transaction.first(`SELECT ${series} AND ts BETWEEN $3 AND $4 ORDER BY ts LIMIT 1`, [level, symbol, ...span])
    ) {
      await transaction.query(`DELETE ${series} AND ts = ANY ($3::bigint[])`, [
        level,
        symbol,
        ...columnsOf(bars, 'ts'),
      ]);
    }
    await transaction.copyIn(`COPY bars (level, symbol, ts, ${VALUES.join()}) FROM STDIN (FORMAT binary)`, [
      asBinary(bars, adjustedThrough),
    ]);
  }
}
