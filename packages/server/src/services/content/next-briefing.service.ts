import { STOCK_MARKETS, type NextBriefing } from '@tidebell/shared';
import { defineService } from '../../context';
import { briefingOn } from '../../repositories/content/piece.repository';
import { cutoffFor } from '../market/delay';
import { marketBarsService } from '../market/market-bars.service';
import { snapshotService, type MarketSnapshot } from '../market/snapshot.service';
import type { Viewer } from '../viewer';
import { marketReview } from './market-review';

/** The reviewed day, the close before it, and the briefing's own day in case that has a bar already. */
const DAYS_READ = 3;

export const nextBriefingService = defineService((context) => {
  /** The first Hong Kong trading day that has not closed and whose briefing readers do not have. */
  async function firstUnpublished({ calendars: { HK: calendar }, now }: MarketSnapshot) {
    let day = calendar.latestDay(now);
    for (; day; day = calendar.dayAfter(day.date)) {
      if (day.close <= now) continue;
      const saved = await briefingOn(context.db, day.date);
      if (!saved || saved.hidden) return { date: day.date, draft: saved ?? null };
    }
    // Past the calendar's end, the editor chooses the day.
    return { date: calendar.dateOf(now), draft: null };
  }

  return {
    async get(viewer: Viewer): Promise<NextBriefing> {
      const snapshot = await snapshotService(context).take();
      const { date, draft } = await firstUnpublished(snapshot);
      const reviews = await Promise.all(
        STOCK_MARKETS.map(async (market) => {
          const days = await marketBarsService(context).recent(market, 'day', DAYS_READ);
          const cutoff = cutoffFor(viewer, market, snapshot.now);
          return marketReview({ market, days, calendar: snapshot.calendars[market], cutoff }, date, viewer.locale);
        }),
      );
      return { date, draft, review: reviews.filter(Boolean).join('\n\n') };
    },
  };
});
