import { STOCK_MARKETS } from '@tidebell/shared';
import { defineService } from '../../context';
import { chunksOf } from '../../lib/collections';
import { DAY, MINUTE } from '../../lib/time';
import { pruneMinutes } from '../../repositories/market/bar-retention.repository';
import * as quoteStore from '../../repositories/market/quote.repository';
import { DELAY } from './delay';
import { snapshotService } from './snapshot.service';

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
      for (const symbols of chunksOf([...securities.keys()], SYMBOLS_PER_STATEMENT)) {
        await pruneMinutes(db, symbols, now - config.MINUTE_BAR_RETENTION_DAYS * DAY);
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
