import { tzOffset } from '@date-fns/tz';
import { DAY, isoInstant, MINUTE } from './time';

export const utcDate = (epochMs: number): string => isoInstant(epochMs).slice(0, 10);

export const addDays = (date: string, days: number): string => utcDate(Date.parse(date) + days * DAY);

/** 0 for Monday, up to 6 for Sunday. */
export const weekdayOf = (date: string): number => (new Date(date).getUTCDay() + 6) % 7;

const MOST_OFFSETS_KEPT = 100_000;
const dailyOffsets = new Map<string, number>();

function offsetAtStartOf(timeZone: string, day: number): number {
  const key = `${timeZone} ${day}`;
  const offset = dailyOffsets.get(key) ?? tzOffset(timeZone, new Date(day * DAY));
  if (dailyOffsets.size >= MOST_OFFSETS_KEPT) dailyOffsets.clear();
  dailyOffsets.set(key, offset);
  return offset;
}

/** In minutes. Looking one up is slow, and only a day on which the clocks change has more than one. */
function offsetAt(timeZone: string, instant: number): number {
  const day = Math.floor(instant / DAY);
  const offset = offsetAtStartOf(timeZone, day);
  return offset === offsetAtStartOf(timeZone, day + 1) ? offset : tzOffset(timeZone, new Date(instant));
}

/** The instant at which a time zone's clocks show `time` (HH:mm) on `date`. */
export function instantAt(timeZone: string, date: string, time: string): number {
  const wallClock = Date.parse(`${date}T${time}Z`);
  const withOffsetAt = (instant: number) => wallClock - Math.round(offsetAt(timeZone, instant) * MINUTE);
  // The first estimate can fall on the other side of a change of daylight saving.
  return withOffsetAt(withOffsetAt(wallClock));
}
