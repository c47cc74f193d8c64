import type { CalendarDay } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';
import { columnsOf } from './columns';

export const list = (sql: Sql) =>
  sql.query<CalendarDay>('SELECT market, date, kind, close_time AS "closeTime" FROM calendar_days');

export async function upsert(sql: Sql, days: CalendarDay[]): Promise<void> {
  await sql.query(
    `INSERT INTO calendar_days (market, date, kind, close_time)
     SELECT * FROM unnest($1::text[], $2::date[], $3::text[], $4::text[])
     ON CONFLICT (market, date) DO UPDATE SET kind = excluded.kind, close_time = excluded.close_time`,
    columnsOf(days, 'market', 'date', 'kind', 'closeTime'),
  );
}
