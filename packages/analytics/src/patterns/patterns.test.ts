import { describe, expect, it } from 'vitest';
import { barsOf, randomWalk } from '../../../../test/support/made-up-bars';
import { sliceBars } from '../bars';
import { findPatterns, PATTERNS } from '.';

/** Twenty bars, each two points tall, that end at 100. */
const leadIn = (slope) =>
  Array.from({ length: 20 }, (_, bar) => 100 + slope * (bar - 19)).map((close) => [
    close - slope / 2,
    close + 1,
    close - 1,
    close,
  ]);
const mirrored = (rows) => rows.map(([open, high, low, close]) => [open, low, high, close].map((price) => 200 - price));
const idsAtEnd = (rows) => findPatterns(barsOf(rows), rows.length - 1).map(({ pattern }) => pattern.id);

const LONG_FALL = '100 100.1 96.9 97';

/** A pattern that follows a fall, its mirror image, and its candles as open, high, low and close. */
const EXAMPLES = [
  ['hammer', 'shooting-star', '99.4 100 97 99.9'],
  ['inverted-hammer', 'hanging-man', '99 102 98.9 99.5'],
  ['bullish-marubozu', 'bearish-marubozu', '100 103 100 103'],
  ['bullish-engulfing', 'bearish-engulfing', '100 100.2 98.8 99, 98.8 100.8 98.6 100.6'],
  ['bullish-doji-star', 'bearish-doji-star', `${LONG_FALL}, 96.5 97 96 96.52`],
  ['piercing-line', 'dark-cloud-cover', `${LONG_FALL}, 96.5 99.2 96.4 99`],
  ['bullish-harami', 'bearish-harami', `${LONG_FALL}, 97.8 98.8 97.5 98.5`],
  ['tweezer-bottom', 'tweezer-top', `${LONG_FALL}, 97.1 98.5 96.9 98.3`],
  ['bullish-kicker', 'bearish-kicker', `${LONG_FALL}, 100.5 103.1 100.4 103`],
  ['morning-star', 'evening-star', `${LONG_FALL}, 96.5 96.8 96 96.3, 96.8 99.4 96.7 99.2`],
  ['three-inside-up', 'three-inside-down', `${LONG_FALL}, 97.8 98.8 97.5 98.5, 98.5 100.8 98.4 100.6`],
  ['three-white-soldiers', 'three-black-crows', '100 102.1 99.9 102, 101.5 103.6 101.4 103.5, 103 105.1 102.9 105'],
  [
    'falling-three-methods',
    'rising-three-methods',
    `${LONG_FALL}, 97.2 98 97 97.8, 97.8 98.6 97.6 98.4, 98.4 99.2 98.2 99, 99 99.1 95.9 96`,
  ],
];

describe.each(EXAMPLES)('%s and %s', (id, opposite, text) => {
  const candles = text.split(', ').map((candle) => candle.split(' ').map(Number));

  it('are tagged on their closing candle, and not before', () => {
    const rows = [...leadIn(-1), ...candles];
    expect(idsAtEnd(rows)).toContain(id);
    expect(idsAtEnd(mirrored(rows))).toContain(opposite);
    expect(idsAtEnd(rows.slice(0, -1))).not.toContain(id);
  });

  it('are not tagged after the wrong trend', () => {
    const rows = [...leadIn(1), ...candles];
    expect(idsAtEnd(rows)).not.toContain(id);
    expect(idsAtEnd(mirrored(rows))).not.toContain(opposite);
  });
});

it('tags a long-legged doji after either trend, but not after none', () => {
  const tagged = [1, -1, 0].map((slope) =>
    idsAtEnd([...leadIn(slope), [100, 102, 98, 100.1]]).includes('long-legged-doji'),
  );
  expect(tagged).toEqual([true, true, false]);
});

it('has an example above of every pattern', () => {
  const shown = ['long-legged-doji', ...EXAMPLES.flatMap((example) => example.slice(0, 2))];
  expect(PATTERNS.map(({ id }) => id).sort()).toEqual(shown.sort());
});

it('finds the same patterns in any part of a history, and none on a flat price', () => {
  const bars = randomWalk(2000, 1);
  const expected = findPatterns(bars).filter(({ index }) => index >= 700 && index < 1500);
  expect(expected.length).toBeGreaterThan(20);
  expect(findPatterns(sliceBars(bars, 0, 1500), 700)).toEqual(expected);
  expect(findPatterns(barsOf(Array(60).fill(0.25)))).toEqual([]);
});
