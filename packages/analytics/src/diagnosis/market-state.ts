import { tradeDateOf, type Bars } from '../bars';
import { compileFormula } from '../formula';
import { YEAR_BARS } from './factors';

/** What the market as a whole is doing on each day. Each series is about 0 on an ordinary day, give or take 1. */
export type MarketState = Record<'move3' | 'move10' | 'move30' | 'turbulence' | 'monthEnd', Float64Array>;

const moves = [3, 10, 30].map((days) => `MOVE${days}:EMA(RET,${days})*SQRT(${days})/USUAL;`).join('');
const state = compileFormula(`USUAL:=STDP(RET,${YEAR_BARS}); ${moves} TURBULENCE:3*LN(STDP(RET,20)/USUAL);`);

/** From this day of the month on, the next five trading days take in the turn of the month. */
const MONTH_END = 24;

/** Keeps a crash from counting as many ordinary days. */
const tempered = (series: Float64Array) => series.map((value) => 1.6 * Math.tanh(value || 0));

export function marketState(averageStock: Bars): MarketState {
  const { move3, move10, move30, turbulence } = state.compute({ bars: averageStock });
  return {
    move3: tempered(move3),
    move10: tempered(move10),
    move30: tempered(move30),
    turbulence: tempered(turbulence),
    monthEnd: averageStock.ts.map((ts) => (Number(tradeDateOf(ts).slice(-2)) >= MONTH_END ? 1.5 : -0.5)),
  };
}
