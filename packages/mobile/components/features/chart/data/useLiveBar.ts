import { BENCHMARKS, indicatorEndpoints, marketEndpoints, type Quote } from '@tidebell/shared';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { showLive } from '../../../../chart/gestures/view';
import { barOf } from '../../../../chart/model/columns';
import { withTick } from '../../../../chart/model/forming-bar';
import type { Reading } from '../../../../chart/model/readings';
import type { Chart } from '../../../../chart/useChart';
import { api } from '../../../../lib/api';
import { latestQuote, watchQuote } from '../../../../lib/quotes';
import { useOnline } from '../../../../store/connection';
import { takeNewBars } from './candle-pages';
import type { ChartData } from './useChartData';
import { paramsText, type Study } from './useStudy';

const LATEST_BARS = 5;
const TICKING_POLL_MS = 4000;
/** A day's last bar closes without a tick. */
const QUIET_POLL_MS = 30_000;

async function fetchLatest({ place: { symbol, interval }, studies, annotations: { comparedMarket } }: ChartData) {
  const candlesOf = (of: string, limit: number) =>
    api.call(marketEndpoints.candles, { query: { symbol: of, interval, limit } });

  async function valuesOf({ def, params }: Study) {
    const query = { symbol, interval, limit: 1, params: paramsText(params) };
    const { plots } = await api.call(indicatorEndpoints.series, { params: { id: def.id }, query });
    return [def.id, Object.fromEntries(Object.entries(plots).map(([key, [value]]) => [key, value ?? NaN]))] as const;
  }

  const [candles, index, values] = await Promise.all([
    candlesOf(symbol, LATEST_BARS),
    comparedMarket && candlesOf(BENCHMARKS[comparedMarket], 1).catch(() => null),
    Promise.all(studies.filter(({ failed }) => !failed).map(valuesOf)),
  ]);
  return { candles, comparison: index?.[0]?.close, values: Object.fromEntries(values) };
}

/**
 * Keeps the forming bar moving without React: each tick goes straight to the UI thread, and every few seconds so do
 * the server's volume and indicator values. Only a bar that opens or closes changes the cached pages.
 */
export function useLiveBar({ view }: Chart, data: ChartData): void {
  const { place, newest, current } = data;
  const focused = useIsFocused();
  const online = useOnline();
  const fetchNow = useEffectEvent(() => fetchLatest(data));
  const studiesKey = data.studies.map(({ def, params }) => `${def.id}(${paramsText(params)})`).join();

  // What was fetched for other parameters, or before a pause, must not be written over newer figures.
  useEffect(() => scheduleOnUI(showLive, view, null), [view, place, studiesKey, focused, online]);

  useEffect(() => {
    if (!current || !focused || !online) return undefined;
    let live: Reading | null = newest && !newest.closed ? { bar: barOf(newest), values: {} } : null;
    let polled = { at: Date.now(), quote: latestQuote(place.symbol) };
    let answeredAt = 0;
    let stopped = false;

    function show(reading: Reading | null, tick?: Quote): void {
      live = reading && tick ? { ...reading, bar: withTick(reading.bar, place.interval, tick) } : reading;
      scheduleOnUI(showLive, view, live);
    }

    async function poll(): Promise<void> {
      const asked = { at: Date.now(), quote: latestQuote(place.symbol) };
      polled = asked;
      // A lost poll needs no notice: the next one makes up for it.
      const latest = await fetchNow().catch(() => null);
      if (!latest || stopped || asked.at < answeredAt) return;
      answeredAt = asked.at;
      takeNewBars(place, latest.candles);
      const { candles, ...readings } = latest;
      const forming = candles.findLast(({ closed }) => !closed);
      const quote = latestQuote(place.symbol);
      if (forming) show({ bar: barOf(forming), ...readings }, quote === asked.quote ? undefined : quote);
    }

    function onTick(quote: Quote): void {
      const newMinute = quote.ts.slice(0, 16) !== polled.quote?.ts.slice(0, 16);
      show(live, quote);
      if (newMinute || Date.now() - polled.at >= TICKING_POLL_MS) void poll();
    }

    if (!live) show(null);
    const unwatch = watchQuote(place.symbol, onTick);
    const timer = setInterval(poll, QUIET_POLL_MS);
    void poll();
    return () => {
      stopped = true;
      unwatch();
      clearInterval(timer);
    };
  }, [view, place, newest, current, focused, online, studiesKey]);
}
