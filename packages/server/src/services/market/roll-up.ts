import { INTERVALS, type Interval } from '@tidebell/shared';
import { groupBy } from '../../lib/collections';
import type { Sql } from '../../ports/database.port';
import type { Venue } from '../../ports/market.port';
import { LEVELS, type Level } from '../../repositories/market/bar-levels';
import * as barStore from '../../repositories/market/bar-write.repository';
import { bumpEach } from '../../repositories/market/revision.repository';
import { enclosingPeriod } from './merge-bars';
import type { Period, TradingCalendar } from './trading-calendar';

/** A bar that has just been stored or replaced, or a week that has closed. */
export interface Change extends barStore.Written {
  level: Level | 'week';
  end: number;
  volume?: number;
}

export type IntervalPeriod = Period & { interval: Interval };

interface RollUp {
  calendar: TradingCalendar;
  given: Change[];
  /** Periods that end by this time are complete, whether or not a symbol traded in their last minute. */
  passed: number;
  /** Periods left open earlier that have now been passed, and the symbols that may have bars in them. */
  due?: { periods: IntervalPeriod[]; symbols: string[] };
}

type Target = barStore.RollUpTarget;

/** The closing auction matches once, so a row of it with volume is the day's last. */
const completes = (change: Change, period: Period) =>
  change.end >= period.end || (change.level === 'part' && change.ts > period.ts && Boolean(change.volume));

async function closePeriods(sql: Sql, interval: Interval, targets: Target[]): Promise<Change[]> {
  if (targets.length === 0) return [];
  if (interval === 'week') {
    return targets.filter(({ complete }) => complete).map((week) => ({ ...week, level: interval, rewrote: false }));
  }
  const ends = new Map(targets.map(({ ts, end }) => [ts, end]));
  const written = await barStore.rollUp(sql, interval, targets);
  return written.map(({ symbol, ts, rewrote }) => ({ symbol, ts, rewrote, level: interval, end: ends.get(ts) ?? ts }));
}

/** Closes the longer periods that some bars complete, one interval after another, and lists those that stay open. */
export async function rollUp(sql: Sql, { calendar, given, passed, due }: RollUp) {
  const changes = groupBy(given, ({ level }) => level);
  const stillOpen: IntervalPeriod[] = [];

  for (const [step, interval] of INTERVALS.entries()) {
    const finer = LEVELS[step];
    const targets = new Map<string, Target>();
    const target = (symbol: string, { ts, from, end }: Period, complete: boolean) => {
      const key = `${symbol} ${ts}`;
      if (complete || !targets.has(key)) targets.set(key, { symbol, ts, from, end, complete });
    };

    const open = new Map<number, IntervalPeriod>();
    for (const [ts, sameTime] of groupBy(changes.get(finer) ?? [], (change) => change.ts)) {
      const period = enclosingPeriod(calendar, interval, ts);
      if (!period) continue;
      if (period.end > passed) open.set(period.ts, { ...period, interval });
      for (const change of sameTime) {
        const complete = period.end <= passed || completes(change, period);
        if (complete || change.rewrote) target(change.symbol, period, complete);
      }
    }
    stillOpen.push(...open.values());

    for (const period of due?.periods.filter((each) => each.interval === interval) ?? []) {
      for (const symbol of await barStore.listStoppedEarly(sql, finer, due?.symbols ?? [], period)) {
        target(symbol, period, true);
      }
    }
    changes.set(
      interval,
      (changes.get(interval) ?? []).concat(await closePeriods(sql, interval, [...targets.values()])),
    );
  }
  return { changes: [...changes.values()].flat(), stillOpen };
}

/** Tells every server's caches which series have grown, and which must be loaded afresh. */
export function reviseSeries(sql: Sql, venue: Venue, changes: Pick<Change, 'symbol' | 'level' | 'rewrote'>[]) {
  const subjects = [...groupBy(changes, ({ level }) => level)].flatMap(([level, ofLevel]) => {
    const rewritten = new Set(ofLevel.filter(({ rewrote }) => rewrote).map(({ symbol }) => symbol));
    return [
      { symbol: '', subject: `${venue} ${level}` },
      ...[...rewritten].map((symbol) => ({ symbol, subject: level })),
    ];
  });
  return bumpEach(sql, subjects);
}
