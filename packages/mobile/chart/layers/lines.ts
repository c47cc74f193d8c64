'worklet';

import { levelInk } from '../geometry/axis';
import { centreOf } from '../geometry/boxes';
import type { Frame } from '../geometry/frame';
import { alertGrips, drawingShape } from '../geometry/lines';
import { yOfValue } from '../scales/value-scale';
import type { Pen } from './pen';
import { bell, rule, triangle } from './strokes';

/** The stronger a level, the thicker and the less faint its line. */
export function paintLevels(pen: Pen, frame: Frame): void {
  for (const level of frame.model.levels) {
    const weight = level.strength / 100;
    pen.ink(levelInk(frame.model.palette, level).mark, 0.16 + 0.2 * weight);
    rule(pen, frame, yOfValue(frame.panes[0].scale, level.price), { width: 0.5 + 3 * weight * weight });
  }
}

export function paintAlerts(pen: Pen, frame: Frame, heldId?: string): void {
  const { alert, background } = frame.model.palette;
  const grips = alertGrips(frame);
  pen.ink(alert.mark);
  for (const { id, level, beyond } of grips) {
    if (!beyond) rule(pen, frame, level, { width: 1, dashed: id !== heldId });
  }
  for (const { id, text, box, beyond } of grips) {
    const { y } = centreOf(box);
    const held = id === heldId;
    pen.ink(background);
    pen.roundRect(box, box.height / 2);
    pen.ink(held ? alert.text : alert.mark, held ? 1 : 0.18);
    pen.roundRect(box, box.height / 2);
    pen.ink(held ? background : alert.text);
    bell(pen, { x: box.x + 11, y });
    pen.texts([{ text, x: box.x + 19, y }], { align: 'left', bold: true });

    const x = box.x + box.width - 10;
    if (beyond !== 'bottom') triangle(pen, { x, y: beyond ? y : y - 3 }, 6, 4);
    if (beyond !== 'top') triangle(pen, { x, y: beyond ? y : y + 3 }, 6, -4);
  }
}

export function paintDrawings(pen: Pen, frame: Frame): void {
  const { accent, background } = frame.model.palette;
  for (const drawing of frame.model.drawings) {
    const { from, to, handles } = drawingShape(frame, drawing);
    pen.ink(accent.text);
    pen.line(from.x, from.y, to.x, to.y, { width: drawing.selected ? 2 : 1.25 });
    for (const { x, y } of drawing.selected ? handles : []) {
      pen.ink(accent.mark, 0.25);
      pen.circle(x, y, 12);
      pen.ink(accent.text);
      pen.circle(x, y, 6);
      pen.ink(background);
      pen.circle(x, y, 4);
    }
  }
}
