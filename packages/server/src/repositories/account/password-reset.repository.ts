import { RESET_CODE } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

/** Replaces the account's code. False if it has had one too recently or too often. */
export const issue = (sql: Sql, userId: string, codeHash: string, now: Date): Promise<boolean> =>
  sql
    .first(
      `INSERT INTO password_resets AS earlier (user_id, code_hash, sent_at) VALUES ($1, $2, ARRAY[$3::timestamptz])
       ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, tries = 0, sent_at = (excluded.sent_at || earlier.sent_at)[:$5]
       WHERE earlier.sent_at[1] <= $3 - make_interval(secs => $4)
         AND coalesce(earlier.sent_at[$5] <= $3 - interval '1 hour', true)
       RETURNING user_id`,
      [userId, codeHash, now, RESET_CODE.resendSeconds, RESET_CODE.perHour],
    )
    .then(Boolean);

/** Counts a try and uses up a right code in one statement, so that guesses sent together gain nothing. */
export const attempt = (sql: Sql, email: string, codeHash: string, now: Date) =>
  sql.first<{ userId: string; accepted: boolean }>(
    `UPDATE password_resets SET tries = tries + 1, code_hash = nullif(code_hash, $2)
     FROM users
     WHERE users.id = user_id AND email = $1 AND password_hash IS NOT NULL
       AND code_hash IS NOT NULL AND tries < $4 AND sent_at[1] > $3::timestamptz - make_interval(mins => $5)
     RETURNING user_id AS "userId", code_hash IS NULL AS accepted`,
    [email, codeHash, now, RESET_CODE.tries, RESET_CODE.minutes],
  );
