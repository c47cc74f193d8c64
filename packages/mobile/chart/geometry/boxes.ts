'worklet';

import { clamp } from '../scales/numbers';
import type { Box, Point } from '../types';

export const LABEL_SIZE = 10;
export const TAG_HEIGHT = 17;

/** Enough for a figure in the chart's font, whose stops and commas are half as wide as its digits. */
export const roomForText = (text: string): number => (text.length + text.replace(/[.,]/g, '').length) * 3.25;

export const overlaps = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

export const centreOf = (box: Box): Point => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export function distanceToSegment(point: Point, from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return distance(point, { x: from.x + along * dx, y: from.y + along * dy });
}

/** The item at the least distance, if any is within reach. */
export function nearest<Item>(items: Item[], reach: number, distanceOf: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let least = reach;
  for (const item of items) {
    const away = distanceOf(item);
    if (away <= least) {
      best = item;
      least = away;
    }
  }
  return best;
}
