import { dateSchema, instantSchema, intervalSchema, type Interval } from '@tidebell/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { useIndicatorDefs } from '../../../hooks/useIndicatorDefs';
import { addIndicator, setChartSettings, setIndicatorParams, useChartSettings } from '../../../store/chart-settings';
import { settleParams } from '../conditions/params';
import type { ChartPlace } from './data/candle-pages';

/** Noon in UTC falls on the same date in Hong Kong and in New York. */
const dayAsInstant = dateSchema.transform((date) => `${date}T12:00:00Z`);

/** A part of a link that makes no sense is left out, and the rest still opens. */
const linkSchema = z.object({
  interval: intervalSchema.optional().catch(undefined),
  at: z.union([instantSchema, dayAsInstant]).optional().catch(undefined),
  indicator: z.string().optional().catch(undefined),
  indicatorParams: z.string().optional().catch(undefined),
});

/** A link from a signal's alert puts that indicator on the chart, so that its marker shows. */
function useLinkedIndicator(id: string | undefined, values: string | undefined): void {
  const def = useIndicatorDefs().data?.find((indicator) => indicator.id === id);
  useEffect(() => {
    if (!def) return;
    const pairs = values?.split(',').map((pair) => pair.split(':')) ?? [];
    const named = pairs.map(([name, value]) => [name, Number(value)]);
    const params = values && settleParams(def.params, Object.fromEntries(named));
    if (params) setIndicatorParams(def.id, params);
    addIndicator(def);
    router.setParams({ indicator: undefined, indicatorParams: undefined });
  }, [def, values]);
}

/** The period and bar to show: a link's, or else the period last used, at its latest bar. */
export function useChartPlace(symbol: string): ChartPlace {
  const remembered = useChartSettings((settings) => settings.interval);
  const { interval = remembered, at, indicator, indicatorParams } = linkSchema.parse(useLocalSearchParams());
  useLinkedIndicator(indicator, indicatorParams);
  return useMemo(() => ({ symbol, interval, at }), [symbol, interval, at]);
}

export function chooseInterval(interval: Interval): void {
  setChartSettings({ interval });
  router.setParams({ interval: undefined, at: undefined });
}

export const leaveLinkedBar = (): void => router.setParams({ at: undefined });
