import { firingsAmong } from '@tidebell/analytics/alerts';
import { LRUCache } from 'lru-cache';
import { defineService } from '../../context';
import { chunksOf, groupBy } from '../../lib/collections';
import { DAY } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import * as armed from '../../repositories/alerts/sweep.repository';
import type { ClosedPeriod } from '../market/hand-off';
import { snapshotService, type MarketSnapshot } from '../market/snapshot.service';
import { INTRADAY_LENGTHS } from '../market/trading-calendar';
import { venueOf } from '../market/venues';
import type { Firings } from './firing';
import { judgeSignals, type KeyedWatch, type RuleHit } from './judge-signals';
import { signalSourceService } from './signal-source.service';
import { watchOf } from './watches';

const PERIOD_LENGTHS = { ...INTRADAY_LENGTHS, day: DAY, week: 7 * DAY };
/** Windows are asked for in steps of this many bars, as one that has to grow is loaded afresh. */
const WINDOW_STEP = 16;
const SERIES_PER_LOAD = 200;

const seriesKey = ({ symbol, interval }: armed.WatchedSeries) => `${symbol} ${interval}`;

/** Enough to reach from the newest bar back to the one before this period. */
function barsBackTo(snapshot: MarketSnapshot, { symbol, interval, end }: ClosedPeriod): number {
  const newest = snapshot.progress[venueOf(snapshot.security(symbol))].bars;
  const bars = Math.max(0, newest - end) / PERIOD_LENGTHS[interval] + 2;
  return Math.ceil(bars / WINDOW_STEP) * WINDOW_STEP;
}

async function firingsFrom(sql: Sql, hits: RuleHit[]): Promise<Firings[]> {
  if (hits.length === 0) return [];
  const byRule = [...groupBy(hits, ({ symbol, ruleKey }) => symbol + ruleKey).values()];
  const alerts = await armed.listWatching(
    sql,
    byRule.map(([first]) => first),
  );
  return alerts.map((alert) => ({ alert, hits: firingsAmong(byRule[alert.place], alert) }));
}

/** Indicator and condition alerts: each distinct rule is judged once per symbol, however many alerts share it. */
export const signalSweepService = defineService((context) => {
  const byRuleKey = new LRUCache<string, KeyedWatch>({ max: 20_000 });

  async function compile(sql: Sql, watched: armed.SeriesRules[]): Promise<Map<string, KeyedWatch | undefined>> {
    const watches = new Map<string, KeyedWatch | undefined>();
    const unknown: armed.WatchedRule[] = [];
    for (const { symbol, interval, ruleKeys } of watched) {
      for (const ruleKey of ruleKeys.filter((key) => !watches.has(key))) {
        watches.set(ruleKey, byRuleKey.get(ruleKey));
        if (!byRuleKey.has(ruleKey)) unknown.push({ symbol, interval, ruleKey });
      }
    }
    for (const { ruleKey, rule } of unknown.length > 0 ? await armed.listRules(sql, unknown) : []) {
      const watch = watchOf(rule);
      if (watch) byRuleKey.set(ruleKey, { ...watch, ruleKey });
      else context.log.error('An alert has a rule that cannot be compiled', { ruleKey });
      watches.set(ruleKey, byRuleKey.get(ruleKey));
    }
    return watches;
  }

  /** Those of these series that any rule watches, each with its distinct rules. */
  async function listWatches(sql: Sql, series: armed.WatchedSeries[]) {
    const watched = await armed.listRuleKeys(sql, series);
    const compiled = await compile(sql, watched);
    return watched.map(({ symbol, interval, ruleKeys }) => {
      const watches = ruleKeys.map((key) => compiled.get(key)).filter((watch) => watch !== undefined);
      return { symbol, interval, watches };
    });
  }

  return {
    async sweep(sql: Sql, closed: ClosedPeriod[]): Promise<Firings[]> {
      const periodsOf = groupBy(closed, seriesKey);
      const watched = await listWatches(
        sql,
        Array.from(periodsOf.values(), ([first]) => first),
      );
      if (watched.length === 0) return [];

      const snapshot = await snapshotService(context).take(sql);
      const dockets = watched.map(({ symbol, interval, watches }) => {
        const periods = periodsOf.get(seriesKey({ symbol, interval })) ?? [];
        return { symbol, interval, periods, watches, barsBack: barsBackTo(snapshot, periods[0]) };
      });
      const sourceAt = await signalSourceService(context).gather(sql, snapshot, dockets);
      return firingsFrom(sql, await judgeSignals(dockets, sourceAt));
    },

    /** Brings into memory the bars that a sweep will read, so that the first one does not wait for them. */
    async loadWindows(signal: AbortSignal): Promise<void> {
      const { db } = context;
      for (const series of chunksOf(await armed.listWatchedSeries(db), SERIES_PER_LOAD)) {
        if (signal.aborted) return;
        const needs = (await listWatches(db, series)).map((watched) => ({ ...watched, barsBack: WINDOW_STEP }));
        await signalSourceService(context).gather(db, await snapshotService(context).take(), needs);
      }
    },
  };
});
