import { priceDecimals, isIntraday, type Security } from '@tidebell/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { barePricePane, volumePane } from '../../../../chart/model/panes';
import { buildTimeAxis } from '../../../../chart/scales/time-axis';
import type { Chart } from '../../../../chart/useChart';
import { useLocale } from '../../../../store/preferences';
import { useChosenIndicators } from '../indicators/useChosenIndicators';
import type { ChartPlace } from './candle-pages';
import { useAnnotations } from './useAnnotations';
import { useBars } from './useBars';
import { usePalette } from './usePalette';
import { useStudy } from './useStudy';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Everything that the server supplies for a chart, lined up bar by bar. */
export function useChartData(chart: Chart, security: Security, place: ChartPlace) {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const palette = usePalette();
  const { query, bars, newest, cursors, current } = useBars(place, chart);
  const { timeZone } = security;

  const base = useMemo(() => {
    if (!bars) return null;
    const context = { bars, palette, locale, priceDecimals: priceDecimals(place.symbol, bars.close.at(-1) ?? 0) };
    const monthNames = locale === 'en' ? MONTH_NAMES : null;
    const timeAxis = buildTimeAxis(bars.ts, { timeZone, monthNames, intraday: isIntraday(place.interval) });
    return { ...context, timeAxis, price: barePricePane(context), volume: volumePane(t('volume'), context) };
  }, [bars, palette, locale, place, timeZone, t]);

  const chosen = useChosenIndicators();
  const overlay = useStudy(chosen.overlay, place, cursors, base);
  const upper = useStudy(chosen.panels[0], place, cursors, base);
  const lower = useStudy(chosen.panels[1], place, cursors, base);
  const studies = useMemo(() => [overlay, upper, lower].filter((study) => study !== null), [overlay, upper, lower]);
  const annotations = useAnnotations(security, place, cursors, bars);

  const data = useMemo(
    () => ({ place, base, newest, current, studies, annotations }),
    [place, base, newest, current, studies, annotations],
  );
  return { query, data };
}

export type ChartData = ReturnType<typeof useChartData>['data'];
