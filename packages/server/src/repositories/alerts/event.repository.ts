import type { Reading } from '@tidebell/analytics/alerts';
import type { AlertDelivery, AlertEvent, AlertEventPage, AlertRule, Bilingual, Locale } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';
import { columnsOf } from '../market/columns';
import type { PauseReason } from './alert.repository';

export interface FiringFacts {
  kind: 'fired';
  price: number;
  bar: NonNullable<AlertEvent['bar']>;
  readings: Reading[];
  /** The indicator's signals, or each condition with its values. */
  findings: Bilingual[];
}

/** What happened, free of any language, so that history reads in whichever the user has now. */
export type EventFacts =
  | FiringFacts
  | { kind: 'rescaled'; action: 'split' | 'dividend'; formerRule: AlertRule }
  | { kind: 'paused'; reason: PauseReason }
  | { kind: 'expired' };

type Kept = 'id' | 'alertId' | 'symbol' | 'market' | 'firedAt' | 'rule' | 'note' | 'delivery' | 'read';

export interface EventRow extends Pick<AlertEvent, Kept> {
  facts: EventFacts;
  name: Bilingual;
  userId: string;
  ownerLocale: Locale;
}

type EventRef = Pick<EventRow, 'id' | 'userId' | 'delivery'>;

const EVENTS = `SELECT event.id, alert_id AS "alertId", symbol, event.market, fired_at AS "firedAt", rule, note, facts,
    delivery, read, ARRAY[name, coalesce(name_zh, name)] AS name, user_id AS "userId", locale AS "ownerLocale"
  FROM alert_events AS event JOIN securities USING (symbol) JOIN users ON users.id = user_id`;

/** Each event copies its alert as it stands. */
export const insert = (
  sql: Sql,
  events: { alertId: string; barKey?: string; delivery: AlertDelivery; facts: EventFacts }[],
  firedAt: string,
) =>
  sql.query<EventRef>(
    `INSERT INTO alert_events (user_id, alert_id, bar_key, symbol, market, fired_at, delivery, rule, note, facts)
     SELECT user_id, id, bar_key, symbol, market, $5, delivery, rule, note, facts
     FROM ROWS FROM (unnest($1::uuid[]), unnest($2::text[]), unnest($3::text[]), json_array_elements($4))
       AS given (alert_id, bar_key, delivery, facts),
     LATERAL (SELECT * FROM alerts WHERE id = alert_id OFFSET 0) AS alert
     RETURNING id, user_id AS "userId", delivery`,
    [...columnsOf(events, 'alertId', 'barKey', 'delivery'), JSON.stringify(events.map(({ facts }) => facts)), firedAt],
  );

export const listByIds = (sql: Sql, ids: readonly string[]) =>
  sql.query<EventRow>(`${EVENTS} WHERE event.id = ANY ($1) ORDER BY position`, [ids]);

const positionOf = (id: string) => `(SELECT position FROM alert_events WHERE id = ${id} AND user_id = $1)`;

export const page = (sql: Sql, userId: string, { symbol, market, alertId, kind, before, limit }: AlertEventPage) =>
  sql.query<EventRow>(
    `${EVENTS}
     WHERE user_id = $1 AND (symbol = $2 OR $2 IS NULL) AND (event.market = $3 OR $3 IS NULL)
       AND (alert_id = $4 OR $4 IS NULL) AND (facts ->> 'kind' = $5 OR $5 IS NULL)
       AND (position < ${positionOf('$6')} OR $6 IS NULL)
     ORDER BY position DESC LIMIT $7`,
    [userId, symbol, market, alertId, kind, before, limit],
  );

export async function countUnread(sql: Sql, userId: string): Promise<{ count: number }> {
  const [unread] = await sql.query<{ count: number }>(
    'SELECT count(*) FROM alert_events WHERE user_id = $1 AND NOT read',
    [userId],
  );
  return unread;
}

/** Statements that change several events lock them in one order, so that they cannot deadlock. */
export const lockedEvents = (condition: string): string =>
  `SELECT id FROM alert_events WHERE ${condition} ORDER BY position FOR NO KEY UPDATE`;

export async function markRead(sql: Sql, userId: string, upTo?: string): Promise<void> {
  const unread = `user_id = $1 AND NOT read AND (position <= ${positionOf('$2')} OR $2 IS NULL)`;
  await sql.query(`UPDATE alert_events SET read = true WHERE id IN (${lockedEvents(unread)})`, [userId, upTo]);
}
