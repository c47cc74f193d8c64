import { feedFundamentalsSchema, type FeedResult, type Fundamentals, type StockMarket } from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy } from '../../lib/collections';
import { topic } from '../../ports/bus.port';
import type { Transaction } from '../../ports/database.port';
import * as reports from '../../repositories/fundamentals/fundamental.repository';
import { screenRecords } from '../market/records';
import { snapshotService } from '../market/snapshot.service';
import { refusalOf } from './dated-record';

/** Fundamentals were stored: copies kept in memory are stale. */
export const fundamentalsChanged = topic<null>('fundamentals-changed');

/** A partial report leaves the figures that it does not mention as they were. */
function carryForward(rows: reports.ReportRow[]): Fundamentals[] {
  const history: Fundamentals[] = [];
  for (const { figures, ...identity } of rows) history.push({ ...history.at(-1), ...figures, ...identity });
  return history;
}

export const fundamentalService = defineService((context) => {
  const { db, bus } = context;

  async function write(transaction: Transaction, records: readonly unknown[]): Promise<FeedResult> {
    const market = await snapshotService(context).take(transaction);
    const { rows, result } = screenRecords<Fundamentals>(
      feedFundamentalsSchema,
      records,
      (report) => refusalOf(market, report.symbol, report.publishedAt) ?? report,
    );
    if (rows.length > 0) {
      await reports.upsert(transaction, rows);
      transaction.afterCommit(() => bus.publish(fundamentalsChanged, null));
    }
    return result;
  }

  return {
    write,
    store: (records: readonly unknown[]) => db.transaction((transaction) => write(transaction, records)),

    /** Everything known after each publication, oldest first. */
    history: async (symbol: string): Promise<Fundamentals[]> => carryForward(await reports.listBySymbol(db, symbol)),

    async marketHistory(market: StockMarket): Promise<Map<string, Fundamentals[]>> {
      const bySymbol = groupBy(await reports.listByMarket(db, market), (row) => row.symbol);
      return new Map(Array.from(bySymbol, ([symbol, rows]) => [symbol, carryForward(rows)]));
    },
  };
});
