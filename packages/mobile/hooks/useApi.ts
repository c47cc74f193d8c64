import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Endpoint, EndpointData, EndpointRequest } from '@tidebell/shared';
import { callEndpoint, type CallArguments } from '../lib/api';
import { invalidate, queryKeyOf } from '../lib/query-client';
import { useSession } from '../store/session';
import { showFailure } from '../store/toast';

const OFFLINE_LIFETIME_MS = 24 * 60 * 60 * 1000;

interface CommonOptions {
  enabled?: boolean;
  /** Keeps the answer on the phone, to be shown when the app starts offline. */
  offline?: boolean;
}

type QueryOptions<Data, Selected> = CommonOptions &
  Omit<UseQueryOptions<Data, Error, Selected>, 'queryKey' | 'queryFn' | 'enabled'>;

/** A route that needs an account is not called for a guest. */
function useCommonOptions({ access }: Endpoint, { enabled = true, offline }: CommonOptions = {}) {
  const allowed = useSession(({ user }) => user !== null || access === 'open' || access === 'public');
  return { enabled: enabled && allowed, ...(offline && { meta: { offline }, gcTime: OFFLINE_LIFETIME_MS }) };
}

export function useApiQuery<E extends Endpoint, Selected = EndpointData<E>>(
  endpoint: E,
  ...[request, options]: CallArguments<E, QueryOptions<EndpointData<E>, Selected>>
) {
  return useQuery<EndpointData<E>, Error, Selected>({
    ...options,
    ...useCommonOptions(endpoint, options),
    queryKey: queryKeyOf(endpoint, request),
    queryFn: ({ signal }) => callEndpoint(endpoint, request, { signal }),
  });
}

type QueryOf<E extends Endpoint> = EndpointRequest<E> extends { query: infer Query } ? Partial<Query> : never;

interface PagesOptions<E extends Endpoint> extends CommonOptions {
  /** What to add to the query to get the page after this one, or undefined at the end. */
  next(lastPage: EndpointData<E>): QueryOf<E> | undefined;
  staleTime?: number;
  refetchInterval?(query: { state: { data?: InfiniteData<EndpointData<E>> } }): number | false;
}

export function useApiPages<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E> & { query: object },
  { next, ...options }: PagesOptions<E>,
) {
  return useInfiniteQuery({
    ...options,
    ...useCommonOptions(endpoint, options),
    queryKey: [...queryKeyOf(endpoint, request), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      callEndpoint(endpoint, { ...request, query: { ...request.query, ...pageParam } }, { signal }),
    initialPageParam: {},
    getNextPageParam: (lastPage: EndpointData<E>): object | undefined => next(lastPage),
  });
}

interface MutationOptions<E extends Endpoint> extends Omit<
  UseMutationOptions<EndpointData<E>, Error, EndpointRequest<E>>,
  'mutationFn'
> {
  /** The routes whose answers this write changes. */
  invalidates?: Endpoint[];
}

/** A failure shows as a toast, unless `onError` is given. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], ...options }: MutationOptions<E> = {},
) {
  return useMutation<EndpointData<E>, Error, EndpointRequest<E>>({
    onError: showFailure,
    ...options,
    // Also after a failure, since a write whose answer was lost may have been carried out.
    mutationFn: (request) => callEndpoint(endpoint, request).finally(() => void invalidate(...invalidates)),
  });
}
