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
  /** Put on the chart, so that its marker shows. */
  indicator?: string;
  params?: IndicatorParams;
}

/** Opens Stock Detail, at a bar if one is given. */
export function openStock(symbol: string, { params, ...bar }: BarLink = {}): void {
  const pairs = Object.entries(params ?? {}).map((pair) => pair.join(':'));
  router.push({
    pathname: '/stock/[symbol]',
    params: { symbol, ...bar, ...(params && { indicatorParams: pairs.join() }) },
  });
}
