import type { Strategy, StrategyDraft, TrackRecord } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

const COLUMNS = `id, owner_id AS "ownerId", name, type, market, conditions, liquid_only AS "liquidOnly", premium,
  track_record AS "trackRecord", created_at AS "createdAt"`;

type Contents = StrategyDraft & { premium: boolean };

const valuesOf = ({ name, type, market, conditions, liquidOnly, premium }: Contents) => [
  name,
  type,
  market,
  JSON.stringify(conditions),
  liquidOnly,
  premium,
];

export const list = (sql: Sql, ownerId: string) =>
  sql.query<Strategy>(`SELECT ${COLUMNS} FROM strategies WHERE owner_id = $1 ORDER BY position DESC`, [ownerId]);

export async function count(sql: Sql, ownerId: string): Promise<number> {
  const [{ saved }] = await sql.query<{ saved: number }>(
    'SELECT count(*) AS saved FROM strategies WHERE owner_id = $1',
    [ownerId],
  );
  return saved;
}

export async function find(sql: Sql, ownerId: string, id: string) {
  const row = await sql.first<Strategy & { version: number; basis: string | null }>(
    `SELECT ${COLUMNS}, version, track_record_basis AS basis FROM strategies WHERE owner_id = $1 AND id = $2`,
    [ownerId, id],
  );
  if (!row) return undefined;
  const { version, basis, ...strategy } = row;
  return { strategy, version, basis };
}

export async function insert(sql: Sql, ownerId: string, contents: Contents, now: string): Promise<Strategy> {
  const [strategy] = await sql.query<Strategy>(
    `INSERT INTO strategies (name, type, market, conditions, liquid_only, premium, owner_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${COLUMNS}`,
    [...valuesOf(contents), ownerId, now],
  );
  return strategy;
}

export const update = (sql: Sql, id: string, contents: Contents) =>
  sql.first<Strategy>(
    `UPDATE strategies SET name = $1, type = $2, market = $3, conditions = $4, liquid_only = $5, premium = $6,
       version = version + 1, track_record = NULL, track_record_basis = NULL
     WHERE id = $7 RETURNING ${COLUMNS}`,
    [...valuesOf(contents), id],
  );

export const remove = (sql: Sql, ownerId: string, id: string) =>
  sql.first('DELETE FROM strategies WHERE owner_id = $1 AND id = $2 RETURNING id', [ownerId, id]);

export async function saveTrackRecord(
  sql: Sql,
  { id, version, basis }: { id: string; version: number; basis: string },
  record: TrackRecord,
): Promise<void> {
  await sql.query('UPDATE strategies SET track_record = $3, track_record_basis = $4 WHERE id = $1 AND version = $2', [
    id,
    version,
    JSON.stringify(record),
    basis,
  ]);
}
