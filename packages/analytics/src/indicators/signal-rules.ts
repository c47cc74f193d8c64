import type { Bilingual, SignalDirection, SignalKind } from '@tidebell/shared';
import type { Bars } from '../bars';
import { hasTraded } from '../series';
import { plotLabel } from './plots';

export interface SignalRule {
  kind: SignalKind;
  direction: SignalDirection;
  label: Bilingual;
  meaning: Bilingual;
}

export interface SignalDeclaration extends SignalRule {
  /** An expression over the names in the indicator's formula. */
  when: string;
  /** The signal counts only if the stock has traded within this many bars. */
  tradedWithin?: number;
}

/** Once a stock has not traded for this long, lines go on crossing only because old bars leave their windows. */
const IDLE_BARS = 4;

export const signal = (kind: SignalKind, when: string, label: Bilingual, meaning: Bilingual): SignalDeclaration => ({
  kind,
  direction: kind === 'buy' || kind === 'reversalUp' ? 'up' : 'down',
  when,
  tradedWithin: IDLE_BARS,
  label,
  meaning,
});

/** Whether a rule whose expression is true on this bar gives its signal. */
export const countsAt = ({ tradedWithin }: SignalDeclaration, { high, low, volume }: Bars, bar: number): boolean =>
  !tradedWithin || hasTraded(high, low, volume, bar, tradedWithin);

/** The same as one expression, which tests every bar where `countsAt` need only test a few. */
export const wholeRule = ({ when, tradedWithin }: SignalDeclaration): string =>
  tradedWithin ? `(${when}) AND TRADED(${tradedWithin})` : when;

/** Joins Chinese phrases, with a space wherever one meets Latin letters or digits. */
export const joinZh = (...parts: (string | number)[]): string =>
  parts.join(' ').replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})|(?<=[，。）]) | (?=[，。（])/gu, '');

function subject(operand: string | number): Bilingual {
  if (typeof operand === 'number') return operand === 0 ? ['zero', '零軸'] : [`${operand}`, `${operand}`];
  if (operand === 'C') return ['the close', '收市價'];
  const [en, zh] = plotLabel(operand);
  return [en === zh ? en : `the ${en.toLowerCase()} line`, zh];
}

const sentence = (en: string, ...zh: string[]): Bilingual => [
  `${en[0].toUpperCase()}${en.slice(1)}.`,
  joinZh(...zh, '。'),
];

type Operand = string | number;

function crossed(kind: SignalKind, a: Operand, way: 'above' | 'below', b: Operand, label: Bilingual) {
  const [mover, other] = [subject(a), subject(b)];
  const meaning = sentence(
    `${mover[0]} crossed ${way} ${other[0]}`,
    mover[1],
    way === 'above' ? '升穿' : '跌穿',
    other[1],
  );
  return signal(kind, way === 'above' ? `CROSS(${a},${b})` : `CROSS(${b},${a})`, label, meaning);
}

/** Up when `mover` crosses above one operand, and down when it crosses below the other. */
const passing =
  (upLabel: Bilingual, downLabel: Bilingual) =>
  (mover: Operand, above: Operand, below: Operand = above) => [
    crossed('reversalUp', mover, 'above', above, upLabel),
    crossed('reversalDown', mover, 'below', below, downLabel),
  ];

const BULLISH: Bilingual = ['Turns bullish', '轉強'];
const BEARISH: Bilingual = ['Turns bearish', '轉弱'];

export const linesCross = passing(['Golden cross', '黃金交叉'], ['Death cross', '死亡交叉']);
export const passes = passing(BULLISH, BEARISH);
const leaving = passing(['Leaves oversold', '脫離超賣'], ['Leaves overbought', '脫離超買']);
export const leavesZones: typeof leaving = (...operands) =>
  leaving(...operands).map((rule) => ({ ...rule, tradedWithin: 1 }));
export const breaksOut = passing(['Breaks out', '向上突破'], ['Breaks down', '向下突破'])('C', 'UPPER', 'LOWER');
export const returnsInside = passing(['Rebounds', '下軌反彈'], ['Falls back', '上軌回落'])('C', 'LOWER', 'UPPER');

/** A pair of signals on any two expressions. */
export const bullAndBear = (up: string, upMeaning: Bilingual, down: string, downMeaning: Bilingual) => [
  signal('reversalUp', up, BULLISH, upMeaning),
  signal('reversalDown', down, BEARISH, downMeaning),
];

/** Signals for a side, 1 or −1, that changes to its opposite. */
export const flips = (upMeaning: Bilingual, downMeaning: Bilingual, side = 'TREND') =>
  bullAndBear(`CHANGE(${side},1)=2`, upMeaning, `CHANGE(${side},1)=-2`, downMeaning);

export const stopFlips = flips(
  ['The price rose through the stop, which now trails below it.', '股價升穿止蝕位，止蝕位轉到股價下方。'],
  ['The price fell through the stop, which now trails above it.', '股價跌穿止蝕位，止蝕位轉到股價上方。'],
);

export function turns(key: string): SignalDeclaration[] {
  const [en, zh] = subject(key);
  return flips(
    sentence(`${en} turned up after falling`, zh, '由跌轉升'),
    sentence(`${en} turned down after rising`, zh, '由升轉跌'),
    `TOGGLE(RISING(${key}),FALLING(${key}))`,
  );
}
