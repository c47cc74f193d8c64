import type { Interval, Market } from '@tidebell/shared';
import type { Sql, Transaction } from '../../ports/database.port';
import type { Venue } from '../../ports/market.port';
import { columnsOf } from './columns';
import { REVISION } from './revision.repository';

/** How far a venue's feed has come. */
export interface FeedProgress {
  /** The time of its newest quote. */
  quotes: number;
  /** The end of its newest bar. */
  bars: number;
  /** Every period that ends by this time is closed. */
  passed: number;
  /** Minutes from before this time have been removed. */
  pruned: number;
}

interface ProgressMark {
  venue: Venue;
  kind: keyof FeedProgress;
  through: number;
}

export interface OpenPeriod {
  venue: Venue;
  interval: Interval;
  ts: number;
  live: boolean;
}

interface FeedState {
  revisions: Record<string, string | undefined>;
  marks: ProgressMark[];
  openPeriods: OpenPeriod[];
}

export async function read(sql: Sql): Promise<FeedState> {
  const [state] = await sql.query<FeedState>(
    `SELECT
       (SELECT coalesce(json_object_agg(subject, revision), '{}')
        FROM (SELECT subject, ${REVISION} AS revision FROM revisions WHERE symbol = '' GROUP BY subject) AS subjects
       ) AS revisions,
       to_json(ARRAY(SELECT feed_progress FROM feed_progress)) AS marks,
       to_json(ARRAY(SELECT open_periods FROM open_periods)) AS "openPeriods"`,
  );
  return state;
}

/** Makes the batches of one market take turns, across all servers. */
export async function lockMarket(transaction: Transaction, market: Market): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('market'), hashtext($1))`, [market]);
}

export async function advance(sql: Sql, marks: ProgressMark[]): Promise<void> {
  await sql.query(
    `INSERT INTO feed_progress (venue, kind, through)
     SELECT * FROM unnest($1::text[], $2::text[], $3::bigint[]) ORDER BY 1, 2
     ON CONFLICT (venue, kind) DO UPDATE SET through = excluded.through WHERE excluded.through > feed_progress.through`,
    columnsOf(marks, 'venue', 'kind', 'through'),
  );
}

const PERIODS = 'SELECT * FROM unnest($1::text[], $2::text[], $3::bigint[], $4::boolean[])';
const periodColumns = (periods: OpenPeriod[]) => columnsOf(periods, 'venue', 'interval', 'ts', 'live');

export async function addOpenPeriods(sql: Sql, periods: OpenPeriod[]): Promise<void> {
  if (periods.length === 0) return;
  await sql.query(`INSERT INTO open_periods ${PERIODS} EXCEPT SELECT * FROM open_periods`, periodColumns(periods));
}

export async function removeOpenPeriods(sql: Sql, periods: OpenPeriod[]): Promise<void> {
  if (periods.length === 0) return;
  await sql.query(
    `DELETE FROM open_periods WHERE (venue, "interval", ts, live) IN (${PERIODS})`,
    periodColumns(periods),
  );
}
