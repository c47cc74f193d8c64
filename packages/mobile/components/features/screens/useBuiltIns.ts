import { screenEndpoints, type StockMarket } from '@tidebell/shared';
import { useIsFocused } from 'expo-router';
import { useApiQuery } from '../../../hooks/useApi';
import { persistedStore } from '../../../store/persisted';

const NEW_RUN_CHECK_MS = 5 * 60_000;

export const useScreenSettings = persistedStore('screens', { liquidOnly: true });

/** The built-in strategies with their hit counts, under the turnover floor as the user has set it. */
export function useBuiltIns(market: StockMarket) {
  const liquidOnly = useScreenSettings((settings) => settings.liquidOnly);
  return useApiQuery(
    screenEndpoints.list,
    { query: { market, liquidOnly: String(liquidOnly) } },
    {
      offline: true,
      subscribed: useIsFocused(),
      refetchInterval: NEW_RUN_CHECK_MS,
      placeholderData: (shown) => (shown?.[0]?.market === market ? shown : undefined),
    },
  );
}
