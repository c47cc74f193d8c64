import type { AlertMonitoring, AlertQuietReason } from '@tidebell/shared';
import { isoInstant } from '../../lib/time';
import type { AlertRow } from '../../repositories/alerts/alert.repository';
import type { MarketSnapshot } from '../market/snapshot.service';
import { venueStatus } from '../market/venue-status';
import { venueOf } from '../market/venues';

type Time = number | null | undefined;

const quiet = (reason: AlertQuietReason, { since, until }: { since?: Time; until?: Time } = {}) => ({
  reason,
  since: since ? isoInstant(since) : null,
  until: until ? isoInstant(until) : null,
});

/** Why an alert cannot fire just now. Of several reasons, it gives the one that will last longest. */
export function whyQuiet(snapshot: MarketSnapshot, alert: AlertRow): AlertMonitoring['quiet'] {
  const firedAt = alert.lastFiredAt ? Date.parse(alert.lastFiredAt) : null;
  if (alert.state === 'expired') return quiet('delisted');
  if (alert.state === 'paused') return quiet(alert.pausedFor ?? 'paused');
  if (alert.state === 'triggered') return quiet('triggered', { since: firedAt });

  const security = snapshot.security(alert.symbol);
  if (security.status !== 'listed') return quiet(security.status);

  const venue = venueOf(security);
  if (alert.repeat === 'daily' && alert.firedOn) {
    const rearms = snapshot.calendars[venue].dayAfter(alert.firedOn)?.open;
    if (!rearms || snapshot.now < rearms) return quiet('firedToday', { since: firedAt, until: rearms });
  }

  const { phase, nextOpen, feedDownSince } = venueStatus(snapshot, venue, 'bars');
  if (phase === 'closed') return quiet('marketClosed', { until: nextOpen });
  if (phase === 'lunch') return quiet('lunch', { until: nextOpen });
  return feedDownSince ? quiet('feedDown', { since: feedDownSince }) : null;
}
