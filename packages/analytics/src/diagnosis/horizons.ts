export const HOLD_DAYS = { short: 5, mid: 20 } as const;
export type Horizon = keyof typeof HOLD_DAYS;
export const HORIZONS = ['short', 'mid'] as const satisfies Horizon[];

export const perHorizon = <Value>(make: (horizon: Horizon) => Value): Record<Horizon, Value> => ({
  short: make('short'),
  mid: make('mid'),
});
