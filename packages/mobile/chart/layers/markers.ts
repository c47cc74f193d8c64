'worklet';

import { centreOf } from '../geometry/boxes';
import type { PlacedMarker } from '../geometry/markers';
import type { Marker, Palette } from '../types';
import type { Label, Pen } from './pen';
import { bell, triangle } from './strokes';

const BADGE_SIZE = 14;

/** A glyph comes from Skia's atlas, where a path is built and rasterised anew on every frame. */
function glyphOf({ shape, side }: Marker): string {
  if (shape === 'diamond') return '◇';
  return side === 'below' ? '▲' : '▼';
}

function paintBadge(pen: Pen, palette: Palette, { marker, box, side }: PlacedMarker): void {
  const away = side === 'below' ? 1 : -1;
  const { x, y: middle } = centreOf(box);
  const y = middle + away * 1.5;
  pen.ink(marker.color);
  pen.roundRect({ x: x - BADGE_SIZE / 2, y: y - BADGE_SIZE / 2, width: BADGE_SIZE, height: BADGE_SIZE }, 4);
  triangle(pen, { x, y: y - away * (BADGE_SIZE / 2 + 1.5) }, 7, away * 4);
  pen.ink(palette.background);
  pen.texts([{ text: marker.letter ?? '', x, y }], { align: 'center', bold: true });
}

function paintBell(pen: Pen, palette: Palette, { marker, box }: PlacedMarker): void {
  const centre = centreOf(box);
  pen.ink(marker.color);
  pen.circle(centre.x, centre.y, 7.5);
  pen.ink(palette.background);
  bell(pen, centre);
}

export function paintMarkers(pen: Pen, palette: Palette, markers: PlacedMarker[]): void {
  const glyphsOf: Record<string, Label[]> = {};
  for (const placed of markers) {
    const { marker, box } = placed;
    if (marker.shape === 'badge') paintBadge(pen, palette, placed);
    else if (marker.shape === 'bell') paintBell(pen, palette, placed);
    else {
      const { x, y } = centreOf(box);
      glyphsOf[marker.color] = glyphsOf[marker.color] ?? [];
      glyphsOf[marker.color].push({ text: glyphOf(marker), x, y });
    }
  }
  for (const color in glyphsOf) {
    pen.ink(color);
    pen.texts(glyphsOf[color], { align: 'center', bold: true });
  }
}
