import { FACTORS, FIRST_FUNDAMENTAL, placeOf } from './factors';
import type { MarketState } from './market-state';

/** One input of the regression: a factor's rank, alone or multiplied by the state of the market. */
interface Term {
  factor: number;
  state?: keyof MarketState;
}

const given = (state: keyof MarketState, ...ids: string[]): Term[] => ids.map((id) => ({ factor: placeOf(id), state }));

const plain = FACTORS.map((_, factor): Term => ({ factor }));

const PRICE_TERMS = [
  ...plain.slice(0, FIRST_FUNDAMENTAL),
  // Some kinds of stock follow the market late, the less traded above all.
  ...given('move3', 'turnover', 'momentum'),
  ...given('move10', 'range', 'beta'),
  ...given('move30', 'turnover'),
  // Taking the other side of a move pays more when markets are rough.
  ...given('turbulence', 'return5', 'return20'),
  // Funds rebalance, and dress their holdings, as a month ends.
  ...given('monthEnd', 'return20', 'range', 'turnover'),
];

/** The fundamentals come last, so that a model without them is a leading part of the whole. */
export const TERMS: readonly Term[] = [...PRICE_TERMS, ...plain.slice(FIRST_FUNDAMENTAL)];
export const PRICE_TERM_COUNT = PRICE_TERMS.length;

/** What each term's factor is multiplied by on one day. */
export const termScales = (market: MarketState, day: number): number[] =>
  TERMS.map(({ state }) => (state ? market[state][day] : 1));
