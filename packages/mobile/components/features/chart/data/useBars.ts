import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { joinPages } from '../../../../chart/model/columns';
import type { Chart } from '../../../../chart/useChart';
import {
  dropOlderPages,
  fetchPage,
  KEPT_OFFLINE,
  PAGE_BARS,
  pagesKey,
  type ChartPlace,
  type Cursor,
} from './candle-pages';

const RETRY_AFTER_MS = 3000;

/** The loaded candles, which grow in whichever direction the view nears their end. */
export function useBars(place: ChartPlace, { status }: Chart) {
  const query = useInfiniteQuery({
    queryKey: pagesKey(place),
    queryFn: ({ pageParam, signal }) => fetchPage(place, pageParam, signal),
    initialPageParam: (place.at ? { after: place.at } : {}) as Cursor,
    getNextPageParam: ({ candles }) => (candles.length >= PAGE_BARS ? { before: candles[0].ts } : undefined),
    getPreviousPageParam: ({ before }) => (before ? { after: before } : undefined),
    ...(!place.at && KEPT_OFFLINE),
  });
  const { data, hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage, errorUpdatedAt } = query;
  useEffect(() => () => dropOlderPages(place), [place]);

  const loaded = useMemo(() => {
    const pages = data?.pages ?? [];
    const newest = pages[0]?.candles.at(-1);
    return {
      bars: newest ? joinPages(pages.map(({ candles }) => candles)) : null,
      newest,
      // The newest page's series need not wait for its candles.
      cursors: data || place.at ? pages.map(({ before }) => before) : [undefined],
      current: pages.length > 0 && !pages[0].before,
    };
  }, [data, place.at]);

  useEffect(
    () =>
      status.subscribe(({ nearOldest, nearNewest, summary }, before) => {
        if (summary === before.summary || Date.now() - errorUpdatedAt < RETRY_AFTER_MS) return;
        if (nearOldest && hasNextPage) void fetchNextPage({ cancelRefetch: false });
        else if (nearNewest && hasPreviousPage) void fetchPreviousPage({ cancelRefetch: false });
      }),
    [status, hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage, errorUpdatedAt],
  );

  return { query, ...loaded };
}
