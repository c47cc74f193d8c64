'worklet';

import { clamp } from '../scales/numbers';
import { barAt } from '../scales/time-scale';
import { roundStep, valueAt, yOfValue } from '../scales/value-scale';
import type { Anchor, Crosshair, Point } from '../types';
import { centreOf, distance, distanceToSegment, nearest } from './boxes';
import type { Frame } from './frame';
import { alertGrips, drawingShape, type Handle } from './lines';

/** Half of a 44-point touch target. */
const REACH = 22;
const LINE_REACH = 14;
const MAGNET_REACH = 8;

export const barUnder = (frame: Frame, x: number): number => clamp(barAt(frame.time, x), frame.first, frame.last);

/** The price at a height in the price pane, rounded to about what one point of movement is worth. */
export function priceUnder({ panes }: Frame, y: number): number {
  const { scale, top, bottom, pane } = panes[0];
  const within = clamp(y, top, bottom);
  const price = valueAt(scale, within);
  const step = roundStep((valueAt(scale, within - 1) - price) / 2, 10 ** -pane.numbers.decimals);
  return Number((Math.max(1, Math.round(price / step)) * step).toFixed(pane.numbers.decimals));
}

/** The crosshair's height, and its price if it is in the price pane. */
export function crosshairLevel(frame: Frame, { index, y }: Crosshair): { y: number; price: number | null } {
  const { scale, bottom, pane } = frame.panes[0];
  if (y !== null) return { y, price: y <= bottom ? priceUnder(frame, y) : null };
  const close = frame.model.bars.close[index];
  return { y: yOfValue(scale, close), price: Number(close.toFixed(pane.numbers.decimals)) };
}

/** The bar and price under a finger, drawn to the bar's open, high, low or close if one is near. */
export function anchorUnder(frame: Frame, { x, y }: Point): Anchor {
  const index = barUnder(frame, x);
  const { open, high, low, close } = frame.model.bars;
  const prices = [open[index], close[index], high[index], low[index]];
  const magnet = nearest(prices, MAGNET_REACH, (price) => Math.abs(yOfValue(frame.panes[0].scale, price) - y));
  return { index, price: magnet ?? priceUnder(frame, y) };
}

/** Only grips and the selected drawing's handles can be held, so that a drag anywhere else moves the chart or page. */
export function handleUnder(frame: Frame, point: Point): Handle | null {
  const selected = frame.model.drawings.find((drawing) => drawing.selected);
  if (selected) {
    const { handles } = drawingShape(frame, selected);
    const held = nearest(handles, REACH, (handle) => distance(handle, point));
    if (held) return { kind: 'drawing', id: selected.id, anchor: handles.indexOf(held), centre: held };
  }
  if (!frame.model.alertsMovable) return null;
  const grip = nearest(alertGrips(frame), REACH, ({ box }) => {
    const { y } = centreOf(box);
    return distanceToSegment(point, { x: box.x, y }, { x: box.x + box.width - REACH / 2, y });
  });
  return grip ? { kind: 'alert', id: grip.id, anchor: 0, centre: centreOf(grip.box) } : null;
}

export type TapTarget = { kind: 'markers'; ids: string[] } | { kind: 'alert' | 'drawing'; id: string };

export function targetUnder(frame: Frame, point: Point): TapTarget | null {
  const grip = handleUnder(frame, point);
  if (grip) return { kind: 'alert', id: grip.id };

  const placed = frame.panes.flatMap(({ markers }) => markers);
  const marker = nearest(placed, REACH, ({ box }) => distance(centreOf(box), point));
  const reach = Math.min(LINE_REACH, marker ? distance(centreOf(marker.box), point) : Infinity);
  const shapes = frame.model.drawings.map((drawing) => drawingShape(frame, drawing));
  const line = nearest(shapes, reach, ({ from, to }) => distanceToSegment(point, from, to));
  if (line && point.y <= frame.panes[0].bottom) return { kind: 'drawing', id: line.id };
  return marker ? { kind: 'markers', ids: marker.ids } : null;
}
