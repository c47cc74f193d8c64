import { LOCALES, type Bilingual, type ConditionOp, type Interval, type ValueUnit } from '@tidebell/shared';
import { joinZh } from '../indicators';

export const INTERVAL_NAMES: Record<Interval, Bilingual> = {
  '1m': ['1-minute', '1分鐘'],
  '5m': ['5-minute', '5分鐘'],
  '15m': ['15-minute', '15分鐘'],
  '60m': ['60-minute', '60分鐘'],
  day: ['daily', '日線'],
  week: ['weekly', '週線'],
};

const formats = (options: Intl.NumberFormatOptions) => LOCALES.map((locale) => new Intl.NumberFormat(locale, options));
const COMPACT = formats({ notation: 'compact', maximumFractionDigits: 2 });
const PRICE = formats({ maximumFractionDigits: 2, maximumSignificantDigits: 4, roundingPriority: 'morePrecision' });
const PLAIN = formats({ maximumFractionDigits: 2, maximumSignificantDigits: 2, roundingPriority: 'morePrecision' });

const STYLES: Record<ValueUnit, [formats: Intl.NumberFormat[], suffix?: Bilingual]> = {
  price: [PRICE],
  percent: [PLAIN, ['%', '%']],
  volume: [COMPACT],
  pricePerVolume: [PRICE],
  money: [COMPACT],
  multiple: [PLAIN, ['×', ' 倍']],
  number: [PLAIN],
  flag: [PLAIN],
};

/** A value as people write one of its unit: 412.6, 3.5%, 1.2M or 120萬. */
export function formatValue(value: number, unit: ValueUnit): Bilingual {
  if (!Number.isFinite(value)) return ['no data', '沒有數據'];
  const [[en, zh], suffix = ['', '']] = STYLES[unit];
  return [en.format(value || 0) + suffix[0], zh.format(value || 0) + suffix[1]];
}

const VERBS: Record<ConditionOp, [met: Bilingual, unmet: Bilingual]> = {
  gt: [
    ['is above', '高於'],
    ['is not above', '未高於'],
  ],
  lt: [
    ['is below', '低於'],
    ['is not below', '未低於'],
  ],
  crossUp: [
    ['crosses above', '升穿'],
    ['has not just crossed above', '未有剛升穿'],
  ],
  crossDown: [
    ['crosses below', '跌穿'],
    ['has not just crossed below', '未有剛跌穿'],
  ],
  between: [
    ['is between', '介乎'],
    ['is not between', '並非介乎'],
  ],
};

export const joinWords = (...words: Bilingual[]): Bilingual => [
  words.map(([en]) => en).join(' '),
  joinZh(...words.map(([, zh]) => zh)),
];

export function comparisonPhrase(op: ConditionOp, [left, right, upper]: Bilingual[], met: boolean): Bilingual {
  const phrase = joinWords(left, VERBS[op][met ? 0 : 1], right);
  return upper ? joinWords(phrase, ['and', '至'], upper) : phrase;
}

export const eventPhrase = ([en, zh]: Bilingual, met: boolean): Bilingual =>
  met ? [en, joinZh('出現', zh)] : [`${en}: not on this bar`, joinZh('未出現', zh)];

export const truthPhrase = (name: Bilingual, met: boolean): Bilingual =>
  joinWords(name, met ? ['is true', '成立'] : ['is not true', '不成立']);

export const onInterval = ([en, zh]: Bilingual, interval: Interval): Bilingual => [
  `${en} (${INTERVAL_NAMES[interval][0]})`,
  `${zh}（${INTERVAL_NAMES[interval][1]}）`,
];
