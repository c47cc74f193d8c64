import type { Subject } from '../backtest';
import type { Bars } from '../bars';
import { bandOf, NO_SCORE } from './score-bands';

/** A stock's score on each of its market's days. */
export interface ScoreHistory {
  days: ArrayLike<number>;
  scores: Uint8Array;
}

/** The bars on which a stock's score was in the same band as `score`. */
export function similarDays(
  bars: Bars,
  { days, scores }: ScoreHistory,
  score: number,
): Pick<Subject, 'signals' | 'firstBar'> {
  const signals = [];
  let firstBar = bars.length;
  for (let bar = 0, day = 0; bar < bars.length; bar++) {
    while (days[day] < bars.ts[bar]) day++;
    if (days[day] !== bars.ts[bar] || scores[day] === NO_SCORE) continue;
    firstBar = Math.min(firstBar, bar);
    if (bandOf(scores[day]) === bandOf(score)) signals.push(bar);
  }
  return { signals, firstBar };
}
