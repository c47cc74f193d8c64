import type { BookSide, BrokerLevel } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

export interface SideRow {
  symbol: string;
  side: BookSide;
  ts: string;
  levels: Pick<BrokerLevel, 'level' | 'price' | 'size' | 'brokerIds'>[];
}

/** Keeps whichever is newer, and gives the symbols that changed. Sorted, so that two writers cannot deadlock. */
export async function replace(sql: Sql, sides: SideRow[]): Promise<string[]> {
  const written = await sql.query<{ symbol: string }>(
    `INSERT INTO book_sides SELECT * FROM json_populate_recordset(NULL::book_sides, $1) ORDER BY symbol, side
     ON CONFLICT (symbol, side) DO UPDATE SET ts = excluded.ts, levels = excluded.levels
     WHERE book_sides.ts <= excluded.ts RETURNING symbol`,
    [JSON.stringify(sides)],
  );
  return [...new Set(written.map(({ symbol }) => symbol))];
}

/** Bids come before asks. */
export const list = (sql: Sql, symbols: string[]) =>
  sql.query<SideRow>('SELECT symbol, side, ts, levels FROM book_sides WHERE symbol = ANY ($1) ORDER BY side DESC', [
    symbols,
  ]);
