'worklet';

import { roomForText, TAG_HEIGHT } from '../geometry/boxes';
import type { Frame } from '../geometry/frame';
import { crosshairLevel } from '../geometry/touch';
import { clamp, writeNumber } from '../scales/numbers';
import { xOfBar } from '../scales/time-scale';
import { barLabel } from '../scales/time-ticks';
import { valueAt } from '../scales/value-scale';
import type { Crosshair } from '../types';
import { paintTag } from './axes';
import type { Pen } from './pen';
import { rule } from './strokes';

const HAIR = { width: 1, dashed: true };

export function paintCrosshair(pen: Pen, frame: Frame, crosshair: Crosshair): void {
  const { index } = crosshair;
  const { y, price } = crosshairLevel(frame, crosshair);
  const { model, layout, time, panes } = frame;
  const { palette } = model;
  const x = xOfBar(time, index);
  pen.ink(palette.text, 0.07);
  pen.rects([{ x: x - time.barWidth / 2, y: 0, width: time.barWidth, height: layout.plotHeight }]);
  pen.ink(palette.text, 0.6);
  for (const { contentTop, bottom } of panes) pen.line(x, contentTop, x, bottom, HAIR);
  rule(pen, frame, y, HAIR);

  const label = barLabel(model.timeAxis, index);
  const width = roomForText(label) + 4;
  const left = clamp(x - width / 2, 2, layout.width - width - 2);
  const middle = (layout.plotHeight + layout.height) / 2;
  pen.ink(palette.text);
  pen.roundRect({ x: left, y: middle - TAG_HEIGHT / 2, width, height: TAG_HEIGHT }, 4);
  pen.ink(palette.background);
  pen.texts([{ text: label, x: left + width / 2, y: middle }], { align: 'center', bold: true });

  const under = panes.find(({ bottom }) => y <= bottom);
  if (!under || under.blank) return;
  const text = writeNumber(price ?? valueAt(under.scale, y), under.pane.numbers);
  const ink = { mark: palette.text, text: palette.text };
  paintTag(pen, frame, { y: Math.max(y, TAG_HEIGHT / 2), text, ink, solid: true });
}
