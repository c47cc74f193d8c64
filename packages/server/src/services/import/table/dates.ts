import { DAY, HOUR, MINUTE, SECOND } from '../../../lib/time';
import type { ImportOptions } from '../options';

export type DateOrder = NonNullable<ImportOptions['dateOrder']>;

/** A date and time as written: `wallClock` reads them as if in UTC, and `offset` is the zone's lead on UTC, if stated. */
export interface Moment {
  wallClock: number;
  offset?: number;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const ZONE_HOURS: Record<string, number> = { z: 0, utc: 0, gmt: 0, hkt: 8, est: -5, edt: -4 };
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
/** Where spreadsheets put the turn of the century for a two-digit year. */
const FIRST_SHORT_YEAR = 50;

const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\b[.,]?|\(?(?:星期|[週周])[一二三四五六日天]\)?/;
/** Most dates are of this form, which is worth a short cut. */
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.]|\s?年\s?)(\d\d?)(?:[-/.]|\s?月\s?)(\d\d?)(?!\d)(?:\s?日)?(.*)$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:\.0+)?(|\d{4}|\d{6}|[t\s].*)$/;
export const UNORDERED_DATE = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d?)(?!\d)(.*)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/\s]?([a-z]{3})[a-z]*[-/\s.,]*(\d{4}|\d\d)(.*)$/;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]*[-/\s.]*(\d\d?)(?:st|nd|rd|th)?[-/\s,']+(\d{4}|\d\d)(.*)$/;
const TIME = /^(上午|下午)?\s*(\d\d?):?(\d\d)(?::?(\d\d)(?:[.,]\d+)?)?\s*(am|pm)?(?!\d)\s*(.*)$/;
const OFFSET = /^(?:utc|gmt)?([-+])(\d\d?)(?::?(\d\d))?$/;

function midnightOf(yearText: string, monthText: string, dayText: string): number | undefined {
  let year = Number(yearText);
  if (yearText.length <= 2) year += year < FIRST_SHORT_YEAR ? 2000 : 1900;
  const month = monthText.length > 2 ? MONTHS.indexOf(monthText) : Number(monthText) - 1;
  const midnight = Date.UTC(year, month, Number(dayText));
  return year >= 1900 && new Date(midnight).getUTCMonth() === month ? midnight : undefined;
}

/** Reads "9:30", "09:30:00-05:00", "4:00 PM" or "093000", as a moment of the day that starts at zero. */
export function parseTime(text: string): Moment | undefined {
  const parts = TIME.exec(text.toLowerCase());
  if (!parts) return undefined;
  const [, chineseHalf, hourText, minute, second = '0', half = chineseHalf, zone] = parts;
  if (Number(hourText) > 23 || Number(minute) > 59 || Number(second) > 59) return undefined;
  const hour = half ? (Number(hourText) % 12) + (half === 'pm' || half === '下午' ? 12 : 0) : Number(hourText);
  const wallClock = hour * HOUR + Number(minute) * MINUTE + Number(second) * SECOND;

  if (!zone) return { wallClock };
  if (Object.hasOwn(ZONE_HOURS, zone)) return { wallClock, offset: ZONE_HOURS[zone] * HOUR };
  const lead = OFFSET.exec(zone);
  if (!lead) return undefined;
  return { wallClock, offset: (lead[1] === '-' ? -1 : 1) * (Number(lead[2]) * HOUR + Number(lead[3] ?? 0) * MINUTE) };
}

/** Year, month, day, and whatever follows them. */
function splitDate(text: string, order: DateOrder): string[] | undefined {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return yearFirst.slice(1);
  const unordered = UNORDERED_DATE.exec(text);
  if (unordered && order === 'ymd') return unordered.slice(1);
  const dayFirst = DAY_THEN_NAME.exec(text) ?? (order === 'dmy' ? unordered : null);
  if (dayFirst) return [dayFirst[3], dayFirst[2], dayFirst[1], dayFirst[4]];
  const monthFirst = NAME_THEN_DAY.exec(text) ?? unordered;
  return monthFirst ? [monthFirst[3], monthFirst[1], monthFirst[2], monthFirst[4]] : undefined;
}

function parseWritten(text: string, order: DateOrder): Moment | undefined {
  const parts = splitDate(text, order);
  if (!parts) return undefined;
  const [year, month, day, rest] = parts;
  const midnight = midnightOf(year, month, day);
  const time = rest ? parseTime(rest.replace(/^[t\s,]+/, '')) : { wallClock: 0 };
  return midnight === undefined || !time ? undefined : { wallClock: midnight + time.wallClock, offset: time.offset };
}

/** A spreadsheet's count of days, or an epoch in seconds, milliseconds, microseconds or nanoseconds. */
function parseCounted(text: string): Moment | undefined {
  const count = Number(text.replace(',', '.'));
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return { wallClock: EXCEL_DAY_ZERO + Math.round((count * DAY) / MINUTE) * MINUTE };
  const finerDigits = /^\d{9,10}((?:\d{3}){0,3})([.,]0+)?$/.exec(text)?.[1].length;
  return finerDigits === undefined
    ? undefined
    : { wallClock: Math.round(count / 10 ** finerDigits) * SECOND, offset: 0 };
}

export const plainDateText = (text: string): string => text.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').trim();

/** `order` matters only for dates such as 01/02/2024. */
export function parseMoment(text: string, order: DateOrder): Moment | undefined {
  if (ISO_DATE.test(text)) {
    const wallClock = midnightOf(text.slice(0, 4), text.slice(5, 7), text.slice(8));
    return wallClock === undefined ? undefined : { wallClock };
  }
  const plain = plainDateText(text);
  return parseWritten(plain, order) ?? parseCounted(plain);
}
