import type { Alert, AlertFilter, AlertRule } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

export type PauseReason = 'planLapsed' | 'noRealtime';

type Shown = 'symbol' | 'market' | 'repeat' | 'state' | 'note' | 'overrideQuietHours';

/** What saving or editing an alert sets. */
export interface AlertTerms extends Pick<Alert, Shown> {
  rule: AlertRule;
  premium: boolean;
  pausedFor: PauseReason | null;
  armedAt: number;
  firedOn: string | null;
}

export type AlertRow = AlertTerms & Pick<Alert, 'id' | 'userId' | 'lastFiredAt' | 'createdAt'>;

export const ALERT_COLUMNS = `id, user_id AS "userId", symbol, market, rule, premium, repeat, state, note,
  paused_for AS "pausedFor", override_quiet_hours AS "overrideQuietHours", armed_at AS "armedAt",
  fired_on AS "firedOn", last_fired_at AS "lastFiredAt", created_at AS "createdAt"`;

const TERMS =
  'symbol, market, rule, premium, repeat, state, paused_for, note, override_quiet_hours, armed_at, fired_on';
const TERM_PLACES = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11';

const valuesOf = (terms: AlertTerms) => [
  terms.symbol,
  terms.market,
  terms.rule,
  terms.premium,
  terms.repeat,
  terms.state,
  terms.pausedFor,
  terms.note,
  terms.overrideQuietHours,
  terms.armedAt,
  terms.firedOn,
];

export async function insert(sql: Sql, userId: string, terms: AlertTerms, createdAt: string): Promise<AlertRow> {
  const [row] = await sql.query<AlertRow>(
    `INSERT INTO alerts (${TERMS}, user_id, created_at) VALUES (${TERM_PLACES}, $12, $13) RETURNING ${ALERT_COLUMNS}`,
    [...valuesOf(terms), userId, createdAt],
  );
  return row;
}

export async function update(sql: Sql, id: string, terms: AlertTerms): Promise<AlertRow> {
  const [row] = await sql.query<AlertRow>(
    `UPDATE alerts SET (${TERMS}) = (${TERM_PLACES}) WHERE id = $12 RETURNING ${ALERT_COLUMNS}`,
    [...valuesOf(terms), id],
  );
  return row;
}

export const list = (sql: Sql, userId: string, { id, symbol, market }: AlertFilter & { id?: string }) =>
  sql.query<AlertRow>(
    `SELECT ${ALERT_COLUMNS} FROM alerts
     WHERE user_id = $1 AND (id = $2 OR $2 IS NULL) AND (symbol = $3 OR $3 IS NULL) AND (market = $4 OR $4 IS NULL)
     ORDER BY position DESC`,
    [userId, id, symbol, market],
  );

/** Holds off a sweep until the edit commits, so that neither overwrites the other. */
export const lock = (sql: Sql, userId: string, id: string) =>
  sql.first<AlertRow>(`SELECT ${ALERT_COLUMNS} FROM alerts WHERE id = $1 AND user_id = $2 FOR UPDATE`, [id, userId]);

export async function count(sql: Sql, userId: string): Promise<{ active: number; saved: number }> {
  const [counts] = await sql.query<{ active: number; saved: number }>(
    `SELECT count(*) FILTER (WHERE state = 'active') AS active, count(*) AS saved FROM alerts WHERE user_id = $1`,
    [userId],
  );
  return counts;
}

export const remove = (sql: Sql, userId: string, id: string) =>
  sql.first<{ id: string }>('DELETE FROM alerts WHERE id = $1 AND user_id = $2 RETURNING id', [id, userId]);
