import { tzOffset } from '@date-fns/tz';
import type { TimeAxis } from '../types';
import { DAY_RANK, MONTH_RANK, YEAR_RANK } from './time-ticks';

const MINUTE = 60_000;
const FORTNIGHT = 14 * 24 * 60 * MINUTE;

/** Crossing a multiple of each of these raises a bar's rank by one. */
const MINUTE_STEPS = [5, 15, 30, 60, 120, 360, 720];
const DAY_STEPS = [3.5, 7, 14];
const MONTH_STEPS = [3, 6];
const YEAR_STEPS = [2, 4];

function stepsCrossed(steps: number[], from: number, to: number): number {
  return steps.filter((step) => Math.floor(from / step) !== Math.floor(to / step)).length;
}

/** From 0. The days after the 28th count with it, so that no label crowds the next month's. */
const dayOfMonth = (date: Date) => Math.min(date.getUTCDate(), 28) - 1;

function rankOf(previous: Date, date: Date): number {
  if (previous.getUTCFullYear() !== date.getUTCFullYear()) {
    return YEAR_RANK + stepsCrossed(YEAR_STEPS, previous.getUTCFullYear(), date.getUTCFullYear());
  }
  if (previous.getUTCMonth() !== date.getUTCMonth()) {
    return MONTH_RANK + stepsCrossed(MONTH_STEPS, previous.getUTCMonth(), date.getUTCMonth());
  }
  if (previous.getUTCDate() !== date.getUTCDate()) {
    return DAY_RANK + stepsCrossed(DAY_STEPS, dayOfMonth(previous), dayOfMonth(date));
  }
  return stepsCrossed(MINUTE_STEPS, previous.getTime() / MINUTE, date.getTime() / MINUTE);
}

/** Each bar's distance to the nearest that outranks it. Of two equals, the earlier wins. */
function roomOf(rank: Uint8Array): Float64Array {
  const room = new Float64Array(rank.length).fill(Infinity);
  const unbeaten: number[] = [];
  rank.forEach((own, index) => {
    let rival = unbeaten.at(-1);
    while (rival !== undefined && rank[rival] < own) {
      room[rival] = Math.min(room[rival], index - rival);
      unbeaten.pop();
      rival = unbeaten.at(-1);
    }
    if (rival !== undefined) room[index] = index - rival;
    unbeaten.push(index);
  });
  return room;
}

const offsets = new Map<string, number>();

function fortnightOffset(timeZone: string, fortnight: number): number {
  const key = `${timeZone}${fortnight}`;
  const offset = offsets.get(key) ?? tzOffset(timeZone, new Date(fortnight * FORTNIGHT));
  offsets.set(key, offset);
  return offset;
}

/** Asking Intl about every bar is slow on a phone, so that is done only in the fortnights when the clocks change. */
function onExchangeClock(ts: number, timeZone: string): number {
  const fortnight = Math.floor(ts / FORTNIGHT);
  const offset = fortnightOffset(timeZone, fortnight);
  const steady = offset === fortnightOffset(timeZone, fortnight + 1);
  return ts + (steady ? offset : tzOffset(timeZone, new Date(ts))) * MINUTE;
}

export function buildTimeAxis(
  starts: Float64Array,
  { timeZone, ...labels }: { timeZone: string } & Pick<TimeAxis, 'intraday' | 'monthNames'>,
): TimeAxis {
  const clock = starts.map((ts) => onExchangeClock(ts, timeZone));
  const rank = Uint8Array.from(clock, (time, index) =>
    index === 0 ? DAY_RANK + DAY_STEPS.length : rankOf(new Date(clock[index - 1]), new Date(time)),
  );
  return { clock, rank, room: roomOf(rank), ...labels };
}
