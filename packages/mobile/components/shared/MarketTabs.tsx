import { STOCK_MARKETS } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { setPreferences, useMarket } from '../../store/preferences';
import { Segmented } from '../ui';

/** Chooses the market for the whole app. */
export function MarketTabs() {
  const { t } = useTranslation();
  return (
    <Segmented
      options={STOCK_MARKETS.map((value) => ({ value, label: t(`market.${value}`) }))}
      value={useMarket()}
      onChange={(market) => setPreferences({ market })}
    />
  );
}
