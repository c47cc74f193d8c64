import {
  calendarDaySchema,
  feedActionSchema,
  feedSecuritySchema,
  MARKETS,
  type FeedAction,
  type FeedResult,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy, lastOfEach } from '../../lib/collections';
import type { Transaction } from '../../ports/database.port';
import * as actionStore from '../../repositories/market/action.repository';
import { LEVELS } from '../../repositories/market/bar-levels';
import * as calendarStore from '../../repositories/market/calendar.repository';
import { lockMarket } from '../../repositories/market/feed-state.repository';
import { bump } from '../../repositories/market/revision.repository';
import { alertActionService } from '../alerts/action.service';
import { applyDueActions } from './apply-actions';
import { screenRecords, unknownSymbol } from './records';
import { reviseSeries } from './roll-up';
import { saveSecurities } from './save-securities';
import { snapshotService } from './snapshot.service';
import { venueOf } from './venues';

function sizeOf(action: FeedAction): number {
  if (action.kind === 'delisting') return 0;
  return action.kind === 'split' ? action.ratio : action.amount;
}

/** Writes securities, corporate actions and calendar days, for the feed and for imports alike. */
export const referenceService = defineService((context) => {
  const snapshots = snapshotService(context);

  return {
    async writeSecurities(transaction: Transaction, records: readonly unknown[]): Promise<FeedResult> {
      const { rows, result } = screenRecords(feedSecuritySchema, records);
      // Alerts are about to expire, which must not cross with a sweep that is moving them.
      if (rows.some(({ status }) => status === 'delisted'))
        for (const market of MARKETS) await lockMarket(transaction, market);
      const delisted = await saveSecurities(transaction, rows);
      if (delisted.length > 0) await alertActionService(context).expire(transaction, delisted);
      return result;
    },

    async writeActions(transaction: Transaction, records: readonly unknown[]): Promise<FeedResult> {
      const { securities, security } = await snapshots.take(transaction);
      const { rows, result } = screenRecords(feedActionSchema, records, (action) =>
        securities.has(action.symbol) ? { ...action, size: sizeOf(action) } : unknownSymbol(action.symbol),
      );
      const markets = MARKETS.filter((market) => rows.some(({ symbol }) => security(symbol).market === market));
      for (const market of markets) await lockMarket(transaction, market);

      const changed = await actionStore.upsert(
        transaction,
        lastOfEach(rows, ({ symbol, exDate, kind }) => `${symbol} ${exDate} ${kind}`),
      );
      if (changed.length === 0) return result;
      await bump(transaction, 'actions');
      for (const [venue, actions] of groupBy(changed, ({ symbol }) => venueOf(security(symbol)))) {
        await reviseSeries(
          transaction,
          venue,
          actions.flatMap(({ symbol }) => LEVELS.map((level) => ({ symbol, level, rewrote: true }))),
        );
      }
      const snapshot = await snapshots.take(transaction);
      for (const market of markets) await applyDueActions(context, transaction, snapshot, market);
      return result;
    },

    async writeCalendarDays(transaction: Transaction, records: readonly unknown[]): Promise<FeedResult> {
      const { rows, result } = screenRecords(calendarDaySchema, records, (day) => {
        const sessions = context.calendar.hoursOn(day.market, day.date, [day])?.sessions;
        return sessions?.some(({ open, close }) => close <= open) ? 'The close time is not after the open' : day;
      });
      await calendarStore.upsert(
        transaction,
        lastOfEach(rows, ({ market, date }) => `${market} ${date}`),
      );
      await bump(transaction, 'calendar');
      return result;
    },
  };
});
