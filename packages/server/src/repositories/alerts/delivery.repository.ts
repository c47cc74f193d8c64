import type { AlertDelivery, Device } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';
import { columnsOf } from '../market/columns';
import { lockedEvents } from './event.repository';

/** A token belongs to whichever session registered it last. */
export async function saveDevice(sql: Sql, sessionId: string, { token, platform }: Device): Promise<void> {
  await sql.query(
    `INSERT INTO devices (token, platform, session_id) SELECT $1, $2, id FROM sessions WHERE id = $3 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET platform = $2, session_id = $3, registered_at = DEFAULT`,
    [token, platform, sessionId],
  );
}

const OWNED_DEVICES = 'devices JOIN sessions ON sessions.id = session_id';

export const listDevices = (sql: Sql, userIds: string[]) =>
  sql.query<{ userId: string; devices: Device[] }>(
    `SELECT user_id AS "userId", json_agg(json_build_object('token', token, 'platform', platform)) AS devices
     FROM ${OWNED_DEVICES} WHERE user_id = ANY ($1) GROUP BY user_id`,
    [userIds],
  );

export async function keepNewestDevices(sql: Sql, userId: string, most: number): Promise<void> {
  await sql.query(
    `DELETE FROM devices
     WHERE token IN (SELECT token FROM ${OWNED_DEVICES} WHERE user_id = $1 ORDER BY registered_at DESC OFFSET $2)`,
    [userId, most],
  );
}

export async function removeDevices(sql: Sql, sessionId: string): Promise<void> {
  await sql.query('DELETE FROM devices WHERE session_id = $1', [sessionId]);
}

export interface Outcome {
  eventId: string;
  delivery: AlertDelivery;
}

/** Once delivered, by the relay or to an open app, an event stays so. */
export async function setDeliveries(sql: Sql, outcomes: readonly Outcome[]): Promise<void> {
  await sql.query(
    `UPDATE alert_events SET delivery = (
       SELECT delivery FROM unnest($1::uuid[], $2::text[]) AS outcome (id, delivery)
       WHERE outcome.id = alert_events.id ORDER BY delivery <> 'delivered' LIMIT 1
     )
     WHERE id IN (${lockedEvents(`id = ANY ($1) AND delivery <> 'delivered'`)})`,
    columnsOf(outcomes, 'eventId', 'delivery'),
  );
}

export async function failPendingFor(sql: Sql, seconds: number): Promise<void> {
  await sql.query(
    `UPDATE alert_events SET delivery = 'failed'
     WHERE id IN (${lockedEvents(`delivery = 'pending' AND queued_at < now() - make_interval(secs => $1)`)})`,
    [seconds],
  );
}

export async function countPending(sql: Sql): Promise<number> {
  const [{ count }] = await sql.query<{ count: number }>(
    `SELECT count(*) FROM alert_events WHERE delivery = 'pending'`,
  );
  return count;
}
