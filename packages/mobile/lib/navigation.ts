import type { IndicatorParams, Interval } from '@tidebell/shared';
import { router } from 'expo-router';

/** After a deep link there is nothing to go back to, so Markets opens instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface BarLink {
  interval?: Interval;
  /** Any instant in the bar. */
  at?: string;
}

/** What gave a signal: an alert's rule, or a badge. */
interface SignalSource {
  indicatorId?: string | null;
  params?: IndicatorParams | null;
}

/** Opens Stock Detail, at a bar if one is given. A signal's indicator is put on the chart, so that its marker shows. */
export function openStock(symbol: string, bar?: BarLink, { indicatorId, params }: SignalSource = {}): void {
  const pairs = Object.entries(params ?? {}).map((pair) => pair.join(':'));
  router.push({
    pathname: '/stock/[symbol]',
    params: {
      symbol,
      ...bar,
      ...(indicatorId && { indicator: indicatorId }),
      ...(params && { indicatorParams: pairs.join() }),
    },
  });
}
