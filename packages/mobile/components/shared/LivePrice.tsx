import { formatPrice, type Quote } from '@tidebell/shared';
import { useQuote } from '../../hooks/useQuote';
import { NO_VALUE } from '../../lib/format';
import { Column, Text } from '../ui';
import { ChangePill } from './ChangePill';

export interface PriceFigures {
  last: number;
  changePct: number | null;
}

export function PriceOverChange({ symbol, figures }: { symbol: string; figures?: PriceFigures | null }) {
  return (
    <Column align="flex-end">
      <Text weight={600} testID={`price-${symbol}`}>
        {figures ? formatPrice(symbol, figures.last) : NO_VALUE}
      </Text>
      <ChangePill percent={figures?.changePct} />
    </Column>
  );
}

/** It alone renders on a tick. */
export function LivePrice({ symbol, quote }: { symbol: string; quote?: Quote | null }) {
  return <PriceOverChange symbol={symbol} figures={useQuote(symbol, quote)} />;
}
