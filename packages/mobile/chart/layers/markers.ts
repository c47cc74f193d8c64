'worklet';

import { centreOf } from '../geometry/boxes';
import type { PlacedMarker } from '../geometry/markers';
import type { Palette } from '../types';
import type { Pen } from './pen';
import { bell, triangle } from './strokes';

const BADGE_SIZE = 14;

export function paintMarker(pen: Pen, palette: Palette, { marker, box, side }: PlacedMarker): void {
  const centre = centreOf(box);
  // A glyph comes from Skia's atlas, where a path is built and rasterised anew on every frame.
  const glyph = (shape: string) => pen.text(shape, centre.x, centre.y, { align: 'center', bold: true });
  pen.ink(marker.color);
  switch (marker.shape) {
    case 'badge': {
      const away = side === 'below' ? 1 : -1;
      const y = centre.y + away * 1.5;
      pen.roundRect({ x: centre.x - BADGE_SIZE / 2, y: y - BADGE_SIZE / 2, width: BADGE_SIZE, height: BADGE_SIZE }, 4);
      triangle(pen, { x: centre.x, y: y - away * (BADGE_SIZE / 2 + 1.5) }, 7, away * 4);
      pen.ink(palette.background);
      return pen.text(marker.letter ?? '', centre.x, y, { align: 'center', bold: true });
    }
    case 'bell':
      pen.circle(centre.x, centre.y, 7.5);
      pen.ink(palette.background);
      return bell(pen, centre);
    case 'arrow':
      return glyph(marker.side === 'below' ? '▲' : '▼');
    case 'diamond':
      return glyph('◇');
  }
}
