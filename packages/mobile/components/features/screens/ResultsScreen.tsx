import { idParams, stockMarketSchema } from '@tidebell/shared';
import { useLocalSearchParams } from 'expo-router';
import { useMarket } from '../../../store/preferences';
import { BuiltInResults } from './BuiltInResults';
import { StrategyResults } from './StrategyResults';

export function ResultsScreen() {
  const { id, market } = useLocalSearchParams<{ id: string; market?: string }>();
  const preferred = useMarket();
  if (idParams.safeParse({ id }).success) return <StrategyResults id={id} />;
  return <BuiltInResults id={id} market={stockMarketSchema.safeParse(market).data ?? preferred} />;
}
