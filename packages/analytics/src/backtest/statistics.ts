import type { OutcomeStats } from '@tidebell/shared';
import { quickselect } from 'simple-statistics';
import { meanOf } from '../series';
import type { Ledger } from './ledger';

const Z_95 = 1.959964;

function wilsonInterval(rate: number, samples: number): [low: number, high: number] {
  const pull = Z_95 ** 2 / samples;
  const centre = (rate + pull / 2) / (1 + pull);
  const reach = (Z_95 * Math.sqrt((rate * (1 - rate) + pull / 4) / samples)) / (1 + pull);
  return [Math.max(0, centre - reach), Math.min(1, centre + reach)];
}

/** Student's two-sided 95% bound, by the first terms of its expansion: within 0.01 from ten degrees on. */
export const criticalT = (degrees: number): number => Z_95 + 2.3723 / degrees + 2.8225 / degrees ** 2;

interface Estimate {
  mean: number;
  standardError: number;
  /** Stretches of time that share no bar. For one stock, each trade is one. */
  periods: number;
}

function medianOf(column: Float64Array, length: number): number {
  const values = new Array<number>(length);
  for (let row = 0; row < length; row++) values[row] = column[row];
  const middle = length >> 1;
  quickselect(values, middle);
  if (length % 2 === 1) return values[middle];
  let below = values[0];
  for (let row = 1; row < middle; row++) if (values[row] > below) below = values[row];
  return (below + values[middle]) / 2;
}

/**
 * The mean of one of a ledger's columns, its trades being in order of entry. Stocks held at the same time move
 * together, so trades that overlap count as one observation.
 */
export function estimateMean({ entryTs, exitTs, length }: Ledger, column: Float64Array): Estimate {
  const mean = meanOf(column, 0, length - 1);
  let squares = 0;
  let spillover = 0;
  let periods = 0;
  let previousSum = 0;
  let lastExit = -Infinity;
  for (let row = 0; row < length; periods++) {
    const startsEarly = entryTs[row] <= lastExit;
    let firstExit = Infinity;
    let sum = 0;
    for (; row < length && entryTs[row] <= firstExit; row++) {
      sum += column[row] - mean;
      if (exitTs[row] < firstExit) firstExit = exitTs[row];
      if (exitTs[row] > lastExit) lastExit = exitTs[row];
    }
    squares += sum * sum;
    if (startsEarly) spillover += sum * previousSum;
    previousSum = sum;
  }
  const variance = ((squares + Math.max(0, 2 * spillover)) * periods) / (periods - 1);
  return { mean, standardError: Math.sqrt(variance) / length, periods };
}

export function outcomeStats(ledger: Ledger): OutcomeStats | null {
  const { length: samples, netReturn, won, worstDrawdown } = ledger;
  if (samples === 0) return null;
  const { mean: winRate, standardError, periods } = estimateMean(ledger, won);
  const asIndependent = (winRate * (1 - winRate)) / (standardError * standardError) || periods;
  const [winRateLow, winRateHigh] = wilsonInterval(winRate, Math.min(samples, Math.max(periods, asIndependent)));
  return {
    samples,
    winRate,
    winRateLow,
    winRateHigh,
    avgReturn: meanOf(netReturn, 0, samples - 1),
    medianReturn: medianOf(netReturn, samples),
    worstDrawdown,
  };
}
