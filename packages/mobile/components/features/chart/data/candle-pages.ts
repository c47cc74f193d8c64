import type { InfiniteData } from '@tanstack/react-query';
import { indicatorEndpoints, marketEndpoints, type Candle, type Interval } from '@tidebell/shared';
import { api } from '../../../../lib/api';
import { invalidate, queryClient, queryKeyOf } from '../../../../lib/query-client';

export const PAGE_BARS = 400;
/** The newest page grows as bars close, so whatever lies over it is asked for with some to spare. */
const NEWEST_PAGE_BARS = 500;

export const KEPT_OFFLINE = { meta: { offline: true }, gcTime: 60 * 60 * 1000 };

export interface ChartPlace {
  symbol: string;
  interval: Interval;
  /** An instant in the bar to open at. */
  at?: string;
}

export type Cursor = { before?: string } | { after: string };

export interface CandlePage {
  candles: Candle[];
  /** What it was asked for with. The page that ends at the present has none. */
  before?: string;
}

export type CandlePages = InfiniteData<CandlePage, Cursor>;

export const pagesKey = (place: ChartPlace) => [...queryKeyOf(marketEndpoints.candles, place), 'chart'];

/** The request for the series, patterns or index that lie over one page of candles. */
export const pageQuery = ({ symbol, interval }: ChartPlace, before: string | undefined) => ({
  symbol,
  interval,
  before,
  limit: before ? PAGE_BARS : NEWEST_PAGE_BARS,
});

/** Series are paged only by `before`, so a step forward first finds where its page should end. */
async function endOfPageAfter({ symbol, interval }: ChartPlace, after: string): Promise<string | undefined> {
  const limit = PAGE_BARS / 2;
  const later = await api.call(marketEndpoints.candles, { query: { symbol, interval, after, limit } });
  return later[limit - 1]?.ts;
}

export async function fetchPage(place: ChartPlace, cursor: Cursor, signal: AbortSignal): Promise<CandlePage> {
  const before = 'after' in cursor ? await endOfPageAfter(place, cursor.after) : cursor.before;
  const query = { ...pageQuery(place, before), limit: PAGE_BARS };
  return { before, candles: await api.call(marketEndpoints.candles, { query }, { signal }) };
}

/** Fetches again whatever lies over the candles and was asked for with these values. */
function refreshLayers(query: { interval: Interval; before?: undefined }): void {
  const { series, patterns, levels } = indicatorEndpoints;
  for (const endpoint of [series, patterns, levels, marketEndpoints.candles]) {
    void queryClient.invalidateQueries({ queryKey: queryKeyOf(endpoint, { query }) });
  }
}

const progressOf = (candles: Candle[]) => `${candles.at(-1)?.ts} ${candles.findLast(({ closed }) => closed)?.ts}`;

/** Adds the latest candles to the newest page if a bar has opened or closed, and says whether one had. */
export function takeNewBars(place: ChartPlace, latest: Candle[]): boolean {
  const queryKey = pagesKey(place);
  const data = queryClient.getQueryData<CandlePages>(queryKey);
  if (!data || progressOf(data.pages[0].candles) === progressOf(latest)) return false;

  const [newest, ...older] = data.pages;
  const joint = newest.candles.findIndex(({ ts, open }) => ts === latest[0]?.ts && open === latest[0].open);
  // With no bar in common, some were missed or a split has changed them all.
  if (joint < 0 || joint + latest.length >= NEWEST_PAGE_BARS) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    void invalidate(marketEndpoints.adjustments);
    refreshLayers({ interval: place.interval });
  } else {
    const candles = [...newest.candles.slice(0, joint), ...latest];
    queryClient.setQueryData<CandlePages>(queryKey, { ...data, pages: [{ candles }, ...older] });
    refreshLayers({ interval: place.interval, before: undefined });
  }
  return true;
}

/** A chart that is closed keeps one page, which is all that the next visit and the offline cache need. */
export function dropOlderPages(place: ChartPlace): void {
  queryClient.setQueriesData<CandlePages>({ queryKey: pagesKey(place), exact: true, type: 'inactive' }, (data) =>
    data && data.pages.length > 1 && !place.at
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined,
  );
}
