import type { Primitive } from './primitive';

/** 1 looks for highs and −1 for lows. */
export type Side = 1 | -1;

/** The highest or lowest of the last `period` values, or how many bars ago it was. Of equal values, the latest counts. */
export function movingExtreme(period: number, side: Side, report: 'value' | 'age'): Primitive {
  // A ring of the bars that could still become the extreme, best first.
  const candidates = new Int32Array(2 ** Math.ceil(Math.log2(period + 1)));
  const wrap = candidates.length - 1;
  return {
    warmUp: period - 1,
    cost: 3,
    run(out, [x], from, to) {
      let head = 0;
      let tail = 0;
      for (let i = from; i < to; i++) {
        while (tail > head && side * x[candidates[(tail - 1) & wrap]] <= side * x[i]) tail--;
        candidates[tail++ & wrap] = i;
        if (candidates[head & wrap] <= i - period) head++;
        const best = candidates[head & wrap];
        out[i] = report === 'age' ? i - best : x[best];
      }
    },
  };
}
