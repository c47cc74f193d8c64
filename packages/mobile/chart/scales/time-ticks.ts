'worklet';

import type { TimeAxis } from '../types';

/** The lowest ranks of bars that begin a day, a month and a year. The ranks between are multiples of these. */
export const DAY_RANK = 8;
export const MONTH_RANK = 12;
export const YEAR_RANK = 15;

const LABEL_GAP = 52;

export interface TimeTick {
  index: number;
  label: string;
  /** Begins a day among minutes, or a year among days. */
  major: boolean;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

function dayLabel(date: Date, monthNames: string[] | null): string {
  const month = date.getUTCMonth();
  const day = date.getUTCDate();
  return monthNames ? `${day} ${monthNames[month]}` : `${twoDigits(month + 1)}/${twoDigits(day)}`;
}

const timeLabel = (date: Date) => `${twoDigits(date.getUTCHours())}:${twoDigits(date.getUTCMinutes())}`;

function tickLabel({ clock, rank, intraday, monthNames }: TimeAxis, index: number): string {
  const date = new Date(clock[index]);
  if (rank[index] < DAY_RANK) return timeLabel(date);
  if (intraday || rank[index] < MONTH_RANK) return dayLabel(date, monthNames);
  if (rank[index] >= YEAR_RANK) return String(date.getUTCFullYear());
  return monthNames?.[date.getUTCMonth()] ?? `${date.getUTCFullYear()}/${twoDigits(date.getUTCMonth() + 1)}`;
}

/** Whether a bar has a label depends only on the zoom, so labels neither flicker nor swap during a pan. */
export function timeTicks(axis: TimeAxis, first: number, last: number, barWidth: number): TimeTick[] {
  const ticks: TimeTick[] = [];
  const majorRank = axis.intraday ? DAY_RANK : YEAR_RANK;
  for (let index = first; index <= last; index++) {
    if (axis.room[index] * barWidth < LABEL_GAP) continue;
    ticks.push({ index, label: tickLabel(axis, index), major: axis.rank[index] >= majorRank });
  }
  return ticks;
}

/** A bar's time in full, for the crosshair. */
export function barLabel({ clock, intraday, monthNames }: TimeAxis, index: number): string {
  const date = new Date(clock[index]);
  const day = dayLabel(date, monthNames);
  if (intraday) return `${day} ${timeLabel(date)}`;
  return monthNames ? `${day} ${date.getUTCFullYear()}` : `${date.getUTCFullYear()}/${day}`;
}
