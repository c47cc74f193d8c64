import type { Side } from './extremes';
import { isTrue } from './logic';
import { SETTLING_BARS, type Primitive } from './primitive';

/** A series whose whole state is its own last value. */
export const running = (carries: 'state' | 'total', run: Primitive['run']): Primitive => ({
  warmUp: 0,
  memory: SETTLING_BARS,
  readsGaps: true,
  carries,
  run,
});

export const runningSum = running('total', (out, from, to, x) => {
  let total = out[from];
  for (let i = from; i < to; i++) {
    if (!Number.isNaN(x[i])) total = Number.isNaN(total) ? x[i] : total + x[i];
    out[i] = total;
  }
});

export const runningExtreme = (side: Side): Primitive =>
  running('total', (out, from, to, x) => {
    let best = out[from];
    for (let i = from; i < to; i++) {
      if (Number.isNaN(best) || side * x[i] > side * best) best = x[i];
      out[i] = best;
    }
  });

/** The value on the last bar where the test held. */
export const latch: Primitive = {
  ...running('state', (out, from, to, test, x) => {
    let held = out[from];
    for (let i = from; i < to; i++) out[i] = held = isTrue(test[i]) ? x[i] : held;
  }),
  leavesGaps: true,
};

/** 1 from a bar where `up` holds, −1 from one where `down` does, and 0 before either. */
export const toggle = running('state', (out, from, to, up, down) => {
  let side = out[from] || 0;
  for (let i = from; i < to; i++) {
    if (isTrue(down[i])) side = -1;
    else if (isTrue(up[i])) side = 1;
    out[i] = side;
  }
});

export const barsSince: Primitive = {
  ...running('state', (out, from, to, test) => {
    let bars = out[from];
    for (let i = from; i < to; i++) out[i] = bars = isTrue(test[i]) ? 0 : bars + 1;
  }),
  leavesGaps: true,
};

export const streak = running('state', (out, from, to, test) => {
  let bars = out[from] || 0;
  for (let i = from; i < to; i++) out[i] = bars = isTrue(test[i]) ? bars + 1 : 0;
});

/** `bars + 1` on a bar where the test holds, then counting down. The test is not heard for those `bars`. */
export const cooldown = (bars: number): Primitive => ({
  ...running('state', (out, from, to, test) => {
    let left = out[from] || 0;
    for (let i = from; i < to; i++) out[i] = left = left <= 1 && isTrue(test[i]) ? bars + 1 : Math.max(0, left - 1);
  }),
  memory: SETTLING_BARS + bars,
});

/** The stage of a trade: 2 from `enter`, 1 from `reduce` and 0 from `exit`, only ever in that order. */
export const stages = running('state', (out, from, to, enter, reduce, exit) => {
  let stage = out[from] || 0;
  for (let i = from; i < to; i++) {
    if (isTrue(exit[i])) stage = 0;
    else if (stage === 0 && isTrue(enter[i])) stage = 2;
    else if (stage === 2 && isTrue(reduce[i])) stage = 1;
    out[i] = stage;
  }
});
