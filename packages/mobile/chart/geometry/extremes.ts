'worklet';

import { writeNumber } from '../scales/numbers';
import { xOfBar, type TimeScale } from '../scales/time-scale';
import { yOfValue, type Range, type ValueScale } from '../scales/value-scale';
import type { Box, ChartModel, Point } from '../types';
import { LABEL_SIZE, roomForText } from './boxes';
import { rangeOf, type Span } from './ranges';

const LEADER_LENGTH = 13;

export interface ExtremeLabel {
  tip: Point;
  text: string;
  box: Box;
}

/** The top and bottom of each bar as it is drawn. */
export interface Outline {
  highs: Float64Array;
  lows: Float64Array;
}

export const priceOutline = ({ style, bars }: ChartModel): Outline =>
  style === 'line' ? { highs: bars.close, lows: bars.close } : { highs: bars.high, lows: bars.low };

export const outlineRange = ({ highs, lows }: Outline, span: Span): Range => ({
  low: rangeOf(lows, span).low,
  high: rangeOf(highs, span).high,
});

/** Labels for the visible high and low, each on the side of its bar that has more room. */
export function extremeLabels(model: ChartModel, span: Span, time: TimeScale, scale: ValueScale): ExtremeLabel[] {
  const outline = priceOutline(model);
  const { low, high } = outlineRange(outline, span);
  if (low === high) return [];

  const label = (values: Float64Array, price: number) => {
    const tip = { x: xOfBar(time, values.lastIndexOf(price, span.last)), y: yOfValue(scale, price) };
    const text = writeNumber(price, model.panes[0].numbers);
    const width = roomForText(text);
    const x = tip.x < time.width / 2 ? tip.x + LEADER_LENGTH : tip.x - LEADER_LENGTH - width;
    return { tip, text, box: { x, y: tip.y - LABEL_SIZE / 2, width, height: LABEL_SIZE } };
  };
  return [label(outline.highs, high), label(outline.lows, low)];
}
