import type { Sql } from '../../ports/database.port';

export async function noteMinuteImport(sql: Sql, symbol: string, span: { from: number; end: number }, now: number) {
  await sql.query('INSERT INTO minute_imports (symbol, starts_at, ends_at, imported_at) VALUES ($1, $2, $3, $4)', [
    symbol,
    span.from,
    span.end,
    now,
  ]);
}

/** Removes the minutes from before `cutoff`, except those that were imported after it. Tells whether it found any. */
export async function pruneMinutes(sql: Sql, symbols: string[], cutoff: number): Promise<boolean> {
  const removed = await sql.first(
    `WITH lapsed AS (DELETE FROM minute_imports WHERE symbol = ANY ($1) AND imported_at < $2),
       removed AS (
         DELETE FROM bars WHERE level IN ('part', '1m') AND symbol = ANY ($1) AND ts < $2 AND NOT EXISTS (
           SELECT FROM minute_imports AS imports WHERE imports.symbol = bars.symbol AND imported_at >= $2
             AND bars.ts >= imports.starts_at AND bars.ts <= imports.ends_at)
         RETURNING ts)
     SELECT ts FROM removed LIMIT 1`,
    [symbols, cutoff],
  );
  return removed !== undefined;
}
