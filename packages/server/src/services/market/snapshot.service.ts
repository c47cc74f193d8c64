import type { Security } from '@tidebell/shared';
import { defineService, type Store } from '../../context';
import { ApiError } from '../../lib/errors';
import { groupBy } from '../../lib/collections';
import { keepLatest } from '../../lib/latest';
import type { Sql } from '../../ports/database.port';
import { VENUE_TIME_ZONES, type Venue } from '../../ports/market.port';
import * as actionStore from '../../repositories/market/action.repository';
import type { Level } from '../../repositories/market/bar-levels';
import * as calendarStore from '../../repositories/market/calendar.repository';
import * as feedState from '../../repositories/market/feed-state.repository';
import * as securityStore from '../../repositories/market/security.repository';
import { createTradingCalendar, type TradingCalendar } from './trading-calendar';
import { perVenue, venueOf } from './venues';

/** What market logic needs to know at one moment, short of the bars and quotes themselves. */
export interface MarketSnapshot {
  now: number;
  securities: ReadonlyMap<string, Security>;
  security(symbol: string): Security;
  calendars: Record<Venue, TradingCalendar>;
  calendarOf(symbol: string): TradingCalendar;
  /** Each symbol's actions, oldest first. */
  actions: ReadonlyMap<string, actionStore.ActionRow[]>;
  progress: Record<Venue, feedState.FeedProgress>;
  openPeriods: feedState.OpenPeriod[];
  /** Changes whenever the subject does. */
  revision(subject: 'securities' | 'actions' | 'calendar' | `${Venue} ${Level}`): string;
}

/** Reference data stays in memory. One small query per snapshot shows whether any process has changed it. */
export const snapshotService = defineService(({ db, clock, calendar }: Store) => {
  const keepSecurities = keepLatest<MarketSnapshot['securities']>();
  const keepCalendars = keepLatest<MarketSnapshot['calendars']>();
  const keepActions = keepLatest<MarketSnapshot['actions']>();

  async function loadSecurities(sql: Sql) {
    const rows = await securityStore.list(sql);
    return new Map(rows.map((row) => [row.symbol, { ...row, timeZone: VENUE_TIME_ZONES[venueOf(row)] }]));
  }

  async function loadCalendars(sql: Sql) {
    const added = await calendarStore.list(sql);
    return perVenue((venue) => createTradingCalendar(venue, (date) => calendar.hoursOn(venue, date, added)));
  }

  return {
    /** For writers that keep adding securities, and would reload them all with every snapshot. */
    async calendars(sql: Sql): Promise<MarketSnapshot['calendars']> {
      const { revisions } = await feedState.read(sql);
      return keepCalendars(revisions.calendar ?? '', () => loadCalendars(sql));
    },

    async take(sql: Sql = db): Promise<MarketSnapshot> {
      const { revisions, marks, openPeriods } = await feedState.read(sql);
      const revision = (subject: string) => revisions[subject] ?? '';
      const securities = await keepSecurities(revision('securities'), () => loadSecurities(sql));
      const calendars = await keepCalendars(revision('calendar'), () => loadCalendars(sql));
      const actions = await keepActions(revision('actions'), async () =>
        groupBy(await actionStore.list(sql), ({ symbol }) => symbol),
      );

      const progress = perVenue(() => ({ quotes: 0, bars: 0, passed: 0, pruned: 0 }));
      for (const { venue, kind, through } of marks) progress[venue][kind] = through;

      function security(symbol: string): Security {
        const found = securities.get(symbol);
        if (!found) throw new ApiError('UNKNOWN_SYMBOL', `No security has the symbol ${symbol}`);
        return found;
      }
      const calendarOf = (symbol: string) => calendars[venueOf(security(symbol))];

      return {
        now: Math.floor(clock.now()),
        securities,
        security,
        calendars,
        calendarOf,
        actions,
        progress,
        openPeriods,
        revision,
      };
    },
  };
});
