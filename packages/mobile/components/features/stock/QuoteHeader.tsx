import { formatPercent, formatPrice, type SecurityDetail } from '@tidebell/shared';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { useDated } from '../../../hooks/useDated';
import { useQuote } from '../../../hooks/useQuote';
import { formatChange, NO_VALUE } from '../../../lib/format';
import { toneOfChange } from '../../../theme';
import { MarketPhasePill } from '../../shared';
import { Column, Pill, Row, Text } from '../../ui';
import { QuoteFigures } from './QuoteFigures';

/** The price and the day's figures: with the legends, all of Stock Detail that renders on a tick. */
export function QuoteHeader({ security }: { security: SecurityDetail }) {
  const { t } = useTranslation(['stock', 'common']);
  const dated = useDated();
  const { symbol, status, timeZone } = security;
  const quote = useQuote(symbol, security.quote);
  const tone = toneOfChange(quote?.changePct);

  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Row gap="md">
          <Text
            size={32}
            weight={800}
            allowFontScaling={false}
            tone={tone === 'neutral' ? 'text' : tone}
            testID="last-price"
          >
            {quote ? formatPrice(symbol, quote.last) : NO_VALUE}
          </Text>
          {quote && (
            <Column accessible testID="price-change">
              <Text size={13} weight={600} tone={tone}>
                {formatChange(quote)}
              </Text>
              <Text size={13} weight={600} tone={tone}>
                {formatPercent(quote.changePct)}
              </Text>
            </Column>
          )}
        </Row>
        <Column align="flex-end">
          {status === 'listed' ? (
            <MarketPhasePill status={security.marketStatus} />
          ) : (
            <Pill tone="amber" icon={CirclePause} label={t(`common:securityStatus.${status}`)} />
          )}
          {quote && (
            <Text size={11} tone="secondary">
              {dated(quote.ts, 'dayTime', timeZone)}
            </Text>
          )}
        </Column>
      </Row>
      <QuoteFigures security={security} quote={quote} />
    </Column>
  );
}
