import { formatPrice, type Quote } from '@tidebell/shared';
import { useQuote } from '../../hooks/useQuote';
import { NO_VALUE } from '../../lib/format';
import { themedStyles } from '../../theme';
import { Column, Text } from '../ui';
import { ChangePill } from './ChangePill';

export interface PriceFigures {
  last: number;
  changePct: number | null;
}

export function PriceOverChange({ symbol, figures }: { symbol: string; figures?: PriceFigures | null }) {
  const styles = useStyles();
  return (
    <Column align="flex-end" style={styles.figures}>
      <Text size={13} weight={700} testID={`price-${symbol}`}>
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

const useStyles = themedStyles(() => ({ figures: { gap: 2 } }));
