import type { Bar } from '@tidebell/analytics/bars';
import { impliedSecurity, type FeedResult, type Interval } from '@tidebell/shared';
import { defineService, type Store } from '../../context';
import { groupBy, lastOfEach } from '../../lib/collections';
import { MINUTE } from '../../lib/time';
import type { Transaction } from '../../ports/database.port';
import { noteMinuteImport } from '../../repositories/market/bar-retention.repository';
import * as barStore from '../../repositories/market/bar-write.repository';
import { addOpenPeriods } from '../../repositories/market/feed-state.repository';
import * as securityStore from '../../repositories/market/security.repository';
import { impossibleTime, placeBar } from './place-bar';
import { screen } from './records';
import { reviseSeries, rollUp } from './roll-up';
import { saveSecurities } from './save-securities';
import { snapshotService } from './snapshot.service';
import type { TradingCalendar } from './trading-calendar';
import { venueOf } from './venues';

interface HistorySeries {
  symbol: string;
  interval: Interval;
  bars: readonly Bar[];
  /** The prices are as traded. Otherwise they already allow for every action up to the last bar. */
  raw?: boolean;
}

/** The start of a bar that is stamped with its end. A minute stamped with the open is the opening auction. */
export function startOf(calendar: TradingCalendar, interval: Interval, end: number): number {
  if (interval === 'day') return end;
  if (interval === '1m') return end - MINUTE;
  const period = calendar.periodOf(interval, end - 1);
  const endsThen = period && (end === period.end || end === calendar.latestDay(period.ts)?.close);
  return endsThen ? period.ts : end - 1;
}

/** Writes history in bulk. It never fires alerts. */
export const historyService = defineService((context: Store) => {
  return {
    async write(transaction: Transaction, { symbol, interval, bars, raw }: HistorySeries): Promise<FeedResult> {
      const now = Math.floor(context.clock.now());
      const security = await securityStore.find(transaction, symbol);
      const venue = venueOf(security ?? impliedSecurity(symbol));
      const calendar = (await snapshotService(context).calendars(transaction))[venue];

      const screened = screen(bars, (bar) => {
        const row = impossibleTime(calendar, bar.ts, now) ?? placeBar(calendar, symbol, interval, bar);
        return typeof row !== 'string' && row.end > now ? 'The period has not ended yet' : row;
      });
      const rows = lastOfEach(screened.rows, ({ ts }) => ts).sort((a, b) => a.ts - b.ts);
      if (rows.length === 0) return screened.result;

      const span = { from: rows[0].ts, end: rows[rows.length - 1].end };
      if (!security) await saveSecurities(transaction, [{ symbol }]);
      if (interval === '1m') await noteMinuteImport(transaction, symbol, span, now);
      for (const ofLevel of groupBy(rows, ({ level }) => level).values()) {
        await barStore.replace(transaction, ofLevel, raw ? null : span.end);
      }
      // Days roll up into nothing that is stored, and only the newest can leave its week open.
      const rolled = interval === 'day' ? rows.slice(-1) : rows;
      const given = rolled.map(({ level, ts, end, volume }) => ({ symbol, level, ts, end, volume, rewrote: true }));
      const { changes, stillOpen } = await rollUp(transaction, { calendar, given, passed: now });
      await addOpenPeriods(
        transaction,
        stillOpen.map((period) => ({ ...period, venue, live: false })),
      );
      await reviseSeries(transaction, venue, changes);
      return screened.result;
    },
  };
});
