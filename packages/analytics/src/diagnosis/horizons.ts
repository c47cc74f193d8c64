import { HORIZONS, type Horizon } from '@tidebell/shared';

export { HORIZONS, type Horizon };
export const HOLD_DAYS = { short: 5, mid: 20 } as const satisfies Record<Horizon, number>;

export const perHorizon = <Value>(make: (horizon: Horizon) => Value): Record<Horizon, Value> => ({
  short: make('short'),
  mid: make('mid'),
});
