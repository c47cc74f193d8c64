import type { AlertRule } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';
import { ALERT_COLUMNS, type AlertRow, type PauseReason } from './alert.repository';

export const listOwnersOn = (sql: Sql, symbols: string[]) =>
  sql.query<{ userId: string }>('SELECT DISTINCT user_id AS "userId" FROM alerts WHERE symbol = ANY ($1)', [symbols]);

export const lockOn = (sql: Sql, symbols: string[]) =>
  sql.query<AlertRow>(
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE symbol = ANY ($1) AND state <> 'expired' ORDER BY position FOR UPDATE`,
    [symbols],
  );

export async function setRules(sql: Sql, changes: { id: string; rule: AlertRule }[]): Promise<void> {
  await sql.query(
    `UPDATE alerts SET rule = change.rule FROM json_to_recordset($1) AS change (id uuid, rule jsonb)
     WHERE alerts.id = change.id`,
    [JSON.stringify(changes)],
  );
}

export async function expire(sql: Sql, ids: string[]): Promise<void> {
  await sql.query(`UPDATE alerts SET state = 'expired', paused_for = NULL WHERE id = ANY ($1)`, [ids]);
}

/**
 * Pauses these users' alerts that their plan or entitlement no longer covers, keeping the oldest that it does. One that
 * a sweep or an edit holds is left for the next call, so that this never waits for either.
 */
export const pauseUncovered = (sql: Sql, userIds: string[], now: string, freeSlots: number) =>
  sql.query<AlertRow & { pausedFor: PauseReason }>(
    `WITH judged AS (
       SELECT own.*, coalesce(premium_until <= $2, true) AS free
       FROM users, LATERAL (
         SELECT id, premium, market = ANY (realtime_markets) AS realtime,
           count(*) FILTER (WHERE NOT premium AND market = ANY (realtime_markets)) OVER (ORDER BY position) AS slot
         FROM alerts WHERE user_id = users.id AND state = 'active'
       ) AS own
       WHERE users.id = ANY ($1) AND (coalesce(premium_until <= $2, true) OR NOT realtime_markets @> '{HK,US,FUT}')
     ), uncovered AS (
       SELECT id AS uncovered_id, realtime FROM alerts JOIN judged USING (id)
       WHERE state = 'active' AND (NOT realtime OR (free AND (judged.premium OR slot > $3)))
       FOR UPDATE OF alerts SKIP LOCKED
     )
     UPDATE alerts SET state = 'paused', paused_for = CASE WHEN realtime THEN 'planLapsed' ELSE 'noRealtime' END
     FROM uncovered WHERE id = uncovered_id RETURNING ${ALERT_COLUMNS}`,
    [userIds, now, freeSlots],
  );
