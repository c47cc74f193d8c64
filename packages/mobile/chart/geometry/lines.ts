'worklet';

import { clamp, writeNumber } from '../scales/numbers';
import { xOfBar } from '../scales/time-scale';
import { yOfValue } from '../scales/value-scale';
import type { Anchor, Box, ChartModel, Drawing, Point } from '../types';
import { overlaps, roomForText } from './boxes';
import type { Frame } from './frame';

const GRIP_HEIGHT = 20;
const GRIP_MARGIN = 6;
/** For the bell before the price and the arrows after it. */
const GRIP_ICONS_WIDTH = 36;

/** What a finger holds: an alert's line, or one anchor of a drawing. */
export interface Handle {
  kind: 'alert' | 'drawing';
  id: string;
  anchor: number;
  centre: Point;
}

/** A handle and where it has been dragged to. */
export type Drag = Handle & { to: Anchor };

export function withDrag(model: ChartModel, { id, anchor, to }: Drag): ChartModel {
  const moved = (anchors: Anchor[]) => anchors.map((own, at) => (at === anchor ? to : own));
  return {
    ...model,
    alerts: model.alerts.map((alert) => (alert.id === id ? { id, price: to.price } : alert)),
    drawings: model.drawings.map((line) => (line.id === id ? { ...line, anchors: moved(line.anchors) } : line)),
  };
}

export interface AlertGrip {
  id: string;
  text: string;
  /** The y of its line. */
  level: number;
  box: Box;
  /** Set when the level is off the scale, and the grip waits at that edge. */
  beyond: 'top' | 'bottom' | null;
}

/** A grip for each alert on the scale, and for the nearest beyond each end. Grips at one height stand in a row. */
export function alertGrips({ model, panes, extremes }: Frame): AlertGrip[] {
  const { scale, contentTop, bottom, pane } = panes[0];
  const middle = (contentTop + bottom) / 2;
  const levels = model.alerts.map(({ id, price }) => ({
    id,
    text: writeNumber(price, pane.numbers),
    y: yOfValue(scale, price),
  }));
  levels.sort((a, b) => Math.abs(a.y - middle) - Math.abs(b.y - middle));

  const grips: AlertGrip[] = [];
  levels.forEach(({ id, text, y }) => {
    const edge = y < middle ? 'top' : 'bottom';
    const beyond = y < contentTop || y > bottom ? edge : null;
    if (beyond && grips.some((grip) => grip.beyond === beyond)) return;
    const top = clamp(y - GRIP_HEIGHT / 2, contentTop, bottom - GRIP_HEIGHT - 1);
    const box = { x: GRIP_MARGIN, y: top, width: roomForText(text) + GRIP_ICONS_WIDTH, height: GRIP_HEIGHT };
    const placed = [...grips, ...extremes];
    while (placed.some((other) => overlaps(other.box, box))) box.x += GRIP_MARGIN;
    grips.push({ id, text, level: y, box, beyond });
  });
  return grips;
}

export interface DrawingShape {
  id: string;
  from: Point;
  to: Point;
  handles: Point[];
}

const pointOf = ({ time, panes }: Frame, { index, price }: Anchor): Point => ({
  x: xOfBar(time, index),
  y: yOfValue(panes[0].scale, price),
});

/** A horizontal line crosses the plot. A trend line runs from its earlier anchor, through the later, to the edge. */
export function drawingShape(frame: Frame, { id, anchors }: Drawing): DrawingShape {
  const { width } = frame.time;
  const handles = anchors.map((anchor) => pointOf(frame, anchor));
  if (handles.length === 1) {
    const { y } = handles[0];
    return { id, from: { x: 0, y }, to: { x: width, y }, handles: [{ x: width / 2, y }] };
  }
  const [from, through] = handles[0].x <= handles[1].x ? handles : [handles[1], handles[0]];
  if (through.x === from.x || through.x >= width) return { id, from, to: through, handles };
  const slope = (through.y - from.y) / (through.x - from.x);
  return { id, from, to: { x: width, y: from.y + slope * (width - from.x) }, handles };
}
