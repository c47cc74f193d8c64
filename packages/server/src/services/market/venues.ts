import type { Market, Security } from '@tidebell/shared';
import { VENUES, type Venue } from '../../ports/market.port';

export const MARKET_OF: Record<Venue, Market> = { HK: 'HK', US: 'US', HKFE: 'FUT', CME: 'FUT' };

export function venueOf({ market, currency }: Pick<Security, 'market' | 'currency'>): Venue {
  if (market !== 'FUT') return market;
  return currency === 'HKD' ? 'HKFE' : 'CME';
}

export const perVenue = <Value>(build: (venue: Venue) => Value) =>
  Object.fromEntries(VENUES.map((venue) => [venue, build(venue)])) as Record<Venue, Value>;
