'worklet';

import { directionOf, inkOfSign } from '../geometry/axis';
import type { Frame } from '../geometry/frame';
import { bodyLeft, candleWidths, snap, wickLeft } from '../geometry/pixels';
import { xOfBar } from '../scales/time-scale';
import { yOfValue } from '../scales/value-scale';
import type { Box } from '../types';
import type { Pen } from './pen';
import { rule, traces } from './strokes';

export function paintCandles(pen: Pen, { model, layout, time, panes, first, last }: Frame): void {
  const { bars, palette } = model;
  const { pixelRatio } = layout;
  const widths = candleWidths(time.barWidth, pixelRatio);
  const yOf = (price: number) => snap(yOfValue(panes[0].scale, price), pixelRatio);

  const byDirection: Box[][] = [[], [], []];
  for (let index = first; index <= last; index++) {
    const x = xOfBar(time, index);
    const high = yOf(bars.high[index]);
    const open = yOf(bars.open[index]);
    const close = yOf(bars.close[index]);
    const height = Math.max(Math.abs(open - close), widths.wick);
    byDirection[directionOf(bars, index) + 1].push(
      { x: wickLeft(x, widths, pixelRatio), y: high, width: widths.wick, height: yOf(bars.low[index]) - high },
      { x: bodyLeft(x, widths, pixelRatio), y: Math.min(open, close), width: widths.body, height },
    );
  }
  byDirection.forEach((boxes, place) => {
    pen.ink(inkOfSign(palette, place - 1).mark);
    pen.rects(boxes);
  });
}

export function paintCloseLine(pen: Pen, frame: Frame): void {
  const { bars, palette } = frame.model;
  const { scale, bottom } = frame.panes[0];
  for (const points of traces(frame, scale, bars.close)) {
    pen.ink(palette.accent.mark, 0.3);
    pen.fade([...points, points[points.length - 2], bottom, points[0], bottom], scale.top, bottom);
    pen.ink(palette.accent.mark);
    pen.polyline(points, 1.75);
  }
  const latest = bars.close.length - 1;
  pen.circle(xOfBar(frame.time, latest), yOfValue(scale, bars.close[latest]), 3);
}

export function paintComparison(pen: Pen, frame: Frame): void {
  const { model, rebasing } = frame;
  if (!model.comparison || !rebasing) return;
  const { scale } = frame.panes[0];
  const indexScale = { ...scale, low: scale.low / rebasing.factor, high: scale.high / rebasing.factor };
  pen.ink(model.palette.neutral.mark);
  rule(pen, frame, yOfValue(scale, rebasing.base), { width: 0.5 });
  pen.ink(model.palette.comparison.mark);
  for (const points of traces(frame, indexScale, model.comparison)) pen.polyline(points, 1.75);
}

export function paintLastPrice(pen: Pen, frame: Frame): void {
  const { bars, palette } = frame.model;
  const latest = bars.close.length - 1;
  pen.ink(inkOfSign(palette, directionOf(bars, latest)).mark, 0.8);
  rule(pen, frame, yOfValue(frame.panes[0].scale, bars.close[latest]), { width: 0.75, dashed: true });
}

export function paintExtremes(pen: Pen, { extremes, model }: Frame): void {
  for (const { tip, text, box } of extremes) {
    pen.ink(model.palette.background, 0.8);
    pen.roundRect(box, 2);
    pen.ink(model.palette.text);
    const toRight = box.x > tip.x;
    const end = toRight ? box.x : box.x + box.width;
    const inset = toRight ? 2 : -2;
    pen.line(tip.x + inset, tip.y, end - inset, tip.y, { width: 0.75 });
    pen.texts([{ text, x: end, y: tip.y }], { align: toRight ? 'left' : 'right' });
  }
}
