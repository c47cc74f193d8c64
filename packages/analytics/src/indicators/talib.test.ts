import { describe, expect, it } from 'vitest';
import reference from '../../../../test/fixtures/talib-reference.json';
import { barsOf } from '../../../../test/support/made-up-bars';
import { compileFormula } from '../formula';
import { prepareIndicator } from '.';

const { open, high, low, close, volume } = reference.bars;
const bars = barsOf(close.map((_, i) => [open[i], high[i], low[i], close[i], volume[i]]));

/** TA-Lib's function, our indicator, our plot for each of its outputs, and any parameters that are not our defaults. */
const INDICATORS = [
  ['AD', 'ad', 'ad'],
  ['ADOSC', 'adosc', 'cho'],
  ['ADX', 'adx', 'adx'],
  ['ADXR', 'adxr', 'adxr'],
  ['APO', 'apo', 'apo'],
  ['AROON', 'aroon', 'down up'],
  ['AROONOSC', 'aroon', 'hist'],
  ['ATR', 'atr', 'atr'],
  ['AVGPRICE', 'heikin-ashi', 'ha'],
  ['BBANDS', 'boll', 'upper mid lower', { period: 5 }],
  ['BOP', 'bop', 'bop'],
  ['CCI', 'cci', 'cci'],
  ['CORREL', 'hl-corr', 'corr'],
  ['DEMA', 'dema', 'dema'],
  ['DX', 'dx', 'dx'],
  ['EMA', 'ema', 'ema'],
  ['HT_TRENDLINE', 'ht-trendline', 'ht'],
  ['KAMA', 'kama', 'kama'],
  ['LINEARREG', 'linreg', 'lsma'],
  ['LINEARREG_INTERCEPT', 'intercept', 'lri'],
  ['LINEARREG_SLOPE', 'slope', 'slope'],
  ['MA', 'ma', 'ma3', { period3: 30 }],
  ['MACD', 'macd', 'dif dea hist'],
  ['MFI', 'mfi', 'mfi'],
  ['MIDPOINT', 'midpoint', 'mid'],
  ['MIDPRICE', 'ichimoku', 'fast', { fast: 14 }],
  ['MINUS_DI', 'adx', 'mdi'],
  ['MINUS_DM', 'dm', 'mdm'],
  ['MOM', 'mom', 'mtm'],
  ['NATR', 'natr', 'natr'],
  ['PLUS_DI', 'adx', 'pdi'],
  ['PLUS_DM', 'dm', 'pdm'],
  ['PPO', 'ppo', 'ppo'],
  ['ROC', 'roc', 'roc'],
  ['RSI', 'rsi', 'rsi'],
  ['SAR', 'sar', 'sar'],
  ['SMA', 'sma', 'sma'],
  ['STDDEV', 'stddev', 'sd'],
  ['STOCH', 'stoch', 'k d'],
  ['STOCHF', 'stoch', 'k d', { smooth: 1 }],
  ['STOCHRSI', 'stochrsi', 'k d'],
  ['T3', 't3', 't3'],
  ['TEMA', 'tema', 'tema'],
  ['TRANGE', 'tr', 'tr'],
  ['TRIMA', 'trima', 'trima'],
  ['TRIX', 'trix', 'trix'],
  ['TSF', 'linreg', 'tsf'],
  ['TYPPRICE', 'typprice', 'tp'],
  ['ULTOSC', 'ultosc', 'uo'],
  ['WILLR', 'willr', 'wr'],
  ['WMA', 'wma', 'wma'],
];

const FORMULAS = [
  ['BETA', 'BETAEX(ROC(L,1),ROC(H,1),5)'],
  ['CMO', '2*RSI(C,14)-100'],
  ['LINEARREG_ANGLE', 'ATAN(SLOPE(C,14))*180/PI'],
  ['MEDPRICE', 'HL2'],
  ['ROCR', 'C/REF(C,10)'],
  ['VAR', 'VARP(C,5)'],
  ['WCLPRICE', '(H+L+2*C)/4'],
];

function agrees(ours, theirs) {
  if (theirs === null) return Number.isNaN(ours);
  return Math.abs(ours - theirs) <= 1e-8 * Math.abs(theirs) + 1e-12;
}

const disagreements = (ours, theirs) =>
  theirs
    .flatMap((value, bar) => (agrees(ours[bar], value) ? [] : [{ bar, ours: ours[bar], theirs: value }]))
    .slice(0, 2);

describe('against TA-Lib, from the same first bar and to eight digits', () => {
  it('covers at least 45 indicators', () => {
    expect(new Set(INDICATORS.map(([, id]) => id)).size).toBeGreaterThanOrEqual(45);
  });

  it.each(INDICATORS)('%s is %s', (name, id, keys, params = {}) => {
    const { plots } = prepareIndicator(id, params).compute({ bars });
    const outputs = Object.values(reference.functions[name].outputs);
    expect(outputs.flatMap((theirs, at) => disagreements(plots[keys.split(' ')[at]], theirs))).toEqual([]);
  });

  it.each(FORMULAS)('%s is %s', (name, formula) => {
    const { ours } = compileFormula(`OURS:${formula}`).compute({ bars });
    expect(disagreements(ours, reference.functions[name].outputs.real)).toEqual([]);
  });
});
