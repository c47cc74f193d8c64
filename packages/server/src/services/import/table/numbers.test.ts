import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectDecimalMark, magnitudeOfHeading, parseNumber } from './numbers';

test.each([
  ['HK$ 1,234.50', 1234.5],
  ['2.07B', 2_070_000_000],
  ['3.2億', 320_000_000],
  ['1.5万亿', 1_500_000_000_000],
  ['(0.5)', -0.5],
  ['−1.5%', -1.5],
  ['12-', -12],
  ['1.2E+3', 1200],
  ['.013', 0.013],
  ['15.2x', 15.2],
])('%s is %d', (text, value) => expect(parseNumber(text, 'point')).toBe(value));

test.each(['12,5', '1.2.3', '0x10', 'Infinity', '1e999', '$', 'B', 'about 3', '3 lots'])('%s is no number', (text) =>
  expect(parseNumber(text, 'point')).toBeUndefined(),
);

test("a heading's unit scales only the numbers that have none of their own", () => {
  const power = magnitudeOfHeading('Market cap (TTM) (HK$ m)');
  expect([parseNumber('12.5', 'point', power), parseNumber('2B', 'point', power)]).toEqual([12_500_000, 2e9]);
});

test('a price is read back from the way that any locale prints it', () => {
  const locales = fc.constantFrom('en-US', 'zh-HK', 'de-DE', 'fr-FR', 'de-CH');
  const readsBack = fc.property(fc.integer({ min: 1 }), locales, (cents, locale) => {
    const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
    expect(parseNumber(text, detectDecimalMark([{ row: 1, text }], ';'))).toBe(cents / 100);
  });
  fc.assert(readsBack, { seed: 1 });
});
