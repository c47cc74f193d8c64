import { useMutation } from '@tanstack/react-query';
import { watchlistEndpoints, type WatchItem } from '@tidebell/shared';
import { api } from '../lib/api';
import { invalidate, queryClient, queryKeyOf } from '../lib/query-client';
import { showFailure } from '../store/toast';
import { useApiQuery } from './useApi';

const key = queryKeyOf(watchlistEndpoints.list);

interface Edit {
  send(): Promise<WatchItem[]>;
  adds?: string;
  /** The list as it will be, shown before the server has answered. */
  preview?(items: WatchItem[]): WatchItem[];
}

export const useWatchlist = () => useApiQuery(watchlistEndpoints.list, {}, { offline: true });

const without = (items: WatchItem[], symbol: string) => items.filter((item) => item.symbol !== symbol);

export function placedAt(items: WatchItem[], item: WatchItem, position: number): WatchItem[] {
  const others = without(items, item.symbol);
  return [...others.slice(0, position), item, ...others.slice(position)];
}

const isLastEdit = () => queryClient.isMutating({ mutationKey: key }) === 1;

export function useWatchlistEdits() {
  const { mutate, isPending, variables } = useMutation({
    mutationKey: key,
    // One at a time and in order, so that an undo cannot overtake its removal.
    scope: { id: 'watchlist' },
    mutationFn: (edit: Edit) => edit.send(),
    async onMutate({ preview }) {
      await queryClient.cancelQueries({ queryKey: key });
      const before = queryClient.getQueryData<WatchItem[]>(key);
      if (before && preview) queryClient.setQueryData(key, preview(before));
      return before;
    },
    onSuccess(items) {
      if (isLastEdit()) queryClient.setQueryData(key, items);
    },
    onError(error, _edit, before) {
      showFailure(error);
      if (isLastEdit()) queryClient.setQueryData(key, before);
      void invalidate(watchlistEndpoints.list);
    },
  });

  return {
    /** The symbol that is on its way to the list. */
    adding: isPending ? variables.adds : undefined,
    add: (symbol: string) =>
      mutate({ adds: symbol, send: () => api.call(watchlistEndpoints.add, { body: { symbol } }) }),
    restore: (item: WatchItem, position: number) =>
      mutate({
        send: () => api.call(watchlistEndpoints.add, { body: { symbol: item.symbol, position } }),
        preview: (items) => placedAt(items, item, position),
      }),
    remove: (symbol: string) =>
      mutate({
        send: () => api.call(watchlistEndpoints.remove, { params: { symbol } }),
        preview: (items) => without(items, symbol),
      }),
    reorder: (items: WatchItem[]) =>
      mutate({
        send: () => api.call(watchlistEndpoints.reorder, { body: { symbols: items.map((item) => item.symbol) } }),
        preview: () => items,
      }),
  };
}
