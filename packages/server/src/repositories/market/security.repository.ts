import type { Security } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

export type SecurityRow = Omit<Security, 'timeZone'>;
export type SecurityChange = Pick<SecurityRow, 'symbol'> & { [Field in keyof SecurityRow]?: SecurityRow[Field] | null };

const COLUMNS = 'market, name, name_zh, currency, lot_size, type, sector, status, cbbc';
const GIVEN = `json_to_recordset($1) AS given (symbol text, market text, name text, "nameZh" text, currency text,
  "lotSize" integer, type text, sector text, status text, cbbc jsonb)`;

const SELECT = `SELECT symbol, market, name, name_zh AS "nameZh", currency, lot_size AS "lotSize", type, sector, status, cbbc
  FROM securities`;

export const list = (sql: Sql) => sql.query<SecurityRow>(`${SELECT} ORDER BY symbol COLLATE "C"`);

export const find = (sql: Sql, symbol: string) => sql.first<SecurityRow>(`${SELECT} WHERE symbol = $1`, [symbol]);

/** Gives the securities that were new. */
export const insertMissing = (sql: Sql, securities: SecurityRow[]) =>
  sql.query<{ symbol: string }>(
    `INSERT INTO securities (symbol, ${COLUMNS}) SELECT * FROM ${GIVEN} ORDER BY symbol
     ON CONFLICT DO NOTHING RETURNING symbol`,
    [JSON.stringify(securities)],
  );

/** Sets the fields that are given, and gives the securities that this changed. */
export const update = (sql: Sql, changes: SecurityChange[]) =>
  sql.query<Pick<Security, 'symbol' | 'status'>>(
    `WITH merged AS (
       SELECT old, ROW(symbol, coalesce(given.market, old.market), coalesce(given.name, old.name),
         coalesce("nameZh", name_zh), coalesce(given.currency, old.currency), coalesce("lotSize", lot_size),
         coalesce(given.type, old.type), coalesce(given.sector, old.sector), coalesce(given.status, old.status),
         coalesce(given.cbbc, old.cbbc))::securities AS new
       FROM ${GIVEN} JOIN securities AS old USING (symbol) ORDER BY symbol FOR NO KEY UPDATE OF old)
     UPDATE securities SET (${COLUMNS}) = (SELECT ${COLUMNS} FROM (SELECT (merged.new).*) AS fields)
     FROM merged WHERE symbol = (merged.new).symbol AND merged.new IS DISTINCT FROM merged.old
     RETURNING symbol, status`,
    [JSON.stringify(changes)],
  );
