import { tzOffset } from '@date-fns/tz';
import { DAY, isoInstant, MINUTE } from './time';

export const utcDate = (epochMs: number): string => isoInstant(epochMs).slice(0, 10);

export const addDays = (date: string, days: number): string => utcDate(Date.parse(date) + days * DAY);

/** 0 for Monday, up to 6 for Sunday. */
export const weekdayOf = (date: string): number => (new Date(date).getUTCDay() + 6) % 7;

/** The instant at which a time zone's clocks show `time` (HH:mm) on `date`. */
export function instantAt(timeZone: string, date: string, time: string): number {
  const wallClock = Date.parse(`${date}T${time}Z`);
  const withOffsetAt = (instant: number) => wallClock - Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE);
  // The first estimate can fall on the other side of a change of daylight saving.
  return withOffsetAt(withOffsetAt(wallClock));
}
