import type { Purchase } from '../../ports/account.port';
import type { Sql } from '../../ports/database.port';

/** Adds the days after whatever the account still has, unless the purchase was redeemed before. */
export async function redeem(sql: Sql, { id, userId, days }: Purchase, now: string): Promise<void> {
  await sql.query(
    `WITH redeemed AS (
       INSERT INTO purchases (id, user_id, days, redeemed_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING RETURNING user_id, days
     )
     UPDATE users SET premium_until = greatest(premium_until, $4) + days * interval '24 hours'
     FROM redeemed WHERE users.id = user_id`,
    [id, userId, days, now],
  );
}
