import type { Sql } from '../ports/database.port';

interface Key {
  userId: string;
  key: string;
}

interface Outcome {
  data: unknown;
}

export async function claim(sql: Sql, { userId, key }: Key): Promise<boolean> {
  const claimed = await sql.first(
    'INSERT INTO idempotency_keys (user_id, key) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING key',
    [userId, key],
  );
  return claimed !== undefined;
}

export async function findOutcome(sql: Sql, { userId, key }: Key): Promise<Outcome | null> {
  const row = await sql.first<{ outcome: Outcome | null }>(
    'SELECT outcome FROM idempotency_keys WHERE user_id = $1 AND key = $2',
    [userId, key],
  );
  return row?.outcome ?? null;
}

export async function saveOutcome(sql: Sql, { userId, key }: Key, outcome: Outcome): Promise<void> {
  await sql.query('UPDATE idempotency_keys SET outcome = $3 WHERE user_id = $1 AND key = $2', [userId, key, outcome]);
}

export async function release(sql: Sql, { userId, key }: Key): Promise<void> {
  await sql.query('DELETE FROM idempotency_keys WHERE user_id = $1 AND key = $2', [userId, key]);
}

export async function deleteOld(sql: Sql): Promise<void> {
  await sql.query("DELETE FROM idempotency_keys WHERE created_at < now() - interval '1 hour'");
}
