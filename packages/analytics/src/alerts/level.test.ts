import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceReached } from './level';

test('a change rule agrees with whole-number arithmetic on and beside its level', () => {
  const cases = fc.record({
    closeInMills: fc.integer({ min: 1, max: 9000 }).map((tenths) => tenths * 100),
    permille: fc.integer({ min: 1, max: 500 }),
    side: fc.constantFrom(1, -1),
    beside: fc.integer({ min: -1, max: 1 }),
  });

  fc.assert(
    fc.property(cases, ({ closeInMills, permille, side, beside }) => {
      const mills = Math.round((closeInMills * (1000 + side * permille)) / 1000) + beside;
      const price = mills / 1000;
      const bar = { ts: 0, end: 1, open: price, high: price, low: price, close: price };
      const rule = { kind: 'changePct', threshold: permille / 10, direction: 'either' } as const;

      const reaches = Math.abs(mills - closeInMills) * 1000 >= closeInMills * permille;
      expect(priceReached(rule, bar, closeInMills / 1000, 0)).toBe(reaches ? price : undefined);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
