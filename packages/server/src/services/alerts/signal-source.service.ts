import type { SignalWatch } from '@tidebell/analytics/alerts';
import { sliceBars, type Bars } from '@tidebell/analytics/bars';
import type { ConditionSource } from '@tidebell/analytics/conditions';
import { createCarry, type Carry } from '@tidebell/analytics/formula';
import type { Fundamentals, Interval } from '@tidebell/shared';
import { defineService } from '../../context';
import type { Sql } from '../../ports/database.port';
import { marketReportsService } from '../fundamentals/market-reports.service';
import { barWindowService, type BarWindow } from '../market/bar-window.service';
import { benchmarkOf } from '../market/security.service';
import type { MarketSnapshot } from '../market/snapshot.service';

interface SourceNeed {
  symbol: string;
  watches: SignalWatch[];
  /** How many bars before the newest they may be judged. Infinity asks for the whole history. */
  barsBack: number;
}

/** What a rule reads of one symbol: its fundamentals, and the bars that had closed by `time`. */
export type SourceAt = (symbol: string, watch: SignalWatch, time: number) => Promise<ConditionSource>;

type PerInterval<Value> = Partial<Record<Interval, Value>>;

/** One window for each symbol and period, as long as the longest that any rule needs. */
function windowsFor(snapshot: MarketSnapshot, needs: SourceNeed[]): BarWindow[] {
  const windows = new Map<string, PerInterval<BarWindow>>();
  function want(symbol: string, interval: Interval, length: number): void {
    const own = windows.get(symbol) ?? {};
    if (length > (own[interval]?.length ?? 0))
      windows.set(symbol, Object.assign(own, { [interval]: { symbol, interval, length } }));
  }
  for (const { symbol, watches, barsBack } of needs) {
    for (const watch of watches) {
      const benchmark = watch.needsBenchmark && benchmarkOf(snapshot, symbol);
      for (const { interval, bars } of watch.windows) {
        want(symbol, interval, bars + barsBack);
        if (benchmark) want(benchmark, interval, bars + barsBack);
      }
    }
  }
  return [...windows.values()].flatMap((own) => Object.values(own));
}

/** Gathers, from the windows kept in memory, what signal rules are judged on. */
export const signalSourceService = defineService((context) => {
  const carries = new WeakMap<object, PerInterval<Carry>>();

  function carryOn(lineage: object, interval: Interval): Carry {
    const own = carries.get(lineage) ?? {};
    carries.set(lineage, own);
    return (own[interval] ??= createCarry());
  }

  async function load(sql: Sql, snapshot: MarketSnapshot, needs: SourceNeed[]) {
    const windows = windowsFor(snapshot, needs);
    const read = await barWindowService(context).readWithLineage(sql, windows, snapshot);
    const series = new Map<string | undefined, PerInterval<{ bars: Bars; carry: Carry }>>();
    windows.forEach(({ symbol, interval }, place) => {
      const own = series.get(symbol) ?? {};
      own[interval] = { bars: read[place].bars, carry: carryOn(read[place].lineage, interval) };
      series.set(symbol, own);
    });

    const fundamentals = new Map<string, Fundamentals[] | undefined>();
    for (const { symbol } of needs.filter(({ watches }) => watches.some((watch) => watch.needsFundamentals))) {
      const { market } = snapshot.security(symbol);
      if (market !== 'FUT') fundamentals.set(symbol, (await marketReportsService(context).of(market)).get(symbol));
    }

    function closedBy(time: number, symbol: string | undefined, interval: Interval): Bars | undefined {
      const bars = series.get(symbol)?.[interval]?.bars;
      if (!symbol || !bars) return undefined;
      const count = bars.ts.findLastIndex((ts) => snapshot.calendarOf(symbol).closeTime(interval, ts) <= time) + 1;
      return count === bars.length ? bars : sliceBars(bars, 0, count);
    }

    return (symbol: string, time: number): ConditionSource => {
      const own = series.get(symbol);
      const cut: PerInterval<Bars> = {};
      return {
        bars: (interval) => (cut[interval] ??= closedBy(time, symbol, interval)),
        benchmark: (interval) => closedBy(time, benchmarkOf(snapshot, symbol), interval),
        carry: (interval) => own?.[interval]?.carry,
        fundamentals: fundamentals.get(symbol),
        closeTime: (interval, ts) => snapshot.calendarOf(symbol).closeTime(interval, ts),
      };
    };
  }

  return {
    async gather(sql: Sql, snapshot: MarketSnapshot, needs: SourceNeed[]): Promise<SourceAt> {
      const recent = await load(sql, snapshot, needs);
      let last: { symbol: string; time: number; source: ConditionSource } | undefined;

      return async (symbol, watch, time) => {
        if (last?.symbol !== symbol || last.time !== time) last = { symbol, time, source: recent(symbol, time) };
        const { source } = last;
        if (!watch.hasRunningTotal || !watch.lacksHistory(source)) return source;
        // One reading of the whole history leaves a running total's level in the carry, for the window to go on from.
        const whole = await load(sql, snapshot, [{ symbol, watches: [watch], barsBack: Infinity }]);
        const deep = { ...whole(symbol, time), carry: source.carry };
        watch.read(deep);
        return deep;
      };
    },
  };
});
