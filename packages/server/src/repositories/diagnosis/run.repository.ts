import type { StockMarket } from '@tidebell/shared';
import type { Sql, Transaction } from '../../ports/database.port';

const LOCK = `hashtext('daily'), hashtext($1)`;

/** Waits for any other run of this market, on any server, to end. */
export async function lock(transaction: Transaction, market: StockMarket): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(${LOCK})`, [market]);
}

export async function tryLock(transaction: Transaction, market: StockMarket): Promise<boolean> {
  const [{ locked }] = await transaction.query<{ locked: boolean }>(
    `SELECT pg_try_advisory_xact_lock(${LOCK}) AS locked`,
    [market],
  );
  return locked;
}

export async function finishedRevision(sql: Sql, market: StockMarket): Promise<string | undefined> {
  const row = await sql.first<{ revision: string }>(
    'SELECT bars_revision AS revision FROM daily_runs WHERE market = $1',
    [market],
  );
  return row?.revision;
}

export async function finish(sql: Sql, market: StockMarket, revision: string): Promise<void> {
  await sql.query(
    `INSERT INTO daily_runs (market, bars_revision) VALUES ($1, $2)
     ON CONFLICT (market) DO UPDATE SET bars_revision = excluded.bars_revision`,
    [market, revision],
  );
}
