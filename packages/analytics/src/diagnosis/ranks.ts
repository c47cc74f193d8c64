/**
 * Only a factor's order across the market matters, so each value is kept as a 16-bit key that sorts as it does and
 * holds three significant digits. A whole market's history then fits in memory and is ranked without comparisons,
 * and the rounding noise of a later price adjustment cannot reorder equal values.
 */
const NO_KEY = 0;

const ZERO_KEY = 0x8000;
const DROPPED_BITS = 13;
/** Sizes run from 2⁻¹⁵ to 2¹⁷. */
const SMALLEST = (127 - 15) << 10;

const float = new Float32Array(1);
const bits = new Int32Array(float.buffer);

export function keyOf(value: number): number {
  if (Number.isNaN(value)) return NO_KEY;
  float[0] = Math.abs(value);
  const rounded = (bits[0] + (1 << (DROPPED_BITS - 1))) >>> DROPPED_BITS;
  const size = Math.min(ZERO_KEY - 1, Math.max(0, rounded - SMALLEST));
  return value < 0 ? ZERO_KEY - size : ZERO_KEY + size;
}

export function valueOf(key: number): number {
  if (key === NO_KEY) return NaN;
  bits[0] = (Math.abs(key - ZERO_KEY) + SMALLEST) << DROPPED_BITS;
  return Math.sign(key - ZERO_KEY) * float[0];
}

/** A rank among fewer would say nothing. */
const FEWEST_PEERS = 5;

const starts = new Int32Array(257);
let order = new Int32Array(0);
let halfSorted = new Int32Array(0);

function sortByByte(keys: Uint16Array, shift: number, from: Int32Array, to: Int32Array, count: number): void {
  starts.fill(0);
  for (let place = 0; place < count; place++) starts[((keys[from[place]] >> shift) & 255) + 1]++;
  for (let byte = 1; byte < 256; byte++) starts[byte] += starts[byte - 1];
  for (let place = 0; place < count; place++) to[starts[(keys[from[place]] >> shift) & 255]++] = from[place];
}

/**
 * Where each key stands among the first `peers` of them, from −0.5 to 0.5. Equal keys share a rank, and a missing
 * one gives NaN.
 */
export function rankKeys(keys: Uint16Array, peers: number, ranks: Float64Array = new Float64Array(keys.length)) {
  ranks.fill(NaN);
  if (order.length < keys.length) [order, halfSorted] = [new Int32Array(keys.length), new Int32Array(keys.length)];
  let count = 0;
  let counted = 0;
  for (let row = 0; row < keys.length; row++) {
    if (keys[row] === NO_KEY) continue;
    order[count++] = row;
    if (row < peers) counted++;
  }
  if (counted < FEWEST_PEERS) return ranks;

  const sorted = order;
  sortByByte(keys, 0, sorted, halfSorted, count);
  sortByByte(keys, 8, halfSorted, sorted, count);
  for (let first = 0, below = 0; first < count;) {
    const key = keys[sorted[first]];
    let end = first;
    let equal = 0;
    for (; end < count && keys[sorted[end]] === key; end++) if (sorted[end] < peers) equal++;
    const rank = (below + equal / 2) / counted - 0.5;
    for (; first < end; first++) ranks[sorted[first]] = rank;
    below += equal;
  }
  return ranks;
}

export function rankValues(values: ArrayLike<number>, peers = values.length): Float64Array {
  const keys = new Uint16Array(values.length);
  for (let row = 0; row < keys.length; row++) keys[row] = keyOf(values[row]);
  return rankKeys(keys, peers);
}

/** A rank on the scale of 0 to 100. */
export const pointsOf = (rank: number): number => Math.round(100 * (rank + 0.5));
