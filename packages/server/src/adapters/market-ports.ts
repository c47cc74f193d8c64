import type { Config } from '../config';
import type { MarketPorts } from '../ports/market.port';
import { exchangeCalendar } from './exchange-calendar';

/** The operator's feed posts to `/api/feed/*`, so there is nothing to start. */
export const marketPorts = (config: Config): MarketPorts => ({
  calendar: exchangeCalendar,
  feed: { source: config.FEED_NAME },
});
