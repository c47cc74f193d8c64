import fc from 'fast-check';
import { expect, test } from 'vitest';
import { impliedSecurity, normalizeSymbol } from './symbols';

const SPELLINGS = {
  '0700.HK': ['700', '00700', '700.hk', 'HK.00700', 'HKEX:700', 'hk00700', '700 HK Equity', ' ７００ ', 'SEHK: 700'],
  '80700.HK': ['80700', 'HK.80700'],
  AAPL: ['aapl', 'US.AAPL', 'AAPL.US', 'NASDAQ:AAPL', '$AAPL', 'AAPL US Equity'],
  'BRK.B': ['BRK-B', 'BRK/B', 'brk b', 'US.BRK.B', 'BRK.B.US', 'NYSE:BRK.B'],
  'HSI.IDX': ['^HSI', 'hsi', 'HSI.HK', 'HK.800000', 'HSI:HSI', '.HSI'],
  'SPX.IDX': ['^GSPC', '^SPX', 'SPX', 'SP:SPX', '.SPX.US', 'US..SPX', '.INX'],
  'HSI.FUT': ['HK.HSImain', 'HKEX:HSI1!'],
  'ES.FUT': ['ES=F', 'CME_MINI:ES1!', 'US.ESmain'],
  // Eversource and Main Street Capital are stocks.
  ES: ['es'],
  MAIN: ['main'],
};

test.each(Object.entries(SPELLINGS))('every spelling of %s', (symbol, spellings) => {
  expect([symbol, ...spellings].map(normalizeSymbol)).toEqual(Array(spellings.length + 1).fill(symbol));
});

test.each(['', '騰訊', '0', '123456', 'TENCENT.HK', 'Apple Inc', "A'; --", 'A,B', '__proto__'])(
  '%j is no symbol',
  (text) => {
    expect(normalizeSymbol(text)).toBeNull();
  },
);

test('a canonical symbol stays as it is', () => {
  const piece = fc.constantFrom(
    'HK',
    'US',
    'HSI',
    'SPX',
    'IDX',
    'FUT',
    'MAIN',
    'ES',
    'B',
    '700',
    '.',
    '-',
    '^',
    '$',
    ' ',
  );
  const staysPut = fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
    const symbol = normalizeSymbol(pieces.join(''));
    return symbol === null || normalizeSymbol(symbol) === symbol;
  });
  fc.assert(staysPut, { seed: 7, numRuns: 20_000 });
});

test.each([
  ['0700.HK', 'HK', 'stock', 'HKD'],
  ['80700.HK', 'HK', 'stock', 'CNY'],
  ['12345.HK', 'HK', 'warrant', 'HKD'],
  ['55555.HK', 'HK', 'cbbc', 'HKD'],
  ['HSY', 'US', 'stock', 'USD'],
  ['HSI.IDX', 'HK', 'index', 'HKD'],
  ['SPX.IDX', 'US', 'index', 'USD'],
  ['HSI.FUT', 'FUT', 'future', 'HKD'],
  ['ES.FUT', 'FUT', 'future', 'USD'],
])('%s is a %s %s in %s', (symbol, market, type, currency) => {
  expect(impliedSecurity(symbol)).toEqual({ market, type, currency });
});
