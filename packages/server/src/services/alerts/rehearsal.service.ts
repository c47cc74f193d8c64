import { firingsAmong, levelHistory, signalHistory } from '@tidebell/analytics/alerts';
import { trackRecord } from '@tidebell/analytics/backtest';
import { inLocale, type AlertDraft, type AlertRehearsal, type Interval } from '@tidebell/shared';
import { defineService } from '../../context';
import { addDays } from '../../lib/exchange-time';
import { isoInstant } from '../../lib/time';
import { barWindowService } from '../market/bar-window.service';
import { snapshotService } from '../market/snapshot.service';
import type { TradingCalendar } from '../market/trading-calendar';
import type { Member } from '../viewer';
import { requireCover, resolveRule } from './resolve-rule';
import { benchmarkOf, signalSourceService } from './signal-source.service';
import { alertStandingService } from './standing.service';
import { watchOf } from './watches';
import { ruleText } from './wording/rule-text';

const REHEARSED_BARS: Record<Interval, number> = {
  '1m': 1000,
  '5m': 1000,
  '15m': 1000,
  '60m': 1000,
  day: 500,
  week: 250,
};
const HOLD_BARS = 5;

function countTradingDays(calendar: TradingCalendar, interval: Interval, starts: Float64Array): number {
  const dates = new Set<string>();
  for (const ts of starts) {
    const last = calendar.periodOf(interval, ts)?.tradeDate ?? calendar.dateOf(ts);
    for (let date = interval === 'week' ? calendar.dateOf(ts) : last; date <= last; date = addDays(date, 1)) {
      if (calendar.dayOn(date)) dates.add(date);
    }
  }
  return dates.size;
}

/** Plays a draft over recent history, as if it had been armed just before the first bar shown. */
export const alertRehearsalService = defineService((context) => ({
  async rehearse(member: Member, draft: AlertDraft): Promise<AlertRehearsal> {
    const { db } = context;
    const { symbol } = draft;
    const snapshot = await snapshotService(context).take();
    const security = snapshot.security(symbol);
    const rule = resolveRule(draft, member.locale);
    const watch = watchOf(rule);
    requireCover(member, security, watch?.premium ?? false);

    // A day's high and low are those of its minutes, so days show exactly when a level was reached.
    const interval = watch?.interval ?? 'day';
    const whole = [symbol, benchmarkOf(snapshot, symbol) ?? []]
      .flat()
      .map((each) => ({ symbol: each, interval, length: Infinity }));
    const [bars, index] = await barWindowService(context).read(db, whole, snapshot);
    const first = Math.max(0, bars.length - REHEARSED_BARS[interval]);

    const calendar = snapshot.calendarOf(symbol);
    const periodAt = (bar: number) =>
      calendar.periodOf(interval, bars.ts[bar]) ?? { end: bars.ts[bar], tradeDate: calendar.dateOf(bars.ts[bar]) };
    const armedAt = first > 0 ? periodAt(first - 1).end : -Infinity;

    async function hits() {
      if (!watch) return levelHistory(rule, bars, first, periodAt);
      const sourceAt = await signalSourceService(context).gather(db, snapshot, [
        { symbol, watches: [watch], barsBack: Infinity },
      ]);
      return signalHistory(watch, await sourceAt(symbol, watch, periodAt(bars.length - 1).end), first, periodAt);
    }
    const repeat = draft.repeat === 'once' ? 'daily' : draft.repeat;
    const firings = bars.length > 0 ? firingsAmong(await hits(), { repeat, armedAt }) : [];

    const subject = { symbol, bars, signals: firings.map((firing) => firing.index), firstBar: first };
    const side = firings.every((firing) => firing.side === 'sell') ? 'sell' : 'buy';
    const [{ judgedThrough, ...standing }] = await alertStandingService(context).measure(member, snapshot, [
      { symbol, rule },
    ]);
    const shown = Array.from(bars.ts.subarray(first), isoInstant);
    return {
      ruleText: inLocale(ruleText(symbol, rule), member.locale),
      standing,
      interval,
      tradingDays: countTradingDays(calendar, interval, bars.ts.subarray(first)),
      count: firings.length,
      firings: firings.map(({ index, price }) => ({ ts: shown[index - first], index: index - first, price })),
      series: { ts: shown, close: Array.from(bars.close.subarray(first)) },
      outcome:
        firings.length > 0
          ? trackRecord([subject], { market: security.market, holdBars: HOLD_BARS, side, index })
          : null,
    };
  },
}));
