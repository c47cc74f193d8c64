import { marketEndpoints, normalizeSymbol } from '@tidebell/shared';
import { useLocalSearchParams } from 'expo-router';
import { useApiQuery } from '../../../hooks/useApi';

/** The answer carries the phase of its own exchange, which for futures differs from one contract to the next. */
const STATUS_POLL_MS = 20_000;

/** The security that the route names, in any spelling. */
export function useRouteSecurity() {
  const { symbol: spelled } = useLocalSearchParams<{ symbol: string }>();
  const symbol = normalizeSymbol(spelled) ?? spelled;
  return {
    symbol,
    query: useApiQuery(
      marketEndpoints.security,
      { params: { symbol } },
      { offline: true, refetchInterval: STATUS_POLL_MS },
    ),
  };
}
