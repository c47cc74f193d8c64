'worklet';

import type { AxisLabel, AxisTag } from '../geometry/axis';
import { LABEL_SIZE, roomForText, TAG_HEIGHT } from '../geometry/boxes';
import type { Frame } from '../geometry/frame';
import { snap } from '../geometry/pixels';
import { xOfBar } from '../scales/time-scale';
import { timeTicks } from '../scales/time-ticks';
import type { Pen } from './pen';

const GRID_OPACITY = 0.75;
const TEXT_MARGIN = 6;

/** The dates, their grid lines, and the lines between panes. */
export function paintTimeAxis(pen: Pen, { model, layout, time, first, last }: Frame): void {
  const { palette, timeAxis } = model;
  const { plotHeight, pixelRatio } = layout;
  for (const { index, label, major } of timeTicks(timeAxis, first, last, time.barWidth)) {
    const x = xOfBar(time, index);
    const leftmost = roomForText(label) / 2 + 2;
    pen.ink(palette.grid, GRID_OPACITY);
    pen.rect(snap(x, pixelRatio), 0, 1 / pixelRatio, plotHeight);
    if (x < leftmost && first > 0) continue;
    pen.ink(major ? palette.text : palette.neutral.text);
    pen.text(label, Math.max(x, leftmost), (plotHeight + layout.height) / 2, { align: 'center', bold: major });
  }
  pen.ink(palette.grid);
  for (const { bottom } of layout.panes) pen.rect(0, bottom, layout.width, 1);
}

/** A pane's values and their grid lines. A value gives way to a tag. */
export function paintValueAxis(pen: Pen, { model, layout }: Frame, ticks: AxisLabel[], tags: AxisLabel[]): void {
  pen.ink(model.palette.grid, GRID_OPACITY);
  for (const { y } of ticks) pen.rect(0, snap(y, layout.pixelRatio), layout.plotWidth, 1 / layout.pixelRatio);
  pen.ink(model.palette.neutral.text);
  ticks
    .filter(({ y }) => tags.every((tag) => Math.abs(tag.y - y) > (TAG_HEIGHT + LABEL_SIZE) / 2))
    .forEach(({ y, text }) => pen.text(text, layout.width - TEXT_MARGIN, y, { align: 'right' }));
}

export function paintTag(pen: Pen, { model, layout }: Frame, { y, text, ink, solid }: AxisTag): void {
  const width = Math.max(layout.width - layout.plotWidth - 3, roomForText(text) + 8);
  pen.ink(solid ? ink.text : ink.mark, solid ? 1 : 0.13);
  pen.roundRect({ x: layout.width - 2 - width, y: y - TAG_HEIGHT / 2, width, height: TAG_HEIGHT }, 4);
  pen.ink(solid ? model.palette.background : ink.text);
  pen.text(text, layout.width - TEXT_MARGIN, y, { align: 'right', bold: solid });
}
