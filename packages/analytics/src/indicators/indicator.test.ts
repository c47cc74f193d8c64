import { describe, expect, it } from 'vitest';
import { barsOf, listed } from '../../../../test/support/made-up-bars';
import { compileConditions } from '../conditions';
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

describe('a stock that falls and is then suspended', () => {
  const fall = Array.from({ length: 40 }, (_, bar) => [100 - bar, 100 - bar, 99 - bar, 99 - bar]);
  const rows = [...fall, ...Array(400).fill([60, 60, 60, 60, 0])];

  it.each([
    ['rsi', 0, 50],
    ['mfi', 0, 50],
    ['stoch', 0, 50],
    ['kdj', 0, 50],
    ['willr', -100, -50],
    ['ultosc', 0, 50],
  ])('takes %s from %d to %d without a signal', (id, oversold, middle) => {
    const { plots, signals } = compute(id, rows);
    const values = listed(Object.values(plots)[0]);
    const alerted = rows.flatMap(
      (_, at) => prepareIndicator(id).latest({ bars: barsOf(rows.slice(0, at + 1)) }).signals,
    );
    const condition = compileConditions([{ field: `signal.${id}`, op: 'gt', value: 0, interval: 'day' }]);
    expect([values[39], values.at(-1), signals, alerted]).toEqual([oversold, middle, [], []]);
    expect(condition.history({ bars: () => barsOf(rows) })).not.toContain(1);
  });

  it('leaves oversold when it resumes higher', () => {
    expect(compute('rsi', [...rows.slice(0, 50), 70]).signals).toMatchObject([{ index: 50 }]);
  });
});

it('gives a cross on a price that stands still only if the stock is trading', () => {
  const rise = Array.from({ length: 60 }, (_, bar) => 100 + (bar * bar) / 100);
  const crosses = (volume) =>
    compute('macd', [...rise, 160, ...Array(30).fill([160, 160, 160, 160, volume])]).signals.filter(
      ({ index }) => index > 64,
    );
  expect(crosses(500)).toMatchObject([{ rule: { direction: 'down' } }]);
  expect(crosses(0)).toEqual([]);
});

it('breaks a percent stop that was set many bars ago', () => {
  const bars = barsOf([100, ...Array(600).fill(95), 91.9]);
  expect(prepareIndicator('trailing-stop', [8]).latest({ bars }).signals).toMatchObject([{ kind: 'reversalDown' }]);
});

describe('parameters', () => {
  it('are the same by name, in order or left out', () => {
    const titles = [{}, [12, 26], { SIGNAL: 9 }].map((params) => prepareIndicator('MACD', params).title[0]);
    expect(titles).toEqual(Array(3).fill('MACD(12,26,9)'));
  });

  it.each([[[0]], [[14.5]], [[251]], [[NaN]], [[14, 3]], [{ length: 14 }]])('%j are refused', (params) => {
    expect(() => prepareIndicator('rsi', params)).toThrow(/from 2 to 250|only parameters are: period/);
  });
});
