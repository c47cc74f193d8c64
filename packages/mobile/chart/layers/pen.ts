import type { Box, Point } from '../types';

export interface Stroke {
  width: number;
  dashed?: boolean;
}

export interface Lettering {
  align: 'left' | 'center' | 'right';
  bold?: boolean;
}

/** `y` is the middle of the figures. */
export interface Label extends Point {
  text: string;
}

/**
 * All that the layers need of a canvas. Points are listed flat: x, y, x, y…
 * A call costs far more than a shape, so `rects` and `texts` take all that have one colour.
 */
export interface Pen {
  /** Sets the colour of whatever is drawn next. */
  ink(color: string, opacity?: number): void;
  rects(boxes: Box[]): void;
  roundRect(box: Box, radius: number): void;
  circle(x: number, y: number, radius: number): void;
  line(x1: number, y1: number, x2: number, y2: number, stroke: Stroke): void;
  polyline(points: number[], width: number): void;
  polygon(points: number[]): void;
  /** A polygon that fades to nothing between two heights. */
  fade(points: number[], top: number, bottom: number): void;
  texts(labels: Label[], lettering: Lettering): void;
  clipped(box: Box, draw: () => void): void;
}
