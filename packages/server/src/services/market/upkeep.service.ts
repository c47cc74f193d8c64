import { STOCK_MARKETS } from '@tidebell/shared';
import { defineService } from '../../context';
import { chunksOf, groupBy } from '../../lib/collections';
import { DAY, MINUTE } from '../../lib/time';
import { pruneMinutes } from '../../repositories/market/bar-retention.repository';
import { advance } from '../../repositories/market/feed-state.repository';
import * as quoteStore from '../../repositories/market/quote.repository';
import { DELAY } from './delay';
import { snapshotService } from './snapshot.service';
import { venueOf } from './venues';

const SYMBOLS_PER_STATEMENT = 100;
const CALENDAR_NOTICE = 60 * DAY;

export const upkeepService = defineService((context) => {
  const { db, clock, config, log } = context;

  return {
    /** The extra minute is for servers whose clocks run behind this one's. */
    pruneQuotes: () => quoteStore.prune(db, Math.floor(clock.now()) - DELAY - MINUTE),

    async pruneMinuteBars(): Promise<void> {
      if (config.MINUTE_BAR_RETENTION_DAYS === 0) return;
      const { now, securities } = await snapshotService(context).take();
      // Whole days, so that no period loses only some of its minutes.
      const cutoff = (Math.floor(now / DAY) - config.MINUTE_BAR_RETENTION_DAYS) * DAY;
      for (const [venue, listed] of groupBy(securities.values(), venueOf)) {
        for (const some of chunksOf(listed, SYMBOLS_PER_STATEMENT)) {
          const symbols = some.map(({ symbol }) => symbol);
          if (await pruneMinutes(db, symbols, cutoff)) await advance(db, [{ venue, kind: 'pruned', through: cutoff }]);
        }
      }
    },

    async warnOfCalendarEnd(): Promise<void> {
      const { now, calendars } = await snapshotService(context).take();
      for (const market of STOCK_MARKETS) {
        if (!calendars[market].covers(now + CALENDAR_NOTICE))
          log.warn(calendars[market].endedMessage(now + CALENDAR_NOTICE));
      }
    },
  };
});
