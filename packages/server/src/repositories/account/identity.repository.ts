import type { IdentityProvider } from '@tidebell/shared';
import type { Sql, Transaction } from '../../ports/database.port';
import { USER_COLUMNS, type UserRow } from '../user.repository';

interface Identity {
  provider: IdentityProvider;
  subject: string;
}

/** Holds the identity until the transaction ends, so that two first sign-ins make one account. */
export async function holdAndFindUser(transaction: Transaction, { provider, subject }: Identity) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [provider, subject]);
  return transaction.first<UserRow>(
    `SELECT ${USER_COLUMNS} FROM identities JOIN users ON users.id = user_id WHERE provider = $1 AND subject = $2`,
    [provider, subject],
  );
}

export async function link(sql: Sql, { provider, subject }: Identity, userId: string): Promise<void> {
  await sql.query('INSERT INTO identities (provider, subject, user_id) VALUES ($1, $2, $3)', [
    provider,
    subject,
    userId,
  ]);
}

export async function setRefreshToken(sql: Sql, { provider, subject }: Identity, token: string): Promise<void> {
  await sql.query('UPDATE identities SET refresh_token = $3 WHERE provider = $1 AND subject = $2', [
    provider,
    subject,
    token,
  ]);
}

export const listRefreshTokens = (sql: Sql, userId: string) =>
  sql.query<{ refreshToken: string }>(
    'SELECT refresh_token AS "refreshToken" FROM identities WHERE user_id = $1 AND refresh_token IS NOT NULL',
    [userId],
  );

/** False if it was spent before. */
export const spendNonce = (sql: Sql, nonce: string, expiresAt: Date): Promise<boolean> =>
  sql
    .first('INSERT INTO spent_nonces (nonce, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING nonce', [
      nonce,
      expiresAt,
    ])
    .then(Boolean);

export async function forgetNonces(sql: Sql, expiredBefore: Date): Promise<void> {
  await sql.query('DELETE FROM spent_nonces WHERE expires_at < $1', [expiredBefore]);
}
