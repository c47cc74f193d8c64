import { marketEndpoints, type MarketStatus } from '@tidebell/shared';
import { useEffect, useMemo } from 'react';
import { repriced, type SavedDrawing } from '../../../../chart/model/drawings';
import { useApiQuery } from '../../../../hooks/useApi';
import { queryClient, queryKeyOf } from '../../../../lib/query-client';
import { changeDrawings, useDrawings } from '../../../../store/drawings';

/** Read when it is needed, as following it would render the chart at every poll. */
function marketTime(): number {
  const now = queryClient.getQueryData<MarketStatus[]>(queryKeyOf(marketEndpoints.status))?.[0]?.now;
  return now ? Date.parse(now) : Date.now();
}

/** A symbol's drawings in today's prices, and a way to note that a new or moved one is in them. */
export function useRepricedDrawings(symbol: string) {
  const stored = useDrawings(symbol);
  const { data: adjustments } = useApiQuery(
    marketEndpoints.adjustments,
    { params: { symbol } },
    { offline: true, enabled: stored.length > 0 },
  );
  const drawings = useMemo(
    () => stored.map((drawing) => repriced(drawing, adjustments ?? [], marketTime())),
    [stored, adjustments],
  );

  useEffect(() => {
    if (adjustments && stored.some(({ pricedAt }) => !pricedAt)) changeDrawings(symbol, () => drawings);
  }, [symbol, stored, adjustments, drawings]);

  return {
    stored,
    drawings,
    pricedToday: (drawing: Omit<SavedDrawing, 'pricedAt'>) => repriced(drawing, adjustments ?? [], marketTime()),
  };
}
