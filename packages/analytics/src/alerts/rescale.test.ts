import { expect, test } from 'vitest';
import { rescaleRule } from './rescale';

function levelAfter(action, field, value) {
  const rule = { kind: 'condition', threshold: null, conditions: [{ field, op: 'lt', value, interval: 'day' }] };
  return rescaleRule(rule, action).conditions[0].value;
}

test.each([
  ['close', 180, 45],
  ['close', '180', 45],
  ['close', 'MA20', 'MA20'],
  ['atr', 6, 1.5],
  ['macd.dif', -2, -0.5],
  ['macd.dif', '0', '0'],
  ['volume', 1000, 4000],
  ['facilitation', 8, 0.5],
  ['rsi', 30, 30],
])('at a 4-for-1 split, %s below %j becomes %j', (field, before, after) => {
  expect(levelAfter({ kind: 'split', factor: 0.25 }, field, before)).toBe(after);
});

test.each([
  ['close', 180, 171],
  ['volume', 1000, 1000],
  ['facilitation', 8, 7.6],
])('at a dividend of a twentieth of the price, %s below %j becomes %j', (field, before, after) => {
  expect(levelAfter({ kind: 'dividend', factor: 0.95 }, field, before)).toBe(after);
});
