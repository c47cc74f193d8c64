import type { Market } from '@tidebell/shared';
import { MINUTE } from '../../lib/time';
import { QUOTE_SLOT } from '../../repositories/market/quote.repository';
import { seesRealTime, type Viewer } from '../viewer';

export const DELAY = 15 * MINUTE;

/** How often delayed prices can move. */
export const DELAYED_STEP = QUOTE_SLOT;

/** The latest time whose prices the viewer may see. */
export const cutoffFor = (viewer: Viewer, market: Market, now: number): number =>
  seesRealTime(viewer, market) ? Infinity : Math.floor(now - DELAY);
