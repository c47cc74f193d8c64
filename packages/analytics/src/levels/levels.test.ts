import { expect, it } from 'vitest';
import { barsOf, randomWalk } from '../../../../test/support/made-up-bars';
import { findLevels } from '.';

/** Bars one point apart that run from each turning price to the next. */
function zigzag(turns, volumeAt = (_price) => 1000) {
  const closes = turns.slice(1).flatMap((to, leg) => {
    const from = turns[leg];
    return Array.from({ length: Math.abs(to - from) }, (_, step) => from + Math.sign(to - from) * (step + 1));
  });
  return barsOf(closes.map((close) => [close, close + 0.5, close - 0.5, close, volumeAt(close)]));
}

const levelAt = (levels, price) => levels.find((level) => level.price === price);

it('puts resistance at the tops of a range and support at its bottoms, counting their touches', () => {
  const levels = findLevels(zigzag([100, 110, 90, 110, 90, 110, 100]));
  expect(levelAt(levels, 110.5)).toMatchObject({ kind: 'resistance', touches: 3 });
  expect(levelAt(levels, 89.5)).toMatchObject({ kind: 'support', touches: 2 });
  expect(levelAt(levels, 110.5).strength).toBeGreaterThan(levelAt(levels, 89.5).strength);
});

it('turns a broken resistance into support, with or without volume', () => {
  for (const volume of [1000, 0]) {
    expect(levelAt(findLevels(zigzag([100, 110, 100, 110, 100, 116], () => volume)), 110.5).kind).toBe('support');
  }
});

it('finds a price where much volume traded, though no swing turned there', () => {
  const levels = findLevels(zigzag([100, 110, 90, 110, 104], (price) => (price === 97 ? 30_000 : 1000)));
  expect(levelAt(levels, 97)).toMatchObject({ kind: 'support', touches: 0, lastTouch: null });
  expect(levelAt(levels, 97).volumePct).toBeGreaterThan(50);
});

it('gives at most three levels on each side of the price, highest first', () => {
  for (let seed = 1; seed <= 20; seed++) {
    const bars = randomWalk(400, seed, seed % 2 ? 0.05 : 500);
    const levels = findLevels(bars);
    expect(levels.map(({ kind }) => kind[0]).join('')).toMatch(/^(?=.)r{0,3}s{0,3}$/);
    expect(levels.filter(({ kind, price }) => (kind === 'support') !== price <= bars.close.at(-1))).toEqual([]);
  }
});

it('finds none in a flat, very short or empty history', () => {
  expect([Array(50).fill(0.25), [1, 2, 3], []].map((rows) => findLevels(barsOf(rows)))).toEqual([[], [], []]);
});
