import type { Interval } from '@tidebell/shared';
import { router } from 'expo-router';

/** After a deep link there is nothing to go back to, so Markets opens instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens Stock Detail, at the bar that starts at `at` if one is given. */
export function openStock(symbol: string, bar?: { interval?: Interval; at?: string }): void {
  router.push({ pathname: '/stock/[symbol]', params: { symbol, ...bar } });
}
