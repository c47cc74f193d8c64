import type { OutcomeStats } from '@tidebell/shared';
import { median } from 'simple-statistics';
import type { Trade } from './trades';

const Z_95 = 1.959964;

export function wilsonInterval(rate: number, samples: number): [low: number, high: number] {
  const pull = Z_95 ** 2 / samples;
  const centre = (rate + pull / 2) / (1 + pull);
  const reach = (Z_95 * Math.sqrt((rate * (1 - rate) + pull / 4) / samples)) / (1 + pull);
  return [Math.max(0, centre - reach), Math.min(1, centre + reach)];
}

/** Student's two-sided 95% bound, by the first terms of its expansion: within 0.01 from ten degrees on. */
export const criticalT = (degrees: number): number => Z_95 + 2.3723 / degrees + 2.8225 / degrees ** 2;

export interface Estimate {
  mean: number;
  standardError: number;
  /** Stretches of time that share no bar. For one stock, each trade is one. */
  periods: number;
}

/**
 * The mean of a figure over trades sorted by entry. Stocks held at the same time move together, so trades that
 * overlap count as one observation.
 */
export function estimateMean<T extends Trade>(trades: readonly T[], figureOf: (trade: T) => number): Estimate {
  let total = 0;
  for (const trade of trades) total += figureOf(trade);
  const mean = total / trades.length;

  let squares = 0;
  let spillover = 0;
  let periods = 0;
  let previousSum = 0;
  let previousEnd = -Infinity;
  for (let next = 0; next < trades.length; periods++) {
    const startsEarly = trades[next].entryTs <= previousEnd;
    let firstExit = Infinity;
    let sum = 0;
    for (; next < trades.length && trades[next].entryTs <= firstExit; next++) {
      sum += figureOf(trades[next]) - mean;
      firstExit = Math.min(firstExit, trades[next].exitTs);
      previousEnd = Math.max(previousEnd, trades[next].exitTs);
    }
    squares += sum * sum;
    if (startsEarly) spillover += sum * previousSum;
    previousSum = sum;
  }
  const variance = ((squares + Math.max(0, 2 * spillover)) * periods) / (periods - 1);
  return { mean, standardError: Math.sqrt(variance) / trades.length, periods };
}

/** The figures of trades sorted by entry. */
export function outcomeStats(trades: readonly Trade[]): OutcomeStats | null {
  if (trades.length === 0) return null;
  const { mean: winRate, standardError, periods } = estimateMean(trades, (trade) => (trade.netReturn > 0 ? 1 : 0));
  const asIndependent = (winRate * (1 - winRate)) / standardError ** 2 || periods;
  const [winRateLow, winRateHigh] = wilsonInterval(winRate, Math.min(trades.length, Math.max(periods, asIndependent)));

  const returns = [];
  let total = 0;
  let worstDrawdown = 0;
  for (const { netReturn, drawdown } of trades) {
    returns.push(netReturn);
    total += netReturn;
    if (drawdown < worstDrawdown) worstDrawdown = drawdown;
  }
  return {
    samples: trades.length,
    winRate,
    winRateLow,
    winRateHigh,
    avgReturn: total / trades.length,
    medianReturn: median(returns),
    worstDrawdown,
  };
}
