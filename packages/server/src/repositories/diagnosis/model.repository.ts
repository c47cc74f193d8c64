import type { FittedModel } from '@tidebell/analytics/diagnosis';
import type { StockMarket } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

export interface ModelRow {
  version: string;
  date: string;
  model: FittedModel;
}

export async function insert(
  sql: Sql,
  market: StockMarket,
  { version, date, model }: ModelRow,
  fittedAt: string,
): Promise<void> {
  await sql.query(
    `INSERT INTO diagnosis_models (version, market, trade_date, fitted_at, model) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (version) DO UPDATE SET model = excluded.model`,
    [version, market, date, fittedAt, JSON.stringify(model)],
  );
}

export async function putInUse(sql: Sql, market: StockMarket, version: string | null, days: number[]): Promise<void> {
  await sql.query(
    `INSERT INTO diagnosis_markets (market, version, days) VALUES ($1, $2, $3)
     ON CONFLICT (market) DO UPDATE SET version = excluded.version, days = excluded.days`,
    [market, version, JSON.stringify(days)],
  );
}

export const inUse = (sql: Sql, market: StockMarket) =>
  sql.first<ModelRow>(
    `SELECT version, trade_date AS date, model
     FROM diagnosis_markets JOIN diagnosis_models USING (market, version) WHERE market = $1`,
    [market],
  );
