import { sliceBars, type Bars } from '@tidebell/analytics/bars';
import { prepareIndicator, type Indicator } from '@tidebell/analytics/indicators';
import { inLocale, type Locale, type SignalBadge } from '@tidebell/shared';
import { defineService } from '../../context';
import { DAY, isoInstant } from '../../lib/time';
import { barWindowService } from '../market/bar-window.service';
import { cutoffFor } from '../market/delay';
import { snapshotService } from '../market/snapshot.service';
import { isPremium, type Viewer } from '../viewer';
import { signalWording } from './chart-page';

/** Of two signals on one day, the badge shows the earlier in this list. */
const BADGE_INDICATORS = ['trading-king', 'two-colour', 'three-channel', 'macd', 'rsi'];
const FRESH_BARS = 5;
/** A suspended stock's last bars grow old without any others following them. */
const FRESH_TIME = 14 * DAY;

function latestSignal(symbol: string, bars: Bars, indicators: Indicator[], locale: Locale): SignalBadge | undefined {
  let badge: SignalBadge | undefined;
  for (const indicator of indicators) {
    const hit = indicator.findSignals({ bars }).at(-1);
    if (!hit) continue;
    const barsAgo = bars.length - 1 - hit.index;
    if (barsAgo >= (badge?.barsAgo ?? FRESH_BARS)) continue;
    badge = {
      symbol,
      indicatorId: indicator.id,
      indicatorLabel: inLocale(indicator.label, locale),
      interval: 'day',
      ts: isoInstant(bars.ts[hit.index]),
      barsAgo,
      ...signalWording(hit.rule, locale),
    };
  }
  return badge;
}

/** A symbol's stored days stay one object until they change, so its badges are worked out once for all who watch it. */
const badgesOfDays = new WeakMap<Bars, Map<string, SignalBadge | undefined>>();

function onceFor(days: Bars, view: string, find: () => SignalBadge | undefined): SignalBadge | undefined {
  const badges = badgesOfDays.get(days) ?? new Map<string, SignalBadge | undefined>();
  if (!badges.has(view)) badgesOfDays.set(days, badges.set(view, find()));
  return badges.get(view);
}

export const badgeService = defineService((context) => ({
  async latest(viewer: Viewer, asked: string[]): Promise<SignalBadge[]> {
    const indicators = BADGE_INDICATORS.map((id) => prepareIndicator(id)).filter(
      ({ premium }) => !premium || isPremium(viewer),
    );
    const length = FRESH_BARS + Math.max(...indicators.map(({ window }) => window));
    const market = await snapshotService(context).take();
    const symbols = [...new Set(asked)].filter((symbol) => market.securities.has(symbol));
    const windows = symbols.map((symbol) => ({ symbol, interval: 'day' as const, length }));
    const stored = await barWindowService(context).read(context.db, windows, market);

    return symbols.flatMap((symbol, at) => {
      const cutoff = cutoffFor(viewer, market.security(symbol).market, market.now);
      const newest = stored[at].ts.at(-1);
      if (newest === undefined) return [];
      const isHeldBack = market.calendarOf(symbol).closeTime('day', newest) > cutoff;
      const badge = onceFor(stored[at], [symbol, isPremium(viewer), isHeldBack, viewer.locale].join(), () =>
        latestSignal(symbol, sliceBars(stored[at], -length, isHeldBack ? -1 : undefined), indicators, viewer.locale),
      );
      return badge && market.now - Date.parse(badge.ts) <= FRESH_TIME ? [badge] : [];
    });
  },
}));
