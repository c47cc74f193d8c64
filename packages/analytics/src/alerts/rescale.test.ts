import { expect, test } from 'vitest';
import { rescaleRule } from './rescale';

test.each([
  ['close', 180, 45],
  ['close', '180', 45],
  ['close', 'MA20', 'MA20'],
  ['atr', 6, 1.5],
  ['macd.dif', -2, -0.5],
  ['macd.dif', '0', '0'],
  ['volume', 1000, 4000],
  ['rsi', 30, 30],
])('at a 4-for-1 split, %s below %j becomes %j', (field, before, after) => {
  const rule = {
    kind: 'condition',
    threshold: null,
    conditions: [{ field, op: 'lt', value: before, interval: 'day' }],
  };
  expect(rescaleRule(rule, { kind: 'split', factor: 0.25 }).conditions[0].value).toBe(after);
});
