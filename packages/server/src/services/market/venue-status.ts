import type { MarketStatus } from '@tidebell/shared';
import { MINUTE } from '../../lib/time';
import type { Venue } from '../../ports/market.port';
import type { MarketSnapshot } from './snapshot.service';

interface VenueStatus {
  phase: MarketStatus['phase'];
  nextOpen: number | null;
  feedDownSince: number | null;
}

/** A feed whose newest price is older than this, in the middle of a session, is down. */
const LONGEST_SILENCE = 3 * MINUTE;

/** Alerts rest on bars, so for them a feed that sends nothing but quotes is down too. */
export function venueStatus(
  { now, calendars, progress }: MarketSnapshot,
  venue: Venue,
  judgedBy: 'prices' | 'bars' = 'prices',
): VenueStatus {
  const day = calendars[venue].latestDay(now);
  if (!day) return { phase: 'closed', nextOpen: null, feedDownSince: null };

  const next = day.sessions.find(({ open }) => open > now) ?? calendars[venue].dayAfter(day.date)?.sessions[0];
  const resting = (phase: VenueStatus['phase']) => ({ phase, nextOpen: next?.open ?? null, feedDownSince: null });
  if (now < day.open || now >= day.end) return resting('closed');
  if (now >= day.close) return resting('closingAuction');

  const session = day.sessions.findLast(({ open }) => open <= now);
  if (!session) return resting('preOpen');
  const isNight = session.open < day.ts;
  if (now >= session.close) return resting(isNight ? 'closed' : 'lunch');

  const heard = Math.max(progress[venue].bars, judgedBy === 'prices' ? progress[venue].quotes : 0);
  const silent = now - Math.max(heard, session.open) > LONGEST_SILENCE;
  if (silent && day.mayBeQuiet) return resting('closed');
  return { phase: 'open', nextOpen: null, feedDownSince: silent ? Math.max(heard, day.sessions[0].open) : null };
}
