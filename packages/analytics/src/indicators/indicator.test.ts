import { IndicatorsSync } from '@ixjb94/indicators';
import * as stats from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { barsOf, listed, randomWalk } from '../../../../test/support/made-up-bars';
import { prepareIndicator } from '.';

const compute = (id, rows, params?) => prepareIndicator(id, params).compute({ bars: barsOf(rows) });
const highLowClose = ([high, low, close]) => [close, high, low, close];

describe('known answers', () => {
  it('marks a swing low on the bar that confirms it, not on the low', () => {
    const { signals } = compute('fractals', [9, 8, 6, 7, 8]);
    expect(signals).toMatchObject([{ index: 4, rule: { kind: 'reversalUp' } }]);
  });

  it('reads RSI as 50 on a flat price', () => {
    const { plots, signals } = compute('rsi', Array(30).fill(0.25));
    expect([listed(plots.rsi), signals]).toEqual([[...Array(14).fill(null), ...Array(16).fill(50)], []]);
  });

  it('starts ATR only once it has a whole period of true ranges', () => {
    const rows = [
      [12, 8, 10],
      [11, 10, 11],
      [13, 11, 12],
      [15, 12, 14],
      [14, 9, 10],
    ].map(highLowClose);
    expect(listed(compute('atr', rows, [3]).plots.atr)).toEqual([null, null, null, 2, 3]);
  });

  it('smooths KDJ as TDX does', () => {
    // The two-bar RSV is 90, then 0.
    const { k, d, j } = compute(
      'kdj',
      [
        [20, 10, 15],
        [20, 10, 19],
        [20, 10, 10],
      ].map(highLowClose),
      [2],
    ).plots;
    expect(listed([k[2], d[2], j[2]])).toEqual([60, 80, 20]);
  });
});

describe('against other libraries, at the last bar', () => {
  const bars = randomWalk(900, 1);
  const benchmark = randomWalk(900, 2);
  const [open, high, low, close, volume] = ['open', 'high', 'low', 'close', 'volume'].map((column) => [
    ...bars[column],
  ]);
  const peer = new IndicatorsSync();
  const returnsOf = (closes) => Array.from(closes.slice(-60), (value, at) => 100 * (value / closes.at(at - 61) - 1));
  const [returns, market] = [returnsOf(close), returnsOf(benchmark.close)];
  const fit = stats.linearRegression(market.map((value, at) => [value, returns[at]]));

  it.each([
    ['ao', peer.ao(high, low)],
    ['cmf', peer.cmf(high, low, close, volume, 20)],
    ['cmo', peer.cmo(close, 14)],
    ['cvi', peer.cvi(high, low, 10)],
    ['efi', peer.fi(close, volume, 13)],
    ['fisher', peer.fisher(high, low, 10)[0]],
    ['fosc', peer.fosc(close, 14)],
    ['hma', peer.hma(close, 20)],
    ['mass', peer.mass(high, low, 25)],
    ['nvi', peer.nvi(close, volume).at(-1) / 10],
    ['qstick', peer.qstick(open, close, 8)],
    ['tsi', peer.tsi(close, 25, 13)],
    ['vhf', peer.vhf(close, 28)],
    ['vwma', peer.vwma(close, volume, 20)],
    ['wad', peer.wad(high, low, close)],
    ['zlema', peer.zlema(close, 21)],
    ['beta', fit.m],
    ['alpha', 252 * fit.b],
    ['correl', stats.sampleCorrelation(returns.slice(-30), market.slice(-30))],
    ['sharpe', (Math.sqrt(252) * stats.mean(returns)) / stats.sampleStandardDeviation(returns)],
    ['skew', (stats.sampleSkewness(returns) * 58) / Math.sqrt(60 * 59)],
  ])('%s', (id, theirs) => {
    const [ours] = Object.values(prepareIndicator(id).latest({ bars, benchmark }).values);
    expect(ours / [theirs].flat().at(-1)).toBeCloseTo(1, 6);
  });
});

describe('parameters', () => {
  it('are the same by name, in order or left out', () => {
    const keys = [{}, [12, 26], { SIGNAL: 9 }].map((params) => prepareIndicator('MACD', params).key);
    expect(keys).toEqual(Array(3).fill('macd(12,26,9)'));
  });

  it.each([[[0]], [[14.5]], [[251]], [[NaN]], [[14, 3]], [{ length: 14 }]])('%j are refused', (params) => {
    expect(() => prepareIndicator('rsi', params)).toThrow(/from 2 to 250|only parameters are: period/);
  });
});
