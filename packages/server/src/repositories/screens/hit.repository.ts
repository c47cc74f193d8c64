import type { ModelHit } from '@tidebell/analytics/screens';
import type { Bilingual, ScreenResult, StockMarket } from '@tidebell/shared';
import type { Sql, Transaction } from '../../ports/database.port';

export interface ScreenRun {
  runDate: string;
  hasIndex: boolean;
}

export type Hit = ModelHit & Pick<ScreenResult, 'symbol' | 'price' | 'changePct'> & { liquid: boolean };

export interface HitFilter {
  market: StockMarket;
  liquidOnly: boolean;
}

/** Forgets the market's last run and its hits. */
export async function startRun(transaction: Transaction, market: StockMarket, run: ScreenRun): Promise<void> {
  await transaction.query('DELETE FROM screen_runs WHERE market = $1', [market]);
  await transaction.query('INSERT INTO screen_runs (market, run_date, has_index) VALUES ($1, $2, $3)', [
    market,
    run.runDate,
    run.hasIndex,
  ]);
}

export async function insert(sql: Sql, market: StockMarket, hits: Hit[]): Promise<void> {
  await sql.query(
    `INSERT INTO screen_hits (market, screen_id, model_id, symbol, strength, price, change_pct, liquid, reason)
     SELECT $1, * FROM json_to_recordset($2) AS hit ("screenId" text, "modelId" text, symbol text, strength float8,
       price float8, "changePct" float8, liquid boolean, reason text[])`,
    [market, JSON.stringify(hits)],
  );
}

export const findRun = (sql: Sql, market: StockMarket) =>
  sql.first<ScreenRun>('SELECT run_date AS "runDate", has_index AS "hasIndex" FROM screen_runs WHERE market = $1', [
    market,
  ]);

/** A stock that has been suspended since the run drops out at once. */
const SHOWN = `market = $1 AND (liquid OR NOT $2) AND symbol IN (SELECT symbol FROM securities WHERE status = 'listed')`;

/** A row for each model, and one without a model for each screen. */
export const count = (sql: Sql, { market, liquidOnly }: HitFilter) =>
  sql.query<{ screenId: string; modelId: string | null; hits: number }>(
    `SELECT screen_id AS "screenId", model_id AS "modelId", count(DISTINCT symbol) AS hits
     FROM screen_hits WHERE ${SHOWN} GROUP BY screen_id, ROLLUP (model_id)`,
    [market, liquidOnly],
  );

/** A row for each security that any of the models found, scored by its best rank in one of them. */
export const list = (sql: Sql, { market, liquidOnly }: HitFilter, screenId: string, modelIds: string[]) =>
  sql.query<Omit<ScreenResult, 'reason'> & { reasons: Bilingual[] }>(
    `WITH ranked AS (
       SELECT *, array_position($4, model_id) AS place, cume_dist() OVER (PARTITION BY model_id ORDER BY strength) AS rank
       FROM screen_hits JOIN screen_runs USING (market)
       WHERE ${SHOWN} AND screen_id = $3 AND model_id = ANY ($4::text[]))
     SELECT screen_id AS "strategyId", run_date AS "runDate", symbol, name, name_zh AS "nameZh", price,
       change_pct AS "changePct", round(100 * max(rank)::numeric, 1) AS score,
       array_agg(model_id ORDER BY place) AS models, json_agg(reason ORDER BY place) AS reasons
     FROM ranked JOIN securities USING (symbol)
     GROUP BY screen_id, run_date, symbol, name, name_zh, price, change_pct
     ORDER BY max(rank) DESC, count(*) DESC, symbol`,
    [market, liquidOnly, screenId, modelIds],
  );
