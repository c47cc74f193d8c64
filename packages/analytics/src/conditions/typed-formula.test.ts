import { FORMULA_LIMITS } from '@tidebell/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeLanguage } from '../../../../test/support/formula-words';
import { barsOf, randomWalk } from '../../../../test/support/made-up-bars';
import { sliceBars } from '../bars';
import { createCarry, RuleError } from '../formula';
import { compileConditions } from '.';

const bars = randomWalk(150, 1);
const compile = (formula) => compileConditions([{ field: 'formula', formula, op: 'gt', value: 0, interval: 'day' }]);
const hitsOf = (formula, length = bars.length) => [
  ...compile(formula).history({ bars: () => sliceBars(bars, 0, length) }),
];

function mistakeIn(formula) {
  try {
    hitsOf(formula);
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

describe('a formula as people paste it', () => {
  const clean = hitsOf('CROSS(MA(C,5),MA(C,10))');

  it.each([
    ['lower case and long names', 'cross(ma(close,5), ma(Close,10));'],
    [
      'comments, a byte-order mark and Windows lines',
      "\uFEFF{it's fast; slow}\r\nA:=MA(C,5); // 快線\r\nCROSS(A,MA(C,10));\r\n",
    ],
    [
      'full-width text and Chinese names',
      '｛金叉｝短線：＝ＭＡ（Ｃ，５）；\u3000長線：ＭＡ（Ｃ，１０）；選股：CROSS（短線，長線）；',
    ],
    ['drawing styles', 'MA5:MA(C,5),COLORFF00FF,LINETHICK2; 10日線:MA(C,10),DOTLINE; XG:CROSS(MA5,MA(C,10)),NODRAW;'],
    [
      'drawing calls after the result',
      'XG:CROSS(MA(C,5),MA(C,10)); DRAWTEXT(XG,L,‘買;{入’),COLORRED; STICKLINE(C>O,O,C,2,0);',
    ],
    ['only a marker', 'DRAWICON(CROSS(MA(C,5),MA(C,10)),L*0.98,1);'],
    ['no semicolons between named lines', 'N:=5\nA:=MA(C,N)\nXG:CROSS(A,\n  MA(C,2*N))'],
    ['a name that is also a function', 'MA:=MA(C,5); PEAK:=MA(C,10); CROSS(MA,PEAK)'],
    ["an indicator's lines", 'CROSS("MA.MA1",SMA.SMA(10))'],
  ])('works with %s', (_, formula) => {
    expect(clean).toContain(1);
    expect(hitsOf(formula)).toEqual(clean);
  });

  it.each(['BARSLAST(C=9)>20', 'VALUEWHEN(C=9,C)>C', 'BARSLASTCOUNT(C=1)>600'])(
    'finds the old event behind %s',
    (formula) => {
      const [set, history, carry] = [compile(formula), barsOf([9, ...Array(700).fill(1)]), createCarry()];
      const sourceOf = (start, end?) => ({ bars: () => sliceBars(history, start, end), carry: () => carry });
      const [whole, recent] = [sourceOf(0, -1), sourceOf(-set.windows[0].bars)];
      expect([set.lacksHistory(recent), set.matches(whole)]).toEqual([true, true]);
      expect([set.lacksHistory(recent), set.matches(recent)]).toEqual([false, true]);
    },
  );

  it('is premium if it reads a premium indicator', () => {
    expect(['KDJ.J>0', 'SIX_DIMENSION.SCORE>3'].map((formula) => compile(formula).premium)).toEqual([false, true]);
  });
});

describe('a mistake', () => {
  it.each([
    ['A:=1;\nB:MAA(C,5)', 'MAA', /no function called MAA/],
    ['MA(C,N)', 'N', /N is not defined.*N:=14/],
    ['C>MA(C)', 'MA', /MA takes 2 values in brackets, not 1/],
    ['C>MA(C,5', '(', /never closed/],
    ['C>O)', ')', /closes nothing/],
    ['MA(C 5)', '5', /missing before 5/],
    ['C>O\nV>0', 'V', /semicolon is missing/],
    ['C>O AND;', 'AND', /value is missing/],
    ['C>*O', '*', /value is missing before \*/],
    ['NOT C>O', 'C', /NOT needs brackets/],
    ['C>O,V>0', 'V>0', /drawing style/],
    ['{note C>O', '{', /no closing \}/],
    ['C>C#WEEK', '#', /one period/],
    ['C^2', '^', /no meaning/],
    ["C+'1'", "''", /text can only be drawn/],
    ['A:=C>O;', 'C', /no result/],
    ['EMA(C,V)', 'EMA', /fixed number/],
    ['MA(C,1001)', 'MA', /from 1 to 1000, not 1001/],
    ['C>ATR(0)', 'ATR', /needs a number from 1/],
    ['WINNER(C)>0.9', 'WINNER', /needs data/],
    ['KDJ.X>0', 'KDJ.X', /only these lines: K, D, J/],
    ['C>REF(C,-1)', 'REF', /future/],
    ['C>O;DRAWICON(1,ZIG(3,5),1)', 'ZIG', /ZIG looks into the future/],
    ['C>DHIGH', 'DHIGH', /DHIGH looks into the future/],
  ])('in %j is placed and explained', (formula, culprit, cause) => {
    const { code, reason, place, path } = mistakeIn(formula);
    expect([code, path]).toEqual(['INVALID_FORMULA', 'conditions.0.formula']);
    expect(reason).toEqual([expect.stringMatching(cause), expect.stringMatching(/\p{Script=Han}/u)]);
    expect([formula[place.position], place.length]).toEqual([culprit[0], culprit.length]);
  });

  it('is placed by line and column in the text as it was typed', () => {
    expect(mistakeIn('｛註\n解｝甲：＝１；\n  乙：甲＋丙').place).toEqual({
      position: 17,
      length: 1,
      line: 3,
      column: 7,
    });
  });

  it.each('ZIG PEAK PEAKBARS TROUGH TROUGHBARS BACKSET REFX REFXV BARSNEXT XMA FILTERX CONST'.split(' '))(
    '%s is refused by name',
    (name) => {
      expect(mistakeIn(`${name.toLowerCase()}(C,2)`).message).toContain(`${name} looks into the future`);
    },
  );

  it.each([
    ['length', 'C+'.repeat(FORMULA_LIMITS.characters), /at most 4000 characters/],
    ['brackets', `${'('.repeat(33)}C${')'.repeat(33)}`, /nested too deeply/],
    ['signs', `${'-'.repeat(3999)}C`, /nested too deeply/],
    ['a chain', `${'C+'.repeat(1999)}C`, /nested too deeply/],
    ['history', 'EMA(EMA(C,1000),1000)', /more than 10000 bars/],
    ['work', `${'WMA('.repeat(4)}C${',1000)'.repeat(4)}`, /too much work/],
  ])('of too much %s is refused', (_, formula, cause) => {
    expect(mistakeIn(formula).message).toMatch(cause);
  });
});

describe('any text', () => {
  const { functions, series } = describeLanguage();

  it('gives a result, or a mistake placed within it', () => {
    const pieces = [
      ...'()()+-*/,,;:<>=!{}\'".#% \n（；中1250',
      ':=',
      ' AND ',
      'KDJ.J',
      '1e999',
      '__proto__',
      'constructor',
    ];
    const piece = fc.oneof(
      fc.constantFrom(...pieces),
      fc.constantFrom(...pieces, 'C', 'MA(', 'REF(', 'IF(', 'DRAWICON('),
    );
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: piece }),
      fc.string({ unit: piece, maxLength: 4 }),
    );
    const property = fc.property(text, (formula) => {
      const { place = { position: 0 }, code = 'INVALID_FORMULA', message = '' } = mistakeIn(formula) ?? {};
      return (
        code === 'INVALID_FORMULA' &&
        place.position >= 0 &&
        place.position <= formula.length &&
        !message.includes('undefined')
      );
    });
    fc.assert(property, { seed: 2, numRuns: 6000 });
  });

  it('that is a formula never looks ahead', () => {
    const { call } = fc.letrec((tie) => ({
      value: fc.oneof({ maxDepth: 3 }, fc.constantFrom(...series), tie('call')),
      call: fc.constantFrom(...functions).chain(({ name, arity }) => {
        const rest = Array(arity - 1).fill(fc.oneof(fc.constantFrom('0', '1', '3', '7', '0.5', '-2'), tie('value')));
        return fc.tuple(tie('value'), ...rest).map((values) => `${name}(${values.join()})`);
      }),
    }));
    const property = fc.property(call, fc.integer({ min: 1, max: 149 }), (expression, length) => {
      const formula = `RISING(${expression})`;
      fc.pre(!mistakeIn(formula));
      expect(hitsOf(formula, length)).toEqual(hitsOf(formula).slice(0, length));
    });
    fc.assert(property, { seed: 3, numRuns: 600 });
  });
});
