import type { Locale, ValueUnit } from '@tidebell/shared';
import { formatCompact } from '../../../lib/format';

interface TypingUnit {
  suffix: string;
  /** What a typed 1 stands for. */
  size: number;
}

const PLAIN: TypingUnit = { suffix: '', size: 1 };
const PERCENT: TypingUnit = { suffix: '%', size: 1 };

/** Nobody wants to count the zeros of a market cap, so large amounts are typed in the language's own units. */
const TYPING_UNITS: Record<Locale, Partial<Record<ValueUnit, TypingUnit>>> = {
  en: {
    percent: PERCENT,
    multiple: { suffix: '×', size: 1 },
    volume: { suffix: 'M', size: 1e6 },
    money: { suffix: 'M', size: 1e6 },
  },
  'zh-Hant': {
    percent: PERCENT,
    multiple: { suffix: '倍', size: 1 },
    volume: { suffix: '萬', size: 1e4 },
    money: { suffix: '億', size: 1e8 },
  },
};

export const typingUnit = (unit: ValueUnit, locale: Locale): TypingUnit => TYPING_UNITS[locale][unit] ?? PLAIN;

/** Multiplies without leaving the binary noise of 1.1 × 1e8. */
export const rescale = (value: number | null, factor: number): number | null =>
  value && Number((value * factor).toPrecision(15));

export function formatAmount(value: number, unit: ValueUnit, locale: Locale): string {
  const { suffix, size } = typingUnit(unit, locale);
  return size > 1 ? formatCompact(value, locale) : `${value}${suffix}`;
}
