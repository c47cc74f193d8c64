import type { Quote } from '@tidebell/shared';
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { latestQuote, newerQuote, watchQuote } from '../lib/quotes';

/**
 * A symbol's live quote, or the fetched one while that is newer. Each tick renders the caller, so call it in the
 * smallest component that shows the figure. A screen that is covered by another gets no ticks.
 */
export function useQuote(symbol: string, fetched?: Quote | null): Quote | undefined {
  const focused = useIsFocused();
  const subscribe = useCallback(
    (onTick: () => void) => (focused && symbol ? watchQuote(symbol, onTick) : () => undefined),
    [symbol, focused],
  );
  const ticked = useSyncExternalStore(subscribe, () => latestQuote(symbol));
  return newerQuote(ticked, fetched);
}
