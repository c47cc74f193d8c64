import type { User } from '@tidebell/shared';
import type { Sql } from '../ports/database.port';

/** The plan is not stored: it follows from `premiumUntil` and the clock. */
export type UserRow = Omit<User, 'plan'>;
export type NewUser = Pick<User, 'email' | 'displayName' | 'locale' | 'createdAt'> & { passwordHash: string | null };
export type UserChange = Partial<Pick<User, 'displayName' | 'locale' | 'role' | 'premiumUntil' | 'realtimeMarkets'>>;

export const USER_COLUMNS = `users.id, users.email, users.display_name AS "displayName", users.role, users.locale,
  users.premium_until AS "premiumUntil", users.realtime_markets AS "realtimeMarkets", users.created_at AS "createdAt"`;

/** Gives nothing if a password account already has the address. */
export const insert = (sql: Sql, user: NewUser) =>
  sql.first<UserRow>(
    `INSERT INTO users (email, password_hash, display_name, locale, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
    [user.email, user.passwordHash, user.displayName, user.locale, user.createdAt],
  );

export const findById = (sql: Sql, id: string) =>
  sql.first<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]);

export const listByEmailOrId = (sql: Sql, emailOrId: string) =>
  sql.query<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE $1 IN (email, id::text) ORDER BY created_at`, [
    emailOrId,
  ]);

export const findPasswordAccount = (sql: Sql, email: string) =>
  sql.first<UserRow & { passwordHash: string }>(
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1 AND password_hash IS NOT NULL`,
    [email],
  );

export const update = (sql: Sql, id: string, change: UserChange) =>
  sql.first<UserRow>(
    `UPDATE users SET display_name = coalesce($2, display_name), locale = coalesce($3, locale),
       role = coalesce($4, role), realtime_markets = coalesce($5, realtime_markets),
       premium_until = CASE WHEN $6 THEN $7 ELSE premium_until END
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [
      id,
      change.displayName,
      change.locale,
      change.role,
      change.realtimeMarkets,
      change.premiumUntil !== undefined,
      change.premiumUntil,
    ],
  );

export async function setPasswordHash(sql: Sql, id: string, passwordHash: string): Promise<void> {
  await sql.query('UPDATE users SET password_hash = $2 WHERE id = $1', [id, passwordHash]);
}

/** Every table that holds something of a user's cascades from this row. */
export async function remove(sql: Sql, id: string): Promise<void> {
  await sql.query('DELETE FROM users WHERE id = $1', [id]);
}
