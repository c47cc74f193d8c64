import { expect, test } from 'vitest';
import { repriced } from './drawings';

const split = { at: '2026-11-04T01:30:00Z', factor: 0.25 };
const dividend = { at: '2026-12-01T01:30:00Z', factor: 0.98 };
const line = (pricedAt?) => ({ id: 'a', spots: [{ ts: 1, price: 200 }], pricedAt: pricedAt && Date.parse(pricedAt) });
const NOW = Date.parse('2026-12-02');

test.each([
  ['2026-11-03', 49],
  ['2026-11-05', 196],
  ['2026-12-02', 200],
])('a line drawn at 200 on %s stands at %d after a 4-for-1 split and a 2%% dividend', (drawn, price) => {
  expect(repriced(line(drawn), [dividend, split], NOW).spots).toEqual([{ ts: 1, price }]);
});

test('an adjustment counts once, though the clock lags behind it', () => {
  const once = repriced(line('2026-11-03'), [split], Date.parse('2026-11-04T01:29:50Z'));
  expect(repriced(once, [split], NOW).spots[0].price).toBe(50);
});

test('a line saved without a time stays where it is, and follows what comes later', () => {
  const opened = repriced(line(), [split], Date.parse('2026-11-20'));
  expect(opened.spots[0].price).toBe(200);
  expect(repriced(opened, [dividend, split], NOW).spots[0].price).toBe(196);
});
