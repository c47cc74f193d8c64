import type { NotificationSettingsChange } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';
import { USER_COLUMNS, type UserRow } from '../user.repository';

/** Makes one user's saves take turns, so that parallel requests cannot pass a limit together. Sweeps do not wait. */
export const lockForSave = (sql: Sql, userId: string) =>
  sql.first<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [userId]);

/**
 * Keeps these accounts from being deleted until the transaction ends. A deletion locks the user and then their alerts,
 * so whoever is about to change alerts and write their events must take the locks in that order too.
 */
export async function hold(sql: Sql, userIds: string[]): Promise<void> {
  await sql.query('SELECT count(*) FROM (SELECT FROM users WHERE id = ANY ($1) FOR KEY SHARE) AS held', [userIds]);
}

export const listLapsedBetween = (sql: Sql, from: string, to: string) =>
  sql.query<{ id: string }>('SELECT id FROM users WHERE premium_until BETWEEN $1 AND $2', [from, to]);

export const listSettings = (sql: Sql, userIds: string[]) =>
  sql.query<NotificationSettingsChange & { userId: string }>(
    'SELECT user_id AS "userId", push, quiet_hours AS "quietHours" FROM notification_settings WHERE user_id = ANY ($1)',
    [userIds],
  );

export async function mergeSettings(sql: Sql, userId: string, change: NotificationSettingsChange): Promise<void> {
  await sql.query(
    `INSERT INTO notification_settings AS kept (user_id, push, quiet_hours) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE
     SET push = kept.push || excluded.push, quiet_hours = kept.quiet_hours || excluded.quiet_hours`,
    [userId, change.push ?? {}, change.quietHours ?? {}],
  );
}
