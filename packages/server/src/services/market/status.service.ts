import { MARKETS, type Market, type MarketStatus } from '@tidebell/shared';
import { defineService } from '../../context';
import { isoInstant } from '../../lib/time';
import { VENUES, type Venue } from '../../ports/market.port';
import { seesRealTime, type Viewer } from '../viewer';
import { securitiesOf } from './security.service';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { venueStatus } from './venue-status';
import { MARKET_OF, venueOf } from './venues';

/** Futures trade at two venues. An outage at either speaks for both, then one that is open, then the next to open. */
function leadingVenue(snapshot: MarketSnapshot, market: Market): Venue {
  if (market !== 'FUT') return market;
  const carried = new Set(securitiesOf(snapshot, market).map(venueOf));
  const venues = carried.size > 0 ? [...carried] : VENUES.filter((venue) => MARKET_OF[venue] === market);
  const rank = (venue: Venue) => {
    const { phase, nextOpen, feedDownSince } = venueStatus(snapshot, venue);
    if (phase === 'open') return feedDownSince === null ? 1 : 0;
    return nextOpen ?? Number.MAX_SAFE_INTEGER;
  };
  return venues.sort((a, b) => rank(a) - rank(b))[0];
}

export const statusService = defineService((context) => {
  const snapshots = snapshotService(context);

  function describe(viewer: Viewer, snapshot: MarketSnapshot, venue: Venue): MarketStatus {
    const { phase, nextOpen, feedDownSince } = venueStatus(snapshot, venue);
    const market = MARKET_OF[venue];
    const isDown = feedDownSince !== null && securitiesOf(snapshot, market).length > 0;
    return {
      market,
      phase,
      nextOpen: nextOpen === null ? null : isoInstant(nextOpen),
      feedDownSince: isDown ? isoInstant(feedDownSince) : null,
      ...(!snapshot.calendars[venue].covers(snapshot.now) && { calendarEnded: true }),
      realtime: seesRealTime(viewer, market),
      source: context.feed.source,
      now: isoInstant(snapshot.now),
    };
  }

  return {
    async all(viewer: Viewer): Promise<MarketStatus[]> {
      const snapshot = await snapshots.take();
      return MARKETS.map((market) => describe(viewer, snapshot, leadingVenue(snapshot, market)));
    },
    async ofSymbol(viewer: Viewer, symbol: string): Promise<MarketStatus> {
      const snapshot = await snapshots.take();
      return describe(viewer, snapshot, venueOf(snapshot.security(symbol)));
    },
  };
});
