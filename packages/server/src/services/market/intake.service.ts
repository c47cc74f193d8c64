import { feedBarSchema } from '@tidebell/shared';
import type { z } from 'zod';
import { defineService } from '../../context';
import { groupBy } from '../../lib/collections';
import type { FeedIntake } from '../../ports/market.port';
import { barWindowService, rowsOf } from './bar-window.service';
import { pipelineService } from './pipeline.service';
import { impossibleTime, placeBar } from './place-bar';
import { takeQuotes } from './quote-intake';
import { screenRecords, unknownSymbol } from './records';
import { referenceService } from './reference.service';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { venueOf } from './venues';

function toRow(market: MarketSnapshot, bar: z.output<typeof feedBarSchema>) {
  const { symbol, interval } = bar;
  if (!market.securities.has(symbol)) return unknownSymbol(symbol);
  const venue = venueOf(market.security(symbol));
  const calendar = market.calendars[venue];
  const ts = Date.parse(bar.ts);
  const row =
    impossibleTime(calendar, ts, market.now) ??
    placeBar(calendar, symbol, interval, { ...bar, ts, volume: bar.volume ?? 0 });
  if (typeof row === 'string') return row;
  if (interval === '1m') {
    // Its longer candles would be rebuilt from it alone.
    const isPruned = ts < market.progress[venue].pruned;
    return isPruned ? 'The minutes of that day are no longer kept: import the whole day instead' : row;
  }
  return Math.min(row.end, calendar.dayAt(row.ts).close) > market.now ? 'The period has not ended yet' : row;
}

export const intakeService = defineService((context): FeedIntake => {
  const { db } = context;
  const snapshots = snapshotService(context);

  return {
    securities: (records) =>
      db.transaction((transaction) => referenceService(context).writeSecurities(transaction, records)),
    actions: (records) => db.transaction((transaction) => referenceService(context).writeActions(transaction, records)),
    quotes: (records) => takeQuotes(context, records),

    async bars(records) {
      const market = await snapshots.take();
      const { rows, result } = screenRecords(feedBarSchema, records, (bar) => toRow(market, bar));
      const byVenue = groupBy(rows, ({ symbol }) => venueOf(market.security(symbol)));
      await Promise.all([...byVenue].map(([venue, bars]) => pipelineService(context).take(venue, bars)));
      return result;
    },

    async latestBars(interval) {
      const market = await snapshots.take();
      const windows = [...market.securities.keys()].map((symbol) => ({ symbol, interval, length: 1 }));
      const found = await barWindowService(context).read(db, windows, market);
      return new Map(
        found.flatMap((bars, index) =>
          rowsOf(bars)
            .slice(-1)
            .map((bar) => [windows[index].symbol, bar]),
        ),
      );
    },
  };
});
