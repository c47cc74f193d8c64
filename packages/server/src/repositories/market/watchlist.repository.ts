import type { Sql } from '../../ports/database.port';

export const list = (sql: Sql, userId: string) =>
  sql.query<{ symbol: string; addedAt: string }>(
    'SELECT symbol, added_at AS "addedAt" FROM watch_items WHERE user_id = $1 ORDER BY position',
    [userId],
  );

export async function replace(sql: Sql, userId: string, symbols: string[], now: string): Promise<void> {
  await sql.query(
    `WITH removed AS (DELETE FROM watch_items WHERE user_id = $1 AND symbol <> ALL ($2))
     INSERT INTO watch_items (user_id, symbol, position, added_at)
     SELECT $1, symbol, place - 1, $3 FROM unnest($2::text[]) WITH ORDINALITY AS items (symbol, place)
     ON CONFLICT (user_id, symbol) DO UPDATE SET position = excluded.position
     WHERE watch_items.position <> excluded.position`,
    [userId, symbols, now],
  );
}
