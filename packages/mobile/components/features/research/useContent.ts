import type { ContentKind, Endpoint, PagedEndpoint } from '@tidebell/shared';
import { useApiPages } from '../../../hooks/useApi';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { invalidate, queryClient, queryKeyOf } from '../../../lib/query-client';

const PAGE_SIZE = 20;

/** A first answer that is still on its way may be older than the change, so it is dropped. */
export async function reload(endpoint: Endpoint): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeyOf(endpoint) });
  await invalidate(endpoint);
}

export function useReloadOnChange(kind: ContentKind, endpoint: Endpoint): void {
  useSocketEvent('contentChanged', (changed) => changed === kind && void reload(endpoint));
}

/** A list that follows what editors do. It hears nothing while unmounted, so it is fetched anew on each visit. */
export function useContentPages<Item extends { id: string }>(kind: ContentKind, endpoint: PagedEndpoint<Item>) {
  useReloadOnChange(kind, endpoint);
  return useApiPages(
    endpoint,
    { query: { limit: PAGE_SIZE } },
    { staleTime: 0, next: (page) => (page.length >= PAGE_SIZE ? { before: page[page.length - 1].id } : undefined) },
  );
}
