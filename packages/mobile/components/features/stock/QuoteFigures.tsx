import { formatPrice, type Quote, type SecurityDetail } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { NO_VALUE } from '../../../lib/format';
import { themedStyles } from '../../../theme';
import { Column, Row, TableText } from '../../ui';

export function QuoteFigures({ security, quote }: { security: SecurityDetail; quote?: Quote }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const styles = useStyles();
  const { symbol, yearHigh, yearLow, lotSize, type } = security;
  const price = (value?: number | null) => (value ? formatPrice(symbol, value) : NO_VALUE);
  const amount = (value?: number | null) => (value == null ? NO_VALUE : format.compact(value));

  const columns = [
    [
      ['open', price(quote?.open)],
      ['high', price(quote?.high)],
      ['low', price(quote?.low)],
    ],
    [
      ['prevClose', price(quote?.prevClose)],
      ['yearHigh', price(yearHigh && Math.max(yearHigh, quote?.high ?? yearHigh))],
      ['yearLow', price(yearLow && Math.min(yearLow, quote?.low ?? yearLow))],
    ],
    [
      ['volume', amount(quote?.volume)],
      ['turnover', amount(quote?.turnover)],
      ['lot', type === 'index' ? NO_VALUE : lotSize.toLocaleString('en-US')],
    ],
  ] as const;

  return (
    <Row wrap gap="none" align="flex-start" style={styles.figures}>
      {columns.map((figures, at) => (
        <Column key={at} style={styles.column}>
          {figures.map(([name, value]) => (
            <Row key={name} accessible gap="xs" justify="space-between" style={styles.figure}>
              <TableText size={11} tone="secondary">
                {t(`figures.${name}`)}
              </TableText>
              <TableText size={11} weight={600} testID={`figure-${name}`}>
                {value}
              </TableText>
            </Row>
          ))}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  figures: { columnGap: space.md, justifyContent: 'space-between' },
  column: { minWidth: '27%' },
  figure: { minHeight: 18, columnGap: space.sm },
}));
