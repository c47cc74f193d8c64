import { TZDate } from '@date-fns/tz';
import { formatPrice, type Locale, type Quote } from '@tidebell/shared';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhHK } from 'date-fns/locale/zh-HK';

/** Stands where there is no figure. */
export const NO_VALUE = '–';

export const HONG_KONG_TIME = 'Asia/Hong_Kong';

const UNITS: Record<Locale, [size: number, name: string][]> = {
  en: [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ],
  'zh-Hant': [
    [1e12, '萬億'],
    [1e8, '億'],
    [1e4, '萬'],
  ],
};

export const compactUnit = (value: number, locale: Locale): [size: number, name: string] =>
  UNITS[locale].find(([size]) => Math.abs(value) >= size) ?? [1, ''];

/** A volume or an amount, as 23.45M or 2345萬. Hermes has no compact notation on iOS, so Intl cannot do it. */
export function formatCompact(value: number, locale: Locale): string {
  const rounded = Number(value.toPrecision(4));
  const [size, name] = compactUnit(rounded, locale);
  return `${Number((rounded / size).toFixed(2))}${name}`;
}

/** The move since the previous close, with its sign: +4.20. */
export function formatChange({ symbol, last, prevClose }: Pick<Quote, 'symbol' | 'last' | 'prevClose'>): string {
  const size = formatPrice(symbol, Math.abs(last - prevClose), last);
  return /[1-9]/.test(size) ? `${last > prevClose ? '+' : '-'}${size}` : size;
}

const TIME_PATTERNS = {
  time: { en: 'HH:mm', 'zh-Hant': 'HH:mm' },
  seconds: { en: 'HH:mm:ss', 'zh-Hant': 'HH:mm:ss' },
  day: { en: 'd MMM', 'zh-Hant': 'M月d日' },
  dayTime: { en: 'd MMM HH:mm', 'zh-Hant': 'M月d日 HH:mm' },
  weekday: { en: 'EEE d MMM', 'zh-Hant': 'M月d日 EEE' },
  month: { en: 'MMM yyyy', 'zh-Hant': 'yyyy年M月' },
  date: { en: 'd MMM yyyy', 'zh-Hant': 'yyyy年M月d日' },
  dateTime: { en: 'd MMM yyyy HH:mm', 'zh-Hant': 'yyyy年M月d日 HH:mm' },
} satisfies Record<string, Record<Locale, string>>;

export type TimeStyle = keyof typeof TIME_PATTERNS;

/** An instant in an exchange's time zone, or else the phone's. A plain date is the same day everywhere. */
export function formatTime(when: string | number, style: TimeStyle, locale: Locale, timeZone?: string): string {
  const zone = typeof when === 'string' && !when.includes('T') ? 'UTC' : timeZone;
  const instant = new Date(when);
  return format(zone ? new TZDate(instant, zone) : instant, TIME_PATTERNS[style][locale], {
    locale: locale === 'en' ? enUS : zhHK,
  });
}

/** A style without a year gives way to the date after six months, as for a stock that was suspended long ago. */
export const styleForAge = (style: TimeStyle, when: string | number, now: number | undefined): TimeStyle =>
  now && differenceInMonths(now, when) >= 6 ? 'date' : style;

export interface Named {
  name: string;
  nameZh?: string | null;
}

export const securityName = ({ name, nameZh }: Named, locale: Locale): string =>
  (locale === 'zh-Hant' && nameZh) || name;
