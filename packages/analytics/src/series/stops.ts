import { difference, SETTLING_BARS, type Primitive } from './primitive';
import { running } from './running';

// A stop is positive while it trails below a rise, and negative while it trails above a fall.

/** The sign holds the side, so a floor that a wild range has pushed under zero is kept just above it. */
const aboveZero = (floor: number) => Math.max(floor, Number.EPSILON);

/** Ratchets up along `floor` until the price closes under it, then down along `ceiling` until it closes over that. */
export const trailingStop = running('state', (out, from, to, price, floor, ceiling) => {
  let stop = out[from];
  for (let i = from; i < to; i++) {
    const below = aboveZero(floor[i]);
    if (stop > 0) stop = difference(price[i], stop) < 0 ? -ceiling[i] : Math.max(stop, below);
    else stop = difference(price[i], -stop) <= 0 ? Math.max(stop, -ceiling[i]) : below;
    out[i] = stop;
  }
});

/** The same, but the band that is not in force ratchets too, so a new stop can set out nearer than its bar's own band. */
export const superTrend: Primitive = {
  warmUp: 0,
  memory: SETTLING_BARS,
  cost: 2,
  run(out, from, to, price, floor, ceiling) {
    let [below, above, rising] = [-Infinity, Infinity, true];
    for (let i = from; i < to; i++) {
      below = Math.max(below, aboveZero(floor[i]));
      above = Math.min(above, ceiling[i]);
      const [isUnder, isOver] = [difference(price[i], below) < 0, difference(price[i], above) > 0];
      rising = rising ? !isUnder : isOver;
      out[i] = rising ? below : -above;
      if (isUnder) below = -Infinity;
      if (isOver) above = Infinity;
    }
  },
};

/** Wilder's parabolic stop and reverse. It sets out short only if the second bar's larger move is down. */
export const parabolicStop = (step: number, limit: number): Primitive => ({
  warmUp: 1,
  memory: SETTLING_BARS + Math.ceil(2 / Math.min(step, limit)),
  cost: 4,
  run(out, from, to, high, low) {
    // A fall is handled as a rise in negated prices, where the low leads and the high trails.
    let rising = low[from] - low[from + 1] <= Math.max(0, high[from + 1] - high[from]);
    const leading = (i: number) => (rising ? high[i] : -low[i]);
    const trailing = (i: number) => (rising ? low[i] : -high[i]);
    const clearOf = (stop: number, i: number) => Math.min(stop, trailing(i), trailing(Math.max(from + 1, i - 1)));

    const firstSpeed = Math.min(step, limit);
    let speed = firstSpeed;
    let stop = trailing(from);
    let extreme = leading(from + 1);
    for (let i = from + 1; i < to; i++) {
      // A price that has not left its extreme is flat, and would otherwise reverse on every bar.
      if (trailing(i) <= stop && trailing(i) < extreme) {
        rising = !rising;
        stop = clearOf(-extreme, i);
        extreme = leading(i);
        speed = firstSpeed;
      } else if (leading(i) > extreme) {
        extreme = leading(i);
        speed = Math.min(speed + step, limit);
      }
      out[i] = stop;
      stop = clearOf(stop + speed * (extreme - stop), i);
    }
  },
});
