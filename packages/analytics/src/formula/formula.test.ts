import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import * as stats from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { barsOf, listed } from '../../../../test/support/made-up-bars';
import { sliceBars } from '../bars';
import { compileFormula, createCarry } from '.';

const _ = null;
const valuesOf = (expression, closes, source = {}) =>
  listed(compileFormula(`X:${expression}`).compute({ bars: barsOf(closes), ...source }).x);

describe('functions, on the closes 4, 6, 6, 2, 8', () => {
  it.each([
    ['1+2*3-C/2', [5, 4, 4, 6, 3]],
    ['C>4 AND C<8 OR C=2', [0, 1, 1, 1, 0]],
    ['C>=6 && !(C==8)', [0, 1, 1, 0, 0]],
    ['C<>6', [1, 0, 0, 1, 1]],
    ['12/(C-6)', [-6, 0, 0, -3, 6]],
    ['DIV(12,C-6,DRAWNULL)', [-6, _, _, -3, 6]],
    ['SQRT(C-4)*SQRT(C-4)', [0, 2, 2, _, 4]],
    ['REF(C,2)', [_, _, 4, 6, 6]],
    ['EMA(C,3)*3', [_, _, 16, 11, 17.5]],
    ['SMA(C,4,2)', [4, 5, 5.5, 3.75, 5.875]],
    ['DMA(C,0.5)', [4, 5, 5.5, 3.75, 5.875]],
    ['SUM(C,0)', [4, 10, 16, 18, 26]],
    ['HHV(C,0)', [4, 6, 6, 6, 8]],
    ['HHVBARS(C,3)', [_, _, 0, 1, 0]],
    ['COUNT(C>5,2)', [_, 1, 2, 1, 1]],
    ['EVERY(C>5,2)', [_, 0, 1, 0, 0]],
    ['LAST(C>5,2,1)', [_, _, 0, 1, 0]],
    ['CROSS(C,4)', [_, 1, 0, 0, 1]],
    ['BARSLAST(C=6)', [_, 0, 0, 1, 2]],
    ['BARSLASTCOUNT(C>5)', [0, 1, 2, 0, 1]],
    ['BARSCOUNT(C)', [1, 2, 3, 4, 5]],
    ['FILTER(C>0,2)', [1, 0, 0, 1, 0]],
    ['VALUEWHEN(C<5,C)', [4, 4, 4, 2, 2]],
    ['REF(C,BARSLAST(C<5))', [4, 4, 4, 2, 2]],
    ['SUM(C,BARSLAST(C<5)+1)', [4, 10, 16, 2, 10]],
    ['REF(C,BARSLAST(CROSS(C,5))+1)', [_, 4, 4, 4, 2]],
    ['REF(C,C-7)', [_, _, _, _, 2]],
    ['MA(IF(C=2,DRAWNULL,C),2)', [_, 5, 6, _, _]],
    ['NOT(IF(C=2,DRAWNULL,C)>5)', [1, 0, 0, _, 0]],
    ['TRAIL(C,C-1,C+1)', [3, 5, 5, -3, 7]],
  ])('%s', (expression, expected) => {
    const closes = [4, 6, 6, 2, 8];
    expect(valuesOf(expression, closes)).toEqual(expected);
    const formula = compileFormula(`X:${expression}`);
    expect(listed(closes.map((_close, at) => formula.latest({ bars: barsOf(closes.slice(0, at + 1)) }).x))).toEqual(
      expected,
    );
  });
});

describe('sliding windows', () => {
  it.each([
    ['SUM', stats.sum],
    ['HHV', stats.max],
    ['LLV', stats.min],
    ['STDP', stats.standardDeviation],
    ['MEDIAN', stats.median],
  ])('%s equals the same figure taken afresh from each window', (name, direct) => {
    const value = fc.oneof(
      fc.constantFrom(0, 0.31),
      fc.integer({ min: -1e5, max: 1e5 }).map((n) => n / 1000),
    );
    const property = fc.property(
      fc.array(value, { maxLength: 600, size: 'max' }),
      fc.integer({ min: 1, max: 12 }),
      (closes, period) => {
        const ours = valuesOf(`${name}(C,${period})`, closes);
        return ours.every((x, at) =>
          at < period - 1 ? x === null : Math.abs(x - direct(closes.slice(at + 1 - period, at + 1))) < 1e-7,
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('takes values that cancel for zero', () => {
    expect(valuesOf('SUM(C,3)>0', [0.1, 0.2, -0.3]).at(-1)).toBe(0);
  });

  it('leaves no trace of huge values in a window of zeros', () => {
    expect(valuesOf('SUM(C,3)>0', [1e12 + 0.1, 0.7, 1e9 / 3, 0, 0, 0]).at(-1)).toBe(0);
  });
});

describe('the index', () => {
  const closes = [1, 1, 1, 1, 1, 1, 1, 1];

  it('is matched by time, lasts through a short hole, and then has no value', () => {
    const benchmark = sliceBars(barsOf([10, 20, 30]), 1);
    expect(valuesOf('INDEXC', closes, { benchmark })).toEqual([_, 20, 30, 30, 30, 30, _, _]);
  });

  it('has no value for a security without one', () => {
    expect(new Set(valuesOf('MA(C/INDEXC,2)', closes))).toEqual(new Set([null]));
  });
});

it('carries a total and a state through a window that no longer holds their causes', () => {
  const formula = compileFormula('TOTAL:SUM(C,0); SINCE:BARSLAST(C=9)');
  const history = barsOf([9, ...Array(999).fill(1)]);
  const carry = createCarry();
  let latest;
  for (let end = 100; end <= history.length; end += 50) {
    latest = formula.latest({ bars: sliceBars(history, Math.max(0, end - formula.window), end), carry });
  }
  expect(latest).toEqual({ total: 1008, since: 999 });
});

it('never writes into the bars that it is given', () => {
  const bars = barsOf([1, 2, 3]);
  expect(listed(compileFormula('X:SKIP(C,2)').compute({ bars }).x)).toEqual([_, _, 3]);
  expect(listed(bars.close)).toEqual([1, 2, 3]);
});

it('holds on to no history once another formula has run', async () => {
  setFlagsFromString('--expose-gc');
  const kept = compileFormula('X:MA(C,2); Y:C');
  function lend() {
    const bars = barsOf([1, 2, 3]);
    kept.compute({ bars });
    return new WeakRef(bars.close);
  }
  const closes = lend();
  valuesOf('MA(C,2)', [4, 5]);
  await setImmediate();
  runInNewContext('gc()');
  expect([closes.deref(), kept.latest({ bars: barsOf([4, 6]) })]).toEqual([undefined, { x: 5, y: 6 }]);
});
