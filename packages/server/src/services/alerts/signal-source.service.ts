import type { SignalWatch } from '@tidebell/analytics/alerts';
import { sliceBars, type Bars } from '@tidebell/analytics/bars';
import type { ConditionSource } from '@tidebell/analytics/conditions';
import { createCarry, type Carry } from '@tidebell/analytics/formula';
import { BENCHMARKS, type Fundamentals, type Interval, type StockMarket } from '@tidebell/shared';
import { LRUCache } from 'lru-cache';
import { defineService } from '../../context';
import { MINUTE } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import { fundamentalsChanged, fundamentalService } from '../fundamentals/fundamental.service';
import { barWindowService, type BarWindow } from '../market/bar-window.service';
import type { MarketSnapshot } from '../market/snapshot.service';

export interface SourceNeed {
  symbol: string;
  watch: SignalWatch;
  /** How many bars before the newest it may be judged. Infinity asks for the whole history. */
  barsBack: number;
}

/** What a rule reads of one symbol: its fundamentals, and the bars that had closed by `time`. */
export type SourceAt = (symbol: string, watch: SignalWatch, time: number) => Promise<ConditionSource>;

const keyOf = (symbol: string, interval: Interval) => `${symbol} ${interval}`;

export function benchmarkOf(snapshot: MarketSnapshot, symbol: string): string | undefined {
  const { market } = snapshot.security(symbol);
  return market !== 'FUT' && snapshot.securities.has(BENCHMARKS[market]) ? BENCHMARKS[market] : undefined;
}

export const closeTimeOf = (snapshot: MarketSnapshot, symbol: string, interval: Interval, ts: number): number =>
  snapshot.calendarOf(symbol).periodOf(interval, ts)?.end ?? ts;

function windowsFor(snapshot: MarketSnapshot, needs: SourceNeed[]): BarWindow[] {
  const windows = new Map<string, BarWindow>();
  const want = (symbol: string, interval: Interval, length: number) => {
    const known = windows.get(keyOf(symbol, interval));
    if (known) known.length = Math.max(known.length, length);
    else windows.set(keyOf(symbol, interval), { symbol, interval, length });
  };
  for (const { symbol, watch, barsBack } of needs) {
    const benchmark = watch.needsBenchmark && benchmarkOf(snapshot, symbol);
    for (const { interval, bars } of watch.windows) {
      want(symbol, interval, bars + barsBack);
      if (benchmark) want(benchmark, interval, bars + barsBack);
    }
  }
  return [...windows.values()];
}

/** Gathers, from the windows kept in memory, what signal rules are judged on. */
export const signalSourceService = defineService((context) => {
  const carries = new WeakMap<object, Partial<Record<Interval, Carry>>>();
  const reports = new LRUCache<StockMarket, Map<string, Fundamentals[]>>({
    max: 2,
    ttl: 30 * MINUTE,
    ignoreFetchAbort: true,
    fetchMethod: (market) => fundamentalService(context).marketHistory(market),
  });
  context.bus.subscribe(fundamentalsChanged, ({ kind }) => kind === 'fundamentals' && reports.clear());

  function carryOn(lineage: object, interval: Interval): Carry {
    const own = carries.get(lineage) ?? {};
    carries.set(lineage, own);
    return (own[interval] ??= createCarry());
  }

  async function load(sql: Sql, snapshot: MarketSnapshot, needs: SourceNeed[]) {
    const windows = windowsFor(snapshot, needs);
    const read = await barWindowService(context).readWithLineage(sql, windows, snapshot);
    const series = new Map(windows.map(({ symbol, interval }, place) => [keyOf(symbol, interval), read[place]]));

    const fundamentals = new Map<string, Fundamentals[] | undefined>();
    for (const { symbol } of needs.filter(({ watch }) => watch.needsFundamentals)) {
      const { market } = snapshot.security(symbol);
      if (market !== 'FUT') fundamentals.set(symbol, (await reports.fetch(market))?.get(symbol));
    }

    function closedBy(time: number, symbol: string | undefined, interval: Interval): Bars | undefined {
      const bars = symbol && series.get(keyOf(symbol, interval))?.bars;
      if (!bars) return undefined;
      const count = bars.ts.findLastIndex((ts) => closeTimeOf(snapshot, symbol, interval, ts) <= time) + 1;
      return count === bars.length ? bars : sliceBars(bars, 0, count);
    }

    return (symbol: string, time: number): ConditionSource => {
      const cut: Partial<Record<Interval, Bars>> = {};
      return {
        bars: (interval) => (cut[interval] ??= closedBy(time, symbol, interval)),
        benchmark: (interval) => closedBy(time, benchmarkOf(snapshot, symbol), interval),
        carry(interval) {
          const lineage = series.get(keyOf(symbol, interval))?.lineage;
          return lineage && carryOn(lineage, interval);
        },
        fundamentals: fundamentals.get(symbol),
        closeTime: (interval, ts) => closeTimeOf(snapshot, symbol, interval, ts),
      };
    };
  }

  return {
    async gather(sql: Sql, snapshot: MarketSnapshot, needs: SourceNeed[]): Promise<SourceAt> {
      const recent = await load(sql, snapshot, needs);

      return async (symbol, watch, time) => {
        const source = recent(symbol, time);
        if (!watch.lacksHistory(source)) return source;
        // One reading of the whole history leaves a running total's level in the carry, for the window to go on from.
        const whole = await load(sql, snapshot, [{ symbol, watch, barsBack: Infinity }]);
        const deep = { ...whole(symbol, time), carry: source.carry };
        watch.read(deep);
        return deep;
      };
    },
  };
});
