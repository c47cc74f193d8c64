import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { Endpoint, EndpointData, EndpointRequest } from '@tidebell/shared';
import { callEndpoint } from '../../../../lib/api';
import { queryKeyOf } from '../../../../lib/query-client';
import { KEPT_OFFLINE } from './candle-pages';

function gather<Page>(results: UseQueryResult<Page>[]) {
  return {
    pages: results.flatMap(({ data }) => (data === undefined ? [] : [data])),
    failed: results.some(({ data, isError, isPaused }) => data === undefined && (isError || isPaused)),
  };
}

/** One answer for each page of candles, newest first. The newest is kept for an offline start. */
export function usePaged<E extends Endpoint>(
  endpoint: E,
  requests: (EndpointRequest<E> & { query: { before?: string } })[],
) {
  return useQueries({
    queries: requests.map((request) => ({
      queryKey: queryKeyOf(endpoint, request),
      queryFn: ({ signal }: { signal: AbortSignal }) => callEndpoint(endpoint, request, { signal }),
      ...(!request.query.before && KEPT_OFFLINE),
    })),
    combine: gather<EndpointData<E>>,
  });
}
