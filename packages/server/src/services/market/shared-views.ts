import { keepLatest } from '../../lib/latest';
import { MINUTE } from '../../lib/time';
import type { Venue } from '../../ports/market.port';
import { LEVELS } from '../../repositories/market/bar-levels';
import { seesRealTime, type Viewer } from '../viewer';
import { DELAYED_STEP } from './delay';
import type { MarketSnapshot } from './snapshot.service';
import { MARKET_OF } from './venues';

/**
 * For what is costly to load and the same for everyone with the same delay. A value is kept until the venue's bars or
 * the reference data change, or its time is up. `load` is told which view it is for.
 */
export function shareByView<Value>() {
  const keepers = new Map<string, ReturnType<typeof keepLatest<Value>>>();

  return (viewer: Viewer, snapshot: MarketSnapshot, venue: Venue, load: (view: string) => Promise<Value>) => {
    const isLive = seesRealTime(viewer, MARKET_OF[venue]);
    const lifetime = isLive ? MINUTE : DELAYED_STEP;
    const view = `${venue} ${isLive ? 'live' : 'delayed'}`;
    const keep = keepers.get(view) ?? keepLatest<Value>();
    keepers.set(view, keep);
    const subjects = ['securities', 'actions', ...LEVELS.map((level) => `${venue} ${level}` as const)] as const;
    return keep(`${Math.floor(snapshot.now / lifetime)} ${subjects.map(snapshot.revision).join()}`, () => load(view));
  };
}
