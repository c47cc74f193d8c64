import { barInstant, sliceBars, type Bars } from '@tidebell/analytics/bars';
import { computePage, prepareIndicator } from '@tidebell/analytics/indicators';
import { findLevels, LEVEL_BARS } from '@tidebell/analytics/levels';
import { findPatterns } from '@tidebell/analytics/patterns';
import { orNull } from '@tidebell/analytics/series';
import {
  inLocale,
  type BarPage,
  type IndicatorParams,
  type IndicatorSeries,
  type PatternSignal,
  type PriceLevel,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { candleService } from '../market/candle.service';
import { benchmarkOf } from '../market/security.service';
import { snapshotService } from '../market/snapshot.service';
import { requirePremium, type Viewer } from '../viewer';
import { loadChartPage, markable, signalWording } from './chart-page';
import { checkRule } from './rule-errors';

const withNulls = (values: Float64Array) => Array.from(values, orNull);

export const indicatorService = defineService((context) => {
  async function benchmarkBars(
    viewer: Viewer,
    { symbol, interval }: Pick<BarPage, 'symbol' | 'interval'>,
  ): Promise<Bars | undefined> {
    const snapshot = await snapshotService(context).take();
    const index = benchmarkOf(snapshot, symbol);
    if (!index) return undefined;
    return (await candleService(context).history(viewer, index, interval, snapshot)).bars;
  }

  return {
    benchmarkBars,

    async series(
      viewer: Viewer,
      id: string,
      page: BarPage,
      params?: IndicatorParams | number[],
    ): Promise<IndicatorSeries> {
      const indicator = checkRule(viewer.locale, () => prepareIndicator(id, params));
      if (indicator.premium) requirePremium(viewer);
      const [chart, benchmark] = await Promise.all([
        loadChartPage(context, viewer, page),
        indicator.needsBenchmark ? benchmarkBars(viewer, page) : undefined,
      ]);
      const { bars, first } = chart;
      const { plots, signals } = computePage(indicator, { bars, benchmark }, first);
      return {
        ts: Array.from(bars.ts.subarray(first), (ts) => barInstant(ts)),
        plots: Object.fromEntries(Object.entries(plots).map(([key, values]) => [key, withNulls(values)])),
        signals: markable(chart, signals).map(({ index, rule }) => ({
          symbol: page.symbol,
          indicatorId: indicator.id,
          interval: page.interval,
          ts: barInstant(bars.ts[index]),
          ...signalWording(rule, viewer.locale),
        })),
      };
    },

    async patterns(viewer: Viewer, page: BarPage): Promise<PatternSignal[]> {
      const chart = await loadChartPage(context, viewer, page);
      return markable(chart, findPatterns(chart.bars, chart.first)).map(({ index, pattern }) => ({
        symbol: page.symbol,
        indicatorId: 'patterns',
        interval: page.interval,
        ts: barInstant(chart.bars.ts[index]),
        kind: 'pattern',
        direction: pattern.direction,
        label: inLocale(pattern.name, viewer.locale),
        patternId: pattern.id,
        meaning: inLocale(pattern.meaning, viewer.locale),
        candles: pattern.candles,
      }));
    },

    async levels(viewer: Viewer, page: Omit<BarPage, 'limit'>): Promise<PriceLevel[]> {
      const { bars, closed } = await loadChartPage(context, viewer, { ...page, limit: LEVEL_BARS });
      return findLevels(sliceBars(bars, 0, closed), bars.close.at(-1)).map(({ lastTouch, ...level }) => ({
        ...level,
        lastTouch: lastTouch === null ? null : barInstant(lastTouch),
      }));
    },
  };
});
