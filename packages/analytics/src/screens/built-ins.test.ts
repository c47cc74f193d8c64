import { describe, expect, test } from 'vitest';
import { barsOf, DAY } from '../../../../test/support/made-up-bars';
import { BUILT_INS, findHits, isLiquid } from '.';

const times = (count, row) => Array.from({ length: count }, () => row);
const steps = (count, from, by) => Array.from({ length: count }, (_, day) => from + day * by);
const traded = (price, volume) => [price, price, price, price, volume];
const stock = (...rows) => ({ bars: barsOf(rows) });
const reasonOf = (modelId, candidate) => findHits(candidate).find((hit) => hit.modelId === modelId)?.reason;

/** From 100 to 130 in 60 days, with this volume on the last `days` and 1,000 before. */
const climb = (days, volume) =>
  stock(...steps(61, 100, 0.5).map((price, day) => traded(price, day > 60 - days ? volume : 1000)));

const outperformer = (indexNow, closes = steps(61, 100, 1)) => ({
  ...stock(...closes),
  index: barsOf([...times(41, 700), ...times(20, indexNow)]),
});

/** Twenty changes of ±1%, whose sample deviation is √(20/19) = 1.026, and then this one. */
function afterCalm(percent) {
  const closes = [100];
  for (const change of [...times(10, [1, -1]).flat(), percent]) closes.push(closes.at(-1) * (1 + change / 100));
  return stock(...closes);
}

const certificate = (side, callPrice, today, price = 0.05) => ({
  ...stock(...times(6, price)),
  cbbc: {
    terms: { underlying: '0700.HK', side, callPrice, strike: callPrice, ratio: 100, expiry: '2030-01-01' },
    underlying: barsOf([...times(5, 100), today]),
  },
});

const seesaw = (upVolume) =>
  stock(
    100,
    ...times(10, [
      [100, 101, 100, 101, upVolume],
      [101, 101, 99, 100, 1000],
    ]).flat(),
  );

// Each model's case is made twice: with a figure that just passes, and with one that just fails.
const CASES = {
  outperformer: [outperformer, 799, 800, '+14.29% in 20 days against +14.14% for the index, with MA20 and MA60 rising'],
  'unusual-volume': [
    (volume) => stock(...times(20, 10), traded(10, volume)),
    3010,
    3000,
    'Volume 3.01K against a usual 1K, 3.01× as much',
  ],
  'unusual-price': [afterCalm, -3.1, -3.05, 'Moved -3.10% against a usual ±1.03%'],
  'oversold-rebound': [
    (close) => stock(...steps(20, 100, -1), close),
    81.1,
    81,
    'RSI fell to 0, then it closed at 81.1, above the previous high of 81',
  ],
  cbbc: [
    (call) => certificate('bull', call, 102),
    98.9,
    99,
    '0700.HK moved +2.00%, 3.04% from the call price of 98.9, gearing 20.4×',
  ],
  'bottom-support': [
    (low) => stock(50, ...times(99, 60), ...times(19, low), 53.9),
    49,
    48.9,
    'Held at 49 near its earlier low of 50, and is up 10% since',
  ],
  'volume-price-rise': [(volume) => climb(20, volume), 1101, 1100, 'Up 30% in 60 days, with average volume up 10.1%'],
  accumulation: [seesaw, 1250, 1200, 'Only 0.00% in 20 days, yet 55.56% of the volume came on rising days'],
  'breakout-ready': [
    (close) => stock(100, ...times(59, 95), close),
    97,
    96.9,
    '3% under its 60-day high of 100, after 10 days within 2.11%',
  ],
  'major-player': [
    (volume) => climb(10, volume),
    880,
    890,
    'Inferred from price and volume: up 30% in 60 days, above MA20 on 30 of 30 days, on 89.8% of its usual volume',
  ],
  breakout: [
    (volume) => stock(...times(20, 100), [100, 102, 100, 102, volume]),
    1510,
    1500,
    'Closed at 102, above its 20-day high of 100, on 1.51× its usual volume',
  ],
  'bottom-fishing': [
    (low) => stock(...times(58, 100), low, [86, 86.7, 86, 86.7]),
    85,
    85.1,
    'Fell 15% to a 60-day low of 85, then rose 2%',
  ],
} as const;

describe.each(BUILT_INS.flatMap(({ models }) => models.map(({ id }) => id)))('%s', (id) => {
  const [make, passing, failing, english] = CASES[id];

  test('picks a stock that just meets its rule, and gives the same figures in both languages', () => {
    const [en, zh] = reasonOf(id, make(passing));
    expect(en).toBe(english);
    expect(zh).toMatch(/^[^{}]*\p{Script=Han}[^{}]*$/u);
    for (const figure of en.match(/\d+\.\d+/g) ?? []) expect(zh).toContain(figure);
  });

  test('passes over a near miss', () => {
    expect(reasonOf(id, make(failing))).toBeUndefined();
  });
});

describe('the dual trend', () => {
  test.each([
    ['MA60 is level', steps(61, 100, 1).with(0, 160)],
    ['the close is below MA20', steps(61, 100, 1).with(60, 145)],
    ['it has only 60 days', steps(60, 100, 1)],
  ])('misses when %s', (_, closes) => {
    expect(reasonOf('outperformer', outperformer(700, closes))).toBeUndefined();
  });

  test.each([40, 60])('misses when the index has no bar on day %i, though it has one nearby', (day) => {
    const candidate = outperformer(700);
    candidate.index.ts[day] -= DAY / 2;
    expect(reasonOf('outperformer', candidate)).toBeUndefined();
  });
});

test('a rebound counts for five days after RSI was last below 30', () => {
  // The jump to 91 lifts RSI from 0 to 43.
  const after = (days) => stock(...steps(20, 100, -1), ...times(days - 1, 91), 91.1);
  expect(reasonOf('oversold-rebound', after(5))).toBeDefined();
  expect(reasonOf('oversold-rebound', after(6))).toBeUndefined();
});

test.each([
  ['a bear on a falling underlying', certificate('bear', 110, 98), true],
  ['a bear on a rising one', certificate('bear', 110, 102), false],
  ['a bull whose call price was touched during the day', certificate('bull', 95, [100, 102, 95, 102]), false],
  ['a bull geared under 3×', certificate('bull', 95, 102, 0.35), false],
])('%s', (_, candidate, picked) => {
  expect(findHits(candidate).map(({ modelId }) => modelId)).toEqual(picked ? ['cbbc'] : []);
});

test('flat prices and new listings are picked by nothing', () => {
  expect(findHits(stock(...times(130, 0.25)))).toEqual([]);
  expect(findHits(stock(1, traded(5, 1e9)))).toEqual([]);
});

test('a first trade after 20 idle days is unusual, with no multiple of zero in its reason', () => {
  const [en] = reasonOf('unusual-volume', stock(...times(20, traded(1, 0)), traded(1, 500)));
  expect(en).toBe('Volume 500 against a usual 0');
});

test('the turnover floor goes by the last 20 days', () => {
  const days = (volume) => barsOf([traded(10, 1e9), ...times(20, traded(10, volume))]);
  expect([100_000, 99_999].map((volume) => isLiquid('HK', days(volume)))).toEqual([true, false]);
});

test('a new listing can rebound from its very first RSI value', () => {
  expect(reasonOf('oversold-rebound', stock(...steps(15, 100, -1), 87))).toBeDefined();
});
