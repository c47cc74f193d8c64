import type { FeedAction, Market } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';
import { columnsOf } from './columns';

export interface ActionRow {
  symbol: string;
  exDate: string;
  kind: FeedAction['kind'];
  /** A split's ratio or a dividend's amount. */
  size: number;
}

const COLUMNS = 'symbol, ex_date AS "exDate", kind, size';

/** Oldest first. On one date, a dividend comes before a split. */
export const list = (sql: Sql) =>
  sql.query<ActionRow>(`SELECT ${COLUMNS} FROM corporate_actions ORDER BY ex_date, kind`);

export const listWaiting = (sql: Sql, market: Market, throughDate: string) =>
  sql.query<ActionRow & { appliedFactor: number }>(
    `SELECT ${COLUMNS}, applied_factor AS "appliedFactor" FROM corporate_actions JOIN securities USING (symbol)
     WHERE NOT applied AND market = $1 AND ex_date <= $2 ORDER BY ex_date, kind`,
    [market, throughDate],
  );

/** Gives the actions that were new or different. */
export const upsert = (sql: Sql, actions: ActionRow[]) =>
  sql.query<ActionRow>(
    `INSERT INTO corporate_actions (symbol, ex_date, kind, size)
     SELECT * FROM unnest($1::text[], $2::date[], $3::text[], $4::float8[]) ORDER BY 1, 2, 3
     ON CONFLICT (symbol, ex_date, kind) DO UPDATE SET size = excluded.size, applied = false
     WHERE corporate_actions.size <> excluded.size
     RETURNING ${COLUMNS}`,
    columnsOf(actions, 'symbol', 'exDate', 'kind', 'size'),
  );

export async function markApplied(sql: Sql, actions: (ActionRow & { factor: number })[]): Promise<void> {
  await sql.query(
    `UPDATE corporate_actions AS actions SET applied = true, applied_factor = factor
     FROM unnest($1::text[], $2::date[], $3::text[], $4::float8[]) AS done (symbol, ex_date, kind, factor)
     WHERE (actions.symbol, actions.ex_date, actions.kind) = (done.symbol, done.ex_date, done.kind)`,
    columnsOf(actions, 'symbol', 'exDate', 'kind', 'factor'),
  );
}
