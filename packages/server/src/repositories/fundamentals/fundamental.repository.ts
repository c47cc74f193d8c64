import type { FundamentalField, Fundamentals, StockMarket } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

export type ReportRow = Pick<Fundamentals, 'symbol' | 'publishedAt'> & {
  figures: Pick<Fundamentals, FundamentalField>;
};

const COLUMNS = 'symbol, published_at AS "publishedAt", figures';

/** Reports of one symbol and date are merged, figure by figure; the later one wins. */
export async function upsert(sql: Sql, reports: readonly Fundamentals[]): Promise<void> {
  await sql.query(
    `INSERT INTO fundamentals (symbol, published_at, figures)
     SELECT report->>'symbol', (report->>'publishedAt')::date, jsonb_object_agg(key, value ORDER BY position)
     FROM jsonb_array_elements($1) WITH ORDINALITY AS given (report, position),
       jsonb_each(report - 'symbol' - 'publishedAt')
     GROUP BY 1, 2 ORDER BY 1, 2
     ON CONFLICT (symbol, published_at) DO UPDATE SET figures = fundamentals.figures || excluded.figures`,
    [JSON.stringify(reports)],
  );
}

export const listBySymbol = (sql: Sql, symbol: string) =>
  sql.query<ReportRow>(`SELECT ${COLUMNS} FROM fundamentals WHERE symbol = $1 ORDER BY published_at`, [symbol]);

export const listByMarket = (sql: Sql, market: StockMarket) =>
  sql.query<ReportRow>(
    `SELECT ${COLUMNS} FROM fundamentals JOIN securities USING (symbol) WHERE market = $1 ORDER BY published_at`,
    [market],
  );
