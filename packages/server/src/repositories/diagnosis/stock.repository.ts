import type { StockStudy } from '@tidebell/analytics/diagnosis';
import type { Market, StockMarket } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';
import type { ModelRow } from './model.repository';

/** What the last run left for one stock. `scores` is null if the run did not see it. */
export interface StudyRow {
  fitted: ModelRow | null;
  days: number[];
  scores: Uint8Array | null;
  reading: StockStudy['reading'];
  peers: string[] | null;
}

export async function clear(sql: Sql, market: StockMarket): Promise<void> {
  await sql.query('DELETE FROM diagnosis_stocks WHERE market = $1', [market]);
}

export async function insert(sql: Sql, market: StockMarket, stocks: readonly StockStudy[]): Promise<void> {
  await sql.query(
    `INSERT INTO diagnosis_stocks (market, symbol, scores, reading, peers)
     SELECT $1, * FROM unnest($2::text[], $3::bytea[], $4::json[], $5::json[])`,
    [
      market,
      stocks.map(({ symbol }) => symbol),
      stocks.map(({ scores }) => Buffer.from(scores)),
      stocks.map(({ reading }) => reading && JSON.stringify(reading)),
      stocks.map(({ peers }) => JSON.stringify(peers)),
    ],
  );
}

/** Undefined before the market's first run. */
export const find = (sql: Sql, market: Market, symbol: string) =>
  sql.first<StudyRow>(
    `SELECT days, scores, reading, peers,
       (SELECT json_build_object('version', version, 'date', trade_date, 'model', model)
        FROM diagnosis_models WHERE version = markets.version) AS fitted
     FROM diagnosis_markets AS markets
     LEFT JOIN diagnosis_stocks AS stocks ON stocks.market = markets.market AND symbol = $2
     WHERE markets.market = $1`,
    [market, symbol],
  );

/** Gives nothing if another model has come into use meanwhile, as its days may differ. */
export const listScores = (sql: Sql, version: string, symbols: readonly string[]) =>
  sql.query<Pick<StockStudy, 'symbol' | 'scores'>>(
    `SELECT symbol, scores FROM diagnosis_stocks JOIN diagnosis_markets USING (market)
     WHERE version = $1 AND symbol = ANY ($2) ORDER BY symbol`,
    [version, symbols],
  );
