import { countBefore, sliceBars, type Bars } from '@tidebell/analytics/bars';
import type { SignalRule } from '@tidebell/analytics/indicators';
import { inLocale, type BarPage, type Locale, type Signal } from '@tidebell/shared';
import type { Context } from '../../context';
import { candleService } from '../market/candle.service';
import type { Viewer } from '../viewer';

interface ChartPage {
  /** All history up to the page's end, so that no value depends on which page was asked for. */
  bars: Bars;
  /** The index of the page's first bar. */
  first: number;
  /** How many of the bars have closed. */
  closed: number;
}

export async function loadChartPage(context: Context, viewer: Viewer, page: BarPage): Promise<ChartPage> {
  const { bars, closed } = await candleService(context).history(viewer, page.symbol, page.interval);
  const end = page.before ? countBefore(bars, Date.parse(page.before)) : bars.length;
  return { bars: sliceBars(bars, 0, end), first: Math.max(0, end - page.limit), closed: Math.min(closed, end) };
}

/** A forming bar gets no marker, because it could lose it again before it closes. */
export const markable = <Hit extends { index: number }>({ first, closed }: ChartPage, hits: Hit[]): Hit[] =>
  hits.filter(({ index }) => index >= first && index < closed);

export const signalWording = (
  { kind, direction, label }: SignalRule,
  locale: Locale,
): Pick<Signal, 'kind' | 'direction' | 'label'> => ({ kind, direction, label: inLocale(label, locale) });
