'worklet';

import { clamp, firstWhere } from './numbers';

/** Bars stand side by side whatever time lies between them. Bar `i` covers the positions from `i` to `i + 1`. */
export interface TimeScale {
  /** The position at the plot's right edge. */
  right: number;
  barWidth: number;
  width: number;
}

export const USUAL_BAR_WIDTH = 6;
const NARROWEST_BAR = 1.5;
const WIDEST_BAR = 40;
/** Points kept clear after the latest bar. */
const END_MARGIN = 10;

export const xOfBar = ({ right, barWidth, width }: TimeScale, index: number): number =>
  width - (right - index - 0.5) * barWidth;

export const positionAt = ({ right, barWidth, width }: TimeScale, x: number): number => right - (width - x) / barWidth;

export const barAt = (scale: TimeScale, x: number): number => Math.floor(positionAt(scale, x));

/** The first and last of `count` bars that show, even in part. */
export function visibleBars(scale: TimeScale, count: number): { first: number; last: number } {
  return { first: clamp(barAt(scale, 0), 0, count - 1), last: clamp(Math.ceil(scale.right) - 1, 0, count - 1) };
}

/** How far `right` may go. A history too short to fill the plot starts at the left edge. */
export function scrollLimits({ barWidth, width }: TimeScale, count: number): { oldest: number; latest: number } {
  const oldest = (width - END_MARGIN) / barWidth;
  return { oldest, latest: Math.max(oldest, count + END_MARGIN / barWidth) };
}

export function keptInRange(scale: TimeScale, count: number): TimeScale {
  const { oldest, latest } = scrollLimits(scale, count);
  return { ...scale, right: clamp(scale.right, oldest, latest) };
}

/** Zooms so that whatever is under `x` stays there. */
export function zoomedAbout(scale: TimeScale, x: number, factor: number): TimeScale {
  const barWidth = clamp(scale.barWidth * factor, NARROWEST_BAR, WIDEST_BAR);
  return { width: scale.width, barWidth, right: positionAt(scale, x) + (scale.width - x) / barWidth };
}

/** The last bar that starts at or before an instant, or -1. */
export const barOfTime = (starts: Float64Array, ts: number): number =>
  firstWhere(starts.length, (index) => starts[index] > ts) - 1;

/** How many places the bars of `before` have moved in `after`, or null if the two share none of their ends. */
export function shiftBetween(before: Float64Array, after: Float64Array): number | null {
  for (const index of [before.length - 1, 0]) {
    const found = barOfTime(after, before[index]);
    if (after[found] === before[index]) return found - index;
  }
  return null;
}
