import type { Market } from '@tidebell/shared';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MarketChips, type MarketFilter } from '../../shared';
import { Column, IconButton, OptionSheet, Row } from '../../ui';
import { ORDERS, type Order } from './arrange';

const ORDER_ICONS = { own: ArrowDownUp, gainers: ArrowDownWideNarrow, losers: ArrowUpNarrowWide };

interface WatchlistToolbarProps {
  markets: Market[];
  market: MarketFilter;
  order: Order;
  onMarket(market: MarketFilter): void;
  onOrder(order: Order): void;
}

export function WatchlistToolbar({ markets, market, order, onMarket, onOrder }: WatchlistToolbarProps) {
  const { t } = useTranslation('watchlist');
  const [choosing, setChoosing] = useState(false);
  return (
    <Row>
      <Column fill>
        <MarketChips markets={markets} value={market} onChange={onMarket} />
      </Column>
      <IconButton
        variant="plain"
        icon={ORDER_ICONS[order]}
        tone={order === 'own' ? undefined : 'accent'}
        label={`${t('sort')}: ${t(`order.${order}`)}`}
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        title={t('sort')}
        visible={choosing}
        onClose={() => setChoosing(false)}
        options={ORDERS.map((value) => ({ value, label: t(`order.${value}`) }))}
        value={order}
        onChange={onOrder}
      />
    </Row>
  );
}
