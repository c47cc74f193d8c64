'worklet';

import type { AxisLabel, AxisTag } from '../geometry/axis';
import { LABEL_SIZE, roomForText, TAG_HEIGHT } from '../geometry/boxes';
import type { Frame } from '../geometry/frame';
import { snap } from '../geometry/pixels';
import { xOfBar } from '../scales/time-scale';
import { timeTicks } from '../scales/time-ticks';
import type { Label, Pen } from './pen';

const GRID_OPACITY = 0.75;
const TEXT_MARGIN = 6;

/** The grid, the lines between panes, the dates, and the values of every pane. A value gives way to a tag. */
export function paintAxes(pen: Pen, frame: Frame, values: AxisLabel[], tags: AxisLabel[]): void {
  const { model, layout, time, first, last } = frame;
  const { palette, timeAxis } = model;
  const { plotWidth, plotHeight, pixelRatio } = layout;
  const hair = 1 / pixelRatio;
  const grid = values.map(({ y }) => ({ x: 0, y: snap(y, pixelRatio), width: plotWidth, height: hair }));
  const dates: Label[] = [];
  const majorDates: Label[] = [];
  for (const { index, label, major } of timeTicks(timeAxis, first, last, time.barWidth)) {
    const x = xOfBar(time, index);
    const leftmost = roomForText(label) / 2 + 2;
    grid.push({ x: snap(x, pixelRatio), y: 0, width: hair, height: plotHeight });
    if (x < leftmost && first > 0) continue;
    (major ? majorDates : dates).push({ text: label, x: Math.max(x, leftmost), y: (plotHeight + layout.height) / 2 });
  }
  const figures = values
    .filter(({ y }) => tags.every((tag) => Math.abs(tag.y - y) > (TAG_HEIGHT + LABEL_SIZE) / 2))
    .map(({ y, text }) => ({ text, x: layout.width - TEXT_MARGIN, y }));

  pen.ink(palette.grid, GRID_OPACITY);
  pen.rects(grid);
  pen.ink(palette.grid);
  pen.rects(layout.panes.map(({ bottom }) => ({ x: 0, y: bottom, width: layout.width, height: 1 })));
  pen.ink(palette.neutral.text);
  pen.texts(figures, { align: 'right' });
  pen.texts(dates, { align: 'center' });
  pen.ink(palette.text);
  pen.texts(majorDates, { align: 'center', bold: true });
}

export function paintTag(pen: Pen, { model, layout }: Frame, { y, text, ink, solid }: AxisTag): void {
  const width = Math.max(layout.width - layout.plotWidth - 3, roomForText(text) + 8);
  pen.ink(solid ? ink.text : ink.mark, solid ? 1 : 0.13);
  pen.roundRect({ x: layout.width - 2 - width, y: y - TAG_HEIGHT / 2, width, height: TAG_HEIGHT }, 4);
  pen.ink(solid ? model.palette.background : ink.text);
  pen.texts([{ text, x: layout.width - TEXT_MARGIN, y }], { align: 'right', bold: solid });
}
