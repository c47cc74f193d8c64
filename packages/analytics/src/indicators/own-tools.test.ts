import { describe, expect, it } from 'vitest';
import { barsOf, listed, randomWalk } from '../../../../test/support/made-up-bars';
import { prepareIndicator } from '.';

const bars = randomWalk(3000, 11);
const compute = (id, params?, source = { bars }) => prepareIndicator(id, params).compute(source);
const kindsOf = ({ signals }) => signals.map(({ rule }) => `${rule.kind} `).join('');

describe('the Trading King main line', () => {
  const king = compute('trading-king');
  const { score, ...rows } = compute('six-dimension').plots;

  it('enters, reduces at most once, and exits, in that order', () => {
    expect(kindsOf(king)).toMatch(/^(buy (reduce )?sell ){20,}(buy (reduce )?)?$/);
  });

  it('agrees with the six dimensions at every signal', () => {
    for (const { index, rule } of king.signals) {
      if (rule.kind === 'buy') expect(score[index]).toBeGreaterThanOrEqual(4);
      if (rule.kind === 'reduce') expect(score[index]).toBeLessThanOrEqual(1);
      if (rule.kind === 'sell') expect(score[index] <= -3 || bars.close[index] < king.plots.stop[index - 1]).toBe(true);
    }
  });

  it('keeps its stop under the close, and never lowers it within a trade', () => {
    const { stop } = king.plots;
    expect(stop.filter(Number.isFinite).length).toBeGreaterThan(500);
    expect(stop.findIndex((level, at) => level > bars.close[at] || level < stop[at - 1])).toBe(-1);
  });

  it('has six readings of −1, 0 or 1 that add up to the score', () => {
    const readings = Object.values(rows).map((row) => listed(row.subarray(100)));
    expect(readings.map((row) => new Set(row))).toEqual(Array(6).fill(new Set([-1, 0, 1])));
    expect(listed(score.subarray(100))).toEqual(readings.reduce((sum, row) => sum.map((value, at) => value + row[at])));
  });
});

describe('the three-channel band', () => {
  it('is EMA20 with one and two ATR14 on each side', () => {
    const [ema, atr] = [compute('ema', [20]).plots.ema.at(-1), compute('atr').plots.atr.at(-1)];
    const { top, upper, mid, lower, bottom } = compute('three-channel').plots;
    expect(listed([top, upper, mid, lower, bottom].map((band) => (band.at(-1) - ema) / atr))).toEqual([
      2, 1, 0, -1, -2,
    ]);
  });

  it('marks a low and a high only once the price has turned', () => {
    const calm = Array(40).fill(100);
    const rows = [...calm, 97, 94, 93, 96.5, ...calm, 103, 106, 107, 103.5].map((close) => [
      close,
      close + 1,
      close - 1,
      close,
    ]);
    const { signals } = compute('three-channel', {}, { bars: barsOf(rows) });
    expect(signals).toMatchObject([
      { index: 43, rule: { kind: 'buy' } },
      { index: 87, rule: { kind: 'sell' } },
    ]);
  });
});

it('alternates buy and sell on the two-colour line', () => {
  expect(kindsOf(compute('two-colour'))).toMatch(/^(sell )?(buy sell ){20,}(buy )?$/);
});

describe.each([
  ['accumulation', 1],
  ['distribution', -1],
])('%s', (id, side) => {
  /** A long move, then a level stretch in which the heavy bars close at one end of their range. */
  function scoreAfter(move, heavyEnd) {
    const trend = Array.from({ length: 90 }, (_, bar) => 100 + move * (bar - 90) * 0.5);
    const level = Array.from({ length: 20 }, (_, bar) =>
      bar % 2 ? [100, 101, 99, 100 + heavyEnd, 2500] : [100, 101, 99, 100, 500],
    );
    return compute(id, {}, { bars: barsOf([...trend, ...level]) }).plots.score.at(-1);
  }

  it('needs both the right end of the range and the right side of the volume', () => {
    expect(scoreAfter(-side, side)).toBeGreaterThan(90);
    expect([scoreAfter(side, side), scoreAfter(-side, -side)]).toEqual([0, 0]);
  });
});
