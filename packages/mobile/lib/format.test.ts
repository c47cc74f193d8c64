import { expect, test } from 'vitest';
import { formatChange, formatCompact, formatTime, styleForAge } from './format';
import { parseNumber } from './parse-number';

test.each([
  [0, '0', '0'],
  [950, '950', '950'],
  [9500, '9.5K', '9500'],
  [23_450_000, '23.45M', '2345萬'],
  [999_999, '1M', '100萬'],
  [99_999_999, '100M', '1億'],
  [-2_070_000_000, '-2.07B', '-20.7億'],
  [3.5e12, '3.5T', '3.5萬億'],
])('%d reads %s and %s', (value, english, chinese) => {
  expect([formatCompact(value, 'en'), formatCompact(value, 'zh-Hant')]).toEqual([english, chinese]);
});

test.each([
  ['0700.HK', 605, 612, '-7.00'],
  ['8991.HK', 0.014, 0.013, '+0.001'],
  ['SNDL', 0.4321, 0.43, '+0.0021'],
  ['AAPL', 172.37, 172.3699951, '0.00'],
])('%s at %d from %d has moved %s', (symbol, last, prevClose, text) => {
  expect(formatChange({ symbol, last, prevClose })).toBe(text);
});

test('times are in the exchange’s zone, on both sides of daylight saving', () => {
  expect(formatTime('2026-10-30T13:30:00Z', 'dayTime', 'en', 'America/New_York')).toBe('30 Oct 09:30');
  expect(formatTime('2026-11-02T14:30:00Z', 'dayTime', 'en', 'America/New_York')).toBe('2 Nov 09:30');
  expect(formatTime('2026-11-02T16:00:00Z', 'date', 'zh-Hant', 'Asia/Hong_Kong')).toBe('2026年11月3日');
});

test('a plain date is the same day in any zone', () => {
  expect(formatTime('2026-11-03', 'weekday', 'en', 'America/New_York')).toBe('Tue 3 Nov');
});

test.each([
  ['2026-12-31T08:00:00Z', '31 Dec 16:00'],
  ['2026-07-09T08:00:00Z', '9 Jul 16:00'],
  ['2026-07-07T08:00:00Z', '7 Jul 2026'],
  ['2025-01-08T08:00:00Z', '8 Jan 2025'],
])('on 8 January 2027, a price from %s is dated %s', (when, text) => {
  const style = styleForAge('dayTime', when, Date.parse('2027-01-08T08:00:00Z'));
  expect(formatTime(when, style, 'en', 'Asia/Hong_Kong')).toBe(text);
});

test.each([
  [' 612.5 ', 612.5],
  ['25,000', 25_000],
  ['1,234.50', 1234.5],
  ['612,5', 612.5],
  ['0,255', 0.255],
  ['６１２。５', 612.5],
  ['-.5', -0.5],
  ['', null],
  ['1.2.3', NaN],
  ['0x10', NaN],
])('"%s" is typed for %s', (text, value) => {
  expect(parseNumber(text)).toBe(value);
});
