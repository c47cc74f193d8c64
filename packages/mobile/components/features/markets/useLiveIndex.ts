import { formatPrice, type MarketOverview } from '@tidebell/shared';
import { useQuote } from '../../../hooks/useQuote';
import { NO_VALUE } from '../../../lib/format';
import { toneOfPercent } from '../../../theme';

export type MarketIndex = MarketOverview['indices'][number];

/** An index's live figures, with its sparkline carried on to the last tick. */
export function useLiveIndex({ symbol, sparkline, quote: fetched }: MarketIndex) {
  const quote = useQuote(symbol, fetched);
  return {
    quote,
    level: quote ? formatPrice(symbol, quote.last) : NO_VALUE,
    tone: toneOfPercent(quote?.changePct),
    trail: quote ? [...sparkline, quote.last] : sparkline,
  };
}
