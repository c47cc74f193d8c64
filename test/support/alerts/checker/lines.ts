// Textbook formulas over plain arrays. NaN stands for no value.

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
const column = (candles, name) => candles.map((candle) => candle[name]);
const lagged = (values) => [NaN, ...values.slice(0, -1)];
const rolling = (values, n, of) => values.map((_, i) => (i < n - 1 ? NaN : of(values.slice(i - n + 1, i + 1))));

/** Starts from the mean of the first `seed` values. */
function smoothed(values, weight, seed) {
  const means = rolling(values, seed, mean);
  let last = NaN;
  return values.map((value, i) => (last = Number.isNaN(last) ? means[i] : last + weight * (value - last)));
}

const ema = (values, n) => smoothed(values, 2 / (n + 1), n);

function rsi(closes, n) {
  const averageOf = (sign) =>
    smoothed(
      closes.map((close, i) => Math.max(0, sign * (close - closes[i - 1]))),
      1 / n,
      n,
    );
  const [gains, losses] = [averageOf(1), averageOf(-1)];
  return gains.map((gain, i) => (gain + losses[i] === 0 ? 50 : (100 * gain) / (gain + losses[i])));
}

/** As decimals: a price that equals its own average is not above it. */
const exceeds = (a, b) => a - b > 1e-12 * Math.abs(a);
const crosses = (a, b) =>
  a.map((_, i) => exceeds(a[i], b[i]) && !Number.isNaN(a[i - 1] + b[i - 1]) && !exceeds(a[i - 1], b[i - 1]));
const passes = (line, upAt, downAt = upAt) => ({ up: crosses(line, upAt), down: crosses(downAt, line) });
const level = (candles, value) => candles.map(() => value);

/** Each gives, for every candle, whether it signals up and whether it signals down. */
export const SIGNALS = {
  sma: (closes, { period }) => passes(closes, rolling(closes, period, mean)),
  ema: (closes, { period }) => passes(closes, ema(closes, period)),
  rsi: (closes, { period }) => passes(rsi(closes, period), level(closes, 30), level(closes, 70)),
  macd(closes, { fast, slow, signal }) {
    // As in TA-Lib, both averages get their first value on the same bar.
    const quick = ema(
      closes.map((close, i) => (i < slow - fast ? NaN : close)),
      fast,
    );
    const gap = ema(closes, slow).map((value, i) => quick[i] - value);
    return passes(gap, ema(gap, signal));
  },
  boll(closes, { period, width }) {
    const deviation = (values, centre) => Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
    const band = (side) => rolling(closes, period, (some) => mean(some) + side * width * deviation(some, mean(some)));
    return passes(closes, band(-1), band(1));
  },
  kdj(closes, { period }, candles) {
    const highs = rolling(column(candles, 'high'), period, (some) => Math.max(...some));
    const lows = rolling(column(candles, 'low'), period, (some) => Math.min(...some));
    const rsv = closes.map((close, i) =>
      highs[i] === lows[i] ? 50 : (100 * (close - lows[i])) / (highs[i] - lows[i]),
    );
    const k = smoothed(rsv, 1 / 3, 1);
    return passes(k, smoothed(k, 1 / 3, 1));
  },
  obv(_closes, { signal }, candles) {
    const totals = FIELDS.obv(candles);
    return passes(totals, rolling(totals, signal, mean));
  },
};

const FIELDS = {
  close: (candles) => column(candles, 'close'),
  MA20: (candles) => rolling(column(candles, 'close'), 20, mean),
  high20: (candles) => lagged(rolling(column(candles, 'high'), 20, (some) => Math.max(...some))),
  change5: (candles) => rolling(column(candles, 'close'), 6, (some) => (100 * (some[5] - some[0])) / some[0]),
  rsi: (candles) => rsi(column(candles, 'close'), 14),
  volumeRatio: (candles) =>
    lagged(rolling(column(candles, 'volume'), 20, mean)).map((usual, i) => candles[i].volume / usual),
  obv(candles) {
    let total = 0;
    return candles.map(
      ({ close, volume }, i) => (total += volume * (i === 0 ? 1 : Math.sign(close - candles[i - 1].close))),
    );
  },
};

export const lineOf = (candles, operand) =>
  typeof operand === 'string' ? FIELDS[operand](candles) : level(candles, operand);

/** Whether a condition holds on each candle of its own period. */
export function truthOf(candles, { field, op, value, value2 }) {
  const [left, right] = [lineOf(candles, field), lineOf(candles, value)];
  if (op === 'crossUp') return crosses(left, right);
  if (op === 'crossDown') return crosses(right, left);
  if (op === 'between') return left.map((each) => each >= value && each <= value2);
  return left.map((each, i) => (op === 'gt' ? exceeds(each, right[i]) : exceeds(right[i], each)));
}
