'worklet';

import { inkOfSign } from '../geometry/axis';
import type { Frame, PaneFrame } from '../geometry/frame';
import { bodyLeft, candleWidths, snap } from '../geometry/pixels';
import { clamp } from '../scales/numbers';
import { xOfBar } from '../scales/time-scale';
import { yOfValue } from '../scales/value-scale';
import type { Box, Plot, PlotKinds, Point } from '../types';
import type { Pen } from './pen';
import { traces } from './strokes';

const LINE_WIDTH = 1;
const SIGNS = [1, -1, 0];

/** Calls `draw` with the places of the visible values of each trend, having set its ink. */
function eachTrend(
  pen: Pen,
  { time, first, last, model }: Frame,
  { pane, scale }: PaneFrame,
  plot: PlotKinds['dots' | 'histogram'] & { opacity: number },
  draw: (places: Point[]) => void,
): void {
  const values = pane.columns[plot.key];
  const trend = plot.trend ? pane.columns[plot.trend] : null;
  for (const sign of trend ? SIGNS : [0]) {
    pen.ink(sign ? inkOfSign(model.palette, sign).mark : plot.color, plot.opacity);
    const places: Point[] = [];
    for (let index = first; index <= last; index++) {
      if (trend && Math.sign(trend[index] || 0) !== sign) continue;
      const y = yOfValue(scale, values[index]);
      if (Number.isFinite(y)) places.push({ x: xOfBar(time, index), y });
    }
    draw(places);
  }
}

function paintLine(pen: Pen, frame: Frame, { pane, scale }: PaneFrame, plot: PlotKinds['line']): void {
  pen.ink(plot.color);
  for (const points of traces(frame, scale, pane.columns[plot.key])) pen.polyline(points, LINE_WIDTH);
}

function paintDots(pen: Pen, frame: Frame, paneFrame: PaneFrame, plot: PlotKinds['dots']): void {
  const radius = clamp(frame.time.barWidth / 4, 0.75, 2.5);
  eachTrend(pen, frame, paneFrame, { ...plot, opacity: 1 }, (places) => {
    for (const { x, y } of places) pen.circle(x, y, radius);
  });
}

function paintHistogram(pen: Pen, frame: Frame, paneFrame: PaneFrame, plot: PlotKinds['histogram']): void {
  const { pixelRatio } = frame.layout;
  const widths = candleWidths(frame.time.barWidth, pixelRatio);
  const zero = snap(Math.min(yOfValue(paneFrame.scale, 0), paneFrame.bottom), pixelRatio);
  const columnTo = ({ x, y }: Point): Box => {
    const end = snap(y, pixelRatio);
    return {
      x: bodyLeft(x, widths, pixelRatio),
      y: Math.min(end, zero),
      width: widths.body,
      height: Math.abs(end - zero),
    };
  };
  eachTrend(pen, frame, paneFrame, { ...plot, opacity: 0.62 }, (places) => pen.rects(places.map(columnTo)));
}

function paintTwoColour(pen: Pen, frame: Frame, { pane, scale }: PaneFrame, plot: PlotKinds['twoColour']): void {
  const signAt = (index: number) => Math.sign(pane.columns[plot.trend ?? plot.key][index] || 0);
  let first = frame.first;
  for (let index = first; index <= frame.last + 1; index++) {
    const sign = signAt(index);
    if (index <= frame.last && sign === signAt(index + 1)) continue;
    // A stretch starts at the bar before it, so the step into a turn already has the new colour.
    const stretch = { ...frame, first, last: index - 1 };
    pen.ink(sign ? inkOfSign(frame.model.palette, sign).mark : plot.color);
    for (const points of traces(stretch, scale, pane.columns[plot.key])) pen.polyline(points, 2);
    first = index + 1;
  }
}

function paintBand(pen: Pen, frame: Frame, { pane, scale }: PaneFrame, plot: PlotKinds['band']): void {
  const uppers = traces(frame, scale, pane.columns[plot.upper]);
  const lowers = traces(frame, scale, pane.columns[plot.lower]);
  pen.ink(plot.color, 0.07);
  lowers.slice(0, uppers.length).forEach((lower, run) => {
    const outline = uppers[run].slice();
    for (let at = lower.length - 2; at >= 0; at -= 2) outline.push(lower[at], lower[at + 1]);
    pen.polygon(outline);
  });
  pen.ink(plot.color, 0.85);
  for (const points of [...uppers, ...lowers]) pen.polyline(points, 1);
}

function paintStrip(pen: Pen, frame: Frame, { pane, contentTop, bottom }: PaneFrame, plot: PlotKinds['strip']): void {
  const { time, layout, model } = frame;
  const widths = candleWidths(time.barWidth, layout.pixelRatio);
  const rowHeight = (bottom - contentTop) / plot.rows.length;
  const cellHeight = snap(rowHeight * 0.72, layout.pixelRatio);
  for (const sign of SIGNS) {
    pen.ink(inkOfSign(model.palette, sign).mark, sign ? 0.85 : 0.3);
    const cells: Box[] = [];
    for (let row = 0; row < plot.rows.length; row++) {
      const values = pane.columns[plot.rows[row]];
      const y = snap(contentTop + (row + 0.5) * rowHeight - cellHeight / 2, layout.pixelRatio);
      for (let index = frame.first; index <= frame.last; index++) {
        if (Math.sign(values[index]) !== sign) continue;
        const x = bodyLeft(xOfBar(time, index), widths, layout.pixelRatio);
        cells.push({ x, y, width: widths.body, height: cellHeight });
      }
    }
    pen.rects(cells);
  }
}

/** There is a painter for each kind of plot, and none for any one indicator. */
export function paintPlot(pen: Pen, frame: Frame, paneFrame: PaneFrame, plot: Plot): void {
  switch (plot.kind) {
    case 'line':
      return paintLine(pen, frame, paneFrame, plot);
    case 'dots':
      return paintDots(pen, frame, paneFrame, plot);
    case 'histogram':
      return paintHistogram(pen, frame, paneFrame, plot);
    case 'twoColour':
      return paintTwoColour(pen, frame, paneFrame, plot);
    case 'band':
      return paintBand(pen, frame, paneFrame, plot);
    case 'strip':
      return paintStrip(pen, frame, paneFrame, plot);
  }
}
