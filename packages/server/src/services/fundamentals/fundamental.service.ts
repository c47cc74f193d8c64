import type { Fundamentals, StockMarket } from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy } from '../../lib/group-by';
import { topic } from '../../ports/bus.port';
import * as reports from '../../repositories/fundamentals/fundamental.repository';

/** Fundamentals or capital flows were stored: copies kept in memory are stale. */
export const fundamentalsChanged = topic<{ kind: 'fundamentals' | 'flows' }>('fundamentals-changed');

/** A partial report leaves the figures that it does not mention as they were. */
function carryForward(rows: reports.ReportRow[]): Fundamentals[] {
  const history: Fundamentals[] = [];
  for (const { figures, ...identity } of rows) history.push({ ...history.at(-1), ...figures, ...identity });
  return history;
}

/** What was known on `date`, from one symbol's history. */
export const knownOn = (history: readonly Fundamentals[], date: string): Fundamentals | undefined =>
  history.findLast((report) => report.publishedAt <= date);

export const fundamentalService = defineService(({ db, bus }) => ({
  async store(published: readonly Fundamentals[]): Promise<void> {
    if (published.length === 0) return;
    await reports.upsert(db, published);
    bus.publish(fundamentalsChanged, { kind: 'fundamentals' });
  },

  /** Everything known after each publication, oldest first. */
  history: async (symbol: string): Promise<Fundamentals[]> => carryForward(await reports.listBySymbol(db, symbol)),

  async marketHistory(market: StockMarket): Promise<Map<string, Fundamentals[]>> {
    const bySymbol = groupBy(await reports.listByMarket(db, market), (row) => row.symbol);
    return new Map(Array.from(bySymbol, ([symbol, rows]) => [symbol, carryForward(rows)]));
  },
}));
