import { cleanPrice } from '@tidebell/shared';
import { defineService } from '../../context';
import { keepLatest } from '../../lib/latest';
import type { Sql } from '../../ports/database.port';
import type { Venue } from '../../ports/market.port';
import { listRanges } from '../../repositories/market/bar-read.repository';
import { mapNewest } from '../../repositories/market/quote.repository';
import { previousClose, type PriceSources } from './compose-quote';
import { snapshotService } from './snapshot.service';
import { asRows, withAdjustments } from './stored-bars';
import type { TradingDay } from './trading-days';
import { perVenue } from './venues';

type StoredClose = Pick<PriceSources, 'days' | 'adjustments'>;

export const previousCloseService = defineService((context) => {
  const keepStored = perVenue(() => keepLatest<Map<string, StoredClose>>());

  return {
    /** The same previous closes that the symbols' quotes show on that day. */
    async on(sql: Sql, venue: Venue, day: TradingDay, symbols: string[]): Promise<Map<string, number | null>> {
      const market = await snapshotService(context).take(sql);
      const stored = await keepStored[venue](`${day.date} ${market.revision(`${venue} day`)}`, async () => new Map());

      const missing = symbols
        .filter((symbol) => !stored.has(symbol))
        .map((symbol) => ({ symbol, level: 'day' as const, before: day.ts, limit: 1, since: day.from }));
      const found = missing.length > 0 ? await listRanges(sql, missing) : [];
      (await withAdjustments(sql, market, missing, found)).forEach((bars, index) =>
        stored.set(missing[index].symbol, { days: asRows(bars), adjustments: bars.adjustments }),
      );

      const calendar = market.calendars[venue];
      const quotes = await mapNewest(sql, symbols, day.end - 1);
      return new Map(
        symbols.map((symbol) => {
          const { days = [], adjustments = [] } = stored.get(symbol) ?? {};
          const close = previousClose({ calendar, quote: quotes.get(symbol), days, adjustments }, day);
          return [symbol, close && cleanPrice(close)];
        }),
      );
    },
  };
});
