import { TURNOVER_FLOORS, type StockMarket } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { ListCard, SwitchRow } from '../../ui';
import { useScreenSettings } from './useBuiltIns';

interface FloorSwitchProps {
  market: StockMarket;
  value: boolean;
  onChange(liquidOnly: boolean): void;
}

export function FloorSwitch({ market, ...state }: FloorSwitchProps) {
  const { t } = useTranslation('screens');
  const amount = useFormat().compact(TURNOVER_FLOORS[market]);
  return (
    <ListCard>
      <SwitchRow title={t('floor.title')} hint={t(`floor.${market}`, { amount })} {...state} />
    </ListCard>
  );
}

/** One setting for all of the built-in strategies. */
export function BuiltInFloorSwitch({ market }: { market: StockMarket }) {
  const value = useScreenSettings((settings) => settings.liquidOnly);
  return (
    <FloorSwitch market={market} value={value} onChange={(liquidOnly) => useScreenSettings.setState({ liquidOnly })} />
  );
}
