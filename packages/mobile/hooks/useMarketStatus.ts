import { marketEndpoints, type Market, type MarketStatus } from '@tidebell/shared';
import { useApiQuery } from './useApi';

/** The root keeps this fresh, so that it is polled once however many components ask. */
export const useMarketStatuses = (refetchInterval?: number): MarketStatus[] | undefined =>
  useApiQuery(marketEndpoints.status, {}, { offline: true, refetchInterval }).data;

export const useMarketStatus = (market: Market | undefined): MarketStatus | undefined =>
  useMarketStatuses()?.find((status) => status.market === market);

/** The market's time at the last poll, in milliseconds. The phone's own clock may be wrong, or years from a replay. */
export function useServerNow(): number | undefined {
  const now = useMarketStatuses()?.[0]?.now;
  return now ? Date.parse(now) : undefined;
}
