import { TZDate } from '@date-fns/tz';
import type { Piece } from '@tidebell/shared';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useServerNow } from '../../../hooks/useMarketStatus';
import { HONG_KONG_TIME } from '../../../lib/format';

/** The date in Hong Kong: by the server's clock, or by the phone's until that has answered. */
export function useToday(): string {
  const [openedAt] = useState(Date.now);
  return lightFormat(new TZDate(useServerNow() ?? openedAt, HONG_KONG_TIME), 'yyyy-MM-dd');
}

export function usePieceState() {
  const today = useToday();
  return ({ hidden, publishedAt, date = today }: Pick<Piece, 'hidden' | 'publishedAt'> & { date?: string }) => {
    if (hidden) return publishedAt ? 'hidden' : 'draft';
    return date > today ? 'scheduled' : 'published';
  };
}
