import { conditionFieldSchema } from '@tidebell/shared';
import { describe, expect, it } from 'vitest';
import { barsOf, DAY, randomWalk } from '../../../../test/support/made-up-bars';
import { sliceBars } from '../bars';
import { prepareIndicator } from '../indicators';
import { compileConditions, listFields } from '.';

const HOUR = DAY / 24;
const rule = (field, op, value, more = {}) => ({ field, op, value, interval: 'day', ...more });
const sourceOf = (rows, more = {}) => ({ bars: () => barsOf(rows), ...more });
const historyOf = (condition, source) => [...compileConditions([condition].flat()).history(source)];
const walk = randomWalk(500, 1);
const walkSource = (length = walk.length) => ({ bars: () => sliceBars(walk, 0, length) });

describe('a condition', () => {
  it.each([
    [rule('close', 'gt', 6), [0, 0, 0, 0, 1]],
    [rule('close', 'lt', '6'), [1, 0, 0, 1, 0]],
    [rule('close', 'between', 4, { value2: 6 }), [1, 1, 1, 0, 0]],
    [rule('CLOSE', 'crossUp', 'ma2'), [0, 0, 0, 0, 1]],
    [rule('Close', 'crossDown', 'MA(2)'), [0, 0, 0, 1, 0]],
    [rule('close', 'gt', 'high3'), [0, 0, 0, 0, 1]],
    [rule('close', 'between', 'low2', { value2: 'high2' }), [0, 0, 1, 0, 0]],
    [rule('change2', 'between', 50, { value2: 50 }), [0, 0, 1, 0, 0]],
    [rule('changePct', 'lt', 0), [0, 0, 0, 1, 0]],
  ])('%j on the closes 4, 6, 6, 2, 8', (condition, expected) => {
    expect(historyOf(condition, sourceOf([4, 6, 6, 2, 8]))).toEqual(expected);
  });

  it('crosses once when the price gaps over the line', () => {
    expect(historyOf(rule('close', 'crossUp', 20), sourceOf([19.5, [21, 21.4, 21, 21.4], 21.6]))).toEqual([0, 1, 0]);
  });

  it('does not take the end of a warm-up for a cross', () => {
    // RSI(2) of these closes is none, none, 65, 75 and 68.
    const source = sourceOf([100, 113, 106, 110, 109.28]);
    expect(compileConditions([rule('rsi2', 'gt', 0)]).explain(source)[0].value).toBeCloseTo(68, 1);
    expect(historyOf(rule('rsi2', 'crossDown', 70), source)).toEqual([0, 0, 0, 0, 1]);
  });

  it('compares as decimals do', () => {
    expect(historyOf(rule('changePct', 'gt', 10), sourceOf([1, 1.1]))).toEqual([0, 0]);
    expect(historyOf(rule('close', 'crossUp', 'MA3'), sourceOf([0.7, 0.3, ...Array(30).fill(0.1)]))).not.toContain(1);
  });

  it('measures volume against the 20 bars before, and has no ratio to none', () => {
    const ratioAfter = (usual) => {
      const source = sourceOf([...Array(20).fill([1, 1, 1, 1, usual]), [1, 1, 1, 1, 350]]);
      return compileConditions([rule('volumeRatio', 'lt', 9)]).explain(source)[0];
    };
    expect([ratioAfter(100), ratioAfter(0)]).toMatchObject([{ value: 3.5 }, { value: null, met: false }]);
  });

  it("marks an indicator's signal on the bars where its chart does", () => {
    const marked = prepareIndicator('macd', [5, 35, 5])
      .findSignals({ bars: walk })
      .filter((hit) => hit.rule.direction === 'up');
    const hits = historyOf(rule('signal.MACD(5, 35, 5).up', 'gt', 0), walkSource());
    expect(marked.length).toBeGreaterThan(10);
    expect(hits.flatMap((hit, index) => (hit ? index : []))).toEqual(marked.map(({ index }) => index));
  });

  it('matches at the latest bar exactly where its history does', () => {
    const set = compileConditions([
      rule('kdj.j', 'crossUp', 'kdj.d'),
      rule('rsi', 'lt', 60),
      rule('obv', 'lt', 'obv.signal'),
    ]);
    const day = Array.from(walk.ts, (_, index) => Number(set.matches(walkSource(index + 1))));
    expect(day).toContain(1);
    expect(day).toEqual([...set.history(walkSource())]);
  });

  it('reads as a phrase, with and without its values', () => {
    const set = compileConditions([
      rule('close', 'crossUp', 'MA2'),
      rule('volume', 'between', 2e4, { value2: 3e8, interval: '5m' }),
    ]);
    expect(set.phrases).toEqual([
      ['Close crosses above MA2 (daily)', '收市價升穿 MA2（日線）'],
      ['Volume is between 20K and 300M (5-minute)', '成交量介乎 2萬至 3億（5分鐘）'],
    ]);
    const [crossing] = set.explain(sourceOf([0.014, 0.012, 0.013]));
    expect(crossing).toMatchObject({ met: true, value: 0.013, against: expect.closeTo(0.0125, 9), against2: null });
    expect(crossing.text).toEqual([
      'Close 0.013 crosses above MA2 0.0125 (daily)',
      '收市價 0.013 升穿 MA2 0.0125（日線）',
    ]);
  });

  it.each([
    [rule('closing', 'gt', 1), 'field', /no field called closing/],
    [rule('constructor', 'gt', 1), 'field', /no field called/],
    [rule('signal.atr.up', 'gt', 0), 'field', /no field called/],
    [rule('close', 'gt', 'MA5000'), 'value', /from 1 to 1000/],
    [rule('rsi(1.5)', 'gt', 1), 'field', /Period must be a whole number from 2 to 250/],
    [rule('close', 'between', 1), 'value2', /second value/],
    [rule('close', 'gt', 'eps', { interval: '5m' }), 'interval', /daily or weekly/],
  ])('%j is refused', (condition, part, cause) => {
    const mistake = { code: 'VALIDATION_FAILED', path: `conditions.1.${part}`, message: expect.stringMatching(cause) };
    expect(() => compileConditions([rule('close', 'gt', 1), condition])).toThrow(expect.objectContaining(mistake));
  });

  it('is premium if either side is', () => {
    const conditions = [
      rule('close', 'gt', 'boll.upper'),
      rule('close', 'gt', 'Trading_King.stop'),
      rule('signal.six-dimension', 'gt', 0),
    ];
    expect(conditions.map((condition) => compileConditions([condition]).premium)).toEqual([false, true, true]);
  });
});

describe('mixed periods', () => {
  // Three days of two bars each. Only the second day closes above 10.
  const bars = { day: barsOf([9, 11, 9]), '60m': barsOf([9, 9, 9, 11, 11, 9], { step: 12 * HOUR }) };
  const conditions = [rule('close', 'gt', 10), rule('close', 'gt', 0, { interval: '60m' })];

  it("see a day's close from the bar that ends with it, and never before", () => {
    const closeTime = (interval, ts) => ts + (interval === 'day' ? DAY : 12 * HOUR);
    expect(historyOf(conditions, { bars: (interval) => bars[interval], closeTime })).toEqual([0, 0, 0, 1, 1, 0]);
  });

  it('wait for the next day where closing times are not known', () => {
    expect(historyOf(conditions, { bars: (interval) => bars[interval] })).toEqual([0, 0, 0, 0, 1, 1]);
  });

  it('never match without the bars of one period', () => {
    const source = { bars: (interval) => (interval === 'day' ? undefined : bars[interval]) };
    expect([compileConditions(conditions).matches(source), historyOf(conditions, source).includes(1)]).toEqual([
      false,
      false,
    ]);
  });
});

describe('fundamentals', () => {
  const fundamentals = [
    { symbol: 'A', publishedAt: '2020-01-02', pe: 8 },
    { symbol: 'A', publishedAt: '2020-01-04', pe: 30 },
    { symbol: 'A', publishedAt: '2020-03-20', pe: 9 },
  ];

  it.each(['+08:00', '-05:00'])('count from their publication date, at an exchange on %s', (offset) => {
    const days = barsOf([1, 1, 1, 1, 1], { start: Date.parse(`2020-01-01T00:00:00${offset}`) });
    expect(historyOf(rule('pe', 'lt', 10), { bars: () => days, fundamentals })).toEqual([0, 1, 1, 0, 0]);
  });

  it('are the newest ones for the present, and never match when missing', () => {
    const source = sourceOf([1, 1], { fundamentals });
    const readings = compileConditions([rule('PE', 'lt', 10), rule('roe', 'lt', 10), rule('roe', 'gt', 10)]).explain(
      source,
    );
    expect(readings).toMatchObject([{ met: true, value: 9 }, { met: false, value: null }, { met: false }]);
    expect(readings[1].text).toEqual(['Return on equity has no data', '股本回報率沒有數據']);
  });
});

it('offers only fields that give a value, each under a name of its own', () => {
  const fields = listFields('zh-Hant').map((field) => conditionFieldSchema.parse(field));
  const source = { ...walkSource(), benchmark: () => randomWalk(500, 2) };
  const isEmpty = ({ id }) =>
    !compileConditions([rule(id, 'gt', -1e18)])
      .history(source)
      .includes(1);
  expect(fields.filter(({ group }) => group !== 'fundamental').filter(isEmpty)).toEqual([]);
  const names = fields.map(({ name }) => name);
  expect(names.filter((name, index) => names.indexOf(name) < index)).toEqual([]);
});
