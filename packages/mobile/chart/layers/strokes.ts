'worklet';

import type { Frame } from '../geometry/frame';
import { snap } from '../geometry/pixels';
import { xOfBar } from '../scales/time-scale';
import { yOfValue, type ValueScale } from '../scales/value-scale';
import type { Point } from '../types';
import type { Pen, Stroke } from './pen';

/** A bell on a square of 10, about its centre. */
const BELL = [-4.2, 2.6, -3, 0.8, -2.8, -1.8, -1.8, -3.5, 0, -4.3, 1.8, -3.5, 2.8, -1.8, 3, 0.8, 4.2, 2.6];

/** A column's unbroken stretches as points, reaching one bar past each edge so that a line leaves the plot. */
export function traces({ time, first, last }: Frame, scale: ValueScale, values: Float64Array): number[][] {
  const runs: number[][] = [[]];
  for (let index = Math.max(0, first - 1); index <= Math.min(values.length - 1, last + 1); index++) {
    const run = runs[runs.length - 1];
    const y = yOfValue(scale, values[index]);
    if (Number.isFinite(y)) run.push(xOfBar(time, index), y);
    else if (run.length > 0) runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** A line across the plot, on whole pixels. */
export function rule(pen: Pen, { layout }: Frame, y: number, stroke: Stroke): void {
  const width = Math.max(snap(stroke.width, layout.pixelRatio), 1 / layout.pixelRatio);
  const top = snap(y - width / 2, layout.pixelRatio);
  if (stroke.dashed) pen.line(0, top + width / 2, layout.plotWidth, top + width / 2, { width, dashed: true });
  else pen.rects([{ x: 0, y: top, width: layout.plotWidth, height: width }]);
}

/** Points up for a positive `height`, and down for a negative one. */
export function triangle(pen: Pen, { x, y }: Point, width: number, height: number): void {
  pen.polygon([x, y - height / 2, x + width / 2, y + height / 2, x - width / 2, y + height / 2]);
}

export function bell(pen: Pen, { x, y }: Point): void {
  pen.polygon(BELL.map((offset, at) => offset + (at % 2 ? y : x)));
  pen.circle(x, y + 3.6, 1.2);
}
