import type { AlertDelivery, Device } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

/** A token belongs to whichever session registered it last. */
export async function saveDevice(sql: Sql, sessionId: string, { token, platform }: Device): Promise<void> {
  await sql.query(
    `INSERT INTO devices (token, platform, session_id) SELECT $1, $2, id FROM sessions WHERE id = $3 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET platform = $2, session_id = $3, registered_at = DEFAULT`,
    [token, platform, sessionId],
  );
}

const NEWEST_DEVICES =
  'devices JOIN sessions ON sessions.id = session_id WHERE user_id = $1 ORDER BY registered_at DESC';

export const listDevices = (sql: Sql, userId: string) =>
  sql.query<Device>(`SELECT token, platform FROM ${NEWEST_DEVICES}`, [userId]);

export async function keepNewestDevices(sql: Sql, userId: string, most: number): Promise<void> {
  await sql.query(`DELETE FROM devices WHERE token IN (SELECT token FROM ${NEWEST_DEVICES} OFFSET $2)`, [userId, most]);
}

export async function removeDevices(sql: Sql, sessionId: string): Promise<void> {
  await sql.query('DELETE FROM devices WHERE session_id = $1', [sessionId]);
}

/** Once delivered, by the relay or to an open app, an event stays so. */
export async function setDelivery(sql: Sql, eventId: string, delivery: AlertDelivery): Promise<void> {
  await sql.query(`UPDATE alert_events SET delivery = $2 WHERE id = $1 AND delivery <> 'delivered'`, [
    eventId,
    delivery,
  ]);
}

export async function failPendingFor(sql: Sql, seconds: number): Promise<void> {
  await sql.query(
    `UPDATE alert_events SET delivery = 'failed'
     WHERE delivery = 'pending' AND queued_at < now() - make_interval(secs => $1)`,
    [seconds],
  );
}

export async function countPending(sql: Sql): Promise<number> {
  const [{ count }] = await sql.query<{ count: number }>(
    `SELECT count(*) FROM alert_events WHERE delivery = 'pending'`,
  );
  return count;
}
