import { alertEventEndpoints, type AlertEvent, type Market } from '@tidebell/shared';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useApiMutation, useApiPages } from '../../../../hooks/useApi';
import { invalidate, setCached } from '../../../../lib/query-client';

const PAGE_SIZE = 30;
const PENDING_POLL_MS = 4000;

const isBeingSent = (event: AlertEvent) => event.delivery === 'pending';

/** The events, page by page. Those on screen are marked as read. */
export function useHistory(market: Market | undefined) {
  const focused = useIsFocused();
  const query = useApiPages(
    alertEventEndpoints.list,
    { query: { market, limit: PAGE_SIZE } },
    {
      offline: !market,
      refetchInterval: ({ state }) => (focused && state.data?.pages.flat().some(isBeingSent) ? PENDING_POLL_MS : false),
      next: (page) => (page.length === PAGE_SIZE ? { before: page[PAGE_SIZE - 1].id } : undefined),
    },
  );
  const events = query.data?.pages.flat() ?? [];

  const { mutate: markRead } = useApiMutation(alertEventEndpoints.markRead, {
    onSuccess(unread) {
      setCached(alertEventEndpoints.unread, {}, unread);
      void invalidate(alertEventEndpoints.list);
    },
    // The badge simply stays.
    onError: () => undefined,
  });
  // Marking goes by time across all markets, so under a filter it would clear events that were never shown.
  const upTo = focused && !market ? events.find((event) => !event.read)?.id : undefined;
  useEffect(() => {
    if (upTo) markRead({ body: { upTo } });
  }, [upTo, markRead]);

  return query;
}
