import type { StockMarket } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

/** `scores` is left as JSON text, for the model's own process to parse. */
export interface IssueRow {
  date: string;
  scores: string;
}

export async function save(sql: Sql, market: StockMarket, version: string, { date, scores }: IssueRow): Promise<void> {
  await sql.query(
    `INSERT INTO issued_scores (market, trade_date, version, scores) VALUES ($1, $2, $3, $4)
     ON CONFLICT (market, trade_date) DO UPDATE SET version = excluded.version, scores = excluded.scores`,
    [market, date, version, scores],
  );
}

export const listLatest = (sql: Sql, market: StockMarket, limit: number) =>
  sql.query<IssueRow>(
    `SELECT * FROM (
       SELECT trade_date AS date, scores::text FROM issued_scores WHERE market = $1 ORDER BY trade_date DESC LIMIT $2
     ) AS latest ORDER BY date`,
    [market, limit],
  );
