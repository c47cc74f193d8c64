import { marketEndpoints, type StockMarket } from '@tidebell/shared';
import { useIsFocused } from 'expo-router';
import { useApiQuery } from '../../../hooks/useApi';

/** Prices tick by socket. This is how often the ranking catches up with them. */
const RERANK_MS = 15_000;

export function useMovers(market: StockMarket) {
  const subscribed = useIsFocused();
  return useApiQuery(
    marketEndpoints.movers,
    { query: { market } },
    { offline: true, subscribed, refetchInterval: RERANK_MS },
  );
}
