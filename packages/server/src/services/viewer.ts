import type { Locale, Market, User } from '@tidebell/shared';
import { ApiError } from '../lib/errors';

/** A signed-in caller. `locale` is the language in which to answer. */
export interface Member {
  user: User;
  sessionId: string;
  locale: Locale;
}

export type Viewer = Member | { user: null; locale: Locale };

export const GUEST: Viewer = { user: null, locale: 'en' };

export const isPremium = (viewer: Viewer): boolean => viewer.user?.plan === 'premium';

export const seesRealTime = (viewer: Viewer, market: Market): boolean =>
  viewer.user?.realtimeMarkets.includes(market) ?? false;

/** The teaser goes to whoever is refused, so it holds nothing that they have not paid for. */
export function requirePremium(viewer: Viewer, teaser?: object): void {
  if (!isPremium(viewer)) throw new ApiError('PREMIUM_REQUIRED', 'This needs a premium plan', teaser);
}
