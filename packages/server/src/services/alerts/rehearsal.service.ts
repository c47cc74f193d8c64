import { firingsAmong, levelHistory, signalHistory } from '@tidebell/analytics/alerts';
import { trackRecord } from '@tidebell/analytics/backtest';
import type { Bars } from '@tidebell/analytics/bars';
import {
  inLocale,
  type AlertDraft,
  type AlertRehearsal,
  type AlertRule,
  type Interval,
  type TrackRecord,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { addDays } from '../../lib/exchange-time';
import { isoInstant } from '../../lib/time';
import { barWindowService } from '../market/bar-window.service';
import { benchmarkOf } from '../market/security.service';
import { snapshotService, type MarketSnapshot } from '../market/snapshot.service';
import type { TradingCalendar } from '../market/trading-calendar';
import type { Member } from '../viewer';
import { requireCover, resolveRule } from './resolve-rule';
import { signalSourceService } from './signal-source.service';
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

/** A day's high and low are those of its minutes, so days show exactly when a level was reached. */
const intervalOf = (rule: AlertRule): Interval => rule.interval ?? 'day';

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

export const alertRehearsalService = defineService((context) => {
  async function wholeHistory(snapshot: MarketSnapshot, symbol: string, interval: Interval): Promise<Bars> {
    const [bars] = await barWindowService(context).read(context.db, [{ symbol, interval, length: Infinity }], snapshot);
    return bars;
  }

  /** Plays the rule as if it had been armed just before the bar `first`. */
  async function play(
    snapshot: MarketSnapshot,
    { symbol, repeat }: AlertDraft,
    rule: AlertRule,
    bars: Bars,
    first: number,
  ) {
    const calendar = snapshot.calendarOf(symbol);
    const periodAt = (bar: number) =>
      calendar.periodOf(intervalOf(rule), bars.ts[bar]) ?? {
        end: bars.ts[bar],
        tradeDate: calendar.dateOf(bars.ts[bar]),
      };
    const alert = {
      repeat: repeat === 'once' ? 'daily' : repeat,
      armedAt: first > 0 ? periodAt(first - 1).end : -Infinity,
    } as const;

    const watch = watchOf(rule);
    if (!watch) return firingsAmong(levelHistory(rule, bars, first, periodAt), alert);
    const need = { symbol, watches: [watch], barsBack: Infinity };
    const sourceAt = await signalSourceService(context).gather(context.db, snapshot, [need]);
    const source = await sourceAt(symbol, watch, periodAt(bars.length - 1).end);
    return firingsAmong(signalHistory(watch, source, first, periodAt), alert);
  }

  return {
    async rehearse(member: Member, draft: AlertDraft): Promise<AlertRehearsal> {
      const { symbol } = draft;
      const snapshot = await snapshotService(context).take();
      const security = snapshot.security(symbol);
      const rule = resolveRule(draft, member.locale);
      requireCover(member, security, watchOf(rule)?.premium ?? false);

      const interval = intervalOf(rule);
      const bars = await wholeHistory(snapshot, symbol, interval);
      const first = Math.max(0, bars.length - REHEARSED_BARS[interval]);
      const firings = bars.length > 0 ? await play(snapshot, draft, rule, bars, first) : [];

      async function outcome(): Promise<TrackRecord> {
        const benchmark = benchmarkOf(snapshot, symbol);
        // Bullish and bearish signals would cancel out in one record, so a rule with both is judged by the bullish.
        const side = firings.every((firing) => firing.side === 'sell') ? 'sell' : 'buy';
        const signals = firings.filter((firing) => (firing.side ?? 'buy') === side).map(({ index }) => index);
        return trackRecord([{ symbol, bars, signals, firstBar: first }], {
          market: security.market,
          holdBars: HOLD_BARS,
          side,
          index: benchmark ? await wholeHistory(snapshot, benchmark, interval) : undefined,
        });
      }

      const standings = await alertStandingService(context).measure(member, snapshot, [{ symbol, rule }]);
      const [{ judgedThrough, ...standing }] = standings;
      const starts = bars.ts.subarray(first);
      return {
        ruleText: inLocale(ruleText(symbol, rule), member.locale),
        standing,
        interval,
        tradingDays: countTradingDays(snapshot.calendarOf(symbol), interval, starts),
        count: firings.length,
        firings: firings.map(({ index, price }) => ({ ts: isoInstant(bars.ts[index]), index: index - first, price })),
        series: { ts: Array.from(starts, isoInstant), close: Array.from(bars.close.subarray(first)) },
        outcome: firings.length > 0 ? await outcome() : null,
      };
    },
  };
});
