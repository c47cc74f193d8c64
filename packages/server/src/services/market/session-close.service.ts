import { defineService } from '../../context';
import { MINUTE } from '../../lib/time';
import { VENUES, type Venue } from '../../ports/market.port';
import { pipelineService } from './pipeline.service';
import { snapshotService, type MarketSnapshot } from './snapshot.service';

const GRACE = 2 * MINUTE;

/** The end of the last session that is over and that the feed saw out. An outage closes nothing. */
function finishedThrough({ now, calendars, progress }: MarketSnapshot, venue: Venue): number {
  const reached = progress[venue].bars;
  const day = reached > 0 && calendars[venue].latestDay(reached - 1);
  if (!day) return 0;
  const seenOut = day.sessions.filter(({ close }) => close <= reached || day.mayBeQuiet);
  const ends = seenOut.map(({ close }) => (close === day.close ? day.end : close));
  return ends.findLast((end) => end + GRACE <= now) ?? 0;
}

export const sessionCloseService = defineService((context) => ({
  /** Closes the periods that no later bar will close until the next session, and applies actions at the open. */
  async closeDue(): Promise<void> {
    const snapshot = await snapshotService(context).take();
    for (const venue of VENUES) await pipelineService(context).closeThrough(venue, finishedThrough(snapshot, venue));
  },
}));
