import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keyOf, rankValues, valueOf } from './ranks';

test('a key keeps the order of values, and three digits of each', () => {
  const size = fc.double({ min: 0.001, max: 100_000, noNaN: true });
  const value = fc.tuple(size, fc.constantFrom(1, -1)).map(([each, sign]) => each * sign);
  fc.assert(
    fc.property(value, value, (one, other) => {
      expect(keyOf(Math.min(one, other))).toBeLessThanOrEqual(keyOf(Math.max(one, other)));
      expect(Math.abs(valueOf(keyOf(one)) / one - 1)).toBeLessThan(0.0005);
    }),
    { seed: 1, numRuns: 500 },
  );
  expect([0, 1e-15, NaN].map((each) => valueOf(keyOf(each)))).toEqual([0, 0, NaN]);
  expect(valueOf(keyOf(-Infinity))).toBeLessThan(-100_000);
});

test('ranks agree with counting, through ties, gaps and stocks that do not set the scale', () => {
  const whole = fc.integer({ min: -20, max: 20 });
  const orMissing = fc.array(fc.option(whole, { nil: NaN }));
  fc.assert(
    fc.property(fc.array(whole, { minLength: 5, maxLength: 60 }), orMissing, orMissing, (some, more, outsiders) => {
      const peers = [...some, ...more];
      const known = peers.filter((peer) => !Number.isNaN(peer));
      const counted = (value) => known.reduce((sum, peer) => sum + Math.sign(value - peer), 0) / 2 / known.length;
      const values = [...peers, ...outsiders];
      expect([...rankValues(values, peers.length)]).toEqual(
        values.map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(counted(value), 12))),
      );
    }),
    { seed: 2 },
  );
});

test('four values are too few to rank', () => {
  expect([...rankValues([1, 2, 3, 4, NaN])]).toEqual(Array(5).fill(NaN));
});
