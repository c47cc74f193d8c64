'worklet';

import { centreOf } from '../geometry/boxes';
import type { PlacedMarker } from '../geometry/markers';
import type { Palette, Point } from '../types';
import type { Pen } from './pen';
import { bell, triangle } from './strokes';

const BADGE_SIZE = 14;

function diamond(pen: Pen, { x, y }: Point, reach: number): void {
  pen.polygon([x, y - reach, x + reach, y, x, y + reach, x - reach, y]);
}

export function paintMarker(pen: Pen, palette: Palette, { marker, box, side }: PlacedMarker): void {
  const centre = centreOf(box);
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
      return triangle(pen, centre, 9, marker.side === 'below' ? 8 : -8);
    case 'diamond':
      diamond(pen, centre, 4.5);
      pen.ink(palette.background);
      return diamond(pen, centre, 2.5);
  }
}
