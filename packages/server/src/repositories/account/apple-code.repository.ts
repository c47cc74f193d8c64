import type { AppleCode } from '../../ports/account.port';
import type { Sql } from '../../ports/database.port';

export async function insert(sql: Sql, tokenHash: string, { code, redirectUri }: AppleCode): Promise<void> {
  await sql.query(
    'INSERT INTO apple_codes (token_hash, code, redirect_uri) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [tokenHash, code, redirectUri],
  );
}

export const find = (sql: Sql, tokenHash: string) =>
  sql.first<AppleCode>('SELECT code, redirect_uri AS "redirectUri" FROM apple_codes WHERE token_hash = $1', [
    tokenHash,
  ]);

export async function remove(sql: Sql, tokenHash: string): Promise<void> {
  await sql.query('DELETE FROM apple_codes WHERE token_hash = $1', [tokenHash]);
}

export async function removeOld(sql: Sql): Promise<void> {
  await sql.query("DELETE FROM apple_codes WHERE created_at < now() - interval '1 hour'");
}
