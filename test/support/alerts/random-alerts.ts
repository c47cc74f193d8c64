import { lineOf } from './checker/lines';
import { above, below, moves, turns, when } from './investor';

const PERIODS = ['1m', '5m', '15m', '60m', 'day', 'week'];
const DIRECTIONS = ['up', 'down', 'either'];

/** The indicators that the checker can work out by itself. */
const CHECKED_INDICATORS = [
  ['sma', { period: 10 }],
  ['sma', { period: 60 }],
  ['ema', { period: 20 }],
  ['rsi', { period: 6 }],
  ['rsi', { period: 14 }],
  ['macd', { fast: 12, slow: 26, signal: 9 }],
  ['macd', { fast: 5, slow: 35, signal: 5 }],
  ['boll', { period: 20, width: 2 }],
  ['kdj', { period: 9 }],
  ['obv', { signal: 30 }],
];

export const pickWith = (random) => (options) => options[Math.floor(random() * options.length)];

/** A draft of any kind. Its levels are prices that really traded, so that equality comes up often. */
export function randomDraft(random, { symbol, minutes, candles }) {
  const pick = pickWith(random);
  const price = () => pick(minutes)[pick(['high', 'low', 'close'])];
  const levelRepeat = { repeat: pick(['once', 'daily']) };
  const signalRepeat = { repeat: pick(['once', 'daily', 'everySignal']) };
  const direction = pick(DIRECTIONS);

  function condition() {
    const interval = pick(PERIODS);
    const op = pick(['gt', 'lt', 'crossUp', 'crossDown']);
    const [low, high] = [price(), price()].sort((a, b) => a - b);
    const choices = [
      { field: 'close', op, value: pick([low, 'MA20', 'high20']) },
      { field: 'close', op: 'between', value: low, value2: high },
      { field: 'rsi', op, value: pick([30, 45, 70]) },
      { field: 'change5', op, value: pick([-1, 0.5, 2]) },
      { field: 'volumeRatio', op: 'gt', value: pick([1.5, 3]) },
      { field: 'obv', op, value: pick(lineOf(candles[interval], 'obv').slice(-50)) },
    ];
    return { ...pick(choices), interval };
  }

  const [indicatorId, params] = pick(CHECKED_INDICATORS);
  return pick([
    () => above(symbol, price(), levelRepeat),
    () => below(symbol, price(), levelRepeat),
    () => moves(symbol, pick([0.1, 0.5, 1, 2, 2.5, 5, 8]), { ...levelRepeat, direction }),
    () => turns(symbol, indicatorId, pick(PERIODS), { ...signalRepeat, direction, params }),
    () => when(symbol, Array.from({ length: pick([1, 1, 2, 2, 3]) }, condition), signalRepeat),
  ])();
}

/** A draft on any indicator of the catalogue, for which the chart's markers are the only reference. */
export function catalogueDraft(random, { symbol }, { id, signals }) {
  const pick = pickWith(random);
  return turns(symbol, id, pick(PERIODS), {
    repeat: 'everySignal',
    direction: pick(['either', pick(signals).direction]),
  });
}
