import type { Sql } from '../../ports/database.port';
import { columnsOf } from './columns';

/** Something that servers cache. `symbol` is empty unless it concerns one symbol alone. */
export interface Subject {
  symbol: string;
  subject: string;
}

export const REVISION = `string_agg(id::text, ' ' ORDER BY id)`;

export async function bumpEach(sql: Sql, subjects: Subject[]): Promise<void> {
  if (subjects.length === 0) return;
  await sql.query(
    `WITH changed AS (SELECT DISTINCT * FROM unnest($1::text[], $2::text[]) AS changed (symbol, subject)),
       superseded AS (
         DELETE FROM revisions WHERE ctid = ANY (ARRAY(
           SELECT revisions.ctid FROM revisions JOIN changed USING (symbol, subject)
           FOR UPDATE OF revisions SKIP LOCKED)))
     INSERT INTO revisions (symbol, subject) SELECT symbol, subject FROM changed`,
    columnsOf(subjects, 'symbol', 'subject'),
  );
}

export const bump = (sql: Sql, subject: 'securities' | 'actions' | 'calendar') =>
  bumpEach(sql, [{ symbol: '', subject }]);

/** The revision of each subject, in order. */
export async function list(sql: Sql, subjects: Subject[]): Promise<string[]> {
  const [{ revisions }] = await sql.query<{ revisions: string[] }>(
    `SELECT to_json(ARRAY(
       SELECT (SELECT coalesce(${REVISION}, '') FROM revisions WHERE symbol = wanted.symbol AND subject = wanted.subject)
       FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS wanted (symbol, subject, place) ORDER BY place
     )) AS revisions`,
    columnsOf(subjects, 'symbol', 'subject'),
  );
  return revisions;
}
