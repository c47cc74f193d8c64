import { formatPrice, type Quote } from '@tidebell/shared';
import { useQuote } from '../../hooks/useQuote';
import { NO_VALUE } from '../../lib/format';
import { themedStyles } from '../../theme';
import { Column, Text } from '../ui';
import { ChangePill } from './ChangePill';

/** The price over its change. It alone renders on a tick. */
export function LivePrice({ symbol, quote: fetched }: { symbol: string; quote?: Quote | null }) {
  const styles = useStyles();
  const quote = useQuote(symbol, fetched);
  return (
    <Column align="flex-end" style={styles.figures}>
      <Text size={13} weight={700} testID={`price-${symbol}`}>
        {quote ? formatPrice(symbol, quote.last) : NO_VALUE}
      </Text>
      <ChangePill percent={quote?.changePct} />
    </Column>
  );
}

const useStyles = themedStyles(() => ({ figures: { gap: 2 } }));
