import type { QuotedSecurity } from '@tidebell/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { openStock } from '../../lib/navigation';
import { themedStyles } from '../../theme';
import { Column, Pill, Row, Text, Touchable } from '../ui';
import type { PillProps } from '../ui/Pill';
import type { TouchableProps } from '../ui/Touchable';
import { LivePrice, PriceOverChange, type PriceFigures } from './LivePrice';
import { SymbolTile } from './SymbolTile';

interface StockRowProps extends Omit<TouchableProps, 'children'> {
  security: Pick<QuotedSecurity, 'symbol' | 'name'> & Partial<QuotedSecurity>;
  /** Beside the symbol. */
  badge?: PillProps;
  /** A line below, such as why the stock is in this list. */
  note?: string;
  /** Shown in the place of the live price. */
  price?: PriceFigures;
  /** A control of its own at the end of the row. */
  accessory?: ReactNode;
}

/** A security with its live price. Unless told otherwise, it opens Stock Detail. */
export function StockRow({ security, badge, note, price, accessory, style, ...props }: StockRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { symbol, quote, status = 'listed' } = security;
  const label: PillProps | undefined =
    status === 'listed' ? badge : { tone: 'amber', label: t(`securityStatus.${status}`) };

  return (
    <Row gap="none" style={style}>
      <Touchable
        testID={`stock-${symbol}`}
        onPress={() => openStock(symbol)}
        {...props}
        style={[styles.body, Boolean(accessory) && styles.beforeAccessory]}
      >
        <Row gap="md">
          <SymbolTile symbol={symbol} />
          <Column fill>
            <Text weight={600} numberOfLines={1}>
              {format.name(security)}
            </Text>
            <Row wrap style={styles.symbol}>
              <Text size={11} tone="secondary">
                {symbol}
              </Text>
              {label && <Pill {...label} style={styles.badge} />}
            </Row>
          </Column>
          {price ? <PriceOverChange symbol={symbol} figures={price} /> : <LivePrice symbol={symbol} quote={quote} />}
        </Row>
        {note ? (
          <Text size={13} tone="secondary" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Touchable>
      {accessory}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  body: { flex: 1, justifyContent: 'center', minHeight: 64, paddingHorizontal: space.md, paddingVertical: 10 },
  beforeAccessory: { paddingRight: 2 },

  symbol: { columnGap: 6, rowGap: 0, minHeight: 20, marginRight: -space.sm },
  badge: { maxWidth: '100%', gap: 2, paddingHorizontal: 5, paddingVertical: 0, borderRadius: 6 },
  note: { marginLeft: 40 + space.md, marginTop: space.xs },
}));
