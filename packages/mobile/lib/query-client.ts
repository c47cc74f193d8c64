import { QueryClient, type QueryKey, type Updater } from '@tanstack/react-query';
import type { Endpoint, EndpointData, EndpointRequest } from '@tidebell/shared';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API port has already tried twice.
    queries: { retry: false, staleTime: 15_000 },
    // A write fails at once when offline. Queued, it could arm an alert hours after it was meant.
    mutations: { networkMode: 'always' },
  },
});

export const queryKeyOf = ({ method, path }: Endpoint, request: object = {}): QueryKey => [method, path, request];

/** Refetches whatever is shown from these routes, and marks the rest of their answers as stale. */
export async function invalidate(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: queryKeyOf(endpoint) })));
}

/** Changes what `useApiQuery` holds for one request. */
export function setCached<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  update: Updater<EndpointData<E> | undefined, EndpointData<E> | undefined>,
): void {
  queryClient.setQueryData<unknown>(queryKeyOf(endpoint, request), update);
}
