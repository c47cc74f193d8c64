import type { Sql } from '../ports/database.port';
import { USER_COLUMNS, type UserRow } from './user.repository';

export interface TokenTerms {
  tokenHash: string;
  now: Date;
  expiresAt: Date;
}

/** What an access token says: its session, and how often that had been refreshed when it was issued. */
export interface TokenClaims {
  sessionId: string;
  rotations: number;
}

const idsOf = (rows: { id: string }[]) => rows.map((row) => row.id);

/** Gives nothing if the account has gone, or if `passwordHash` is given and is no longer its own. */
export const insert = (sql: Sql, userId: string, { tokenHash, now, expiresAt }: TokenTerms, passwordHash?: string) =>
  sql.first<TokenClaims>(
    `INSERT INTO sessions (user_id, token_hash, received_at, expires_at)
     SELECT id, $2, $3, $4 FROM users WHERE id = $1 AND (password_hash = $5 OR $5 IS NULL) FOR SHARE
     RETURNING id AS "sessionId", rotations`,
    [userId, tokenHash, now, expiresAt, passwordHash],
  );

/** Also notes the first use of the latest access token. */
export const findUser = (sql: Sql, { sessionId, rotations }: TokenClaims, now: Date) =>
  sql.first<UserRow>(
    `WITH receipt AS (UPDATE sessions SET received_at = $3 WHERE id = $1 AND rotations = $2 AND received_at IS NULL)
     SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1`,
    [sessionId, rotations, now],
  );

/** Moves a session on to its next token. The one before still serves, unless the app had its successor by `graceFrom`. */
export const rotate = (sql: Sql, presentedHash: string, next: TokenTerms, graceFrom: Date) =>
  sql.first<UserRow & TokenClaims>(
    `UPDATE sessions SET previous_hash = $1, token_hash = $2, expires_at = $4,
       rotations = rotations + (token_hash = $1)::int, received_at = CASE WHEN token_hash <> $1 THEN received_at END
     FROM users
     WHERE users.id = user_id AND expires_at > $3
       AND (token_hash = $1 OR (previous_hash = $1 AND (received_at IS NULL OR received_at > $5)))
     RETURNING sessions.id AS "sessionId", rotations, ${USER_COLUMNS}`,
    [presentedHash, next.tokenHash, next.now, next.expiresAt, graceFrom],
  );

export const listMissing = (sql: Sql, ids: string[]) =>
  sql
    .query<{ id: string }>(
      'SELECT id FROM unnest($1::uuid[]) AS given (id) WHERE NOT EXISTS (SELECT FROM sessions WHERE id = given.id)',
      [ids],
    )
    .then(idsOf);

export const remove = (sql: Sql, by: { id?: string; tokenHash?: string; userId?: string }) =>
  sql
    .query<{ id: string }>(
      'DELETE FROM sessions WHERE id = $1 OR token_hash = $2 OR previous_hash = $2 OR user_id = $3 RETURNING id',
      [by.id, by.tokenHash, by.userId],
    )
    .then(idsOf);

export const removeExpired = (sql: Sql, now: Date) =>
  sql.query<{ id: string }>('DELETE FROM sessions WHERE expires_at < $1 RETURNING id', [now]).then(idsOf);
