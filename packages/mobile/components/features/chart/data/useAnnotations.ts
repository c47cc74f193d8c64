import { BENCHMARKS, indicatorEndpoints, marketEndpoints, type Security } from '@tidebell/shared';
import { useMemo } from 'react';
import { closesAt, joinPages } from '../../../../chart/model/columns';
import type { BarColumns } from '../../../../chart/types';
import { useApiQuery } from '../../../../hooks/useApi';
import { useChartSettings } from '../../../../store/chart-settings';
import { useSymbolAlertEvents, useSymbolAlerts } from '../../alerts/useAlerts';
import { pageQuery, type ChartPlace } from './candle-pages';
import { usePaged } from './usePaged';
import { distinctSignals } from './useStudy';

/** The market whose index a security can be compared with. */
export const comparableMarket = ({ market, symbol }: Security) =>
  market === 'FUT' || BENCHMARKS[market] === symbol ? null : market;

/** What lies over the prices besides an indicator. Whatever is switched off is neither fetched nor returned. */
export function useAnnotations(
  security: Security,
  place: ChartPlace,
  cursors: (string | undefined)[],
  bars: BarColumns | null,
) {
  const { symbol, interval } = place;
  const settings = useChartSettings();
  const market = settings.compare ? comparableMarket(security) : null;
  const requests = (of: string) => cursors.map((before) => ({ query: pageQuery({ symbol: of, interval }, before) }));

  const patternPages = usePaged(indicatorEndpoints.patterns, settings.patterns ? requests(symbol) : []).pages;
  const indexPages = usePaged(marketEndpoints.candles, market ? requests(BENCHMARKS[market]) : []).pages;
  const { data: levels } = useApiQuery(
    indicatorEndpoints.levels,
    { query: { symbol, interval, before: cursors[0] } },
    { enabled: settings.levels && cursors.length > 0, offline: !place.at },
  );
  const alerts = useSymbolAlerts(symbol);
  const firings = useSymbolAlertEvents(symbol);

  return useMemo(() => {
    const atLevels = alerts.filter(
      ({ kind, state }) => state === 'active' && (kind === 'priceAbove' || kind === 'priceBelow'),
    );
    return {
      patterns: distinctSignals(patternPages.flat()),
      comparison: bars && indexPages[0]?.length ? closesAt(bars.ts, joinPages(indexPages)) : null,
      comparedMarket: market,
      levels: settings.levels && levels ? [...levels].sort((a, b) => b.strength - a.strength) : [],
      alerts: settings.alerts ? atLevels : [],
      firings: settings.alerts ? firings : [],
    };
  }, [patternPages, indexPages, market, bars, levels, alerts, firings, settings.levels, settings.alerts]);
}
