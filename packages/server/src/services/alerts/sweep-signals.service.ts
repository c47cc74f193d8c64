import { setImmediate as nextTurn } from 'node:timers/promises';
import { firingsAmong, type SignalWatch } from '@tidebell/analytics/alerts';
import { LRUCache } from 'lru-cache';
import { defineService } from '../../context';
import { chunksOf, lastOfEach } from '../../lib/collections';
import { groupBy } from '../../lib/group-by';
import { DAY, isoInstant } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import * as armed from '../../repositories/alerts/sweep.repository';
import type { ClosedPeriod } from '../market/hand-off';
import { snapshotService, type MarketSnapshot } from '../market/snapshot.service';
import { INTRADAY_LENGTHS } from '../market/trading-calendar';
import { venueOf } from '../market/venues';
import type { BarHit, Firings } from './firing';
import { closeTimeOf, signalSourceService, type SourceAt } from './signal-source.service';
import { watchOf } from './watches';

const PERIOD_LENGTHS = { ...INTRADAY_LENGTHS, day: DAY, week: 7 * DAY };
/** Windows are asked for in steps of this many bars, as one that has to grow is loaded afresh. */
const WINDOW_STEP = 16;
/** Between turns, the other markets and the sockets are served. */
const RULES_PER_TURN = 500;

const seriesKey = ({ symbol, interval }: armed.WatchedSeries) => `${symbol} ${interval}`;

/** Enough to reach from the newest bar back to the one before this period. */
function barsBackTo(snapshot: MarketSnapshot, { symbol, interval, end }: ClosedPeriod): number {
  const newest = snapshot.progress[venueOf(snapshot.security(symbol))].bars;
  const bars = Math.max(0, newest - end) / PERIOD_LENGTHS[interval] + 2;
  return Math.ceil(bars / WINDOW_STEP) * WINDOW_STEP;
}

async function judge(snapshot: MarketSnapshot, sourceAt: SourceAt, watch: SignalWatch, period: ClosedPeriod) {
  const { symbol, interval, ts, end, tradeDate } = period;
  const source = await sourceAt(symbol, watch, end);
  const bars = source.bars(interval);
  if (bars?.ts.at(-1) !== ts || !watch.holds(source)) return undefined;

  const last = bars.length - 1;
  const prices = { open: bars.open[last], high: bars.high[last], low: bars.low[last], close: bars.close[last] };
  const hit: BarHit = {
    end,
    tradeDate,
    barKey: `${interval} ${ts}`,
    facts: {
      kind: 'fired',
      price: prices.close,
      bar: { interval, ts: isoInstant(ts), ...prices },
      ...watch.read(source),
    },
  };
  if (watch.lasting && last > 0) {
    const before = closeTimeOf(snapshot, symbol, interval, bars.ts[last - 1]);
    if (watch.holds(await sourceAt(symbol, watch, before))) hit.heldSince = before;
  }
  return hit;
}

/** Indicator and condition alerts: each distinct rule is judged once per symbol, as things stood at each bar's close. */
export const signalSweepService = defineService((context) => {
  const byRuleKey = new LRUCache<string, SignalWatch>({ max: 50_000 });

  async function compile(sql: Sql, rules: armed.WatchedRule[]): Promise<Map<string, SignalWatch | undefined>> {
    const distinct = lastOfEach(rules, ({ ruleKey }) => ruleKey);
    const watches = new Map(distinct.map(({ ruleKey }) => [ruleKey, byRuleKey.get(ruleKey)]));
    const unknown = distinct.filter(({ ruleKey }) => !watches.get(ruleKey));
    for (const { ruleKey, rule } of unknown.length > 0 ? await armed.listRules(sql, unknown) : []) {
      const watch = watchOf(rule);
      if (!watch) context.log.error('An alert has a rule that cannot be compiled', { ruleKey });
      watches.set(ruleKey, watch);
      byRuleKey.set(ruleKey, watch);
    }
    return watches;
  }

  return {
    async sweep(sql: Sql, closed: ClosedPeriod[]): Promise<Firings[]> {
      const watched = closed.length > 0 ? await armed.listRuleKeys(sql, lastOfEach(closed, seriesKey)) : [];
      if (watched.length === 0) return [];

      const snapshot = await snapshotService(context).take(sql);
      const periodsOf = groupBy(closed, seriesKey);
      const rules = watched.flatMap(({ symbol, interval, ruleKeys }) => {
        const periods = periodsOf.get(seriesKey({ symbol, interval })) ?? [];
        const barsBack = barsBackTo(snapshot, periods[0]);
        return ruleKeys.map((ruleKey) => ({ symbol, interval, ruleKey, periods, barsBack }));
      });
      const watches = await compile(sql, rules);
      const needs = rules.flatMap((rule) => {
        const watch = watches.get(rule.ruleKey);
        return watch ? Object.assign(rule, { watch }) : [];
      });
      const sourceAt = await signalSourceService(context).gather(sql, snapshot, needs);

      const found: (armed.WatchedRule & { hits: BarHit[] })[] = [];
      for (const turn of chunksOf(needs, RULES_PER_TURN)) {
        for (const rule of turn) {
          const hits = [];
          for (const period of rule.periods) {
            const hit = await judge(snapshot, sourceAt, rule.watch, period);
            if (hit) hits.push(hit);
          }
          if (hits.length > 0) found.push({ ...rule, hits });
        }
        await nextTurn();
      }

      const alerts = found.length > 0 ? await armed.listWatching(sql, found) : [];
      return alerts.map((alert) => ({ alert, hits: firingsAmong(found[alert.place].hits, alert) }));
    },
  };
});
