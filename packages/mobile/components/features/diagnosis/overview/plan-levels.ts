import type { Stance, TradePlan } from '@tidebell/shared';

const BUYING: Stance[] = ['accumulate', 'buyDips'];

export type PlanLevel = TradePlan['resistance'] & {
  name: 'entry' | 'support' | 'resistance' | 'wrongAbove' | 'wrongBelow';
  /** One price, or the two ends of a zone. */
  prices: number[];
};

/** A strategy's levels, highest first as on a chart. The zone is only called an entry where the stance is to buy. */
export function planLevels({ stance, entry, invalidation, resistance }: TradePlan): PlanLevel[] {
  const levels: PlanLevel[] = [
    { ...resistance, name: 'resistance', prices: [resistance.price] },
    { ...entry, name: BUYING.includes(stance) ? 'entry' : 'support', prices: [...new Set([entry.low, entry.high])] },
    {
      ...invalidation,
      name: invalidation.alertKind === 'priceAbove' ? 'wrongAbove' : 'wrongBelow',
      prices: [invalidation.price],
    },
  ];
  return levels.sort((one, other) => other.price - one.price);
}
