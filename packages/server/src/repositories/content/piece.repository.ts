import type { ContentDrafts, ContentKind, ContentPage, Piece } from '@tidebell/shared';
import type { Sql, Transaction } from '../../ports/database.port';

/** Each kind has a table of its own name. These are the columns that an editor writes. */
const COLUMNS: { [Kind in ContentKind]: Record<keyof ContentDrafts[Kind], string> } = {
  briefings: { date: 'date', review: 'review', outlook: 'outlook', news: 'news', watch: 'watch', hidden: 'hidden' },
  topics: { date: 'date', title: 'title', sector: 'sector', logic: 'logic', symbols: 'symbols', hidden: 'hidden' },
  reports: {
    date: 'date',
    brokerName: 'broker_name',
    symbol: 'symbol',
    title: 'title',
    rating: 'rating',
    targetPrice: 'target_price',
    summary: 'summary',
    hidden: 'hidden',
  },
  posts: { authorHandle: 'author_handle', body: 'body', symbols: 'symbols', hidden: 'hidden' },
};

const UNIQUE_VIOLATION = '23505';

const isDated = (kind: ContentKind) => kind !== 'posts';
const orderOf = (kind: ContentKind) => (isDated(kind) ? ['date', 'position'] : ['position']);

const selected = (kind: ContentKind) =>
  [
    'id, version, coalesce(published_at, created_at) AS "createdAt", published_at AS "publishedAt"',
    ...Object.entries(COLUMNS[kind]).map(([field, column]) => `${column} AS "${field}"`),
  ].join();

/** A draft's columns and values. Its placeholders start at $3. */
function written<Kind extends ContentKind>(kind: Kind, draft: ContentDrafts[Kind]) {
  const fields = Object.keys(COLUMNS[kind]) as (keyof ContentDrafts[Kind])[];
  return {
    columns: Object.values(COLUMNS[kind]).join(),
    placeholders: fields.map((_, index) => `$${index + 3}`).join(),
    values: fields.map((field) => draft[field]),
  };
}

/** Newest first. With `readOn`, only what readers may see on that date. */
export function list<Kind extends ContentKind>(sql: Sql, kind: Kind, { before, limit }: ContentPage, readOn?: string) {
  const order = orderOf(kind);
  const placeIn = (table: string) => `SELECT ${order.join()} FROM ${table} WHERE id = $2`;
  return sql.query<Piece<Kind>>(
    `SELECT ${selected(kind)} FROM ${kind}
     WHERE ($1::date IS NULL OR (NOT hidden ${isDated(kind) ? 'AND date <= $1' : ''}))
       AND ($2::uuid IS NULL OR (${order.join()}) < (${placeIn(kind)} UNION ALL ${placeIn('deleted_pieces')}))
     ORDER BY ${order.map((column) => `${column} DESC`).join()} LIMIT $3`,
    [readOn, before, limit],
  );
}

export const find = <Kind extends ContentKind>(sql: Sql, kind: Kind, id: string) =>
  sql.first<Piece<Kind>>(`SELECT ${selected(kind)} FROM ${kind} WHERE id = $1`, [id]);

export const lock = <Kind extends ContentKind>(transaction: Transaction, kind: Kind, id: string) =>
  transaction.first<Piece<Kind>>(`SELECT ${selected(kind)} FROM ${kind} WHERE id = $1 FOR UPDATE`, [id]);

export const briefingOn = (sql: Sql, date: string) =>
  sql.first<Piece<'briefings'>>(`SELECT ${selected('briefings')} FROM briefings WHERE date = $1`, [date]);

/** Gives nothing for a briefing whose date is taken. */
export function insert<Kind extends ContentKind>(sql: Sql, kind: Kind, draft: ContentDrafts[Kind], now: string) {
  const { columns, placeholders, values } = written(kind, draft);
  return sql.first<Piece<Kind>>(
    `INSERT INTO ${kind} (created_at, published_at, ${columns}) VALUES ($1, $2, ${placeholders})
     ON CONFLICT DO NOTHING RETURNING ${selected(kind)}`,
    [now, draft.hidden ? null : now, ...values],
  );
}

/** Gives nothing for a briefing whose date is taken. */
export async function update<Kind extends ContentKind>(
  sql: Sql,
  kind: Kind,
  id: string,
  draft: ContentDrafts[Kind],
  firstPublishedAt: string | null,
) {
  const { columns, placeholders, values } = written(kind, draft);
  try {
    return await sql.first<Piece<Kind>>(
      `UPDATE ${kind} SET (${columns}) = (${placeholders}), version = version + 1,
         published_at = coalesce(published_at, $2) ${firstPublishedAt ? ', position = DEFAULT' : ''}
       WHERE id = $1 RETURNING ${selected(kind)}`,
      [id, firstPublishedAt, ...values],
    );
  } catch (error) {
    if ((error as { code?: string }).code === UNIQUE_VIOLATION) return undefined;
    throw error;
  }
}

/** Leaves only the piece's place in its list. */
export function remove(sql: Sql, kind: ContentKind, id: string) {
  const place = ['id', ...orderOf(kind)].join();
  return sql.first<Pick<Piece, 'hidden'>>(
    `WITH removed AS (DELETE FROM ${kind} WHERE id = $1 RETURNING *),
       marked AS (INSERT INTO deleted_pieces (${place}) SELECT ${place} FROM removed)
     SELECT hidden FROM removed`,
    [id],
  );
}
