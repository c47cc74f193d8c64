import type { Sql } from '../../ports/database.port';
import { LEVELS, type Level } from './bar-levels';
import { columnsOf } from './columns';

/** A bar's prices allow for every action before its `basis`. An unknown turnover is NaN. */
export const PACKED_FIELDS = ['ts', 'open', 'high', 'low', 'close', 'volume', 'turnover', 'basis'] as const;

/** Unadjusted bars, oldest first. They travel as one binary value, which is far quicker than a row each. */
export interface PackedBars {
  /** `PACKED_FIELDS` for each bar in turn, as big-endian doubles. */
  packed: Buffer | null;
  /** When the last bar's period ends, and when the last trading in it did. */
  end: number | null;
  tradedThrough: number | null;
}

/** The newest `limit` bars that start between `after` and `before`. */
interface BarRange {
  symbol: string;
  level: Level;
  after?: number;
  before?: number;
  limit: number;
}

const FAR = Number.MAX_SAFE_INTEGER;
const bounded = (value: number) => Math.min(value, FAR);

const BASIS = 'greatest(adjusted_through, ends_at)';
const PACK = `string_agg(float8send(ts) || float8send(open) || float8send(high) || float8send(low) || float8send(close)
    || float8send(volume) || float8send(coalesce(turnover, 'NaN')) || float8send(${BASIS}), '') AS packed,
  max(ends_at) AS "end", max(coalesce(rolled_through, ends_at)) AS "tradedThrough"`;

/** Leaves out bars that end after `cutoff`. */
export const listRanges = (sql: Sql, ranges: BarRange[], cutoff = Infinity) =>
  sql.query<PackedBars>(
    `SELECT found.*
     FROM unnest($1::text[], $2::text[], $3::bigint[], $4::bigint[], $5::bigint[])
       WITH ORDINALITY AS wanted (symbol, level, after, before, size, place),
     LATERAL (
       SELECT ${PACK} FROM (
         SELECT * FROM (
           SELECT * FROM bars WHERE level = wanted.level AND symbol = wanted.symbol
             AND ts > coalesce(after, -${FAR}) AND ts < least(before, $6) AND ends_at <= $6
           ORDER BY ts DESC LIMIT size) AS newest
         ORDER BY ts) AS ordered) AS found
     ORDER BY place`,
    [
      ...columnsOf(ranges, 'symbol', 'level', 'after', 'before'),
      ranges.map(({ limit }) => bounded(limit)),
      bounded(cutoff),
    ],
  );

/** The start of the bar that follows the first `limit` bars after `after`, if there is one. */
export async function findStartBeyond(
  sql: Sql,
  { symbol, level, after, limit }: BarRange,
): Promise<number | undefined> {
  const bar = await sql.first<{ ts: number }>(
    'SELECT ts FROM bars WHERE level = $1 AND symbol = $2 AND ts > $3 ORDER BY ts OFFSET $4 LIMIT 1',
    [level, symbol, after, limit],
  );
  return bar?.ts;
}

/** The fewest bars finer than `level` that cover each symbol's trading from `since` to `cutoff`. */
export function listPieces(sql: Sql, level: Level, starts: { symbol: string; since: number | null }[], cutoff: number) {
  const finer = LEVELS.slice(0, LEVELS.indexOf(level)).reverse();
  const steps = finer.map((step, index) => {
    const covered = ['since', ...finer.slice(0, index).map((coarser) => `"${coarser}"."end"`)];
    return `LATERAL (
      SELECT ${PACK} FROM (
        SELECT * FROM bars WHERE level = '${step}' AND symbol = wanted.symbol
          AND ts >= greatest(0, ${covered.join()}) AND ts < $3 AND ends_at <= $3 ORDER BY ts) AS ordered) AS "${step}"`;
  });
  return sql.query<Omit<PackedBars, 'end'>>(
    `SELECT ${finer.map((step) => `coalesce("${step}".packed, '')`).join(' || ')} AS packed,
       greatest(${finer.map((step) => `"${step}"."tradedThrough"`).join()}) AS "tradedThrough"
     FROM unnest($1::text[], $2::bigint[]) WITH ORDINALITY AS wanted (symbol, since, place), ${steps.join()}
     ORDER BY place`,
    [...columnsOf(starts, 'symbol', 'since'), bounded(cutoff)],
  );
}

/** Each symbol's last stored price before a time, from the longest bar that has it. */
export const listLastCloses = (sql: Sql, moments: { symbol: string; from: number }[]) =>
  sql.query<{ close: number | null; basis: number }>(
    `SELECT close, basis FROM unnest($1::text[], $2::bigint[]) WITH ORDINALITY AS wanted (symbol, before, place)
     LEFT JOIN LATERAL (
       SELECT close, ${BASIS} AS basis FROM unnest($3::text[]) AS levels (name), LATERAL (
         SELECT * FROM bars WHERE level = name AND symbol = wanted.symbol AND ts < before ORDER BY ts DESC LIMIT 1) AS bar
       ORDER BY ends_at DESC, ts LIMIT 1) AS found ON true
     ORDER BY place`,
    [...columnsOf(moments, 'symbol', 'from'), LEVELS],
  );
